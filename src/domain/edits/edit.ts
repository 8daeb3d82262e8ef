import type { Batch } from '../batch';

/** Turns a batch into the next batch, without changing it in place. */
export type Edit = (batch: Batch) => Batch;

/** How long a stamp, a delete or an import can be undone. */
export const UNDO_MS = 10_000;
