import { messageOf } from '@/domain/refusal';

import { replaceFile, type Setup } from '../setup';
import { type Database, numberFrom, transaction, using } from '../sql';
import { isDamage } from '../trouble';

import { CREATE, FILE, FILE_VERSION, FROM_VERSION_1 } from './layout';
import { noteRepair, refill, salvage } from './salvage';

function withFile<T>(setup: Setup, work: (db: Database) => Promise<T>): Promise<T> {
  return using(setup.disk, FILE, async (db) => {
    // Together with auto_vacuum, this leaves no trace of a snapshot that is removed.
    await db.exec('PRAGMA secure_delete = FAST');
    const version = await numberFrom(db, 'PRAGMA user_version');
    if (version === 0) await db.exec('PRAGMA auto_vacuum = FULL');
    if (version < FILE_VERSION) {
      await transaction(db, () => db.exec(version === 0 ? CREATE : FROM_VERSION_1));
    }
    return work(db);
  });
}

// SQLite's own check misses a page that was zeroed at the end of a long list of members.
const FAULTS = `
  SELECT (SELECT count(*) FROM pragma_integrity_check WHERE integrity_check != 'ok')
    + (SELECT count(*) FROM snapshots WHERE NOT json_valid(members))`;

/** An error that sounds like damage may be the log's, while that is attached. */
async function isFileToBlame(setup: Setup, error: unknown): Promise<boolean> {
  if (!isDamage(error) && !messageOf(error).includes('malformed JSON')) return false;
  try {
    return (await using(setup.disk, FILE, (db) => numberFrom(db, FAULTS))) > 0;
  } catch (failure) {
    if (isDamage(failure)) return true;
    throw failure;
  }
}

/** Sets the file aside, and puts all that can be read of it into a new one. */
async function repair(setup: Setup): Promise<void> {
  const saved = await salvage(setup);
  await replaceFile(setup, FILE, () =>
    withFile(setup, async (db) => {
      // By itself and first, so that the damage is named even if the app is killed meanwhile.
      await transaction(db, () => noteRepair(db, setup.env.now()));
      await transaction(db, () => refill(db, saved));
    }),
  );
}

/** Works on the snapshots' file, after repairing it if it proves damaged. */
export async function withSnapshots<T>(
  setup: Setup,
  work: (db: Database) => Promise<T>,
): Promise<T> {
  try {
    return await withFile(setup, work);
  } catch (error) {
    if (!(await isFileToBlame(setup, error))) throw error;
    await repair(setup);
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
