import ArrowDown from '@lucide/icons/icons/arrow-down';
import ArrowUp from '@lucide/icons/icons/arrow-up';
import type { ReactElement, ReactNode } from 'react';
import { type ViewStyle } from 'react-native';

import type { FigureColumn } from '@/store/types';
import { Icon } from '@/ui/Icon';
import { Tappable } from '@/ui/Tappable';
import { Text } from '@/ui/Text';
import { Row } from '@/ui/layout';
import { View } from '@/ui/plain';
import { themed } from '@/ui/theme';

import { useDisplay } from '../display/DisplayProvider';

import { FIGURE_COLUMNS, headOf } from './columns';
import { useGrid } from './grid';

export interface Order {
  column: FigureColumn;
  descending: boolean;
}

const NAME = { column: 'name', name: 'Name', short: 'Name', isGravity: false } as const;

interface Props {
  order: Order;
  onChange(order: Order): void;
}

function SortButton({
  head,
  order,
  onChange,
  style,
}: Props & {
  head: typeof NAME | (typeof FIGURE_COLUMNS)[number];
  style?: ViewStyle;
}): ReactElement {
  const styles = useStyles();
  const display = useDisplay();
  const { column, name, short } = head;
  const label = `Sort by ${headOf(name, head, display)}${name.startsWith(short) ? '' : ` (${short})`}`;
  const isSorted = column === order.column;
  const direction = order.descending ? 'descending' : 'ascending';
  // A figure starts with its highest, which is the one that a brewer looks for.
  const descending = isSorted ? !order.descending : column !== 'name';
  return (
    <Tappable
      aria-label={isSorted ? `${label}, now ${direction}` : label}
      onPress={() => onChange({ column, descending })}
      style={[style, styles.button]}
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
}

/** `children` share the line of the Name button. */
export function FiguresHead({ children, ...props }: Props & { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const grid = useGrid();
  return (
    <View style={styles.head}>
      <View style={[grid.row, styles.first]}>
        <SortButton head={NAME} {...props} />
        {children}
      </View>
      <View style={[grid.row, grid.heads]}>
        {FIGURE_COLUMNS.map((head) => (
          <SortButton key={head.column} head={head} style={grid.cell} {...props} />
        ))}
      </View>
    </View>
  );
}

const useStyles = themed((colors) => ({
  head: { borderBottomWidth: 1, borderColor: colors.outline },
  first: { justifyContent: 'space-between' },
  button: { justifyContent: 'center' },
  label: { gap: 0 },
}));
