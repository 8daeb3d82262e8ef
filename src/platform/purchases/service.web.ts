import { createStandIn } from './stand-in';
import type { Grant, PurchaseService } from './types';

/** A browser has no store. The stand-in takes its options from localStorage. */
export function createPurchaseService(grant: Grant): PurchaseService {
  return createStandIn(grant, () => JSON.parse(localStorage.getItem('stand-in-store') ?? '{}'));
}
