import { createContext, type ReactNode, use, useState } from 'react';

import type { Setup } from '@/store/setup';
import type { Trouble } from '@/store/trouble';
import type { Log } from '@/store/types';

import { deviceSetup } from './setup';
import { type ReadAhead, useOpening } from './use-opening';

const LogContext = createContext<Log | null>(null);

interface Props {
  /** Shown in the children's place while the log will not open. */
  fallback(props: { trouble: Trouble; setup: Setup; onRetry(): void }): ReactNode;
  readAhead: ReadAhead;
  children: ReactNode;
}

/** Shows its children once the log is open. */
export function LogProvider({ fallback: Fallback, readAhead, children }: Props): ReactNode {
  const [setup] = useState(deviceSetup);
  const { log, trouble, retry } = useOpening(setup, readAhead);
  if (trouble) return <Fallback trouble={trouble} setup={setup} onRetry={retry} />;
  return log && <LogContext value={log}>{children}</LogContext>;
}

export function useLog(): Log {
  const log = use(LogContext);
  if (!log) throw new Error('useLog needs a LogProvider above it.');
  return log;
}
