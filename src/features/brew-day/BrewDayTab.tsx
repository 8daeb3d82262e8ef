import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import type { Batch, StepKind } from '@/domain/batch';
import { stepUnderWay } from '@/domain/countdown';
import { env } from '@/platform/env';
import { Fact } from '@/ui/ListRow';
import { Page } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { Column, Section } from '@/ui/layout';
import { useSheets } from '@/ui/sheet/SheetHost';
import { useIsCramped } from '@/ui/theme';
import { showError } from '@/ui/toast';
import { useAnnouncement } from '@/ui/use-announcement';

import { LastTime } from '../lineage/LastTime';
import { Siblings } from '../lineage/Siblings';
import { useFetchBatch } from '../log/queries';
import { IngredientsSheet } from '../plan/IngredientsSheet';

import { ClockBar } from './ClockBar';
import { CountdownNotice } from './CountdownNotice';
import { IngredientList } from './IngredientList';
import { StepSheet } from './StepSheet';
import { Timeline } from './Timeline';
import { stampTap } from './taps';
import { useTaps } from './use-taps';

const SHORT_SCREEN = 700;

/** Each sheet fetches the batch as it opens, so these functions outlast an edit and no row redraws. */
function useSheetsOf(id: string): { editStep(kind: StepKind): void; editIngredients(): void } {
  const { open } = useSheets();
  const fetchBatch = useFetchBatch();
  const show = (sheet: (batch: Batch) => ReactElement): void =>
    void fetchBatch(id).then((batch) => batch && open(sheet(batch)), showError);
  return {
    editStep: (kind) => show((batch) => <StepSheet batch={batch} kind={kind} />),
    editIngredients: () => show((batch) => <IngredientsSheet batch={batch} />),
  };
}

export function BrewDayTab({ batch, header }: { batch: Batch; header: ReactNode }): ReactElement {
  const { id, stage, ingredients, yeast, fermenter, notes } = batch;
  const { editStep, editIngredients } = useSheetsOf(id);
  const { run, undoable } = useTaps(batch);
  useAnnouncement(undoable?.news);
  const underWay = stepUnderWay(batch);
  const stamp = (kind: StepKind): void => void run(stampTap(kind, env));
  // On a small screen the bar has no room for the notice, which then stands under its step.
  const isShort = useWindowDimensions().height < SHORT_SCREEN;
  const isSmall = useIsCramped() || isShort;
  const notice = underWay?.endsAt != null && <CountdownNotice underWay={underWay} />;
  const lastTime = !!batch.rebrewOf && <LastTime batch={batch} />;

  return (
    <>
      <Page>
        {header}
        <Siblings batch={batch} />
        {stage === 'planned' && lastTime}
        <Timeline
          batch={batch}
          underWay={underWay?.kind}
          notice={isSmall && notice}
          onStamp={stamp}
          onEdit={editStep}
        />
        <IngredientList
          batchId={id}
          ingredients={ingredients}
          isAhead={stage === 'planned' || stage === 'brewing'}
          onEdit={editIngredients}
        />
        {!!(yeast || fermenter) && (
          <Column gap="sm">
            {!!yeast && <Fact label="Yeast" value={yeast} />}
            {!!fermenter && <Fact label="Fermenter" value={fermenter} />}
          </Column>
        )}
        {stage !== 'planned' && lastTime}
        {!!notes && (
          <Section title="Notes">
            <Text selectable>{notes}</Text>
          </Section>
        )}
      </Page>
      <ClockBar
        key={underWay?.startedAt}
        underWay={underWay}
        notice={!isSmall && notice}
        run={run}
        undoable={undoable}
        onFillInPitch={stage === 'brewing' ? () => editStep('pitch') : undefined}
      />
    </>
  );
}
