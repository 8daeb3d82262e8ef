import { createContext, type ReactNode, useContext, useEffect, useMemo, useState } from 'react';

import { momentAt } from '@/domain/time';
import { loadEntitlement, saveEntitlement } from '@/platform/purchases/entitlement';
import { loadIsPending, saveIsPending } from '@/platform/purchases/pending';
import { createPurchaseService } from '@/platform/purchases/service';
import type { Grant, NotePending, PurchaseService } from '@/platform/purchases/types';

interface Pro {
  /** Null for the instant in which the saved entitlement is read. */
  isPro: boolean | null;
  /** Whether a purchase awaits payment or approval. */
  isPending: boolean;
  notePending: NotePending;
  /** Starts the billing code on first use, so that launch does not pay for it. */
  store(): PurchaseService;
}

const ProContext = createContext<Pro | null>(null);

function storeOnDemand(
  onGrant: () => void,
  onPending: NotePending,
): Pick<Pro, 'store' | 'notePending'> {
  let service: PurchaseService | undefined;
  const grant: Grant = async (source) => {
    // What was paid for unlocks now, even if the phone cannot save it.
    onGrant();
    const saved = await loadEntitlement();
    await saveEntitlement({ source, ...saved, pro: true, verifiedAt: momentAt(Date.now()) });
  };
  const notePending: NotePending = (isPending) => {
    onPending(isPending);
    saveIsPending(isPending);
  };
  return { notePending, store: () => (service ??= createPurchaseService(grant, notePending)) };
}

/** Holds the tier. It only ever rises: no error, timeout or empty reply takes Pro away. */
export function ProProvider({ children }: { children: ReactNode }): ReactNode {
  const [isPro, setIsPro] = useState<boolean | null>(null);
  const [isPending, setIsPending] = useState(false);
  const [billing] = useState(() => storeOnDemand(() => setIsPro(true), setIsPending));

  useEffect(() => {
    loadEntitlement().then((saved) => setIsPro((granted) => granted || saved?.pro === true));
    loadIsPending().then((saved) => saved && setIsPending(true));
  }, []);

  const pro = useMemo(() => ({ isPro, isPending, ...billing }), [isPro, isPending, billing]);
  return <ProContext value={pro}>{children}</ProContext>;
}

export function usePro(): Pro {
  const pro = useContext(ProContext);
  if (!pro) throw new Error('usePro needs a ProProvider above it');
  return pro;
}
