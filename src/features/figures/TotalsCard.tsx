import { keepPreviousData, useQuery } from '@tanstack/react-query';
import Big from 'big.js';
import type { ReactElement } from 'react';

import { UNKNOWN } from '@/domain/words';
import type { Narrowing } from '@/store/types';
import { Text } from '@/ui/Text';
import { Card, Column, Row } from '@/ui/layout';
import { space, themed } from '@/ui/theme';

import { useDisplay } from '../display/DisplayProvider';
import { useLog } from '../log/LogProvider';
import { LISTS } from '../log/refresh';

// Binary noise would otherwise decide a mean that ends in exactly a half.
const rounded = (mean: number | null | undefined, places: number): string | null =>
  mean == null ? null : Big(mean).round(9).toFixed(places);

/** The totals of the batches in the table that have been brewed. */
export function TotalsCard({ narrowing }: { narrowing: Narrowing }): ReactElement {
  const styles = useStyles();
  const display = useDisplay();
  const log = useLog();
  const { data } = useQuery({
    queryKey: [LISTS, 'totals', narrowing],
    queryFn: () => log.totals(narrowing),
    placeholderData: keepPreviousData,
  });
  const totals = {
    Batches: String(data?.batches ?? UNKNOWN),
    Volume: display.volume({ volumeL: data?.volumeL }) ?? UNKNOWN,
    'Mean ABV': display.percent(rounded(data?.abv, 1)),
    'Mean attenuation': display.percent(rounded(data?.attenuation, 0)),
  };
  return (
    <Card gap="xs" style={styles.card}>
      <Text variant="smallStrong" color="accentInk">
        {narrowing.year ? `Brewed in ${narrowing.year}` : 'Brewed in all years'}
      </Text>
      <Row wrap gap="md" style={styles.totals}>
        {Object.entries(totals).map(([label, value]) => (
          <Column key={label} accessible role="group" aria-label={`${label} ${value}`}>
            <Text variant="heading">{value}</Text>
            <Text variant="caption" color="muted">
              {label}
            </Text>
          </Column>
        ))}
      </Row>
    </Card>
  );
}

const useStyles = themed(() => ({
  card: {
    marginHorizontal: space.lg,
    marginTop: space.md,
    marginBottom: space.xs,
    padding: space.md,
  },
  totals: { justifyContent: 'space-between', rowGap: space.xs },
}));
