import { faultIn } from '@/domain/checks';
import { newBatch } from '@/domain/edits';
import { KINDS } from '@/domain/records';
import { env } from '@/platform/env';

import { BatchScreen } from '../batch/BatchScreen';
import { ReadingSheet } from '../gravity/ReadingSheet';

const check = (): unknown => faultIn(newBatch({ name: 'Ale', method: null }, env));

// A module runs when it is first used, and the checks are compiled at their second use. Each of these
// would otherwise hold up one of the first taps.
const CHORES = [() => KINDS, check, check, () => [BatchScreen, ReadingSheet]];

/** Does them one at a time, so that a tap can come between. Gives the way to stop. */
export function warmUp(): () => void {
  const timers = CHORES.map((chore, turn) => setTimeout(chore, 20 + turn));
  return () => timers.forEach((timer) => clearTimeout(timer));
}
