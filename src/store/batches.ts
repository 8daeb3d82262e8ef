import type { Batch, Env } from '@/domain/batch';
import { type Edit, UNDO_MS } from '@/domain/edits/edit';
import { Refusal } from '@/domain/refusal';
import { instantOf, MINUTE_MS } from '@/domain/time';

import { batchIn, checkedRowOf, type Row, rowsById, writeRows } from './rows';
import { type Database, numberFrom, transaction } from './sql';
import { noteChange } from './state';
import type { Alongside } from './types';

const MOST_IN_HAND = 8;

const GONE = 'This batch is no longer in the log.';
const DAMAGED =
  'This batch is damaged and cannot be read. The others are safe, and a snapshot in Settings may hold a sound copy.';

/** Reads and writes one batch at a time. */
export class Batches {
  /** The last few, as they are on the disk, so that an edit need not read and check one again. */
  private readonly inHand = new Map<string, Batch>();

  constructor(
    private readonly db: Database,
    private readonly env: Env,
  ) {}

  /** Call it before anything else writes batches. */
  forget(): void {
    this.inHand.clear();
  }

  async get(id: string): Promise<Batch | null> {
    const held = this.inHand.get(id);
    if (held) return held;
    const sql = 'SELECT id, json FROM batches WHERE id = ? AND deleted_at IS NULL';
    const [row] = await this.db.query<Row>(sql, [id]);
    if (!row) return null;
    const batch = batchIn(row);
    if (!batch) throw new Refusal(DAMAGED);
    this.hold(batch);
    return batch;
  }

  /** Gives the batches as they now stand, the new one first. */
  async add(batch: Batch, alongside?: Alongside): Promise<Batch[]> {
    if (await numberFrom(this.db, 'SELECT 1 FROM batches WHERE id = ?', [batch.id])) {
      throw new Refusal('This batch is already in the log.');
    }
    return this.save(
      batch,
      ...(alongside ? [await this.edited(alongside.id, alongside.edit)] : []),
    );
  }

  async update(id: string, edit: Edit): Promise<Batch> {
    const batch = await this.edited(id, edit);
    await this.save(batch);
    return batch;
  }

  delete(id: string): Promise<null> {
    const { db } = this;
    const now = this.env.now();
    this.forget();
    return transaction(db, async () => {
      await db.query('UPDATE batches SET deleted_at = ? WHERE id = ?', [instantOf(now), id]);
      await db.query('DELETE FROM summaries WHERE id = ?', [id]);
      await noteChange(db, now);
      return null;
    });
  }

  async undelete(id: string): Promise<Batch | null> {
    const row = (await rowsById(this.db, [id])).get(id);
    if (!row) throw new Refusal(GONE);
    const batch = batchIn(row);
    await writeRows(this.db, [{ ...row, batch }], this.env.now());
    return batch;
  }

  /** A delete that lies in the future was made under a wrong clock, and its Undo is long over. */
  async purge(): Promise<void> {
    const now = instantOf(this.env.now());
    await this.db.query(
      'DELETE FROM batches WHERE deleted_at NOT NULL AND deleted_at NOT BETWEEN ? AND ?',
      [now - UNDO_MS + 1, now + MINUTE_MS],
    );
  }

  /** Writes the file anew, since SQLite leaves what was deleted or changed in its spare room. */
  async erase(): Promise<void> {
    await this.db.exec('DELETE FROM batches WHERE deleted_at NOT NULL; VACUUM');
  }

  private async edited(id: string, edit: Edit): Promise<Batch> {
    const stored = await this.get(id);
    if (!stored) throw new Refusal(GONE);
    return { ...edit(stored), id, updatedAt: this.env.now() };
  }

  private async save(...batches: Batch[]): Promise<Batch[]> {
    const rows = batches.map((batch) => checkedRowOf(batch));
    for (const { id } of batches) this.inHand.delete(id);
    await writeRows(this.db, rows, this.env.now());
    for (const batch of batches) this.hold(batch);
    return batches;
  }

  private hold(batch: Batch): void {
    const [oldest] = this.inHand.set(batch.id, batch).keys();
    if (this.inHand.size > MOST_IN_HAND) this.inHand.delete(oldest!);
  }
}
