import { useEffect, useState } from 'react';

import { DEFAULT_SETTINGS } from '@/domain/settings';
import { counted } from '@/domain/words';
import { workbookWriter } from '@/formats/workbook/log-writer';
import { files } from '@/platform/files';
import { folders } from '@/platform/files/folders';
import { inTurns } from '@/ui/in-turns';
import { showError, showToast } from '@/ui/toast';
import { useLongAction } from '@/ui/use-long-action';

import { useToday } from '../display/DisplayProvider';
import { useLog } from '../log/LogProvider';

import { exportFile, type Format } from './export-file';

export type Destination = 'share' | 'folder';

type Exporting = ReturnType<typeof useLongAction<[Format, Destination]>> & {
  /** The names of the batches that the last file had to leave out. */
  damaged: string[];
  /** After a backup was shared: for the brewer to say that it was kept. */
  confirmSaved?(): void;
};

/** Makes a file, of the batches with these ids or of all, and shares or saves it. */
export function useExport(ids: string[] | undefined): Exporting {
  const log = useLog();
  const today = useToday();
  const [damaged, setDamaged] = useState<string[]>([]);
  const [sharedRevision, setSharedRevision] = useState<number>();

  // An empty workbook loads the writer's code while the brewer chooses.
  useEffect(() => inTurns([() => workbookWriter(today, DEFAULT_SETTINGS).finish()]), [today]);

  const markSaved = (revision: number): void =>
    void log.markExported(revision).then(() => setSharedRevision(undefined), showError);

  const action = useLongAction(async (progress, format: Format, destination: Destination) => {
    const folder = destination === 'folder' ? await folders?.pick() : undefined;
    if (folder === null) return;
    const { file, revision, ...covered } = await exportFile(log, { format, ids, today }, progress);
    const counts = `${counted(covered.batchCount, 'batch')}, ${counted(covered.readingCount, 'reading')}`;
    setDamaged(covered.damaged);

    if (folder) {
      await folders?.save(folder, file);
      showToast(`${format} saved in “${folder.name}”: ${counts}`);
      if (revision !== undefined) markSaved(revision);
    } else {
      await files.share(file);
      // The share sheet does not say whether the file was saved, so neither does this.
      showToast(`${format} ready: ${counts}`);
      if (revision !== undefined) setSharedRevision(revision);
    }
  });

  const confirmSaved = sharedRevision === undefined ? undefined : () => markSaved(sharedRevision);
  return { ...action, damaged, confirmSaved };
}
