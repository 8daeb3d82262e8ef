import { type Batch, type Reading, stepOf } from './batch';
import { brixOfSg, platoOf, sgOfBrix, sgOfPlato } from './brewing-maths';
import { Refusal } from './refusal';
import { DAY_MS, hasTime, instantOf, isInOrder, MINUTE_MS, type Moment, offsetOf } from './time';
import { isWithin, SG_RANGE, toStored } from './units';

/** A reading, or a journal entry. */
export type Dated = Pick<Reading, 'takenAt'> & Partial<Pick<Reading, 'role'>>;

/** The clock by which a record with only a date is placed: that of the first one with a time. */
export function clockOf(records: Dated[]): string {
  const timed = records.find(({ takenAt }) => takenAt !== null && hasTime(takenAt));
  return timed?.takenAt ? offsetOf(timed.takenAt) : 'Z';
}

export function placeInTime({ takenAt, role }: Dated, offset: string): number {
  if (takenAt === null) return role === 'og' ? -Number.MAX_SAFE_INTEGER : Number.MAX_SAFE_INTEGER;
  if (hasTime(takenAt)) return instantOf(takenAt);
  // A reading with only a date opens that day on the batch's own clock; an FG closes it.
  return instantOf(`${takenAt}T${role === 'fg' ? '23:59:59' : '00:00:00'}${offset}`);
}

function wereEnteredInOrder(readings: Reading[]): boolean {
  return readings.every(
    ({ takenAt }, entry) =>
      takenAt &&
      hasTime(takenAt) &&
      (entry === 0 || isInOrder(readings[entry - 1]!.takenAt!, takenAt)),
  );
}

function sortedByTime(readings: Reading[]): Reading[] {
  const offset = clockOf(readings);
  const places = readings.map((reading) => placeInTime(reading, offset));
  return places
    .map((_, entry) => entry)
    .sort((a, b) => places[a]! - places[b]! || a - b)
    .map((entry) => readings[entry]!);
}

// Batches are never changed in place, so a long ledger is sorted once however many views read it.
const ledgers = new WeakMap<Reading[], Reading[]>();

/** The readings in time order. Ties keep their entry order. */
export function ledgerOf({ readings }: Pick<Batch, 'readings'>): Reading[] {
  let ledger = ledgers.get(readings);
  if (!ledger) {
    ledger = wereEnteredInOrder(readings) ? readings : sortedByTime(readings);
    ledgers.set(readings, ledger);
  }
  return ledger;
}

export function isLongAfterPitch(batch: Batch, { takenAt }: Dated): boolean {
  const pitchedAt = stepOf(batch, 'pitch')?.stampedAt;
  return !!pitchedAt && !!takenAt && instantOf(takenAt) - instantOf(pitchedAt) > DAY_MS;
}

/** Only where it shows an earlier minute, since a typed time has no seconds. */
export function isBeforeStamp({ takenAt }: Dated, stamp: Moment | null | undefined): boolean {
  const minuteOf = (moment: Moment): number => Math.floor(instantOf(moment) / MINUTE_MS);
  return !!stamp && !!takenAt && hasTime(takenAt) && minuteOf(takenAt) < minuteOf(stamp);
}

/** The reading marked OG, else the first one, unless that cannot be the OG. */
export function ogReadingOf(batch: Batch): Reading | undefined {
  const marked = batch.readings.find(({ role }) => role === 'og');
  if (marked) return marked;
  const first = ledgerOf(batch)[0];
  if (!first || first.role === 'fg') return undefined;
  // By then alcohol bends the light, so the Brix says nothing of the original wort.
  return first.refractometer && isLongAfterPitch(batch, first) ? undefined : first;
}

/** The reading marked FG, else the latest one of a packaged batch, unless that is the OG. */
export function fgReadingOf(batch: Batch): Reading | undefined {
  const marked = batch.readings.find(({ role }) => role === 'fg');
  if (marked || (!batch.packaging && batch.stage !== 'packaged')) return marked;
  const latest = ledgerOf(batch).at(-1);
  return latest === ogReadingOf(batch) ? undefined : latest;
}

function sgGiven({ sg, refractometer }: Reading, og?: number): number {
  if (!refractometer) return sg;
  const corrected = toStored(sgOfBrix(refractometer.brix, refractometer.wortFactor, og), 'SG');
  if (isWithin(corrected, SG_RANGE)) return corrected;
  throw new Refusal(
    `The reading of ${refractometer.brix} °Bx would be SG ${corrected.toFixed(3)}, which is out of range. Check it and the OG.`,
  );
}

/** The OG that the wort would have had with an addition in it from the start. */
function ogAcross(before: Reading, after: Reading, og: number): number {
  const brixOf = ({ sg, refractometer }: Reading): number =>
    refractometer ? refractometer.brix / refractometer.wortFactor : brixOfSg(sg, og);
  const rise = after.refractometer
    ? brixOf(after) - brixOf(before)
    : platoOf(after.sg) - platoOf(before.sg);
  return sgOfPlato(platoOf(og) + rise);
}

/** Works out each Brix reading's gravity from the OG as it now stands. With no OG they stay. */
export function followOg(batch: Batch): Batch {
  if (!batch.readings.some(({ refractometer }) => refractometer)) return batch;
  const ogReading = ogReadingOf(batch);
  if (!ogReading) return batch;

  const ledger = ledgerOf(batch);
  const ogPlace = ledger.indexOf(ogReading);
  const moved = new Map<Reading, Reading>();
  let og = sgGiven(ogReading);
  ledger.forEach((reading, place) => {
    if (place > ogPlace && reading.addition) {
      const before = ledger[place - 1]!;
      og = ogAcross(moved.get(before) ?? before, reading, og);
    }
    const isWort =
      place === ogPlace ||
      (place < ogPlace && reading.role !== 'fg' && !isLongAfterPitch(batch, reading));
    const sg = sgGiven(reading, isWort ? undefined : og);
    if (sg !== reading.sg) moved.set(reading, { ...reading, sg });
  });
  if (moved.size === 0) return batch;
  return { ...batch, readings: batch.readings.map((reading) => moved.get(reading) ?? reading) };
}
