import Bell from '@lucide/icons/icons/bell';
import Plus from '@lucide/icons/icons/plus';
import TriangleAlert from '@lucide/icons/icons/triangle-exclamation-point';
import type { ReactElement } from 'react';

import { colourOf } from '@/domain/colours';
import type { Summary } from '@/domain/summary';
import { Icon } from '@/ui/Icon';
import { Pill } from '@/ui/Pill';
import { Tappable } from '@/ui/Tappable';
import { Text } from '@/ui/Text';
import { Stars } from '@/ui/fields/rating';
import { Pressable, View } from '@/ui/plain';
import { RADIUS, space, TARGET, themed, useIsCramped } from '@/ui/theme';

import { StageBadge } from '../batch/StageBadge';
import { CardCountdown } from '../brew-day/CardCountdown';
import { CellarActions } from '../cellar/CellarActions';
import { useDisplay, useToday } from '../display/DisplayProvider';
import { useReadingSheet } from '../gravity/use-reading-sheet';

import { CardTop } from './CardTop';
import { SmallCurve } from './SmallCurve';
import { cardWordsOf } from './card-words';
import { useOpenBatch } from './use-open-batch';

function AddReading({ id, name }: Pick<Summary, 'id' | 'name'>): ReactElement {
  const openReading = useReadingSheet();
  return (
    <Pill
      tone="wash"
      icon={Plus}
      label="Add reading"
      name={`Add reading to ${name}`}
      onPress={() => openReading(id, { isFromBoard: true })}
    />
  );
}

export function BatchCard({ summary }: { summary: Summary }): ReactElement {
  const styles = useStyles();
  const isCramped = useIsCramped();
  const words = cardWordsOf(summary, useToday(), useDisplay());
  const { id, name, stage, figures, cellar, rating, sketch, brewDay } = summary;
  const { glance, next, foot } = words;
  const opening = useOpenBatch(id);
  const isInCellar = stage === 'packaged' && cellar?.isFinished === false;

  return (
    <View style={styles.card}>
      <Tappable role="link" aria-label={words.spoken} {...opening}>
        <CardTop summary={summary} words={words} />
        <View style={styles.standing}>
          <View style={[styles.facts, !isCramped && styles.grown]}>
            <StageBadge stage={stage} />
            {figures.warning && <Icon glyph={TriangleAlert} size={18} color="danger" />}
            {glance !== '' && <Text variant="small">{glance}</Text>}
            {next && (
              <View style={styles.next}>
                <Icon glyph={Bell} size={15} color={next.isDue ? 'accentInk' : 'muted'} />
                <Text
                  variant={next.isDue ? 'smallStrong' : 'small'}
                  color={next.isDue ? 'accentInk' : 'ink'}
                  numberOfLines={2}
                >
                  {next.text}
                </Text>
              </View>
            )}
          </View>
          {sketch && !isCramped && <SmallCurve sketch={sketch} colour={colourOf(summary)} />}
          {rating !== null && <Stars rating={rating} size={16} />}
        </View>
      </Tappable>
      {brewDay && (
        // Outside the link, whose name must not change every second.
        <Pressable accessible={false} tabIndex={-1} style={styles.countdown} {...opening}>
          <CardCountdown brewDay={brewDay} />
        </Pressable>
      )}
      {(stage === 'fermenting' || isInCellar) && (
        <View style={styles.foot}>
          <Text
            variant={isInCellar ? 'name' : 'small'}
            color={isInCellar ? 'ink' : 'muted'}
            style={isCramped ? styles.whole : styles.footWords}
          >
            {foot}
          </Text>
          {isInCellar ? <CellarActions summary={summary} /> : <AddReading id={id} name={name} />}
        </View>
      )}
    </View>
  );
}

const useStyles = themed((colors) => ({
  card: {
    marginHorizontal: space.md,
    marginBottom: space.md - 2,
    borderWidth: 1,
    borderRadius: RADIUS,
    borderColor: colors.rule,
    backgroundColor: colors.surface,
  },
  standing: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.md - 2,
  },
  facts: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
    rowGap: space.xs,
  },
  grown: { flex: 1 },
  next: { flexDirection: 'row', alignItems: 'center', width: '100%', gap: space.sm - 2 },
  countdown: {
    justifyContent: 'center',
    minHeight: TARGET,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderTopWidth: 1,
    borderColor: colors.rule,
  },
  foot: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: space.sm - 2,
    paddingLeft: space.md,
    paddingRight: space.sm,
    borderTopWidth: 1,
    borderColor: colors.rule,
  },
  whole: { width: '100%', paddingTop: space.xs },
  footWords: { flexGrow: 1, flexBasis: 0, minWidth: 64, paddingVertical: space.xs },
}));
