import type { Batch, Stage } from '@/domain/batch';
import type { Edit } from '@/domain/edits';
import type { Progress } from '@/domain/progress';
import type { Settings } from '@/domain/settings';
import type { Summary } from '@/domain/summary';
import type { Day, Moment } from '@/domain/time';
import type { Backup } from '@/formats/backup/read';

export type BoardSort = 'newest' | 'name' | 'stage';
export type FigureColumn = 'name' | 'og' | 'fg' | 'abv' | 'attenuation' | 'days';

export interface ListQuery {
  /** `active` is every stage but archived. */
  stage: Stage | 'active' | 'all';
  /** Every word must be in the name, style or notes, whatever its case or accents. */
  search?: string;
  /** A batch without the figure sorts last in either direction. */
  sort: BoardSort | { column: FigureColumn; descending: boolean; today: Day };
}

/** A backup's text, which Restore's reader has read back. */
export interface BackupFile {
  text: string;
  batchCount: number;
  readingCount: number;
  /** The names of the damaged batches that had to be left out. */
  damaged: string[];
}

export type RestoreMode = 'merge' | 'replace';

/** What each way of restoring would do, in batches. */
export interface RestorePreview {
  added: number;
  updated: Record<RestoreMode, number>;
  /** Only on the phone: Replace all removes them. */
  removed: number;
  newerOnPhone: number;
}

export type SnapshotReason = 'daily' | 'migration' | 'restore' | 'import' | 'goBack';

export interface Snapshot {
  id: number;
  takenAt: Moment;
  reason: SnapshotReason;
  batchCount: number;
}

export interface ExportStatus {
  exportedAt: Moment | null;
  /** True after 30 days with changes that no backup holds, until it is dismissed for 30 more. */
  needsReminder: boolean;
}

/** The brewer's log. Every write has committed, or changed nothing, when its promise settles. */
export interface Log {
  list(query: ListQuery, page: { offset: number; limit: number }): Promise<Summary[]>;
  countByStage(): Promise<Record<Stage, number>>;
  /** Null for a batch that is deleted or never was. Rejects for a damaged one. */
  get(id: string): Promise<Batch | null>;
  add(batch: Batch): Promise<void>;
  /** Applies the edit to the stored batch, sets `updatedAt`, checks the result and commits it. */
  update(id: string, edit: Edit): Promise<Batch>;
  /** Hides the batch until it is undeleted or purged. */
  delete(id: string): Promise<void>;
  undelete(id: string): Promise<void>;
  /** Erases the batches deleted at least `UNDO_MS` ago. */
  purge(): Promise<void>;
  settings(): Promise<Settings>;
  changeSettings(change: Partial<Settings>): Promise<Settings>;

  /** Every batch in the order of adding, or the chosen ones. Damaged ones are left out and named. */
  readAll(ids?: string[], progress?: Progress): Promise<{ batches: Batch[]; damaged: string[] }>;
  exportBackup(progress?: Progress): Promise<BackupFile>;
  /** Call it once a backup has been handed to the share sheet. */
  markExported(): Promise<void>;
  exportStatus(): Promise<ExportStatus>;
  dismissReminder(): Promise<void>;

  // These three are one transaction each, after a snapshot. `goBack` to that snapshot undoes them.
  /** Adds each batch, or puts it in the place of the one with its id. */
  import(batches: Batch[], progress?: Progress): Promise<Snapshot>;
  restore(backup: Backup, mode: RestoreMode, progress?: Progress): Promise<Snapshot>;
  goBack(snapshotId: number, progress?: Progress): Promise<Snapshot>;
  previewRestore(backup: Backup, progress?: Progress): Promise<RestorePreview>;

  /** Newest first. */
  snapshots(): Promise<Snapshot[]>;
  /** Does nothing if today has one, or if nothing has changed since the last snapshot. */
  takeDailySnapshot(): Promise<void>;
  clearSnapshots(): Promise<void>;
  close(): Promise<void>;
}
