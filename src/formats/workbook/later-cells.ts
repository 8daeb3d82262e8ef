import type { Fields } from '@/domain/records/kind';
import { remembered } from '@/domain/remembered';
import type { Settings } from '@/domain/settings';
import { hasTime, isDay, isMoment, withWallClock } from '@/domain/time';
import { fromStored, inUnit, toStored, type Typed, type Unit } from '@/domain/units';

import { type CellField, titleOf, unitOf } from './later-fields';
import { zoneTitleOf } from './later-sheets';
import type { CellStyle } from './parts';
import { column, WIDE } from './released-columns';
import { offsetIn, offsetNamed, serialAt, zoneName } from './times';
import type { SheetColumn } from './write';

// A field's value on its way into a cell, and back.

const YES = 'Yes';
const NUMBER = /^-?\d+(\.\d+)?(e[+-]?\d+)?$/;
const SHORT_NUMBER = /^-?\d{1,9}(\.\d{1,2})?$/;
const STYLES: Partial<Record<Unit, CellStyle>> = {
  SG: 'gravity',
  P: 'tenths',
  C: 'tenths',
  F: 'tenths',
  usGal: 'hundredths',
  impGal: 'hundredths',
  oz: 'hundredths',
  flOz: 'tenths',
};

/** As the app shows it, unless it would then read back as another amount. */
function amountIn(stored: number, unit: Unit, typed?: Typed): number {
  const shown = inUnit(stored, unit, typed);
  const isExact = SHORT_NUMBER.test(shown) && toStored(shown, unit) === stored;
  return isExact ? Number(shown) : fromStored(stored, unit);
}

/** A short number is rounded as if it were typed. A long one goes back to where it came from. */
function storedOf(text: string, unit: Unit): number {
  if (SHORT_NUMBER.test(text) || unit === 'SG' || unit === 'P') return toStored(text, unit);
  const zero = fromStored(0, unit);
  return Number(((Number(text) - zero) / (fromStored(1, unit) - zero)).toFixed(6));
}

/** The columns of some fields of the record that `recordOf` finds in a row. */
export function columnsOf<Row>(
  fields: CellField[],
  recordOf: (row: Row) => Fields | null | undefined,
  settings: Settings,
): SheetColumn<Row>[] {
  return fields.flatMap((field) => {
    const { key, within, form, names, typedKey } = field;
    const holderOf = within ? (row: Row) => recordOf(row)?.[within] as Fields : recordOf;
    const valueOf = <Value = string>(row: Row) => holderOf(row)?.[key] as Value | undefined;
    const unit = unitOf(field, settings);
    const title = titleOf(field, unit);

    if (unit) {
      const untyped = remembered((stored: number) => amountIn(stored, unit));
      return column<Row>(title, STYLES[unit] ?? 'number', (row) => {
        const stored = valueOf<number>(row);
        const typed = typedKey ? (holderOf(row)?.[typedKey] as Typed | undefined) : undefined;
        if (stored == null) return null;
        return typed ? amountIn(stored, unit, typed) : untyped(stored);
      });
    }
    switch (form) {
      case 'number':
        return column<Row>(title, 'number', valueOf);
      case 'day':
        return column<Row>(title, 'day', (row) => serialAt(valueOf(row)));
      case 'moment':
        return [
          {
            ...column<Row>(title, 'clock', (row) => serialAt(valueOf(row))),
            isDay: (row) => !hasTime(valueOf(row)!),
          },
          column<Row>(zoneTitleOf(field, fields), 'text', (row) =>
            zoneName(offsetIn(valueOf(row))),
          ),
        ];
      case 'list':
        return column<Row>(title, 'text', (row) => valueOf<string[]>(row)?.join(' '));
      case 'flag':
      case 'group':
        return column<Row>(title, 'text', (row) => (valueOf(row) ? (names?.true ?? YES) : null));
      case 'text': {
        const text = (row: Row) => names?.[valueOf(row)!] ?? valueOf(row);
        return column<Row>(title, 'text', text, names ? undefined : WIDE);
      }
    }
  });
}

function momentIn(text: string, zone: string): string | undefined {
  if (isDay(text)) return text;
  if (!isMoment(`${text}Z`)) return undefined;
  if (!zone) return withWallClock(null, text.slice(0, 16));
  const offset = offsetNamed(zone);
  return offset && text + offset;
}

function valueIn(text: string, { form, names }: CellField, zone: string, unit?: Unit): unknown {
  const says = (name: string): boolean => name.toLowerCase() === text.trim().toLowerCase();
  switch (form) {
    case 'number':
      if (!NUMBER.test(text)) return undefined;
      return unit ? storedOf(text, unit) : Number(text);
    case 'moment':
      return momentIn(text, zone);
    case 'list':
      return text.trim().split(/\s+/);
    case 'flag':
      return says(names?.true ?? YES) || undefined;
    case 'group':
      return says(YES) ? {} : undefined;
    default:
      return (names && Object.keys(names).find((value) => says(names[value]!))) ?? text;
  }
}

/** A comma before three digits may mark thousands, and so stays, except in a gravity. */
const withPoint = (number: string, unit?: Unit): string =>
  unit !== 'SG' && /^-?[1-9]\d{0,2},\d{3}$/.test(number) ? number : number.replace(',', '.');

/** Puts a cell's value in the record. False if the field cannot hold it. */
export function readCell(
  record: Fields,
  field: CellField,
  { text: given, zone, unit }: { text: string; zone: string; unit?: Unit },
): boolean {
  const { key, within, form, schema, typedKey } = field;
  const text = form === 'number' ? withPoint(given.trim(), unit) : given;
  const value = valueIn(text, field, zone, unit);
  if (value === undefined || !schema.allows(value)) return false;
  const holder = within ? ((record[within] ??= {}) as Fields) : record;
  holder[key] ??= value;
  // 12.0 °P is stored as 1.048, which on its own would show as 11.9.
  const wasTyped = unit && typedKey && SHORT_NUMBER.test(text);
  if (wasTyped && Number(inUnit(value as number, unit)) !== Number(text)) {
    holder[typedKey] = { text, unit };
  }
  return true;
}
