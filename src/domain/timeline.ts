import { type Batch, type Step, STEP_KINDS, type StepKind, stepOf } from './batch';
import { duration } from './display';
import { hasTime, instantOf, MINUTE_MS, type Moment } from './time';
import { STEP_NAMES } from './words';

export interface TimelineRow {
  kind: StepKind;
  step: Step | undefined;
  stampedAt: Moment | null;
  note: string | null;
  isOptional: boolean;
  /** Up to the stamped step below it. Null where there is none, or that one is earlier. */
  length: { ms: number; until: StepKind } | null;
  /** It shows an earlier minute than a step above it. */
  isOutOfOrder: boolean;
}

/** The steps that only beer needs. */
export const HOT_STEPS: StepKind[] = ['mash', 'sparge', 'boil', 'chill'];

export const isBeer = ({ drink }: Pick<Batch, 'drink'>): boolean => (drink ?? 'beer') === 'beer';

/** Whole minutes, so that lengths and order agree with the times shown. */
export const minuteOf = (moment: Moment): number => Math.floor(instantOf(moment) / MINUTE_MS);

function isOptionalIn(batch: Batch, kind: StepKind): boolean {
  if (!isBeer(batch)) return HOT_STEPS.includes(kind);
  const mashes = batch.method === 'partial' || batch.method === 'allgrain';
  return !mashes && (kind === 'mash' || kind === 'sparge');
}

export function timelineOf(batch: Batch): TimelineRow[] {
  let above: { row: TimelineRow; minute: number } | null = null;
  let latestMinute = -Infinity;

  return STEP_KINDS.map((kind) => {
    const step = stepOf(batch, kind);
    const row: TimelineRow = {
      kind,
      step,
      stampedAt: step?.stampedAt ?? null,
      note: step?.note ?? null,
      isOptional: isOptionalIn(batch, kind),
      length: null,
      isOutOfOrder: false,
    };
    if (!row.stampedAt) return row;

    const minute = minuteOf(row.stampedAt);
    row.isOutOfOrder = minute < latestMinute;
    if (above && minute >= above.minute) {
      above.row.length = { ms: (minute - above.minute) * MINUTE_MS, until: kind };
    }
    above = { row, minute };
    latestMinute = Math.max(latestMinute, minute);
    return row;
  });
}

/** "1 h 02 min". Where that is more than the step itself, it says so: "1 h 40 min until boil". */
export function lengthText({ kind, length }: Pick<TimelineRow, 'kind' | 'length'>): string | null {
  if (!length) return null;
  const isOwn = kind !== 'pitch' && STEP_KINDS[STEP_KINDS.indexOf(kind) + 1] === length.until;
  const time = duration(length.ms);
  return isOwn ? time : `${time} until ${STEP_NAMES[length.until].toLowerCase()}`;
}

/** The first required step below the lowest stamp, while the batch is still on its way. */
export function nextStepOf(batch: Batch): StepKind | null {
  if (batch.stage === 'packaged' || batch.stage === 'archived') return null;
  const lowest = STEP_KINDS.map((kind) => !!stepOf(batch, kind)?.stampedAt).lastIndexOf(true);
  return STEP_KINDS.slice(lowest + 1).find((kind) => !isOptionalIn(batch, kind)) ?? null;
}

/**
 * The moment on whose clock a step's time is typed: its own stamp, else the nearest one, else a
 * reading's. A step that is filled in after a journey then joins the rest of its brew day.
 */
export function clockFor(batch: Batch, kind: StepKind): Moment | null {
  const place = STEP_KINDS.indexOf(kind);
  const nearestFirst = [
    ...STEP_KINDS.slice(0, place + 1).reverse(),
    ...STEP_KINDS.slice(place + 1),
  ];
  return (
    nearestFirst.map((each) => stepOf(batch, each)?.stampedAt).find(Boolean) ??
    batch.readings.find(({ takenAt }) => takenAt && hasTime(takenAt))?.takenAt ??
    null
  );
}
