import CopyPlus from '@lucide/icons/icons/copy-plus';
import Split from '@lucide/icons/icons/split';
import type { ReactElement } from 'react';

import type { Batch } from '@/domain/batch';
import { beforeSplits, brewAgain } from '@/domain/lineage';
import { env } from '@/platform/env';
import type { ListRowProps } from '@/ui/ListRow';
import { useSheets } from '@/ui/sheet/SheetHost';
import { showError } from '@/ui/toast';

import { useLog } from '../log/LogProvider';
import { NewBatchSheet } from '../plan/PlanSheet';

import { SplitSheet } from './SplitSheet';

/** Brew again and, while the batch ferments, Split: the lines of its menu that make a new batch. */
export function useLineageItems(batch: Batch): ListRowProps[] {
  const log = useLog();
  const { open } = useSheets();

  const againSheet = async (): Promise<ReactElement> => {
    const names = (await log.index()).map(({ name }) => name);
    const whole = await beforeSplits(batch, (id) => log.get(id));
    return <NewBatchSheet from={brewAgain(whole, names, env)} />;
  };
  const again = {
    label: 'Brew again',
    icon: CopyPlus,
    onPress: () => void againSheet().then(open, showError),
  };
  const split = { label: 'Split', icon: Split, onPress: () => open(<SplitSheet batch={batch} />) };
  return batch.stage === 'fermenting' ? [again, split] : [again];
}
