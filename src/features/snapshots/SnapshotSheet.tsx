import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import type { BatchChange } from '@/domain/changes';
import { counted, STAGE_NAMES } from '@/domain/words';
import type { Snapshot, SnapshotView } from '@/store/types';
import { Button } from '@/ui/Button';
import { Notice } from '@/ui/Notice';
import { Pill } from '@/ui/Pill';
import { Text } from '@/ui/Text';
import { Column } from '@/ui/layout';
import { ConfirmSheet } from '@/ui/sheet/ConfirmSheet';
import { Sheet } from '@/ui/sheet/Sheet';
import { useSheets } from '@/ui/sheet/SheetHost';
import { Loading } from '@/ui/states';
import { drawingProgress } from '@/ui/use-long-action';

import { BatchLine } from '../changes/BatchLine';
import { ChangeLine } from '../changes/ChangeLine';
import { FirstFew } from '../changes/FirstFew';
import { useDisplay } from '../display/DisplayProvider';
import { useLog } from '../log/LogProvider';

import { lostText } from './SnapshotList';

interface Props {
  snapshot: Snapshot;
  onGoBack(view: SnapshotView): void;
  onBringBack(batch: BatchChange): void;
}

function Contents({
  view,
  onBringBack,
}: {
  view: SnapshotView;
  onBringBack: Props['onBringBack'];
}): ReactElement {
  const { batches, changes, lostCount } = view;
  const differing = new Set(changes.map(({ id }) => id));
  const same = batches.filter(({ id }) => !differing.has(id));
  return (
    <>
      {lostCount > 0 && <Notice tone="warning" text={lostText(lostCount)} />}
      <Column gap="xs">
        <Text variant="caps" color="muted">
          {changes.length > 0 ? 'If you go back' : 'No batch differs from your log'}
        </Text>
        <FirstFew items={changes}>
          {(change) => (
            <ChangeLine
              key={change.id}
              change={change}
              action={
                change.outcome !== 'removed' && (
                  <Pill
                    label="Bring back"
                    name={`Bring back ${change.name}`}
                    onPress={() => onBringBack(change)}
                  />
                )
              }
            />
          )}
        </FirstFew>
      </Column>
      {same.length > 0 && (
        <Column gap="xs">
          {changes.length > 0 && (
            <Text variant="caps" color="muted">
              The same as in your log
            </Text>
          )}
          <FirstFew items={same}>
            {({ id, name, stage, readingCount }) => (
              <BatchLine
                key={id}
                name={name}
                detail={`${STAGE_NAMES[stage]}, ${counted(readingCount, 'reading')}`}
              />
            )}
          </FirstFew>
        </Column>
      )}
    </>
  );
}

/** What a snapshot holds and how it differs from the log, with the ways to use it. */
export function SnapshotSheet({ snapshot, onGoBack, onBringBack }: Props): ReactElement {
  const log = useLog();
  const display = useDisplay();
  const { open, close } = useSheets();
  const { id, takenAt, batchCount, isHeld } = snapshot;
  const { data: view, error } = useQuery({
    queryKey: ['snapshot', id],
    queryFn: () =>
      log.viewSnapshot(
        id,
        drawingProgress(() => {}),
      ),
    gcTime: 0,
  });
  const closingThen =
    <Value,>(act: (value: Value) => void) =>
    (value: Value): void => {
      close();
      act(value);
    };
  const askToClear = (): void =>
    open(
      <ConfirmSheet
        title="Clear this snapshot?"
        text="Your log stays as it is. Whatever only this snapshot holds is lost."
        confirmLabel="Clear"
        danger
        onConfirm={() => log.removeSnapshot(id)}
      />,
    );

  return (
    <Sheet
      title={display.when(takenAt)}
      footer={
        <Button
          label="Go back"
          disabled={!view}
          onPress={() => view && closingThen(onGoBack)(view)}
        />
      }
    >
      <Text color="muted">
        {`Your log as it was, with ${counted(batchCount, 'batch')}. Going back can be undone.${isHeld ? ' This snapshot stays until you clear it.' : ''}`}
      </Text>
      {error && <Notice tone="error" text={error.message} />}
      {view ? (
        <Contents view={view} onBringBack={closingThen(onBringBack)} />
      ) : (
        !error && <Loading />
      )}
      <Button label="Clear this snapshot" kind="link" onPress={askToClear} />
    </Sheet>
  );
}
