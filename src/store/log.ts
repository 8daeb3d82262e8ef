import type { Batch } from '@/domain/batch';
import { UNDO_MS } from '@/domain/edits';
import { NO_PROGRESS } from '@/domain/progress';
import { messageOf, Refusal } from '@/domain/refusal';
import { instantOf } from '@/domain/time';

import { agendaOn } from './agenda';
import { importBatches, planRestore, restoreBackup } from './bulk';
import type { Change, Listener } from './changes';
import { exportBackup, readAll } from './export';
import {
  countByStage,
  countReady,
  facetsOf,
  indexOf,
  isEmpty,
  listSummaries,
  totalsOf,
} from './lists';
import { upgraderFor } from './migrate';
import { batchIn, checkedRowOf, mapRows, REMOVE_ALL, type Row, writeAll, writeRows } from './rows';
import type { Setup } from './setup';
import {
  clearSnapshots,
  listSnapshots,
  readSnapshot,
  takeSnapshot,
  takeSnapshotIfDue,
} from './snapshots';
import { type Database, numberFrom, transaction } from './sql';
import {
  dismissReminder,
  exportStatus,
  markExported,
  noteChange,
  readSettings,
  writeSettings,
} from './state';
import { removeSummaries } from './summaries';
import { isDamage, notSaved, Trouble } from './trouble';
import type { Log, Snapshot, SnapshotReason } from './types';

/** Hears of what the app has to act on. */
export interface Watcher {
  /** The file proved damaged after it had opened. */
  onTrouble?(trouble: Trouble): void;
}

const GONE = 'This batch is no longer in the log.';

async function getBatch(db: Database, id: string): Promise<Batch | null> {
  const [batch] = await mapRows(db, [id], (row) => batchIn(row));
  if (batch !== null) return batch ?? null;
  throw new Refusal(
    'This batch is damaged and cannot be read. The others are safe, and a snapshot in Settings may hold a sound copy.',
  );
}

