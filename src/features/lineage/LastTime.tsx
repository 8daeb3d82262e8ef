import ChartLine from '@lucide/icons/icons/chart-line';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { type Batch, TOP_RATING } from '@/domain/batch';
import { figuresOf } from '@/domain/figures';
import { lessonsOf, ratingOf } from '@/domain/tastings';
import { Glass } from '@/ui/Glass';
import { Pill } from '@/ui/Pill';
import { Tappable } from '@/ui/Tappable';
import { Heading, Text } from '@/ui/Text';
import { Stars } from '@/ui/fields/rating';
import { Card, Column, Row } from '@/ui/layout';
import { space, themed } from '@/ui/theme';

import { useDisplay } from '../display/DisplayProvider';
import { useBatch } from '../log/queries';
import { ProBadge } from '../pro/ProBadge';

function LastBrew({ batchId, lastId }: { batchId: string; lastId: string }): ReactElement | null {
  const styles = useStyles();
  const display = useDisplay();
  const { data: last } = useBatch(lastId);
  if (!last) return null;
  const { og, fg, abv, attenuation } = figuresOf(last);
  const rating = ratingOf(last);
  const lessons = lessonsOf(last);
  const figures = [
    [og && `OG ${display.gravity(og)}`, fg && `FG ${display.gravity(fg)}`],
    [
      abv && `${display.percent(abv)} ABV`,
      attenuation && `${display.percent(attenuation)} attenuation`,
    ],
  ].flatMap((line) => line.filter(Boolean).join(' · ') || []);
  const spoken = [`Open ${last.name}`, ...figures, rating && `${rating} of ${TOP_RATING} stars`];

  return (
    <Card gap="xs" style={styles.card}>
      <Row wrap style={styles.head}>
        <Heading variant="caps" color="muted">
          Last time
        </Heading>
        <Row>
          <ProBadge />
          <Pill
            label="Compare"
            icon={ChartLine}
            onPress={() => router.push(`/compare?ids=${lastId},${batchId}`)}
          />
        </Row>
      </Row>
      <Tappable
        aria-label={spoken.filter(Boolean).join(', ')}
        onPress={() => router.push(`/batch/${lastId}`)}
      >
        <Row gap="md">
          <Glass of={last} height={40} />
          <Column grow>
            <Row wrap style={styles.head}>
              <Text variant="name">{last.name}</Text>
              {!!rating && <Stars rating={rating} />}
            </Row>
            {figures.map((line) => (
              <Text key={line} variant="small" color="muted">
                {line}
              </Text>
            ))}
          </Column>
        </Row>
      </Tappable>
      {lessons.length > 0 && (
        <Column style={styles.lessons}>
          <Text variant="caps" color="accentInk">
            Next time
          </Text>
          <Text selectable>{lessons.join('\n')}</Text>
        </Column>
      )}
    </Card>
  );
}

/** How the brew that this one repeats turned out, and what its tastings said to change. */
export function LastTime({ batch }: { batch: Batch }): ReactElement | null {
  return batch.rebrewOf ? <LastBrew batchId={batch.id} lastId={batch.rebrewOf} /> : null;
}

const useStyles = themed((colors) => ({
  card: { paddingTop: space.xs },
  head: { justifyContent: 'space-between', rowGap: 0 },
  lessons: {
    marginTop: space.sm,
    paddingLeft: space.md,
    borderLeftWidth: 3,
    borderColor: colors.accent,
  },
}));
