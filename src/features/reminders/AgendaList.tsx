import type { ReactElement } from 'react';

import { Fold } from '@/ui/Fold';
import { View } from '@/ui/plain';
import { RADIUS, space, themed } from '@/ui/theme';

import { AgendaRow, type AgendaRowProps } from './AgendaRow';

interface Props {
  label: string;
  rows: AgendaRowProps[];
  /** The rest are folded away. */
  inSight: number;
  isDue: boolean;
}

export function AgendaList({ label, rows, inSight, isDue }: Props): ReactElement | null {
  const styles = useStyles();
  if (rows.length === 0) return null;
  const lines = rows.map((row, index) => (
    <View key={`${row.batchId}/${row.item.kind}/${row.item.id}`} style={index > 0 && styles.ruled}>
      <AgendaRow {...row} />
    </View>
  ));
  // A fold takes a row's room, so it never hides just one.
  const count = rows.length > inSight + 1 ? inSight : rows.length;
  return (
    <View role="group" aria-label={label} style={[styles.list, isDue && styles.due]}>
      {lines.slice(0, count)}
      {count < rows.length && (
        <View style={styles.ruled}>
          <Fold label={`${rows.length - count} more`}>
            <View>{lines.slice(count)}</View>
          </Fold>
        </View>
      )}
    </View>
  );
}

const useStyles = themed((colors) => ({
  list: {
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderRadius: RADIUS,
    borderColor: colors.rule,
  },
  due: { borderColor: colors.accentWash, backgroundColor: colors.accentWash },
  ruled: { borderTopWidth: 1, borderColor: `${colors.outline}40` },
}));
