import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';

import { type Glyph, Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { type Colors, RADIUS, space, themed, useColors } from './theme';

const INKS = {
  primary: 'onAccent',
  secondary: 'ink',
  quiet: 'accentInk',
  link: 'accentInk',
  danger: 'danger',
} satisfies Record<string, keyof Colors>;

interface Props {
  label: string;
  /** For a screen reader, where the label alone is too short: "Stamp Mash". */
  name?: string;
  onPress(): void;
  kind?: keyof typeof INKS;
  icon?: Glyph;
  disabled?: boolean;
  busy?: boolean;
  shieldMs?: number;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  name,
  onPress,
  kind = 'primary',
  icon,
  disabled,
  busy,
  shieldMs,
  style,
}: Props): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const ink = disabled ? 'muted' : INKS[kind];
  return (
    <Tappable
      aria-label={name ?? label}
      aria-busy={busy}
      shieldMs={shieldMs}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={[styles.button, styles[kind], disabled && kind !== 'quiet' && styles.disabled, style]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      ) : (
        icon && <Icon glyph={icon} size={20} color={ink} />
      )}
      <Text variant="strong" color={ink} align="center">
        {label}
      </Text>
    </Tappable>
  );
}

export function IconButton({
  label,
  icon,
  onPress,
  color,
  style,
}: Pick<Props, 'label' | 'onPress' | 'style'> & {
  icon: Glyph;
  color?: keyof Colors;
}): ReactElement {
  const styles = useStyles();
  return (
    <Tappable aria-label={label} onPress={() => onPress()} style={[styles.iconButton, style]}>
      <Icon glyph={icon} size={24} color={color} />
    </Tappable>
  );
}

const useStyles = themed((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: RADIUS,
    borderWidth: 1,
  },
  primary: { minHeight: 52, backgroundColor: colors.accent, borderColor: colors.accent },
  secondary: { borderColor: colors.outline },
  quiet: { borderColor: 'transparent', paddingHorizontal: space.sm },
  // Lines up with the text above it.
  link: { alignSelf: 'flex-start', borderColor: 'transparent', paddingHorizontal: 0 },
  danger: { borderColor: colors.danger },
  disabled: { backgroundColor: colors.rule, borderColor: colors.rule },
  iconButton: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS },
}));
