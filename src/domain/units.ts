import Big from 'big.js';

import { platoOf, sgOfPlato } from './brewing-maths';
import { remembered } from './remembered';

export const GRAVITY_UNITS = ['SG', 'P'] as const;
export const TEMP_UNITS = ['C', 'F'] as const;
export const VOLUME_UNITS = ['L', 'usGal', 'impGal'] as const;
export const WEIGHT_UNITS = ['g', 'oz'] as const;
const BOTTLE_UNITS = ['mL', 'flOz'] as const;
export const UNITS = [
  ...GRAVITY_UNITS,
  ...TEMP_UNITS,
  ...VOLUME_UNITS,
  ...BOTTLE_UNITS,
  ...WEIGHT_UNITS,
] as const;

export type Unit = (typeof UNITS)[number];

/** A number as the brewer typed it, with a point for its decimal mark. */
export interface Typed {
  text: string;
  unit: Unit;
}

export const SG_RANGE = { min: 0.99, max: 1.2 };
export const TEMP_RANGE_C = { min: -5, max: 105 };

interface Conversion {
  symbol: string;
  /** Decimals shown for a value that was not typed in this unit. */
  places: number;
  /** Whether trailing zeros show, as in 1.050. */
  padded?: boolean;
  toStored(value: Big): Big;
  fromStored(stored: Big): Big;
}

const same = (value: Big): Big => value;
const unconverted = { toStored: same, fromStored: same };
const scaledBy = (factor: string): Pick<Conversion, 'toStored' | 'fromStored'> => ({
  toStored: (value) => value.times(factor).round(3),
  fromStored: (stored) => stored.div(factor),
});

const CONVERSIONS: Record<Unit, Conversion> = {
  SG: {
    symbol: 'SG',
    places: 3,
    padded: true,
    toStored: (value) => value.round(3),
    fromStored: same,
  },
  P: {
    symbol: '°P',
    places: 1,
    padded: true,
    toStored: (value) => Big(sgOfPlato(value.toNumber())).round(3),
    fromStored: (stored) => Big(platoOf(stored.toNumber())),
  },
  C: { symbol: '°C', places: 1, ...unconverted },
  F: {
    symbol: '°F',
    places: 1,
    toStored: (value) => value.minus(32).div(1.8).round(2),
    fromStored: (stored) => stored.times(1.8).plus(32),
  },
  L: { symbol: 'L', places: 2, ...unconverted },
  usGal: { symbol: 'gal', places: 2, ...scaledBy('3.785411784') },
  impGal: { symbol: 'imp gal', places: 2, ...scaledBy('4.54609') },
  mL: { symbol: 'mL', places: 0, ...scaledBy('0.001') },
  flOz: { symbol: 'fl oz', places: 1, ...scaledBy('0.0295735295625') },
  g: { symbol: 'g', places: 1, ...unconverted },
  oz: { symbol: 'oz', places: 2, ...scaledBy('28.349523125') },
};

export function symbolOf(unit: Unit): string {
  return CONVERSIONS[unit].symbol;
}

/** Converts to SG (three decimals, half up), °C, litres or grams. */
export function toStored(value: number | string, unit: Unit): number {
  // Adding zero turns −0 into 0, which is what JSON would give back.
  return CONVERSIONS[unit].toStored(Big(value)).toNumber() + 0;
}

/** Converts back from SG, °C, litres or grams, without rounding. */
export function fromStored(stored: number, unit: Unit): number {
  return CONVERSIONS[unit].fromStored(Big(stored)).toNumber();
}

// A log has few values that differ, and decimal arithmetic is slow.
const roundedIn = remembered((unit: Unit) =>
  remembered((stored: number) => {
    const { places, padded } = CONVERSIONS[unit];
    const rounded = CONVERSIONS[unit].fromStored(Big(stored)).round(places);
    return rounded.toFixed(padded ? places : undefined);
  }),
);

/**
 * A stored value in the given unit, with a point and no symbol. What was typed in that unit comes
 * back as typed, but only while it still gives the stored value.
 */
export function inUnit(stored: number, unit: Unit, typed?: Typed | null): string {
  if (typed?.unit === unit && toStored(typed.text, unit) === stored) return typed.text;
  return roundedIn(unit)(stored);
}

export function isWithin(value: number, range: { min: number; max: number }): boolean {
  return value >= range.min && value <= range.max;
}
