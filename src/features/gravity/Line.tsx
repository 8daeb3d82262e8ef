import type { ComponentProps, ReactElement } from 'react';

import type { Entry, Reading } from '@/domain/batch';
import { EVENT_NAMES } from '@/domain/events';
import { isAhead } from '@/domain/figures';
import { hasTime } from '@/domain/time';
import { listed } from '@/domain/words';
import { Badge } from '@/ui/Badge';
import { type Glyph, Icon } from '@/ui/Icon';
import { Tappable } from '@/ui/Tappable';
import { Text } from '@/ui/Text';
import { Column, Row } from '@/ui/layout';
import { View } from '@/ui/plain';
import { space, themed } from '@/ui/theme';

import { useDisplay, useToday } from '../display/DisplayProvider';

interface LineProps {
  record: Entry | Reading;
  day: number | null;
  /** What a tap does. */
  action: string;
  marker?: string | false;
  temperature?: string | null;
  /** At the right: what the line is about, and a detail below it. */
  subject: string;
  look: Pick<ComponentProps<typeof Text>, 'variant' | 'color'>;
  icon?: Glyph;
  detail: string;
  isAddition?: boolean;
  afterword?: string;
  onPress(): void;
}

/** Its spoken name has every word that it shows, in their order, as voice control needs. */
export function Line(props: LineProps): ReactElement {
  const { record, day, marker, subject, icon, detail, afterword } = props;
  const { takenAt, note } = record;
  const styles = useStyles();
  const display = useDisplay();
  const today = useToday();
  const date = takenAt ? display.day(takenAt, today) : display.when(null);
  const time = [takenAt && hasTime(takenAt) && display.time(takenAt), props.temperature];
  const added = props.isAddition && EVENT_NAMES.added;
  const future = isAhead(takenAt, today) && 'In the future. Tap to correct its time.';
  const shown = [date, marker, ...time, subject, detail, added, note, afterword, future];

  return (
    <Tappable
      aria-label={listed(', ', props.action, ...shown, day !== null && `Day ${day}`)}
      onPress={props.onPress}
      style={styles.row}
    >
      <Column grow>
        <Row wrap style={styles.tight}>
          <Column>
            <Row wrap style={styles.tight}>
              <Text variant="strong">{date}</Text>
              {marker && <Badge tone="accent" label={marker} />}
            </Row>
            {time.some(Boolean) && (
              <Text variant="small" color="muted">
                {listed(' · ', ...time)}
              </Text>
            )}
          </Column>
          <Column style={styles.subject}>
            <Row gap="xs">
              {icon && <Icon glyph={icon} size={18} color="accentInk" />}
              <Text {...props.look}>{subject}</Text>
            </Row>
            {detail !== '' && (
              <Text variant="small" color="muted">
                {detail}
              </Text>
            )}
          </Column>
        </Row>
        {!!(added || note || afterword) && (
          <Row wrap style={styles.tight}>
            {added && <Badge tone="wash" label={added} />}
            {!!note && (
              <Text variant="small" numberOfLines={4}>
                {note}
              </Text>
            )}
            {!!afterword && (
              <Text variant="small" color="muted" style={styles.subject}>
                {afterword}
              </Text>
            )}
          </Row>
        )}
        {future && (
          <Text variant="smallStrong" color="danger">
            {future}
          </Text>
        )}
      </Column>
      <View style={styles.day}>
        {day !== null && (
          <>
            <Text variant="caps" color="muted">
              Day
            </Text>
            <Text variant="heading" color="muted">
              {day}
            </Text>
          </>
        )}
      </View>
    </Tappable>
  );
}

const useStyles = themed((colors) => ({
  row: {
    // The day is spoken last, and drawn first.
    flexDirection: 'row-reverse',
    alignItems: 'flex-start',
    gap: space.md,
    minHeight: 58,
    paddingVertical: space.sm - 2,
    borderBottomWidth: 1,
    borderColor: colors.rule,
  },
  day: { minWidth: 30, alignItems: 'center', paddingTop: space.xs },
  tight: { rowGap: 0 },
  subject: { alignItems: 'flex-end', marginLeft: 'auto', maxWidth: '100%' },
}));
