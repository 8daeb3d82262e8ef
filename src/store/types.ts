import type { Batch, Stage } from '@/domain/batch';
import type { BatchChange } from '@/domain/changes';
import type { Edit } from '@/domain/edits';
import type { Conflict, Side } from '@/domain/merge/types';
import type { Progress } from '@/domain/progress';
import type { Settings } from '@/domain/settings';
import type { Summary } from '@/domain/summary';
import type { Day, Moment } from '@/domain/time';
import type { Backup } from '@/formats/backup/read';

import type { Agenda, AgendaQuery } from './agenda';
import type { Listener } from './changes';

export type BoardSort = 'newest' | 'name' | 'stage';
export type FigureColumn = 'name' | 'og' | 'fg' | 'abv' | 'attenuation' | 'days';

/** Each field that is given must match. */
export interface Narrowing {
  /** Every word must be somewhere in the batch's text, whatever its case or accents. */
  search?: string;
  /** Of the brew date. */
  year?: number;
  style?: string;
  yeast?: string;
}

/** What a list can be narrowed by. */
export type Facets = { [Key in 'year' | 'style' | 'yeast']: NonNullable<Narrowing[Key]>[] };

/** Of the batches that have a brew date or an OG. A mean leaves out those without the figure. */
export interface Totals {
  batches: number;
  volumeL: number | null;
  abv: number | null;
  attenuation: number | null;
}

/** A batch, as far as telling it from the others goes. */
export interface IndexLine {
  id: string;
  name: string;
  brewDate: Day | null;
  /** The `source` of each of its origins. */
  sources: string[];
}

export interface ListQuery extends Narrowing {
  /** `active` is every stage but archived. `readyBy` is what is in the cellar and ready that day. */
  stage: Stage | 'active' | 'all' | { readyBy: Day };
  /** A batch without the figure sorts last in either direction. */
  sort: BoardSort | { column: FigureColumn; descending: boolean; today: Day };
}

/** What went into an export. */
export interface Covered {
  batchCount: number;
  readingCount: number;
  /** The names of the damaged batches that had to be left out. */
  damaged: string[];
}

/** A backup, which Restore's reader has read back. */
export interface BackupFile extends Covered {
  pieces: Uint8Array[];
  /** Of the log that it holds. */
  revision: number;
}

/** Replace all, or Merge with the brewer's choice for the values that differ. */
export type RestoreMode = 'replace' | 'keepPhones' | 'takeBackups';

/** What each way of restoring would do. */
export interface RestorePreview {
  replace: BatchChange[];
  /** By whose values win. An obstacle is a batch that stays as it is, since it cannot be merged. */
  merge: Record<Side, { changes: BatchChange[]; obstacles: { name: string; reason: string }[] }>;
  /** The first 10,000, each with its batch's name. */
  conflicts: { name: string; conflict: Conflict }[];
  conflictCount: number;
}

export type SnapshotReason =
  'daily' | 'migration' | 'restore' | 'import' | 'goBack' | 'salvaged' | 'rescued';

export interface Snapshots {
  /** Newest first. Those that hold one and the same log are listed once. */
  list: Snapshot[];
  /** When their file was found damaged, if it was since they were last cleared. */
  repairedAt: Moment | null;
}

export interface SnapshotView {
  batches: { id: string; name: string; stage: Stage; readingCount: number }[];
  /** What going back would do to the log. */
  changes: BatchChange[];
  /** How many of its batches are damaged, and so not among `batches`. */
  lostCount: number;
}

export interface Snapshot {
  id: number;
  takenAt: Moment;
  reason: SnapshotReason;
  batchCount: number;
  /** It may be the only copy of work that was replaced, so it stays until it is cleared. */
  isHeld: boolean;
}

export interface ExportStatus {
  /** Goes up with every change to the batches or the settings. */
  revision: number;
  exportedAt: Moment | null;
  /** True after 30 days with changes that no backup holds, until it is dismissed for 30 more. */
  needsReminder: boolean;
}

/** An edit of another batch, which is saved with a new one or not at all. */
export interface Alongside {
  id: string;
  edit: Edit;
}

/** The brewer's log. Every write has committed, or changed nothing, when its promise settles. */
export interface Log {
  /** Hears of each change once it is committed, before its write settles. Gives the way to stop. */
  onChange(listener: Listener): () => void;

  list(query: ListQuery, page: { offset: number; limit: number }): Promise<Summary[]>;
  countByStage(): Promise<Record<Stage, number>>;
  countReady(today: Day): Promise<number>;
  totals(narrowing: Narrowing): Promise<Totals>;
  facet<Facet extends keyof Facets>(facet: Facet): Promise<Facets[Facet]>;
  index(): Promise<IndexLine[]>;
  agenda(query: AgendaQuery): Promise<Agenda>;
  /** Null for a batch that is deleted or never was. Rejects for a damaged one. */
  get(id: string): Promise<Batch | null>;
  add(batch: Batch, alongside?: Alongside): Promise<void>;
  /** Applies the edit to the stored batch, sets `updatedAt`, checks the result and commits it. */
  update(id: string, edit: Edit): Promise<Batch>;
  /**
   * Does all of a save but the write, so that these batches save sooner, as does any first one.
   * Gives the characters of JSON that it holds for as long as they live.
   */
  prepareToSave(batches: Batch[]): Promise<number>;
  /** Hides the batch until it is undeleted or purged. */
  delete(id: string): Promise<void>;
  undelete(id: string): Promise<void>;
  /** Erases the batches deleted at least `UNDO_MS` ago. */
  purge(): Promise<void>;
  settings(): Promise<Settings>;
  changeSettings(change: Partial<Settings>): Promise<Settings>;

  /** Visits every batch in the order of adding, or the chosen ones, holding few at a time. */
  eachBatch(
    ids: string[] | undefined,
    visit: (batch: Batch) => unknown,
    progress?: Progress,
  ): Promise<Covered>;
  /** The same batches, all at once. Damaged ones are left out and named. */
  readAll(ids?: string[], progress?: Progress): Promise<{ batches: Batch[]; damaged: string[] }>;
  exportBackup(progress?: Progress): Promise<BackupFile>;
  /** Call it once a backup is known to be saved outside the app. With the backup's `revision`, later changes still count as not backed up. */
  markExported(revision?: number): Promise<void>;
  exportStatus(): Promise<ExportStatus>;
  dismissReminder(): Promise<void>;

  // These four are one transaction each, after a snapshot. `goBack` to that snapshot undoes them.
  /** Adds each batch, or puts it in the place of the one with its id. */
  import(batches: Batch[], progress?: Progress, file?: { isOurs?: boolean }): Promise<Snapshot>;
  restore(backup: Backup, mode: RestoreMode, progress?: Progress): Promise<Snapshot>;
  goBack(snapshotId: number, progress?: Progress): Promise<Snapshot>;
  /** Puts one batch of a snapshot in the place of the log's copy, or adds it. */
  bringBack(snapshotId: number, batchId: string): Promise<Snapshot>;

  previewRestore(backup: Backup, progress?: Progress): Promise<RestorePreview>;

  snapshots(): Promise<Snapshots>;
  viewSnapshot(id: number, progress?: Progress): Promise<SnapshotView>;
  /** Does nothing if today has one, or if nothing has changed since the last snapshot. */
  takeDailySnapshot(): Promise<void>;
  removeSnapshot(id: number): Promise<void>;
  /** Also erases every trace of deleted batches from the log's file, and the files set aside. */
  clearSnapshots(): Promise<void>;
  close(): Promise<void>;
}
