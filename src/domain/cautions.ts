import { type Batch, type Reading, stepOf } from './batch';
import { riseBetween } from './gravity';
import { isLongAfterPitch, ledgerOf, ogReadingOf } from './ledger';
import { steadyDaysOf } from './steady';
import { hasTime, instantOf, type Moment } from './time';

// Halfway between 0.010 and 0.011, out of the way of binary rounding.
const LIKELY_SLIP = 0.0105;

function isBefore({ takenAt }: Reading, stamp?: Moment | null): boolean {
  return !!stamp && !!takenAt && hasTime(takenAt) && instantOf(takenAt) < instantOf(stamp);
}

/** Why the batch's OG needs the brewer's word, if it does. */
export function ogDoubtOf(batch: Batch): 'missing' | 'beforeBoil' | 'afterPitch' | null {
  const og = ogReadingOf(batch);
  if (!og) return batch.readings.length > 0 ? 'missing' : null;
  if (og.role === 'og') return null;
  if (isBefore(og, stepOf(batch, 'boil')?.stampedAt)) return 'beforeBoil';
  return isLongAfterPitch(batch, og) ? 'afterPitch' : null;
}

/** A rise of over 0.010 after the OG. Wort rises that much in the boil; beer does not. */
export function isLikelySlip(batch: Batch, reading: Reading): boolean {
  const ledger = ledgerOf(batch);
  const place = ledger.indexOf(reading);
  const previous = ledger[place - 1];
  const og = ogReadingOf(batch);
  if (!previous || (og && place <= ledger.indexOf(og))) return false;
  const pitchedAt = stepOf(batch, 'pitch')?.stampedAt;
  return !isBefore(reading, pitchedAt) && reading.sg - previous.sg > LIKELY_SLIP;
}

/** What the latest readings say of the fermentation. */
export function trendOf(batch: Batch): 'steady' | 'falling' | 'unknown' {
  if (steadyDaysOf(batch) > 0) return 'steady';
  const [previous, latest] = ledgerOf(batch).slice(-2);
  return previous && latest && riseBetween(previous, latest) < 0 ? 'falling' : 'unknown';
}
