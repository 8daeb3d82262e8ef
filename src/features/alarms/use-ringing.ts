import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useReducer, useState } from 'react';
import { AppState } from 'react-native';

import { type Alarm, alarmIdOf, ringingOf, RINGS_FOR_MS } from '@/domain/notifications';
import { notifications } from '@/platform/notifications';
import { storage } from '@/platform/storage';

import { useLog } from '../log/LogProvider';
import { LISTS } from '../log/refresh';

const ALARMS = [LISTS, 'alarms'];
const STOPPED = 'stoppedAlarms';
const MOST_STOPPED = 20;
// Timers pause while the device sleeps and ignore changes to its clock, so none waits longer.
const LOOK_AGAIN_MS = 10_000;

const readStopped = async (): Promise<string[]> =>
  (await storage.getItem(STOPPED))?.split(' ') ?? [];

/** The time, read again whenever one of the alarms starts or stops ringing. */
function useTimeFor(alarms: Alarm[] | undefined): number {
  const [now, setNow] = useState(0);
  // A hidden browser tab slows a chain of timers to one a minute. Setting each from a render
  // breaks the chain.
  const [turn, nextTurn] = useReducer((count: number) => count + 1, 0);
  useEffect(() => {
    if (!alarms?.length) return;
    const time = Date.now();
    const waits = alarms
      .flatMap(({ at }) => [at - time, at + RINGS_FOR_MS - time])
      .filter((wait) => wait > 0);
    const timer =
      waits.length > 0 ? setTimeout(nextTurn, Math.min(LOOK_AGAIN_MS, ...waits)) : undefined;
    const returning = AppState.addEventListener('change', nextTurn);
    // eslint-disable-next-line react-hooks/set-state-in-effect -- The clock is outside React.
    setNow(time);
    return () => {
      clearTimeout(timer);
      returning.remove();
    };
  }, [alarms, turn]);
  return now;
}

/** The alarm to show now. One that was stopped stays so after a restart. */
export function useRinging(): { alarm: Alarm; stop(): void } | null {
  const log = useLog();
  const client = useQueryClient();
  const { data: alarms } = useQuery({
    queryKey: ALARMS,
    queryFn: async () => (await log.agenda({ alarmsAround: Date.now() })).alarms,
  });
  const hasAlarms = !!alarms?.length;
  const { data: stopped } = useQuery({
    queryKey: [STOPPED],
    queryFn: () => readStopped().catch((): string[] => []),
    enabled: hasAlarms,
  });
  const now = useTimeFor(alarms);

  useEffect(() => (hasAlarms ? notifications.arm() : undefined), [hasAlarms]);
  useEffect(() => {
    const returning = AppState.addEventListener('change', (state) => {
      if (state === 'active') void client.invalidateQueries({ queryKey: ALARMS });
    });
    return () => returning.remove();
  }, [client]);

  const alarm = alarms && stopped && ringingOf(alarms, stopped, now);
  if (!alarm) return null;
  return {
    alarm,
    stop() {
      // The earlier ones too, or logging this addition would bring the last one back.
      const struck = alarms.filter(
        ({ batchId, at }) => batchId === alarm.batchId && at <= alarm.at,
      );
      const ids = [...stopped, ...struck.map(alarmIdOf)].slice(-MOST_STOPPED);
      client.setQueryData([STOPPED], ids);
      // At worst it rings once more after a restart.
      storage.setItem(STOPPED, ids.join(' ')).catch(() => {});
    },
  };
}
