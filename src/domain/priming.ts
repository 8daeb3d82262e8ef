import Big from 'big.js';

import type { Batch } from './batch';
import { primingGrams, type Sugar } from './brewing-maths';
import { primingCautionsOf } from './cautions';
import type { Display } from './display';
import { isSmall, type Package, sizeText } from './packages';
import { inUnit } from './units';

export type PrimingInputs = NonNullable<Package['primingInputs']>;

/** In volumes of CO₂. */
export const TARGETS = { Low: 1.9, Normal: 2.4, High: 2.8 };

/** More than any style asks for, with the sugar and the warmth that take the most. */
const UTMOST = { targetVolumes: 4, warmestC: 25, sugar: 'corn' } as const;
// Upper bounds, for a docket that gives no size or no volume.
const LARGEST_BOTTLE_L = 1;
const LARGEST_BATCH_L = 60;

export function gramsFor({ volumeL, tempC, targetVolumes }: PrimingInputs, sugar: Sugar): number {
  return primingGrams({ litres: volumeL, warmestC: tempC, targetVolumes, sugar });
}

/** What to weigh out, rounded once: whole grams, or ounces to two places. */
export function weighed(grams: number, { settings }: Display): string {
  return settings.weightUnit === 'g' ? grams.toFixed(0) : inUnit(grams, settings.weightUnit);
}

/** What the containers hold together, where the docket says. */
export function litresIn({ container, count, sizeL }: Package): number | null {
  const containers = count || (container === 'keg' ? 1 : 0);
  return sizeL && containers ? Big(sizeL).times(containers).toNumber() : null;
}

/**
 * The volume that the sugar goes into. That is the calculator's, unless the amount has since been
 * changed by over a quarter, which suggests another volume.
 */
function litresPrimed(pack: Package): number | null {
  const { primingInputs: inputs, primingGrams: grams, sugar } = pack;
  if (!inputs) return litresIn(pack);
  const isNear = Math.abs((grams ?? 0) / gramsFor(inputs, sugar ?? 'table') - 1) < 0.25;
  return isNear ? inputs.volumeL : (litresIn(pack) ?? inputs.volumeL);
}

/** "For 19 L at 20 °C, 2.4 volumes takes 112 g". It stays true if the amount is changed by hand. */
export function workingText({ primingInputs, sugar }: Package, display: Display): string | null {
  if (!primingInputs || !sugar) return null;
  const beer = `${display.volume(primingInputs)} at ${display.temperature(primingInputs)}`;
  const amount = display.number(weighed(gramsFor(primingInputs, sugar), display));
  const target = display.number(primingInputs.targetVolumes);
  return `For ${beer}, ${target} volumes takes ${amount} ${display.settings.weightUnit}`;
}

/** "2.9 g for each 500 mL bottle". In grams for everyone, since an ounce scale is too coarse. */
export function doseText(pack: Package, display: Display): string | null {
  const { container, count, primingGrams: grams } = pack;
  if (!grams || pack.priming !== 'sugar' || !isSmall(container)) return null;
  const litres = litresPrimed(pack);
  // Naming the size shows up a count that covers only part of what was primed.
  const sizeL = pack.sizeL || (litres && count ? litres / count : null);
  const share = sizeL && litres ? sizeL / litres : count ? 1 / count : null;
  if (!share || (!pack.sizeL && sizeL && sizeL > LARGEST_BOTTLE_L)) return null;
  const dose = grams * share;
  const ounces = display.settings.weightUnit === 'oz' ? ` (${display.amount(dose, 'oz')})` : '';
  const each = [sizeText({ ...pack, sizeL }, display), container === 'cans' ? 'can' : 'bottle'];
  return `${display.amount(dose, 'g')}${ounces} for each ${each.filter(Boolean).join(' ')}`;
}

/** Points out an amount that no target could need, such as ounces typed for grams. */
export function excessText(pack: Package, batch: Batch, display: Display): string | null {
  const { container, count, primingGrams: grams } = pack;
  if (!grams || pack.priming !== 'sugar') return null;
  const bottled = isSmall(container) && count ? count * LARGEST_BOTTLE_L : Infinity;
  const litres = litresPrimed(pack) ?? Math.min(bottled, batch.volumeL || LARGEST_BATCH_L);
  if (grams <= primingGrams({ litres, ...UTMOST })) return null;
  const unit = display.settings.weightUnit === 'oz' ? ' It is in ounces, not grams.' : '';
  return `${display.priming(pack)} of sugar is far beyond any target, and can burst its containers. Check the amount.${unit}`;
}

/** Why the drink may not be ready for any sugar at all. */
export function primingCautionText(batch: Batch): string | null {
  const reasons = primingCautionsOf(batch).map(({ text }) => text);
  if (reasons.length === 0) return null;
  return `${reasons.join(' ')} Its own sugar would ferment with the priming, and bottles can burst.`;
}
