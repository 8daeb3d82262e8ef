import ChevronRight from '@lucide/icons/icons/chevron-right';
import type { ReactElement } from 'react';

import type { Display } from '@/domain/display';
import { counted } from '@/domain/words';
import type { Snapshot, SnapshotReason, Snapshots } from '@/store/types';
import { Icon } from '@/ui/Icon';
import { ListRow } from '@/ui/ListRow';
import { Notice } from '@/ui/Notice';
import { Column } from '@/ui/layout';

const REASONS: Record<SnapshotReason, string> = {
  daily: 'Daily',
  migration: 'Before an app update',
  restore: 'Before a restore',
  import: 'Before an import',
  goBack: 'Before going back',
  salvaged: 'Saved from damaged snapshots',
  rescued: 'Saved from the damaged log',
};

export const lostText = (lostCount: number): string =>
  `This snapshot is damaged: ${counted(lostCount, 'batch')} in it cannot be read.`;

interface Props {
  snapshots: Snapshots;
  display: Display;
  onChoose(snapshot: Snapshot): void;
}

export function SnapshotList({
  snapshots: { list, repairedAt },
  display,
  onChoose,
}: Props): ReactElement {
  return (
    <Column>
      {repairedAt && (
        <Notice
          tone="warning"
          text={`The snapshots’ file was found damaged on ${display.day(repairedAt)}. All that could be read of it is kept here.`}
        />
      )}
      {list.map((snapshot) => (
        <ListRow
          key={snapshot.id}
          label={display.when(snapshot.takenAt)}
          detail={`${counted(snapshot.batchCount, 'batch')} · ${REASONS[snapshot.reason]}`}
          trailing={<Icon glyph={ChevronRight} color="muted" />}
          onPress={() => onChoose(snapshot)}
        />
      ))}
    </Column>
  );
}
