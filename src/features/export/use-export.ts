import { useState } from 'react';

import { counted } from '@/domain/words';
import { files } from '@/platform/files';
import { showToast } from '@/ui/toast';
import { useLongAction } from '@/ui/use-long-action';

import { useToday } from '../display/DisplayProvider';
import { useLog } from '../log/LogProvider';

import { exportFile, type Format } from './export-file';

type Exporting = ReturnType<typeof useLongAction<[Format, string[] | undefined]>>;

/** Makes a file and shares it. `damaged` names the batches that the last one had to leave out. */
export function useExport(): Exporting & { damaged: string[] } {
  const log = useLog();
  const today = useToday();

  const [damaged, setDamaged] = useState<string[]>([]);

  const action = useLongAction(async (progress, format: Format, ids: string[] | undefined) => {
    const {
      file,
      batchCount,
      readingCount,
      damaged: left,
    } = await exportFile(log, { format, ids, today }, progress);
    setDamaged(left);
    await files.share(file);
    // The share sheet does not say whether the file was saved, so neither does this.
    showToast(
      `${format} ready: ${counted(batchCount, 'batch')}, ${counted(readingCount, 'reading')}`,
    );
    if (format === 'JSON') await log.markExported();
  });
  return { ...action, damaged };
}
