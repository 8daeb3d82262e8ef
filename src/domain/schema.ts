import { type } from 'arktype';

import {
  CONTAINERS,
  fitsIn,
  METHODS,
  NAME_LIMIT,
  NOTE_LIMIT,
  PRIMINGS,
  ROLES,
  STAGES,
  STEP_KINDS,
  TOP_RATING,
} from './batch';
import { CALIBRATIONS } from './brewing-maths';
import { isId } from './ids';
import { INSTRUMENTS, WORT_FACTOR_RANGE } from './settings';
import { isDay, isMoment } from './time';
import {
  GRAVITY_UNITS,
  isWithin,
  SG_RANGE,
  TEMP_RANGE_C,
  TEMP_UNITS,
  UNITS,
  VOLUME_UNITS,
  WEIGHT_UNITS,
} from './units';

// An edit clears a field with undefined, which JSON then leaves out.
const UNSET = 'null | undefined';

// A test that takes no context lets arktype check a log without tracking where it is.
const textThatIs = (expected: string, test: (text: string) => boolean) =>
  type.string.narrow((text) => test(text)).configure({ expected }, 'predicate');

const numberThatIs = (expected: string, test: (value: number) => boolean) =>
  type.number.narrow((value) => test(value)).configure({ expected }, 'predicate');

const id = textThatIs('1 to 64 letters, digits, "-" or "_"', isId);
// It must be its batch's id, which is checked once for them all.
const batchId = type.string;
const name = textThatIs(
  `1 to ${NAME_LIMIT} characters`,
  (text) => text.trim() !== '' && fitsIn(text, NAME_LIMIT),
);
const note = textThatIs('at most 10,000 characters', (text) => fitsIn(text, NOTE_LIMIT));
const day = textThatIs('a date such as 2026-03-02', isDay);
const moment = textThatIs('a time such as 2026-03-02T20:40:00+01:00', isMoment);
const momentOrDay = textThatIs(
  'a time such as 2026-03-02T20:40:00+01:00, or a date',
  (text) => isMoment(text) || isDay(text),
);

const sg = numberThatIs('0.990 to 1.200', (value) => isWithin(value, SG_RANGE)).and(
  numberThatIs(
    'given to at most three decimals',
    (value) => Math.round(value * 1000) / 1000 === value,
  ),
);
const tempC = numberThatIs('−5 to 105', (value) => isWithin(value, TEMP_RANGE_C));
const amount = numberThatIs('0 or more', (value) => value >= 0 && Number.isFinite(value));
const count = numberThatIs('a whole number', (value) => Number.isSafeInteger(value) && value >= 0);
const rating = numberThatIs(
  `a whole number from 1 to ${TOP_RATING}`,
  (value) => Number.isInteger(value) && value >= 1 && value <= TOP_RATING,
);
const wortFactor = numberThatIs('0.9 to 1.2', (value) => isWithin(value, WORT_FACTOR_RANGE));

const typed = type({
  text: textThatIs('a number such as "12.0"', (text) => /^-?\d{1,9}(\.\d{1,9})?$/.test(text)),
  unit: type.enumerated(...UNITS),
});

const step = type({
  id,
  batchId,
  kind: type.enumerated(...STEP_KINDS),
  'stampedAt?': moment.or(UNSET),
  'note?': note.or(UNSET),
});

const reading = type({
  id,
  batchId,
  takenAt: momentOrDay.or('null'),
  sg,
  'tempC?': tempC.or(UNSET),
  'note?': note.or(UNSET),
  role: type.enumerated(...ROLES),
  // Of the value read off the instrument: `hydrometer.rawSg` where there is one, else `sg`.
  'sgTyped?': typed.or(UNSET),
  'tempTyped?': typed.or(UNSET),
  'hydrometer?': type({ rawSg: sg, calibration: type.enumerated(...CALIBRATIONS) }).or(UNSET),
  'refractometer?': type({ brix: amount, wortFactor }).or(UNSET),
});

const packaging = type({
  batchId,
  container: type.enumerated(...CONTAINERS, null),
  'count?': count.or(UNSET),
  priming: type.enumerated(...PRIMINGS, null),
  'primingGrams?': amount.or(UNSET),
  'primingTyped?': typed.or(UNSET),
  packagedAt: day.or('null'),
  'readyOn?': day.or(UNSET),
  'notes?': note.or(UNSET),
});

const tasting = type({
  id,
  batchId,
  tastedOn: day,
  'rating?': rating.or(UNSET),
  'note?': note.or(UNSET),
});

/** An optional field may be absent or null. A required one is null only where an import lacked it. */
export const batchSchema = type({
  id,
  name,
  'style?': note.or(UNSET),
  method: type.enumerated(...METHODS, null),
  'volumeL?': amount.or(UNSET),
  'volumeTyped?': typed.or(UNSET),
  'targetOg?': sg.or(UNSET),
  'targetOgTyped?': typed.or(UNSET),
  'notes?': note.or(UNSET),
  stage: type.enumerated(...STAGES),
  'brewedOn?': day.or(UNSET),
  createdAt: moment,
  updatedAt: moment,
  'deletedAt?': moment.or(UNSET),
  steps: step.array(),
  // In entry order, which breaks ties between readings at the same instant.
  readings: reading.array(),
  'packaging?': packaging.or(UNSET),
  'tastings?': tasting.array().or(UNSET),
});

export const settingsSchema = type({
  tempUnit: type.enumerated(...TEMP_UNITS),
  clock24: 'boolean',
  gravityUnit: type.enumerated(...GRAVITY_UNITS),
  volumeUnit: type.enumerated(...VOLUME_UNITS),
  weightUnit: type.enumerated(...WEIGHT_UNITS),
  instrument: type.enumerated(...INSTRUMENTS),
  calibration: type.enumerated(...CALIBRATIONS),
  wortFactor,
});
