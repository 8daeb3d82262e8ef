import { StyleSheet } from 'react-native';

import { type Place, type Slide, SLIDE_MS } from './motion';

export { View as Sliding } from '../plain';

const duration = matchMedia('(prefers-reduced-motion: reduce)').matches ? '0ms' : `${SLIDE_MS}ms`;
const BELOW = { transform: 'translateY(100%)' };
const CLEAR = { opacity: 0 };

const comingFrom = (start: object): object => ({
  animationKeyframes: [{ from: start }],
  animationDuration: duration,
  animationTimingFunction: 'cubic-bezier(0.25, 1, 0.5, 1)',
  transitionProperty: 'transform, opacity',
  transitionDuration: duration,
});

const styles = StyleSheet.create({ panel: comingFrom(BELOW), scrim: comingFrom(CLEAR) });

/** The browser runs these itself, where React Native's own would redraw in script for every frame. */
export function useSlide({ isClosing, pull }: Place): Slide {
  const held = pull !== null && { transform: `translateY(${pull}px)`, transitionDuration: '0ms' };
  return {
    panel: [styles.panel, held, isClosing && BELOW],
    scrim: [styles.scrim, isClosing && CLEAR],
  } as unknown as Slide;
}
