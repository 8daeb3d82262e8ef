import { type ReactElement, type ReactNode, useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';

import type { Batch, Reading } from '@/domain/batch';
import { ledgerOf } from '@/domain/ledger';
import { List, type ListRef } from '@/ui/List';
import { space } from '@/ui/theme';

import { LedgerHead, LedgerRow } from './LedgerRow';

// Past this, the latest reading would be many screens down.
const LONG_LEDGER = 50;

export function Ledger({ batch, header }: { batch: Batch; header: ReactNode }): ReactElement {
  const list = useRef<ListRef<Reading>>(null);
  const ledger = ledgerOf(batch);
  const [isNewestFirst, setIsNewestFirst] = useState(ledger.length > LONG_LEDGER);
  const rows = useMemo(
    () => (isNewestFirst ? [...ledger].reverse() : ledger),
    [ledger, isNewestFirst],
  );

  const seen = useRef(batch.readings.length);
  useEffect(() => {
    const isAdded = batch.readings.length > seen.current && rows.at(-1) === batch.readings.at(-1);
    seen.current = batch.readings.length;
    if (isAdded) list.current?.scrollToEnd();
  }, [batch.readings, rows]);

  return (
    <List
      ref={list}
      data={rows}
      keyExtractor={({ id }) => id}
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
      renderItem={({ item, index }) => (
        <LedgerRow reading={item} previous={rows[index + (isNewestFirst ? 1 : -1)]} />
      )}
    />
  );
}

const styles = StyleSheet.create({ list: { padding: space.lg } });
