import { type ReactElement, type ReactNode, useState } from 'react';

import type { BatchChange } from '@/domain/changes';
import { counted } from '@/domain/words';
import type { RestoreMode } from '@/store/types';
import { Button } from '@/ui/Button';
import { Count } from '@/ui/Count';
import { Notice } from '@/ui/Notice';
import { Page } from '@/ui/Screen';
import { Heading, Text } from '@/ui/Text';
import { Card, Column, Row, Section } from '@/ui/layout';
import { useSheets } from '@/ui/sheet/SheetHost';
import { useOwnBack } from '@/ui/use-own-back';

import { Losses } from '../changes/Losses';
import { countOf, recordsText } from '../changes/words';
import { useDisplay } from '../display/DisplayProvider';

import { ConfirmRestore } from './ConfirmRestore';
import { Conflicts } from './Conflicts';
import { Obstacles } from './Obstacles';
import type { Chosen } from './use-restore';

function Outcome({
  changes,
  canRemove,
}: {
  changes: BatchChange[];
  canRemove?: boolean;
}): ReactElement {
  const records = recordsText(changes);
  const countFor = (outcome: BatchChange['outcome'], label: string) => {
    const count = countOf(changes, outcome);
    return { count, label, name: `${counted(count, 'batch')} ${label}` };
  };
  return (
    <>
      <Row gap="xxl" wrap>
        <Count {...countFor('added', 'added')} />
        <Count {...countFor('changed', 'updated')} />
        {canRemove && <Count {...countFor('removed', 'removed')} isLoss />}
      </Row>
      {records !== '' && <Text variant="small">{`${records}.`}</Text>}
      <Losses changes={changes} />
    </>
  );
}

function FileCard({ fileName, backup }: Chosen): ReactElement {
  const display = useDisplay();
  const { batches, readingCount, exportedAt, deletedCount } = backup;
  return (
    <Column gap="sm">
      <Card gap="xs">
        <Heading>{`${counted(batches.length, 'batch')}, ${counted(readingCount, 'reading')}`}</Heading>
        <Text variant="small" color="muted" numberOfLines={2}>
          {fileName}
        </Text>
        {exportedAt && (
          <Text variant="small" color="muted">{`Exported ${display.when(exportedAt)}`}</Text>
        )}
      </Card>
      {deletedCount > 0 && (
        <Notice
          text={`Left out: ${counted(deletedCount, 'batch')} that the file marks as deleted.`}
        />
      )}
    </Column>
  );
}

interface Props {
  chosen: Chosen;
  /** Why the last try failed. */
  failure: ReactNode;
  onRestore(mode: RestoreMode): void;
  onChooseAnother(): void;
}

/** What the file holds, and what each way of restoring it would do. */
export function Preview({ chosen, failure, onRestore, onChooseAnother }: Props): ReactElement {
  const { open } = useSheets();
  const { preview } = chosen;
  const { conflictCount, merge } = preview;
  const [isChoosingSide, setIsChoosingSide] = useState(false);
  useOwnBack(isChoosingSide, () => setIsChoosingSide(false));
  const confirm = (mode: RestoreMode): void =>
    open(<ConfirmRestore preview={preview} mode={mode} onConfirm={() => onRestore(mode)} />);

  if (isChoosingSide) return <Conflicts preview={preview} onChoose={confirm} />;
  return (
    <Page>
      {failure}
      <FileCard {...chosen} />
      <Section title="Merge">
        <Text variant="small" color="muted">
          Adds what this phone lacks, and removes nothing.
        </Text>
        <Outcome changes={merge.phone.changes} />
        {conflictCount > 0 && (
          <Notice
            tone="warning"
            text={`The phone and the backup differ in ${counted(conflictCount, 'value')}. Merge shows both, and you choose.`}
          />
        )}
        <Obstacles obstacles={merge.phone.obstacles} />
        <Button
          label="Merge"
          onPress={() => (conflictCount > 0 ? setIsChoosingSide(true) : confirm('keepPhones'))}
        />
      </Section>
      <Section title="Replace all">
        <Text variant="small" color="muted">
          Makes this log, and its settings, the same as the backup.
        </Text>
        <Outcome changes={preview.replace} canRemove />
        <Button label="Replace all" kind="danger" onPress={() => confirm('replace')} />
      </Section>
      <Button label="Choose another file" kind="quiet" onPress={onChooseAnother} />
    </Page>
  );
}
