import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Batch } from '@/domain/batch';
import { warningsOf } from '@/domain/figures';
import { glanceOf } from '@/domain/glance';
import { summaryOf } from '@/domain/summary';
import { METHOD_NAMES, UNKNOWN } from '@/domain/words';
import { Notice } from '@/ui/Notice';
import { Text } from '@/ui/Text';
import { Column, Row } from '@/ui/layout';
import { RADIUS, space, themed, useIsCramped } from '@/ui/theme';

import { useDisplay, useToday } from '../display/DisplayProvider';

import { StageBadge } from './StageBadge';

interface FigureProps {
  label: string;
  name?: string;
  value: string;
  caption?: string | null;
  isHero?: boolean;
}

function Figure({ label, name = label, value, caption, isHero }: FigureProps): ReactElement {
  const styles = useStyles();
  const isCramped = useIsCramped();
  const isKnown = value !== UNKNOWN;
  return (
    <View
      accessible
      role="group"
      aria-label={`${name} ${isKnown ? value : 'unknown'}${caption ? `, ${caption}` : ''}`}
      style={[styles.figure, isCramped && styles.half]}
    >
      <Text variant="caps" color="muted">
        {label}
      </Text>
      <Text variant="figure" color={isKnown ? (isHero ? 'accentInk' : 'ink') : 'muted'}>
        {value}
      </Text>
      {caption && (
        <Text variant="caption" color="muted" align="center">
          {caption}
        </Text>
      )}
    </View>
  );
}

/** The top of each tab: where the batch stands, and its four figures. */
export function BatchHeader({ batch }: { batch: Batch }): ReactElement {
  const styles = useStyles();
  const display = useDisplay();
  const today = useToday();
  const isCramped = useIsCramped();
  const summary = summaryOf(batch);
  const { og, ogIsMarked, fg, latest, abv, attenuation } = summary.figures;
  const glance = glanceOf(summary, today, display);
  const unit = display.settings.gravityUnit === 'P' ? ' °P' : '';
  const targetOg = display.targetOg(batch);
  const plan = [
    batch.style,
    batch.method && METHOD_NAMES[batch.method],
    display.volume(batch),
    targetOg && `Target ${targetOg}`,
  ].filter(Boolean);

  return (
    <Column gap="md">
      <Column gap="xs">
        <Column gap="sm" style={!isCramped && styles.standing}>
          <Row wrap grow={!isCramped} style={styles.facts}>
            <StageBadge stage={batch.stage} />
            {glance !== '' && <Text variant="smallStrong">{glance}</Text>}
          </Row>
          {!fg && latest && (
            <Column
              accessible
              role="group"
              aria-label={`Current ${display.gravity(latest)}`}
              style={!isCramped && styles.current}
            >
              <Text variant="caps" color="muted">
                Current{unit}
              </Text>
              <Text variant="hero">{display.gravityNumber(latest)}</Text>
            </Column>
          )}
        </Column>
        {plan.length > 0 && (
          <Text variant="small" color="muted" numberOfLines={3}>
            {plan.join(' · ')}
          </Text>
        )}
      </Column>
      <View style={styles.figures}>
        <Figure
          label={`OG${unit}`}
          value={display.gravityNumber(og)}
          caption={og && !ogIsMarked ? 'first reading' : null}
        />
        <Figure label={`FG${unit}`} value={display.gravityNumber(fg)} />
        <Figure label="ABV" value={display.percent(abv)} isHero />
        <Figure label="Atten." name="Attenuation" value={display.percent(attenuation)} />
      </View>
      {warningsOf(summary.figures, today).map((warning) => (
        <Notice key={warning} tone="warning" text={warning} />
      ))}
    </Column>
  );
}

const useStyles = themed((colors) => ({
  facts: { rowGap: 2 },
  standing: { flexDirection: 'row', alignItems: 'center' },
  current: { alignItems: 'flex-end' },
  // The gaps between the cells show the ground, which draws the ledger's rules.
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 1,
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: RADIUS,
    borderColor: colors.rule,
    backgroundColor: colors.rule,
  },
  figure: {
    flexGrow: 1,
    flexBasis: '20%',
    alignItems: 'center',
    paddingVertical: space.sm,
    paddingHorizontal: 2,
    backgroundColor: colors.surface,
  },
  half: { flexBasis: '40%' },
}));
