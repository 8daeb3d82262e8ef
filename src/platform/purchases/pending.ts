import { DAY_MS } from '@/domain/time';

import { storage } from '../storage';

const KEY = 'purchase-pending-at';

/** The App Store says nothing when a request is declined, and lets one lapse after a day. */
export function loadIsPending(): Promise<boolean> {
  return storage.getItem(KEY).then(
    (notedAt) => Date.now() - Number(notedAt) < DAY_MS,
    () => false,
  );
}

export function saveIsPending(isPending: boolean): void {
  // Only a line on the paywall depends on it.
  storage.setItem(KEY, String(isPending ? Date.now() : 0)).catch(() => {});
}
