import Lock from '@lucide/icons/icons/lock';
import type { ReactElement } from 'react';

import { Badge } from '@/ui/Badge';

import { usePro } from './ProProvider';

/** Marks what leads to the paywall. */
export function ProBadge(): ReactElement | null {
  return usePro().isPro ? null : <Badge label="Pro" tone="wash" icon={Lock} />;
}
