import type { ReactElement } from 'react';

import { LINE_WIDTH, type Pen, PENS } from '@/ui/chart/pens';
import { Path, Svg, View } from '@/ui/plain';
import { useColors } from '@/ui/theme';

const CURVES: [string, Pen][] = [
  ['M4 22C60 24 70 70 150 76S280 80 354 80', PENS[0]],
  ['M4 4C80 6 110 46 190 54S300 60 354 60', PENS[1]],
  ['M4 38C40 42 50 86 120 92S260 94 354 94', PENS[2]],
];

/** Three fermentations on ruled paper. It is a picture only, and shows no data. */
export function Vignette(): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Svg width="100%" height={100} viewBox="0 0 358 100" preserveAspectRatio="none">
        <Path d="M0 1H358M0 33H358M0 66H358M0 99H358" stroke={colors.rule} />
        {CURVES.map(([path, { color, dash }]) => (
          <Path
            key={color}
            d={path}
            fill="none"
            stroke={colors[color]}
            strokeWidth={LINE_WIDTH}
            strokeDasharray={dash}
            strokeLinecap="round"
          />
        ))}
      </Svg>
    </View>
  );
}
