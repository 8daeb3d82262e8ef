import { useQuery } from '@tanstack/react-query';
import History from 'lucide-react-native/icons/rotate-ccw-clock';
import type { ReactElement } from 'react';

import { counted } from '@/domain/words';
import type { Snapshot } from '@/store/types';
import { Button } from '@/ui/Button';
import { Notice } from '@/ui/Notice';
import { Page, Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { ConfirmSheet } from '@/ui/sheet/ConfirmSheet';
import { useSheets } from '@/ui/sheet/SheetHost';
import { EmptyState, ErrorState, Loading, Progress } from '@/ui/states';
import { useLongAction } from '@/ui/use-long-action';

import { useDisplay } from '../display/DisplayProvider';
import { useLog } from '../log/LogProvider';
import { showWholeLogUndo } from '../undo/whole-log-undo';

import { SnapshotList } from './SnapshotList';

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
  // The daily snapshot comes unannounced, so the list is read anew at each visit.
  const { data, error, refetch } = useQuery({
    queryKey: ['snapshots'],
    queryFn: log.snapshots,
    gcTime: 0,
  });
  const goBack = useLongAction(async (progress, { id, batchCount }: Snapshot) => {
    const before = await log.goBack(id, progress);
    showWholeLogUndo(log, `Went back to ${counted(batchCount, 'batch')}`, () =>
      log.goBack(before.id),
    );
  });
  const askToClear = (): void =>
    open(
      <ConfirmSheet
        title="Clear all snapshots?"
        text="Your log stays as it is. Deleted batches are then gone for good, and there is nothing to go back to until the next snapshot."
        confirmLabel="Clear"
        danger
        onConfirm={() => log.clearSnapshots().then(() => refetch())}
      />,
    );

  if (goBack.isBusy) return <Progress label="Going back" fraction={goBack.fraction} />;
  if (error)
    return <ErrorState title="The snapshots cannot be read" error={error} onRetry={refetch} />;
  if (!data) return <Loading />;
  if (data.length === 0) {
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
        Copies of your log that the app keeps by itself. Tap one to go back to it.
      </Text>
      <SnapshotList
        snapshots={data}
        display={display}
        assurance="A snapshot is taken first, so you can undo this."
        onGoBack={goBack.run}
      />
      <Notice text="Snapshots are on this phone only, and are lost with it. A deleted batch lives on in them until they age out or you clear them." />
      <Button label="Clear snapshots" kind="danger" onPress={askToClear} />
    </>
  );
}
