import type { Batch } from '@/domain/batch';
import {
  cellarOf,
  cellarText,
  oneFrom,
  restOf,
  type Stock,
  stocksOf,
  type Taking,
} from '@/domain/cellar';
import { putBack, take } from '@/domain/edits';
import { env } from '@/platform/env';
import { showError, showUndo } from '@/ui/toast';

import { useWrites } from '../log/queries';

export const CELLAR_TOAST = 'cellar';

type Choice = (stock: Stock) => boolean;

interface CellarWrites {
  /** From the first such package that is not empty. */
  takeOne(isChosen: Choice): void;
  finish(isChosen: Choice): void;
}

function newsOf(batch: Batch): string {
  const cellar = cellarOf(batch);
  return `${batch.name}: ${(cellar && cellarText(cellar)) ?? 'some left'}`;
}

/** The cellar's two taps, each with Undo. They go by the stored batch, so a card needs only its id. */
export function useCellar(batchId: string): CellarWrites {
  const { edit } = useWrites();

  const visit = async (takingsFrom: (stocks: Stock[]) => Taking[]): Promise<void> => {
    let takings: Taking[] = [];
    let news = '';
    await edit(batchId, (stored) => {
      takings = takingsFrom(stocksOf(stored).filter(({ isFinished }) => !isFinished));
      const batch = take(takings)(stored);
      news = newsOf(batch);
      return batch;
    });
    if (takings.length > 0) showUndo(news, () => edit(batchId, putBack(takings)), CELLAR_TOAST);
  };

  return {
    takeOne: (isChosen) =>
      void visit((stocks) => {
        const stock = stocks.find(isChosen);
        return stock ? [oneFrom(stock, env)] : [];
      }).catch(showError),
    finish: (isChosen) =>
      void visit((stocks) => stocks.filter(isChosen).map((stock) => restOf(stock, env))).catch(
        showError,
      ),
  };
}
