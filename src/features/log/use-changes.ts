import { useEffect, useEffectEvent } from 'react';

import type { Listener } from '@/store/changes';

import { useLog } from './LogProvider';

/** Hears of each committed change, for as long as the component is mounted. */
export function useChanges(listener: Listener): void {
  const log = useLog();
  const hear = useEffectEvent(listener);
  useEffect(() => log.onChange((change) => hear(change)), [log]);
}
