import { stepOf } from '@/domain/batch';
import { changeStep, markAdded } from '@/domain/edits';
import { measurementsText } from '@/domain/measurements';
import { lengthText, timelineOf } from '@/domain/timeline';
import { readStep, stepValuesOf } from '@/features/brew-day/step-form';
import { planValuesOf, readPlan, savePlan } from '@/features/plan/plan-form';

import { aBatch, testEnv } from '../../support/batches';
import { aDisplay, GERMAN } from '../../support/display';

const env = testEnv();

function fillStep(batch, kind, typed, display = aDisplay()) {
  const form = { batch, kind, display, now: env.now };
  const { changes, errors } = readStep({ ...stepValuesOf(form), ...typed }, form);
  const saved = changeStep(kind, changes, env)(batch);
  return { errors, saved, row: measurementsText(stepOf(saved, kind), display) };
}

function fillPlan(batch, type, stored = batch) {
  const values = planValuesOf(batch, aDisplay());
  const { changes, errors } = readPlan({ ...values, ...type(values) }, batch, aDisplay());
  return { errors, saved: savePlan(changes, env)(stored) };
}

const writing =
  (next) =>
  ({ ingredients }) => ({
    ingredients: { ...ingredients, next: { ...ingredients.next, ...next } },
  });

describe('a step', () => {
  const american = aDisplay({ tempUnit: 'F', volumeUnit: 'usGal' });

  test.each([
    ['mash', { tempC: '152', ph: '5.4' }, '152 °F · pH 5.4', american],
    ['boil', { sg: '1040', volumeL: '6.5' }, 'Pre-boil 1.040 · 6.5 gal', american],
    ['boil', { sg: '10,0' }, 'Pre-boil 10,0 °P', aDisplay({ gravityUnit: 'P' }, GERMAN)],
    ['chill', { volumeL: '21' }, '21 L into the fermenter', aDisplay()],
    ['pitch', { tempC: '18,5' }, '18.5 °C', aDisplay()],
  ])('%s shows %j as typed, and moves no stage', (kind, typed, words, display) => {
    const { saved, row } = fillStep(aBatch(), kind, typed, display);
    expect(row).toBe(words);
    expect(saved).toMatchObject({ stage: 'planned', readings: [] });
  });

  test('takes a pre-boil gravity in Brix from a brewer who uses a refractometer', () => {
    const brix = aDisplay({ instrument: 'refractometer' });
    const { saved, row } = fillStep(aBatch(), 'boil', { sg: '12' }, brix);
    expect(row).toBe('Pre-boil 1.046');
    // It stays in Brix whatever the settings are by then.
    expect(stepValuesOf({ batch: saved, kind: 'boil', display: aDisplay() }).sg).toBe('12.0');
    expect(fillStep(saved, 'boil', { sg: '10.4' }).row).toBe('Pre-boil 1.040');
    expect(stepOf(fillStep(saved, 'boil', { sg: '' }).saved, 'boil').refractometer).toBeUndefined();
  });

  test('refuses a measurement that is out of range', () => {
    const { errors } = fillStep(aBatch(), 'mash', { tempC: '152', ph: '54' });
    expect(Object.keys(errors)).toEqual(['tempC', 'ph']);
  });

  test('keeps a corrected pre-boil gravity until another is typed', () => {
    const hydrometer = { rawSg: 1.03, calibration: '20C' };
    const batch = changeStep('boil', { sg: 1.036, tempC: 40, hydrometer }, env)(aBatch());
    const noted = fillStep(batch, 'boil', { note: 'Rolling' }).saved;
    expect(stepOf(noted, 'boil')).toMatchObject({ sg: 1.036, tempC: 40, hydrometer });
    expect(fillStep(batch, 'boil', { sg: '1.038' }).row).toBe('Pre-boil 1.038');
  });

  test.each([
    ['chill', '2026-03-02T11:45', 2],
    ['sparge', '2026-03-02T10:15', 1],
  ])('a missed %s takes the clock of its brew day, not the phone’s', (kind, time, row) => {
    const batch = aBatch({ stamps: { boil: '2026-03-02T11:00:00+05:45' } });
    const { saved } = fillStep(batch, kind, { time });
    expect(stepOf(saved, kind).stampedAt).toBe(`${time}:00+05:45`);
    expect(lengthText(timelineOf(saved)[row])).toBe('45 min');
  });
});

describe('the plan', () => {
  const planned = () => fillPlan(aBatch(), writing({ text: 'Citra 15 min\nUS-05' })).saved;

  test('saves the line that is still being written, with the moment chosen beside it', () => {
    const next = { text: '5 g nutrient\nCitra at 5 min', use: 'fermenter', count: '2' };
    expect(fillPlan(aBatch(), writing(next)).saved.ingredients).toMatchObject([
      { text: '5 g nutrient', use: 'fermenter', day: 2 },
      { text: 'Citra', use: 'boil', minutesLeft: 5 },
    ]);
  });

  test('keeps an addition that was logged while its sheet was open', () => {
    const batch = planned();
    const [citra] = batch.ingredients;
    const toDay3 = ({ ingredients: { lines, next } }) => ({
      ingredients: { next, lines: [{ ...lines[1], use: 'fermenter', count: '3' }] },
    });
    const { saved } = fillPlan(batch, toDay3, markAdded([citra.id], env.now())(batch));
    expect(saved.ingredients).toEqual([
      { ...citra, use: 'fermenter', day: 3, minutesLeft: undefined, addedAt: env.now() },
    ]);
  });

  test('changes nothing that was not touched', () => {
    const batch = planned();
    batch.ingredients[0].minutesLeft = 5000;
    expect(fillPlan(batch, () => ({ yeast: 'S-04' })).saved).toEqual({ ...batch, yeast: 'S-04' });
    expect(fillPlan(batch, writing({ text: 'Oak' })).saved.ingredients).toEqual(
      expect.arrayContaining(batch.ingredients),
    );
  });

  test('refuses minutes that are not a whole number, and a boil of none', () => {
    const typed = (values) => ({
      ...writing({ text: 'Citra', use: 'boil', count: '1.5' })(values),
      boilMinutes: '0',
    });
    expect(fillPlan(aBatch(), typed).errors).toEqual({
      ingredients: 'Line 1: Must be a whole number between 0 and 999.',
      boilMinutes: 'Must be a whole number between 1 and 1440.',
    });
  });

  test('gives a cider no method', () => {
    expect(fillPlan(aBatch(), () => ({ drink: 'cider' })).saved).toMatchObject({
      drink: 'cider',
      method: null,
    });
  });
});
