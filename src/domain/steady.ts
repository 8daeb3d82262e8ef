import type { Batch, Reading } from './batch';
import { riseBetween } from './gravity';
import { ledgerOf, ogReadingOf } from './ledger';
import { openRisesOf } from './rises';
import { strengthOf } from './strength';
import { daysBetween } from './time';

// Two readings either side of one midnight can be minutes apart.
const LEAST_STEADY_DAYS = 2;
const LEAST_FINISHED_ATTENUATION = 60;

/** Days from the first to the last of the equal readings that end the ledger, or 0 if too few. */
export function unchangedDaysOf(batch: Batch): number {
  const ledger = ledgerOf(batch);
  const latest = ledger.at(-1);
  let since = latest?.takenAt;
  for (let index = ledger.length - 2; latest && index >= 0; index--) {
    if (ledger[index + 1]!.addition || riseBetween(ledger[index]!, latest) !== 0) break;
    since = ledger[index]!.takenAt ?? since;
  }
  const days = since && latest?.takenAt ? daysBetween(since, latest.takenAt) : 0;
  return days >= LEAST_STEADY_DAYS ? days : 0;
}

/** The attenuation at the latest reading, where that is too low for a finished drink. */
export function lowAttenuationOf(batch: Batch): string | null {
  const ledger = ledgerOf(batch);
  const { attenuation } = strengthOf(ledger, ogReadingOf(batch), ledger.at(-1));
  return attenuation && Number(attenuation) < LEAST_FINISHED_ATTENUATION ? attenuation : null;
}

/**
 * Whether the gravity is still above what it was before an addition, or nothing was read since
 * one. A rise that the brewer has not explained counts as an addition.
 */
export function holdsAddedSugar(batch: Batch): boolean {
  const ledger = ledgerOf(batch);
  const latest = ledger.at(-1);
  if (!latest) return false;
  const isLeft = (before: Reading, after: Reading): boolean =>
    after === latest ? latest.sg >= before.sg : latest.sg > before.sg;
  const ogPlace = Math.max(0, ledger.indexOf(ogReadingOf(batch)!));
  return (
    ledger.some(
      (each, place) => each.addition && place > ogPlace && isLeft(ledger[place - 1]!, each),
    ) || openRisesOf(batch, latest).some(({ before, after }) => isLeft(before, after))
  );
}

/** As `unchangedDaysOf`, but 0 for a stuck or sweetened drink: "Steady" reads as safe to bottle. */
export function steadyDaysOf(batch: Batch): number {
  const days = unchangedDaysOf(batch);
  return days > 0 && !lowAttenuationOf(batch) && !holdsAddedSugar(batch) ? days : 0;
}
