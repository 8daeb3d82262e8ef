import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { WARNINGS } from '@/domain/figures';
import { glanceOf } from '@/domain/glance';
import type { Summary } from '@/domain/summary';
import { STAGE_NAMES } from '@/domain/words';
import { Button } from '@/ui/Button';
import { Icon } from '@/ui/Icon';
import { Tappable } from '@/ui/Tappable';
import { Text } from '@/ui/Text';
import { Column, Row } from '@/ui/layout';
import { RADIUS, space, themed, useIsCramped } from '@/ui/theme';

import { StageBadge } from '../batch/StageBadge';
import { useDisplay, useToday } from '../display/DisplayProvider';
import { useReadingSheet } from '../gravity/use-reading-sheet';

export function BatchCard({ summary }: { summary: Summary }): ReactElement {
  const styles = useStyles();
  const display = useDisplay();
  const today = useToday();
  const openReading = useReadingSheet();
  const isCramped = useIsCramped();
  const { id, name, style, stage, figures } = summary;
  // The style goes last, where right-to-left text cannot pull the date apart.
  const about = [figures.brewDate && display.day(figures.brewDate, today), style].filter(Boolean);
  const gravity = figures.latest && display.gravity(figures.latest);
  const abv = figures.abv && `${display.percent(figures.abv)} ABV`;
  const warning = figures.warning && WARNINGS[figures.warning];
  const glance = glanceOf(summary, today, display);
  const spoken = [name, ...about, gravity, abv, STAGE_NAMES[stage], glance, warning];

  return (
    <View style={styles.card}>
      <Tappable
        role="link"
        aria-label={spoken.filter(Boolean).join(', ')}
        onPress={() => router.navigate(`/batch/${id}`)}
        style={styles.body}
      >
        <View style={[styles.top, isCramped && styles.stacked]}>
          <Column grow={!isCramped}>
            <Text variant="heading" numberOfLines={2}>
              {name}
            </Text>
            {about.length > 0 && (
              <Text variant="small" color="muted" numberOfLines={2}>
                {about.join(' · ')}
              </Text>
            )}
          </Column>
          {gravity && (
            <View style={!isCramped && styles.figures}>
              <Text variant="title">{gravity}</Text>
              {abv && (
                <Text variant="smallStrong" color="accentInk">
                  {abv}
                </Text>
              )}
              {warning && <Icon glyph={TriangleAlert} size={18} color="danger" />}
            </View>
          )}
        </View>
        <Row wrap style={styles.facts}>
          <StageBadge stage={stage} />
          {glance !== '' && <Text variant="small">{glance}</Text>}
        </Row>
      </Tappable>
      {stage === 'fermenting' && (
        <Button
          kind="quiet"
          icon={Plus}
          label="Add reading"
          name={`Add reading to ${name}`}
          onPress={() => openReading(id, { isFromBoard: true })}
          style={styles.action}
        />
      )}
    </View>
  );
}

const useStyles = themed((colors) => ({
  card: {
    marginHorizontal: space.lg,
    marginBottom: space.md,
    borderWidth: 1,
    borderRadius: RADIUS,
    borderColor: colors.rule,
    backgroundColor: colors.surface,
  },
  body: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.md },
  top: { flexDirection: 'row', gap: space.md },
  stacked: { flexDirection: 'column', gap: 0 },
  figures: { alignItems: 'flex-end', marginTop: -4 },
  facts: { rowGap: space.xs },
  action: { borderRadius: 0, borderTopColor: colors.rule },
}));
