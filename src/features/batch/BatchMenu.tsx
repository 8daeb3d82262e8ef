import Archive from '@lucide/icons/icons/archive';
import ArchiveRestore from '@lucide/icons/icons/archive-arrow-up';
import Pencil from '@lucide/icons/icons/pencil';
import Printer from '@lucide/icons/icons/printer';
import Share from '@lucide/icons/icons/share';
import Tags from '@lucide/icons/icons/tags';
import Trash from '@lucide/icons/icons/trash';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import type { Batch } from '@/domain/batch';
import { archive, type Edit, unarchive } from '@/domain/edits';
import { MenuSheet } from '@/ui/sheet/MenuSheet';
import { useSheets } from '@/ui/sheet/SheetHost';
import { showError, showToast } from '@/ui/toast';

import { useLineageItems } from '../lineage/use-lineage-items';
import { useWrites } from '../log/queries';
import { EditBatchSheet } from '../plan/PlanSheet';
import { ProBadge } from '../pro/ProBadge';

import { DeleteSheet } from './DeleteSheet';

export function BatchMenu({ batch }: { batch: Batch }): ReactElement {
  const { open } = useSheets();
  const { edit } = useWrites();
  const lineage = useLineageItems(batch);
  const labels = {
    label: 'Print labels',
    icon: Tags,
    onPress: () => router.push(`/labels/${batch.id}`),
  };
  const apply = (change: Edit, news: string) => () =>
    void edit(batch.id, change).then(() => showToast(news), showError);

  return (
    <MenuSheet
      title={batch.name}
      items={[
        { label: 'Edit', icon: Pencil, onPress: () => open(<EditBatchSheet batch={batch} />) },
        ...lineage,
        ...(batch.packaging || batch.stage === 'packaged' ? [labels] : []),
        {
          label: 'Print brew sheet',
          icon: Printer,
          trailing: <ProBadge />,
          onPress: () => router.push(`/brew-sheet/${batch.id}`),
        },
        {
          label: 'Export this batch',
          icon: Share,
          onPress: () => router.push(`/export?batch=${batch.id}`),
        },
        batch.stage === 'archived'
          ? {
              label: 'Unarchive',
              icon: ArchiveRestore,
              onPress: apply(unarchive, 'Back on the board'),
            }
          : { label: 'Archive', icon: Archive, onPress: apply(archive, 'Moved to Archived') },
        {
          label: 'Delete',
          icon: Trash,
          danger: true,
          onPress: () => open(<DeleteSheet batch={batch} />),
        },
      ]}
    />
  );
}
