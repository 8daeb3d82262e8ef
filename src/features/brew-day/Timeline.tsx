import FlaskConical from '@lucide/icons/icons/flask-conical';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';

import type { Batch, StepKind } from '@/domain/batch';
import { isTimed, plannedMinutes } from '@/domain/countdown';
import { FIGURE_MEANINGS } from '@/domain/figure-words';
import { ogReadingOf } from '@/domain/ledger';
import { dayOf } from '@/domain/time';
import {
  HOT_STEPS,
  isBeer,
  lengthText,
  nextStepOf,
  type TimelineRow,
  timelineOf,
} from '@/domain/timeline';
import { Fold } from '@/ui/Fold';
import { Pill } from '@/ui/Pill';
import { Text } from '@/ui/Text';
import { Column, Row } from '@/ui/layout';

import { useReadingSheet } from '../gravity/use-reading-sheet';

import { StepRow } from './StepRow';
import { STEP_MEANINGS, STEP_PROMPTS } from './step-words';
import { SETTLE_MS } from './taps';

function OgOffer({ batchId }: { batchId: string }): ReactElement {
  const openReading = useReadingSheet();
  return (
    <>
      <Row>
        <Pill
          label="Log the OG"
          tone="wash"
          icon={FlaskConical}
          onPress={() => openReading(batchId, { role: 'og' })}
        />
      </Row>
      <Text variant="small" color="muted">
        {FIGURE_MEANINGS.og}
      </Text>
    </>
  );
}

/** Follows the next step a little late, so that the page holds still under the finger that stamped. */
function useSettled(next: StepKind | null): StepKind | null {
  const [settled, setSettled] = useState(next);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(next), 2 * SETTLE_MS);
    return () => clearTimeout(timer);
  }, [next]);
  return settled === next ? next : null;
}

const hasEntries = ({ step, stampedAt, note }: TimelineRow): boolean =>
  !!stampedAt || !!note || (step?.tempC ?? step?.ph ?? step?.sg ?? step?.volumeL) != null;

interface Props {
  batch: Batch;
  underWay: StepKind | undefined;
  /** Stands under the step that is under way. */
  notice: ReactNode;
  onStamp(kind: StepKind): void;
  onEdit(kind: StepKind): void;
}

export function Timeline({ batch, underWay, notice, onStamp, onEdit }: Props): ReactElement {
  const rows = timelineOf(batch);
  const next = nextStepOf(batch);
  const inSight = useSettled(next);
  const isAhead = batch.stage === 'planned' || batch.stage === 'brewing';
  const folded = isBeer(batch) ? [] : rows.slice(0, HOT_STEPS.length);

  const plannedLength = ({ kind, isOptional }: TimelineRow): string | null => {
    if (isOptional) return 'Optional';
    return isAhead && isTimed(kind) ? `${plannedMinutes(batch, kind)} min` : null;
  };

  const rowOf = (row: TimelineRow, index: number): ReactElement => {
    const { kind, step, stampedAt } = row;
    const prompt = kind === underWay ? STEP_PROMPTS[kind] : null;
    const meaning = isAhead ? STEP_MEANINGS[kind] : null;
    const above = rows.slice(0, rows.indexOf(row)).findLast((each) => each.stampedAt)?.stampedAt;
    const needsOg =
      kind === 'pitch' && stampedAt && batch.stage === 'fermenting' && !ogReadingOf(batch);
    return (
      <StepRow
        key={kind}
        kind={kind}
        step={step}
        length={stampedAt ? lengthText(row) : plannedLength(row)}
        hint={(stampedAt ? prompt : meaning) ?? null}
        isOutOfOrder={row.isOutOfOrder}
        showsDay={!!stampedAt && (!above || dayOf(above) !== dayOf(stampedAt))}
        isFirst={index === 0}
        isNext={kind === next}
        isInSight={kind === inSight}
        onStamp={onStamp}
        onEdit={onEdit}
      >
        {needsOg ? <OgOffer batchId={batch.id} /> : kind === underWay && notice}
      </StepRow>
    );
  };

  return (
    <Column>
      {folded.length > 0 && (
        <Fold
          label="Hot steps"
          detail="Mash, sparge, boil and chill"
          startsOpen={folded.some(hasEntries)}
        >
          <Column>{folded.map(rowOf)}</Column>
        </Fold>
      )}
      {rows.slice(folded.length).map(rowOf)}
    </Column>
  );
}
