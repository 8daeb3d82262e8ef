import type { Batch, Env } from '@/domain/batch';
import { type Edit, UNDO_MS } from '@/domain/edits/edit';
import { Refusal } from '@/domain/refusal';
import { instantOf, MINUTE_MS } from '@/domain/time';

import { batchIn, checkedRowOf, type Row, rowsById, writeRows } from './rows';
import { type Database, numberFrom, transaction } from './sql';
import { noteChange } from './state';
import type { Alongside } from './types';

const GONE = 'This batch is no longer in the log.';
const DAMAGED =
  'This batch is damaged and cannot be read. The others are safe, and a snapshot in Settings may hold a sound copy.';

/** Reads and writes one batch at a time. */
export class Batches {
  /** The batch in hand, as it is on the disk, so that an edit need not read and check it again. */
  private inHand: Batch | null = null;

  constructor(
    private readonly db: Database,
    private readonly env: Env,
  ) {}

  /** Call it before anything else writes batches. */
  forget(): void {
    this.inHand = null;
  }

  async get(id: string): Promise<Batch | null> {
    if (this.inHand?.id === id) return this.inHand;
    const sql = 'SELECT id, json FROM batches WHERE id = ? AND deleted_at IS NULL';
    const [row] = await this.db.query<Row>(sql, [id]);
    if (!row) return null;
    this.inHand = batchIn(row);
    if (!this.inHand) throw new Refusal(DAMAGED);
    return this.inHand;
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
    this.forget();
    await writeRows(this.db, rows, this.env.now());
    this.inHand = batches[0]!;
    return batches;
  }
}
