import { useEffect, useState } from 'react';
import { AccessibilityInfo, Animated, Easing, useWindowDimensions } from 'react-native';

import { type Place, type Slide, SLIDE_MS } from './motion';

/** Takes the styles of a slide. */
export const Sliding = Animated.View;

let isMotionReduced = false;
const noteMotion = (isReduced: boolean): void => void (isMotionReduced = isReduced);
void AccessibilityInfo.isReduceMotionEnabled().then(noteMotion);
AccessibilityInfo.addEventListener('reduceMotionChanged', noteMotion);

export function useSlide({ isClosing, pull }: Place): Slide {
  const { height } = useWindowDimensions();
  const [drop] = useState(() => new Animated.Value(height));
  useEffect(() => {
    if (pull !== null) return drop.setValue(pull);
    Animated.timing(drop, {
      toValue: isClosing ? height : 0,
      duration: isMotionReduced ? 0 : SLIDE_MS,
      // Quick at first, so that the sheet can be used well before it settles.
      easing: isClosing ? Easing.in(Easing.quad) : Easing.out(Easing.poly(4)),
      useNativeDriver: true,
    }).start();
  }, [drop, height, isClosing, pull]);

  return {
    panel: { transform: [{ translateY: drop }] },
    scrim: { opacity: drop.interpolate({ inputRange: [0, height], outputRange: [1, 0] }) },
  };
}
