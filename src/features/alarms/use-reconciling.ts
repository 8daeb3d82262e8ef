import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { AppState } from 'react-native';

import { messageOf } from '@/domain/refusal';
import { notifications } from '@/platform/notifications';
import { followZone, onZoneChange } from '@/platform/time-zone';
import { showError } from '@/ui/toast';

import { useLog } from '../log/LogProvider';

import { reconcilerFor } from './reconcile';
import { ACCESS, useAccess } from './use-access';

function clock(): number {
  followZone();
  return Date.now();
}

/** Keeps the device's notifications in step with the log, the permission and the clock. */
export function useReconciling(): void {
  const log = useLog();
  const client = useQueryClient();
  const access = useAccess();
  const reconcile = useMemo(() => reconcilerFor(log, notifications, clock), [log]);

  useEffect(() => {
    let isOver = false;
    const run = (): void =>
      void reconcile().catch((error: unknown) => {
        if (!isOver) showError(new Error(`An alarm could not be set. ${messageOf(error)}`));
      });
    const stopListening = log.onChange(({ of }) => of === 'backups' || run());
    const stopFollowing = onZoneChange(run);
    // Also on leaving: those that rang meanwhile have made room under iOS's limit for later ones.
    const coming = AppState.addEventListener('change', (state) => {
      if (state === 'active') void client.invalidateQueries({ queryKey: ACCESS });
      if (state !== 'inactive') run();
    });
    if (access) run();
    return () => {
      isOver = true;
      stopListening();
      stopFollowing();
      coming.remove();
    };
  }, [log, client, reconcile, access]);
}
