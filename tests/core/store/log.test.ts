import { archive, changePlan, saveReading } from '@/domain/edits';
import { DEFAULT_SETTINGS } from '@/domain/settings';
import { summaryOf } from '@/domain/summary';
import { openLog } from '@/store/open';

import { aBatch, aReading } from '../../support/batches';
import { testLog, testSetup } from '../../support/sqlite';

const PAGE = { offset: 0, limit: 50 };
const names = async (log, query, page = PAGE) =>
  (await log.list({ stage: 'active', sort: 'name', ...query }, page)).map(({ name }) => name);

test('a batch, its summary and the settings are there after a restart', async () => {
  const setup = testSetup({ firstSettings: { ...DEFAULT_SETTINGS, tempUnit: 'F' } });
  const batch = aBatch({ notes: 'Kölsch 🍺 "quoted" \u0000 \ud83c' });
  const first = await testLog([batch], setup);
  setup.env.time = '2026-03-21T08:00:00+01:00';
  const saved = await first.update(batch.id, saveReading(aReading(batch, { sg: 1.05 })));
  await first.changeSettings({ clock24: false });
  await first.close();

  const log = await openLog({ ...setup, firstSettings: DEFAULT_SETTINGS });
  expect(saved).toMatchObject({ stage: 'fermenting', updatedAt: setup.env.time });
  expect(await log.get(batch.id)).toEqual(saved);
  expect(await log.list({ stage: 'fermenting', sort: 'newest' }, PAGE)).toEqual([summaryOf(saved)]);
  expect(await log.countByStage()).toMatchObject({ planned: 0, fermenting: 1 });
  expect(await log.settings()).toMatchObject({ tempUnit: 'F', clock24: false });
});

test('lists sort, filter, search and page', async () => {
  const on = (day) => ({ mash: `2026-03-${day}T10:00:00+01:00` });
  const log = await testLog([
    aBatch({ name: 'Porter 10', stamps: on('03'), notes: '100% Münchner' }),
    aBatch({ name: 'Porter 2', stamps: on('05'), readings: [{ sg: 1.05 }] }),
    aBatch({ name: 'Ärger', style: 'Kölsch' }),
    aBatch({ name: 'Ale', stamps: on('01'), stage: 'archived' }),
  ]);
  expect(await names(log)).toEqual(['Ärger', 'Porter 2', 'Porter 10']);
  expect(await names(log, { sort: 'newest' })).toEqual(['Ärger', 'Porter 2', 'Porter 10']);
  expect(await names(log, { sort: 'stage' })).toEqual(['Ärger', 'Porter 10', 'Porter 2']);
  expect(await names(log, { stage: 'archived' })).toEqual(['Ale']);
  expect(await names(log, { stage: 'all' }, { offset: 1, limit: 2 })).toEqual([
    'Ärger',
    'Porter 2',
  ]);
  expect(await names(log, { search: ' KOLSCH ' })).toEqual(['Ärger']);
  expect(await names(log, { search: 'munch porter' })).toEqual(['Porter 10']);
  expect(await names(log, { search: '%' })).toEqual(['Porter 10']);
});

test('a batch without the figure sorts last in both directions', async () => {
  const pitched = (name, day) => aBatch({ name, stamps: { pitch: `2026-03-${day}T10:00:00Z` } });
  const log = await testLog([
    aBatch({ name: 'None' }),
    pitched('Long', '01'),
    pitched('Short', '19'),
    pitched('Future', '25'),
  ]);
  const by = (descending) =>
    names(log, { sort: { column: 'days', descending, today: '2026-03-20' } });
  expect(await by(false)).toEqual(['Short', 'Long', 'Future', 'None']);
  expect(await by(true)).toEqual(['Long', 'Short', 'Future', 'None']);
});

