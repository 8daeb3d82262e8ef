import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { duration } from '@/domain/display';
import type { TimelineRow } from '@/domain/timeline';
import { STEP_NAMES } from '@/domain/words';
import { Badge } from '@/ui/Badge';
import { Button } from '@/ui/Button';
import { useKeptInSight } from '@/ui/FormScroll';
import { Icon } from '@/ui/Icon';
import { Tappable } from '@/ui/Tappable';
import { Text } from '@/ui/Text';
import { Column, Row } from '@/ui/layout';
import { space, themed, useIsCramped } from '@/ui/theme';

import { useDisplay, useToday } from '../display/DisplayProvider';

const DOT = 22;
const DOT_TOP = 19;

interface Props {
  row: TimelineRow;
  isNext: boolean;
  onStamp(): void;
  onEdit(): void;
}

export function StepRow({ row, isNext, onStamp, onEdit }: Props): ReactElement {
  const styles = useStyles();
  const display = useDisplay();
  const today = useToday();
  const isCramped = useIsCramped();
  const keptInSight = useKeptInSight(isNext);
  const { kind, stampedAt, note, isOptional, elapsed, isOutOfOrder } = row;
  const name = STEP_NAMES[kind];
  const detail = elapsed
    ? `${duration(elapsed.ms)} after ${STEP_NAMES[elapsed.since].toLowerCase()}`
    : isOptional && !stampedAt && 'Optional';
  const warning = isOutOfOrder && 'Out of order';
  const [time, day] = stampedAt ? [display.time(stampedAt), display.day(stampedAt, today)] : [];
  const spoken = [detail, warning, note, time, day].filter(Boolean);

  return (
    <View ref={keptInSight} collapsable={false} style={styles.row}>
      <View style={styles.rail}>
        <View
          style={[
            styles.line,
            kind === 'mash' && styles.lineStart,
            kind === 'clean' && styles.lineEnd,
          ]}
        />
        <View style={[styles.dot, isNext && styles.nextDot, !!stampedAt && styles.stampedDot]}>
          {stampedAt && <Icon glyph={Check} size={14} color="ground" />}
        </View>
      </View>
      <View style={[styles.content, isCramped && styles.stacked]}>
        <Tappable
          aria-label={[`Edit ${name}`, ...spoken].join(', ')}
          onPress={onEdit}
          onLongPress={onEdit}
          style={!isCramped && styles.wide}
        >
          <Column grow={!isCramped} style={styles.step}>
            <Row style={styles.title}>
              <Text variant="heading" color={stampedAt || isNext ? 'ink' : 'muted'}>
                {name}
              </Text>
              <Icon glyph={Pencil} size={14} color="muted" />
            </Row>
            {detail && (
              <Text variant="small" color="muted">
                {detail}
              </Text>
            )}
            {warning && (
              <Row style={styles.warning}>
                <Badge tone="danger" icon={TriangleAlert} label={warning} />
              </Row>
            )}
            {!!note && <Text variant="small">{note}</Text>}
          </Column>
          {stampedAt && (
            <Column style={!isCramped && styles.time}>
              <Text variant="figure">{time}</Text>
              <Text variant="small" color="muted">
                {day}
              </Text>
            </Column>
          )}
        </Tappable>
        {!stampedAt && (
          <Button
            label="Stamp"
            name={`Stamp ${name}`}
            kind={isNext ? 'primary' : 'secondary'}
            onPress={onStamp}
            style={[styles.stamp, isNext && styles.nextStamp]}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = themed((colors) => ({
  row: { flexDirection: 'row', gap: space.md },
  rail: { width: DOT, alignItems: 'center' },
  line: { position: 'absolute', top: 0, bottom: 0, width: 2, backgroundColor: colors.rule },
  lineStart: { top: DOT_TOP },
  lineEnd: { bottom: undefined, height: DOT_TOP },
  dot: {
    width: DOT,
    height: DOT,
    marginTop: DOT_TOP,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: DOT / 2,
    borderWidth: 2,
    borderColor: colors.outline,
    backgroundColor: colors.ground,
  },
  nextDot: { borderWidth: 6, borderColor: colors.accent },
  stampedDot: { borderColor: colors.ink, backgroundColor: colors.ink },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: space.sm,
    minHeight: 68,
    paddingVertical: space.sm,
  },
  stacked: { flexDirection: 'column', alignItems: 'stretch', gap: 0 },
  step: { paddingTop: 9 },
  wide: { flex: 1, flexDirection: 'row', gap: space.sm },
  title: { gap: space.sm - 2 },
  warning: { paddingVertical: 2 },
  time: { alignItems: 'flex-end', paddingTop: 6 },
  stamp: { minWidth: 96, minHeight: 48 },
  nextStamp: { minWidth: 128 },
}));
