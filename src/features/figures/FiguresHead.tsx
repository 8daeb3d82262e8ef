import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { FigureColumn } from '@/store/types';
import { Icon } from '@/ui/Icon';
import { Tappable } from '@/ui/Tappable';
import { Text } from '@/ui/Text';
import { Row } from '@/ui/layout';
import { themed } from '@/ui/theme';

import { useDisplay } from '../display/DisplayProvider';

import { FIGURE_COLUMNS, headOf } from './columns';
import { useGrid } from './grid';

export interface Order {
  column: FigureColumn;
  descending: boolean;
}

const HEADS = [
  { column: 'name', name: 'Name', short: 'Name', isGravity: false } as const,
  ...FIGURE_COLUMNS,
];

export function FiguresHead({
  order,
  onChange,
}: {
  order: Order;
  onChange(order: Order): void;
}): ReactElement {
  const styles = useStyles();
  const display = useDisplay();
  const grid = useGrid();
  return (
    <View style={[grid.row, styles.head]}>
      {HEADS.map((head) => {
        const { column, name, short } = head;
        const label = `Sort by ${headOf(name, head, display)}${name.startsWith(short) ? '' : ` (${short})`}`;
        const isSorted = column === order.column;
        const direction = order.descending ? 'descending' : 'ascending';
        // A figure starts with its highest, which is the one that a brewer looks for.
        const descending = isSorted ? !order.descending : column !== 'name';
        return (
          <Tappable
            key={column}
            aria-label={isSorted ? `${label}, now ${direction}` : label}
            onPress={() => onChange({ column, descending })}
            style={[column === 'name' ? grid.name : grid.cell, styles.button]}
          >
            <Row style={styles.label}>
              <Text variant="caps" color={isSorted ? 'accentInk' : 'muted'}>
                {headOf(short, head, display)}
              </Text>
              {isSorted && (
                <Icon glyph={order.descending ? ArrowDown : ArrowUp} size={13} color="accentInk" />
              )}
            </Row>
          </Tappable>
        );
      })}
    </View>
  );
}

const useStyles = themed((colors) => ({
  head: { borderBottomWidth: 1, borderColor: colors.outline },
  button: { justifyContent: 'center' },
  label: { gap: 0 },
}));
