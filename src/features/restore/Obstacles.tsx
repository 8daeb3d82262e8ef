import type { ReactElement } from 'react';

import type { RestorePreview } from '@/store/types';
import { Notice } from '@/ui/Notice';

import { FirstFew } from '../changes/FirstFew';

/** Names the batches that a merge has to leave as they are. */
export function Obstacles({
  obstacles,
}: Pick<RestorePreview['merge']['phone'], 'obstacles'>): ReactElement | null {
  if (obstacles.length === 0) return null;
  return (
    <FirstFew items={obstacles}>
      {({ name, reason }) => (
        <Notice
          key={name + reason}
          tone="warning"
          text={`“${name}” cannot be merged, so Merge leaves it as it is on this phone. ${reason}`}
        />
      )}
    </FirstFew>
  );
}
