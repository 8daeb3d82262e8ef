import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { warningsOf } from '@/domain/figures';
import type { Summary } from '@/domain/summary';
import { UNKNOWN } from '@/domain/words';
import type { FigureColumn } from '@/store/types';
import { Tappable } from '@/ui/Tappable';
import { Text } from '@/ui/Text';
import { View } from '@/ui/plain';
import { space, themed } from '@/ui/theme';

import { useDisplay, useToday } from '../display/DisplayProvider';

import { WarningLine } from './WarningLine';
import { FIGURE_COLUMNS } from './columns';
import { useGrid } from './grid';

export function FiguresRow({
  summary: { id, name, figures },
  sortedBy,
}: {
  summary: Summary;
  sortedBy: FigureColumn;
}): ReactElement {
  const styles = useStyles();
  const grid = useGrid();
  const display = useDisplay();
  const today = useToday();
  const brewed = figures.brewDate && display.day(figures.brewDate);
  const warnings = warningsOf(figures, today);
  const cells = FIGURE_COLUMNS.map((cell) => ({
    ...cell,
    text: cell.show(figures, display, today),
  }));

  return (
    // A screen reader joins the labels of the cells, so each figure comes with its name.
    <Tappable onPress={() => router.push(`/batch/${id}`)} style={[grid.row, styles.row]}>
      <View style={[grid.name, grid.nameAndDate]}>
        <Text aria-label={`${name},`} variant="name">
          {name}
        </Text>
        {brewed && (
          <Text aria-label={`${brewed},`} variant="caption" color="muted">
            {brewed}
          </Text>
        )}
      </View>
      {cells.map(({ column, name: figure, text }) => (
        <View key={column} style={grid.cell}>
          <Text
            aria-label={`${figure} ${text === UNKNOWN ? 'unknown' : text},`}
            variant={column === sortedBy ? 'smallStrong' : 'small'}
            color={text === UNKNOWN ? 'muted' : column === sortedBy ? 'accentInk' : 'ink'}
          >
            {text}
          </Text>
        </View>
      ))}
      {warnings.map((warning) => (
        <WarningLine key={warning} text={warning} />
      ))}
    </Tappable>
  );
}

const useStyles = themed((colors) => ({
  row: {
    alignContent: 'center',
    minHeight: 56,
    rowGap: 2,
    paddingVertical: space.sm,
    borderBottomWidth: 1,
    borderColor: colors.rule,
  },
}));