test('a year’s totals, and lists narrowed by year, style or yeast', async () => {
  const beer = (name, brewedOn, [og, fg], fields) =>
    aBatch({ name, brewedOn, readings: [{ sg: og }, { sg: fg, role: 'fg' }], ...fields });
  const log = await testLog([
    beer('A', '2026-01-05', [1.05, 1.01], { style: 'Kölsch', yeast: 'K-97', volumeL: 20 }),
    beer('B', '2026-02-05', [1.06, 1.015], { style: 'kolsch ', volumeL: 11.5 }),
    beer('C', '2025-12-31', [1.04, 1.01], { style: 'Mild', yeast: 'K-97' }),
    aBatch({ name: 'Only planned', style: 'Kölsch', volumeL: 50 }),
  ]);
  expect(await log.totals({ year: 2026 })).toEqual({
    batches: 2,
    volumeL: 31.5,
    abv: expect.closeTo(5.6),
    attenuation: 77.5,
  });
  expect(await log.totals({})).toMatchObject({ batches: 3, volumeL: 31.5 });
  expect([await log.facet('year'), await log.facet('style')]).toEqual([
    [2026, 2025],
    ['Kölsch', 'Mild'],
  ]);
  expect(await names(log, { style: 'Kölsch' })).toEqual(['A', 'B', 'Only planned']);
  expect(await names(log, { yeast: 'K-97', year: 2025 })).toEqual(['C']);
});

test('every board list reads an index in order, so its cost does not grow with the log', async () => {
  const setup = testSetup();
  const plans = [];
  const open = async (name) => {
    const db = await setup.disk.open(name);
    const query = async (sql, values) => {
      if (/FROM summaries|^DELETE FROM batches/.test(sql))
        plans.push(await db.query(`EXPLAIN QUERY PLAN ${sql}`, values));
      return db.query(sql, values);
    };
    return { ...db, query };
  };
  const log = await openLog({ ...setup, disk: { open } });
  await log.purge();
  for (const stage of ['active', 'archived']) {
    for (const sort of ['newest', 'name', 'stage']) await log.list({ stage, sort }, PAGE);
  }
  const indexed = [expect.objectContaining({ detail: expect.stringMatching(/USING .*INDEX/) })];
  await log.list({ stage: 'all', sort: 'newest' }, PAGE);
  expect(plans).toEqual(Array(8).fill(indexed));

  for (const column of ['name', 'og', 'fg', 'abv', 'attenuation', 'days']) {
    await log.list({ stage: 'all', sort: { column, descending: true, today: '2026-03-20' } }, PAGE);
    const scans = plans.at(-1).filter(({ detail }) => detail.startsWith('SCAN'));
    expect(scans).toMatchObject([{ detail: 'SCAN summaries USING COVERING INDEX figures' }]);
  }
});

test('a deleted batch is hidden, can come back, and is purged after ten seconds', async () => {
  const setup = testSetup();
  const batch = aBatch({ readings: [{ sg: 1.05 }] });
  const log = await testLog([batch], setup);
  await log.delete(batch.id);
  expect(await log.get(batch.id)).toBeNull();
  expect(await names(log)).toEqual([]);
  expect((await log.exportBackup()).batchCount).toBe(0);
  await expect(log.update(batch.id, archive)).rejects.toThrow('no longer in the log');

  setup.env.time = '2026-03-20T12:00:09+01:00';
  await log.purge();
  await log.undelete(batch.id);
  expect(await log.get(batch.id)).toEqual(batch);
  expect((await log.countByStage()).fermenting).toBe(1);

  await log.delete(batch.id);
  setup.env.time = '2026-03-20T12:00:19+01:00';
  await log.purge();
  await expect(log.undelete(batch.id)).rejects.toThrow('no longer in the log');
});

test('a write that Restore would refuse is refused, and spoils no write beside it', async () => {
  const batch = aBatch();
  const log = await testLog([batch]);
  const [bad, good, again] = await Promise.allSettled([
    log.update(batch.id, saveReading(aReading(batch, { sg: 1.25 }))),
    log.update(batch.id, changePlan({ name: 'Renamed' })),
    log.add(batch),
  ]);
  expect(bad.reason.message).toBe(
    'Nothing was changed. readings[0].sg in "Kitchen Pale": must be 0.990 to 1.200, is 1.25',
  );
  expect(again.reason.message).toMatch('already in the log');
  expect(await log.get(batch.id)).toEqual(good.value);
  await expect(log.changeSettings({ wortFactor: 7 })).rejects.toThrow('wortFactor');
});

test('a new batch and an edit alongside it are saved together or not at all', async () => {
  const [first, half] = [aBatch(), aBatch({ name: 'Half' })];
  const log = await testLog([first]);
  await expect(log.add(half, { id: first.id, edit: changePlan({ volumeL: -1 }) })).rejects.toThrow(
    'volumeL',
  );
  expect(await names(log)).toEqual(['Kitchen Pale']);
  await log.add(half, { id: first.id, edit: changePlan({ name: 'Other half' }) });
  expect(await names(log)).toEqual(['Half', 'Other half']);
});

