import type { Batch, Container, Packaging } from './batch';
import type { Display } from './display';
import type { Settings } from './settings';
import { SUGAR_NAMES } from './sugars';
import type { Unit } from './units';
import { CONTAINER_NAMES, listed, PRIMING_NAMES } from './words';

/** Containers of one kind and size. The docket's own fields describe the first, which has no id. */
export type Package = Omit<Packaging, 'packagedAt' | 'readyOn' | 'notes'> & { id?: string };

export function packagesOf({ packaging, packages }: Batch): Package[] {
  return packaging ? [packaging, ...(packages ?? [])] : [];
}

/** Bottles and cans hold a drink each, so they are sized, primed and labelled one by one. */
export const isSmall = (container: Container | null): boolean =>
  container === 'bottles' || container === 'cans';

export function sizeUnitOf(container: Container | null, { volumeUnit }: Settings): Unit {
  if (!isSmall(container)) return volumeUnit;
  return volumeUnit === 'usGal' ? 'flOz' : 'mL';
}

/** "500 mL", "19 L". */
export function sizeText(pack: Package, display: Display): string | null {
  const { container, sizeL, sizeTyped } = pack;
  return sizeL ? display.amount(sizeL, sizeUnitOf(container, display.settings), sizeTyped) : null;
}

/** "Bottles × 40, 500 mL". */
export function packageText(pack: Package, display: Display): string | null {
  const containers = listed(' × ', pack.container && CONTAINER_NAMES[pack.container], pack.count);
  return listed(', ', containers, sizeText(pack, display)) || null;
}

/** "Corn sugar, 129 g". */
export function primingText(pack: Package, display: Display): string | null {
  const { priming, sugar } = pack;
  if (priming && priming !== 'sugar') return PRIMING_NAMES[priming];
  const method = sugar ? SUGAR_NAMES[sugar] : priming && PRIMING_NAMES[priming];
  return listed(', ', method, display.priming(pack)) || null;
}
