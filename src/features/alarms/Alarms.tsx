import { router, usePathname } from 'expo-router';
import { type ReactElement, useEffect, useEffectEvent } from 'react';

import { alarmIdOf } from '@/domain/notifications';
import { notifications } from '@/platform/notifications';

import { AlarmBanner } from './AlarmBanner';
import { useAsking } from './use-asking';
import { useReconciling } from './use-reconciling';
import { useRinging } from './use-ringing';

/** Schedules, rings and answers every alarm. Mount it once, over the screens and their sheets. */
export function Alarms(): ReactElement | null {
  useReconciling();
  useAsking();
  const ringing = useRinging();

  const path = usePathname();
  const open = (batchId: string): void => {
    if (path !== `/batch/${batchId}`) router.push(`/batch/${batchId}`);
  };
  const hearOpen = useEffectEvent(open);
  useEffect(() => notifications.onOpen((batchId) => hearOpen(batchId)), []);

  if (!ringing) return null;
  const { alarm, stop } = ringing;
  return <AlarmBanner key={alarmIdOf(alarm)} alarm={alarm} onStop={stop} onOpen={open} />;
}
