import Share from 'lucide-react-native/icons/share';
import { type ReactElement, useState } from 'react';

import { dayOf } from '@/domain/time';
import { counted } from '@/domain/words';
import { fileName } from '@/formats/file-name';
import { files } from '@/platform/files';
import { rescue } from '@/store/recovery';
import type { Setup } from '@/store/setup';
import { Button } from '@/ui/Button';
import { Notice } from '@/ui/Notice';
import { useAction } from '@/ui/use-action';

/** Exports whatever can still be read of a log that will not open. */
export function RescueExport({ setup }: { setup: Setup }): ReactElement {
  const [result, setResult] = useState<string | null>(null);
  const { run, isBusy, failure } = useAction(async () => {
    const { pieces, batchCount, isWhole } = await rescue(setup);
    const name = fileName('Batch Log rescued', dayOf(setup.env.now()), 'json');
    await files.share({ name, mimeType: 'application/json', pieces });
    const rest = isWhole ? '' : ' Others may be missing, as part of the log could not be read.';
    setResult(`JSON ready: ${counted(batchCount, 'batch')}.${rest}`);
  });
  return (
    <>
      <Button label="Export" kind="secondary" icon={Share} busy={isBusy} onPress={run} />
      {failure ? <Notice tone="error" text={failure} /> : result && <Notice text={result} />}
    </>
  );
}
