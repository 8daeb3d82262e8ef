import type { ReactElement } from 'react';

import { G, Path } from '../plain';
import { useColors } from '../theme';

import { LINE_WIDTH, MARKS, type Pen } from './pens';

interface Props {
  pen: Pen;
  /** Each as "x y", in points. */
  line: string[];
  marked: string[];
  isThin?: boolean;
  opacity?: number;
}

/** A line and its marks: two paths, however many points there are. */
export function Stroke({ pen, line, marked, isThin, opacity }: Props): ReactElement {
  const ink = useColors()[pen.color];
  const isRing = pen.mark === 'ring';
  return (
    <G opacity={opacity}>
      <Path
        d={`M${line.join('L')}`}
        fill="none"
        stroke={ink}
        strokeWidth={isThin ? 1.5 : LINE_WIDTH}
        strokeDasharray={pen.dash}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Path
        d={marked.map((point) => `M${point}${MARKS[pen.mark]}`).join('')}
        fill={isRing ? 'none' : ink}
        stroke={isRing ? ink : 'none'}
        strokeWidth={1.75}
      />
    </G>
  );
}
