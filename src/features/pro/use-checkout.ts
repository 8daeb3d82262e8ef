import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import { PRO_PRODUCT_ID } from '@/platform/purchases/product';
import type { PurchaseResult } from '@/platform/purchases/types';
import { useAction } from '@/ui/use-action';

import { usePro } from './ProProvider';

export interface Outcome {
  text: string;
  isProblem: boolean;
}

export const UNREACHABLE: Outcome = { text: 'Store not reachable, try later', isProblem: true };

type Result = PurchaseResult | 'notOwned' | 'notSignedIn';

const PENDING: Outcome = {
  text: 'Your purchase is pending. Pro unlocks by itself once the store confirms it.',
  isProblem: false,
};

const OUTCOMES: Record<Result, Outcome | null> = {
  success: null,
  cancelled: null,
  failed: { text: 'The purchase did not go through. You can try again.', isProblem: true },
  // Said for as long as it is true, and not only after the tap.
  pending: null,
  notOwned: { text: 'This store account has no purchase of Pro.', isProblem: false },
  notSignedIn: {
    text: 'This phone knows of no purchase of Pro. To ask the App Store, try again and sign in.',
    isProblem: false,
  },
};

type Action = 'buy' | 'restore';

interface Checkout {
  start(action: Action): void;
  busyWith: Action | null;
  outcome: Outcome | null;
}

export function useProduct(): UseQueryResult<{ price: string; charges: boolean }> {
  const { store } = usePro();
  return useQuery({
    queryKey: ['store', 'product'],
    queryFn: () => store().fetchProduct(),
    gcTime: 0,
  });
}

/** Buy and Restore purchase, one at a time, and what to say afterwards. */
export function useCheckout(): Checkout {
  const { store, isPro, isPending, notePending } = usePro();
  const [last, setLast] = useState<{ action: Action; result?: Result }>();
  const restore = async (): Promise<Result> => {
    const owned = await store().restorePurchases();
    if (!owned) return 'notSignedIn';
    return owned.includes(PRO_PRODUCT_ID) ? 'success' : 'notOwned';
  };
  const { run, isBusy, failure } = useAction(async (action: Action) => {
    setLast({ action });
    const result = await (action === 'buy' ? store().purchase() : restore());
    if (result === 'pending') notePending(true);
    setLast({ action, result });
  });

  let outcome = last?.result ? OUTCOMES[last.result] : null;
  if (isPending && !outcome?.isProblem) outcome = PENDING;
  if (failure !== null) outcome = UNREACHABLE;
  return {
    start: run,
    busyWith: isBusy && last ? last.action : null,
    outcome: isPro ? null : outcome,
  };
}
