import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';

import { type BrewDay, isRunning } from '@/domain/countdown';

/** The time, renewed each second for as long as the step's clock runs and its screen is in front. */
export function useNow(brewDay: BrewDay | null): { now: number; isTicking: boolean } {
  const [now, setNow] = useState(Date.now);
  const isTicking = useIsFocused() && !!brewDay && isRunning(brewDay, now);

  useEffect(() => {
    if (!isTicking) return;
    let timer: ReturnType<typeof setTimeout>;
    // Stamps fall on whole seconds, and so must the ticks, or the clock would lag its alarm.
    const tick = (): void => {
      const instant = Date.now();
      setNow((shown) =>
        Math.floor(shown / 1000) === Math.floor(instant / 1000) ? shown : instant,
      );
      timer = setTimeout(tick, 1000 - (instant % 1000));
    };
    tick();
    return () => clearTimeout(timer);
  }, [isTicking]);

  return { now, isTicking };
}
