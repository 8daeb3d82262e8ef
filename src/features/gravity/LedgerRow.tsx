import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Reading } from '@/domain/batch';
import { hasTime } from '@/domain/time';
import { symbolOf } from '@/domain/units';
import { Badge } from '@/ui/Badge';
import { Icon } from '@/ui/Icon';
import { Tappable } from '@/ui/Tappable';
import { Text } from '@/ui/Text';
import { Column, Row } from '@/ui/layout';
import { space, themed, useIsCramped } from '@/ui/theme';

import { useDisplay, useToday } from '../display/DisplayProvider';

import { useReadingSheet } from './use-reading-sheet';

const CHEVRON = 16;

interface Props {
  reading: Reading;
  previous?: Reading;
}

export function LedgerHead({
  isNewestFirst,
  onFlip,
}: {
  isNewestFirst: boolean;
  onFlip(): void;
}): ReactElement {
  const styles = useStyles();
  const { gravityUnit } = useDisplay().settings;
  const isCramped = useIsCramped();
  const order = isNewestFirst ? 'Newest first' : 'Oldest first';
  return (
    <Tappable accessibilityHint="Reverses the order" onPress={onFlip} style={styles.head}>
      <Row gap="xs" grow>
        <Text variant="caps" color="accentInk">
          {order}
        </Text>
        <Icon glyph={ArrowDownUp} size={13} color="accentInk" />
      </Row>
      {!isCramped && (
        <>
          <Text variant="caps" color="muted">
            {symbolOf(gravityUnit)}
          </Text>
          <Text variant="caps" color="muted" style={styles.change}>
            Change
          </Text>
        </>
      )}
    </Tappable>
  );
}

export function LedgerRow({ reading, previous }: Props): ReactElement {
  const styles = useStyles();
  const display = useDisplay();
  const today = useToday();
  const openReading = useReadingSheet();
  const isCramped = useIsCramped();
  const { takenAt, role, note } = reading;
  const change = display.change(previous, reading);
  const marker = role !== 'none' && role.toUpperCase();
  const temperature = display.temperature(reading);
  const correction = display.correction(reading);
  const detail = [takenAt && hasTime(takenAt) && display.time(takenAt), temperature].filter(
    Boolean,
  );
  const day = takenAt ? display.day(takenAt, today) : display.when(null);
  const spoken = [
    'Edit reading',
    day,
    marker,
    ...detail,
    display.gravityNumber(reading),
    change,
    note,
    correction,
  ];

  const when = (
    <Column grow={!isCramped}>
      <Row wrap style={styles.day}>
        <Text variant="strong">{day}</Text>
        {marker && <Badge tone="accent" label={marker} />}
      </Row>
      {detail.length > 0 && (
        <Text variant="small" color="muted">
          {detail.join(' · ')}
        </Text>
      )}
    </Column>
  );

  return (
    <Tappable
      aria-label={spoken.filter(Boolean).join(', ')}
      onPress={() => openReading(reading.batchId, { reading })}
      style={styles.row}
    >
      {isCramped && when}
      <Row>
        {!isCramped && when}
        <Text variant="figure">{display.gravityNumber(reading)}</Text>
        <Text variant="small" color="muted" style={[styles.change, isCramped && styles.when]}>
          {change}
        </Text>
        <View style={styles.chevron}>
          <Icon glyph={ChevronRight} size={CHEVRON} color="outline" />
        </View>
      </Row>
      {!!(note || correction) && (
        <Row wrap gap="xs">
          <Text variant="small" numberOfLines={4}>
            {note}
          </Text>
          {correction && (
            <Text variant="small" color="muted" style={styles.correction}>
              {correction}
            </Text>
          )}
        </Row>
      )}
    </Tappable>
  );
}

const useStyles = themed((colors) => ({
  head: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: space.sm,
    paddingRight: CHEVRON,
    paddingBottom: space.xs,
    borderBottomWidth: 1,
    borderColor: colors.outline,
  },
  row: {
    justifyContent: 'center',
    minHeight: 58,
    paddingVertical: space.sm,
    borderBottomWidth: 1,
    borderColor: colors.rule,
  },
  when: { flex: 1 },
  day: { rowGap: 0 },
  correction: { marginLeft: 'auto' },
  change: { minWidth: 58, flexShrink: 0, textAlign: 'right' },
  chevron: { marginLeft: -space.xs, marginRight: -space.xs },
}));
