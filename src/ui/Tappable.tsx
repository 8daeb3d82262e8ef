import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { pressOnSpace } from '@/platform/focus';

import { TARGET } from './theme';

interface Props extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  pressedStyle?: ViewStyle;
}

const BIG_ENOUGH = { minHeight: TARGET, minWidth: TARGET };
const PRESSED = { opacity: 0.6 };

/** The base of every control: large enough for a wet thumb, and it shows the press. */
export function Tappable({ style, pressedStyle = PRESSED, ...props }: Props): ReactElement {
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [BIG_ENOUGH, style, pressed && pressedStyle]}
      {...pressOnSpace(props)}
      {...props}
    />
  );
}
