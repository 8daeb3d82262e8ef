import { Refusal } from '@/domain/refusal';
import { type Settings, sortSettings } from '@/domain/settings';
import { DAY_MS, instantOf, type Moment } from '@/domain/time';

import { noteChangeAt, recordIn } from './rows';
import type { Database } from './sql';
import { Trouble } from './trouble';
import type { ExportStatus } from './types';

const REMIND_AFTER_MS = 30 * DAY_MS;

/** The log's one row about itself. */
interface State {
  settings: string;
  /** Goes up with every change, which tells whether a snapshot is still current. */
  revision: number;
  exported_at: Moment | null;
  /** The first change since the last export, or when the reminder was last dismissed. */
  unexported_since: Moment | null;
}

export async function createState(db: Database, settings: Settings, now: Moment): Promise<void> {
  await db.exec(`CREATE TABLE state (
    settings TEXT NOT NULL, revision INTEGER NOT NULL, exported_at TEXT, unexported_since TEXT
  )`);
  // Counting from the clock, a recovered log shares no revision with the snapshots of the old one.
  const values = [JSON.stringify(settings), instantOf(now)];
  await db.query('INSERT INTO state (settings, revision) VALUES (?, ?)', values);
}

export async function readState(db: Database): Promise<State> {
  const [state] = await db.query<State>('SELECT * FROM state');
  if (!state) throw new Trouble('damaged', 'The log’s settings are gone.');
  return state;
}

/** Damaged settings give way to the fallback: they must never keep the brewer from the log. */
export function settingsOr(fallback: Settings, stored: object | null): Settings {
  return { ...fallback, ...sortSettings(stored ?? {}).good };
}

export async function readSettings(db: Database, fallback: Settings): Promise<Settings> {
  return settingsOr(fallback, recordIn((await readState(db)).settings));
}

export async function writeSettings(db: Database, settings: Settings): Promise<Settings> {
  const [bad] = sortSettings(settings).bad;
  if (bad) throw new Refusal(`Nothing was changed. ${bad.key}: must be ${bad.expected}`);
  const json = JSON.stringify(settings);
  await db.query('UPDATE state SET settings = ?, revision = revision + 1', [json]);
  return settings;
}

export async function noteChange(db: Database, now: Moment): Promise<void> {
  await db.query(noteChangeAt('?'), [now]);
}

export async function markExported(db: Database, now: Moment, revision?: number): Promise<void> {
  await db.query(
    'UPDATE state SET exported_at = ?, unexported_since = iif(revision > ?, ?, NULL)',
    [now, revision ?? null, now],
  );
}

export async function dismissReminder(db: Database, now: Moment): Promise<void> {
  await db.query('UPDATE state SET unexported_since = ? WHERE unexported_since NOT NULL', [now]);
}

/** For a change that a wrong clock dated in the future: the earliest that it can have been. */
async function redated(db: Database, exportedAt: Moment | null, now: Moment): Promise<Moment> {
  const [oldest] = await db.query<{ created: number | null }>(
    'SELECT min(created) AS created FROM summaries',
  );
  const earliest = exportedAt ? instantOf(exportedAt) : (oldest?.created ?? Infinity);
  const since = new Date(Math.min(earliest, instantOf(now))).toISOString();
  await db.query('UPDATE state SET unexported_since = ?', [since]);
  return since;
}

export async function exportStatus(db: Database, now: Moment): Promise<ExportStatus> {
  const { revision, exported_at: exportedAt, unexported_since: stored } = await readState(db);
  const isAhead = stored !== null && instantOf(stored) > instantOf(now) + DAY_MS;
  const since = isAhead ? await redated(db, exportedAt, now) : stored;
  const needsReminder = since !== null && instantOf(now) - instantOf(since) >= REMIND_AFTER_MS;
  return { revision, exportedAt, needsReminder };
}
