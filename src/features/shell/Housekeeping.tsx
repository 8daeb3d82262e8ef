import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { AppState, StyleSheet } from 'react-native';

import { UNDO_MS } from '@/domain/edits/edit';
import { View } from '@/ui/plain';

import { useLog } from '../log/LogProvider';

const AFTER_LAUNCH_MS = 1000;
const IDLE_MS = 20_000;
// The log's clock counts whole seconds.
const PURGE_AFTER_MS = UNDO_MS + 1000;

// A chore that fails has changed nothing, and its next turn tries again.
const leaveForNextTime = (): void => {};

/** Purges deleted batches on time, and takes the daily snapshot when the app is idle or hidden. */
export function Housekeeping({ children }: { children: ReactNode }): ReactElement {
  const log = useLog();
  const putOffSnapshot = useRef(() => {});

  useEffect(() => {
    const purge = (): void => void log.purge().catch(leaveForNextTime);
    const snapshot = (): void => void log.takeDailySnapshot().catch(leaveForNextTime);
    const purges = [AFTER_LAUNCH_MS, PURGE_AFTER_MS].map((delay) => setTimeout(purge, delay));
    let idle = setTimeout(snapshot, IDLE_MS);
    putOffSnapshot.current = () => {
      clearTimeout(idle);
      idle = setTimeout(snapshot, IDLE_MS);
    };
    const hiding = AppState.addEventListener('change', (state) => {
      if (state === 'background') snapshot();
    });
    const stopListening = log.onChange((change) => {
      if (change.of === 'batch' && !change.batch) purges.push(setTimeout(purge, PURGE_AFTER_MS));
    });
    return () => {
      [idle, ...purges].forEach((timer) => clearTimeout(timer));
      hiding.remove();
      stopListening();
    };
  }, [log]);

  const noteActivity = (): void => putOffSnapshot.current();
  return (
    <View style={styles.fill} onTouchStart={noteActivity} onPointerDown={noteActivity}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
