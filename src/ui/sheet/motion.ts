import type { Animated, ViewStyle } from 'react-native';

export const SLIDE_MS = 180;

export interface Place {
  isClosing: boolean;
  /** How far a finger has pulled the sheet down, while one holds it. */
  pull: number | null;
}

/** Styles that slide a sheet in when it mounts, and out once it is closing. */
export type Slide = Record<'panel' | 'scrim', Animated.WithAnimatedValue<ViewStyle>>;
