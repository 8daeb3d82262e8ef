import Archive from '@lucide/icons/icons/archive';
import FileSpreadsheet from '@lucide/icons/icons/file-spreadsheet';
import FileText from '@lucide/icons/icons/file-text';
import { type ReactElement, useState } from 'react';

import type { Batch } from '@/domain/batch';
import { counted } from '@/domain/words';
import { Button } from '@/ui/Button';
import { Notice } from '@/ui/Notice';
import { Footer, Page, Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { Card, Column, Row, Section } from '@/ui/layout';
import { Progress } from '@/ui/states';
import { useOwnBack } from '@/ui/use-own-back';

import { useStageCounts } from '../log/queries';
import { BatchPicker } from '../picker/BatchPicker';

import { FormatChoice } from './FormatChoice';
import { damageText } from './damage-text';
import { useExport } from './use-export';

const TIGHT = { paddingBottom: 0 };

/** With `batch`, the spreadsheets come first, and start out covering only that one. */
export function ExportScreen({ batch }: { batch?: Batch }): ReactElement {
  const total = useStageCounts()?.all;
  const [chosen, setChosen] = useState(batch ? [batch.id] : []);
  const [isChoosing, setIsChoosing] = useState(false);
  const { run, isBusy, fraction, failure, damaged, confirmSaved } = useExport(
    chosen.length > 0 ? chosen : undefined,
  );
  useOwnBack(isChoosing, () => setIsChoosing(false));

  if (isChoosing) {
    const label = chosen.length > 0 ? `Use ${counted(chosen.length, 'batch')}` : 'Use all batches';
    return (
      <Screen title="Choose batches">
        <BatchPicker selected={chosen} onChange={setChosen} />
        <Footer>
          <Button label={label} onPress={() => setIsChoosing(false)} />
        </Footer>
      </Screen>
    );
  }

  let scope = total && total > 1 ? `All ${counted(total, 'batch')}` : 'The whole log';
  if (chosen.length > 0) scope = `${counted(chosen.length, 'batch')} of ${total}`;
  if (batch && chosen.join() === batch.id) scope = batch.name;

  const choice = { disabled: isBusy, onPress: run };

  const spreadsheets = (
    <Section title="Spreadsheet">
      <Card gap="xs" style={!!total && TIGHT}>
        <Text variant="caps" color="muted">
          Covers
        </Text>
        <Text variant="heading">{scope}</Text>
        {!!total && (
          <Row wrap gap="lg">
            <Button label="Choose batches" kind="link" onPress={() => setIsChoosing(true)} />
            {chosen.length > 0 && (
              <Button label="All batches" kind="link" onPress={() => setChosen([])} />
            )}
          </Row>
        )}
      </Card>
      <Column gap="lg">
        <FormatChoice
          format="Workbook"
          icon={FileSpreadsheet}
          detail="Batches, readings and all their records, for Excel, Numbers or LibreOffice."
          isMain={!!batch}
          {...choice}
        />
        <FormatChoice
          format="CSV"
          icon={FileText}
          detail="One row for each reading, for the club or any program."
          {...choice}
        />
      </Column>
    </Section>
  );

  const backup = (
    <Section title="Backup">
      <FormatChoice
        format="JSON"
        icon={Archive}
        detail="The whole log and your settings, checked first. Keep it somewhere other than this phone."
        isMain={!batch}
        {...choice}
      />
      {confirmSaved && (
        <Notice
          tone="warning"
          text="Did you keep the file? Batch Log cannot see where it went, and counts it as a backup only if you say so."
        >
          <Button label="It is saved" kind="secondary" onPress={confirmSaved} />
        </Notice>
      )}
      <Notice text="Exporting is always free; restoring a backup needs Pro." />
    </Section>
  );

  let status: ReactElement | undefined;
  if (isBusy) status = <Progress label="Preparing the file" fraction={fraction} />;
  else if (failure) status = <Notice tone="error" text={`The export failed. ${failure}`} />;
  else if (damaged.length > 0) status = <Notice tone="warning" text={damageText(damaged)} />;

  return (
    <Screen title="Export">
      <Page footer={status}>
        {total === 0 && (
          <Notice text="The log has no batches yet, so a file will hold only its headings." />
        )}
        {batch ? spreadsheets : backup}
        {batch ? backup : spreadsheets}
      </Page>
    </Screen>
  );
}
