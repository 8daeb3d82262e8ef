import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement, ReactNode } from 'react';

import type { Batch } from '@/domain/batch';
import { Button } from '@/ui/Button';
import { Footer, Page } from '@/ui/Screen';
import { Column } from '@/ui/layout';
import { useSheets } from '@/ui/sheet/SheetHost';
import { EmptyState } from '@/ui/states';

import { GravityCurve } from './GravityCurve';
import { Ledger } from './Ledger';
import { OgDoubt } from './OgDoubt';
import { ReadingSheet } from './ReadingSheet';

export function GravityTab({ batch, header }: { batch: Batch; header: ReactNode }): ReactElement {
  const { open } = useSheets();
  return (
    <>
      {batch.readings.length === 0 ? (
        <Page>
          {header}
          <EmptyState
            icon={FlaskConical}
            title="No readings yet"
            text="Take the first one just before you pitch the yeast. That is your OG."
          />
        </Page>
      ) : (
        <Ledger
          batch={batch}
          header={
            <Column gap="lg">
              {header}
              <OgDoubt batch={batch} />
              <GravityCurve batch={batch} />
            </Column>
          }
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
