import { router } from 'expo-router';
import Beer from 'lucide-react-native/icons/beer';
import Menu from 'lucide-react-native/icons/menu';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Button, IconButton } from '@/ui/Button';
import { List } from '@/ui/List';
import { Page, Screen } from '@/ui/Screen';
import { useSheets } from '@/ui/sheet/SheetHost';
import { EmptyState, ErrorState, Loading } from '@/ui/states';
import { space, themed } from '@/ui/theme';

import { BackupReminder } from '../backups/BackupReminder';
import { ArrivalsNotice } from '../import/ArrivalsNotice';
import { useStageCounts, useSummaries } from '../log/queries';
import { NewBatchSheet } from '../plan/PlanSheet';
import { useStoreCatchUp } from '../pro/use-store-catch-up';

import { ArchivedMatches } from './ArchivedMatches';
import { BatchCard } from './BatchCard';
import { BoardFilters, type Filters } from './BoardFilters';
import { BoardMenu } from './BoardMenu';

const FAB_SIZE = 60;
const UNFILTERED = { stage: 'active', search: '' } as const;

export function BoardScreen(): ReactElement {
  const { open } = useSheets();
  return (
    <Screen
      isRoot
      title="Batch Log"
      actions={<IconButton label="Menu" icon={Menu} onPress={() => open(<BoardMenu />)} />}
    >
      <Board onNewBatch={() => open(<NewBatchSheet />)} />
    </Screen>
  );
}

function Board({ onNewBatch }: { onNewBatch(): void }): ReactElement {
  const styles = useStyles();
  const [filters, setFilters] = useState<Filters>({ ...UNFILTERED, sort: 'newest' });
  const { summaries, error, loadMore, retry } = useSummaries(filters);
  const counts = useStageCounts();
  useStoreCatchUp(summaries !== undefined);
  const change = (changed: Partial<Filters>): void => setFilters((old) => ({ ...old, ...changed }));

  if (error) {
    return (
      <Page>
        <ErrorState title="The board cannot be read" error={error} onRetry={retry} />
      </Page>
    );
  }
  if (!summaries || !counts) return <Loading />;

  if (counts.all === 0) {
    return (
      <Page>
        <EmptyState
          icon={Beer}
          title="No batches yet"
          text="Stamp your brew day, log each gravity and follow the batch to the bottle. It all stays on this phone."
        >
          <Button label="New batch" icon={Plus} onPress={onNewBatch} />
          <Button label="Import an old log" kind="quiet" onPress={() => router.push('/import')} />
        </EmptyState>
      </Page>
    );
  }

  const showArchived = (): void => change({ stage: 'archived' });
  const isSearching = filters.search.trim() !== '';
  const mayBeArchived = filters.stage === 'active' && counts.archived > 0;
  return (
    <View style={styles.board}>
      <BackupReminder />
      <List
        data={summaries}
        keyExtractor={({ id }) => id}
        getItemType={({ stage }) => stage}
        renderItem={({ item }) => <BatchCard summary={item} />}
        onEndReached={loadMore}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <>
            <ArrivalsNotice onShow={showArchived} />
            <BoardFilters
              filters={filters}
              counts={isSearching ? undefined : counts}
              onChange={change}
            />
          </>
        }
        ListFooterComponent={
          mayBeArchived && isSearching && summaries.length > 0 ? (
            <ArchivedMatches search={filters.search} onShow={showArchived} />
          ) : null
        }
        ListEmptyComponent={
          <EmptyState
            icon={SearchX}
            title="No batches here"
            text={
              mayBeArchived
                ? 'Archived batches are under their own chip.'
                : 'Nothing matches this search or stage.'
            }
          >
            {mayBeArchived ? (
              <Button label="Look in Archived" kind="secondary" onPress={showArchived} />
            ) : (
              <Button label="Show all" kind="secondary" onPress={() => change(UNFILTERED)} />
            )}
          </EmptyState>
        }
      />
      <IconButton
        label="New batch"
        icon={Plus}
        color="onAccent"
        onPress={onNewBatch}
        style={styles.fab}
      />
    </View>
  );
}

const useStyles = themed((colors) => ({
  board: { flex: 1 },
  list: { paddingBottom: FAB_SIZE + space.xl },
  fab: {
    position: 'absolute',
    right: space.lg,
    bottom: space.lg,
    width: FAB_SIZE,
    height: FAB_SIZE,
    borderRadius: FAB_SIZE / 2,
    backgroundColor: colors.accent,
    boxShadow: '0 3px 10px #00000040',
  },
}));
