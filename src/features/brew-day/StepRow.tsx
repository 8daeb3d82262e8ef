import ChevronRight from '@lucide/icons/icons/chevron-right';
import TriangleAlert from '@lucide/icons/icons/triangle-exclamation-point';
import { memo, type ReactElement, type ReactNode } from 'react';

import type { Step, StepKind } from '@/domain/batch';
import { measurementsText } from '@/domain/measurements';
import { STEP_NAMES } from '@/domain/words';
import { Badge } from '@/ui/Badge';
import { Button } from '@/ui/Button';
import { useKeptInSight } from '@/ui/FormScroll';
import { Icon } from '@/ui/Icon';
import { Tappable } from '@/ui/Tappable';
import { Text } from '@/ui/Text';
import { Column, Row } from '@/ui/layout';
import { View } from '@/ui/plain';
import { space, themed, useIsCramped } from '@/ui/theme';

import { useDisplay, useToday } from '../display/DisplayProvider';

import { StepRail } from './StepRail';
import { SETTLE_MS } from './taps';

interface Props {
  kind: StepKind;
  step: Step | undefined;
  /** Its length so far as it is known, or "Optional". */
  length: string | null;
  /** What the step is, or what it asks for. Whatever the brewer has entered takes its place. */
  hint: string | null;
  isOutOfOrder: boolean;
  /** False where the stamp above is on the same day. */
  showsDay: boolean;
  isFirst: boolean;
  isNext: boolean;
  isInSight: boolean;
  onStamp(kind: StepKind): void;
  onEdit(kind: StepKind): void;
  children?: ReactNode;
}

/** Takes plain values, so that a stamp draws only the rows that it changes. */
export const StepRow = memo(function StepRow(props: Props): ReactElement {
  const { kind, step, length, isOutOfOrder, isFirst, isNext, onStamp, onEdit } = props;
  const styles = useStyles();
  const display = useDisplay();
  const today = useToday();
  const isCramped = useIsCramped();
  const keptInSight = useKeptInSight(props.isInSight);
  const { stampedAt, note } = step ?? {};
  const name = STEP_NAMES[kind];
  const measured = measurementsText(step, display);
  const hint = !measured && !note && props.hint;
  const warning = isOutOfOrder && 'Out of order';
  const [time, day] = stampedAt ? [display.time(stampedAt), display.day(stampedAt, today)] : [];
  const spoken = [length, hint, measured, warning, note, time, day].filter(Boolean);

  return (
    <View ref={keptInSight} collapsable={false} style={styles.row}>
      <StepRail kind={kind} isFirst={isFirst} isNext={isNext} isStamped={!!stampedAt} />
      <Column grow style={styles.content}>
        <View style={!isCramped && styles.sideBySide}>
          <Tappable
            aria-label={[`Edit ${name}`, ...spoken].join(', ')}
            onPress={() => onEdit(kind)}
            onLongPress={() => onEdit(kind)}
            style={!isCramped && [styles.sideBySide, styles.wide]}
          >
            <Column grow={!isCramped} style={styles.step}>
              <Row wrap gap="xs">
                <Row style={styles.name}>
                  <Text variant="heading">{name}</Text>
                  <Icon glyph={ChevronRight} size={16} color="muted" />
                </Row>
                {length && (
                  <Text variant="small" color={stampedAt ? 'ink' : 'muted'}>
                    {length}
                  </Text>
                )}
              </Row>
              {hint && (
                <Text variant="small" color={stampedAt ? 'accentInk' : 'muted'}>
                  {hint}
                </Text>
              )}
              {measured && <Text variant="smallStrong">{measured}</Text>}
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
                {props.showsDay && (
                  <Text variant="small" color="muted">
                    {day}
                  </Text>
                )}
              </Column>
            )}
          </Tappable>
          {!stampedAt && (
            <Button
              label="Stamp"
              name={`Stamp ${name}`}
              kind={isNext ? 'primary' : 'secondary'}
              shieldMs={SETTLE_MS}
              onPress={() => onStamp(kind)}
              style={styles.stamp}
            />
          )}
        </View>
        {props.children}
      </Column>
    </View>
  );
});

const useStyles = themed(() => ({
  row: { flexDirection: 'row', gap: space.md },
  content: { paddingVertical: space.sm },
  sideBySide: { flexDirection: 'row', alignItems: 'flex-start', gap: space.sm },
  wide: { flex: 1 },
  step: { paddingTop: 2 },
  name: { gap: 0 },
  warning: { paddingVertical: 2 },
  time: { alignItems: 'flex-end' },
  stamp: { minWidth: 88, minHeight: 48 },
}));
