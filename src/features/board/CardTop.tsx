import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colourOf, inkOn } from '@/domain/colours';
import type { Summary } from '@/domain/summary';
import { Glass } from '@/ui/Glass';
import { Text } from '@/ui/Text';
import { RADIUS, space, useIsCramped } from '@/ui/theme';

import type { CardWords } from './card-words';

interface Props {
  summary: Summary;
  words: CardWords;
}

/** A batch that is still being made: its glass, and its gravity large. */
export function GlassTop({ summary, words }: Props): ReactElement {
  const isCramped = useIsCramped();
  const { about, gravity, abv, soFar, additions } = words;
  return (
    <View style={[styles.top, isCramped && styles.wrapped]}>
      <Glass of={summary} />
      <View style={styles.names}>
        <Text variant="heading" numberOfLines={2}>
          {summary.name}
        </Text>
        {about !== '' && (
          <Text variant="small" color="muted" numberOfLines={2}>
            {about}
          </Text>
        )}
      </View>
      {gravity && (
        <View style={isCramped ? styles.below : styles.figures}>
          <Text variant="figure">{gravity}</Text>
          {(abv ?? soFar) && (
            <Text variant={abv ? 'smallStrong' : 'small'} color="accentInk">
              {abv ? `${abv} ABV` : soFar}
            </Text>
          )}
          {additions && (
            <Text variant="caption" color="muted">
              {additions}
            </Text>
          )}
        </View>
      )}
    </View>
  );
}

/** A packaged batch wears its label: the beer's colour, and its ABV large. */
export function LabelTop({ summary, words }: Props): ReactElement {
  const isCramped = useIsCramped();
  const { about, gravity, abv, additions } = words;
  const colour = colourOf(summary);
  const ink = { color: inkOn(colour) };
  return (
    <View
      style={[
        styles.top,
        styles.label,
        isCramped && styles.wrapped,
        {
          backgroundColor: colour,
          boxShadow: `inset 0 0 0 4px ${colour}, inset 0 0 0 5px ${ink.color}59`,
        },
      ]}
    >
      <View style={styles.names}>
        <Text variant="heading" numberOfLines={2} style={ink}>
          {summary.name}
        </Text>
        {about !== '' && (
          <Text variant="small" numberOfLines={2} style={ink}>
            {about}
          </Text>
        )}
      </View>
      {gravity && (
        <View style={isCramped ? styles.below : styles.figures}>
          <Text variant={abv ? 'small' : 'figure'} style={ink}>
            {gravity}
          </Text>
          {abv && (
            <Text variant="title" style={ink}>
              {abv}
              <Text variant="caps" style={ink}>
                {' ABV'}
              </Text>
            </Text>
          )}
          {additions && (
            <Text variant="caption" style={ink}>
              {additions}
            </Text>
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  top: {
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: space.md,
    paddingHorizontal: space.md,
    paddingTop: space.md,
  },
  label: {
    minHeight: 72,
    paddingHorizontal: space.lg,
    paddingBottom: space.md,
    borderTopLeftRadius: RADIUS - 1,
    borderTopRightRadius: RADIUS - 1,
  },
  wrapped: { flexWrap: 'wrap' },
  names: { flex: 1, minWidth: 0 },
  figures: { alignItems: 'flex-end' },
  below: { width: '100%' },
});
