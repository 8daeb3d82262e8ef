import { type ReactElement, type ReactNode, useState } from 'react';

import { Button } from '@/ui/Button';
import { Column } from '@/ui/layout';

const AT_FIRST = 5;
const MORE = 50;

/** The start of a list of any length, inside a page or a sheet, and a button for more of it. */
export function FirstFew<Item>({
  items,
  children,
}: {
  items: Item[];
  children(item: Item): ReactNode;
}): ReactElement {
  const [shown, setShown] = useState(AT_FIRST);
  const left = items.length - shown;
  return (
    <Column>
      {items.slice(0, shown).map((item) => children(item))}
      {left > 0 && (
        <Button
          label={left > MORE ? `Show more of ${left}` : `Show ${left} more`}
          kind="link"
          onPress={() => setShown(shown + MORE)}
        />
      )}
    </Column>
  );
}
