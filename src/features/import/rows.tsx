import ChevronDown from '@lucide/icons/icons/chevron-down';
import type { ReactElement } from 'react';

import { placesOf } from '@/formats/importers/inquiry';
import { type Field, labelOf } from '@/formats/importers/table/fields';
import type { MappedColumn, Problem } from '@/formats/importers/types';
import { Icon } from '@/ui/Icon';
import { Tappable } from '@/ui/Tappable';
import { Text } from '@/ui/Text';
import { Column } from '@/ui/layout';
import { MenuSheet } from '@/ui/sheet/MenuSheet';
import { useSheets } from '@/ui/sheet/SheetHost';
import { RADIUS, space, themed, useIsCramped } from '@/ui/theme';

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

export function ProblemRow({ problem }: { problem: Problem }): ReactElement {
  return (
    <Column accessible style={useStyles().ruled}>
      <Text variant="smallStrong">{placesOf(problem)}</Text>
      <Text variant="small" color="muted">
        {problem.reason}
      </Text>
    </Column>
  );
}

const useStyles = themed((colors) => ({
  ruled: { paddingVertical: space.md, borderBottomWidth: 1, borderColor: colors.rule },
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
