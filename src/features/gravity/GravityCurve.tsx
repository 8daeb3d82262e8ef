import { extent } from 'd3-array';
import { type ReactElement, useMemo } from 'react';

import type { Batch } from '@/domain/batch';
import { curveOf, dayAxis, gravityAxis, temperatureAxis } from '@/domain/curve';
import type { Display } from '@/domain/display';
import { symbolOf } from '@/domain/units';
import { counted } from '@/domain/words';
import { Text } from '@/ui/Text';
import { Chart, type ChartProps, type Series } from '@/ui/chart/Chart';
import { PENS } from '@/ui/chart/pens';
import { Column } from '@/ui/layout';

import { useDisplay } from '../display/DisplayProvider';

import { gravityTitle, spokenGravity } from './curve-words';

function chartOf(batch: Batch, display: Display): { chart: ChartProps; caption: string } | null {
  const { gravity, temperature, marks, undated } = curveOf(batch, display);
  if (gravity.length < 2) return null;

  const up = { ...gravityAxis(gravity, display), title: gravityTitle(display) };
  const series: Series[] = [{ label: 'Gravity', points: gravity, pen: PENS[0] }];
  let description = `Gravity curve: ${spokenGravity(gravity, display)}.`;
  const [coldest, warmest] = extent(temperature, ({ y }) => y);
  if (coldest !== undefined) {
    const degrees = symbolOf(display.settings.tempUnit);
    const axis = temperatureAxis(temperature, up, display);
    series.push({ label: `Temperature, ${degrees}`, points: temperature, pen: PENS[1], axis });
    const range = [...new Set([coldest, warmest])].map(display.number).join(' to ');
    description += ` Temperature ${range} ${degrees}.`;
  }

  const across = { ...dayAxis([...gravity, ...temperature, ...marks]), title: 'Days' };
  const hasLegend = series.length > 1;
  const caption = [
    marks.length > 0 && `Marked, from the left: ${marks.map(({ label }) => label).join(', ')}.`,
    undated > 0 && `The curve leaves out ${counted(undated, 'reading')} without a date.`,
  ];
  return {
    chart: { description, across, up, series, marks, height: 130, hasLegend },
    caption: caption.filter(Boolean).join(' '),
  };
}

/** The batch's own curve, with its temperature. Shows once two readings have a date. */
export function GravityCurve({ batch }: { batch: Batch }): ReactElement | null {
  const display = useDisplay();
  const curve = useMemo(() => chartOf(batch, display), [batch, display]);
  if (!curve) return null;
  return (
    <Column gap="xs">
      <Chart {...curve.chart} />
      {curve.caption !== '' && (
        <Text variant="small" color="muted">
          {curve.caption}
        </Text>
      )}
    </Column>
  );
}
