import { type ReactElement, useMemo, useState } from 'react';

import type { Batch } from '@/domain/batch';
import { curveOf, dayAxis, gravityAxis } from '@/domain/curve';
import type { Display } from '@/domain/display';
import { counted } from '@/domain/words';
import { Notice } from '@/ui/Notice';
import { Tappable } from '@/ui/Tappable';
import { Text } from '@/ui/Text';
import { Chart, type ChartProps } from '@/ui/chart/Chart';
import { Swatch } from '@/ui/chart/Swatch';
import { PENS } from '@/ui/chart/pens';
import { Card, Column } from '@/ui/layout';
import { RADIUS, space, themed } from '@/ui/theme';

import { useDisplay } from '../display/DisplayProvider';
import { gravityTitle, spokenGravity } from '../gravity/curve-words';

import { mainSpanOf, nearest } from './span';

function overlayOf(batches: Batch[], display: Display): { chart: ChartProps; remarks: string[] } {
  const curves = batches.map((batch, index) => {
    const { gravity, undated } = curveOf(batch, display);
    return { label: batch.name, points: gravity, pen: PENS[index]!, undated };
  });
  const series = curves.filter(({ points }) => points.length > 0);
  const all = series.flatMap(({ points }) => points);
  const across = dayAxis(mainSpanOf(all));

  const remarks = curves.flatMap(({ label, points, undated }) => {
    if (points.length === 0) return `${label} has no dated readings, so no curve.`;
    const beyond = points.filter(({ x }) => x > across.max);
    return [
      ...(beyond.length > 0
        ? [`${label} goes on past the chart: ${spokenGravity(beyond, display)}.`]
        : []),
      ...(undated ? [`${label}: ${counted(undated, 'reading')} without a date left out.`] : []),
    ];
  });
  const spoken = series.map(({ label, points }) => `${label}: ${spokenGravity(points, display)}.`);
  const chart = {
    description: ['Gravity over days.', ...spoken].join(' '),
    across: { ...across, title: 'Days since each batch’s start' },
    up: { ...gravityAxis(all, display), title: gravityTitle(display) },
    series,
    height: 200,
    hasLegend: false,
  };
  return { chart, remarks };
}

/** The curves on one chart. A touch reads off the nearest readings, and a name singles one out. */
export function Overlay({ batches }: { batches: Batch[] }): ReactElement {
  const styles = useStyles();
  const display = useDisplay();
  const { chart, remarks } = useMemo(() => overlayOf(batches, display), [batches, display]);
  const [cursor, setCursor] = useState<number | null>(null);
  const [singled, setSingled] = useState<string | null>(null);
  if (chart.series.length === 0) {
    return (
      <Notice text="None of these batches has a dated reading, so there are no curves to overlay." />
    );
  }

  const series = chart.series.map((one) => ({
    ...one,
    isDimmed: singled !== null && one.label !== singled,
  }));
  const snapTo = (day: number): void => {
    const inSight = series.flatMap(({ points, isDimmed }) => (isDimmed ? [] : points));
    setCursor(
      nearest(
        inSight.filter(({ x }) => x <= chart.across.max),
        day,
      )?.x ?? null,
    );
  };

  return (
    <Card gap="sm" style={styles.card}>
      <Chart {...chart} series={series} cursor={cursor} onPoint={snapTo} />
      <Column>
        {series.map(({ label, pen, points }) => (
          <Tappable
            key={label}
            role="checkbox"
            aria-checked={label === singled}
            onPress={() => setSingled(label === singled ? null : label)}
            style={[styles.key, label === singled && styles.singled]}
          >
            <Swatch pen={pen} />
            <Column grow>
              <Text variant="small">{label}</Text>
              {cursor !== null && (
                <Text variant="smallStrong">
                  {spokenGravity([nearest(points, cursor)!], display)}
                </Text>
              )}
            </Column>
          </Tappable>
        ))}
      </Column>
      {[...remarks, 'Touch the chart for values, a name for its line.'].map((remark) => (
        <Text key={remark} variant="small" color="muted">
          {remark}
        </Text>
      ))}
    </Card>
  );
}

const useStyles = themed((colors) => ({
  card: { padding: space.md },
  key: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.xs,
    borderRadius: RADIUS,
  },
  singled: { backgroundColor: colors.accentWash },
}));
