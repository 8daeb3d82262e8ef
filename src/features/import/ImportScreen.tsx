import FileCode from '@lucide/icons/icons/file-code';
import FileInput from '@lucide/icons/icons/file-input';
import FileSpreadsheet from '@lucide/icons/icons/file-spreadsheet';
import Thermometer from '@lucide/icons/icons/thermometer';
import { router } from 'expo-router';
import { type ReactElement, useEffect, useState } from 'react';

import { openFile } from '@/formats/importers/open';
import { IsBackup } from '@/formats/importers/refusals';
import type { IncomingFile } from '@/formats/incoming-file';
import { files } from '@/platform/files';
import { Button } from '@/ui/Button';
import { type Feature, FeatureLine } from '@/ui/FeatureLine';
import { Notice } from '@/ui/Notice';
import { Page, Screen } from '@/ui/Screen';
import { Heading, Text } from '@/ui/Text';
import { inTurns } from '@/ui/in-turns';
import { Column } from '@/ui/layout';
import { Progress } from '@/ui/states';
import { useLongAction } from '@/ui/use-long-action';

import { routeWithFile, useOpenedFile } from '../incoming/opened-file';

import { PreviewScreen } from './PreviewScreen';
import { PARTS } from './parts';
import type { OpenedFile } from './use-preview';

const KINDS: Feature[] = [
  {
    icon: FileSpreadsheet,
    name: 'Spreadsheets',
    detail: 'CSV, TSV or .xlsx, with a row for each batch or each reading.',
  },
  {
    icon: FileCode,
    name: 'Other brewing apps',
    detail: 'BeerXML from BeerSmith, Brewtarget and others, or a batch from Brewfather.',
  },
  {
    icon: Thermometer,
    name: 'Floating hydrometers',
    detail: 'A log saved from a Tilt, an iSpindel or a RAPT Pill.',
  },
];

export function ImportScreen(): ReactElement {
  const [opened, setOpened] = useState<OpenedFile>();
  const [backup, setBackup] = useState<IncomingFile>();
  const [isWriting, setIsWriting] = useState(false);
  const [reading, setReading] = useState<string>();

  const choose = useLongAction(async (progress, given?: IncomingFile) => {
    setOpened(undefined);
    setReading(undefined);
    setBackup(undefined);
    const file = given ?? (await files.pick());
    if (!file) return;
    setReading(file.name);
    const source = await openFile(file, progress).catch((error: unknown) => {
      if (error instanceof IsBackup) setBackup(error.file);
      throw error;
    });
    setOpened({ name: file.name, source });
  });

  useEffect(() => inTurns(PARTS), []);
  useOpenedFile(choose.run, choose.isBusy || isWriting);

  if (opened)
    return (
      <PreviewScreen
        file={opened}
        isWriting={isWriting}
        onWriting={setIsWriting}
        onCancel={() => setOpened(undefined)}
      />
    );

  const footer =
    choose.isBusy && reading ? (
      <Progress label={`Reading ${reading}`} fraction={choose.fraction} />
    ) : (
      <Button label="Choose file" icon={FileInput} onPress={() => choose.run()} />
    );
  return (
    <Screen title="Import">
      {/* The key scrolls back to the top, where a refusal shows. */}
      <Page key={choose.failure} footer={footer}>
        {choose.failure ? (
          <Column gap="sm">
            <Heading>{reading ? `${reading} was not imported` : 'No file was opened'}</Heading>
            <Notice tone={backup ? 'warning' : 'error'} text={choose.failure}>
              {backup && (
                <Button
                  label="Go to Restore"
                  kind="secondary"
                  onPress={() => router.replace(routeWithFile('/restore', backup))}
                />
              )}
            </Notice>
          </Column>
        ) : (
          <Column gap="sm">
            <Heading variant="title">Bring your history</Heading>
            <Text color="muted">
              Choose a file and see what is in it first. Nothing changes until you confirm, and an
              estimate never becomes a reading.
            </Text>
          </Column>
        )}
        <Column gap="lg">
          {KINDS.map((kind) => (
            <FeatureLine key={kind.name} {...kind} />
          ))}
        </Column>
      </Page>
    </Screen>
  );
}
