import { type ReactElement, type ReactNode, useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';

import type { Batch } from '@/domain/batch';
import { type JournalLine, journalOf } from '@/domain/journal';
import { List, type ListRef } from '@/ui/List';
import { View } from '@/ui/plain';
import { space } from '@/ui/theme';

import { LedgerHead } from './LedgerHead';
import { EntryRow, ReadingRow } from './LedgerRow';

const ROWS_BEFORE_ASIDE = 3;

interface Props {
  batch: Batch;
  header: ReactNode;
  /** Follows the first row. */
  urgent: ReactNode;
  /** Follows the first few rows. Neither can then push the newest out of sight. */
  aside: ReactNode;
}

type Item = JournalLine | 'urgent' | 'aside';

// An id has no space, so no record's key is an insert's.
const keyOf = (item: Item): string =>
  typeof item === 'string' ? ` ${item}` : (item.reading ?? item.entry).id;
const typeOf = (item: Item): string =>
  typeof item === 'string' ? item : item.reading ? 'reading' : 'entry';

/** Sets its children apart from the rows. With none, its one gap and its margins cancel out. */
function Insert({ children }: { children: ReactNode }): ReactElement {
  return (
    <View style={styles.insert}>
      <View />
      {children}
      <View />
    </View>
  );
}

/** Readings and entries in time order. */
export function Ledger({ batch, header, ...inserts }: Props): ReactElement {
  const list = useRef<ListRef>(null);
  const [isNewestFirst, setIsNewestFirst] = useState(true);
  const lines = useMemo(() => journalOf(batch), [batch]);
  const items = useMemo(() => {
    const all: Item[] = isNewestFirst ? [...lines].reverse() : [...lines];
    // It does not part a last row or two from the rest.
    all.splice(
      lines.length <= ROWS_BEFORE_ASIDE + 2 ? lines.length : ROWS_BEFORE_ASIDE,
      0,
      'aside',
    );
    all.splice(1, 0, 'urgent');
    return all;
  }, [lines, isNewestFirst]);

  const newest = keyOf(lines.at(-1)!);
  const seen = useRef({ newest, count: lines.length });
  useEffect(() => {
    const isAdded = lines.length > seen.current.count && newest !== seen.current.newest;
    seen.current = { newest, count: lines.length };
    if (!isAdded) return;
    if (isNewestFirst) list.current?.scrollToOffset({ offset: 0 });
    else list.current?.scrollToEnd();
  }, [lines.length, newest, isNewestFirst]);

  return (
    <List
      ref={list}
      data={items}
      keyExtractor={keyOf}
      getItemType={typeOf}
      contentContainerStyle={styles.list}
      ListHeaderComponent={
        <>
          {header}
          <LedgerHead
            isNewestFirst={isNewestFirst}
            onFlip={() => setIsNewestFirst(!isNewestFirst)}
          />
        </>
      }
      renderItem={({ item }) => {
        if (typeof item === 'string') return <Insert>{inserts[item]}</Insert>;
        return item.reading ? <ReadingRow {...item} /> : <EntryRow {...item} />;
      }}
    />
  );
}

const styles = StyleSheet.create({
  list: { padding: space.lg },
  insert: { gap: space.xl, marginVertical: -space.xl / 2 },
});
