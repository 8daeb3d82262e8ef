import { DashPathEffect, Group } from '@shopify/react-native-skia';
import { type ReactElement, useMemo } from 'react';
import { CartesianChart, Line, type PointsArray, Scatter } from 'victory-native';

import type { Point } from '@/domain/curve';

import { INSET, LINE_WIDTH, MARK_RADIUS, type Pen, RING_WIDTH } from './pens';

export interface PlotProps {
  /** Points run from 0 to 1 in both directions. */
  lines: { points: Point[]; pen: Pen; color: string; isFaint?: boolean }[];
}

const MOST_MARKS = 24;
const UNIT_SQUARE = { x: [0, 1], y: [0, 1] } satisfies Record<string, [number, number]>;
// Chart writes the axes as real text, which follows the user's text size and needs no engine.
const NO_AXIS = { lineWidth: 0, tickCount: 0, labelOffset: 0 };

function Stroke({
  points,
  line,
}: {
  points: PointsArray;
  line: PlotProps['lines'][number];
}): ReactElement {
  const { pen, color, isFaint } = line;
  const every = points.length <= MOST_MARKS ? 1 : Math.ceil(points.length / 8);
  const isRing = pen.mark === 'ring';
  return (
    <Group>
      <Line
        points={points}
        color={color}
        strokeWidth={isFaint ? 1.5 : LINE_WIDTH}
        strokeCap="round"
        strokeJoin="round"
      >
        {pen.dash && <DashPathEffect intervals={pen.dash} />}
      </Line>
      <Scatter
        points={points.filter((_, index) => index % every === 0)}
        color={color}
        radius={MARK_RADIUS[pen.mark] * (isFaint ? 0.7 : 1)}
        shape={pen.mark === 'ring' ? 'circle' : pen.mark}
        style={isRing ? 'stroke' : 'fill'}
        strokeWidth={RING_WIDTH}
      />
    </Group>
  );
}

/** The only module that loads victory-native and Skia. Reach it through `LazyPlot`. */
export function Plot({ lines }: PlotProps): ReactElement {
  const { data, keys } = useMemo(
    () => ({
      keys: lines.map((_, index) => `line${index}`),
      data: lines.flatMap(({ points }, index) =>
        points.map(({ x, y }): Record<string, number> => ({ x, [`line${index}`]: y })),
      ),
    }),
    [lines],
  );

  return (
    <CartesianChart
      data={data}
      xKey="x"
      yKeys={keys}
      domain={UNIT_SQUARE}
      padding={INSET}
      xAxis={NO_AXIS}
      yAxis={[NO_AXIS]}
      // What the children draw is clipped to the plot, which would halve the marks on its edge.
      renderOutside={({ points }) =>
        lines
          .map((line, index) => (
            <Stroke
              key={index}
              line={line}
              points={points[`line${index}`]!.filter(({ y }) => y != null)}
            />
          ))
          .reverse()
      }
    >
      {() => null}
    </CartesianChart>
  );
}
