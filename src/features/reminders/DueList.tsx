import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { dueWords } from '@/domain/agenda';
import type { Due } from '@/domain/notifications';
import type { Day } from '@/domain/time';
import { View } from '@/ui/plain';
import { space } from '@/ui/theme';

import { useToday } from '../display/DisplayProvider';
import { useLog } from '../log/LogProvider';
import { LISTS } from '../log/refresh';

import { AgendaList } from './AgendaList';

function detailOf({ kind, name, on }: Due, today: Day): string {
  // "No record for three weeks" has a time in it already.
  if (on === today || kind === 'quiet') return name;
  return `${name} · ${dueWords(on, today).replaceAll(' ', '\u00A0')}`;
}

/** What is due in all batches, today's first. */
export function DueList(): ReactElement | null {
  const log = useLog();
  const today = useToday();
  const { data: items } = useQuery({
    queryKey: [LISTS, 'due', today],
    queryFn: async () => (await log.agenda({ dueBy: today })).items.reverse(),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  if (!items?.length) return null;

  const rows = items.map((item) => ({
    batchId: item.batchId,
    item,
    detail: detailOf(item, today),
    action: { verb: 'Open', run: () => router.push(`/batch/${item.batchId}`) },
  }));
  return (
    <View style={{ marginBottom: space.sm }}>
      <AgendaList label="Due" rows={rows} inSight={2} isDue />
    </View>
  );
}
