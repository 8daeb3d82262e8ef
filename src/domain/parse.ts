import { fitsIn, NAME_LIMIT, NOTE_LIMIT } from './batch';
import type { Display } from './display';
import { Refusal } from './refusal';
import {
  type Day,
  instantOf,
  isDay,
  isMoment,
  MINUTE_MS,
  type Moment,
  type WallClock,
  withWallClock,
} from './time';
import { inUnit, isWithin, SG_RANGE, TEMP_RANGE_C, toStored, type Typed, type Unit } from './units';

// Each parser here turns a field's text into its value, or throws a Refusal that says what is allowed.

export interface Amount {
  stored: number;
  /** Set only where converting back would not give the same digits. */
  typed?: Typed;
}

interface Range {
  min: number;
  max: number;
}

const VOLUME_RANGE_L = { min: 0.1, max: 10_000 };
const WEIGHT_RANGE_G = { min: 0.5, max: 100_000 };
const BRIX_RANGE = { min: 0, max: 45 };
const PH_RANGE = { min: 0, max: 14 };
const FUTURE_LIMIT_MS = 5 * MINUTE_MS;

/** The one parser for typed numbers. Gives the digits with a point, or null. */
function digitsOf(text: string, places: number): string | null {
  const [, sign = '', whole = '', fraction = ''] =
    /^([-−+]?)(\d{0,9})(?:[.,](\d*))?$/.exec(text.trim()) ?? [];
  if ((whole === '' && fraction === '') || fraction.length > places) return null;
  const digits = `${Number(whole)}${fraction && `.${fraction}`}`;
  return sign === '' || sign === '+' || Number(digits) === 0 ? digits : `-${digits}`;
}

function refuse(min: string, max: string, places: number): never {
  const decimals = places === 1 ? '1 decimal' : `${places} decimals`;
  throw new Refusal(
    places === 0
      ? `Must be a whole number between ${min} and ${max}.`
      : `Must be between ${min} and ${max}, with up to ${decimals}.`,
  );
}

/** A number that has no unit to convert. */
export function parseNumber(text: string, range: Range, places: number, display: Display): number {
  const digits = digitsOf(text, places);
  if (digits !== null && isWithin(Number(digits), range)) return Number(digits);
  return refuse(display.number(range.min), display.number(range.max), places);
}

export function parseAmount(
  text: string,
  unit: Unit,
  range: Range,
  places: number,
  display: Display,
): Amount {
  const digits = digitsOf(text, places);
  // The limits as the message gives them: 44 °P is past 43.9, though both round to one SG.
  const [min, max] = [inUnit(range.min, unit), inUnit(range.max, unit)];
  if (digits === null || !isWithin(Number(digits), { min: Number(min), max: Number(max) })) {
    return refuse(display.number(min), display.amount(range.max, unit), places);
  }
  const stored = toStored(digits, unit);
  const comesBack = unit === 'SG' || inUnit(stored, unit) === digits;
  return comesBack ? { stored } : { stored, typed: { text: digits, unit } };
}

export function parseGravity(text: string, display: Display): Amount {
  const unit = display.settings.gravityUnit;
  // One decimal for Plato, so that an SG typed out of habit is refused and not read as 1 °P.
  if (unit === 'P') return parseAmount(text, unit, SG_RANGE, 1, display);
  const pointed = text.trim().replace(/^(\d?)(\d{3})$/, '$1.$2');
  return parseAmount(pointed, unit, SG_RANGE, 3, display);
}

export function parseBrix(text: string, display: Display): number {
  return parseNumber(text, BRIX_RANGE, 1, display);
}

export function parsePh(text: string, display: Display): number {
  return parseNumber(text, PH_RANGE, 2, display);
}

export function parseTemperature(
  text: string,
  display: Display,
  range: Range = TEMP_RANGE_C,
): Amount {
  return parseAmount(text, display.settings.tempUnit, range, 2, display);
}

// Two decimals, so that "1,000" is refused and not read as 1.
export function parseVolume(text: string, display: Display): Amount {
  return parseAmount(text, display.settings.volumeUnit, VOLUME_RANGE_L, 2, display);
}

export function parseWeight(text: string, display: Display): Amount {
  return parseAmount(text, display.settings.weightUnit, WEIGHT_RANGE_G, 2, display);
}

export function parseName(text: string): string {
  const name = text.trim();
  if (name !== '' && fitsIn(name, NAME_LIMIT)) return name;
  throw new Refusal(`Give it a name of 1 to ${NAME_LIMIT} characters.`);
}

export function parseNote(text: string): string | undefined {
  if (!fitsIn(text, NOTE_LIMIT)) throw new Refusal('Must be at most 10,000 characters.');
  return text.trim() || undefined;
}

export function parseDay(text: string): Day {
  if (isDay(text)) return text;
  throw new Refusal('Choose a date.');
}

export function parseMoment(clock: WallClock, original: Moment | Day | null, now: Moment): Moment {
  if (!isMoment(`${clock}Z`)) throw new Refusal('Choose a date and a time.');
  const moment = withWallClock(original, clock);
  if (instantOf(moment) - instantOf(now) <= FUTURE_LIMIT_MS) return moment;
  throw new Refusal('Must not be more than 5 minutes in the future.');
}

export function unlessBlank<T>(text: string, parse: () => T): T | undefined {
  return text.trim() === '' ? undefined : parse();
}

/** What a field starts with for a stored amount. */
export function fieldText(
  stored: number | null | undefined,
  unit: Unit,
  typed: Typed | null | undefined,
  display: Display,
): string {
  return stored == null ? '' : display.number(inUnit(stored, unit, typed));
}

export type Errors<Values> = Partial<Record<keyof Values, string>>;

/**
 * Parses the fields that differ from `untouched`, and no others, so that saving a form never
 * changes a field that the brewer left alone. For a new record, nothing is untouched.
 */
export function readChanges<Values extends object, Target>(
  values: Values,
  untouched: Partial<Values>,
  parsers: { [Key in keyof Values]?: (value: Values[Key]) => Partial<Target> },
): { changes: Partial<Target>; errors: Errors<Values> } {
  const changes: Partial<Target> = {};
  const errors: Errors<Values> = {};
  for (const key of Object.keys(parsers) as (keyof Values)[]) {
    if (values[key] === untouched[key]) continue;
    try {
      Object.assign(changes, parsers[key]?.(values[key]));
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      errors[key] = error.message;
    }
  }
  return { changes, errors };
}
