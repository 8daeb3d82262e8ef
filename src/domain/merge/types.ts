import type { Fields, Kind } from '../records/kind';

export type Side = 'phone' | 'file';
export type Both<T> = Record<Side, T>;

export const otherSide = (side: Side): Side => (side === 'phone' ? 'file' : 'phone');

/** A value or a marker that both sides hold, and in which they differ. */
export interface Conflict extends Both<Fields> {
  kind: Kind;
  field: string;
  /** For a marker that is on two different records. `phone` and `file` are then those records. */
  marker?: string;
}

/** One merge under way. */
export interface Merging {
  winner: Side;
  conflicts: Conflict[];
}
