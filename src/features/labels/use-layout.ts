import { useQuery, useQueryClient } from '@tanstack/react-query';

import { DEFAULT_LAYOUT } from '@/formats/labels';
import type { Layout } from '@/formats/labels/sheet';
import { storage } from '@/platform/storage';

import { useDisplay } from '../display/DisplayProvider';

const KEY = 'labelLayout';

/** The last choice of design, shape and paper, which belongs to the phone and not to the log. */
export function useLayout(): [Layout | null, (change: Partial<Layout>) => void] {
  const client = useQueryClient();
  const { settings } = useDisplay();
  const { data: chosen, isPending } = useQuery({
    queryKey: [KEY],
    queryFn: async () => JSON.parse((await storage.getItem(KEY)) ?? '{}') as Partial<Layout>,
  });
  const paper = settings.volumeUnit === 'usGal' ? 'Letter' : 'A4';
  const choose = (change: Partial<Layout>): void => {
    client.setQueryData([KEY], { ...chosen, ...change });
    // If it cannot be kept, it still holds until the app closes.
    storage.setItem(KEY, JSON.stringify({ ...chosen, ...change })).catch(() => {});
  };
  return [isPending ? null : { ...DEFAULT_LAYOUT, paper, ...chosen }, choose];
}
