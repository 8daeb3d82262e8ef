import { router } from 'expo-router';

import { usePrefetch } from '../log/queries';

/** Props for a control that opens a batch. The batch is read while the finger is still down. */
export function useOpenBatch(id: string): { onPressIn(): void; onPress(): void } {
  const prefetch = usePrefetch();
  return {
    onPressIn: () => void prefetch.batch(id),
    onPress: () => router.navigate(`/batch/${id}`),
  };
}
