import { type Calibration, CALIBRATIONS, WORT_FACTOR_RANGE } from './brewing-maths';
import { fitsIn, type Instrument, INSTRUMENTS, NAME_LIMIT } from './terms';
import { GRAVITY_UNITS, isWithin, TEMP_UNITS, VOLUME_UNITS, WEIGHT_UNITS } from './units';

export interface Settings {
  tempUnit: (typeof TEMP_UNITS)[number];
  clock24: boolean;
  gravityUnit: (typeof GRAVITY_UNITS)[number];
  volumeUnit: (typeof VOLUME_UNITS)[number];
  weightUnit: (typeof WEIGHT_UNITS)[number];
  instrument: Instrument;
  calibration: Calibration;
  wortFactor: number;
  /** The hour of the day, from 0 to 23, at which reminders fall due. */
  reminderHour: number;
  /** Printed on labels. Empty for none. */
  brewerName: string;
}

export const DEFAULT_SETTINGS: Settings = {
  tempUnit: 'C',
  clock24: true,
  gravityUnit: 'SG',
  volumeUnit: 'L',
  weightUnit: 'g',
  instrument: 'hydrometer',
  calibration: '20C',
  wortFactor: 1.04,
  reminderHour: 9,
  brewerName: '',
};

type Rule = [expected: string, allows: (value: unknown) => boolean];

const oneOf = (values: readonly unknown[]): Rule => [
  values.map((value) => JSON.stringify(value)).join(' or '),
  (value) => values.includes(value),
];

// Plain tests, since every launch runs them and building a schema would hold up the first screen.
const RULES: Record<keyof Settings, Rule> = {
  tempUnit: oneOf(TEMP_UNITS),
  clock24: oneOf([true, false]),
  gravityUnit: oneOf(GRAVITY_UNITS),
  volumeUnit: oneOf(VOLUME_UNITS),
  weightUnit: oneOf(WEIGHT_UNITS),
  instrument: oneOf(INSTRUMENTS),
  calibration: oneOf(CALIBRATIONS),
  wortFactor: [
    '0.9 to 1.2',
    (value) => typeof value === 'number' && isWithin(value, WORT_FACTOR_RANGE),
  ],
  reminderHour: [
    'a whole number from 0 to 23',
    (value) => Number.isInteger(value) && isWithin(value as number, { min: 0, max: 23 }),
  ],
  brewerName: [
    `at most ${NAME_LIMIT} characters`,
    (value) => typeof value === 'string' && fitsIn(value, NAME_LIMIT),
  ],
};

/** Sorts the known settings that are given into good and bad. Others are dropped. */
export function sortSettings(given: object): {
  good: Partial<Settings>;
  bad: { key: string; value: unknown; expected: string }[];
} {
  const known = Object.entries(given)
    .filter(([key, value]) => value != null && Object.hasOwn(RULES, key))
    .map(([key, value]: [string, unknown]) => {
      const [expected, allows] = RULES[key as keyof Settings];
      return { key, value, expected, isGood: allows(value) };
    });
  const good = known.filter(({ isGood }) => isGood).map(({ key, value }) => [key, value]);
  return { good: Object.fromEntries(good), bad: known.filter(({ isGood }) => !isGood) };
}
