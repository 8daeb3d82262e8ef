import type { Reading } from './batch';
import { correctedForTemperature, sgOfBrix, sgOfPlato } from './brewing-maths';
import { inUnit, toStored, type Unit } from './units';

/** A gravity, with how it was read. */
export type Gravity = Pick<Reading, 'sg' | 'sgTyped' | 'hydrometer' | 'refractometer' | 'tempC'>;

/** Only what bears on the gravity, so that a summary stays small. */
export function gravityOf({ sg, sgTyped, hydrometer, refractometer, tempC }: Gravity): Gravity {
  return {
    sg,
    ...(sgTyped && { sgTyped }),
    ...(hydrometer && { hydrometer, tempC }),
    ...(refractometer && { refractometer }),
  };
}

function platoTyped({ sg, sgTyped, hydrometer }: Gravity): number | null {
  const isCurrent =
    sgTyped?.unit === 'P' && toStored(sgTyped.text, 'P') === (hydrometer?.rawSg ?? sg);
  return isCurrent ? Number(sgTyped.text) : null;
}

/**
 * The SG before it was rounded to three decimals. A step of those is a quarter of a degree Plato,
 * so a value in Plato that went through the stored SG would be off in its one decimal.
 */
export function unroundedSg(gravity: Gravity): number {
  const { sg, hydrometer, refractometer, tempC } = gravity;
  const plato = platoTyped(gravity);
  let value = plato === null ? (hydrometer?.rawSg ?? sg) : sgOfPlato(plato);
  if (refractometer) value = sgOfBrix(refractometer.brix, refractometer.wortFactor);
  if (hydrometer && tempC != null) {
    value = correctedForTemperature(value, tempC, hydrometer.calibration);
  }
  // They differ for Brix that was corrected for alcohol, which is known no more finely than its SG.
  return value === sg || toStored(value, 'SG') === sg ? value : sg;
}

/** With a point and no symbol: as it was typed, or else rounded once. */
export function gravityIn(gravity: Gravity, unit: Unit): string {
  const { sg, sgTyped, hydrometer } = gravity;
  const isAsTyped = !hydrometer && platoTyped(gravity) !== null;
  return unit === 'SG' || isAsTyped
    ? inUnit(sg, unit, sgTyped)
    : inUnit(unroundedSg(gravity), unit);
}

function areReadAlike(one: Gravity, other: Gravity): boolean {
  const isUncorrected = ![one, other].some((each) => each.hydrometer ?? each.refractometer);
  const [typed, otherTyped] = [one.sgTyped, other.sgTyped];
  return isUncorrected && typed?.text === otherTyped?.text && typed?.unit === otherTyped?.unit;
}

/** Below zero for a fall. Two readings in Plato can differ and still share a stored SG. */
export function riseBetween(earlier: Gravity, later: Gravity): number {
  if (earlier.sg !== later.sg || !(earlier.sgTyped || later.sgTyped)) return later.sg - earlier.sg;
  // A floating hydrometer repeats one value thousands of times, and converting is slow.
  if (areReadAlike(earlier, later)) return 0;
  return Number(gravityIn(later, 'P')) - Number(gravityIn(earlier, 'P'));
}
