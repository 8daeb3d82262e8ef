import Big from 'big.js';

import type { Gravity } from '@/domain/gravity';
import { folded } from '@/domain/text';
import {
  isWithin,
  SG_RANGE,
  TEMP_RANGE_C,
  TEMP_UNITS,
  toStored,
  type Typed,
  type Unit,
  VOLUME_UNITS,
  WEIGHT_UNITS,
} from '@/domain/units';

import { type Parser, Unreadable } from './parser';
import { lookup } from './words';

/** `points` counts thousandths above 1.000, as Oechsle does. */
export type FileUnit = Unit | 'points' | 'Bx';
export type GravityUnit = 'SG' | 'P' | 'points';

/** A number with a point for its decimal mark, and the unit written after it. */
export interface Quantity {
  text: string;
  value: number;
  decimals: number;
  unit?: FileUnit;
}

interface Amount {
  stored: number;
  typed?: Typed;
}

export const unitNamed = lookup<FileUnit>({
  SG: 'sg',
  P: 'p, plato, degp, degplato, degreesplato, gradplato, balling',
  Bx: 'bx, brix',
  points: 'points, pts, gu, oe, oechsle',
  C: 'c, celsius, degc, degreesc, gradc',
  F: 'f, fahrenheit, degf, degreesf',
  L: 'l, ltr, liter, liters, litre, litres',
  usGal: 'gal, gals, gallon, gallons, usgal, usgallons, galus',
  impGal: 'impgal, ukgal, imperialgallons, ukgallons, galuk, galimp',
  g: 'g, gram, grams, gramm',
  oz: 'oz, ounces',
});

// A separator marks thousands only before a decimal mark, or as a space: "1,056" is 1.056.
const NUMBER =
  /^([+-]?)(\d{1,3}[.,' ]\d{3}(?=[.,]\d)|\d[ ']\d{3}|\d*)(?:[.,](\d+))?(e[+-]?\d{1,2})?[ °%]*(\D*)$/;
const PLATO_RANGE = { min: -5, max: 50 };

export function quantityIn(cell: string): Quantity | undefined {
  if (cell.length > 40 || !/[\d０-９]/.test(cell)) return undefined;
  const spelt = folded(cell.replace('º', '°').replace('−', '-'));
  const [, sign, whole = '', fraction = '', exponent = '', rest = ''] = NUMBER.exec(spelt) ?? [];
  const unit = unitNamed(rest);
  if (whole + fraction === '' || (rest !== '' && !unit)) return undefined;
  const plain = `${sign === '-' ? '-' : ''}${whole.replace(/\D/g, '') || 0}${fraction && '.'}${fraction}`;
  const text = exponent ? Big(plain + exponent).toFixed() : plain;
  return { text, value: Number(text), decimals: text.split('.')[1]?.length ?? 0, unit };
}

/** What a gravity's spelling says of its unit. Nothing, for "1.1", which could be either. */
export function scaleOf({ value, decimals, unit }: Quantity): 'SG' | 'other' | undefined {
  if (unit) return unit === 'SG' ? 'SG' : 'other';
  if (value >= 900 && value < 2000) return 'SG';
  if (value >= 0.9 && value < 1.3) return decimals >= 2 ? 'SG' : undefined;
  return value === 0 || (decimals >= 3 && value < 2 && value > 1) ? undefined : 'other';
}

/** A program's long decimals are not how the brewer typed the value. */
function typedAs({ text, value, decimals }: Quantity, unit: Unit): Typed | undefined {
  if (value === 0) return { text: '0', unit };
  return decimals <= 2 && text.length < 10 ? { text, unit } : undefined;
}

/** Among values in Plato, one near 1 with at least `sgDecimals` decimals is an SG that slipped in. */
export function gravityParser(columnUnit: GravityUnit, sgDecimals = Infinity): Parser<Gravity> {
  return (cell) => {
    const quantity = quantityIn(cell);
    if (!quantity) return new Unreadable('is not a gravity');
    const { text, value, decimals, unit = columnUnit } = quantity;
    let gravity: Gravity | undefined;
    if (unit === 'SG') {
      gravity = { sg: toStored(value >= 900 ? Big(text).div(1000).toFixed() : text, 'SG') };
    } else if (unit === 'points') {
      gravity = { sg: toStored(Big(text).div(1000).plus(1).toFixed(), 'SG') };
    } else if (unit !== 'P') {
      const why = unit === 'Bx' ? 'is in Brix, which alcohol distorts' : 'is not a gravity';
      return new Unreadable(why);
    } else if (!quantity.unit && decimals >= sgDecimals && isWithin(value, SG_RANGE)) {
      return new Unreadable('looks like SG, but its column is in Plato');
    } else if (isWithin(value, PLATO_RANGE)) {
      gravity = { sg: toStored(text, 'P'), sgTyped: typedAs(quantity, 'P') };
    }
    return gravity && isWithin(gravity.sg, SG_RANGE)
      ? gravity
      : new Unreadable('is out of range: gravity must be 0.990 to 1.200');
  };
}

