import { instantOf, type Moment } from '@/domain/time';
import { Shelf } from '@/formats/backup/shelf';
import { versionAfter } from '@/formats/backup/versions';

import { recordIn, type Row } from '../rows';
import { attempt, salvageTable } from '../salvage';
import type { Setup } from '../setup';
import { type Database, using } from '../sql';
import { isDamage } from '../trouble';

import { FILE, type Head, membersInVersion1 } from './layout';

/** What could be read of a damaged file. */
interface Saved {
  heads: Head[];
  copies: { key: number; id: string }[];
  texts: Shelf;
}

function keysIn(members: string): number[] {
  const list = recordIn(`{"keys":${members}}`)?.keys;
  return Array.isArray(list) ? (list as number[]) : [];
}

/** The keys of a snapshot's copies, as JSON, from a file of either version. */
async function membersOf(db: Database, { id, members }: Head): Promise<string> {
  return members ?? (await attempt<Head>(db, membersInVersion1('?'), [id]))?.[0]?.members ?? '[]';
}

/** Snapshots for the copies that none lists: one of each batch's newest, one of its next, and so on. */
function straysAmong({ heads, copies }: Saved, { env, upgrades }: Setup): Head[] {
  const listed = new Set(heads.flatMap(({ members }) => keysIn(members)));
  const layers: number[][] = [];
  const depths = new Map<string, number>();
  for (const { key, id } of [...copies].reverse()) {
    if (listed.has(key)) continue;
    const depth = depths.get(id) ?? 0;
    depths.set(id, depth + 1);
    (layers[depth] ??= []).unshift(key);
  }
  const takenAt = env.now();
  return layers.map((keys, depth) => ({
    id: instantOf(takenAt) - depth,
    takenAt,
    reason: 'salvaged',
    batchCount: keys.length,
    // A version only adds, so a batch of any earlier one is valid in this one.
    version: versionAfter(upgrades),
    revision: 0,
    settings: '{}',
    members: JSON.stringify(keys),
    isHeld: 1,
  }));
}

export async function salvage(setup: Setup): Promise<Saved> {
  const saved: Saved = { heads: [], copies: [], texts: new Shelf() };
  const read = async (db: Database): Promise<void> => {
    const heads: Head[] = [];
    await salvageTable<Head>(db, 'snapshots', (head) => heads.push(head));
    for (const head of heads) saved.heads.push({ ...head, members: await membersOf(db, head) });
    await salvageTable<Row & { key: number }>(db, 'copies', ({ key, id, json }) => {
      if (recordIn(json)?.id !== id) return;
      saved.copies.push({ key, id });
      saved.texts.add(json);
    });
  };
  await using(setup.disk, FILE, read).catch((error: unknown) => {
    if (!isDamage(error)) throw error;
  });
  return { ...saved, heads: [...saved.heads, ...straysAmong(saved, setup)] };
}

export async function noteRepair(db: Database, now: Moment): Promise<void> {
  // New ids count on from the clock, so that none is ever taken for that of a lost snapshot.
  await db.query("INSERT INTO sqlite_sequence VALUES ('snapshots', ?)", [instantOf(now)]);
  await db.query('INSERT INTO repairs VALUES (?)', [now]);
}

/**
 * Fills a new file. A snapshot keeps its id and its count, so one that lacks batches shows it. All
 * are held, since any may now be the last to list a batch of a held one that was lost.
 */
export async function refill(db: Database, saved: Saved): Promise<void> {
  const keys = new Set(saved.copies.map(({ key }) => key));
  for (const [at, { key, id }] of saved.copies.entries()) {
    await db.query('INSERT OR IGNORE INTO copies VALUES (?, ?, ?)', [key, id, saved.texts.at(at)]);
  }
  for (const { id, takenAt, reason, batchCount, version, settings, members } of saved.heads) {
    const found = JSON.stringify(keysIn(members).filter((key) => keys.has(key)));
    const values = [id, takenAt, reason, batchCount, version, settings, found];
    // With revision 0 it no longer stands for the log, so the next snapshot is taken afresh.
    await db.query('INSERT OR IGNORE INTO snapshots VALUES (?, ?, ?, ?, ?, 0, ?, ?, 1)', values);
  }
}
