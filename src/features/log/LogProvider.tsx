import { createContext, type ReactNode, use, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Log } from '@/store/types';

import { RecoveryScreen } from '../recovery/RecoveryScreen';

import { deviceSetup } from './setup';
import { useOpening } from './use-opening';

const LogContext = createContext<Log | null>(null);

/** Shows its children once the log is open. After an import or restore it refreshes every query. */
export function LogProvider({ children }: { children: ReactNode }): ReactNode {
  const [setup] = useState(deviceSetup);
  const { open, trouble, retry } = useOpening(setup);
  if (trouble) return <RecoveryScreen trouble={trouble} setup={setup} onRetry={retry} />;
  if (!open) return null;
  return (
    <LogContext value={open.log}>
      <View style={styles.fill} onTouchStart={open.noteActivity} onPointerDown={open.noteActivity}>
        {children}
      </View>
    </LogContext>
  );
}

export function useLog(): Log {
  const log = use(LogContext);
  if (!log) throw new Error('useLog needs a LogProvider above it.');
  return log;
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
