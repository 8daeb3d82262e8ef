import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useRef } from 'react';

import { PRO_PRODUCT_ID } from '@/platform/purchases/product';
import type { PurchaseResult } from '@/platform/purchases/types';

import { usePro } from './ProProvider';

export interface Outcome {
  text: string;
  isProblem: boolean;
}

export const UNREACHABLE: Outcome = { text: 'Store not reachable, try later', isProblem: true };

const OUTCOMES: Record<PurchaseResult | 'notOwned' | 'unreachable', Outcome | null> = {
  success: null,
  cancelled: null,
  failed: { text: 'The purchase did not go through. You can try again.', isProblem: true },
  pending: {
    text: 'Your purchase is pending. Pro unlocks by itself once the store confirms it.',
    isProblem: false,
  },
  notOwned: { text: 'This store account has no purchase of Pro.', isProblem: false },
  unreachable: UNREACHABLE,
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
    networkMode: 'always',
    retry: false,
    gcTime: 0,
  });
}

/** Buy and Restore purchase, one at a time, and what to say afterwards. */
export function useCheckout(): Checkout {
  const { store } = usePro();
  const isRunning = useRef(false);
  const { mutate, isPending, variables, data, isError } = useMutation({
    networkMode: 'always',
    async mutationFn(action: Action) {
      if (action === 'buy') return store().purchase();
      const owned = await store().restorePurchases();
      return owned.includes(PRO_PRODUCT_ID) ? 'success' : 'notOwned';
    },
    onSettled() {
      isRunning.current = false;
    },
  });

  const result = isError ? 'unreachable' : data;
  return {
    start(action) {
      if (isRunning.current) return;
      isRunning.current = true;
      mutate(action);
    },
    busyWith: isPending ? variables : null,
    outcome: result ? OUTCOMES[result] : null,
  };
}
