import { type Batch, type Ingredient, type StepKind, stepOf } from './batch';
import { brief } from './brief';
import { duration } from './display';
import { inOrderOfUse } from './ingredients';
import { HOUR_MS, instantOf, MINUTE_MS } from './time';
import { minuteOf, timelineOf } from './timeline';
import { STEP_NAMES } from './words';

const USUAL_MINUTES = 60;
// Cleaning can wait until the evening, but a clock that nobody stops must not run for ever.
const PATIENCE_MS = 12 * HOUR_MS;
// After this, an addition that was not logged gives way to the next one.
const DUE_FOR_MS = 5 * MINUTE_MS;

export type TimedKind = 'mash' | 'boil';

/** The ingredients that go in at one minute. */
interface Addition {
  at: number;
  ids: string[];
  text: string;
}

/** The step under way. Plain data that needs no clock, since it is stored in the summary. */
export interface BrewDay {
  kind: StepKind;
  startedAt: number;
  /** Null for a step that has no length. */
  endsAt: number | null;
  /** Those not yet added, soonest first. */
  additions: Addition[];
}

export const isTimed = (kind: StepKind): kind is TimedKind => kind === 'mash' || kind === 'boil';

export function plannedMinutes(
  plan: Pick<Batch, 'mashMinutes' | 'boilMinutes'>,
  kind: TimedKind,
): number {
  return plan[`${kind}Minutes`] ?? USUAL_MINUTES;
}

function dueAt({ use, minutesLeft }: Ingredient, start: number, end: number): number {
  if (use === 'afterBoil') return end;
  if (use === 'mash' || minutesLeft == null) return start;
  return Math.max(start, end - minutesLeft * MINUTE_MS);
}

function additionsOf(batch: Batch, kind: TimedKind, start: number, end: number): Addition[] {
  const byInstant = new Map<number, Ingredient[]>();
  for (const ingredient of inOrderOfUse(batch.ingredients)) {
    const { use, addedAt } = ingredient;
    if (addedAt || (use === 'afterBoil' ? 'boil' : use) !== kind) continue;
    const at = dueAt(ingredient, start, end);
    byInstant.set(at, [...(byInstant.get(at) ?? []), ingredient]);
  }
  return [...byInstant].map(([at, together]) => ({
    at,
    ids: together.map(({ id }) => id),
    text: brief(together.map(({ text }) => text).join(', ')),
  }));
}

const isPitched = (batch: Batch): boolean => !!stepOf(batch, 'pitch')?.stampedAt;

/** The step that was stamped last, except that a late stamp on Sparge does not end the boil. */
export function stepUnderWay(batch: Batch): BrewDay | null {
  if (batch.stage !== 'brewing' && batch.stage !== 'fermenting') return null;
  const stamps = timelineOf(batch).flatMap(({ kind, stampedAt, step }) =>
    stampedAt ? { kind, stampedAt, step, minute: minuteOf(stampedAt) } : [],
  );
  const unfinished = stamps.filter(({ minute }, place) =>
    stamps.slice(place + 1).every((below) => below.minute < minute),
  );
  const timed = isPitched(batch) ? undefined : unfinished.findLast(({ kind }) => isTimed(kind));
  const current = timed ?? unfinished.at(-1);
  if (!current) return null;

  const { kind, stampedAt, step } = current;
  const startedAt = instantOf(stampedAt);
  if (!isTimed(kind)) return { kind, startedAt, endsAt: null, additions: [] };
  const endsAt = startedAt + (plannedMinutes(batch, kind) + (step?.extraMinutes ?? 0)) * MINUTE_MS;
  return { kind, startedAt, endsAt, additions: additionsOf(batch, kind, startedAt, endsAt) };
}

/** For the summary. A reading makes a batch Fermenting, but does not stop its countdown. */
export function brewDayOf(batch: Batch): BrewDay | null {
  if (batch.stage === 'brewing') return stepUnderWay(batch);
  const underWay = isPitched(batch) ? null : stepUnderWay(batch);
  return underWay?.endsAt != null ? underWay : null;
}

