import type { Settings } from '@/domain/settings';
import { versionAfter } from '@/formats/backup/versions';

import { logOn, type Watcher } from './log';
import { migrate } from './migrate';
import { CREATE_BATCHES, CREATE_INTAKE } from './rows';
import { attempt } from './salvage';
import { LOG_FILE, type Setup } from './setup';
import { hasHadLog, noteLogExists } from './snapshots/file';
import { connect, type Database, numberFrom, transaction } from './sql';
import { createState } from './state';
import { RESET_SUMMARIES, SUMMARY_VERSION } from './summaries';
import { Trouble, troubleFrom } from './trouble';
import type { Log } from './types';

/** Call it inside a transaction, on an empty file. */
export async function createLog(setup: Setup, db: Database, settings: Settings): Promise<void> {
  const version = versionAfter(setup.upgrades);
  await db.exec(`${CREATE_BATCHES}; ${RESET_SUMMARIES}; PRAGMA user_version = ${version}`);
  await createState(db, settings, setup.env.now());
}

/** One statement for the usual launch. It fails where a table is missing, and so gives false. */
async function isCurrent({ upgrades }: Setup, db: Database): Promise<boolean> {
  const rows = await attempt(
    db,
    'SELECT 1 FROM pragma_user_version, summary_version, state WHERE user_version = ? AND version = ?',
    [versionAfter(upgrades), SUMMARY_VERSION],
  );
  return !!rows?.length;
}

async function makeCurrent(setup: Setup, db: Database): Promise<void> {
  const current = versionAfter(setup.upgrades);
  const version = await numberFrom(db, 'PRAGMA user_version');
  if (version > current) {
    throw new Trouble('newer', `The log has data version ${version}, and this app has ${current}.`);
  }
  if (version > 0) {
    await migrate(setup, db, version);
  } else {
    if (await hasHadLog(setup)) throw new Trouble('missing', 'The log’s file is empty or gone.');
    await transaction(db, () => createLog(setup, db, setup.firstSettings));
    await noteLogExists(setup);
  }
}

/** Creates or migrates the log as needed. It rejects with a `Trouble`, and then has lost nothing. */
export async function openLog(setup: Setup, watcher: Watcher = {}): Promise<Log> {
  try {
    return await connect(setup.disk, LOG_FILE, async (db) => {
      await db.exec(CREATE_INTAKE);
      if (!(await isCurrent(setup, db))) await makeCurrent(setup, db);
      return logOn(db, setup, watcher);
    });
  } catch (error) {
    throw troubleFrom(error);
  }
}
