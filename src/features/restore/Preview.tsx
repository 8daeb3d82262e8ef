import type { ReactElement } from 'react';

import { counted } from '@/domain/words';
import type { RestoreMode } from '@/store/types';
import { Button } from '@/ui/Button';
import { Notice } from '@/ui/Notice';
import { Heading, Text } from '@/ui/Text';
import { Card, Column, Row, Section } from '@/ui/layout';
import { ConfirmSheet } from '@/ui/sheet/ConfirmSheet';
import { useSheets } from '@/ui/sheet/SheetHost';

import { useDisplay } from '../log/DisplayProvider';

import type { Chosen } from './use-restore';
import { batchesAre, outcomeOf } from './words';

const WAYS = {
  merge: {
    label: 'Merge',
    text: 'Keeps all that is on this phone. Where both hold a value, the backup’s wins.',
    question: 'Merge this backup?',
  },
  replace: {
    label: 'Replace all',
    text: 'Makes this log, and its settings, the same as the backup.',
    question: 'Replace your whole log?',
  },
};

interface Props {
  chosen: Chosen;
  onRestore(mode: RestoreMode): void;
}

function Count({
  label,
  count,
  isLoss,
}: {
  label: string;
  count: number;
  isLoss?: boolean;
}): ReactElement {
  const color = count === 0 ? 'muted' : isLoss ? 'danger' : 'ink';
  return (
    <Column accessible role="group" aria-label={`${counted(count, 'batch')} ${label}`}>
      <Text variant="caps" color="muted">
        {label}
      </Text>
      <Text variant="figure" color={color}>
        {count}
      </Text>
    </Column>
  );
}

function Way({
  mode,
  chosen: { preview },
  onRestore,
}: Props & { mode: RestoreMode }): ReactElement {
  const { open } = useSheets();
  const { label, text, question } = WAYS[mode];
  const isReplace = mode === 'replace';
  const confirm = (): void =>
    open(
      <ConfirmSheet
        title={question}
        text={`${outcomeOf(preview, mode)}. A snapshot is taken first, so you can undo this.`}
        confirmLabel="Confirm"
        danger={isReplace}
        onConfirm={() => onRestore(mode)}
      />,
    );
  return (
    <Section title={label}>
      <Text variant="small" color="muted">
        {text}
      </Text>
      <Row gap="xxl" wrap>
        <Count label="added" count={preview.added} />
        <Count label="updated" count={preview.updated[mode]} />
        {isReplace && <Count label="removed" count={preview.removed} isLoss />}
      </Row>
      <Button label={label} kind={isReplace ? 'danger' : 'primary'} onPress={confirm} />
    </Section>
  );
}

/** What the file holds, and what each way of restoring it would do. */
export function Preview(props: Props): ReactElement {
  const display = useDisplay();
  const { fileName, backup, preview } = props.chosen;
  const readings = backup.batches.reduce((sum, batch) => sum + batch.readings.length, 0);
  return (
    <>
      <Column gap="sm">
        <Card gap="xs">
          <Heading>{`${counted(backup.batches.length, 'batch')}, ${counted(readings, 'reading')}`}</Heading>
          <Text variant="small" color="muted" numberOfLines={2}>
            {fileName}
          </Text>
          {backup.exportedAt && (
            <Text
              variant="small"
              color="muted"
            >{`Exported ${display.when(backup.exportedAt)}`}</Text>
          )}
        </Card>
        {preview.newerOnPhone > 0 && (
          <Notice
            tone="warning"
            text={`${batchesAre(preview.newerOnPhone)} newer on this phone than in the backup. Either way, the backup’s values win.`}
          />
        )}
        {backup.deletedCount > 0 && (
          <Notice
            text={`${batchesAre(backup.deletedCount)} marked as deleted in the file, and left out.`}
          />
        )}
      </Column>
      <Way mode="merge" {...props} />
      <Way mode="replace" {...props} />
    </>
  );
}
