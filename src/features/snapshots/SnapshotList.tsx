import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';

import type { Display } from '@/domain/display';
import { counted } from '@/domain/words';
import type { Snapshot, SnapshotReason } from '@/store/types';
import { Icon } from '@/ui/Icon';
import { ListRow } from '@/ui/ListRow';
import { Column } from '@/ui/layout';
import { ConfirmSheet } from '@/ui/sheet/ConfirmSheet';
import { useSheets } from '@/ui/sheet/SheetHost';

const REASONS: Record<SnapshotReason, string> = {
  daily: 'Daily',
  migration: 'Before an app update',
  restore: 'Before a restore',
  import: 'Before an import',
  goBack: 'Before going back',
};

interface Props {
  snapshots: Snapshot[];
  display: Display;
  /** What becomes of the log as it is now. */
  assurance: string;
  onGoBack(snapshot: Snapshot): Promise<unknown> | void;
}

export function SnapshotList({ snapshots, display, assurance, onGoBack }: Props): ReactElement {
  const { open } = useSheets();
  return (
    <Column>
      {snapshots.map((snapshot) => {
        const when = display.when(snapshot.takenAt);
        const batches = counted(snapshot.batchCount, 'batch');
        return (
          <ListRow
            key={snapshot.id}
            label={when}
            detail={`${batches} · ${REASONS[snapshot.reason]}`}
            trailing={<Icon glyph={ChevronRight} color="muted" />}
            onPress={() =>
              open(
                <ConfirmSheet
                  title="Go back to this snapshot?"
                  text={`Your log becomes what it was on ${when}, with ${batches}. ${assurance}`}
                  confirmLabel="Go back"
                  onConfirm={async () => void (await onGoBack(snapshot))}
                />,
              )
            }
          />
        );
      })}
    </Column>
  );
}
