import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Axis } from '@/domain/curve';
import { useTextScale } from '@/platform/text-scale';

import { Text } from '../Text';
import { Column, Row } from '../layout';
import { View } from '../plain';
import { space } from '../theme';

import { Plot, type PlotProps } from './Plot';
import { Swatch } from './Swatch';
import { Grid, ValueLabels } from './axes';

export type { Series } from './Plot';

export interface ChartProps extends PlotProps {
  /** What the chart shows, in words, for a screen reader. */
  description: string;
  across: Axis & { title: string };
  up: Axis & { title: string };
  height: number;
  hasLegend: boolean;
}

/** Axes and legend are ordinary text, which follows the user's text size. */
export function Chart({ description, height, hasLegend, ...plot }: ChartProps): ReactElement {
  const { across, up, series } = plot;
  const textScale = Math.min(useTextScale(), 2);
  const second = series.find(({ axis }) => axis);
  const size = { height: height * Math.max(1, textScale * 0.8), marginBottom: 12 * textScale };

  return (
    <View accessible role="img" aria-label={description}>
      <Column aria-hidden gap="xs">
        <Text variant="caps" color="muted">
          {up.title}
        </Text>
        <View style={[styles.frame, size]}>
          <ValueLabels axis={up} />
          <Column grow>
            <Grid across={across} up={up} />
            <Plot {...plot} />
          </Column>
          {second?.axis && <ValueLabels axis={second.axis} color={second.pen.color} />}
        </View>
        <Text variant="caps" color="muted" align="center">
          {across.title}
        </Text>
        {hasLegend && (
          <View style={styles.legend}>
            {series.map(({ label, pen }) => (
              <Row key={pen.mark} style={styles.key}>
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
  frame: { flexDirection: 'row' },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.lg, rowGap: space.xs },
  key: { maxWidth: '100%' },
});
