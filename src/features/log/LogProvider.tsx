import { QueryClientProvider } from '@tanstack/react-query';
import { createContext, type ReactNode, use, useEffect, useSyncExternalStore } from 'react';

import type { Setup } from '@/store/setup';
import type { Trouble } from '@/store/trouble';
import type { Log } from '@/store/types';

import type { Opening } from './opening';

const LogContext = createContext<Log | null>(null);

interface Props {
  opening: Opening;
  /** Shown in the children's place while the log will not open. */
  fallback(props: { trouble: Trouble; setup: Setup; onRetry(): void }): ReactNode;
  children: ReactNode;
}

/** Shows its children once the log is open, and keeps it open while it is mounted. */
export function LogProvider({ opening, fallback: Fallback, children }: Props): ReactNode {
  const outcome = useSyncExternalStore(opening.subscribe, opening.getOutcome);
  useEffect(() => {
    opening.begin();
    return () => opening.end();
  }, [opening]);

  if (!outcome) return null;
  return (
    <QueryClientProvider client={outcome.client}>
      {'log' in outcome ? (
        <LogContext value={outcome.log}>{children}</LogContext>
      ) : (
        <Fallback trouble={outcome.trouble} setup={outcome.setup} onRetry={opening.retry} />
      )}
    </QueryClientProvider>
  );
}

export function useLog(): Log {
  const log = use(LogContext);
  if (!log) throw new Error('useLog needs a LogProvider above it.');
  return log;
}
