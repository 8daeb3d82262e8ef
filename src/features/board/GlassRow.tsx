import type { ReactElement } from 'react';

import { colourOfSrm } from '@/domain/colours';
import { Glass } from '@/ui/Glass';
import { Row } from '@/ui/layout';
import { space, themed } from '@/ui/theme';

/** The picture on an empty board: a shelf of what could be brewed. */
export function GlassRow(): ReactElement {
  return (
    <Row style={useStyles().shelf}>
      <Glass of={{ drink: 'cider' }} height={60} />
      <Glass of={{ colour: colourOfSrm(40) }} height={72} />
      <Glass of={{ drink: 'beer' }} height={96} />
      <Glass of={{ drink: 'wine' }} height={76} />
      <Glass of={{ drink: 'mead' }} height={60} />
    </Row>
  );
}

const useStyles = themed((colors) => ({
  shelf: {
    alignItems: 'flex-end',
    gap: space.xs,
    marginBottom: space.sm,
    paddingHorizontal: space.sm,
    borderBottomWidth: 2,
    borderColor: colors.glass,
  },
}));
