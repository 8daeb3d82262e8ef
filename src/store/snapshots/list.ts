import { recordIn } from '../rows';
import type { Setup } from '../setup';
import { type Database, transaction } from '../sql';
import { settingsOr } from '../state';
import { worthKeeping } from '../thinning';
import type { Snapshot, Snapshots } from '../types';

import { withSnapshots } from './file';
import { FILE, type Head } from './layout';

/** The snapshots that hold one and the same log, grouped. Groups and their members are newest first. */
async function statesIn(setup: Setup, db: Database): Promise<Head[][]> {
  const states = new Map<string, Head[]>();
  for (const head of await db.query<Head>('SELECT * FROM snapshots ORDER BY id DESC')) {
    const settings = JSON.stringify(settingsOr(setup.firstSettings, recordIn(head.settings)));
    const state = `${head.batchCount} ${head.members} ${settings}`;
    states.set(state, [...(states.get(state) ?? []), head]);
  }
  return [...states.values()];
}

function snapshotOf({ id, takenAt, reason, batchCount }: Head, isHeld: boolean): Snapshot {
  return { id, takenAt, reason, batchCount, isHeld };
}

/** The oldest that is held stands for them all, so that its id lasts. */
const holderOf = (heads: Head[]): Head | undefined => heads.findLast(({ isHeld }) => isHeld);

function keepOnly(db: Database, ids: number[]): Promise<void> {
  return transaction(db, () =>
    db.exec(`
      DELETE FROM snapshots WHERE id NOT IN (${ids.join()});
      DELETE FROM copies WHERE key NOT IN (SELECT value FROM snapshots, json_each(members))`),
  );
}

/** Removes the snapshots that have had their time, but for `spare`. */
export async function thin(setup: Setup, db: Database, spare?: number): Promise<void> {
  const states = await statesIn(setup, db);
  const all = states.flatMap((heads) => {
    const holder = holderOf(heads);
    return heads.flatMap((head) =>
      head.isHeld && head !== holder && head !== heads[0] ? [] : snapshotOf(head, head === holder),
    );
  });
  const kept = worthKeeping(all.sort((a, b) => b.id - a.id)).map(({ id }) => id);
  if (kept.length < states.flat().length) await keepOnly(db, spare ? [...kept, spare] : kept);
}

export function listSnapshots(setup: Setup): Promise<Snapshots> {
  return withSnapshots(setup, async (db) => {
    const [repair] = await db.query<{ repairedAt: string }>('SELECT * FROM repairs');
    const states = await statesIn(setup, db);
    return {
      list: states.map((heads) => {
        const holder = holderOf(heads);
        return snapshotOf({ ...heads[0]!, id: (holder ?? heads[0]!).id }, !!holder);
      }),
      repairedAt: repair?.repairedAt ?? null,
    };
  });
}

/** Removes the snapshot, with those that are listed as one with it. */
export function removeSnapshot(setup: Setup, id: number): Promise<void> {
  return withSnapshots(setup, async (db) => {
    const others = (await statesIn(setup, db)).filter((heads) =>
      heads.every((one) => one.id !== id),
    );
    await keepOnly(
      db,
      others.flat().map((head) => head.id),
    );
  });
}

export async function clearSnapshots(setup: Setup): Promise<void> {
  await withSnapshots(setup, async (db) => {
    await transaction(db, () =>
      db.exec('DELETE FROM snapshots; DELETE FROM copies; DELETE FROM repairs'),
    );
    await db.exec('VACUUM');
  });
  await setup.disk.eraseSetAside(FILE);
}
