import { useState } from 'react';

import { partOf, type Progress } from '@/domain/progress';
import { type Backup, readBackupFile } from '@/formats/backup/read';
import type { IncomingFile } from '@/formats/incoming-file';
import { files } from '@/platform/files';
import { buzzSaved } from '@/platform/haptics';
import type { RestoreMode, RestorePreview, Snapshot } from '@/store/types';
import { showToast } from '@/ui/toast';
import { useLongAction } from '@/ui/use-long-action';
import { useOwnBack } from '@/ui/use-own-back';

import { useOpenedFile } from '../incoming/opened-file';
import { useLog } from '../log/LogProvider';

export interface Chosen {
  fileName: string;
  backup: Backup;
  preview: RestorePreview;
}

interface Restored {
  mode: RestoreMode;
  preview: RestorePreview;
  before: Snapshot;
}

interface Restore {
  chosen?: Chosen;
  restored?: Restored;
  /** What is being done now. */
  work: { label: string; fraction: number } | null;
  failure: string | null;
  choose(): void;
  restore(chosen: Chosen, mode: RestoreMode): void;
  undo(restored: Restored): void;
}

/** The steps of a restore. One that fails leaves the brewer where they were, with the reason. */
export function useRestore(): Restore {
  const log = useLog();
  const [place, setPlace] = useState<Pick<Restore, 'chosen' | 'restored'>>({});
  const [label, setLabel] = useState<string | null>(null);
  const { run, isBusy, fraction, failure } = useLongAction(
    (progress, doing: string | null, step: (progress: Progress) => Promise<void>) => {
      setLabel(doing);
      return step(progress);
    },
  );

  const work = isBusy && label ? { label, fraction } : null;
  // The result, its Undo and any error show here, so the brewer waits for them.
  useOwnBack(work !== null, () => {});

  const check = (obtain: () => Promise<IncomingFile | null>): void =>
    run(null, async (progress) => {
      const file = await obtain();
      if (!file) return;
      setPlace({});
      setLabel('Checking the backup');
      const backup = await readBackupFile(file, partOf(progress, 0, 0.7));
      const preview = await log.previewRestore(backup, partOf(progress, 0.7, 1));
      setPlace({ chosen: { fileName: file.name, backup, preview } });
    });
  useOpenedFile((file) => check(async () => file), isBusy);

  return {
    ...place,
    work,
    failure,
    choose: () => check(() => files.pick()),

    restore: ({ backup, preview }, mode) =>
      run('Restoring', async (progress) => {
        const before = await log.restore(backup, mode, progress);
        setPlace({ restored: { mode, preview, before } });
        buzzSaved();
      }),

    undo: ({ before }) =>
      run('Putting your log back', async (progress) => {
        await log.goBack(before.id, progress);
        setPlace({});
        showToast('Restore undone. Your log is as it was.');
      }),
  };
}
