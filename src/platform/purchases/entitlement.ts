import { storage } from '../storage';

import type { Entitlement } from './types';

const KEY = 'entitlement';

/** Null too when it cannot be read: the next catch-up with the store then writes it again. */
export function loadEntitlement(): Promise<Entitlement | null> {
  return storage
    .getItem(KEY)
    .then((saved) => JSON.parse(saved ?? 'null'))
    .catch(() => null);
}

export function saveEntitlement(entitlement: Entitlement): Promise<void> {
  return storage.setItem(KEY, JSON.stringify(entitlement));
}
