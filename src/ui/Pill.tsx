import type { ReactElement, Ref } from 'react';

import { type Glyph, Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { View } from './plain';
import { type Colors, space, themed } from './theme';

const INKS = {
  plain: 'ink',
  wash: 'accentInk',
  accent: 'onAccent',
  chosen: 'ground',
} satisfies Record<string, keyof Colors>;

interface Props {
  label: string;
  /** For a screen reader, where the label alone is too short: "Done: Dry hop". */
  name?: string;
  icon?: Glyph;
  count?: number;
  tone?: 'plain' | 'wash' | 'accent';
  /** Makes it one of a set of choices, in a `radiogroup`, unless `role` makes it a checkbox. */
  selected?: boolean;
  role?: 'checkbox';
  disabled?: boolean;
  shieldMs?: number;
  ref?: Ref<View>;
  onPress(): void;
}

/** A small button or choice. It is drawn slim, inside a target of the full height. */
export function Pill({
  label,
  name = label,
  icon,
  count,
  tone = 'plain',
  selected,
  role,
  disabled,
  shieldMs,
  ref,
  onPress,
}: Props): ReactElement {
  const styles = useStyles();
  const look = disabled ? 'plain' : selected ? 'chosen' : tone;
  const ink = disabled ? 'muted' : INKS[look];
  return (
    <Tappable
      ref={ref}
      role={role ?? (selected === undefined ? 'button' : 'radio')}
      aria-label={name}
      aria-checked={selected}
      disabled={disabled}
      shieldMs={shieldMs}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.pill, styles[look]]}>
        {icon && <Icon glyph={icon} size={16} color={ink} />}
        <Text variant="smallStrong" color={ink} align="center">
          {label}
        </Text>
        {count !== undefined && (
          <Text variant="small" color={selected ? ink : 'muted'}>
            {count}
          </Text>
        )}
      </View>
    </Tappable>
  );
}

const useStyles = themed((colors) => ({
  target: { justifyContent: 'center', maxWidth: '100%', paddingVertical: 2 },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 36,
    gap: space.sm - 2,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderWidth: 1,
    borderRadius: 18,
    borderColor: 'transparent',
  },
  plain: { borderColor: colors.rule, backgroundColor: colors.surface },
  wash: { backgroundColor: colors.accentWash },
  accent: { backgroundColor: colors.accent },
  chosen: { backgroundColor: colors.ink },
}));
