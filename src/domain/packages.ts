import type { Batch, Packaging } from './batch';
import type { Display } from './display';
import { SUGAR_NAMES } from './sugars';
import { CONTAINER_NAMES, PRIMING_NAMES } from './words';

/** A set of like containers. The docket's own fields describe the first, which has no id. */
export type Package = Omit<Packaging, 'packagedAt' | 'readyOn' | 'notes'> & { id?: string };

export function packagesOf({ packaging, packages }: Batch): Package[] {
  return packaging ? [packaging, ...(packages ?? [])] : [];
}

const joined = (separator: string, ...parts: unknown[]): string | null =>
  parts.filter((part) => part != null).join(separator) || null;

/** "500 mL", "19 L". */
export function sizeText({ sizeL, sizeTyped }: Package, display: Display): string | null {
  return sizeL == null ? null : display.amount(sizeL, display.settings.volumeUnit, sizeTyped);
}

/** "Bottles × 40, 500 mL". */
export function packageText(pack: Package, display: Display): string | null {
  const containers = joined(' × ', pack.container && CONTAINER_NAMES[pack.container], pack.count);
  return joined(', ', containers, sizeText(pack, display));
}

/** "Corn sugar, 129 g". */
export function primingText(pack: Package, display: Display): string | null {
  const { priming, sugar } = pack;
  if (priming && priming !== 'sugar') return PRIMING_NAMES[priming];
  const method = sugar ? SUGAR_NAMES[sugar] : priming && PRIMING_NAMES[priming];
  return joined(', ', method, display.priming(pack));
}
