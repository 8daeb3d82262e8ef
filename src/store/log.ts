import type { Batch } from '@/domain/batch';
import { NO_PROGRESS } from '@/domain/progress';

import { readAgenda } from './agenda';
import { Batches } from './batches';
import { eachBatch, exportBackup } from './export';
import { importBatches } from './import';
import {
  countByStage,
  countReady,
  facetOf,
  indexOf,
  isEmpty,
  listSummaries,
  totalsOf,
} from './lists';
import { Queue } from './queue';
import { putBatch, restoreBackup } from './restore';
import { previewRestore } from './restore/preview';
import { listRows, prepareToWrite } from './rows';
import { LOG_FILE, type Setup } from './setup';
import { clearSnapshots, listSnapshots, removeSnapshot } from './snapshots/list';
import { readSnapshot } from './snapshots/read';
import { type Occasion, takeSnapshot, takeSnapshotIfDue } from './snapshots/take';
import { batchOf, goBackTo, viewOf } from './snapshots/use';
import { type Database, transaction } from './sql';
import {
  dismissReminder,
  exportStatus,
  markExported,
  noteChange,
  readSettings,
  writeSettings,
} from './state';
import type { Trouble } from './trouble';
import type { Log, Snapshot } from './types';

/** Hears of what the app has to act on. */
export interface Watcher {
  /** The file proved damaged after it had opened. */
  onTrouble?(trouble: Trouble): void;
}

/** The log on an open connection. */
export function logOn(db: Database, setup: Setup, watcher: Watcher): Log {
  const { env, firstSettings } = setup;
  const queue = new Queue(watcher.onTrouble);
  const batches = new Batches(db, env);

  /** `work` gives the batch as it now stands, or null. */
  const changeBatch = <T extends Batch | null>(
    id: string,
    work: () => Promise<T>,
    isNew = false,
  ): Promise<T> => queue.write(work, (batch) => ({ of: 'batch', id, batch, isNew }));
  const changeBackups = (work: () => Promise<void>): Promise<void> =>
    queue.write(work, () => ({ of: 'backups' }));
  const changeLog = <T>(work: () => Promise<T>): Promise<T> =>
    queue.write(work, () => ({ of: 'log' }));

  async function afterSnapshot(occasion: Occasion, work: () => Promise<void>): Promise<Snapshot> {
    const snapshot = await takeSnapshot(setup, db, occasion);
    batches.forget();
    await transaction(db, () => work().then(() => noteChange(db, env.now())));
    return snapshot;
  }

  return {
    onChange: (listener) => queue.listen(listener),

    list: (query, page) => queue.read(() => listSummaries(db, query, page)),
    countByStage: () => queue.read(() => countByStage(db)),
    countReady: (today) => queue.read(() => countReady(db, today)),
    totals: (narrowing) => queue.read(() => totalsOf(db, narrowing)),
    facet: (facet) => queue.read(() => facetOf(db, facet)),
    index: () => queue.read(() => indexOf(db)),
    agenda: (query) => queue.read(() => readAgenda(db, query)),

    get: (id) => queue.read(() => batches.get(id)),
    async add(batch, alongside) {
      await queue.write(
        () => batches.add(batch, alongside),
        (saved) =>
          saved.map((one) => ({ of: 'batch', id: one.id, batch: one, isNew: one === batch })),
      );
    },
    update: (id, edit) => changeBatch(id, () => batches.update(id, edit)),
    prepareToSave: (coming) => queue.read(() => prepareToWrite(db, coming)),
    delete: async (id) => void (await changeBatch(id, () => batches.delete(id))),
    undelete: async (id) => void (await changeBatch(id, () => batches.undelete(id), true)),
    purge: () =>
      queue.write(
        () => batches.purge(),
        () => [],
      ),

    settings: () => queue.read(() => readSettings(db, firstSettings)),
    changeSettings: (changed) =>
      queue.write(
        async () => writeSettings(db, { ...(await readSettings(db, firstSettings)), ...changed }),
        (settings) => ({ of: 'settings', settings }),
      ),

    eachBatch: (ids, visit, progress = NO_PROGRESS) =>
      queue.read(() => eachBatch(db, ids, visit, progress)),
    async readAll(ids, progress = NO_PROGRESS) {
      const all: Batch[] = [];
      const { damaged } = await queue.read(() =>
        eachBatch(db, ids, (one) => all.push(one), progress),
      );
      return { batches: all, damaged };
    },
    exportBackup: (progress = NO_PROGRESS) => queue.read(() => exportBackup(setup, db, progress)),
    markExported: (revision) => changeBackups(() => markExported(db, env.now(), revision)),
    exportStatus: () => queue.read(() => exportStatus(db, env.now())),
    dismissReminder: () => changeBackups(() => dismissReminder(db, env.now())),

    import: (incoming, progress = NO_PROGRESS, { isOurs } = {}) =>
      changeLog(() =>
        afterSnapshot({ reason: 'import' }, () =>
          importBatches(db, { batches: incoming, isOurs }, progress),
        ),
      ),
    previewRestore: (backup, progress = NO_PROGRESS) =>
      queue.read(() => previewRestore(db, backup.batches, progress)),
    restore: (backup, mode, progress = NO_PROGRESS) =>
      changeLog(() =>
        afterSnapshot({ reason: 'restore', isHeld: mode !== 'keepPhones' }, () =>
          restoreBackup(setup, db, { backup, mode }, progress),
        ),
      ),
    goBack: (spare, progress = NO_PROGRESS) =>
      changeLog(async () => {
        const contents = await readSnapshot(setup, spare);
        const occasion = { reason: 'goBack', isHeld: true, spare } as const;
        return afterSnapshot(occasion, () => goBackTo(db, contents, progress));
      }),
    bringBack: (spare, id) =>
      changeLog(async () => {
        const batch = batchOf(await readSnapshot(setup, spare), id);
        const isHeld = (await listRows(db, [id])).length > 0;
        return afterSnapshot({ reason: 'goBack', isHeld, spare }, () => putBatch(db, batch));
      }),

    snapshots: () => queue.read(() => listSnapshots(setup)),
    viewSnapshot: (id, progress = NO_PROGRESS) =>
      queue.read(async () => viewOf(db, await readSnapshot(setup, id), progress)),
    takeDailySnapshot: () =>
      changeBackups(async () => {
        if (!(await isEmpty(db))) await takeSnapshotIfDue(setup, db, 'daily');
      }),
    removeSnapshot: (id) => changeBackups(() => removeSnapshot(setup, id)),
    clearSnapshots: () =>
      changeBackups(async () => {
        await batches.erase();
        await clearSnapshots(setup);
        await setup.disk.eraseSetAside(LOG_FILE);
      }),
    close: () => queue.read(() => db.close()),
  };
}
