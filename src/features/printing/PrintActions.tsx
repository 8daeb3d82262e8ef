import Printer from '@lucide/icons/icons/printer';
import Share from '@lucide/icons/icons/share';
import type { ReactElement } from 'react';

import { fileName } from '@/formats/file-name';
import type { Paper } from '@/formats/paper';
import { files } from '@/platform/files';
import { printer } from '@/platform/print';
import { Button } from '@/ui/Button';
import { Notice } from '@/ui/Notice';
import { Pair } from '@/ui/layout';
import { useAction } from '@/ui/use-action';

import { useToday } from '../display/DisplayProvider';

interface Props {
  /** Names the file: "Brew sheet Porter". */
  title: string;
  paper: Paper;
  makeHtml(): string | Promise<string>;
  disabled?: boolean;
}

/** A footer's Print and, on a phone, Share PDF. */
export function PrintActions({ title, paper, makeHtml, disabled }: Props): ReactElement {
  const job = { name: fileName(title, useToday(), 'pdf'), paper };
  const { run, isBusy, failure } = useAction((send: () => Promise<void>) => send());
  const { toPdf } = printer;
  const print = async (): Promise<void> => printer.print(await makeHtml(), job);
  const share =
    toPdf &&
    (async (): Promise<void> => {
      const pieces = [await toPdf(await makeHtml(), job)];
      await files.share({ name: job.name, mimeType: 'application/pdf', pieces });
    });

  return (
    <>
      {failure && <Notice tone="error" text={`The page could not be made. ${failure}`} />}
      <Pair>
        {share && (
          <Button
            label="Share PDF"
            kind="secondary"
            icon={Share}
            disabled={disabled || isBusy}
            onPress={() => run(share)}
          />
        )}
        <Button
          label="Print"
          icon={Printer}
          disabled={disabled}
          busy={isBusy}
          onPress={() => run(print)}
        />
      </Pair>
    </>
  );
}
