import fc from 'fast-check';

import { changePlan, newBatch, savePackaging } from '@/domain/edits';
import { packagingValuesOf, readPackaging } from '@/features/packaging/packaging-form';
import { planValuesOf, readPlan } from '@/features/plan/plan-form';

import { exportedText, readBackup } from '../../support/backups';
import { testEnv } from '../../support/batches';
import { aDisplay, BRITISH, GERMAN } from '../../support/display';
import { fillReading } from '../../support/forms';
import { testLog } from '../../support/sqlite';

const decimal = (min, max, places) =>
  fc
    .constantFrom(...places)
    .chain((digits) =>
      fc
        .integer({ min: min * 10 ** digits, max: max * 10 ** digits })
        .map((scaled) => (scaled / 10 ** digits).toFixed(digits)),
    );

const GRAVITY = { SG: decimal(0.99, 1.2, [3]), P: decimal(-2, 43, [0, 1]) };
const TEMPERATURE = { C: decimal(-5, 105, [0, 1, 2]), F: decimal(23, 221, [0, 1, 2]) };

const units = fc.record({
  gravityUnit: fc.constantFrom('SG', 'P'),
  tempUnit: fc.constantFrom('C', 'F'),
  volumeUnit: fc.constantFrom('L', 'usGal', 'impGal'),
  weightUnit: fc.constantFrom('g', 'oz'),
});

const brewer = units.chain((settings) =>
  fc.record({
    settings: fc.constant(settings),
    locale: fc.constantFrom(BRITISH, GERMAN),
    numbers: fc.record({
      gravity: GRAVITY[settings.gravityUnit],
      targetOg: GRAVITY[settings.gravityUnit],
      temperature: TEMPERATURE[settings.tempUnit],
      volume: decimal(1, 2000, [0, 1, 2]),
      sugar: decimal(1, 900, [0, 1, 2]),
    }),
  }),
);

/** Saves each of the three forms, with `typed` over what it shows. */
function throughForms(batch, display, { plan, reading, packaging }) {
  const planned = readPlan({ ...planValuesOf(batch, display), ...plan }, batch, display);
  const read = fillReading(changePlan(planned.changes)(batch), reading, {
    reading: batch.readings[0],
    display,
  });
  const docket = batch.packaging ?? {
    batchId: batch.id,
    container: 'cans',
    priming: 'none',
    packagedAt: '2026-03-20',
  };
  const packed = readPackaging(
    { ...packagingValuesOf(docket, display), ...packaging },
    docket,
    display,
  );
  expect({ ...planned.errors, ...read.errors, ...packed.errors }).toEqual({});
  return savePackaging(packed.packaging)(read.saved);
}

test('any value typed in any unit reads back as typed, after edits in other units and a restore', async () => {
  const [first, second] = [await testLog(), await testLog()];

  const readsBack = async ({ settings, locale, numbers }, otherUnits) => {
    const display = aDisplay(settings, locale);
    const typed = Object.fromEntries(
      Object.entries(numbers).map(([field, text]) => [field, display.number(text)]),
    );
    const { gravity, temperature, volume, targetOg, sugar } = typed;
    const batch = throughForms(newBatch({ name: 'Pale', method: 'extract' }, testEnv()), display, {
      plan: { volume, targetOg },
      reading: { gravity, temperature },
      packaging: { priming: 'sugar', sugar },
    });
    await first.add(batch);
    await first.update(batch.id, (stored) =>
      throughForms(stored, aDisplay(otherUnits), {
        plan: { style: 'Bitter' },
        reading: { note: 'Clear' },
        packaging: { count: '40' },
      }),
    );
    await second.restore(await readBackup(await exportedText(first)), 'takeBackups');
    await first.delete(batch.id);

    const restored = await second.get(batch.id);
    const number = (shown) => shown.split(' ')[0];
    expect({
      gravity: number(display.gravity(restored.readings[0])),
      temperature: number(display.temperature(restored.readings[0])),
      volume: number(display.volume(restored)),
      targetOg: number(display.targetOg(restored)),
      sugar: number(display.priming(restored.packaging)),
    }).toEqual(typed);
  };

  await fc.assert(fc.asyncProperty(brewer, units, readsBack), { seed: 1050, numRuns: 150 });
});
