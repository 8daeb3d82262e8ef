import type { ReactElement } from 'react';

import type { Sketch } from '@/domain/sketch';
import { Path, Svg } from '@/ui/plain';
import { useColors } from '@/ui/theme';

const WIDTH = 88;
const HEIGHT = 40;
const MARGIN = 4;
const DOT = 2;

/** The fall in gravity at a glance, over the beer's own colour. */
export function SmallCurve({ sketch, colour }: { sketch: Sketch; colour: string }): ReactElement {
  const { accentInk } = useColors();
  const points = sketch.map(([time, gravity]) => [
    MARGIN + (time * (WIDTH - 2 * MARGIN)) / 100,
    MARGIN + ((100 - gravity) * (HEIGHT - 3 * MARGIN)) / 100,
  ]);
  const line = `M${points.join('L')}`;
  const dot = `m${-DOT} 0a${DOT} ${DOT} 0 1 0 0-.01h${DOT}`;
  return (
    <Svg aria-hidden width={WIDTH} height={HEIGHT}>
      <Path d={`${line}V${HEIGHT}H${MARGIN}Z`} fill={colour} fillOpacity={0.3} />
      <Path
        d={line + dot}
        fill="none"
        stroke={accentInk}
        strokeWidth={2}
        strokeLinejoin="round"
        strokeLinecap="round"
      />
    </Svg>
  );
}
