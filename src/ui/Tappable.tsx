import type { ReactElement, Ref } from 'react';
import {
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type View,
  type ViewStyle,
} from 'react-native';

import { notePress } from '@/platform/focus';

import { shieldSpotOf } from './TapShield';
import { Pressable } from './plain';
import { TARGET } from './theme';

interface Props extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  pressedStyle?: ViewStyle;
  ref?: Ref<View>;
  /** How long a second tap on the same spot is ignored. */
  shieldMs?: number;
}

const styles = StyleSheet.create({
  target: { minHeight: TARGET, minWidth: TARGET },
  pressed: { opacity: 0.6 },
});

/** The base of every control: large enough for a wet thumb, and it shows the press. */
export function Tappable({
  style,
  pressedStyle = styles.pressed,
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
      style={({ pressed }) => [styles.target, style, pressed && pressedStyle]}
      {...props}
    />
  );
}
