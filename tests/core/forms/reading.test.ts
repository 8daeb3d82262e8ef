import { trendOf } from '@/domain/cautions';
import { figuresOf } from '@/domain/figures';

import { aBatch } from '../../support/batches';
import { aDisplay } from '../../support/display';
import { fillReading } from '../../support/forms';

const BREW_DAY = '2026-03-02T12:00:00+01:00';
const brewed = aBatch({ readings: [{ sg: 1.046, takenAt: BREW_DAY }] });
const refractometer = { instrument: 'refractometer' };

test('needs a gravity, and knows the reading before it', () => {
  expect(Object.keys(fillReading(brewed, {}).errors)).toEqual(['gravity']);
  const { errors, outcome } = fillReading(brewed, { gravity: '1030' });
  expect(errors).toEqual({});
  expect([outcome.previous.sg, outcome.reading.sg]).toEqual([1.046, 1.03]);
});

test('points out a rise of over 0.010 without blocking it, but not for a new OG or in the kettle', () => {
  const slips = (typed, batch = brewed) => fillReading(batch, typed).rise === 'big';
  expect(slips({ gravity: '1.056' })).toBe(false);
  expect(slips({ gravity: '1.057' })).toBe(true);
  expect(fillReading(brewed, { gravity: '1.057' }).errors).toEqual({});
  expect(slips({ gravity: '1.057', role: 'og' })).toBe(false);
  const pitchedLater = aBatch({
    stamps: { pitch: '2026-03-21T12:00:00+01:00' },
    readings: [{ sg: 1.04 }],
  });
  expect(slips({ gravity: '1.057' }, pitchedLater)).toBe(false);
});

describe('a warm sample', () => {
  const warm = { gravity: '1.050', temperature: '30' };

  test('is offered a correction, and gets it only when asked', () => {
    const offered = fillReading(aBatch(), warm);
    expect(offered.corrected.sg).toBe(1.053);
    expect(offered.saved.readings[0].sg).toBe(1.05);
    const [taken] = fillReading(aBatch(), { ...warm, isCorrected: true }).saved.readings;
    expect(taken).toMatchObject({ sg: 1.053, hydrometer: { rawSg: 1.05, calibration: '20C' } });
  });

  test('keeps its calibration when the setting changes, and can go back to the raw value', () => {
    const { saved } = fillReading(aBatch(), { ...warm, isCorrected: true });
    const again = { reading: saved.readings[0], display: aDisplay({ calibration: '60F' }) };
    expect(fillReading(saved, {}, again).saved).toEqual(saved);
    const [raw] = fillReading(saved, { isCorrected: false }, again).saved.readings;
    expect([raw.sg, raw.hydrometer]).toEqual([1.05, undefined]);
  });

  test('in Plato is corrected from what was typed, and rounded once', () => {
    const display = aDisplay({ gravityUnit: 'P' });
    const typed = { gravity: '3.2', temperature: '30', isCorrected: true };
    const { saved } = fillReading(aBatch(), typed, { display });
    const [reading] = saved.readings;
    expect(reading.sg).toBe(1.015);
    expect([reading, figuresOf(saved).latest].map(display.gravity)).toEqual(['3.8 °P', '3.8 °P']);
    expect(display.correction(reading)).toBe('corrected from 3.2 °P');
  });

  test('cannot be saved with a correction that takes it out of range', () => {
    const strong = { gravity: '1.200', temperature: '49' };
    expect(fillReading(aBatch(), strong).errors).toEqual({});
    expect(fillReading(aBatch(), { ...strong, isCorrected: true })).toMatchObject({
      errors: { gravity: 'Corrected, it would be 1.212, which is out of range.' },
      corrected: { sg: 1.212 },
    });
  });

  test('is too hot to correct above 60 °C', () => {
    const draft = fillReading(aBatch(), { ...warm, temperature: '61', isCorrected: true });
    expect(draft).toMatchObject({ isTooHot: true, corrected: undefined });
    expect(draft.saved.readings[0].sg).toBe(1.05);
  });
});

describe('a Brix reading', () => {
  test('is corrected by the OG, and keeps its factor when the setting changes', () => {
    const { saved } = fillReading(brewed, { ...refractometer, gravity: '6,5' });
    const reading = saved.readings[1];
    expect(reading).toMatchObject({ sg: 1.012, refractometer: { brix: 6.5, wortFactor: 1.04 } });
    const edited = fillReading(
      saved,
      { gravity: '10' },
      { reading, display: aDisplay({ wortFactor: 1 }) },
    );
    expect(edited.saved.readings[1].sg).toBe(1.033);
  });

  test.each([
    ['11', '10.6 °P'],
    ['12', '11.5 °P'],
    ['14', '13.5 °P'],
  ])('of wort at %s is %s', (gravity, plato) => {
    const display = aDisplay({ gravityUnit: 'P' });
    const { saved } = fillReading(aBatch(), { ...refractometer, gravity }, { display });
    expect(display.gravity(figuresOf(saved).og)).toBe(plato);
  });

  test('asks for the OG when it is the first, over a day after the pitch', () => {
    const pitched = aBatch({ stamps: { pitch: BREW_DAY } });
    const typed = { ...refractometer, gravity: '6.5' };
    const asked = fillReading(pitched, typed);
    expect([asked.needsOg, Object.keys(asked.errors), asked.saved]).toEqual([
      true,
      ['og'],
      undefined,
    ]);
    const { saved } = fillReading(pitched, { ...typed, og: '1046' });
    expect(figuresOf(saved)).toMatchObject({ og: { sg: 1.046 }, latest: { sg: 1.012 } });
  });

  test('is refused where its corrected value is out of range', () => {
    const { errors, saved } = fillReading(brewed, { ...refractometer, gravity: '1' });
    expect(errors.gravity).toMatch(/would be SG 0\.98\d, which is out of range/);
    expect(saved).toBeUndefined();
  });
});

test.each([
  ['3.4', '3.2', 'falling'],
  ['3.4', '3.3', 'falling'],
  ['3.3', '3.4', 'unknown'],
  ['3.2', '3.2', 'steady'],
])('%s and then %s °P, though both are 1.013, is %s', (earlier, later, trend) => {
  const display = aDisplay({ gravityUnit: 'P' });
  const first = fillReading(brewed, { gravity: earlier, time: '2026-03-10T12:00' }, { display });
  const { saved } = fillReading(first.saved, { gravity: later }, { display });
  expect(saved.readings.slice(1).map(({ sg }) => sg)).toEqual([1.013, 1.013]);
  expect(trendOf(saved)).toBe(trend);
});

test.each([null, '2026-03-02', '2031-03-02T19:40:12.345Z'])(
  'a note changes nothing else of a reading taken at %s',
  (takenAt) => {
    const batch = aBatch({ readings: [{ sg: 1.048, tempC: 19.444, takenAt }] });
    const [reading] = batch.readings;
    const display = aDisplay({ gravityUnit: 'P', tempUnit: 'F' });
    const { saved } = fillReading(batch, { note: 'Clear' }, { reading, display });
    expect(saved.readings).toEqual([{ ...reading, note: 'Clear' }]);
  },
);
