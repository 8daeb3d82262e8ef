import {
  parseGravity,
  parseMoment,
  parseName,
  parseNote,
  parseTemperature,
  parseVolume,
} from '@/domain/parse';

import { aDisplay, GERMAN } from '../../support/display';

const display = aDisplay();

test.each([
  ['1.050', 1.05],
  ['1,050', 1.05],
  ['1.05', 1.05],
  ['1050', 1.05],
  [' 1050 ', 1.05],
  ['.998', 0.998],
  ['998', 0.998],
  ['0998', 0.998],
  ['0.990', 0.99],
  ['1.2', 1.2],
])('"%s" is SG %f', (text, stored) => expect(parseGravity(text, display)).toEqual({ stored }));

test.each(['1.0505', '12', '1.05x', '1.250', '0.989', '105', '', '.', '1.0.5', '1e0', '-1.050'])(
  '"%s" is no SG',
  (text) =>
    expect(() => parseGravity(text, display)).toThrow(
      'Must be between 0.990 and 1.200, with up to 3 decimals.',
    ),
);

test('an SG typed into a Plato field is refused, in the brewer’s own terms', () => {
  const plato = aDisplay({ gravityUnit: 'P' }, GERMAN);
  for (const text of ['1,050', '1.05', '1050', '999999999']) {
    expect(() => parseGravity(text, plato)).toThrow('between −2,6 and 43,9 °P');
  }
  expect(parseGravity('12,0', plato)).toEqual({
    stored: 1.048,
    typed: { text: '12.0', unit: 'P' },
  });
});

test('Plato takes exactly the range that its message gives', () => {
  const plato = aDisplay({ gravityUnit: 'P' });
  expect(['-2.6', '43.9'].map((text) => parseGravity(text, plato).stored)).toEqual([0.99, 1.2]);
  for (const text of ['-2.7', '44']) {
    expect(() => parseGravity(text, plato)).toThrow('between −2.6 and 43.9 °P');
  }
});

test('a temperature runs from −5 to 105 °C, in either unit', () => {
  expect(parseTemperature('−5', display).stored).toBe(-5);
  expect(parseTemperature('-0', display)).toEqual({ stored: 0 });
  expect(() => parseTemperature('-5,1', display)).toThrow('between −5 and 105 °C');
  expect(parseTemperature('221', aDisplay({ tempUnit: 'F' })).stored).toBe(105);
  expect(() => parseTemperature('22', aDisplay({ tempUnit: 'F' }))).toThrow('23 and 221 °F');
});

test('a thousands separator is refused, not read as a decimal mark', () => {
  expect(() => parseVolume('1,000', display)).toThrow('up to 2 decimals');
});

test('names and notes have limits, counted in characters', () => {
  expect(parseName(` ${'🍺'.repeat(80)} `)).toHaveLength(160);
  expect(() => parseName('x'.repeat(81))).toThrow('1 to 80');
  expect(() => parseName('  ')).toThrow('1 to 80');
  expect(parseNote('x'.repeat(10_000))).toHaveLength(10_000);
  expect(() => parseNote('x'.repeat(10_001))).toThrow('10,000');
});

describe('a time', () => {
  // No zone has this offset, so it is abroad wherever the tests run.
  const abroad = '2026-03-02T20:40:30+05:07';

  test('may be five minutes ahead, and no more', () => {
    const now = '2026-03-02T21:00:00+05:07';
    expect(parseMoment('2026-03-02T21:05', abroad, now)).toBe('2026-03-02T21:05:00+05:07');
    expect(() => parseMoment('2026-03-02T21:06', abroad, now)).toThrow('5 minutes');
  });

  test('keeps its seconds unless it is changed, and must be on the calendar', () => {
    const now = '2027-01-01T00:00:00Z';
    expect(parseMoment('2026-03-02T20:40', abroad, now)).toBe(abroad);
    expect(() => parseMoment('2026-02-30T20:40', abroad, now)).toThrow('Choose a date');
    expect(() => parseMoment('', abroad, now)).toThrow('Choose a date');
  });
});
