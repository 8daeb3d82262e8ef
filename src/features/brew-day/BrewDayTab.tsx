import type { ReactElement, ReactNode } from 'react';

import type { Batch } from '@/domain/batch';
import { nextStepOf, timelineOf } from '@/domain/timeline';
import { Page } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { Column, Section } from '@/ui/layout';
import { useSheets } from '@/ui/sheet/SheetHost';

import { ClockBar } from './ClockBar';
import { StepRow } from './StepRow';
import { StepSheet } from './StepSheet';
import { useStamping } from './use-stamping';

export function BrewDayTab({ batch, header }: { batch: Batch; header: ReactNode }): ReactElement {
  const { open } = useSheets();
  const { stamp, undoable } = useStamping(batch);
  const next = nextStepOf(batch);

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
              onEdit={() => open(<StepSheet batch={batch} kind={row.kind} />)}
            />
          ))}
        </Column>
        {!!batch.notes && (
          <Section title="Notes">
            <Text selectable>{batch.notes}</Text>
          </Section>
        )}
      </Page>
      <ClockBar batch={batch} undoable={undoable} />
    </>
  );
}
