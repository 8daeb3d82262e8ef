import Table from '@lucide/icons/icons/table';
import { type ReactElement, useRef, useState } from 'react';

import type { Narrowing } from '@/store/types';
import { List, type ListRef } from '@/ui/List';
import { Page, Screen } from '@/ui/Screen';
import { DoubleRule } from '@/ui/layout';
import { EmptyState, ErrorState, Loading } from '@/ui/states';
import { useIsCramped } from '@/ui/theme';

import { useToday } from '../display/DisplayProvider';
import { useSummaries } from '../log/queries';

import { FiguresHead, type Order } from './FiguresHead';
import { FiguresRow } from './FiguresRow';
import { Narrowers } from './Narrowers';
import { Totals } from './Totals';

function FiguresTable(): ReactElement {
  const today = useToday();
  const isCramped = useIsCramped();
  const list = useRef<ListRef>(null);
  const [order, setOrder] = useState<Order>({ column: 'name', descending: false });
  const [narrowing, setNarrowing] = useState<Narrowing>({});
  const { summaries, error, loadMore, retry } = useSummaries({
    ...narrowing,
    stage: 'all',
    sort: { ...order, today },
  });
  const toTop = (): void => list.current?.scrollToOffset({ offset: 0, animated: false });
  const sort = (next: Order): void => {
    toTop();
    setOrder(next);
  };
  const narrow = (next: Narrowing): void => {
    toTop();
    setNarrowing(next);
  };

  if (error) {
    return (
      <Page>
        <ErrorState title="The figures could not be read" error={error} onRetry={retry} />
      </Page>
    );
  }
  if (!summaries) return <Loading />;
  if (summaries.length === 0 && Object.keys(narrowing).length === 0) {
    return (
      <Page>
        <EmptyState
          icon={Table}
          title="No figures yet"
          text="Start a batch and take a reading. Every batch gets a line here."
        />
      </Page>
    );
  }
  // The totals close the table, as in a ledger. In large text they scroll away with it instead.
  const totals = <Totals narrowing={narrowing} />;
  return (
    <>
      <FiguresHead order={order} onChange={sort}>
        <Narrowers narrowing={narrowing} onChange={narrow} />
      </FiguresHead>
      <List
        ref={list}
        data={summaries}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <FiguresRow summary={item} sortedBy={order.column} />}
        firstRows={8}
        extraData={order.column}
        ListHeaderComponent={isCramped ? totals : null}
        ListEmptyComponent={
          <EmptyState
            icon={Table}
            title="No batches here"
            text="None matches all that you chose."
          />
        }
        onEndReached={loadMore}
      />
      {!isCramped && (
        <>
          <DoubleRule />
          {totals}
        </>
      )}
    </>
  );
}

export function FiguresScreen(): ReactElement {
  return (
    <Screen title="Figures board">
      <FiguresTable />
    </Screen>
  );
}
