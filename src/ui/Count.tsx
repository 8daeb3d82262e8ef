import type { ReactElement } from 'react';

import { Text } from './Text';
import { Column } from './layout';

interface Props {
  count: number;
  label: string;
  /** For a screen reader: "3 batches added". */
  name: string;
  isLoss?: boolean;
}

/** A large number over what it counts, in a preview of what a file would change. */
export function Count({ count, label, name, isLoss }: Props): ReactElement {
  return (
    <Column accessible role="group" aria-label={name}>
      <Text variant="title" color={count === 0 ? 'muted' : isLoss ? 'danger' : 'ink'}>
        {count}
      </Text>
      <Text variant="caps" color="muted">
        {label}
      </Text>
    </Column>
  );
}
