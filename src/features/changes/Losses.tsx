import type { ReactElement } from 'react';

import type { BatchChange } from '@/domain/changes';

import { ChangeLine } from './ChangeLine';
import { FirstFew } from './FirstFew';

/** Names the batches that would lose something, or whose ABV would change. */
export function Losses({ changes }: { changes: BatchChange[] }): ReactElement | null {
  const notable = changes.filter(({ loses, abv }) => loses || abv);
  if (notable.length === 0) return null;
  return (
    <FirstFew items={notable}>
      {(change) => <ChangeLine key={change.id} change={change} />}
    </FirstFew>
  );
}
