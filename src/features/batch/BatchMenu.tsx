import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import Printer from 'lucide-react-native/icons/printer';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import { type Batch, planOf } from '@/domain/batch';
import { archive, type Edit, unarchive } from '@/domain/edits';
import { MenuSheet } from '@/ui/sheet/MenuSheet';
import { useSheets } from '@/ui/sheet/SheetHost';
import { showError, showToast } from '@/ui/toast';

import { useWrites } from '../log/queries';
import { EditBatchSheet, NewBatchSheet } from '../plan/PlanSheet';
import { ProBadge } from '../pro/ProBadge';

import { DeleteSheet } from './DeleteSheet';

export function BatchMenu({ batch }: { batch: Batch }): ReactElement {
  const { open } = useSheets();
  const { edit } = useWrites();
  const apply = (change: Edit, news: string) => () =>
    void edit(batch.id, change).then(() => showToast(news), showError);

  return (
    <MenuSheet
      title={batch.name}
      items={[
        { label: 'Edit', icon: Pencil, onPress: () => open(<EditBatchSheet batch={batch} />) },
        {
          label: 'Brew again',
          icon: CopyPlus,
          onPress: () => open(<NewBatchSheet plan={planOf(batch)} />),
        },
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
