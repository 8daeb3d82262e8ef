import { keepPreviousData, useQuery } from '@tanstack/react-query';
import Big from 'big.js';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { UNKNOWN } from '@/domain/words';
import type { Narrowing } from '@/store/types';
import { Text } from '@/ui/Text';
import { Column, Row } from '@/ui/layout';
import { space } from '@/ui/theme';

import { useDisplay } from '../display/DisplayProvider';
import { useLog } from '../log/LogProvider';
import { LISTS } from '../log/refresh';

const SHORT_LABELS: Record<string, string> = {
  'Batches brewed': 'Brewed',
  'Mean attenuation': 'Mean att.',
};

// SQLite may give 5.25 as 5.2499999999, so that error is rounded away first.
const rounded = (mean: number | null | undefined, places: number): string | null =>
  mean == null ? null : Big(mean).round(9).toFixed(places);

/** The totals of the batches in the table that have been brewed. */
export function Totals({ narrowing }: { narrowing: Narrowing }): ReactElement {
  const display = useDisplay();
  const log = useLog();
  const { data } = useQuery({
    queryKey: [LISTS, 'totals', narrowing],
    queryFn: () => log.totals(narrowing),
    placeholderData: keepPreviousData,
  });
  const totals = {
    'Batches brewed': String(data?.batches ?? UNKNOWN),
    Volume: display.volume({ volumeL: data?.volumeL }) ?? UNKNOWN,
    'Mean ABV': display.percent(rounded(data?.abv, 1)),
    'Mean attenuation': display.percent(rounded(data?.attenuation, 0)),
  };
  return (
    <Row wrap gap="sm" style={styles.totals}>
      {Object.entries(totals).map(([label, value]) => (
        <Column key={label} accessible role="group" aria-label={`${label} ${value}`}>
          <Text variant="heading">{value}</Text>
          <Text variant="caption" color="muted">
            {SHORT_LABELS[label] ?? label}
          </Text>
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  totals: {
    justifyContent: 'space-between',
    rowGap: space.xs,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
});
