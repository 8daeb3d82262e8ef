import { faultIn } from '@/domain/checks';
import { newBatch } from '@/domain/edits';
import { KINDS } from '@/domain/records';
import { env } from '@/platform/env';
import { Sheet } from '@/ui/sheet/Sheet';
import { useSlide } from '@/ui/sheet/use-slide';

import { BatchScreen } from '../batch/BatchScreen';
import { ReadingSheet } from '../gravity/ReadingSheet';

const PAUSE_MS = 10;

const check = (): unknown => faultIn(newBatch({ name: 'Ale', method: null }, env));

// A module runs when it is first used, and the checks are compiled at their second use. Each of these
// would otherwise hold up one of the first taps: the slide's keyframes restyle a browser's whole page.
const CHORES = [() => KINDS, check, check, () => [BatchScreen, ReadingSheet, Sheet, useSlide]];

/** Does one after each frame, so that the cards are drawn first and a tap can come between. */
export function warmUp(): () => void {
  let isStopped = false;
  void (async () => {
    for (const chore of CHORES) {
      await new Promise((resume) => requestAnimationFrame(() => setTimeout(resume, PAUSE_MS)));
      if (isStopped) return;
      chore();
    }
  })();
  return () => void (isStopped = true);
}
