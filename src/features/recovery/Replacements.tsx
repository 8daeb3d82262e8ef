import FolderOpen from '@lucide/icons/icons/folder-open';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { displayFor } from '@/domain/display';
import { counted } from '@/domain/words';
import { readBackupFile } from '@/formats/backup/read';
import { files } from '@/platform/files';
import { deviceLocale } from '@/platform/locale';
import { lostFrom, recoverFromBackup, recoverFromSnapshot } from '@/store/recovery';
import type { Setup } from '@/store/setup';
import { listSnapshots } from '@/store/snapshots/list';
import type { Snapshot } from '@/store/types';
import { Button } from '@/ui/Button';
import { Notice } from '@/ui/Notice';
import { Text } from '@/ui/Text';
import { Section } from '@/ui/layout';
import { ConfirmSheet } from '@/ui/sheet/ConfirmSheet';
import { useSheets } from '@/ui/sheet/SheetHost';
import { Loading } from '@/ui/states';
import { useAction } from '@/ui/use-action';
import { useLongAction } from '@/ui/use-long-action';

import { lostText, SnapshotList } from '../snapshots/SnapshotList';

const ASSURANCE = 'The old file is set aside on this phone, not deleted.';

interface Props {
  setup: Setup;
  onRecovered(): void;
}

export function FromSnapshot({ setup, onRecovered }: Props): ReactElement {
  const { data, error, isPending } = useQuery({
    queryKey: ['recovery-snapshots'],
    queryFn: () => listSnapshots(setup),
  });
  const { open } = useSheets();
  const display = displayFor(setup.firstSettings, deviceLocale());
  const choose = useAction(async ({ id, takenAt, batchCount }: Snapshot) => {
    const lostCount = await lostFrom(setup, id);
    open(
      <ConfirmSheet
        title="Go back to this snapshot?"
        text={`Your log becomes what it was on ${display.when(takenAt)}, with ${counted(batchCount - lostCount, 'batch')}. ${ASSURANCE}`}
        confirmLabel="Go back"
        onConfirm={() => recoverFromSnapshot(setup, id).then(onRecovered)}
      >
        {lostCount > 0 && <Notice tone="warning" text={lostText(lostCount)} />}
      </ConfirmSheet>,
    );
  });
  return (
    <Section title="Go back to a snapshot">
      {isPending && <Loading />}
      {error && <Notice tone="error" text={`The snapshots cannot be read. (${error.message})`} />}
      {data?.list.length === 0 && <Text color="muted">There are no snapshots on this phone.</Text>}
      {choose.failure && <Notice tone="error" text={choose.failure} />}
      {data && <SnapshotList snapshots={data} display={display} onChoose={choose.run} />}
    </Section>
  );
}

export function FromBackup({ setup, onRecovered }: Props): ReactElement {
  const { open } = useSheets();
  const choose = useLongAction(async (progress) => {
    const file = await files.pick();
    if (!file) return;
    const backup = await readBackupFile(file, progress);
    open(
      <ConfirmSheet
        title="Start from this backup?"
        text={`Your log becomes the ${counted(backup.batches.length, 'batch')} in ${file.name}. ${ASSURANCE}`}
        confirmLabel="Confirm"
        onConfirm={() => recoverFromBackup(setup, backup).then(onRecovered)}
      />,
    );
  });
  return (
    <Section title="Read a backup">
      <Text color="muted">Any JSON file that Batch Log exported. Here it does not need Pro.</Text>
      <Button
        label="Choose file"
        kind="secondary"
        icon={FolderOpen}
        busy={choose.isBusy}
        onPress={choose.run}
      />
      {choose.failure && <Notice tone="error" text={choose.failure} />}
    </Section>
  );
}

export function FromNothing({ setup, onRecovered }: Props): ReactElement {
  const { open } = useSheets();
  const ask = (): void =>
    open(
      <ConfirmSheet
        title="Start an empty log?"
        text={`${ASSURANCE} Your snapshots stay, under Settings.`}
        confirmLabel="Start empty"
        danger
        onConfirm={() => recoverFromBackup(setup, { batches: [], settings: {} }).then(onRecovered)}
      />,
    );
  return <Button label="Start an empty log" kind="quiet" onPress={ask} />;
}
