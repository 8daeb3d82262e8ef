import { type ReactElement, useMemo } from 'react';

import type { Batch } from '@/domain/batch';
import { curveOf, dayAxis, gravityAxis } from '@/domain/curve';
import type { Display } from '@/domain/display';
import { counted } from '@/domain/words';
import { Notice } from '@/ui/Notice';
import { Text } from '@/ui/Text';
import { Chart, type ChartProps } from '@/ui/chart/Chart';
import { PENS } from '@/ui/chart/pens';
import { Card } from '@/ui/layout';
import { space } from '@/ui/theme';

import { useDisplay } from '../display/DisplayProvider';
import { gravityTitle, spokenGravity } from '../gravity/curve-words';

const SNUG = { padding: space.md };

function overlayOf(batches: Batch[], display: Display): { chart: ChartProps; remarks: string[] } {
  const curves = batches.map((batch, index) => {
    const { gravity, undated } = curveOf(batch, display);
    return { label: batch.name, points: gravity, pen: PENS[index]!, undated };
  });
  const remarks = curves.flatMap(({ label, points, undated }) => {
    if (points.length === 0) return `${label} has no dated readings, so no curve.`;
    return undated ? `${label}: ${counted(undated, 'reading')} without a date left out.` : [];
  });

  const series = curves.filter(({ points }) => points.length > 0);
  const all = series.flatMap(({ points }) => points);
  const spoken = series.map(({ label, points }) => `${label}: ${spokenGravity(points, display)}.`);
  const chart = {
    description: ['Gravity over days.', ...spoken].join(' '),
    across: { ...dayAxis(all), title: 'Days since each batch’s start' },
    up: { ...gravityAxis(all, display), title: gravityTitle(display) },
    series,
    height: 220,
    hasLegend: true,
  };
  return { chart, remarks };
}

export function Overlay({ batches }: { batches: Batch[] }): ReactElement {
  const display = useDisplay();
  const { chart, remarks } = useMemo(() => overlayOf(batches, display), [batches, display]);
  if (chart.series.length === 0) {
    return (
      <Notice text="None of these batches has a dated reading, so there are no curves to overlay." />
    );
  }
  return (
    <Card gap="sm" style={SNUG}>
      <Chart {...chart} />
      {remarks.map((remark, index) => (
        <Text key={index} variant="small" color="muted">
          {remark}
        </Text>
      ))}
    </Card>
  );
}
