import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { Tappable } from './Tappable';
import { Text } from './Text';
import { Column } from './layout';
import { View } from './plain';
import { RADIUS, space, TARGET, themed } from './theme';

interface Props extends Omit<ComponentProps<typeof Tappable>, 'style' | 'children'> {
  label: string;
  labelLook: Pick<ComponentProps<typeof Text>, 'variant' | 'color'>;
  detail?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/**
 * A row that is one control. The control lies over the row and does not hold it, so that its name
 * is the label alone, which is what a user of voice control says. The rest is read after it.
 */
export function ControlRow({
  label,
  labelLook,
  detail,
  leading,
  trailing,
  style,
  ...control
}: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.row, style]}>
      <Tappable
        aria-label={label}
        style={styles.control}
        pressedStyle={styles.pressed}
        {...control}
      />
      {leading}
      <Column grow>
        <Text aria-hidden {...labelLook}>
          {label}
        </Text>
        {detail && (
          <Text variant="small" color="muted">
            {detail}
          </Text>
        )}
      </Column>
      {trailing}
    </View>
  );
}

const useStyles = themed((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: TARGET,
    gap: space.md,
    paddingVertical: space.xs,
  },
  control: { ...StyleSheet.absoluteFill, zIndex: 1, borderRadius: RADIUS },
  pressed: { opacity: 0.12, backgroundColor: colors.ink },
}));
