import type { ReactElement } from 'react';

import { readingCountOf } from '@/domain/batch';
import { counted } from '@/domain/words';
import type { RestoreMode } from '@/store/types';
import { Button } from '@/ui/Button';
import { Count } from '@/ui/Count';
import { Notice } from '@/ui/Notice';
import { Heading, Text } from '@/ui/Text';
import { Card, Column, Row, Section } from '@/ui/layout';
import { ConfirmSheet } from '@/ui/sheet/ConfirmSheet';
import { useSheets } from '@/ui/sheet/SheetHost';

import { useDisplay } from '../display/DisplayProvider';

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

const batchCount = (count: number, label: string) => ({
  count,
  label,
  name: `${counted(count, 'batch')} ${label}`,
});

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
        <Count {...batchCount(preview.added, 'added')} />
        <Count {...batchCount(preview.updated[mode], 'updated')} />
        {isReplace && <Count {...batchCount(preview.removed, 'removed')} isLoss />}
      </Row>
      <Button label={label} kind={isReplace ? 'danger' : 'primary'} onPress={confirm} />
    </Section>
  );
}

/** What the file holds, and what each way of restoring it would do. */
export function Preview(props: Props): ReactElement {
  const display = useDisplay();
  const { fileName, backup, preview } = props.chosen;
  const readings = readingCountOf(backup.batches);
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
