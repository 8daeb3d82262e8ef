import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';

import { figuresOf } from '@/domain/figures';
import { counted } from '@/domain/words';
import type { Planned } from '@/formats/importers/plan';
import { type Field, labelOf } from '@/formats/importers/table/fields';
import type { MappedColumn, Problem } from '@/formats/importers/types';
import { Badge } from '@/ui/Badge';
import { Icon } from '@/ui/Icon';
import { Tappable } from '@/ui/Tappable';
import { Text } from '@/ui/Text';
import { Column, Row } from '@/ui/layout';
import { MenuSheet } from '@/ui/sheet/MenuSheet';
import { useSheets } from '@/ui/sheet/SheetHost';
import { RADIUS, space, themed, useIsCramped } from '@/ui/theme';

import { StageBadge } from '../batch/StageBadge';
import { useDisplay } from '../display/DisplayProvider';

export function BatchRow({
  planned: { batch, outcome, newReadings },
}: {
  planned: Planned;
}): ReactElement {
  const styles = useStyles();
  const display = useDisplay();
  const { og, fg, abv, brewDate } = figuresOf(batch);
  const readings =
    outcome === 'added' ? counted(newReadings, 'reading') : counted(newReadings, 'new reading');
  const figures = [
    ['OG', display.gravity(og)],
    ['FG', display.gravity(fg)],
    ['ABV', display.percent(abv)],
  ];
  return (
    <Column accessible gap="xs" style={styles.ruled}>
      <Row wrap style={styles.apart}>
        <Text variant="strong">{batch.name}</Text>
        {outcome === 'added' && <StageBadge stage={batch.stage} />}
        {outcome === 'updated' && <Badge label="Adds to yours" tone="wash" />}
        {outcome === 'unchanged' && <Badge label="Already here" tone="dashed" />}
      </Row>
      <Text variant="small" color="muted">
        {brewDate ? display.day(brewDate) : 'No brew date'} · {readings}
      </Text>
      {og || fg ? (
        <Row wrap gap="lg" style={styles.figures}>
          {figures.map(([label, value]) => (
            <Text key={label} variant="heading">
              <Text variant="caps" color="muted">
                {label}{' '}
              </Text>
              {value}
            </Text>
          ))}
        </Row>
      ) : null}
    </Column>
  );
}

export function ColumnRow({
  column,
  onChange,
}: {
  column: MappedColumn;
  onChange(field: Field): void;
}): ReactElement {
  const styles = useStyles();
  const isCramped = useIsCramped();
  const { open } = useSheets();
  const { title, sheet, example, field, options } = column;
  const items = options.map((option) => ({
    label: labelOf(option),
    isSelected: option === field,
    onPress: () => onChange(option),
  }));
  return (
    <Column style={[styles.column, !isCramped && styles.sideBySide]}>
      <Column grow={!isCramped}>
        <Text variant="smallStrong">{title}</Text>
        <Text variant="small" color="muted" numberOfLines={1}>
          {sheet ? `${sheet}: ${example}` : example}
        </Text>
      </Column>
      <Column grow={!isCramped}>
        <Tappable
          aria-label={`${title}: ${labelOf(field)}`}
          accessibilityHint="Changes what this column is read as"
          onPress={() => open(<MenuSheet title={`Read “${title}” as`} items={items} />)}
          style={[styles.picker, field === 'skip' && styles.unused]}
        >
          <Text variant="small" color={field === 'skip' ? 'muted' : 'ink'}>
            {labelOf(field)}
          </Text>
          <Icon glyph={ChevronDown} size={18} color="muted" />
        </Tappable>
      </Column>
    </Column>
  );
}

export function ProblemRow({ problem: { place, reason } }: { problem: Problem }): ReactElement {
  return (
    <Column accessible style={useStyles().ruled}>
      <Text variant="smallStrong">{place}</Text>
      <Text variant="small" color="muted">
        {reason}
      </Text>
    </Column>
  );
}

const useStyles = themed((colors) => ({
  ruled: { paddingVertical: space.md, borderBottomWidth: 1, borderColor: colors.rule },
  apart: { justifyContent: 'space-between', rowGap: space.xs },
  figures: { rowGap: 0 },
  column: {
    gap: space.sm,
    paddingVertical: space.sm,
    borderBottomWidth: 1,
    borderColor: colors.rule,
  },
  sideBySide: { flexDirection: 'row', alignItems: 'center' },
  picker: {
    justifyContent: 'space-between',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    borderWidth: 1,
    borderRadius: RADIUS,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  unused: { borderStyle: 'dashed', backgroundColor: 'transparent' },
}));
