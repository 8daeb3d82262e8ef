import X from '@lucide/icons/icons/x';
import { sum } from 'd3-array';
import type { ReactElement } from 'react';

import { counted } from '@/domain/words';
import { type Planned, tallyOf } from '@/formats/importers/plan';
import { nothingFound } from '@/formats/importers/refusals';
import type { Findings } from '@/formats/importers/types';
import { IconButton } from '@/ui/Button';
import { Count } from '@/ui/Count';
import { Notice } from '@/ui/Notice';
import { Text } from '@/ui/Text';
import { Card, Column, Row } from '@/ui/layout';
import { space } from '@/ui/theme';

import type { OpenedFile } from './use-preview';

interface Props {
  file: OpenedFile;
  findings: Findings;
  plan: Planned[];
  onCancel(): void;
}

const TIGHT = { paddingTop: space.sm, paddingRight: space.xs };

function countOf(count: number, noun: string) {
  const name = counted(count, noun);
  return { count, name, label: name.slice(name.indexOf(' ') + 1) };
}

/** The file, and what importing it would add. */
export function Overview({ file, findings, plan, onCancel }: Props): ReactElement {
  const { added, updated, unchanged, readings } = tallyOf(plan);
  const isSettled = findings.questions.every(({ answer }) => answer);
  const doubts = sum(findings.drafts, (draft) => sum(draft.doubts, (one) => one.readings.length));
  const unread = sum(findings.problems, ({ more = 0 }) => 1 + more);
  const remarks = [
    updated > 0 && `adds to ${counted(updated, 'batch')} of yours`,
    unchanged > 0 && `${counted(unchanged, 'batch')} already here`,
    doubts > 0 && counted(doubts, 'doubtful value'),
    findings.remarks.length > 0 && `${findings.remarks.length} worth a look`,
    unread > 0 && `${unread} not read`,
  ]
    .filter(Boolean)
    .join(' · ');

  return (
    <Column gap="md">
      <Card gap="sm" style={TIGHT}>
        <Row>
          <Column grow>
            <Text variant="caps" color="accentInk">
              {file.source.kind}
            </Text>
            <Text variant="strong">{file.name}</Text>
          </Column>
          <IconButton label="Choose another file" icon={X} color="muted" onPress={onCancel} />
        </Row>
        {isSettled && plan.length > 0 && (
          <>
            <Row wrap gap="xl">
              <Count {...countOf(added, 'new batch')} />
              <Count {...countOf(readings, 'new reading')} />
            </Row>
            {remarks !== '' && (
              <Text variant="small" color="muted">
                {remarks.charAt(0).toUpperCase() + remarks.slice(1)}
              </Text>
            )}
          </>
        )}
      </Card>
      {plan.length === 0 && (
        <Notice
          tone="warning"
          text={nothingFound(
            findings.columns,
            'If it is a brew log, say below what each column holds.',
          )}
        />
      )}
    </Column>
  );
}
