import type { ReactElement } from 'react';
import { StyleSheet, type TextStyle, type ViewStyle } from 'react-native';

import { colourOf, inkOn } from '@/domain/colours';
import type { Summary } from '@/domain/summary';
import { Glass } from '@/ui/Glass';
import { Text } from '@/ui/Text';
import { View } from '@/ui/plain';
import { RADIUS, space, useIsCramped } from '@/ui/theme';

import type { CardWords } from './card-words';

interface Props {
  summary: Summary;
  words: CardWords;
}

function labelIn(colour: string): { paper: ViewStyle; ink: TextStyle } {
  const ink = inkOn(colour);
  const keyline = `inset 0 0 0 4px ${colour}, inset 0 0 0 5px ${ink}59`;
  return { paper: { backgroundColor: colour, boxShadow: keyline }, ink: { color: ink } };
}

/** A batch in the making shows its glass and gravity. A packaged one wears its label, with its ABV. */
export function CardTop({ summary, words }: Props): ReactElement {
  const isCramped = useIsCramped();
  const { about, gravity, abv, soFar, additions } = words;
  const isLabel = summary.cellar !== null || summary.stage === 'packaged';
  const label = isLabel ? labelIn(colourOf(summary)) : undefined;
  const leadsWithAbv = isLabel && abv !== null;
  return (
    <View style={[styles.top, isCramped && styles.wrapped, isLabel && styles.label, label?.paper]}>
      {!isLabel && !isCramped && <Glass of={summary} />}
      <View style={styles.names}>
        <Text variant="heading" numberOfLines={isCramped ? 4 : 2} style={label?.ink}>
          {summary.name}
        </Text>
        {about !== '' && (
          <Text variant="small" color="muted" numberOfLines={2} style={label?.ink}>
            {about}
          </Text>
        )}
      </View>
      {gravity && (
        <View style={isCramped ? styles.below : styles.figures}>
          <Text variant={leadsWithAbv ? 'small' : 'figure'} style={label?.ink}>
            {gravity}
          </Text>
          {(abv ?? soFar) && (
            <Text variant={leadsWithAbv ? 'title' : 'small'} color="accentInk" style={label?.ink}>
              {abv ?? soFar}
              {abv && (
                <Text variant="caps" color="accentInk" style={label?.ink}>
                  {' ABV'}
                </Text>
              )}
            </Text>
          )}
          {additions && (
            <Text variant="caption" color="muted" style={label?.ink}>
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