export interface StepAlarm {
  at: number;
  /** "Add 25 g Citra", "The mash is done" or "The boil is done. Add 50 g Mosaic". */
  text: string;
  /** The ingredients that it calls for. */
  ids: string[];
}

/** Soonest first, past ones too. What goes in at the stamp has none: the brewer is there. */
export function alarmsOf(brewDay: BrewDay | null): StepAlarm[] {
  if (brewDay?.endsAt == null) return [];
  const { kind, startedAt, endsAt, additions } = brewDay;
  const last = additions.find(({ at }) => at === endsAt);
  const done = `The ${kind} is done`;
  return [
    ...additions
      .filter((addition) => addition !== last)
      .map(({ at, ids, text }) => ({ at, ids, text: `Add ${text}` })),
    { at: endsAt, ids: last?.ids ?? [], text: last ? `${done}. Add ${last.text}` : done },
  ].filter(({ at }) => at > startedAt);
}

/** False once brew day is over, or has been left for twelve hours. */
export function isRunning({ kind, startedAt, endsAt }: BrewDay, now: number): boolean {
  return kind !== 'clean' && now - (endsAt ?? startedAt) < PATIENCE_MS;
}

/** "4:12" or "1:04:12". */
function clockText(seconds: number): string {
  const padded = (part: number): string => String(part % 60).padStart(2, '0');
  const minutes = Math.floor(seconds / 60);
  const lead = minutes < 60 ? minutes : `${Math.floor(minutes / 60)}:${padded(minutes)}`;
  return `${lead}:${padded(seconds)}`;
}

// Rounding up makes a countdown reach 0:00 as its alarm sounds.
const until = (instant: number, now: number): string =>
  clockText(Math.ceil((instant - now) / 1000));

export interface Cue extends Addition {
  isDue: boolean;
  /** "in 4:12", "now" or "due 7 min ago". */
  when: string;
}

export interface Countdown {
  /** "Boil", or "Since Chill" for a step that has no length. */
  step: string;
  /** "42:10 left", "3:05 over", "00:12:30" or "not pitched yet". */
  clock: string;
  isOver: boolean;
  /** The addition that is due, else the next one. */
  cue: Cue | null;
  /** The next one while `cue` is due, or else the last one that was missed. */
  other: Cue | null;
}

function cueOf(addition: Addition | undefined, now: number): Cue | null {
  if (!addition) return null;
  const late = now - addition.at;
  if (late < 0) return { ...addition, isDue: false, when: `in ${until(addition.at, now)}` };
  return { ...addition, isDue: true, when: late < MINUTE_MS ? 'now' : `due ${duration(late)} ago` };
}

/** What the bar and a card say at a given time. */
export function countdownAt(brewDay: BrewDay, now: number): Countdown {
  const { kind, startedAt, endsAt, additions } = brewDay;
  const plain = { step: STEP_NAMES[kind], isOver: false, cue: null, other: null };
  if (!isRunning(brewDay, now)) return { ...plain, clock: 'not pitched yet' };
  if (endsAt === null) {
    const stopwatch = new Date(Math.max(0, now - startedAt)).toISOString().slice(11, 19);
    return { ...plain, step: `Since ${plain.step}`, clock: stopwatch };
  }

  // Grain that was not ticked off is surely in, and the end of the mash is what comes next.
  const isMashedIn = kind === 'mash' && now - startedAt >= DUE_FOR_MS;
  const due = isMashedIn ? undefined : additions.findLast(({ at }) => at <= now);
  const coming = additions.find(({ at }) => at > now);
  const dueLeads = due && (!coming || now - due.at < Math.min(DUE_FOR_MS, coming.at - now));
  const isOver = now >= endsAt;
  return {
    ...plain,
    clock: isOver
      ? `${clockText(Math.floor((now - endsAt) / 1000))} over`
      : `${until(endsAt, now)} left`,
    isOver,
    cue: cueOf(dueLeads ? due : coming, now),
    other: cueOf(dueLeads ? coming : due, now),
  };
}
