import type { ReactElement, ReactNode } from 'react';

import { type Batch, type StepKind, stepOf } from '@/domain/batch';
import { changeStep, undoStamp } from '@/domain/edits';
import { nextStepOf, timelineOf } from '@/domain/timeline';
import { STEP_NAMES } from '@/domain/words';
import { env } from '@/platform/env';
import { Page } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { Column, Section } from '@/ui/layout';
import { useSheets } from '@/ui/sheet/SheetHost';
import { dismissToast, showError, showUndo } from '@/ui/toast';

import { useWrites } from '../log/queries';

import { RunningClock } from './RunningClock';
import { StepRow } from './StepRow';
import { StepSheet } from './StepSheet';

export function BrewDayTab({ batch, header }: { batch: Batch; header: ReactNode }): ReactElement {
  const { open } = useSheets();
  const { edit } = useWrites();
  const next = nextStepOf(batch);

  const stamp = (kind: StepKind): void => {
    const change = changeStep(kind, { stampedAt: env.now() }, env);
    const undo = (): Promise<void> => edit(batch.id, undoStamp(kind, batch.stage, env));
    edit(batch.id, (stored) => (stepOf(stored, kind)?.stampedAt ? stored : change(stored))).then(
      () => showUndo(`${STEP_NAMES[kind]} stamped`, undo, 'stamp'),
      showError,
    );
  };

  const editStep = (kind: StepKind): void => {
    dismissToast('stamp');
    open(<StepSheet batch={batch} kind={kind} />);
  };

  return (
    <>
      <Page>
        {header}
        <Column>
          {timelineOf(batch).map((row) => (
            <StepRow
              key={row.kind}
              row={row}
              isNext={row.kind === next}
              onStamp={() => stamp(row.kind)}
              onEdit={() => editStep(row.kind)}
            />
          ))}
        </Column>
        {!!batch.notes && (
          <Section title="Notes">
            <Text selectable>{batch.notes}</Text>
          </Section>
        )}
      </Page>
      <RunningClock batch={batch} />
    </>
  );
}
