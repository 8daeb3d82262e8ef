import type { ReactElement } from 'react';

import { type Glyph, Icon } from './Icon';
import { Text } from './Text';
import { View } from './plain';
import { type Colors, space, themed } from './theme';

const INKS = {
  plain: 'muted',
  dashed: 'muted',
  wash: 'accentInk',
  accent: 'onAccent',
  ink: 'ground',
  danger: 'danger',
} satisfies Record<string, keyof Colors>;

export interface BadgeProps {
  label: string;
  tone?: keyof typeof INKS;
  icon?: Glyph;
}

export function Badge({ label, tone = 'plain', icon }: BadgeProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.badge, styles[tone]]}>
      {icon && <Icon glyph={icon} size={13} color={INKS[tone]} />}
      <Text variant="caps" color={INKS[tone]}>
        {label}
      </Text>
    </View>
  );
}

const useStyles = themed((colors) => ({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    gap: space.xs,
    paddingHorizontal: 7,
    paddingVertical: 2,
    borderWidth: 1,
    borderRadius: 3,
    borderColor: 'transparent',
  },
  plain: { borderColor: colors.outline },
  dashed: { borderColor: colors.outline, borderStyle: 'dashed' },
  wash: { backgroundColor: colors.accentWash, borderColor: colors.accent, borderRadius: 12 },
  accent: { backgroundColor: colors.accent, borderRadius: 12 },
  ink: { backgroundColor: colors.ink },
  danger: { backgroundColor: colors.dangerWash },
}));
