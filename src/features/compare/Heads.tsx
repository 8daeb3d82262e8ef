import type { ReactElement } from 'react';

import type { Batch } from '@/domain/batch';
import { Text } from '@/ui/Text';
import { Swatch } from '@/ui/chart/Swatch';
import { PENS } from '@/ui/chart/pens';
import { Column, Row } from '@/ui/layout';
import { space, themed } from '@/ui/theme';

import { useFits } from './use-fits';

/** The names over the columns. Where one would not fit its column, a key stands above them all. */
export function Heads({ batches }: { batches: Batch[] }): ReactElement {
  const styles = useStyles();
  const fits = useFits(batches.length);
  const areInColumns = batches.every(({ name }) => fits(name, 3));
  return (
    <Column aria-hidden gap="xs" style={styles.heads}>
      {!areInColumns &&
        batches.map(({ id, name }, index) => (
          <Row key={id}>
            <Swatch pen={PENS[index]!} />
            <Text variant="smallStrong">{name}</Text>
          </Row>
        ))}
      <Row style={[styles.columns, !areInColumns && styles.belowKey]}>
        {batches.map(({ id, name }, index) => (
          <Column key={id} grow gap="xs">
            <Swatch pen={PENS[index]!} />
            {areInColumns && <Text variant="smallStrong">{name}</Text>}
          </Column>
        ))}
      </Row>
    </Column>
  );
}

const useStyles = themed((colors) => ({
  heads: {
    paddingVertical: space.sm,
    borderBottomWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.ground,
  },
  columns: { alignItems: 'flex-start' },
  belowKey: { paddingTop: space.sm, borderTopWidth: 1, borderColor: colors.rule },
}));
