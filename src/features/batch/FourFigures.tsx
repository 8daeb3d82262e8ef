import type { ReactElement } from 'react';

import type { Figures } from '@/domain/figures';
import { UNKNOWN } from '@/domain/words';
import { Text } from '@/ui/Text';
import { View } from '@/ui/plain';
import { space, themed, useIsCramped } from '@/ui/theme';

import { useDisplay } from '../display/DisplayProvider';

interface CellProps {
  label: string;
  name?: string;
  value: string;
  caption?: string | null;
  /** Stands apart from the value, which stays unknown until there is an FG. */
  soFar?: string | null;
  isHero?: boolean;
  /** Label and value share one line. */
  isSlim?: boolean;
}

function Cell(props: CellProps): ReactElement {
  const { label, name = label, value, caption, soFar, isHero } = props;
  const isSlim = props.isSlim || !!soFar;
  const styles = useStyles();
  const isCramped = useIsCramped();
  const isKnown = value !== UNKNOWN;
  return (
    <View style={[styles.cell, isCramped && styles.half]}>
      <View
        accessible
        role="group"
        aria-label={`${name} ${isKnown ? value : 'unknown'}${caption ? `, ${caption}` : ''}`}
        style={isSlim ? styles.slim : styles.stacked}
      >
        <Text variant="caps" color="muted">
          {label}
        </Text>
        <Text
          variant={isSlim ? 'caption' : 'figure'}
          color={isKnown ? (isHero ? 'accentInk' : 'ink') : 'muted'}
        >
          {value}
        </Text>
        {caption && (
          <Text variant="caption" color="muted" align="center">
            {caption}
          </Text>
        )}
      </View>
      {soFar && (
        <View accessible role="group" aria-label={`${name} so far ${soFar}`} style={styles.stacked}>
          <Text variant="heading" color={isHero ? 'accentInk' : 'ink'}>
            {soFar}
          </Text>
          <Text variant="caption" color="muted">
            so far
          </Text>
        </View>
      )}
    </View>
  );
}

/** OG, FG, ABV and attenuation. Before the first reading they take only a line. */
export function FourFigures({ figures }: { figures: Figures }): ReactElement {
  const styles = useStyles();
  const { settings, gravityNumber, percent } = useDisplay();
  const { og, ogIsMarked, fg, latest, abv, attenuation, soFar } = figures;
  const unit = settings.gravityUnit === 'P' ? ' °P' : '';
  const isSlim = !latest;
  return (
    <View style={styles.figures}>
      <Cell
        label={`OG${unit}`}
        value={gravityNumber(og)}
        caption={og && !ogIsMarked ? 'first reading' : null}
        isSlim={isSlim}
      />
      <Cell label={`FG${unit}`} value={gravityNumber(fg)} isSlim={isSlim} />
      <Cell
        label="ABV"
        value={percent(abv)}
        soFar={soFar?.abv && percent(soFar.abv)}
        isHero
        isSlim={isSlim}
      />
      <Cell
        label="Atten."
        name="Attenuation"
        value={percent(attenuation)}
        soFar={soFar?.attenuation && percent(soFar.attenuation)}
        isSlim={isSlim}
      />
    </View>
  );
}

const useStyles = themed((colors) => ({
  // The gaps between the cells show the ground, which draws the ledger's rules.
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 1,
    paddingTop: 1,
    backgroundColor: colors.rule,
  },
  cell: {
    flexGrow: 1,
    flexBasis: '20%',
    paddingVertical: space.sm - 2,
    backgroundColor: colors.surface,
  },
  half: { flexBasis: '40%' },
  stacked: { alignItems: 'center' },
  slim: { flexDirection: 'row', justifyContent: 'center', gap: space.xs },
}));
