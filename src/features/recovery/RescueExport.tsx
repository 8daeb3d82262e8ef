import FolderDown from '@lucide/icons/icons/folder-down';
import Share from '@lucide/icons/icons/share';
import { type ReactElement, useState } from 'react';

import { dayOf } from '@/domain/time';
import { counted } from '@/domain/words';
import { fileName } from '@/formats/file-name';
import { files } from '@/platform/files';
import { folders } from '@/platform/files/folders';
import { rescue } from '@/store/recovery';
import type { Setup } from '@/store/setup';
import { Button } from '@/ui/Button';
import { Notice } from '@/ui/Notice';
import { useAction } from '@/ui/use-action';

/** Exports whatever can still be read of a log that will not open. */
export function RescueExport({ setup }: { setup: Setup }): ReactElement {
  const [result, setResult] = useState<string | null>(null);
  const { run, isBusy, failure } = useAction(async (toFolder: boolean) => {
    const folder = toFolder ? await folders?.pick() : null;
    if (toFolder && !folder) return;
    const { pieces, batchCount, isWhole } = await rescue(setup);
    const name = fileName('Batch Log rescued', dayOf(setup.env.now()), 'json');
    const file = { name, mimeType: 'application/json', pieces };
    await (folder ? folders?.save(folder, file) : files.share(file));
    const rest = isWhole ? '' : ' Others may be missing, as part of the log could not be read.';
    setResult(
      `${folder ? `Saved in ${folder.name}` : 'JSON ready'}: ${counted(batchCount, 'batch')}.${rest}`,
    );
  });
  return (
    <>
      <Button
        label="Export"
        kind="secondary"
        icon={Share}
        busy={isBusy}
        onPress={() => run(false)}
      />
      {folders && (
        <Button
          label="Save to a folder"
          kind="secondary"
          icon={FolderDown}
          disabled={isBusy}
          onPress={() => run(true)}
        />
      )}
      {failure ? <Notice tone="error" text={failure} /> : result && <Notice text={result} />}
    </>
  );
}
