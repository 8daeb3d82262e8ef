import { createHash } from 'node:crypto';
import { join } from 'node:path';

import { faultIn } from '@/domain/checks';
import { archive, changeStep, saveReading } from '@/domain/edits';
import { UPGRADES } from '@/formats/backup/versions';
import { openLog } from '@/store/open';

import { connectTo, testDisk, testSetup } from '../sqlite';

/** A step that changes the shape of every batch, reading and setting, and makes the log grow. */
export const RESHAPE = {
  accepts: (batch) => !faultIn(batch),
  batch: (old) => ({
    ...old,
    vessel: 'bucket',
    readings: old.readings.map((reading) => ({ ...reading, source: 'hand '.repeat(20) })),
  }),
  settings: (old) => ({ ...old, theme: 'system' }),
};

export const RESHAPING = [...UPGRADES, RESHAPE];

/** The same batch in every process, with `readings` readings. */
export function numberedBatch(number, readings = 20) {
  const id = `batch${number}`;
  const at = (hour) => new Date(Date.UTC(2020, 0, 1 + (number % 2000), hour)).toISOString();
  return {
    id,
    name: `Porter ${number}`,
    method: 'allgrain',
    stage: 'fermenting',
    createdAt: at(0),
    updatedAt: at(1),
    steps: ['mash', 'sparge', 'boil', 'chill', 'pitch', 'clean'].map((kind, hour) => ({
      id: `${id}${kind}`,
      batchId: id,
      kind,
      stampedAt: at(hour),
    })),
    readings: Array.from({ length: readings }, (_, index) => ({
      id: `${id}reading${index}`,
      batchId: id,
      takenAt: at(6 + index * 12),
      sg: (1060 - (index % 50)) / 1000,
      tempC: 19.5,
      role: index === readings - 1 && index > 0 ? 'fg' : 'none',
    })),
  };
}

export function numberedBatches(from, count, readings) {
  return Array.from({ length: count }, (_, index) => numberedBatch(from + index, readings));
}

const backupOf = (batches) => ({ batches, settings: { tempUnit: 'F' } });
const longNote = 'Krausen is high. '.repeat(550);
const reading = {
  id: 'new',
  batchId: 'batch1',
  takenAt: null,
  sg: 1.01,
  role: 'fg',
  note: longNote,
};

/** Not one of the app's operations: it only sets the scene for the real migration. */
export const AS_RELEASE_1 = 'as release 1';

async function layOutAsRelease1(disk) {
  const frozen = connectTo('tests/fixtures/version-1.db');
  const summaries = frozen
    .prepare(
      "SELECT sql FROM sqlite_schema WHERE tbl_name IN ('summaries', 'stage_counts') AND sql NOT NULL",
    )
    .pluck()
    .all();
  frozen.close();
  const dropped = ['summaries', 'stage_counts', 'summary_version', 'agenda'].map(
    (table) => `DROP TABLE ${table}`,
  );
  const db = await disk.open('log.db');
  await db.exec(
    ['BEGIN', ...dropped, ...summaries, 'PRAGMA user_version = 1', 'COMMIT', 'VACUUM'].join(';'),
  );
  await db.close();
}

/** Everything that writes, in an order in which each can follow the one before. */
export function operationsOn(size) {
  return Object.entries({
    create: async (_log, setup) => (await openLog(setup)).close(),
    import: (log) => log.import(numberedBatches(1, size)),
    add: (log) => log.add(numberedBatch(0, 100)),
    reading: (log) => log.update('batch1', saveReading(reading)),
    stamp: (log, { env }) =>
      log.update('batch2', changeStep('boil', { stampedAt: env.now() }, env)),
    settings: (log) => log.changeSettings({ gravityUnit: 'P' }),
    snapshot: (log) => log.takeDailySnapshot(),
    delete: (log) => log.delete('batch1'),
    undelete: (log) => log.undelete('batch1'),
    archive: (log) => log.update('batch1', archive),
    'delete for good': (log) => log.delete('batch2'),
    purge: (log) => log.purge(),
    merge: (log) => log.restore(backupOf(numberedBatches(size / 2, size, 30)), 'takeBackups'),
    replace: (log) => log.restore(backupOf(numberedBatches(size, size * 3, 30)), 'replace'),
    'go back': (log) => log.goBack(3),
    'bring back': (log) => log.bringBack(4, `batch${size}`),
    'mark exported': (log) => log.markExported(),
    'clear snapshots': (log) => log.clearSnapshots(),
    [AS_RELEASE_1]: (_log, { disk }) => layOutAsRelease1(disk),
    migrate: async (_log, setup) => (await openLog(setup)).close(),
    reshape: async (_log, setup) => (await openLog({ ...setup, upgrades: RESHAPING })).close(),
  }).map(([name, run], index) => ({
    name,
    /** Opens the log if the operation needs it open, and gives the operation to run. */
    async ready(disk) {
      const setup = testSetup({ disk });
      setup.env.time = `2026-03-${String(index + 1).padStart(2, '0')}T12:00:00+01:00`;
      const log = ['create', AS_RELEASE_1, 'migrate', 'reshape'].includes(name)
        ? null
        : await openLog(setup);
      return { run: () => run(log, setup), close: async () => log?.close() };
    },
  }));
}

export async function perform(operation, folder) {
  const { run, close } = await operation.ready(testDisk(folder));
  await run();
  await close();
}

function digestOf(value) {
  return createHash('sha1').update(JSON.stringify(value)).digest('hex');
}

function inspect(folder, name, read) {
  const db = connectTo(join(folder, name));
  try {
    const integrity = db.pragma('integrity_check', { simple: true });
    if (integrity !== 'ok') throw new Error(`${name}: ${integrity}`);
    return db.pragma('user_version', { simple: true }) === 0 ? null : read(db);
  } finally {
    db.close();
  }
}

/** Digests of all that the log's file holds and of its live batches, read without the store. */
export function stateOf(folder) {
  const state = inspect(folder, 'log.db', (db) => ({
    whole: digestOf([
      db.pragma('user_version'),
      ...['batches', 'summaries', 'stage_counts', 'state'].map((table) =>
        db.prepare(`SELECT * FROM ${table} ORDER BY 1`).all(),
      ),
    ]),
    live: digestOf(
      db.prepare('SELECT json FROM batches WHERE deleted_at IS NULL ORDER BY rowid').all(),
    ),
  }));
  return state ?? { whole: 'none', live: 'none' };
}

/** The digest of each snapshot's batches, to compare with a state's `live`. */
export function snapshotsIn(folder) {
  const digests = inspect(folder, 'snapshots.db', (db) => {
    const rows = db.prepare(
      'SELECT copies.json FROM json_each(?) AS member JOIN copies ON copies.key = value ORDER BY member.key',
    );
    const lists = db.prepare('SELECT members FROM snapshots').pluck().all();
    return lists.map((members) => digestOf(rows.all(members)));
  });
  return digests ?? [];
}
