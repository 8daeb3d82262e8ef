import Table from 'lucide-react-native/icons/table';
import { type ReactElement, useRef, useState } from 'react';

import type { Summary } from '@/domain/summary';
import { List, type ListRef } from '@/ui/List';
import { Page, Screen } from '@/ui/Screen';
import { EmptyState, ErrorState, Loading } from '@/ui/states';

import { useToday } from '../display/DisplayProvider';
import { useSummaries } from '../log/queries';

import { FiguresHead, type Order } from './FiguresHead';
import { FiguresRow } from './FiguresRow';

function FiguresTable(): ReactElement {
  const today = useToday();
  const list = useRef<ListRef<Summary>>(null);
  const [order, setOrder] = useState<Order>({ column: 'name', descending: false });
  const { summaries, error, loadMore, retry } = useSummaries({
    stage: 'all',
    sort: { ...order, today },
  });
  const sort = (next: Order): void => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
    setOrder(next);
  };

  if (error) {
    return (
      <Page>
        <ErrorState title="The figures could not be read" error={error} onRetry={retry} />
      </Page>
    );
  }
  if (!summaries) return <Loading />;
  if (summaries.length === 0) {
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
  return (
    <>
      <FiguresHead order={order} onChange={sort} />
      <List
        ref={list}
        data={summaries}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <FiguresRow summary={item} sortedBy={order.column} />}
        extraData={order.column}
        onEndReached={loadMore}
      />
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
