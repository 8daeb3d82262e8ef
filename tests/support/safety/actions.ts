import fc from 'fast-check';

import { CONTAINERS, METHODS, PRIMINGS, ROLES, STEP_KINDS } from '@/domain/batch';
import * as edits from '@/domain/edits';
import { addDays } from '@/domain/time';

const maybe = (arbitrary) => fc.option(arbitrary, { nil: undefined });
const text = fc.oneof(
  fc.string({ unit: 'binary', maxLength: 8 }),
  fc.constantFrom('"],{\\', '=1+1'),
);
const day = fc.integer({ min: 0, max: 6 }).map((days) => addDays('2026-03-27', days));
// Few enough that readings often share an instant.
const moment = fc
  .tuple(day, fc.constantFrom('00:30', '23:30'), fc.constantFrom('Z', '+01:00', '-08:00', '+05:45'))
  .map(([date, time, offset]) => `${date}T${time}:00${offset}`);
const sg = fc.integer({ min: 990, max: 1100 }).map((points) => points / 1000);
const typed = (unit) => maybe(fc.nat(30).map((value) => ({ text: `${value}.0`, unit })));

const plan = fc.record({
  name: text.map((name) => `Ale ${name}`),
  method: fc.constantFrom(...METHODS),
  style: maybe(text),
  notes: maybe(text),
  volumeL: maybe(fc.constantFrom(18.927, 23)),
  volumeTyped: typed('usGal'),
  targetOg: maybe(sg),
});

const reading = fc
  .tuple(
    fc.record({
      takenAt: fc.oneof(moment, moment, day, fc.constant(null)),
      sg,
      role: fc.constantFrom(...ROLES),
      tempC: maybe(fc.constantFrom(-0.5, 19.444)),
      note: maybe(text),
    }),
    fc.oneof(
      fc.record({ sgTyped: typed('P') }),
      fc.record({ hydrometer: fc.record({ rawSg: sg, calibration: fc.constant('60F') }) }),
      fc.record({
        refractometer: fc.record({
          brix: fc.integer({ min: 10, max: 16 }),
          wortFactor: fc.constant(1.04),
        }),
      }),
    ),
  )
  .map((parts) => Object.assign({}, ...parts));

const packaging = fc.record({
  container: fc.constantFrom(...CONTAINERS),
  priming: fc.constantFrom(...PRIMINGS),
  primingGrams: maybe(fc.nat(200)),
  packagedAt: day,
  rest: maybe(fc.nat(2)),
});

const pick = (items, index) => items?.[index % items.length];

// Each gives the edit for a batch.
const edit = fc.oneof(
  plan.map((fields) => () => edits.changePlan(fields)),
  fc
    .tuple(
      fc.constantFrom(...STEP_KINDS),
      fc.record({ stampedAt: maybe(moment), note: maybe(text) }),
    )
    .map(
      ([kind, change]) =>
        (_batch, env) =>
          edits.changeStep(kind, change, env),
    ),
  {
    weight: 5,
    arbitrary: fc.tuple(reading, fc.nat(8)).map(([fields, index]) => (batch, env) => {
      const id = batch.readings[index]?.id ?? env.newId();
      return edits.saveReading({ id, batchId: batch.id, ...fields });
    }),
  },
  fc.nat().map((index) => (batch) => edits.deleteReading(pick(batch.readings, index)?.id)),
  packaging.map(({ rest, ...fields }) => (batch) => {
    const readyOn = rest === undefined ? undefined : addDays(fields.packagedAt, rest);
    return edits.savePackaging({ batchId: batch.id, ...fields, readyOn });
  }),
  fc
    .record({ tastedOn: day, rating: maybe(fc.integer({ min: 1, max: 5 })), note: maybe(text) })
    .map(
      (fields) => (batch, env) =>
        edits.saveRecord('tastings', { id: env.newId(), batchId: batch.id, ...fields }),
    ),
  fc.constantFrom(edits.archive, edits.unarchive, edits.removePackaging).map((one) => () => one),
);

const action = fc.record({
  at: moment,
  target: fc.nat(),
  kind: fc.constantFrom('add', 'delete', 'settings', ...Array(17).fill('edit')),
  plan,
  edit,
});

/** What a brewer might do, in any order. */
export const actions = fc.array(action, { maxLength: 40, size: 'max' });

export async function play(log, env, list) {
  for (const { at, target, kind, plan: fields, edit: editFor } of list) {
    env.time = at;
    const batch = pick((await log.readAll()).batches, target);
    if (!batch || kind === 'add') await log.add(edits.newBatch(fields, env));
    else if (kind === 'delete') await log.delete(batch.id);
    else if (kind === 'settings') await log.changeSettings({ clock24: target % 2 === 0 });
    else await log.update(batch.id, editFor(batch, env));
  }
}
