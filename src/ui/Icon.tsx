import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { View } from './plain';
import { type Colors, useColors } from './theme';

/** Import each by its own path, such as `lucide-react-native/icons/plus`: Metro bundles whole modules. */
export type Glyph = LucideIcon;

interface Props {
  glyph: Glyph;
  size?: number;
  color?: keyof Colors;
  filled?: boolean;
  /** Only for an icon that says something which no text beside it does. */
  label?: string;
}

export function Icon({
  glyph: Shape,
  size = 22,
  color = 'ink',
  filled,
  label,
}: Props): ReactElement {
  const ink = useColors()[color];
  const shape = (
    <Shape
      aria-hidden
      size={size}
      color={ink}
      fill={filled ? ink : 'none'}
      strokeWidth={1.9}
      style={styles.icon}
    />
  );
  if (!label) return shape;
  return (
    <View accessible role="img" aria-label={label}>
      {shape}
    </View>
  );
}

const styles = StyleSheet.create({ icon: { flexShrink: 0 } });
