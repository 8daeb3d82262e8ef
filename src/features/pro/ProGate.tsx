import type { ReactNode } from 'react';

import { Paywall } from './Paywall';
import { usePro } from './ProProvider';

/** Shows the paywall in a Pro screen's place, so a link meets it too and buying lands here. */
export function ProGate({ children }: { children: ReactNode }): ReactNode {
  const { isPro } = usePro();
  if (isPro === null) return null;
  return isPro ? children : <Paywall />;
}
