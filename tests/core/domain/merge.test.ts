import { mergeBatch } from '@/domain/merge';

import { aBatch, aReading } from '../../support/batches';

const base = aBatch();
const LATER = '2026-04-01T00:00:00Z';
const merged = (phone, file) =>
  mergeBatch({ ...base, ...phone }, { ...base, ...file }, 'file').batch;
const readings = (...all) => ({ readings: all.map((one) => aReading(base, { sg: 1.05, ...one })) });
const packaged = (fields) => ({
  packaging: { batchId: base.id, container: 'keg', priming: 'sugar', ...fields },
});

test("the file's value wins, and what it lacks stays", () => {
  const phone = { name: 'Phone', style: 'APA', notes: 'Mine', ...packaged({ count: 2 }) };
  expect(merged(phone, { name: 'File', style: null, packaging: null })).toMatchObject({
    ...phone,
    name: 'File',
  });
});

test('steps match by kind, and a stamp that only the phone has stays', () => {
  const step = (id, fields) => ({ steps: [{ id, batchId: base.id, kind: 'mash', ...fields }] });
  expect(
    merged(step('a', { stampedAt: LATER }), step('b', { stampedAt: null, note: 'Hot' })),
  ).toMatchObject(step('a', { stampedAt: LATER, note: 'Hot' }));
});

test("a marker that the file sets takes the place of the phone's, and none clears none", () => {
  const phone = readings({ id: 'a', role: 'og' }, { id: 'b' }, { id: 'c', role: 'fg' });
  const file = readings({ id: 'b', role: 'og' }, { id: 'c' });
  expect(merged(phone, file).readings.map(({ role }) => role)).toEqual(['none', 'og', 'fg']);
});

test('readings at one instant keep the entry order of both sides', () => {
  const of = (ids) => readings(...[...ids].map((id) => ({ id })));
  expect(
    merged(of('pbqd'), of('abcd'))
      .readings.map(({ id }) => id)
      .join(''),
  ).toBe('pabqcd');
});

test.each([
  { sgTyped: { text: '12.4', unit: 'P' } },
  { hydrometer: { rawSg: 1.048, calibration: '20C' } },
  { refractometer: { brix: 12.9, wortFactor: 1.04 } },
])('%j stays beside the same gravity, and goes with a new one', (account) => {
  const phone = readings({ id: 'a', ...account });
  expect(merged(phone, readings({ id: 'a' }))).toMatchObject(phone);
  const changed = readings({ id: 'a', sg: 1.06 });
  expect(merged(phone, changed).readings).toEqual(changed.readings);
});

test('what was typed for a volume or a temperature goes when the value changes', () => {
  const phone = {
    volumeL: 18.927,
    volumeTyped: { text: '5', unit: 'usGal' },
    ...readings({
      id: 'a',
      tempC: 30,
      tempTyped: { text: '86', unit: 'F' },
      hydrometer: { rawSg: 1.048, calibration: '20C' },
    }),
  };
  const file = { volumeL: 23, ...readings({ id: 'a', tempC: 20 }) };
  expect(merged(phone, file)).toEqual({ ...base, ...file });
});

test("the phone's Brix readings follow the file's OG", () => {
  const brix = { id: 'b', takenAt: LATER, sg: 1.02, refractometer: { brix: 8, wortFactor: 1.04 } };
  const gravityWith = (sg) =>
    merged(readings({ id: 'a' }, brix), readings({ id: 'a', sg })).readings[1].sg;
  expect(gravityWith(1.07)).toBeLessThan(gravityWith(1.05));
});

test('packaging never ends up ready before it was packaged, or with sugar that it does not use', () => {
  const phone = packaged({ packagedAt: '2026-03-01', readyOn: '2026-03-08', primingGrams: 100 });
  const file = packaged({ packagedAt: '2026-03-10', priming: 'co2' });
  expect(merged(phone, file).packaging).toEqual(file.packaging);
});

test('a list that the app does not know keeps the items of both sides', () => {
  expect(
    merged({ kegs: [{ id: 'a' }, { id: 'b' }] }, { kegs: [{ id: 'b' }, { id: 'c' }] }).kegs,
  ).toEqual([{ id: 'a' }, { id: 'b' }, { id: 'c' }]);
});

test('one instant on two clocks is no conflict, and keeps the phone’s clock', () => {
  const at = (takenAt) => ({ ...base, ...readings({ id: 'a', takenAt }) });
  const phone = at('2026-03-02T00:30:00+01:00');
  expect(mergeBatch(phone, at('2026-03-01T23:30:00Z'), 'file')).toEqual({
    batch: phone,
    conflicts: [],
  });
});

test.each([
  [{ stage: 'packaged' }, { stage: 'brewing', updatedAt: LATER }, 'packaged'],
  [{ stage: 'brewing', updatedAt: LATER }, { stage: 'fermenting' }, 'fermenting'],
  [{ stage: 'archived', updatedAt: LATER }, { stage: 'packaged' }, 'archived'],
  [{ stage: 'brewing' }, { stage: 'archived', updatedAt: LATER }, 'archived'],
  [{ stage: 'brewing', updatedAt: LATER }, { stage: 'archived' }, 'brewing'],
  [{ stage: 'archived', ...packaged() }, { stage: 'fermenting', updatedAt: LATER }, 'packaged'],
])('the stage of %j with %j is %s', (phone, file, stage) => {
  expect(merged(phone, file).stage).toBe(stage);
});
