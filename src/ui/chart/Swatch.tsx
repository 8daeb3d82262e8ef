import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { useColors } from '../theme';

import { LINE_WIDTH, MARK_RADIUS, type Pen, RING_WIDTH } from './pens';

const MARKS = {
  square: 'M-3.5-3.5h7v7h-7z',
  star: 'M0-6 1.8-2.4 5.7-1.9 2.9.9 3.5 4.9 0 3-3.5 4.9-2.9.9-5.7-1.9-1.8-2.4z',
};

/** A short piece of a line, for a legend. */
export function Swatch({ pen: { color, dash, mark } }: { pen: Pen }): ReactElement {
  const colors = useColors();
  const ink = colors[color];
  return (
    <View aria-hidden>
      <Svg width={44} height={14} viewBox="-36 -7 44 14">
        <Path
          d="M-34 0H-4"
          stroke={ink}
          strokeWidth={LINE_WIDTH}
          strokeDasharray={dash}
          strokeLinecap="round"
        />
        {mark === 'circle' && <Circle r={MARK_RADIUS.circle} fill={ink} />}
        {mark === 'ring' && (
          <Circle r={MARK_RADIUS.ring} fill="none" stroke={ink} strokeWidth={RING_WIDTH} />
        )}
        {(mark === 'square' || mark === 'star') && <Path d={MARKS[mark]} fill={ink} />}
      </Svg>
    </View>
  );
}
