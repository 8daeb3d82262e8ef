import { FlashList } from '@shopify/flash-list';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Batch } from '@/domain/batch';
import { ledgerOf } from '@/domain/ledger';
import { Button } from '@/ui/Button';
import { Footer, Page } from '@/ui/Screen';
import { Column } from '@/ui/layout';
import { useSheets } from '@/ui/sheet/SheetHost';
import { EmptyState } from '@/ui/states';
import { space } from '@/ui/theme';

import { LedgerHead, LedgerRow } from './LedgerRow';
import { OgDoubt } from './OgDoubt';
import { ReadingSheet } from './ReadingSheet';

export function GravityTab({ batch, header }: { batch: Batch; header: ReactNode }): ReactElement {
  const { open } = useSheets();
  const ledger = ledgerOf(batch);

  return (
    <>
      {ledger.length === 0 ? (
        <Page>
          {header}
          <EmptyState
            icon={FlaskConical}
            title="No readings yet"
            text="Take the first one just before you pitch the yeast. That is your OG."
          />
        </Page>
      ) : (
        <FlashList
          data={ledger}
          keyExtractor={({ id }) => id}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={styles.list}
          ListHeaderComponent={
            <Column gap="lg">
              {header}
              <OgDoubt batch={batch} />
              <LedgerHead />
            </Column>
          }
          renderItem={({ item, index }) => (
            <LedgerRow
              reading={item}
              previous={ledger[index - 1]}
              onPress={() => open(<ReadingSheet batch={batch} reading={item} />)}
            />
          )}
        />
      )}
      <Footer>
        <Button
          label="Add reading"
          icon={Plus}
          onPress={() => open(<ReadingSheet batch={batch} />)}
        />
      </Footer>
    </>
  );
}

const styles = StyleSheet.create({ list: { padding: space.lg } });
