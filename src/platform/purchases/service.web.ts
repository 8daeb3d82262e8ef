import { createStandIn } from './stand-in';
import type { Grant, NotePending, PurchaseService } from './types';

/** A browser has no store. The stand-in takes its options from localStorage. */
export function createPurchaseService(grant: Grant, _notePending: NotePending): PurchaseService {
  return createStandIn(grant, () => JSON.parse(localStorage.getItem('stand-in-store') ?? '{}'));
}
