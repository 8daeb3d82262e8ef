import { useEffect } from 'react';

import { faultIn } from '@/domain/checks';
import { newBatch } from '@/domain/edits';
import { KINDS } from '@/domain/records';
import type { Summary } from '@/domain/summary';
import { env } from '@/platform/env';
import { Sheet } from '@/ui/sheet/Sheet';
import { useSlide } from '@/ui/sheet/use-slide';

import { BatchScreen } from '../batch/BatchScreen';
import { ReadingSheet } from '../gravity/ReadingSheet';
import { useFetchBatch } from '../log/queries';

const PAUSE_MS = 10;
const CARDS_READ_AHEAD = 4;
// A longer ledger would hold up a scroll.
const MOST_READINGS = 300;

const check = (): unknown => faultIn(newBatch({ name: 'Ale', method: null }, env));

// A module runs when it is first used, and the checks are compiled at their second use. Each of these
// would otherwise hold up one of the first taps: the slide's keyframes restyle a browser's whole page.
const CHORES = [() => KINDS, check, check, () => [BatchScreen, ReadingSheet, Sheet, useSlide]];

/** Does one after each frame, so that the cards are drawn first and a tap can come between. */
function inTurns(chores: (() => unknown)[]): () => void {
  let isStopped = false;
  void (async () => {
    for (const chore of chores) {
      await new Promise((resume) => requestAnimationFrame(() => setTimeout(resume, PAUSE_MS)));
      if (isStopped) return;
      chore();
    }
  })();
  return () => void (isStopped = true);
}

/** Once the cards show, gets ready for the first taps, and reads the batches on top. */
export function useWarmUp(summaries: Summary[] | undefined): void {
  const fetchBatch = useFetchBatch();
  const isShown = summaries !== undefined;
  useEffect(() => (isShown ? inTurns(CHORES) : undefined), [isShown]);
  useEffect(() => {
    if (!summaries) return;
    const reads = summaries
      .slice(0, CARDS_READ_AHEAD)
      .filter(({ readingCount }) => readingCount <= MOST_READINGS)
      // The batch's own screen says why, if it cannot be read.
      .map(
        ({ id }) =>
          () =>
            fetchBatch(id).catch(() => null),
      );
    return inTurns(reads);
  }, [summaries, fetchBatch]);
}