test('edits made at the same time all land', async () => {
  const batch = aBatch();
  const log = await testLog([batch]);
  const gravities = [1.05, 1.04, 1.03];
  await Promise.all(
    gravities.map((sg) => log.update(batch.id, saveReading(aReading(batch, { sg })))),
  );
  expect((await log.get(batch.id)).readings.map(({ sg }) => sg)).toEqual(gravities);
});

test('after a day with the clock ten years ahead, the reminder and the purge carry on', async () => {
  const setup = testSetup();
  const [kept, deleted] = [aBatch(), aBatch()];
  const log = await testLog([kept, deleted], setup);
  await log.markExported();
  setup.env.time = '2036-03-20T12:00:00+01:00';
  await log.delete(deleted.id);

  setup.env.time = '2026-03-21T12:00:00+01:00';
  await log.purge();
  await expect(log.undelete(deleted.id)).rejects.toThrow('no longer in the log');
  expect((await log.exportStatus()).needsReminder).toBe(false);
  setup.env.time = '2026-04-21T12:00:00+01:00';
  expect((await log.exportStatus()).needsReminder).toBe(true);
});

test('each committed change is announced once, and a refused one not at all', async () => {
  const batch = aBatch();
  const log = await testLog();
  const heard = [];
  const stop = log.onChange((change) => heard.push(change));
  await log.add(batch);
  const renamed = await log.update(batch.id, changePlan({ name: 'Renamed' }));
  await expect(log.update(batch.id, changePlan({ name: '' }))).rejects.toThrow('name');
  await log.delete(batch.id);
  const settings = await log.changeSettings({ clock24: false });
  await log.goBack((await log.import([aBatch()])).id);
  await log.markExported();
  stop();
  await log.add(aBatch());
  expect(heard).toMatchObject([
    { of: 'batch', batch, isNew: true },
    { of: 'batch', batch: renamed, isNew: false },
    { of: 'batch', id: batch.id, batch: null },
    { of: 'settings', settings },
    ...['log', 'log', 'backups'].map((of) => ({ of })),
  ]);
});

test('a change made while a backup is being saved still counts as not backed up', async () => {
  const setup = testSetup();
  const log = await testLog([aBatch()], setup);
  const { revision } = await log.exportBackup();
  await log.add(aBatch());
  await log.markExported(revision);
  setup.env.time = '2026-05-01T12:00:00+01:00';
  expect((await log.exportStatus()).needsReminder).toBe(true);
});

test('the reminder comes after 30 days of unexported changes', async () => {
  const setup = testSetup();
  const log = await testLog([aBatch()], setup);
  const isDueOn = async (day) => {
    setup.env.time = `${day}T12:00:00+01:00`;
    return (await log.exportStatus()).needsReminder;
  };
  expect([await isDueOn('2026-04-18'), await isDueOn('2026-04-19')]).toEqual([false, true]);
  await log.dismissReminder();
  expect([await isDueOn('2026-05-18'), await isDueOn('2026-05-19')]).toEqual([false, true]);
  await log.markExported();
  expect(await isDueOn('2027-01-01')).toBe(false);
  expect((await log.exportStatus()).exportedAt).toBe('2026-05-19T12:00:00+01:00');
});

test('batches that were prepared ahead are stored like any others, and checked like them', async () => {
  const batches = ['Ale', 'Bock'].map((name) => aBatch({ name, readings: [{ sg: 1.05 }] }));
  const [log, plain] = [await testLog(), await testLog()];
  const twin = { ...batches[0] };
  await log.prepareToSave([...batches, twin]);
  expect(await names(log)).toEqual([]);
  await expect(log.import([...batches, twin])).rejects.toThrow('is used twice');

  const unnamed = aBatch({ name: '' });
  await expect(log.prepareToSave([unnamed])).rejects.toThrow('Nothing was changed');
  await expect(log.import([unnamed])).rejects.toThrow('Nothing was changed');

  await log.import(batches);
  await plain.import(JSON.parse(JSON.stringify(batches)));
  const query = { stage: 'all', sort: 'name', search: 'bock' };
  expect(await names(log, query)).toEqual(['Bock']);
  expect(await log.list(query, PAGE)).toEqual(await plain.list(query, PAGE));
  expect(await log.readAll()).toEqual(await plain.readAll());
});
