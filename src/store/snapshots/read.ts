import { Refusal } from '@/domain/refusal';
import type { Settings } from '@/domain/settings';
import { Shelf } from '@/formats/backup/shelf';

import { upgraderFor } from '../migrate';
import { type ReadyRow, recordIn, type Row } from '../rows';
import type { Setup } from '../setup';
import { chunksOf, type Database, marks, numberFrom } from '../sql';

import { withSnapshots } from './file';
import type { Head } from './layout';

/** A whole log, brought up to the current data version as it is walked. */
export interface Contents {
  settings: Settings;
  count: number;
  rows(): Iterable<ReadyRow>;
  /** The ids of the batches whose text is spoilt. `rows` has them, without a batch. */
  spoilt: string[];
  /** How many of its batches are spoilt or missing. */
  lostCount: number;
}

async function contentsOf(setup: Setup, db: Database, id: number): Promise<Contents> {
  const [head] = await db.query<Head>('SELECT * FROM snapshots WHERE id = ?', [id]);
  if (!head) {
    const wasRepaired = await numberFrom(db, 'SELECT count(*) FROM repairs');
    const cause = wasRepaired ? ' The snapshots’ file was damaged.' : '';
    throw new Refusal(`That snapshot is no longer on this device.${cause}`);
  }
  const members = await db.query<{ key: number; bytes: number }>(
    `SELECT copies.key, octet_length(copies.json) AS bytes FROM json_each(?) AS member
     CROSS JOIN copies ON copies.key = member.value ORDER BY member.key`,
    [head.members],
  );
  const ids: string[] = [];
  const spoilt: string[] = [];
  const texts = new Shelf();
  for (const chunk of chunksOf(members, ({ bytes }) => bytes)) {
    const keys = chunk.map(({ key }) => key);
    const rows = await db.query<Row & { key: number }>(
      `SELECT * FROM copies WHERE key IN (${marks(keys.length)})`,
      keys,
    );
    for (const row of rows.sort((a, b) => keys.indexOf(a.key) - keys.indexOf(b.key))) {
      // SQLite does not notice a page that was zeroed at the end of a long text.
      if (recordIn(row.json)?.id !== row.id) spoilt.push(row.id);
      ids.push(row.id);
      texts.add(row.json);
    }
  }

  const lostCount = head.batchCount - ids.length + spoilt.length;
  if (lostCount > 0 && lostCount === head.batchCount) {
    throw new Refusal(
      'That snapshot is damaged, and none of its batches can be read. Try another.',
    );
  }
  const { settings, toRow } = upgraderFor(setup, head);
  function* rows(): Iterable<ReadyRow> {
    for (const [at, batchId] of ids.entries()) yield toRow({ id: batchId, json: texts.at(at) });
  }
  return { settings, count: ids.length, rows, spoilt, lostCount };
}

export function readSnapshot(setup: Setup, id: number): Promise<Contents> {
  return withSnapshots(setup, (db) => contentsOf(setup, db, id));
}
