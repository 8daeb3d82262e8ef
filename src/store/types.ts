import type { Batch, Stage } from '@/domain/batch';
import type { Edit } from '@/domain/edits';
import type { Settings } from '@/domain/settings';
import type { Summary } from '@/domain/summary';
import type { Day } from '@/domain/time';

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

/** How long a deleted batch can be brought back. */
export const UNDO_DELETE_MS = 10_000;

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
  /** Erases the batches deleted at least `UNDO_DELETE_MS` ago. */
  purge(): Promise<void>;
  settings(): Promise<Settings>;
  changeSettings(change: Partial<Settings>): Promise<Settings>;
}
