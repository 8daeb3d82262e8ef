import type { ReactElement } from 'react';

import { Button } from '@/ui/Button';
import { Text } from '@/ui/Text';
import { Column } from '@/ui/layout';

import { useSummaries } from '../log/queries';

/** Below the cards, says that the archive has matches, if it has. Most of an imported history is there. */
export function ArchivedMatches({
  search,
  onShow,
}: {
  search: string;
  onShow(): void;
}): ReactElement | null {
  const { summaries } = useSummaries({ stage: 'archived', sort: 'newest', search });
  if (!summaries?.length) return null;
  return (
    <Column>
      <Text variant="small" color="muted" align="center">
        {search.trim()
          ? 'This search also finds archived batches.'
          : 'Your other batches are archived.'}
      </Text>
      <Button label="Look in Archived" kind="quiet" onPress={onShow} />
    </Column>
  );
}
