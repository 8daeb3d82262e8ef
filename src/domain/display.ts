import Big from 'big.js';

import type { Batch, Packaging, Reading } from './batch';
import { type Gravity, gravityIn } from './gravity';
import { remembered } from './remembered';
import type { Settings } from './settings';
import { type Day, dayOf, hasTime, instantOf, type Moment, wallClockOf } from './time';
import { inUnit, symbolOf, type Typed, type Unit } from './units';
import { UNKNOWN } from './words';

export interface Locale {
  /** A BCP 47 tag, which gives the order of day and month. */
  tag: string;
  decimalMark: string;
}

/** Writes stored values in the brewer's units and spelling, for screens and the brew sheet alike. */
export interface Display {
  settings: Settings;
  /** Respells a number that has a point and a hyphen. */
  number(value: string | number): string;
  amount(stored: number, unit: Unit, typed?: Typed | null): string;
  /** "1.050" or "12.4", for a place whose label gives the unit. */
  gravityNumber(gravity: Gravity | null | undefined): string;
  /** "1.050" or "12.4 °P". */
  gravity(gravity: Gravity | null | undefined): string;
  /** "−0.012", "+0.002" or "0.000", in the gravity unit. */
  change(previous: Gravity | undefined, current: Gravity): string;
  percent(value: string | null): string;
  temperature(reading: Pick<Reading, 'tempC' | 'tempTyped'>): string | null;
  volume(batch: Pick<Batch, 'volumeL' | 'volumeTyped'>): string | null;
  targetOg(batch: Pick<Batch, 'targetOg' | 'targetOgTyped'>): string | null;
  priming(packaging: Pick<Packaging, 'primingGrams' | 'primingTyped'>): string | null;
  /** What the instrument showed, for a corrected reading: "6.5 °Bx". */
  uncorrected(reading: Reading): string | null;
  /** "corrected from 6.5 °Bx". */
  correction(reading: Reading): string | null;
  /** "4.5 → 4.9 L", for an addition that has both volumes. */
  dilution(reading: Pick<Reading, 'addition'>): string | null;
  /** "2 Mar 2026". With `today`, the current year is left out. */
  day(when: Moment | Day, today?: Day): string;
  time(moment: Moment): string;
  /** Date and time, the date alone, or "Date unknown". */
  when(when: Moment | Day | null, today?: Day): string;
}

export function displayFor(settings: Settings, locale: Locale): Display {
  const { gravityUnit, tempUnit, volumeUnit, weightUnit } = settings;
  const dayWriter = (year?: 'numeric'): ((day: Day) => string) => {
    const parts = { day: 'numeric', month: 'short', year, timeZone: 'UTC' } as const;
    const format = new Intl.DateTimeFormat(locale.tag, parts);
    return remembered((day: Day) => format.format(instantOf(day)));
  };
  const [withoutYear, withYear] = [dayWriter(), dayWriter('numeric')];

  const number: Display['number'] = (value) =>
    String(value).replace('.', locale.decimalMark).replace('-', '−');

  const withSymbol = (digits: string, unit: Unit): string =>
    unit === 'SG' ? number(digits) : `${number(digits)} ${symbolOf(unit)}`;
  const amount: Display['amount'] = (stored, unit, typed) =>
    withSymbol(inUnit(stored, unit, typed), unit);
  const optional = (stored: number | null | undefined, unit: Unit, typed?: Typed | null) =>
    stored == null ? null : amount(stored, unit, typed);
  const inGravityUnit = (gravity: Gravity): string => gravityIn(gravity, gravityUnit);

  const day: Display['day'] = (when, today) => {
    const shown = dayOf(hasTime(when) ? wallClockOf(when) : when);
    const isThisYear = today?.slice(0, 4) === shown.slice(0, 4);
    return (isThisYear ? withoutYear : withYear)(shown);
  };

  const time: Display['time'] = (moment) => {
    const clock = wallClockOf(moment).slice(11);
    if (settings.clock24) return clock;
    const hour = Number(clock.slice(0, 2));
    return `${hour % 12 || 12}${clock.slice(2)} ${hour < 12 ? 'AM' : 'PM'}`;
  };

  const priming: Display['priming'] = ({ primingGrams, primingTyped }) =>
    optional(primingGrams, weightUnit, primingTyped);

  const uncorrected: Display['uncorrected'] = ({ hydrometer, refractometer, sgTyped }) =>
    refractometer
      ? `${number(refractometer.brix.toFixed(1))} °Bx`
      : optional(hydrometer?.rawSg, gravityUnit, sgTyped);

  return {
    settings,
    number,
    amount,
    day,
    time,
    gravityNumber: (gravity) => (gravity ? number(inGravityUnit(gravity)) : UNKNOWN),
    gravity: (gravity) => (gravity ? withSymbol(inGravityUnit(gravity), gravityUnit) : UNKNOWN),
    change(previous, current) {
      if (!previous) return UNKNOWN;
      const change = Big(inGravityUnit(current)).minus(inGravityUnit(previous));
      return (change.gt(0) ? '+' : '') + number(change.toFixed(gravityUnit === 'SG' ? 3 : 1));
    },
    percent: (value) => (value === null ? UNKNOWN : `${number(value)}%`),
    temperature: ({ tempC, tempTyped }) => optional(tempC, tempUnit, tempTyped),
    volume: ({ volumeL, volumeTyped }) => optional(volumeL, volumeUnit, volumeTyped),
    targetOg: ({ targetOg, targetOgTyped }) => optional(targetOg, gravityUnit, targetOgTyped),
    priming,
    uncorrected,
    correction(reading) {
      const raw = uncorrected(reading);
      return raw && `corrected from ${raw}`;
    },
    dilution({ addition }) {
      if (!addition?.beforeL || !addition.afterL) return null;
      const before = number(inUnit(addition.beforeL, volumeUnit, addition.beforeTyped));
      return `${before} → ${amount(addition.afterL, volumeUnit, addition.afterTyped)}`;
    },
    when(when, today) {
      if (when === null) return 'Date unknown';
      return hasTime(when) ? `${day(when, today)}, ${time(when)}` : day(when, today);
    },
  };
}

/** "45 min", "1 h 05 min", "2 d 3 h". */
export function duration(milliseconds: number): string {
  const minutes = Math.floor(milliseconds / 60_000);
  const hours = Math.floor(minutes / 60);
  if (hours >= 24) return `${Math.floor(hours / 24)} d ${hours % 24} h`;
  if (hours >= 1) return `${hours} h ${String(minutes % 60).padStart(2, '0')} min`;
  return `${minutes} min`;
}
