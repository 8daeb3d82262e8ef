import { useRef, useState } from 'react';

import { messageOf } from '@/domain/refusal';

export interface Action<Args extends unknown[]> {
  run(...args: Args): void;
  isBusy: boolean;
  /** Why the last run failed. */
  failure: string | null;
}

/**
 * Runs work for a button: once for a double tap, and with its failure kept to be shown. Work that is
 * over within `quietMs` never shows as busy, which spares two draws.
 */
export function useAction<Args extends unknown[]>(
  work: (...args: Args) => Promise<unknown>,
  quietMs = 0,
): Action<Args> {
  // State alone is too late: both taps can arrive before the next render.
  const isRunning = useRef(false);
  const [isBusy, setIsBusy] = useState(false);
  const [failure, setFailure] = useState<string | null>(null);

  const run = async (...args: Args): Promise<void> => {
    if (isRunning.current) return;
    isRunning.current = true;
    setFailure(null);
    const showBusy = (): void => setIsBusy(true);
    const timer = quietMs > 0 ? setTimeout(showBusy, quietMs) : void showBusy();
    try {
      await work(...args);
    } catch (error) {
      setFailure(messageOf(error));
    }
    clearTimeout(timer);
    setIsBusy(false);
    isRunning.current = false;
  };

  return { isBusy, failure, run: (...args) => void run(...args) };
}
