import { useEffect } from 'react';
import { AppState } from 'react-native';

import { usePro } from './ProProvider';

// Long enough for the first cards to be laid out and drawn.
const SETTLE_MS = 1000;

/** Asks the store what is owned, once the board shows and on each return to the app. */
export function useStoreCatchUp(isBoardShown: boolean): void {
  const { store } = usePro();

  useEffect(() => {
    if (!isBoardShown) return;
    const catchUp = async (): Promise<void> => {
      try {
        await store().catchUp();
      } catch {
        // Being offline is normal here, and changes nothing.
      }
    };
    const timer = setTimeout(catchUp, SETTLE_MS);
    const listener = AppState.addEventListener('change', (state) => {
      if (state === 'active') void catchUp();
    });
    return () => {
      clearTimeout(timer);
      listener.remove();
    };
  }, [isBoardShown, store]);
}
