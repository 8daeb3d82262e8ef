import type { ReactElement } from 'react';

import { ListRow, type ListRowProps } from '../ListRow';
import { Column } from '../layout';

import { Sheet } from './Sheet';
import { useSheets } from './SheetHost';

/** A list of actions. Choosing one closes the sheet. */
export function MenuSheet({
  title,
  items,
}: {
  title: string;
  items: ListRowProps[];
}): ReactElement {
  const { close } = useSheets();
  return (
    <Sheet title={title}>
      <Column>
        {items.map((item, index) => (
          <ListRow
            key={index}
            {...item}
            onPress={() => {
              close();
              item.onPress();
            }}
          />
        ))}
      </Column>
    </Sheet>
  );
}
