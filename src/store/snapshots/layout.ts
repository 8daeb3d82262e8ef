import type { Snapshot } from '../types';

// One file apart from the log's, so that it outlives damage to that. Snapshots share the copy of a
// batch that did not change between them, so twenty of them take little more room than one.
export const FILE = 'snapshots.db';
export const FILE_VERSION = 2;

/** A row of `snapshots`. */
export interface Head extends Omit<Snapshot, 'isHeld'> {
  version: number;
  revision: number;
  settings: string;
  /** The keys of its copies, in order, as JSON. Equal logs have equal lists. */
  members: string;
  isHeld: number;
}

const SINCE_VERSION_1 = `
  ALTER TABLE snapshots ADD COLUMN members TEXT NOT NULL DEFAULT '[]';
  ALTER TABLE snapshots ADD COLUMN isHeld INTEGER NOT NULL DEFAULT 0;
  CREATE TABLE repairs (repairedAt TEXT NOT NULL);
  PRAGMA user_version = ${FILE_VERSION}`;

export const CREATE = `
  CREATE TABLE snapshots (
    id INTEGER PRIMARY KEY AUTOINCREMENT, takenAt TEXT, reason TEXT, batchCount INTEGER,
    version INTEGER, revision INTEGER, settings TEXT
  );
  CREATE TABLE copies (key INTEGER PRIMARY KEY, id TEXT NOT NULL, json TEXT NOT NULL);
  CREATE INDEX copies_by_id ON copies (id);
  ${SINCE_VERSION_1}`;

/** Version 1 kept the members in a table. */
export const membersInVersion1 = (snapshot: string): string =>
  `SELECT json_group_array(copy) AS members
   FROM (SELECT copy FROM members WHERE snapshot = ${snapshot} ORDER BY place)`;
// It did not say which restores had replaced work, so all are held.
const HELD_IN_VERSION_1 = "(reason IN ('restore', 'goBack') AND batchCount > 0)";

export const FROM_VERSION_1 = `
  ${SINCE_VERSION_1};
  UPDATE snapshots SET members = (${membersInVersion1('snapshots.id')}), isHeld = ${HELD_IN_VERSION_1};
  DROP TABLE members`;
