import { router } from 'expo-router';

import { useFetchBatch } from '../log/queries';

/** Props for a control that opens a batch. The batch is read while the finger is still down, so its
 * screen is drawn once. */
export function useOpenBatch(id: string): { onPressIn(): void; onPress(): void } {
  const fetchBatch = useFetchBatch();
  // The batch's own screen says why, if it cannot be read.
  const read = (): Promise<unknown> => fetchBatch(id).catch(() => null);
  return {
    onPressIn: () => void read(),
    onPress: () => void read().then(() => router.navigate(`/batch/${id}`)),
  };
}
