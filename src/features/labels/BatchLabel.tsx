import Tags from '@lucide/icons/icons/tags';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { type Batch, TOP_RATING } from '@/domain/batch';
import { inkOn } from '@/domain/colours';
import { FOAM } from '@/domain/glasses';
import { ratingOf } from '@/domain/tastings';
import { BUBBLES, HEAD_WAVE, INK } from '@/formats/labels/designs';
import { labelOf } from '@/formats/labels/label';
import { Pill } from '@/ui/Pill';
import { Text } from '@/ui/Text';
import { Stars } from '@/ui/fields/rating';
import { Column, Row } from '@/ui/layout';
import { Circle, Path, Svg, View } from '@/ui/plain';
import { RADIUS, space, themed, useIsCramped } from '@/ui/theme';

import { useDisplay } from '../display/DisplayProvider';

/** A packaged batch as its printed label shows it, in text that follows the reader's size. */
export function BatchLabel({ batch }: { batch: Batch }): ReactElement {
  const styles = useStyles();
  const display = useDisplay();
  const isCramped = useIsCramped();
  const label = labelOf(batch, display, display.settings.brewerName);
  const { name, style, abv, dates, colour, brewer } = label;
  const rating = ratingOf(batch);
  const ink = { color: inkOn(colour) };

  return (
    <Column gap="xs">
      <View role="group" aria-label="Label" style={[styles.label, { backgroundColor: colour }]}>
        <Svg aria-hidden viewBox="800 150 100 160" width={36} height={58} style={styles.bubbles}>
          {BUBBLES.map(([x, y, r]) => (
            <Circle key={y} cx={x} cy={y} r={r} fill={FOAM} opacity={0.3} />
          ))}
        </Svg>
        <View style={styles.head}>
          {!!brewer && (
            <Text variant="smallStrong" style={{ color: INK }}>
              {brewer}
            </Text>
          )}
        </View>
        <Svg aria-hidden viewBox="0 90 900 60" preserveAspectRatio="none" style={styles.wave}>
          <Path d={HEAD_WAVE} fill={FOAM} />
        </Svg>
        <Column gap="sm" style={styles.body}>
          <Text
            variant={name.length > 30 || isCramped ? 'heading' : 'hero'}
            style={[styles.name, ink]}
          >
            {name}
          </Text>
          <Row wrap style={styles.spread}>
            <Text variant="strong" numberOfLines={2} style={ink}>
              {style}
            </Text>
            {abv && (
              <Text variant="title" style={ink}>
                {abv}
                <Text variant="caps" style={ink}>
                  {' ABV'}
                </Text>
              </Text>
            )}
          </Row>
          {dates.length > 0 && (
            <Row
              wrap
              style={[
                styles.spread,
                styles.dates,
                isCramped && styles.apart,
                { borderColor: ink.color },
              ]}
            >
              {dates.map(({ title, day }) => (
                <View key={title}>
                  <Text variant="caps" style={ink}>
                    {title}
                  </Text>
                  <Text variant="small" style={ink}>
                    {day}
                  </Text>
                </View>
              ))}
            </Row>
          )}
        </Column>
      </View>
      <Row wrap style={styles.foot}>
        {!!rating && (
          <View accessible role="img" aria-label={`Rated ${rating} of ${TOP_RATING} stars`}>
            <Stars rating={rating} />
          </View>
        )}
        <View style={styles.print}>
          <Pill
            label="Print labels"
            icon={Tags}
            onPress={() => router.push(`/labels/${batch.id}`)}
          />
        </View>
      </Row>
    </Column>
  );
}

const useStyles = themed((colors) => ({
  label: { overflow: 'hidden', borderWidth: 1, borderRadius: RADIUS, borderColor: colors.rule },
  head: {
    minHeight: space.xl,
    paddingTop: space.sm,
    paddingHorizontal: space.md,
    backgroundColor: FOAM,
  },
  wave: { width: '100%', height: space.xl, marginTop: -1 },
  bubbles: { position: 'absolute', top: 46, right: space.xs },
  body: { padding: space.md },
  name: { paddingRight: space.xxl },
  spread: { justifyContent: 'space-between', alignItems: 'baseline', gap: space.xs },
  dates: { paddingTop: space.sm, borderTopWidth: 1 },
  apart: { columnGap: space.xl },
  foot: { rowGap: 0 },
  print: { marginLeft: 'auto' },
}));
