import type { ComponentProps } from 'react';

import { useSheets } from '@/ui/sheet/SheetHost';
import { showError } from '@/ui/toast';

import { useFetchBatch } from '../log/queries';

import { ReadingSheet } from './ReadingSheet';

type Options = Omit<ComponentProps<typeof ReadingSheet>, 'batch'>;

/** Opens the sheet by a batch's id, so that a row need not hold the batch, or redraw when it changes. */
export function useReadingSheet(): (batchId: string, options?: Options) => void {
  const { open } = useSheets();
  const fetchBatch = useFetchBatch();
  return (batchId, options) =>
    void fetchBatch(batchId).then(
      (batch) => batch && open(<ReadingSheet batch={batch} {...options} />),
      showError,
    );
}
