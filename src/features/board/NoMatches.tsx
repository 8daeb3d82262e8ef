import BottleWine from '@lucide/icons/icons/bottle-wine';
import type { ReactElement, ReactNode } from 'react';

import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/states';

import type { Shelf } from './StageChips';

const WHY: Record<Shelf, string> = {
  active: 'Tap + to start your next batch.',
  planned: 'A new batch is planned until its first stamp.',
  brewing: 'A batch is brewing from its first stamp until the pitch.',
  fermenting: 'A batch ferments from its pitch or its first reading.',
  packaged: 'A batch is packaged once you save its docket.',
  ready: 'A packaged batch shows here from its ready date until it is finished.',
  archived: 'Archive a batch from its menu to take it off the board.',
};

interface Props {
  shelf: Shelf;
  isSearching: boolean;
  onShowAll(): void;
  children: ReactNode;
}

export function NoMatches({ shelf, isSearching, onShowAll, children }: Props): ReactElement {
  return (
    <EmptyState
      // The keyboard leaves a search no room for one.
      icon={isSearching ? undefined : BottleWine}
      title="No batches here"
      text={isSearching ? 'Nothing here matches this search.' : WHY[shelf]}
    >
      {children}
      {(isSearching || shelf !== 'active') && (
        <Button label="Show all" kind="secondary" onPress={onShowAll} />
      )}
    </EmptyState>
  );
}
