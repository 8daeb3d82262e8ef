import { useRef, useState } from 'react';

import { messageOf } from '@/domain/refusal';

export interface Action<Args extends unknown[]> {
  run(...args: Args): void;
  isBusy: boolean;
  /** Why the last run failed. */
  failure: string | null;
}

/** Runs work for a button: once for a double tap, and with its failure kept to be shown. */
export function useAction<Args extends unknown[]>(
  work: (...args: Args) => Promise<unknown>,
): Action<Args> {
  // State alone is too late: both taps can arrive before the next render.
  const isRunning = useRef(false);
  const [state, setState] = useState({ isBusy: false, failure: null as string | null });

  const run = async (...args: Args): Promise<void> => {
    if (isRunning.current) return;
    isRunning.current = true;
    setState({ isBusy: true, failure: null });
    try {
      await work(...args);
      setState({ isBusy: false, failure: null });
    } catch (error) {
      setState({ isBusy: false, failure: messageOf(error) });
    }
    isRunning.current = false;
  };

  return { ...state, run: (...args) => void run(...args) };
}
