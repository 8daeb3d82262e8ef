import { setAside, type Setup } from '../setup';
import { type Database, numberFrom, transaction, using } from '../sql';
import { isDamage } from '../trouble';

import { CREATE, FILE, FILE_VERSION, FROM_VERSION_1 } from './layout';
import { refill, salvage } from './salvage';

function withFile<T>(setup: Setup, work: (db: Database) => Promise<T>): Promise<T> {
  return using(setup.disk, FILE, async (db) => {
    // With the vacuum below, this leaves no trace of a snapshot that is removed.
    await db.exec('PRAGMA secure_delete = FAST');
    const version = await numberFrom(db, 'PRAGMA user_version');
    if (version === 0) await db.exec('PRAGMA auto_vacuum = FULL');
    if (version < FILE_VERSION) {
      await transaction(db, () => db.exec(version === 0 ? CREATE : FROM_VERSION_1));
    }
    return work(db);
  });
}

async function isSound(setup: Setup): Promise<boolean> {
  try {
    const check = (db: Database) =>
      db.query<{ integrity_check: string }>('PRAGMA integrity_check(1)');
    return (await using(setup.disk, FILE, check))[0]?.integrity_check === 'ok';
  } catch (error) {
    if (isDamage(error)) return false;
    throw error;
  }
}

/** A damaged file is set aside, and all that can be read of it goes into a new one, which says so. */
export async function withSnapshots<T>(
  setup: Setup,
  work: (db: Database) => Promise<T>,
): Promise<T> {
  try {
    return await withFile(setup, work);
  } catch (error) {
    if (!isDamage(error) || (await isSound(setup))) throw error;
    const saved = await salvage(setup);
    await setAside(setup, FILE);
    await withFile(setup, (db) => transaction(db, () => refill(db, saved, setup.env.now())));
    return withFile(setup, work);
  }
}

/** The snapshots' file is begun right after the log's, so it shows that there once was a log. */
export async function hasHadLog(setup: Setup): Promise<boolean> {
  return (await using(setup.disk, FILE, (db) => numberFrom(db, 'PRAGMA user_version'))) > 0;
}

export function noteLogExists(setup: Setup): Promise<void> {
  return withSnapshots(setup, async () => {});
}
