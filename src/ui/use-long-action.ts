import { useState } from 'react';

import type { Progress } from '@/domain/progress';

import { type Action, useAction } from './use-action';

const DRAW_EVERY_MS = 400;

/** Now and then shows how far work has come, and pauses it so that the screen can draw. */
export function drawingProgress(show: (fraction: number) => void): Progress {
  let drawnAt = Date.now();
  return async (reached) => {
    if (Date.now() - drawnAt < DRAW_EVERY_MS) return;
    show(reached);
    await new Promise((resume) => setTimeout(resume));
    drawnAt = Date.now();
  };
}

/** An action that shows how far it has come. */
export function useLongAction<Args extends unknown[]>(
  work: (progress: Progress, ...args: Args) => Promise<unknown>,
): Action<Args> & { fraction: number } {
  const [fraction, setFraction] = useState(0);
  const action = useAction((...args: Args) => {
    setFraction(0);
    return work(drawingProgress(setFraction), ...args);
  });
  return { ...action, fraction };
}
