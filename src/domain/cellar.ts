import type { Batch } from './batch';

/** What a packaged batch has in the cellar. Plain data, since it is stored in the summary. */
export interface Cellar {
  total: number | null;
  left: number | null;
  /** It then no longer counts as ready to drink. */
  isFinished: boolean;
}

export function cellarOf({ packaging, packages, takings }: Batch): Cellar | null {
  if (!packaging) return null;
  const sum = (records: { count?: number | null }[]): number =>
    records.reduce((total, { count }) => total + (count ?? 0), 0);
  const total = sum([packaging, ...(packages ?? [])]) || null;
  const left = total && Math.max(0, total - sum(takings ?? []));
  return { total, left, isFinished: left === 0 };
}
