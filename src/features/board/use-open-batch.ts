import { router } from 'expo-router';

import { useFetchBatch } from '../log/queries';

/** Props for a control that opens a batch. The batch is read while the finger is still down. */
export function useOpenBatch(id: string): { onPressIn(): void; onPress(): void } {
  const fetchBatch = useFetchBatch();
  return {
    // The batch's own screen says why, if it cannot be read.
    onPressIn: () => void fetchBatch(id).catch(() => null),
    onPress: () => router.navigate(`/batch/${id}`),
  };
}