/** For an OG or a target, where 0 or 1.000 stands for a value never entered. */
export function wortParser(columnUnit: GravityUnit, sgDecimals?: number): Parser<Gravity> {
  const parse = gravityParser(columnUnit, sgDecimals);
  return (cell) => {
    const gravity = parse(cell);
    const isWort = gravity instanceof Unreadable || gravity.sg > 1;
    return isWort ? gravity : new Unreadable('is too low for an OG');
  };
}

function amountParser(
  kind: { noun: string; units: readonly Unit[]; range: { min: number; max: number } },
  columnUnit: Unit,
): Parser<Amount> {
  return (cell) => {
    const quantity = quantityIn(cell);
    // A plain "gal" in a cell is whichever gallon its column is in.
    const own = quantity?.unit === 'usGal' && columnUnit === 'impGal' ? undefined : quantity?.unit;
    const unit = kind.units.find((one) => one === (own ?? columnUnit));
    if (!quantity || !unit) return new Unreadable(`is not a ${kind.noun}`);
    const stored = toStored(quantity.text, unit);
    if (!isWithin(stored, kind.range)) return new Unreadable(`is out of range for a ${kind.noun}`);
    return { stored, typed: unit === kind.units[0] ? undefined : typedAs(quantity, unit) };
  };
}

const ANY_AMOUNT = { min: 0, max: 1e9 };

export const temperatureParser = (unit: Unit): Parser<Amount> =>
  amountParser({ noun: 'temperature', units: TEMP_UNITS, range: TEMP_RANGE_C }, unit);

export const weightParser = (unit: Unit): Parser<Amount> =>
  amountParser({ noun: 'weight', units: WEIGHT_UNITS, range: ANY_AMOUNT }, unit);

export function volumeParser(unit: Unit): Parser<Amount> {
  const parse = amountParser({ noun: 'volume', units: VOLUME_UNITS, range: ANY_AMOUNT }, unit);
  return (cell) =>
    /^([1-9],|1\.)\d00(?!\d)/.test(cell)
      ? new Unreadable('could have a decimal mark or a thousands mark')
      : parse(cell);
}

export const parsePh: Parser<number> = (cell) => {
  const { value = 0, unit } = quantityIn(cell) ?? {};
  const isPh = !unit && value > 0 && value <= 14;
  return isPh ? Math.round(value * 100) / 100 : new Unreadable('is not a pH');
};

/** "4", "8/10" or "★★★★". A bare number is out of `usualTop`. */
export function scoreParser(usualTop: number): Parser<{ value: number; outOf: number }> {
  return (cell) => {
    const [given = '', top] = cell.replace(/ *stars?$/i, '').split(/ *(?:\/|(?:out )?of) */);
    const stars = /^[★*⭐☆\ufe0f ]+$/.test(cell) ? cell.match(/[★*⭐]/g)?.length : undefined;
    const value = stars ?? quantityIn(given)?.value ?? 0;
    const outOf = stars ? 5 : top ? (quantityIn(top)?.value ?? 0) : usualTop;
    return value > 0 && value <= outOf ? { value, outOf } : new Unreadable('is not a rating');
  };
}

/** A formula's result, as a person would write it: 5.11875 for 5.11874999999999. */
export const withoutNoise = (cell: string): string =>
  cell.replace(/^-?\d{1,6}([.,])\d{7,}(?=%?$)/, (digits, mark: string) =>
    String(Number(Number(digits.replace(',', '.')).toPrecision(6))).replace('.', mark),
  );

export const parseCount: Parser<number> = (cell) => {
  const { value = -1, unit } = quantityIn(cell) ?? {};
  const isCount = !unit && Number.isInteger(value) && isWithin(value, ANY_AMOUNT);
  return isCount ? value + 0 : new Unreadable('is not a whole number');
};
