import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import Hop from 'lucide-react-native/icons/hop';
import Snowflake from 'lucide-react-native/icons/snowflake';
import ThermometerSun from 'lucide-react-native/icons/thermometer-sun';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { Entry, Reading } from '@/domain/batch';
import type { Display } from '@/domain/display';
import { EVENT_NAMES, type JournalEvent } from '@/domain/events';
import { isAhead } from '@/domain/figures';
import { entryTitle } from '@/domain/journal';
import { type Day, hasTime } from '@/domain/time';
import { Badge } from '@/ui/Badge';
import { type Glyph, Icon } from '@/ui/Icon';
import { Tappable } from '@/ui/Tappable';
import { Text } from '@/ui/Text';
import { Row } from '@/ui/layout';
import { space, themed } from '@/ui/theme';

import { useDisplay, useToday } from '../display/DisplayProvider';

import { EntrySheet } from './EntrySheet';
import { CHANGE_WIDTH, CHEVRON } from './LedgerHead';
import { useBatchSheet, useReadingSheet } from './use-reading-sheet';

const FUTURE = 'In the future';

const EVENT_ICONS: Record<JournalEvent, Glyph> = {
  dryHop: Hop,
  racked: ArrowRightLeft,
  coldCrash: Snowflake,
  diacetylRest: ThermometerSun,
  added: CirclePlus,
};

type Words = (string | null | undefined | false)[];

const listed = (words: Words, separator: string): string => words.filter(Boolean).join(separator);

function dateAndTime(
  { takenAt }: Entry | Reading,
  display: Display,
  today: Day,
): [string, ...Words] {
  if (!takenAt) return [display.when(null)];
  return [display.day(takenAt, today), hasTime(takenAt) && display.time(takenAt)];
}

function Line({
  record,
  day,
  spoken,
  details,
  badge,
  children,
  onPress,
}: {
  record: Entry | Reading;
  day: number | null;
  spoken: Words;
  details: Words;
  badge?: ReactNode;
  /** What the line is about, at its right. */
  children: ReactNode;
  onPress(): void;
}): ReactElement {
  const styles = useStyles();
  const today = useToday();
  const [date, time] = dateAndTime(record, useDisplay(), today);
  const dayText = day !== null && `Day ${day}`;
  const isFuture = isAhead(record.takenAt, today);
  const small = listed([listed([dayText && date, time], ', '), ...details], ' · ');
  return (
    <Tappable
      aria-label={listed([...spoken, isFuture && FUTURE, dayText], ', ')}
      onPress={onPress}
      style={styles.row}
    >
      <Row wrap style={styles.top}>
        <Text variant="strong">{dayText || date}</Text>
        {badge}
        <Row style={styles.subject}>
          {children}
          <View style={styles.chevron}>
            <Icon glyph={ChevronRight} size={CHEVRON} color="outline" />
          </View>
        </Row>
      </Row>
      {small !== '' && (
        <Text variant="small" color="muted">
          {small}
        </Text>
      )}
      {isFuture && (
        <Text variant="smallStrong" color="danger">
          {FUTURE}. Tap to correct its time.
        </Text>
      )}
      {!!record.note && (
        <Text variant="small" numberOfLines={4}>
          {record.note}
        </Text>
      )}
    </Tappable>
  );
}

export function ReadingRow({
  reading,
  previous,
  day,
}: {
  reading: Reading;
  previous: Reading | undefined;
  day: number | null;
}): ReactElement {
  const styles = useStyles();
  const display = useDisplay();
  const openReading = useReadingSheet();
  const [date, time] = dateAndTime(reading, display, useToday());
  const gravity = display.gravityNumber(reading);
  const change = display.change(previous, reading);
  const marker = reading.role !== 'none' && reading.role.toUpperCase();
  const added = !!reading.addition && EVENT_NAMES.added;
  const temperature = display.temperature(reading);
  const more = [display.correction(reading), display.dilution(reading)];
  const facts = [date, marker, time, temperature, gravity, change, reading.note];
  return (
    <Line
      record={reading}
      day={day}
      spoken={['Edit reading', ...facts, added, ...more]}
      details={[temperature, ...more]}
      badge={
        <>
          {marker && <Badge tone="accent" label={marker} />}
          {added && <Badge tone="wash" label={added} />}
        </>
      }
      onPress={() => openReading(reading.batchId, { reading })}
    >
      <Text variant="figure">{gravity}</Text>
      <Text variant="small" color="muted" style={styles.change}>
        {change}
      </Text>
    </Line>
  );
}

export function EntryRow({ entry, day }: { entry: Entry; day: number | null }): ReactElement {
  const display = useDisplay();
  const openSheet = useBatchSheet();
  const when = dateAndTime(entry, display, useToday());
  const { event, ph, note } = entry;
  const measured = [display.temperature(entry), ph != null && `pH ${display.number(ph)}`];
  // Where there is nothing else to it, the measurement is its title.
  const isMeasurement = !event && !note && measured.some(Boolean);
  return (
    <Line
      record={entry}
      day={day}
      spoken={['Edit note', ...when, event && EVENT_NAMES[event], ...measured, note]}
      details={isMeasurement ? [] : measured}
      onPress={() =>
        openSheet(entry.batchId, (batch) => <EntrySheet batch={batch} entry={entry} />)
      }
    >
      {event && <Icon glyph={EVENT_ICONS[event]} size={18} color="accentInk" />}
      <Text variant="name" color={event ? 'accentInk' : 'muted'}>
        {isMeasurement ? listed(measured, ' · ') : entryTitle(entry)}
      </Text>
    </Line>
  );
}

const useStyles = themed((colors) => ({
  row: {
    justifyContent: 'center',
    minHeight: 58,
    paddingVertical: space.sm - 2,
    borderBottomWidth: 1,
    borderColor: colors.rule,
  },
  top: { rowGap: 0 },
  subject: { marginLeft: 'auto', maxWidth: '100%' },
  change: { minWidth: CHANGE_WIDTH, flexShrink: 0, textAlign: 'right' },
  chevron: { marginLeft: -space.xs, marginRight: -space.xs },
}));
