import type { ReactElement } from 'react';

import type { BatchChange } from '@/domain/changes';

import { useDisplay } from '../display/DisplayProvider';

import { BatchLine } from './BatchLine';
import { FirstFew } from './FirstFew';
import { changeText } from './words';

/** Names the batches that would lose something, or whose ABV would change. */
export function Losses({ changes }: { changes: BatchChange[] }): ReactElement | null {
  const display = useDisplay();
  const notable = changes.filter(({ loses, abv }) => loses || abv);
  if (notable.length === 0) return null;
  return (
    <FirstFew items={notable}>
      {(change) => (
        <BatchLine
          key={change.id}
          name={change.name}
          detail={changeText(change, display)}
          isLoss={change.loses}
        />
      )}
    </FirstFew>
  );
}