/** The log on an open connection. One queue orders all work, so no two transactions ever mix. */
export function logOn(db: Database, setup: Setup, watcher: Watcher): Log {
  const { env, firstSettings } = setup;
  let last: Promise<unknown> = Promise.resolve();

  function queued<T>(work: () => Promise<T>): Promise<T> {
    const result = last.then(work);
    last = result.catch((error: unknown) => {
      if (isDamage(error)) watcher.onTrouble?.(new Trouble('damaged', messageOf(error)));
    });
    return result;
  }

  const listeners = new Set<Listener>();

  /** Queues a write, and announces what it has committed. */
  async function write<T>(work: () => Promise<T>, changesOf: (result: T) => Change | Change[]) {
    const result = await queued(work).catch((error: unknown) => {
      throw notSaved(error);
    });
    for (const change of [changesOf(result)].flat()) {
      for (const listener of [...listeners]) listener(change);
    }
    return result;
  }

  const commitChange = <T>(work: () => Promise<T>): Promise<T> =>
    transaction(db, async () => {
      const result = await work();
      await noteChange(db, env.now());
      return result;
    });

  /** `work` gives the batch as it now stands, or null. */
  const changeBatch = <T extends Batch | null>(id: string, work: () => Promise<T>): Promise<T> =>
    write(
      () => commitChange(work),
      (batch) => ({ of: 'batch', id, batch }),
    );

  const noteBackups = (work: () => Promise<void>): Promise<void> =>
    write(work, () => ({ of: 'backups' }));

  const wholesale = (
    reason: SnapshotReason,
    work: () => Promise<void>,
    spare?: number,
  ): Promise<Snapshot> =>
    write(
      async () => {
        const snapshot = await takeSnapshot(setup, db, reason, spare);
        await commitChange(work);
        return snapshot;
      },
      () => ({ of: 'log' }),
    );

  return {
    onChange(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    list: (query, page) => queued(() => listSummaries(db, query, page)),
    countByStage: () => queued(() => countByStage(db)),
    countReady: (today) => queued(() => countReady(db, today)),
    totals: (narrowing) => queued(() => totalsOf(db, narrowing)),
    facets: () => queued(() => facetsOf(db)),
    index: () => queued(() => indexOf(db)),
    agenda: (today) => queued(() => agendaOn(db, today)),
    get: (id) => queued(() => getBatch(db, id)),

    add: (batch) =>
      changeBatch(batch.id, async () => {
        if (await numberFrom(db, 'SELECT 1 FROM batches WHERE id = ?', [batch.id])) {
          throw new Refusal('This batch is already in the log.');
        }
        await writeRows(db, [checkedRowOf(batch)]);
        return batch;
      }).then(() => {}),

    update: (id, edit) =>
      changeBatch(id, async () => {
        const stored = await getBatch(db, id);
        if (!stored) throw new Refusal(GONE);
        const batch = { ...edit(stored), id, updatedAt: env.now() };
        await writeRows(db, [checkedRowOf(batch)]);
        return batch;
      }),

    delete: (id) =>
      changeBatch(id, async () => {
        const values = [instantOf(env.now()), id];
        await db.query('UPDATE batches SET deleted_at = ? WHERE id = ?', values);
        await removeSummaries(db, [id]);
        return null;
      }).then(() => {}),

    undelete: (id) =>
      changeBatch(id, async () => {
        const [row] = await db.query<Row>('SELECT id, json FROM batches WHERE id = ?', [id]);
        if (!row) throw new Refusal(GONE);
        const batch = batchIn(row);
        await writeRows(db, [{ ...row, batch }]);
        return batch;
      }).then(() => {}),

    purge: () =>
      write(
        async () => {
          const latest = instantOf(env.now()) - UNDO_MS;
          await db.query('DELETE FROM batches WHERE deleted_at <= ?', [latest]);
        },
        () => [],
      ),

    settings: () => queued(() => readSettings(db, firstSettings)),
    changeSettings: (changed) =>
      write(
        async () => {
          const settings = { ...(await readSettings(db, firstSettings)), ...changed };
          await writeSettings(db, settings);
          return settings;
        },
        (settings) => ({ of: 'settings', settings }),
      ),

    readAll: (ids, progress = NO_PROGRESS) => queued(() => readAll(db, ids, progress)),
    exportBackup: (progress = NO_PROGRESS) => queued(() => exportBackup(setup, db, progress)),
    markExported: () => noteBackups(() => markExported(db, env.now())),
    exportStatus: () => queued(() => exportStatus(db, env.now())),
    dismissReminder: () => noteBackups(() => dismissReminder(db, env.now())),

    import: (batches, progress = NO_PROGRESS) =>
      wholesale('import', () => importBatches(db, batches, progress)),
    restore: (backup, mode, progress = NO_PROGRESS) =>
      wholesale('restore', () => restoreBackup(setup, db, { backup, mode }, progress)),
    previewRestore: (backup, progress = NO_PROGRESS) =>
      queued(async () => (await planRestore(db, backup, progress)).preview),

    goBack(snapshotId, progress = NO_PROGRESS) {
      const putBack = async (): Promise<void> => {
        const contents = await readSnapshot(setup, snapshotId);
        const { settings, toRow } = upgraderFor(setup, contents);
        await db.exec(REMOVE_ALL);
        await writeAll(db, contents.rows, toRow, progress);
        await writeSettings(db, settings);
      };
      return wholesale('goBack', putBack, snapshotId);
    },

    snapshots: () => queued(() => listSnapshots(setup)),
    takeDailySnapshot: () =>
      noteBackups(async () => {
        if (!(await isEmpty(db))) await takeSnapshotIfDue(setup, db, 'daily');
      }),
    clearSnapshots: () => noteBackups(() => clearSnapshots(setup)),
    close: () => queued(() => db.close()),
  };
}
