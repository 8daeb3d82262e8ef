import Plus from '@lucide/icons/icons/plus';
import { router } from 'expo-router';
import { type ReactElement, useEffect, useRef } from 'react';

import type { Summary } from '@/domain/summary';
import { Button, IconButton } from '@/ui/Button';
import { List, type ListRef } from '@/ui/List';
import { Footer, Page } from '@/ui/Screen';
import { SearchField } from '@/ui/fields/TextField';
import { Column, Row } from '@/ui/layout';
import { useSheets } from '@/ui/sheet/SheetHost';
import { EmptyState, ErrorState, Loading } from '@/ui/states';
import { space, themed, useIsCramped } from '@/ui/theme';

import { BackupReminder } from '../backups/BackupReminder';
import { ArrivalsNotice } from '../import/ArrivalsNotice';
import { useStageCounts, useSummaries } from '../log/queries';
import { useChanges } from '../log/use-changes';
import { NewBatchSheet } from '../plan/PlanSheet';
import { useStoreCatchUp } from '../pro/use-store-catch-up';
import { DueList } from '../reminders/DueList';

import { ArchivedMatches } from './ArchivedMatches';
import { BatchCard } from './BatchCard';
import { GlassRow } from './GlassRow';
import { NoMatches } from './NoMatches';
import { StageChips } from './StageChips';
import type { BoardView } from './use-board-view';
import { useReadAhead } from './use-read-ahead';

const PLUS_SIZE = 52;

const keyOf = ({ id }: Summary): string => id;
const cardOf = ({ item }: { item: Summary }): ReactElement => <BatchCard summary={item} />;

export function Board({ view }: { view: BoardView }): ReactElement {
  const styles = useStyles();
  const { open } = useSheets();
  const isCramped = useIsCramped();
  const { shelf, search, sort, setShelf, setSearch } = view;
  const { summaries, error, loadMore, retry } = useSummaries(view.query);
  const counts = useStageCounts();
  useStoreCatchUp(summaries !== undefined);
  useReadAhead(summaries, view);

  const list = useRef<ListRef>(null);
  const toTop = (): void => list.current?.scrollToOffset({ offset: 0, animated: false });
  useEffect(toTop, [shelf, search, sort]);

  const showAll = (): void => {
    setShelf('active');
    setSearch('');
  };
  const showArchived = (): void => setShelf('archived');
  const startBatch = (): void => open(<NewBatchSheet />);

  // A leftover filter would hide what has just arrived.
  useChanges((change) => {
    if (change.of !== 'log' && !(change.of === 'batch' && change.isNew)) return;
    showAll();
    toTop();
  });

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
          picture={<GlassRow />}
          title="No batches yet"
          text="Stamp your brew day, log each gravity and follow the batch to the bottle. It all stays on this phone."
        >
          <Button label="New batch" icon={Plus} onPress={startBatch} />
          <Button label="Import an old log" kind="quiet" onPress={() => router.push('/import')} />
        </EmptyState>
      </Page>
    );
  }

  const isSearching = search.trim() !== '';
  const isUnfiltered = shelf === 'active' && !isSearching;
  const isEmpty = summaries.length === 0;
  const mayBeArchived =
    counts.archived > 0 && (isSearching ? shelf !== 'archived' : isUnfiltered && isEmpty);
  const archived = mayBeArchived ? <ArchivedMatches search={search} onShow={showArchived} /> : null;
  return (
    <>
      <StageChips shelf={shelf} counts={isSearching ? undefined : counts} onChange={setShelf} />
      <List
        ref={list}
        data={summaries}
        keyExtractor={keyOf}
        renderItem={cardOf}
        onEndReached={loadMore}
        ListHeaderComponent={
          isSearching ? null : (
            <>
              <Column style={styles.due}>
                <DueList />
              </Column>
              <BackupReminder />
              <ArrivalsNotice onShow={showArchived} />
            </>
          )
        }
        ListEmptyComponent={
          <NoMatches shelf={shelf} isSearching={isSearching} onShowAll={showAll}>
            {archived}
          </NoMatches>
        }
        ListFooterComponent={isEmpty ? null : archived}
      />
      <Footer>
        <Row gap="md">
          <Column grow>
            <SearchField
              placeholder={isCramped ? 'Search' : 'Name, style or notes'}
              value={search}
              onChange={setSearch}
            />
          </Column>
          <IconButton
            label="New batch"
            icon={Plus}
            color="onAccent"
            onPress={startBatch}
            style={styles.plus}
          />
        </Row>
      </Footer>
    </>
  );
}

const useStyles = themed((colors) => ({
  due: { marginHorizontal: space.md },
  plus: {
    width: PLUS_SIZE,
    height: PLUS_SIZE,
    borderRadius: PLUS_SIZE / 2,
    backgroundColor: colors.accent,
    boxShadow: '0 2px 6px #00000038',
  },
}));
