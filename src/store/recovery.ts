import { IdRegister } from '@/domain/checks/id-register';
import { NO_PROGRESS } from '@/domain/progress';
import { Refusal } from '@/domain/refusal';
import type { Settings } from '@/domain/settings';
import type { Backup } from '@/formats/backup/read';
import { stepsFrom, versionAfter } from '@/formats/backup/versions';
import { backupText } from '@/formats/backup/write';

import { upgraderFor } from './migrate';
import { createLog } from './open';
import { batchIn, type ReadyRow, readyRowOf, recordIn, type Row, writeAll } from './rows';
import { LOG_FILE, setAside, type Setup } from './setup';
import { readSnapshot, takeSnapshot } from './snapshots';
import { type Database, numberFrom, transaction, using } from './sql';
import { noteChange, readState, settingsOr } from './state';
import { isDamage, notSaved } from './trouble';

// What can be done while the log will not open. None of it needs the log's schema to be current.

const PAGE = 200;
const BLANK_PAGES_BEFORE_GIVING_UP = 25;
const ROWS = 'SELECT rowid AS place, id, json, deleted_at FROM batches';

type PlacedRow = Row & { place: number; deleted_at: number | null };

/** Reads past damaged parts of the file, by asking for the rows around them one at a time. */
async function salvage(db: Database): Promise<{ rows: Row[]; isWhole: boolean }> {
  const attempt = (clause: string, place: number): Promise<PlacedRow[] | null> =>
    db.query<PlacedRow>(`${ROWS} ${clause}`, [place]).catch((error: unknown) => {
      if (isDamage(error)) return null;
      throw error;
    });
  const found: PlacedRow[] = [];
  let isWhole = true;
  for (let after = 0, blank = 0; blank < BLANK_PAGES_BEFORE_GIVING_UP;) {
    const page = await attempt(`WHERE rowid > ? ORDER BY rowid LIMIT ${PAGE}`, after);
    if (page?.length === 0) break;
    const before = found.length;
    if (page) {
      found.push(...page);
      after = Math.max(after + 1, ...page.map(({ place }) => place));
    } else {
      isWhole = false;
      for (let tries = 0; tries < PAGE; tries++) {
        found.push(...((await attempt('WHERE rowid = ?', ++after)) ?? []));
      }
    }
    blank = found.length > before ? 0 : blank + 1;
  }
  return { rows: found.filter((row) => row.deleted_at === null), isWhole };
}

function soundnessIn({ upgrades }: Setup, version: number): (row: Row) => boolean {
  const ids = new IdRegister();
  if (version === versionAfter(upgrades)) return (row) => batchIn(row, ids) !== null;
  const [step] = stepsFrom(version, upgrades);
  return ({ json }) => {
    const record = recordIn(json);
    return record !== null && (step?.accepts(record) ?? true);
  };
}

/** A backup of all that can still be read, in the log's own schema version. */
export async function rescue(
  setup: Setup,
): Promise<{ text: string; batchCount: number; isWhole: boolean }> {
  const nothing = new Refusal('No batch can be read from this file. Try a snapshot or a backup.');
  const read = async (db: Database) => {
    const schemaVersion = await numberFrom(db, 'PRAGMA user_version');
    if (schemaVersion < 1) throw nothing;
    const { rows, isWhole } = await salvage(db);
    const sound = rows.filter(soundnessIn(setup, schemaVersion)).map(({ json }) => json);
    if (sound.length === 0) throw nothing;
    const stored = await readState(db).then(
      (state) => recordIn(state.settings),
      () => null,
    );
    const isCurrent = schemaVersion === versionAfter(setup.upgrades);
    const settings = isCurrent ? settingsOr(setup.firstSettings, stored) : (stored ?? undefined);
    return {
      text: backupText({ schemaVersion, exportedAt: setup.env.now(), settings }, sound),
      batchCount: sound.length,
      isWhole: isWhole && sound.length === rows.length,
    };
  };
  return using(setup.disk, LOG_FILE, read).catch((error: unknown) => {
    throw isDamage(error) ? nothing : error;
  });
}

/** Sets the old file aside and makes a new log. The rows are ready first, in case they fail. */
async function beginAgain(
  setup: Setup,
  rows: ReadyRow[],
  settings: Settings,
  spare?: number,
): Promise<void> {
  // Where the old log can still be copied, the brewer can return to it from Settings.
  await using(setup.disk, LOG_FILE, (db) => takeSnapshot(setup, db, 'goBack', spare)).catch(
    () => {},
  );
  try {
    await setAside(setup, LOG_FILE);
    await using(setup.disk, LOG_FILE, (db) =>
      transaction(db, async () => {
        await createLog(setup, db, settings);
        await writeAll(db, rows, (row) => row, NO_PROGRESS);
        await noteChange(db, setup.env.now());
      }),
    );
  } catch (error) {
    throw notSaved(error);
  }
}

export async function recoverFromSnapshot(setup: Setup, snapshotId: number): Promise<void> {
  const contents = await readSnapshot(setup, snapshotId);
  const { settings, toRow } = upgraderFor(setup, contents);
  await beginAgain(setup, contents.rows.map(toRow), settings, snapshotId);
}

export function recoverFromBackup(
  setup: Setup,
  { batches, settings }: Pick<Backup, 'batches' | 'settings'>,
): Promise<void> {
  return beginAgain(setup, batches.map(readyRowOf), { ...setup.firstSettings, ...settings });
}
