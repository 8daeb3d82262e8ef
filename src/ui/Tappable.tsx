import type { ReactElement, Ref } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';

import { notePress, pressOnSpace } from '@/platform/focus';

import { shieldSpotOf } from './TapShield';
import { TARGET } from './theme';

interface Props extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  pressedStyle?: ViewStyle;
  ref?: Ref<View>;
  /** How long a second tap on the same spot is ignored. */
  shieldMs?: number;
}

const BIG_ENOUGH = { minHeight: TARGET, minWidth: TARGET };
const PRESSED = { opacity: 0.6 };

/** The base of every control: large enough for a wet thumb, and it shows the press. */
export function Tappable({
  style,
  pressedStyle = PRESSED,
  role = 'button',
  shieldMs,
  onPress,
  ...props
}: Props): ReactElement {
  return (
    <Pressable
      role={role}
      onPress={(press) => {
        notePress(press);
        if (role === 'button' || role === 'link') shieldSpotOf(press, shieldMs);
        onPress?.(press);
      }}
      style={({ pressed }) => [BIG_ENOUGH, style, pressed && pressedStyle]}
      {...pressOnSpace({ role })}
      {...props}
    />
  );
}
