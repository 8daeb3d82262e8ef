import type { ReactElement } from 'react';

import { colourOf, type Pour } from '@/domain/colours';
import { FOAM, GLASS_BOX, GLASSES } from '@/domain/glasses';

import { Path, Svg } from './plain';
import { useColors } from './theme';

const VIEW_BOX = `0 0 ${GLASS_BOX.width} ${GLASS_BOX.height}`;

/** The drink's own glass, filled with its colour. It is decoration, and hidden from a screen reader. */
export function Glass({ of, height = 48 }: { of: Pour; height?: number }): ReactElement {
  const colors = useColors();
  const drink = of.drink ?? 'beer';
  const { body, top, shine } = GLASSES[drink];
  return (
    <Svg
      aria-hidden
      width={(height * GLASS_BOX.width) / GLASS_BOX.height}
      height={height}
      viewBox={VIEW_BOX}
      stroke={colors.glass}
      strokeWidth={1.4}
      strokeLinejoin="round"
      strokeLinecap="round"
    >
      <Path d={body} fill={colourOf(of)} />
      <Path d={top} fill={drink === 'beer' ? FOAM : colors.surface} />
      <Path d={shine} fill="none" stroke={FOAM} strokeOpacity={0.55} strokeWidth={1.8} />
    </Svg>
  );
}
