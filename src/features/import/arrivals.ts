import { useSyncExternalStore } from 'react';

let archivedCount = 0;
const listeners = new Set<() => void>();

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** Tells the board how many batches the last import put straight into the archive. */
export function setArchivedArrivals(count: number): void {
  archivedCount = count;
  for (const listener of listeners) listener();
}

export const useArchivedArrivals = (): number =>
  useSyncExternalStore(subscribe, () => archivedCount);
