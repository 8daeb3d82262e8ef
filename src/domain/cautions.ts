import { type Batch, stepOf } from './batch';
import { riseBetween } from './gravity';
import { isBeforeStamp, isLongAfterPitch, ledgerOf, ogReadingOf } from './ledger';
import { holdsAddedSugar, lowAttenuationOf, steadyDaysOf, unchangedDaysOf } from './steady';
import { DAY_MS, instantOf } from './time';

export type OgDoubt = 'missing' | 'beforeBoil' | 'afterPitch' | 'datedLate';

/** Why the batch's OG needs the brewer's word, if it does. */
export function ogDoubtOf(batch: Batch): OgDoubt | null {
  const og = ogReadingOf(batch);
  if (!og) return batch.readings.length > 0 ? 'missing' : null;
  if (og.role === 'og') {
    const ledger = ledgerOf(batch);
    const earlier = ledger.slice(0, ledger.indexOf(og));
    const isFermented = earlier.some((each) => each.role === 'fg' || isLongAfterPitch(batch, each));
    return isFermented ? 'datedLate' : null;
  }
  if (isBeforeStamp(og, stepOf(batch, 'boil')?.stampedAt)) return 'beforeBoil';
  return isLongAfterPitch(batch, og) ? 'afterPitch' : null;
}

/** Looks a day back as well, since two readings an hour apart agree however fast it ferments. */
function isFalling(batch: Batch): boolean {
  if (unchangedDaysOf(batch) > 0) return false;
  const ledger = ledgerOf(batch);
  const latest = ledger.at(-1);
  for (let place = ledger.length - 2; latest && place >= 0; place--) {
    const earlier = ledger[place]!;
    if (ledger[place + 1]!.addition) return false;
    const rise = riseBetween(earlier, latest);
    const isRecent =
      !!earlier.takenAt &&
      !!latest.takenAt &&
      instantOf(latest.takenAt) - instantOf(earlier.takenAt) < DAY_MS;
    if (rise < 0 || !isRecent) return rise < 0;
  }
  return false;
}

/** What the latest readings say of the fermentation. */
export function trendOf(batch: Batch): 'steady' | 'falling' | 'unknown' {
  if (steadyDaysOf(batch) > 0) return 'steady';
  return isFalling(batch) ? 'falling' : 'unknown';
}

export interface PrimingCaution {
  reason: 'falling' | 'lowAttenuation' | 'addition';
  text: string;
}

/** Why the drink may hold sugar of its own, which would ferment in the bottle on top of the priming. */
export function primingCautionsOf(batch: Batch): PrimingCaution[] {
  const cautions: PrimingCaution[] = [];
  const attenuation = lowAttenuationOf(batch);
  if (isFalling(batch)) {
    cautions.push({
      reason: 'falling',
      text: 'The gravity was still falling at the last reading.',
    });
  }
  if (attenuation) {
    const text = `Attenuation is only ${attenuation}%, so it may be stuck rather than finished.`;
    cautions.push({ reason: 'lowAttenuation', text });
  }
  if (holdsAddedSugar(batch)) {
    cautions.push({ reason: 'addition', text: 'Something that was added has not fermented out.' });
  }
  return cautions;
}
