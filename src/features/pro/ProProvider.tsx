import { createContext, type ReactNode, useContext, useEffect, useMemo, useState } from 'react';

import { momentAt } from '@/domain/time';
import { loadEntitlement, saveEntitlement } from '@/platform/purchases/entitlement';
import { createPurchaseService } from '@/platform/purchases/service';
import type { PurchaseService } from '@/platform/purchases/types';

interface Pro {
  /** Null for the instant in which the saved entitlement is read. */
  isPro: boolean | null;
  /** Starts the billing code on first use, so that launch does not pay for it. */
  store(): PurchaseService;
}

const ProContext = createContext<Pro | null>(null);

function storeOnDemand(onGrant: () => void): Pro['store'] {
  let service: PurchaseService | undefined;
  return () =>
    (service ??= createPurchaseService(async (source) => {
      // What was paid for unlocks now, even if the phone cannot save it.
      onGrant();
      const saved = await loadEntitlement();
      await saveEntitlement({ source, ...saved, pro: true, verifiedAt: momentAt(Date.now()) });
    }));
}

/** Holds the tier. It only ever rises: no error, timeout or empty reply takes Pro away. */
export function ProProvider({ children }: { children: ReactNode }): ReactNode {
  const [isPro, setIsPro] = useState<boolean | null>(null);
  const [store] = useState(() => storeOnDemand(() => setIsPro(true)));

  useEffect(() => {
    loadEntitlement().then((saved) => setIsPro((granted) => granted || saved?.pro === true));
  }, []);

  const pro = useMemo(() => ({ isPro, store }), [isPro, store]);
  return <ProContext value={pro}>{children}</ProContext>;
}

export function usePro(): Pro {
  const pro = useContext(ProContext);
  if (!pro) throw new Error('usePro needs a ProProvider above it');
  return pro;
}
