import { planOf } from '@/domain/batch';
import {
  archive,
  changeStep,
  deleteReading,
  newBatch,
  removePackaging,
  savePackaging,
  saveReading,
  unarchive,
  undeleteReading,
  undoStamp,
} from '@/domain/edits';
import { figuresOf } from '@/domain/figures';

import { aBatch, aReading, testEnv } from '../../support/batches';

const env = testEnv();
const at = (day, time = '12:00') => `2026-03-0${day}T${time}:00+01:00`;
const stamp = (kind) => changeStep(kind, { stampedAt: at(1) }, env);
const clear = (kind) => changeStep(kind, { stampedAt: undefined }, env);
const read = (fields) => (batch) => saveReading(aReading(batch, fields))(batch);
const pack = (batch) =>
  savePackaging({ batchId: batch.id, container: 'keg', priming: 'co2', packagedAt: '2026-03-09' })(
    batch,
  );
const after = (...edits) => edits.reduce((batch, edit) => edit(batch), aBatch());
const gravities = ({ readings }) => readings.map(({ sg }) => sg);

test.each([
  ['a note alone', [changeStep('mash', { note: 'soon' }, env)], 'planned'],
  ['the first stamp', [stamp('boil')], 'brewing'],
  ['the pitch', [stamp('pitch')], 'fermenting'],
  ['a reading', [read({ sg: 1.05 })], 'fermenting'],
  ['packaging', [pack], 'packaged'],
  ['a stamp on a packaged batch', [pack, stamp('clean')], 'packaged'],
  ['clearing the pitch', [stamp('pitch'), clear('pitch')], 'fermenting'],
  [
    'undoing the pitch',
    [stamp('boil'), stamp('pitch'), undoStamp('pitch', 'brewing', env)],
    'brewing',
  ],
  ['records on an archived batch', [archive, stamp('pitch'), read({ sg: 1.05 }), pack], 'archived'],
  ['unarchiving', [stamp('mash'), archive, unarchive], 'brewing'],
  ['removing packaging', [read({ sg: 1.05 }), pack, removePackaging], 'fermenting'],
  ['removing an archived batch’s packaging', [pack, archive, removePackaging], 'archived'],
])('after %s the stage is right', (_what, edits, stage) =>
  expect(after(...edits).stage).toBe(stage),
);

test('marking a reading takes the marker from the one that had it', () => {
  const batch = after(
    read({ sg: 1.04, role: 'og' }),
    read({ sg: 1.01, role: 'fg' }),
    read({ sg: 1.05, role: 'og' }),
  );
  expect(batch.readings.map(({ role }) => role)).toEqual(['none', 'fg', 'og']);
});

test('an undeleted reading is back at its place among equal times', () => {
  const batch = after(read({ sg: 1.05 }), read({ sg: 1.04, role: 'og' }), read({ sg: 1.03 }));
  const [, middle] = batch.readings;
  expect(undeleteReading(middle, 1)(deleteReading(middle.id)(batch))).toEqual(batch);
});

test('an undeleted reading does not take back a marker that has moved on', () => {
  const batch = after(read({ sg: 1.04, role: 'og' }), read({ sg: 1.055 }));
  const [old, other] = batch.readings;
  const moved = saveReading({ ...other, role: 'og' })(deleteReading(old.id)(batch));
  expect(undeleteReading(old, 0)(moved).readings.map(({ role }) => role)).toEqual(['none', 'og']);
});

test('archiving keeps the FG of a batch that is packaged without a docket', () => {
  const archived = archive(aBatch({ readings: [{ sg: 1.05 }, { sg: 1.01 }], stage: 'packaged' }));
  expect([figuresOf(archived).abv, unarchive(archived).stage]).toEqual(['5.3', 'packaged']);
});

test('Brew again copies the plan and none of the records', () => {
  const plan = { style: 'Porter', volumeL: 21, targetOg: 1.05, notes: 'More chocolate malt' };
  const old = aBatch({
    ...plan,
    brewedOn: '2020-01-01',
    stamps: { mash: at(1) },
    readings: [{ sg: 1.05 }],
    packaging: { packagedAt: '2026-03-09' },
    tastings: [{}],
  });
  const again = newBatch(planOf(old), env);
  expect(again).toMatchObject({ ...plan, stage: 'planned', readings: [], packaging: null });
  expect([again.brewedOn, again.tastings, figuresOf(again).brewDate]).toEqual([
    undefined,
    undefined,
    null,
  ]);
});

describe('Brix readings', () => {
  const brix = (value, takenAt, role = 'none') =>
    read({ sg: 1.1, takenAt, role, refractometer: { brix: value, wortFactor: 1.04 } });

  test('are wort up to the OG, and corrected for alcohol after it', () => {
    const batch = after(
      brix(10, at(1, '10:00')),
      brix(12, at(1), 'og'),
      brix(10, at(3)),
      brix(6.5, at(8)),
    );
    expect(gravities(batch)).toEqual([1.038, 1.046, 1.033, 1.012]);
  });

  test('follow a change of the OG', () => {
    const batch = after(brix(12, at(1)), brix(10, at(3)));
    const stronger = { ...batch.readings[0], refractometer: { brix: 20, wortFactor: 1.04 } };
    expect(gravities(saveReading(stronger)(batch))[1]).toBe(1.015);
  });

  test('name themselves when a new OG would put them out of range', () => {
    const batch = after(
      read({ sg: 1.04, takenAt: at(1) }),
      read({ sg: 1.09, takenAt: at(2) }),
      brix(4.5, at(8)),
    );
    expect(() => deleteReading(batch.readings[0].id)(batch)).toThrow('4.5 °Bx would be SG 0.978');
  });

  test('do not turn into an OG when the real one is deleted', () => {
    const batch = after(stamp('pitch'), brix(12, at(1)), brix(6.5, at(8), 'none'));
    const left = deleteReading(batch.readings[0].id)(batch);
    expect(gravities(left)).toEqual([1.012]);
    expect(figuresOf(left).og).toBeNull();
  });
});
