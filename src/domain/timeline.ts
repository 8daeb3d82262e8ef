import { type Batch, STEP_KINDS, type StepKind, stepOf } from './batch';
import { HOUR_MS, instantOf, MINUTE_MS, type Moment } from './time';

export interface TimelineRow {
  kind: StepKind;
  stampedAt: Moment | null;
  note: string | null;
  isOptional: boolean;
  /** Since the stamped step above it. Null where there is none, or that one is later. */
  elapsed: { ms: number; since: StepKind } | null;
  /** Stamped before a step above it, or with a required one above it skipped. */
  isOutOfOrder: boolean;
}

// Cleaning can wait until the evening, but a batch in the cellar is no longer being brewed.
const CLEAN_UP_MS = 12 * HOUR_MS;

// Whole minutes, so that the elapsed time agrees with the two times shown.
const minuteOf = (moment: Moment): number => Math.floor(instantOf(moment) / MINUTE_MS);

export function timelineOf(batch: Batch): TimelineRow[] {
  const mashes = batch.method === 'partial' || batch.method === 'allgrain';
  const rows: TimelineRow[] = [];
  let previous: { kind: StepKind; minute: number } | null = null;
  let hasSkipped = false;

  for (const kind of STEP_KINDS) {
    const { stampedAt = null, note = null } = stepOf(batch, kind) ?? {};
    const isOptional = !mashes && (kind === 'mash' || kind === 'sparge');
    const row: TimelineRow = {
      kind,
      stampedAt,
      note,
      isOptional,
      elapsed: null,
      isOutOfOrder: false,
    };
    if (stampedAt) {
      const minute = minuteOf(stampedAt);
      row.isOutOfOrder =
        hasSkipped ||
        rows.some((above) => above.stampedAt && instantOf(above.stampedAt) > instantOf(stampedAt));
      if (previous && minute >= previous.minute) {
        row.elapsed = { ms: (minute - previous.minute) * MINUTE_MS, since: previous.kind };
      }
      previous = { kind, minute };
      hasSkipped = false;
    } else if (!isOptional) {
      hasSkipped = true;
    }
    rows.push(row);
  }
  return rows;
}

/** The first required step below the lowest stamp, while the batch is still on its way. */
export function nextStepOf(batch: Batch): StepKind | null {
  if (batch.stage === 'packaged' || batch.stage === 'archived') return null;
  const rows = timelineOf(batch);
  const lowest = rows.map(({ stampedAt }) => stampedAt !== null).lastIndexOf(true);
  return rows.slice(lowest + 1).find(({ isOptional }) => !isOptional)?.kind ?? null;
}

/** The latest stamp, for as long as brew day is under way. */
export function runningStampOf(
  batch: Batch,
  now: number,
): { kind: StepKind; instant: number } | null {
  const [latest] = batch.steps
    .flatMap(({ kind, stampedAt }) => (stampedAt ? { kind, instant: instantOf(stampedAt) } : []))
    .reverse()
    .sort((a, b) => b.instant - a.instant);
  if (!latest || nextStepOf(batch) === null) return null;
  return batch.stage === 'brewing' || now - latest.instant < CLEAN_UP_MS ? latest : null;
}
