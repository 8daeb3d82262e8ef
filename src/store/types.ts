import type { Batch, Stage } from '@/domain/batch';
import type { Edit } from '@/domain/edits';
import type { Progress } from '@/domain/progress';
import type { Settings } from '@/domain/settings';
import type { Summary } from '@/domain/summary';
import type { Day, Moment } from '@/domain/time';
import type { Backup } from '@/formats/backup/read';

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

/** Of the batches that have a brew date. A mean leaves out those without the figure. */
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
  /** It may be the only copy of work that was replaced, so it stays until it is cleared. */
  isHeld: boolean;
}

export interface ExportStatus {
  exportedAt: Moment | null;
  /** True after 30 days with changes that no backup holds, until it is dismissed for 30 more. */
  needsReminder: boolean;
}

/** The brewer's log. Every write has committed, or changed nothing, when its promise settles. */
export interface Log {
  /** Hears of each change once it is committed, before its write settles. Gives the way to stop. */
  onChange(listener: Listener): () => void;

  list(query: ListQuery, page: { offset: number; limit: number }): Promise<Summary[]>;
  countByStage(): Promise<Record<Stage, number>>;
  countReady(today: Day): Promise<number>;
  totals(narrowing: Narrowing): Promise<Totals>;
  facets(): Promise<Facets>;
  index(): Promise<IndexLine[]>;
  agenda(today: Day): Promise<Summary[]>;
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
  /** Call it once a backup is known to be saved outside the app. */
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
