import { useEffect, useEffectEvent, useState } from 'react';
import {
  AccessibilityInfo,
  Animated,
  Easing,
  type GestureResponderEvent,
  Platform,
  type ViewProps,
} from 'react-native';

export const SLIDE_MS = 180;
const PULL_TO_CLOSE = 72;
// Quick at first, so that the sheet can be used well before it settles.
const EASING = Easing.out(Easing.poly(4));

let isMotionReduced = false;
const noteMotion = (isReduced: boolean): void => void (isMotionReduced = isReduced);
void AccessibilityInfo.isReduceMotionEnabled().then(noteMotion);
AccessibilityInfo.addEventListener('reduceMotionChanged', noteMotion);

interface Slide {
  /** How far below its place the sheet is. */
  drop: Animated.Value;
  /** For the part by which it can be pulled down. */
  grip: ViewProps;
}

/** Slides a sheet in from `distance` below, and out again once it `isClosing`. */
export function useSlide(distance: number, isClosing: boolean, onPulledDown: () => void): Slide {
  const [drop] = useState(() => new Animated.Value(isMotionReduced ? 0 : distance));
  const [heldAt, setHeldAt] = useState<number | null>(null);
  const settle = useEffectEvent(() =>
    Animated.timing(drop, {
      toValue: isClosing ? distance : 0,
      duration: isMotionReduced ? 0 : SLIDE_MS,
      easing: isClosing ? Easing.in(Easing.quad) : EASING,
      useNativeDriver: Platform.OS !== 'web',
    }).start(),
  );
  useEffect(() => void (heldAt === null && settle()), [isClosing, heldAt]);

  const pullOf = ({ nativeEvent }: GestureResponderEvent): number =>
    heldAt === null ? 0 : Math.max(0, nativeEvent.pageY - heldAt);
  return {
    drop,
    grip: {
      onStartShouldSetResponder: () => true,
      onResponderGrant: ({ nativeEvent }) => setHeldAt(nativeEvent.pageY),
      onResponderMove: (event) => drop.setValue(pullOf(event)),
      onResponderRelease(event) {
        setHeldAt(null);
        if (pullOf(event) > PULL_TO_CLOSE) onPulledDown();
      },
      onResponderTerminate: () => setHeldAt(null),
    },
  };
}
