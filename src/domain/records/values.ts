import { type Type, type } from 'arktype';

import { CALIBRATIONS, WORT_FACTOR_RANGE } from '../brewing-maths';
import { isId } from '../ids';
import { fitsIn, NAME_LIMIT, NOTE_LIMIT, TOP_RATING } from '../terms';
import { isDay, isMoment } from '../time';
import { isWithin, SG_RANGE, TEMP_RANGE_C, UNITS } from '../units';

// An edit clears a field with undefined, which JSON then leaves out.
export const UNSET = 'null | undefined';

// A test that takes no context lets arktype check a log without tracking where it is.
export const textThatIs = (expected: string, test: (text: string) => boolean): Type<string> =>
  type.string.narrow((text) => test(text)).configure({ expected }, 'predicate');

export const numberThatIs = (expected: string, test: (value: number) => boolean): Type<number> =>
  type.number.narrow((value) => test(value)).configure({ expected }, 'predicate');

export const id = textThatIs('1 to 64 letters, digits, "-" or "_"', isId);
// It must be its batch's id, which is checked once for them all.
export const batchId = type.string;
export const name = textThatIs(
  `1 to ${NAME_LIMIT} characters`,
  (text) => text.trim() !== '' && fitsIn(text, NAME_LIMIT),
);
export const note = textThatIs('at most 10,000 characters', (text) => fitsIn(text, NOTE_LIMIT));
export const day = textThatIs('a date such as 2026-03-02', isDay);
export const moment = textThatIs('a time such as 2026-03-02T20:40:00+01:00', isMoment);
export const momentOrDay = textThatIs(
  'a time such as 2026-03-02T20:40:00+01:00, or a date',
  (text) => isMoment(text) || isDay(text),
);

export const sg = numberThatIs('0.990 to 1.200', (value) => isWithin(value, SG_RANGE)).and(
  numberThatIs(
    'given to at most three decimals',
    (value) => Math.round(value * 1000) / 1000 === value,
  ),
);
export const tempC = numberThatIs('−5 to 105', (value) => isWithin(value, TEMP_RANGE_C));
export const amount = numberThatIs('0 or more', (value) => value >= 0 && Number.isFinite(value));
export const count = numberThatIs(
  'a whole number',
  (value) => Number.isSafeInteger(value) && value >= 0,
);
export const rating = numberThatIs(
  `a whole number from 1 to ${TOP_RATING}`,
  (value) => Number.isInteger(value) && value >= 1 && value <= TOP_RATING,
);
const wortFactor = numberThatIs('0.9 to 1.2', (value) => isWithin(value, WORT_FACTOR_RANGE));

export const typed = type({
  text: textThatIs('a number such as "12.0"', (text) => /^-?\d{1,9}(\.\d{1,9})?$/.test(text)),
  unit: type.enumerated(...UNITS),
});

export const ph = numberThatIs('0 to 14', (value) => value >= 0 && value <= 14);

export const hydrometer = type({ rawSg: sg, calibration: type.enumerated(...CALIBRATIONS) });
export const refractometer = type({ brix: amount, wortFactor });
