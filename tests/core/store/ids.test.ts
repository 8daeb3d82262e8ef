// An export leaves out a batch whose record has another batch's id, so nothing may make one.
import { stocksOf } from '@/domain/cellar';
import { brewAgain, splitOff } from '@/domain/lineage';
import { NO_PROGRESS } from '@/domain/progress';
import { exportFile } from '@/features/export/export-file';
import { knownBatches } from '@/features/import/known-batches';
import { changedBy } from '@/formats/importers/plan';
import { joined } from '@/formats/pieces';

import { aBatch, testEnv } from '../../support/batches';
import { imported, TODAY } from '../../support/import/files';
import { everyField } from '../../support/safety/declared';
import { testLog } from '../../support/sqlite';

const merge = (log, batch) => log.restore({ batches: [batch], settings: {} }, 'keepPhones');

async function expectWholeExport(log, batchCount) {
  expect(await log.exportBackup()).toMatchObject({ batchCount, damaged: [] });
}

test('Split and Brew again give every kind of record an id of its own', async () => {
  const [batch, env] = [everyField('parent'), testEnv()];
  const half = splitOff(batch, { name: 'Half', takesTasks: true }, env);
  const quarter = splitOff(half, { name: 'Quarter', takesTasks: true }, env);
  await expectWholeExport(await testLog([batch, half, quarter, brewAgain(batch, [], env)]), 4);
});

test.each(['CSV', 'Workbook'])(
  'so does our own %s, imported beside its batch or into another',
  async (format) => {
    const other = aBatch({ name: 'Other' });
    const log = await testLog([everyField('original'), other]);
    const chosen = { format, ids: ['original'], today: TODAY };
    const bytes = joined((await exportFile(log, chosen, NO_PROGRESS)).file.pieces);
    for (const into of [null, null, other.id]) {
      const known = await knownBatches(log, NO_PROGRESS);
      await log.import(changedBy((await imported(bytes, { known, into })).plan));
    }
    expect((await log.get(other.id)).readings).toHaveLength(1);
    await expectWholeExport(log, 4);
  },
);

describe('a backup whose record ids another batch has here', () => {
  function kegged(name) {
    const batch = aBatch({
      name,
      readings: [{ id: 'r', sg: 1.05 }],
      packaging: { packagedAt: TODAY },
    });
    const record = (fields) => [{ batchId: batch.id, ...fields }];
    return {
      ...batch,
      packages: record({ id: 'p', container: 'cans', count: 6, priming: 'none' }),
      takings: record({ id: 't', packageId: 'p', takenAt: batch.createdAt, count: 2 }),
      ingredients: record({ id: 'i', text: 'Citra', use: 'fermenter', day: 4 }),
      reminders: record({ id: 'm', text: 'Citra', about: 'i', laterOn: TODAY }),
    };
  }

  test('keeps the links between its records', async () => {
    const [here, there] = [kegged('Here'), kegged('There')];
    const log = await testLog([here]);
    await merge(log, there);
    const merged = await log.get(there.id);
    expect(stocksOf(merged).at(-1).left).toBe(4);
    expect(merged.reminders[0].about).toBe(merged.ingredients[0].id);
    await expectWholeExport(log, 2);
  });

  test('doubles nothing when it is merged again after that batch is deleted', async () => {
    const [here, there] = [kegged('Here'), kegged('There')];
    const log = await testLog([here]);
    await merge(log, there);
    const once = await log.get(there.id);
    await log.delete(here.id);
    await merge(log, there);
    expect(await log.get(there.id)).toEqual(once);
  });
});
