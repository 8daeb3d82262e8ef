import type { ReactElement } from 'react';

import type { Batch } from '@/domain/batch';
import { brewSheets } from '@/formats/brew-sheet';
import { printer } from '@/platform/print';
import { PagePreview } from '@/ui/PagePreview';
import { Page, Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';

import { useDisplay, useToday } from '../display/DisplayProvider';
import { PrintActions } from '../printing/PrintActions';

export function BrewSheetScreen({ batch }: { batch: Batch }): ReactElement {
  const display = useDisplay();
  const today = useToday();
  const html = brewSheets([batch], display, today);
  const title = `Brew sheet ${batch.name}`;
  return (
    <Screen title="Brew sheet">
      <Page footer={<PrintActions title={title} paper="A4" makeHtml={() => html} />}>
        <PagePreview html={html} label={`The brew sheet of ${batch.name}`} />
        <Text variant="small" color="muted">
          One A4 page, in your units.
          {!printer.toPdf && ' For a file, choose Save as PDF in the print dialog.'}
        </Text>
      </Page>
    </Screen>
  );
}
