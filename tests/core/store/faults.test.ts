import { cpSync } from 'node:fs';

import { Refusal } from '@/domain/refusal';
import { Trouble } from '@/store/trouble';

import {
  AS_RELEASE_1,
  operationsOn,
  perform,
  snapshotsIn,
  stateOf,
} from '../../support/safety/operations';
import { tempFolder, testDisk } from '../../support/sqlite';

const OPERATIONS = operationsOn(10);
const history = [];

function copyOf(folder) {
  const copy = tempFolder();
  cpSync(folder, copy, { recursive: true });
  return copy;
}

beforeAll(async () => {
  const folder = tempFolder();
  for (const operation of [...OPERATIONS, null]) {
    history.push({ folder: copyOf(folder), ...stateOf(folder) });
    if (operation) await perform(operation, folder);
  }
});

/** A disk that lets `meddle` act before each statement, those inside a script included. */
function meddledDisk(folder, meddle) {
  const disk = testDisk(folder);
  const open = async (name) => {
    const db = await disk.open(name);
    return {
      ...db,
      async exec(script) {
        for (const sql of script.match(/\s*CREATE (TEMP )?TRIGGER[^]*?\bEND|[^;]+/g)) {
          await meddle(db, name, sql);
          await db.exec(sql);
        }
      },
      async query(sql, values) {
        await meddle(db, name, sql);
        return db.query(sql, values);
      },
    };
  };
  return { ...disk, open };
}

/** Runs the operation with a fault, checks that nothing is lost, and then that a retry works. */
async function failureOf(index, fault) {
  const [before, after] = history.slice(index);
  const folder = copyOf(before.folder);
  let isArmed = false;
  const disk = meddledDisk(folder, (...args) => isArmed && fault(...args));
  const { run, close } = await OPERATIONS[index].ready(disk);
  isArmed = true;
  const error = await run().then(
    () => null,
    (reason) => reason,
  );
  isArmed = false;

  if (error) {
    expect([Refusal, Trouble]).toContain(error.constructor);
    // A first launch that fails late may leave the empty log made.
    expect(index === 0 ? [before.whole, after.whole] : [before.whole]).toContain(
      stateOf(folder).whole,
    );
    // Clearing may fail after it has cleared, while it wipes the room that was freed.
    if (OPERATIONS[index].name !== 'clear snapshots') {
      expect(snapshotsIn(folder)).toEqual(expect.arrayContaining(snapshotsIn(before.folder)));
    }
    expect(history.map(({ live }) => live)).toEqual(expect.arrayContaining(snapshotsIn(folder)));
    await fault.lift?.();
    await run();
  }
  await close();
  expect(stateOf(folder).whole).toBe(after.whole);
  return error;
}

test.each(
  OPERATIONS.map(({ name }, index) => [name, index]).filter(([name]) => name !== AS_RELEASE_1),
)('%s changes nothing when any one of its statements fails', async (_name, index) => {
  for (let failing = 0; ; failing++) {
    let count = 0;
    const error = await failureOf(index, () => {
      if (count++ === failing) throw new Error('disk I/O error');
    });
    if (count <= failing) return expect(failing).toBeGreaterThan(0);
    expect(error.message).toMatch('disk I/O error');
  }
});

test.each([
  ...['import', 'add', 'reading', 'merge', 'replace', 'migrate'].map((name) => [name, 'log.db']),
  ...['snapshot', 'merge', 'replace', 'go back', 'migrate'].map((name) => [name, 'snapshots.db']),
])('%s changes nothing when %s cannot grow', async (name, file) => {
  const capped = new Set();
  const fill = async (db, opened) => {
    if (opened !== file || capped.has(db)) return;
    capped.add(db);
    // With no free page and no leave to add one, SQLite itself reports a full disk.
    await db.exec('VACUUM; PRAGMA max_page_count = 1');
  };
  fill.lift = () =>
    Promise.allSettled([...capped].map((db) => db.exec('PRAGMA max_page_count = 1000000')));
  const error = await failureOf(
    OPERATIONS.findIndex((operation) => operation.name === name),
    fill,
  );
  expect(error.message).toMatch(name === 'migrate' ? 'disk is full' : 'storage is full');
});
