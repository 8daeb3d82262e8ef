import type { LucideIconData } from '@lucide/icons';
import { createElement, type ElementType, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { remembered } from '@/domain/remembered';

import { Circle, Line, Path, Rect, Svg, View } from './plain';
import { type Colors, useColors } from './theme';

/** Import each by its own path, such as `@lucide/icons/icons/plus`: Metro bundles whole modules. */
export type Glyph = LucideIconData;

const OTHER_SHAPES: Record<string, ElementType> = { circle: Circle, line: Line, rect: Rect };

// Each shape is a view of its own, so the paths are joined. "M0 0" keeps a relative start in place.
const shapesOf = remembered(({ node }: Glyph) => [
  <Path key="paths" d={node.map(([, { d }]) => (d ? `M0 0${d}` : '')).join('')} />,
  ...node.flatMap(([tag, props]) =>
    tag === 'path' ? [] : createElement(OTHER_SHAPES[tag]!, props),
  ),
]);

interface Props {
  glyph: Glyph;
  size?: number;
  color?: keyof Colors;
  /** In place of `color`, on a ground that is not the theme's. */
  ink?: string;
  filled?: boolean;
  /** Only for an icon that says something which no text beside it does. */
  label?: string;
}

export function Icon({
  glyph,
  size = 22,
  color = 'ink',
  filled,
  label,
  ...given
}: Props): ReactElement {
  const colors = useColors();
  const ink = given.ink ?? colors[color];
  const picture = (
    <Svg
      aria-hidden
      width={size}
      height={size}
      viewBox="0 0 24 24"
      color={ink}
      fill={filled ? ink : 'none'}
      stroke={ink}
      strokeWidth={1.9}
      strokeLinecap="round"
      strokeLinejoin="round"
      style={styles.icon}
    >
      {shapesOf(glyph)}
    </Svg>
  );
  if (!label) return picture;
  return (
    <View accessible role="img" aria-label={label}>
      {picture}
    </View>
  );
}

const styles = StyleSheet.create({ icon: { flexShrink: 0 } });
