import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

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
  const meaning = label
    ? ({ accessible: true, role: 'img', 'aria-label': label } as const)
    : { 'aria-hidden': true };
  return (
    <View {...meaning}>
      <Shape size={size} color={ink} fill={filled ? ink : 'none'} strokeWidth={1.9} />
    </View>
  );
}
