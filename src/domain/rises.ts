import { type Batch, type Reading, stepOf } from './batch';
import { fgReadingOf, isBeforeStamp, ledgerOf, ogReadingOf } from './ledger';
import { hasTime, HOUR_MS, instantOf } from './time';

// In gravity points. A floating hydrometer wanders further than one that is read by eye.
const READING_ERROR = 3;
const FLOATING_ERROR = 5;
const LIKELY_SLIP = 10;

// This many readings in one spell come from a logger, and count by their middle value.
const SPELL_MS = 6 * HOUR_MS;
const LEAST_LOGGED = 4;

const pointsOf = ({ sg }: Reading): number => Math.round(sg * 1000);

/** Where in the ledger a rise starts to need a reason. Wort rises in the boil; beer does not. */
function fermentingFrom(batch: Batch): number {
  const ledger = ledgerOf(batch);
  const og = ogReadingOf(batch);
  if (og?.role === 'og') return ledger.indexOf(og);
  const pitchedAt = stepOf(batch, 'pitch')?.stampedAt;
  let start = 0;
  while (ledger[start + 1] && isBeforeStamp(ledger[start + 1]!, pitchedAt)) start++;
  return start;
}

/** Whether a reading is over 0.003 above the one before it, or so far that it may be a slip. */
export function riseTo(batch: Batch, reading: Reading): 'small' | 'big' | null {
  const ledger = ledgerOf(batch);
  const place = ledger.lastIndexOf(reading);
  if (place <= fermentingFrom(batch)) return null;
  const rise = pointsOf(reading) - pointsOf(ledger[place - 1]!);
  return rise > LIKELY_SLIP ? 'big' : rise > READING_ERROR ? 'small' : null;
}

/** A stretch of the ledger, with the gravity at which it stood. */
interface Level {
  first: number;
  last: number;
  points: number;
  /** NaN for a reading with no time. */
  instant: number;
}

const isLogged = ({ first, last }: Level): boolean => last > first;

function levelsOf(readings: Reading[], points: number[]): Level[] {
  const instants = readings.map(({ takenAt }) =>
    takenAt && hasTime(takenAt) ? instantOf(takenAt) : NaN,
  );
  const levels: Level[] = [];
  for (let first = 0, last = 0; first < readings.length; first = ++last) {
    while (instants[last + 1]! - instants[first]! < SPELL_MS) last++;
    // Each of the last few readings of a logger is as noisy as the rest.
    const endsALog = last === readings.length - 1 && !!levels.at(-1) && isLogged(levels.at(-1)!);
    const isShort = last - first + 1 < LEAST_LOGGED;
    if (isShort && endsALog && instants[first]! - instants[first - 1]! < SPELL_MS) break;
    if (isShort) last = first;
    const sorted = points.slice(first, last + 1).sort((a, b) => a - b);
    const middle = sorted[(sorted.length - 1) >> 1]!;
    levels.push({ first, last, points: middle, instant: instants[first]! });
  }
  return levels;
}

/** A rise that is gone within hours was a misreading or foam. One gone in days may have fermented. */
function isLasting(low: Level, high: Level, next: Level | undefined): boolean {
  const error = isLogged(low) || isLogged(high) ? FLOATING_ERROR : READING_ERROR;
  const isSoonGone =
    !!next &&
    next.instant - high.instant < 2 * SPELL_MS &&
    next.points - low.points <= READING_ERROR;
  return high.points - low.points > error && !isSoonGone;
}

/** The calm readings either side of the step, since stirring throws a floating hydrometer about. */
function edgesOf(points: number[], low: Level, high: Level): [number, number] {
  const isCalm = (place: number, beside: number): boolean =>
    Math.abs(points[place]! - points[beside]!) <= READING_ERROR;
  const isUp = (place: number): boolean =>
    points[place]! >= high.points - 1 && isCalm(place, place + 1);
  const isDown = (place: number): boolean =>
    points[place]! <= low.points + 1 && isCalm(place, place - 1);
  let after = ((low.first + low.last) >> 1) + 1;
  while (after < high.last && !isUp(after)) after++;
  let before = after - 1;
  while (before > low.first && !isDown(before)) before--;
  return [before, after];
}

function everRises(points: number[]): boolean {
  let lowest = Infinity;
  return points.some((each) => each - (lowest = Math.min(lowest, each)) > READING_ERROR);
}

export interface Rise {
  before: Reading;
  after: Reading;
  /** What follows `before`, up to `after`. More than one only in a logger's ledger. */
  readings: Reading[];
}

function findRises(batch: Batch): Rise[] {
  const readings = ledgerOf(batch).slice(fermentingFrom(batch));
  const points = readings.map(pointsOf);
  if (!everRises(points)) return [];

  const levels = levelsOf(readings, points);
  return levels.flatMap((high, index) => {
    const low = levels[index - 1];
    if (!low || !isLasting(low, high, levels[index + 1])) return [];
    const around = readings.slice(low.first + 1, high.last + 1);
    if (around.some(({ addition, nothingAdded }) => addition ?? nothingAdded)) return [];
    const [before, after] = edgesOf(points, low, high);
    return {
      before: readings[before]!,
      after: readings[after]!,
      readings: readings.slice(before + 1, after + 1),
    };
  });
}

// The header and the Gravity tab both ask, of a ledger that can be very long.
const found = new WeakMap<Batch, Rise[]>();

/** The lasting rises, from the OG to `end`, that the brewer has not yet explained. */
export function openRisesOf(batch: Batch, end = fgReadingOf(batch)): Rise[] {
  const rises = found.get(batch) ?? findRises(batch);
  found.set(batch, rises);
  const ledger = ledgerOf(batch);
  const last = end ? ledger.lastIndexOf(end) : Infinity;
  return rises.filter(({ after }) => ledger.indexOf(after) <= last);
}
