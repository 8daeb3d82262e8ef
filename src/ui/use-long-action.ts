import { useState } from 'react';

import type { Progress } from '@/domain/progress';

import { type Action, useAction } from './use-action';

const DRAW_EVERY_MS = 80;

/** An action that shows how far it has come, and pauses now and then so that the screen can draw. */
export function useLongAction<Args extends unknown[]>(
  work: (progress: Progress, ...args: Args) => Promise<unknown>,
): Action<Args> & { fraction: number } {
  const [fraction, setFraction] = useState(0);
  const action = useAction((...args: Args) => {
    let drawnAt = Date.now();
    const progress: Progress = async (reached) => {
      if (Date.now() - drawnAt < DRAW_EVERY_MS) return;
      setFraction(reached);
      await new Promise((resume) => setTimeout(resume));
      drawnAt = Date.now();
    };
    setFraction(0);
    return work(progress, ...args);
  });
  return { ...action, fraction };
}
