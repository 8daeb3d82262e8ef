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
import { Page, Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { useAction } from '@/ui/use-action';

import { useDisplay, useToday } from '../log/DisplayProvider';

import { SheetPreview } from './SheetPreview';

export function BrewSheetScreen({ batch }: { batch: Batch }): ReactElement {
  const display = useDisplay();
  const today = useToday();
  const { run, isBusy, failure } = useAction((send: (html: string) => Promise<void>) =>
    send(brewSheets([batch], display, today)),
  );
  const { print, toPdf } = printer;
  const share =
    toPdf &&
    (async (html: string): Promise<void> => {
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
        <SheetPreview batch={batch} />
        <Text variant="small" color="muted">
          The sheet is in your units, with the curve and your notes. A note too long for the page
          ends in an ellipsis.
          {!share && ' For a file, choose Save as PDF in the print dialog.'}
        </Text>
      </Page>
    </Screen>
  );
}
