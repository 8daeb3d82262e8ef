import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import type { Batch } from '@/domain/batch';
import { colourOf } from '@/domain/colours';
import { additionsNote, ageOfLatest } from '@/domain/figure-words';
import { type Figures, warningsOf } from '@/domain/figures';
import { glanceOf, styleOf } from '@/domain/glance';
import { summaryOf } from '@/domain/summary';
import { METHOD_NAMES } from '@/domain/words';
import { Glass } from '@/ui/Glass';
import { Notice } from '@/ui/Notice';
import { Text } from '@/ui/Text';
import { View } from '@/ui/plain';
import { RADIUS, space, themed, useIsCramped } from '@/ui/theme';

import { useDisplay, useToday } from '../display/DisplayProvider';

import { FourFigures } from './FourFigures';
import { StageBadge } from './StageBadge';

const unbroken = (words: string | null): string | undefined => words?.replaceAll(' ', '\u00a0');

function Current({ figures }: { figures: Figures }): ReactElement {
  const styles = useStyles();
  const display = useDisplay();
  const age = ageOfLatest(figures, useToday());
  const side = useIsCramped() ? styles.below : styles.current;
  return (
    <View style={side}>
      <View
        accessible
        role="group"
        aria-label={`Current ${display.gravity(figures.latest)}`}
        style={side}
      >
        <Text variant="caps" color="muted">
          Current{display.settings.gravityUnit === 'P' && ' °P'}
        </Text>
        <Text variant="hero">{display.gravityNumber(figures.latest)}</Text>
      </View>
      {age && (
        <Text variant="caption" color="muted">
          {age}
        </Text>
      )}
    </View>
  );
}

interface Props {
  batch: Batch;
  /** For a tab that shows the batch's label, which has its glass and its plan already. */
  isBrief?: boolean;
  /** Elsewhere the plan is cut short, which leaves the ledger room. */
  hasWholePlan?: boolean;
}

/** The top of each tab: the batch's glass, where it stands, and its four figures. */
export function BatchHeader({ batch, isBrief, hasWholePlan }: Props): ReactElement {
  const styles = useStyles();
  const display = useDisplay();
  const today = useToday();
  const isShort = useWindowDimensions().height < 700;
  const summary = summaryOf(batch);
  const { figures } = summary;
  const glance = glanceOf(summary, today, display);
  const additions = additionsNote(figures);
  const hasCurrent = !figures.fg && !!figures.latest;
  const targetOg = display.targetOg(batch);
  const plan = [
    styleOf(batch),
    batch.method && METHOD_NAMES[batch.method],
    ...[display.volume(batch), targetOg && `Target ${targetOg}`].map(unbroken),
  ].filter(Boolean);

  return (
    <View style={styles.header}>
      <View style={styles.card}>
        <View style={[styles.top, { backgroundColor: `${colourOf(batch)}1F` }]}>
          {!isBrief && <Glass of={batch} height={figures.latest ? 52 : 64} />}
          <View style={styles.facts}>
            <StageBadge stage={batch.stage} />
            {glance !== '' && <Text variant="smallStrong">{glance}</Text>}
            {!isBrief && plan.length > 0 && (
              <Text
                variant={figures.latest ? 'small' : 'name'}
                color={figures.latest ? 'muted' : 'ink'}
                numberOfLines={hasWholePlan ? 4 : isShort ? 1 : 2}
                style={styles.below}
              >
                {plan.join('\u00a0· ')}
              </Text>
            )}
          </View>
          {hasCurrent && <Current figures={figures} />}
        </View>
        <FourFigures figures={figures} />
      </View>
      {additions && (
        <Text variant="small" color="muted">
          {additions}
        </Text>
      )}
      {warningsOf(figures, today).map((warning) => (
        <Notice key={warning} tone="warning" text={warning} />
      ))}
    </View>
  );
}

const useStyles = themed((colors) => ({
  header: { gap: space.sm },
  card: {
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: RADIUS,
    borderColor: colors.rule,
    backgroundColor: colors.surface,
  },
  top: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.md - 2,
    paddingHorizontal: space.md - 2,
    paddingVertical: space.sm,
  },
  facts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
    rowGap: 2,
  },
  current: { alignItems: 'flex-end' },
  below: { width: '100%' },
}));
