import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { drawingProgress } from '@/ui/use-long-action';

import { useLog } from '../log/LogProvider';

import { CAN_KEEP_FOLDER, catchUp } from './use-folder-backup';

const AFTER_LAUNCH_MS = 5000;

// The failure is on the board already, and the next turn tries again.
const leaveForNextTime = (): void => {};

/** Backs up to the chosen folder as the brewer leaves the app, and at launch if that was cut short. */
export function BackupKeeper(): null {
  const log = useLog();
  const client = useQueryClient();

  useEffect(() => {
    if (!CAN_KEEP_FOLDER) return;
    const draw = drawingProgress(() => {});
    // Android runs no timers behind other apps, so work there must not pause for the screen.
    const progress = (fraction: number): ReturnType<typeof draw> =>
      AppState.currentState === 'active' ? draw(fraction) : undefined;
    const backUp = (): void => void catchUp(client, log, progress).catch(leaveForNextTime);
    const timer = setTimeout(backUp, AFTER_LAUNCH_MS);
    const hiding = AppState.addEventListener('change', (state) => {
      if (state === 'background') backUp();
    });
    return () => {
      clearTimeout(timer);
      hiding.remove();
    };
  }, [client, log]);

  return null;
}
