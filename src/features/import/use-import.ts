import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useState } from 'react';

import { counted } from '@/domain/words';
import { changedBy, tallyOf } from '@/formats/importers/plan';
import { buzzSaved } from '@/platform/haptics';
import { showToast } from '@/ui/toast';
import { useLongAction } from '@/ui/use-long-action';

import { useLog } from '../log/LogProvider';
import { showWholeLogUndo } from '../undo/whole-log-undo';

import { setArchivedArrivals } from './arrivals';
import type { Preview } from './use-preview';

/** Writes the previewed import in one transaction, then goes to the board with Undo on offer. */
export function useImport({ findings, plan = [] }: Preview): ReturnType<typeof useLongAction<[]>> {
  const log = useLog();
  const client = useQueryClient();
  const [isDone, setIsDone] = useState(false);

  const action = useLongAction(async (progress) => {
    const changed = changedBy(plan);
    const isOurs = findings?.drafts.every(({ provenance }) => provenance.isOurs);
    const before = await log.import(changed, progress, { isOurs });
    // The board must not show the log as it was, even for a moment.
    await client.refetchQueries({ type: 'active' }, { cancelRefetch: false });
    const { readings, archived } = tallyOf(plan);
    buzzSaved();
    setArchivedArrivals(archived);
    showWholeLogUndo(
      log,
      `Imported ${counted(changed.length, 'batch')}, ${counted(readings, 'reading')}`,
      async () => {
        showToast('Undoing the import…');
        await log.goBack(before.id);
        setArchivedArrivals(0);
        showToast('Import undone');
      },
    );
    setIsDone(true);
  });

  // An edit made between the plan and the write would be overwritten, so the brewer waits here.
  usePreventRemove(action.isBusy, () => {});
  const canLeave = isDone && !action.isBusy;
  useEffect(() => void (canLeave && router.dismissTo('/')), [canLeave]);

  return { ...action, isBusy: action.isBusy || isDone };
}
