import { createHash } from 'node:crypto';
import { copyFileSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { faultIn } from '@/domain/checks';
import { isVersion1 } from '@/formats/backup/versions/version-1';
import { openLog } from '@/store/open';
import { rescue } from '@/store/recovery';
import { listSnapshots } from '@/store/snapshots/list';

import { exportedText, readBackup, textIn } from '../../support/backups';
import { RESHAPE } from '../../support/safety/operations';
import { connectTo, testLog, testSetup } from '../../support/sqlite';

const FROZEN_DB = 'tests/fixtures/version-1.db';
const backupText = readFileSync('tests/fixtures/version-1-backup.json', 'utf8');
const { batches, settings } = JSON.parse(backupText);
const EVERY_BATCH = [
  { stage: 'all', sort: 'name' },
  { offset: 0, limit: 9 },
];

/** Release 1's log, about to be opened by this app with these further steps. */
function frozen(...upgrades) {
  const setup = testSetup();
  const path = join(setup.disk.folder, 'log.db');
  copyFileSync(FROZEN_DB, path);
  return { ...setup, path, upgrades: [...setup.upgrades, ...upgrades] };
}

const digestOf = (path) => createHash('sha1').update(readFileSync(path)).digest('hex');
const layoutOf = (path) =>
  connectTo(path).prepare('SELECT name, sql FROM sqlite_schema ORDER BY name').all();

test('acceptance 7: release 1’s database is migrated, with all 3 batches and their readings', async () => {
  const setup = frozen();
  const [current, before] = [testSetup(), layoutOf(setup.path)];
  const alike = await testLog(batches, current);
  const log = await openLog(setup);
  expect(layoutOf(setup.path)).not.toEqual(before);
  expect(layoutOf(setup.path)).toEqual(layoutOf(join(current.disk.folder, 'log.db')));
  expect(await log.readAll()).toEqual({ batches, damaged: [] });
  expect(await log.list(...EVERY_BATCH)).toEqual(await alike.list(...EVERY_BATCH));
  expect(await log.settings()).toEqual({ ...setup.firstSettings, ...settings });
  expect(JSON.parse(await exportedText(log))).toMatchObject({ schemaVersion: 2, batches });
  expect((await log.snapshots()).list).toMatchObject([{ reason: 'migration', batchCount: 3 }]);
});

test.each([1, 2])('release 1’s backup reads whole under the number %i', async (version) => {
  const text = backupText.replace('"schemaVersion":1', `"schemaVersion":${version}`);
  expect(await readBackup(text)).toMatchObject({ batches, settings });
});

describe('version 2’s frozen files', () => {
  const frozenBackup = JSON.parse(readFileSync('tests/fixtures/version-2-backup.json', 'utf8'));
  function copied() {
    const setup = testSetup();
    const path = join(setup.disk.folder, 'log.db');
    copyFileSync('tests/fixtures/version-2.db', path);
    return { setup, path };
  }

  test('open whole', async () => {
    const log = await openLog(copied().setup);
    const expected = { batches: frozenBackup.batches, settings: frozenBackup.settings };
    expect(expected.batches).toHaveLength(4);
    expect((await readBackup(JSON.stringify(frozenBackup))).batches).toEqual(expected.batches);
    expect(await log.readAll()).toEqual({ batches: expected.batches, damaged: [] });
    expect(await log.settings()).toMatchObject(expected.settings);
  });

  // If this fails, raise SUMMARY_VERSION, or phones would keep the summaries that they have.
  test('have, once opened, the summaries that this app would write', async () => {
    const [opened, rebuilt] = [copied(), copied()];
    connectTo(rebuilt.path).exec('UPDATE summary_version SET version = 0');
    for (const { setup } of [opened, rebuilt]) await openLog(setup);
    const summariesAt = (path) =>
      connectTo(path).prepare('SELECT * FROM summaries ORDER BY id').all();
    expect(layoutOf(opened.path)).toEqual(layoutOf(rebuilt.path));
    expect(summariesAt(opened.path)).toEqual(summariesAt(rebuilt.path));
  });
});

describe('release 1’s snapshots', () => {
  function withSnapshots(spoil = (bytes) => bytes) {
    const setup = frozen();
    const bytes = readFileSync('tests/fixtures/version-1-snapshots.db');
    writeFileSync(join(setup.disk.folder, 'snapshots.db'), spoil(bytes));
    return openLog(setup);
  }

  test('are listed once each, held where they may be the only copy, and come back whole', async () => {
    const log = await withSnapshots();
    const { list } = await log.snapshots();
    expect(list).toMatchObject([
      { batchCount: 1, isHeld: true },
      { batchCount: 3, isHeld: true },
    ]);
    for (const [at, expected] of [[batches[1]], batches].entries()) {
      await log.goBack(list[at].id);
      expect((await log.readAll()).batches).toEqual(expected);
    }
  });

  test('give up their batches even with the last page zeroed, which held all their members', async () => {
    const log = await withSnapshots((bytes) => bytes.fill(0, bytes.length - 16_384));
    const { list } = await log.snapshots();
    await expect(log.goBack(list.at(-1).id)).rejects.toThrow('That snapshot is damaged');
    await log.restore({ batches: [], settings: {} }, 'replace');
    await log.goBack((await log.snapshots()).list.find(({ batchCount }) => batchCount === 3).id);
    expect((await log.readAll()).batches).toEqual(batches);
  });
});

test('a later step upgrades the database, a snapshot and a backup alike', async () => {
  const setup = frozen(RESHAPE);
  const log = await openLog(setup);
  const upgraded = batches.map(RESHAPE.batch);
  expect(await log.readAll()).toEqual({ batches: upgraded, damaged: [] });
  expect(JSON.parse(await exportedText(log)).schemaVersion).toBe(3);
  await log.goBack((await log.snapshots()).list[0].id);
  expect((await log.readAll()).batches).toEqual(upgraded);
  expect((await readBackup(backupText, undefined, setup.upgrades)).batches).toEqual(upgraded);
});

test('new summaries are rebuilt at launch, with no new data version and no snapshot', async () => {
  const setup = testSetup();
  const old = await testLog(batches, setup);
  const listed = await old.list(...EVERY_BATCH);
  await old.close();
  const db = connectTo(join(setup.disk.folder, 'log.db'));
  db.exec("UPDATE summary_version SET version = 1; UPDATE summaries SET json = '{}'");

  const log = await openLog(setup);
  expect(await log.list(...EVERY_BATCH)).toEqual(listed);
  expect([db.pragma('user_version', { simple: true }), (await log.snapshots()).list]).toEqual([
    2,
    [],
  ]);
});

const onKolsch = (change) => ({
  ...RESHAPE,
  batch: (old) => (old.packaging ? change(old) : RESHAPE.batch(old)),
});
const unstamped = (step) => ({ ...step, stampedAt: null });
const LOST = 'in "Kölsch 🍺": the upgrade would have lost it';

test.each([
  ['throws', () => JSON.parse('a slip'), 'JSON'],
  ['drops a reading in place', (old) => (old.readings.pop(), old), `readings[2] ${LOST}`],
  ['drops the stamps', (old) => ({ ...old, steps: old.steps.map(unstamped) }), `stampedAt ${LOST}`],
  ['drops the docket', (old) => ({ ...old, packaging: null }), `packaging ${LOST}`],
  ['drops the tastings', (old) => ({ ...old, tastings: [] }), `tastings[0] ${LOST}`],
  ['changes the id', (old) => ({ ...old, id: 'other' }), `id ${LOST}`],
  ['adds a bad field', (old) => ({ ...old, drink: 'gin' }), 'spoilt drink in "Kölsch 🍺"'],
])('a step that %s leaves the file as it was, and its export restores', async (_, change, why) => {
  const setup = frozen(onKolsch(change));
  for (let launch = 0; launch < 2; launch++) {
    await expect(openLog(setup)).rejects.toMatchObject({
      kind: 'migration',
      message: expect.stringContaining(why),
    });
  }
  expect(digestOf(setup.path)).toBe(digestOf(FROZEN_DB));
  expect((await listSnapshots(setup)).list).toHaveLength(1);

  const elsewhere = await testLog();
  await elsewhere.restore(await readBackup(textIn((await rescue(setup)).pieces)), 'replace');
  expect((await elsewhere.readAll()).batches).toEqual(batches);
  expect(await elsewhere.settings()).toMatchObject(settings);
});

test.each([
  ['a bad gravity', "json_set(json, '$.readings[0].sg', 9.06)"],
  ['a reading under the wrong batch', "json_set(json, '$.readings[0].batchId', 'other')"],
  ['two OG markers', "json_set(json, '$.readings[0].role', 'og', '$.readings[1].role', 'og')"],
])(
  'a batch with %s blocks no migration and no rescue, and comes through as it was',
  async (_, spoilt) => {
    const setup = frozen(RESHAPE);
    const [kept, damaged, deleted] = batches;
    const db = connectTo(setup.path);
    db.prepare(`UPDATE batches SET json = ${spoilt} WHERE id = ?`).run(damaged.id);
    db.prepare('UPDATE batches SET deleted_at = 1 WHERE id = ?').run(deleted.id);
    const textOfDamaged = () =>
      db.prepare('SELECT json FROM batches WHERE id = ?').pluck().get(damaged.id);
    const before = textOfDamaged();

    const { pieces, isWhole } = await rescue(setup);
    expect([(await readBackup(textIn(pieces))).batches, isWhole]).toEqual([[kept], false]);

    const log = await openLog(setup);
    expect(await log.readAll()).toEqual({
      batches: [RESHAPE.batch(kept)],
      damaged: ['Damaged batch'],
    });
    expect(textOfDamaged()).toBe(before);
    await log.undelete(deleted.id);
    expect(await log.get(deleted.id)).toEqual(RESHAPE.batch(deleted));
  },
);

test('a field that release 1 kept without knowing it is moved out of a new field’s way', async () => {
  const setup = frozen();
  connectTo(setup.path).exec(`UPDATE batches SET json = json_set(json, '$.colour', 12)`);
  const { batches: all, damaged } = await (await openLog(setup)).readAll();
  expect([all, damaged]).toEqual([batches.map((batch) => ({ ...batch, v1_colour: 12 })), []]);
});

test('whatever version 1 allowed in a field, version 2 allows', () => {
  const values = [
    null,
    '',
    ' ',
    'x',
    'og',
    'keg',
    '2026-02-30',
    '2026-03-14',
    '2026-03-02T20:40Z',
    0,
    1.0505,
    1.2,
    5,
    -5,
    1e300,
    {},
    [],
  ];
  let allowed = 0;
  const batch = structuredClone(batches[0]);
  const vary = (holder) => {
    for (const [key, original] of Object.entries(holder)) {
      for (const value of values) {
        holder[key] = value;
        if (isVersion1(batch)) allowed++;
        if (isVersion1(batch)) expect([key, value, faultIn(batch)]).toEqual([key, value, null]);
      }
      holder[key] = original;
      if (typeof original === 'object' && original) vary(original);
    }
  };
  vary(batch);
  expect(allowed).toBeGreaterThan(150);
});

test('a log from a newer app is left untouched', async () => {
  const setup = frozen(RESHAPE);
  await (await openLog(setup)).close();
  const before = digestOf(setup.path);
  await expect(openLog({ ...setup, upgrades: setup.upgrades.slice(0, -1) })).rejects.toMatchObject({
    kind: 'newer',
  });
  expect(digestOf(setup.path)).toBe(before);
});
