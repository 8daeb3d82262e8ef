import History from '@lucide/icons/icons/rotate-ccw-clock';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import type { Progress } from '@/domain/progress';
import { counted } from '@/domain/words';
import { files } from '@/platform/files';
import type { Snapshot } from '@/store/types';
import { Button } from '@/ui/Button';
import { Notice } from '@/ui/Notice';
import { Page, Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { ConfirmSheet } from '@/ui/sheet/ConfirmSheet';
import { useSheets } from '@/ui/sheet/SheetHost';
import { EmptyState, ErrorState, Loading, Progress as ProgressBar } from '@/ui/states';
import { useLongAction } from '@/ui/use-long-action';
import { useOwnBack } from '@/ui/use-own-back';

import { useDisplay } from '../display/DisplayProvider';
import { useLog } from '../log/LogProvider';
import { BACKUPS } from '../log/refresh';
import { showWholeLogUndo } from '../undo/whole-log-undo';

import { SnapshotList } from './SnapshotList';
import { SnapshotSheet } from './SnapshotSheet';

export function SnapshotsScreen(): ReactElement {
  return (
    <Screen title="Snapshots">
      <Page>
        <Snapshots />
      </Page>
    </Screen>
  );
}

function Snapshots(): ReactElement {
  const log = useLog();
  const display = useDisplay();
  const { open } = useSheets();
  const { data, error, refetch } = useQuery({
    queryKey: [BACKUPS, 'snapshots'],
    queryFn: log.snapshots,
    gcTime: 0,
  });
  const goBack = useLongAction(
    async (progress, done: string, work: (progress: Progress) => Promise<Snapshot>) => {
      const before = await work(progress);
      showWholeLogUndo(log, done, () => log.goBack(before.id));
    },
  );
  // A failure shows here, so the brewer waits for the result.
  useOwnBack(goBack.isBusy, () => {});
  const show = (snapshot: Snapshot): void =>
    open(
      <SnapshotSheet
        snapshot={snapshot}
        onGoBack={({ batches, lostCount }) =>
          goBack.run(
            `Went back to ${counted(batches.length, 'batch')}${lostCount > 0 ? `, without ${lostCount} damaged` : ''}`,
            (progress) => log.goBack(snapshot.id, progress),
          )
        }
        onBringBack={({ id, name }) =>
          goBack.run(`Brought back ${name}`, () => log.bringBack(snapshot.id, id))
        }
      />,
    );
  const askToClear = (): void =>
    open(
      <ConfirmSheet
        title="Clear all snapshots?"
        text="Your log stays as it is. Deleted batches, and any file that a recovery set aside, are then gone for good, and there is nothing to go back to until the next snapshot."
        confirmLabel="Clear"
        danger
        onConfirm={() => log.clearSnapshots().then(files.eraseCopies)}
      />,
    );

  if (goBack.isBusy) return <ProgressBar label="Going back" fraction={goBack.fraction} />;
  if (error)
    return <ErrorState title="The snapshots cannot be read" error={error} onRetry={refetch} />;
  if (!data) return <Loading />;
  if (data.list.length === 0 && !data.repairedAt) {
    return (
      <EmptyState
        icon={History}
        title="No snapshots yet"
        text="The app copies your log by itself on each day that it changes, and before every restore, import or upgrade."
      />
    );
  }
  return (
    <>
      {goBack.failure && <Notice tone="error" text={goBack.failure} />}
      <Text color="muted">
        Copies of your log that the app keeps by itself. Tap one to see what it holds.
      </Text>
      <SnapshotList snapshots={data} display={display} onChoose={show} />
      <Notice text="Snapshots are on this phone only, and are lost with it. A deleted batch lives on in them until they age out or you clear them." />
      <Button label="Clear snapshots" kind="danger" onPress={askToClear} />
    </>
  );
}
