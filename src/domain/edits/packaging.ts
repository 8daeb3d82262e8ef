import type { Batch, Env, Packaging } from '../batch';
import { oneFrom, type Stock, type Taking } from '../cellar';

import type { Edit } from './edit';
import { advanced, restaged } from './stage';

/** What was taken from a package goes with it. */
export const savePackaging =
  (packaging: Packaging, packages?: Batch['packages']): Edit =>
  (batch) => {
    const docket = advanced({ ...batch, packaging });
    if (!packages || (packages.length === 0 && !batch.packages)) return docket;
    const isOnDocket = ({ packageId }: Taking): boolean =>
      !packageId || packages.some(({ id }) => id === packageId);
    return { ...docket, packages, takings: batch.takings?.filter(isOnDocket) };
  };

export const removePackaging: Edit = (batch) =>
  restaged({ ...batch, packaging: null, packages: undefined, takings: undefined });

export const take =
  (takings: Taking[]): Edit =>
  (batch) => ({ ...batch, takings: [...(batch.takings ?? []), ...takings] });

export const putBack =
  (takings: Taking[]): Edit =>
  (batch) => ({
    ...batch,
    takings: batch.takings?.filter((held) => !takings.some(({ id }) => id === held.id)),
  });

/** Makes what was taken agree with a count of the shelf, and keeps the oldest records. */
export function recount(stock: Stock, left: number, env: Env): Edit {
  let unexplained = (stock.total ?? 0) - left;
  const kept: Taking[] = [];
  for (const taking of stock.takings) {
    const count = taking.isLast ? 0 : Math.min(taking.count, unexplained);
    if (count > 0) kept.push({ ...taking, count });
    unexplained -= count;
  }
  if (unexplained > 0) kept.push({ ...oneFrom(stock, env), count: unexplained });
  return (batch) => take(kept)(putBack(stock.takings)(batch));
}
