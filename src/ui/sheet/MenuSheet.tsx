import Check from '@lucide/icons/icons/check';
import type { ReactElement } from 'react';

import { Icon } from '../Icon';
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
  items: (ListRowProps & { isSelected?: boolean })[];
}): ReactElement {
  const { close } = useSheets();
  return (
    <Sheet title={title}>
      <Column>
        {items.map(({ isSelected, ...item }, index) => (
          <ListRow
            key={index}
            trailing={isSelected && <Icon glyph={Check} color="accentInk" label="Selected" />}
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
