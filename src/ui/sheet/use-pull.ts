import { useState } from 'react';
import type { ViewProps } from 'react-native';

const PULL_TO_CLOSE = 72;

/** How far a sheet is being pulled down, and the props for the part by which it is held. */
export function usePull(onPulledDown: () => void): { pull: number | null; grip: ViewProps } {
  const [held, setHeld] = useState<{ from: number; to: number } | null>(null);
  const pull = held && Math.max(0, held.to - held.from);
  return {
    pull,
    grip: {
      onStartShouldSetResponder: () => true,
      onResponderGrant: ({ nativeEvent: { pageY } }) => setHeld({ from: pageY, to: pageY }),
      onResponderMove: ({ nativeEvent: { pageY } }) =>
        setHeld((old) => old && { ...old, to: pageY }),
      onResponderRelease({ nativeEvent: { pageY } }) {
        setHeld(null);
        if (held && pageY - held.from > PULL_TO_CLOSE) onPulledDown();
      },
      onResponderTerminate: () => setHeld(null),
    },
  };
}
