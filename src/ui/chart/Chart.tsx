import { Component, type ReactElement, type ReactNode, Suspense, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Axis, Point } from '@/domain/curve';
import { useTextScale } from '@/platform/text-scale';

import { Notice } from '../Notice';
import { Text } from '../Text';
import { Column, Row } from '../layout';
import { Loading } from '../states';
import { space, useColors } from '../theme';

import { LazyPlot } from './LazyPlot';
import { Swatch } from './Swatch';
import { fractionOn, Grid, ValueLabels } from './axes';
import type { Pen } from './pens';

export interface Series {
  label: string;
  points: Point[];
  pen: Pen;
  /** A scale of its own, on the right. One series at most may have it, and is drawn fainter. */
  axis?: Axis;
}

export interface ChartProps {
  /** What the chart shows, in words, for a screen reader and for when it cannot be drawn. */
  description: string;
  across: Axis & { title: string };
  up: Axis & { title: string };
  series: Series[];
  height: number;
  hasLegend: boolean;
}

class EngineBoundary extends Component<{ onFail(): void; children: ReactNode }> {
  override state = { hasFailed: false };

  static getDerivedStateFromError(): { hasFailed: boolean } {
    return { hasFailed: true };
  }

  override componentDidCatch(): void {
    this.props.onFail();
  }

  override render(): ReactNode {
    return this.state.hasFailed ? null : this.props.children;
  }
}

export function Chart({
  description,
  across,
  up,
  series,
  height,
  hasLegend,
}: ChartProps): ReactElement {
  const colors = useColors();
  const textScale = Math.min(useTextScale(), 2);
  const [hasFailed, setHasFailed] = useState(false);
  const second = series.find(({ axis }) => axis);
  const lines = useMemo(
    () =>
      series.map(({ points, pen, axis }) => ({
        pen,
        color: colors[pen.color],
        isFaint: axis !== undefined,
        points: points.map(({ x, y }) => ({
          x: fractionOn(across, x),
          y: fractionOn(axis ?? up, y),
        })),
      })),
    [series, across, up, colors],
  );

  if (hasFailed) return <Notice text={`The chart could not be drawn. ${description}`} />;

  return (
    <View accessible role="img" aria-label={description}>
      <Column aria-hidden gap="xs" style={styles.inert}>
        <Text variant="caps" color="muted">
          {up.title}
        </Text>
        <View
          style={[
            styles.frame,
            { height: height * Math.max(1, textScale * 0.8), marginBottom: 12 * textScale },
          ]}
        >
          <ValueLabels axis={up} />
          <Column grow>
            <Grid across={across} up={up} />
            <EngineBoundary onFail={() => setHasFailed(true)}>
              <Suspense fallback={<Loading />}>
                <LazyPlot lines={lines} />
              </Suspense>
            </EngineBoundary>
          </Column>
          {second?.axis && <ValueLabels axis={second.axis} color={second.pen.color} />}
        </View>
        <Text variant="caps" color="muted" align="center">
          {across.title}
        </Text>
        {hasLegend && (
          <View style={styles.legend}>
            {series.map(({ label, pen }) => (
              <Row key={pen.mark} style={styles.entry}>
                <Swatch pen={pen} />
                <Text variant="small">{label}</Text>
              </Row>
            ))}
          </View>
        )}
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  // The engine's gesture layer would otherwise stop the page from scrolling under a finger.
  inert: { pointerEvents: 'none' },
  frame: { flexDirection: 'row' },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.lg, rowGap: space.xs },
  entry: { maxWidth: '100%' },
});
