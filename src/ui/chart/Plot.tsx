import { type ReactElement, useState } from 'react';
import { type GestureResponderEvent, StyleSheet } from 'react-native';

import type { Axis, Point } from '@/domain/curve';

import { Path, Svg, View } from '../plain';
import { useColors } from '../theme';

import { Stroke } from './Stroke';
import { fractionOn } from './axes';
import { INSET, type Pen } from './pens';

export interface Series {
  label: string;
  points: Point[];
  pen: Pen;
  /** A scale of its own, on the right. One series at most may have it, and is drawn fainter. */
  axis?: Axis;
  /** Drawn faintly, while another is singled out. */
  isDimmed?: boolean;
}

export interface PlotProps {
  across: Axis;
  up: Axis;
  series: Series[];
  /** Where something happened. Each is a dotted upright with a flag. */
  marks?: { x: number }[];
  /** An upright line, at the place that is being read off. */
  cursor?: number | null;
  /** Hears of where a finger is, along the horizontal axis. */
  onPoint?(x: number): void;
}

const MOST_MARKS = 24;

/** The lines of a chart. What lies beyond the horizontal axis runs off its edge. */
export function Plot({ across, up, series, marks = [], cursor, onPoint }: PlotProps): ReactElement {
  const colors = useColors();
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const [wide, high] = [width - 2 * INSET, height - 2 * INSET];
  const xOf = (x: number): string => (INSET + fractionOn(across, x) * wide).toFixed(1);
  const upright = (x: number): string => `M${xOf(x)} ${INSET}v${high}`;
  const point = ({ nativeEvent: { locationX } }: GestureResponderEvent): void => {
    const fraction = Math.min(1, Math.max(0, (locationX - INSET) / wide));
    onPoint?.(across.min + fraction * (across.max - across.min));
  };

  return (
    <View
      pointerEvents={onPoint ? 'box-only' : 'none'}
      style={StyleSheet.absoluteFill}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
      onStartShouldSetResponder={() => true}
      onResponderGrant={point}
      onResponderMove={point}
    >
      {width > 0 && (
        <Svg testID="plot" width={width} height={height}>
          {marks.length > 0 && (
            <>
              <Path
                d={marks.map(({ x }) => upright(x)).join('')}
                stroke={colors.outline}
                strokeDasharray={[2, 4]}
              />
              <Path
                d={marks.map(({ x }) => `M${xOf(x)} ${INSET}l-4-7h8z`).join('')}
                fill={colors.muted}
              />
            </>
          )}
          {cursor != null && <Path d={upright(cursor)} stroke={colors.ink} />}
          {series
            .map(({ points, pen, axis, isDimmed }, index) => {
              const line = points.map(
                ({ x, y }) =>
                  `${xOf(x)} ${(INSET + (1 - fractionOn(axis ?? up, y)) * high).toFixed(1)}`,
              );
              const every = line.length <= MOST_MARKS ? 1 : Math.ceil(line.length / 8);
              return (
                line.length > 0 && (
                  <Stroke
                    key={index}
                    pen={pen}
                    line={line}
                    marked={line.filter((_, at) => at % every === 0)}
                    isThin={!!axis}
                    opacity={isDimmed ? 0.18 : axis ? 0.8 : 1}
                  />
                )
              );
            })
            .reverse()}
        </Svg>
      )}
    </View>
  );
}
