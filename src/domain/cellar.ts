import type { Batch, Env } from './batch';
import { type Package, packagesOf } from './packages';
import { counted } from './words';

export type Taking = NonNullable<Batch['takings']>[number];

/** What is left of one package. Where the docket gives no count, only Finished empties it. */
export interface Stock {
  pack: Package;
  takings: Taking[];
  total: number | null;
  left: number | null;
  isFinished: boolean;
}

/** What a packaged batch has in the cellar. Plain data, since it is stored in the summary. */
export interface Cellar {
  /** Of the counted bottles, cans and the like. Kegs are apart, since one is not a drink. */
  total: number | null;
  left: number | null;
  kegsLeft: number;
  /** It then no longer counts as ready to drink. */
  isFinished: boolean;
}

const sum = (counts: (number | null)[]): number =>
  counts.reduce<number>((total, count) => total + (count ?? 0), 0);

export const isKeg = ({ pack }: Stock): boolean => pack.container === 'keg';

export function stocksOf(batch: Batch): Stock[] {
  return packagesOf(batch).map((pack) => {
    const takings =
      batch.takings?.filter(({ packageId }) => (packageId ?? undefined) === pack.id) ?? [];
    const total = pack.count || (pack.container === 'keg' ? 1 : null);
    const taken = sum(takings.map(({ count }) => count));
    const isFinished = takings.some(({ isLast }) => isLast) || (!!total && taken >= total);
    return { pack, takings, total, left: total && (isFinished ? 0 : total - taken), isFinished };
  });
}

export function cellarOf(batch: Batch): Cellar | null {
  if (!batch.packaging) return null;
  const stocks = stocksOf(batch);
  const drinks = stocks.filter((stock) => !isKeg(stock));
  const total = sum(drinks.map((stock) => stock.total)) || null;
  return {
    total,
    left: total && sum(drinks.map((stock) => stock.left)),
    kegsLeft: sum(stocks.filter(isKeg).map((stock) => stock.left)),
    isFinished: stocks.every((stock) => stock.isFinished),
  };
}

/** "18 of 40 left", "6 of 12 left, and 1 keg", "Finished". Null where nothing was counted. */
export function cellarText({ total, left, kegsLeft, isFinished }: Cellar): string | null {
  if (isFinished) return 'Finished';
  const kegs = kegsLeft > 0 ? counted(kegsLeft, 'keg') : null;
  if (!left) return kegs && `${kegs} left`;
  return `${left} of ${total} left${kegs ? `, and ${kegs}` : ''}`;
}

export function stockText({ total, left, isFinished }: Stock): string {
  if (isFinished) return 'Finished';
  return total && total > 1 ? `${left} of ${total} left` : 'In the cellar';
}

export function oneFrom({ pack }: Stock, env: Env): Taking {
  const { id: packageId, batchId } = pack;
  return { id: env.newId(), batchId, packageId, takenAt: env.now(), count: 1 };
}

export function restOf(stock: Stock, env: Env): Taking {
  return { ...oneFrom(stock, env), count: stock.left ?? 0, isLast: true };
}
