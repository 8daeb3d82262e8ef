import type { ComponentProps, ReactElement } from 'react';

import type { Batch } from '@/domain/batch';
import { useSheets } from '@/ui/sheet/SheetHost';
import { showError } from '@/ui/toast';

import { useFetchBatch } from '../log/queries';

import { ReadingSheet } from './ReadingSheet';

type Options = Omit<ComponentProps<typeof ReadingSheet>, 'batch'>;

/** Opens a sheet by a batch's id, so that a row need not hold the batch, or redraw when it changes. */
export function useBatchSheet(): (batchId: string, sheet: (batch: Batch) => ReactElement) => void {
  const { open } = useSheets();
  const fetchBatch = useFetchBatch();
  return (batchId, sheet) =>
    void fetchBatch(batchId).then((batch) => batch && open(sheet(batch)), showError);
}

export function useReadingSheet(): (batchId: string, options?: Options) => void {
  const openSheet = useBatchSheet();
  return (batchId, options) =>
    openSheet(batchId, (batch) => <ReadingSheet batch={batch} {...options} />);
}
