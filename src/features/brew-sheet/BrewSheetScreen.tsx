import Printer from 'lucide-react-native/icons/printer';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';

import type { Batch } from '@/domain/batch';
import { brewSheets } from '@/formats/brew-sheet';
import { fileName } from '@/formats/file-name';
import { files } from '@/platform/files';
import { printer } from '@/platform/print';
import { Button } from '@/ui/Button';
import { Notice } from '@/ui/Notice';
import { PagePreview } from '@/ui/PagePreview';
import { Page, Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { useAction } from '@/ui/use-action';

import { useDisplay, useToday } from '../display/DisplayProvider';

export function BrewSheetScreen({ batch }: { batch: Batch }): ReactElement {
  const display = useDisplay();
  const today = useToday();
  const html = brewSheets([batch], display, today);
  const { run, isBusy, failure } = useAction((send: () => Promise<void>) => send());
  const { toPdf } = printer;
  const print = (): Promise<void> => printer.print(html);
  const share =
    toPdf &&
    (async (): Promise<void> => {
      const name = fileName(`Brew sheet ${batch.name}`, today, 'pdf');
      await files.share({ name, mimeType: 'application/pdf', pieces: [await toPdf(html)] });
    });

  const actions = (
    <>
      {failure && <Notice tone="error" text={`The brew sheet could not be made. ${failure}`} />}
      <Button label="Print" icon={Printer} busy={isBusy} onPress={() => run(print)} />
      {share && (
        <Button
          label="Share PDF"
          kind="secondary"
          icon={Share}
          disabled={isBusy}
          onPress={() => run(share)}
        />
      )}
    </>
  );

  return (
    <Screen title="Brew sheet">
      <Page footer={actions}>
        <PagePreview html={html} label={`The brew sheet of ${batch.name}`} />
        <Text variant="small" color="muted">
          One A4 page, in your units.
          {!share && ' For a file, choose Save as PDF in the print dialog.'}
        </Text>
      </Page>
    </Screen>
  );
}
