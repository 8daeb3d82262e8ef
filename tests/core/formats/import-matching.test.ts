import { figuresOf } from '@/domain/figures';

import { aBatch } from '../../support/batches';
import { beerXml, brief, imported } from '../../support/import/files';

const outcomes = ({ plan }) => plan.map(({ outcome, newReadings }) => `${outcome} ${newReadings}`);

test.each([
  'Name,Date,OG,FG\nPale,2024-02-19,1.050,1.010\nPale,2024-02-19,1.060,1.012\nPale,,1.040,\nPale,,,',
  'Date,SG\n2024-02-19 10:00,1.050\n2024-02-19 10:00,1.050\n2024-02-20,1.040',
  beerXml({ NAME: 'Alt', OG: 1.05, FG: 1.014, EST_OG: 1.05, EST_FG: 1.012 }),
])('importing a file again adds nothing, in whatever order the log is: %#', async (file) => {
  const { batches } = await imported(file);
  const again = await imported(file, { log: [...batches].reverse() });
  expect(outcomes(again)).toEqual(batches.map(() => 'unchanged 0'));
  expect(again.batches).toEqual(batches);
});

test('two rows are two batches, even where the log has one of them', async () => {
  const row = '\nPale,2024-02-19,1.050';
  const { batches: log } = await imported(`Name,Date,OG${row}`);
  expect(outcomes(await imported(`Name,Date,OG${row}${row}`, { log }))).toEqual([
    'unchanged 0',
    'added 1',
  ]);
});

test('a sheet that was kept up adds its FG and packaging to the batch', async () => {
  const { batches: log } = await imported('Name,Date,OG\nPale,2026-02-19,1.050');
  const later = await imported('Name,Date,OG,FG,Kegged\nPALE,2026-02-19,1.050,1.010,2026-03-05', {
    log,
  });
  expect(outcomes(later)).toEqual(['updated 1']);
  expect(later.batches[0]).toMatchObject({ id: log[0].id, name: 'Pale', stage: 'packaged' });
  expect(figuresOf(later.batches[0]).abv).toBe('5.3');
});

test('the log’s own OG stands, and a rival goes into the notes once', async () => {
  const log = [aBatch({ readings: [{ sg: 1.05, role: 'og' }] })];
  const file = (og) => `Name,Date,OG\nKitchen Pale,2026-03-02,${og}`;
  expect(outcomes(await imported(file(1.05), { log }))).toEqual(['unchanged 0']);

  const { batches } = await imported(file(1.052), { log });
  expect(batches[0]).toMatchObject({
    readings: log[0].readings,
    notes: 'OG in the imported file: 1.052',
  });
  expect(outcomes(await imported(file(1.052), { log: batches }))).toEqual(['unchanged 0']);
});

test('readings go into a chosen batch, and only once', async () => {
  const log = [aBatch({ readings: [{ sg: 1.05, role: 'og' }] })];
  const file = 'Time,SG\n2026-03-02T11:00:00Z,1.050\n2026-03-04T11:00:00Z,1.030';
  const { batches } = await imported(file, { log, into: log[0].id });
  expect(batches.map(brief)).toEqual(['Kitchen Pale 2026-03-02 og 1.05 1.03']);
  expect(outcomes(await imported(file, { log: batches, into: log[0].id }))).toEqual([
    'unchanged 0',
  ]);
});
