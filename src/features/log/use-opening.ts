import { type QueryClient, useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { openLog } from '@/store/open';
import type { Setup } from '@/store/setup';
import type { Trouble } from '@/store/trouble';
import type { Log } from '@/store/types';

import { refreshQueries, SETTINGS } from './refresh';

/** Reads what the first screen needs. */
export type ReadAhead = (client: QueryClient, log: Log) => Promise<void>;

interface Opening {
  log?: Log;
  trouble?: Trouble;
}

// A log is opened only once the one before it has closed, so there is never a second connection.
let closed: Promise<unknown> = Promise.resolve();

/** Opens the log, and opens it anew on `retry`. Neither result is there while that lasts. */
export function useOpening(setup: Setup, readAhead: ReadAhead): Opening & { retry(): void } {
  const queryClient = useQueryClient();
  const [opening, setOpening] = useState<Opening>({});
  const [attempt, setAttempt] = useState(0);

  useEffect(() => {
    let isOver = false;
    const opened = closed.then(() => openLog(setup, { onTrouble: fail }));
    opened.then(start, fail);

    async function start(log: Log): Promise<void> {
      if (isOver) return;
      log.onChange((change) => refreshQueries(queryClient, change));
      await Promise.all([
        queryClient.prefetchQuery({ queryKey: SETTINGS, queryFn: log.settings }),
        readAhead(queryClient, log),
      ]);
      if (!isOver) setOpening({ log });
    }

    function end(): void {
      if (isOver) return;
      isOver = true;
      closed = opened.then((log) => log.close()).catch(() => {});
    }

    function fail(trouble: Trouble): void {
      if (isOver) return;
      end();
      void closed.then(() => setOpening({ trouble }));
    }

    return end;
  }, [setup, readAhead, attempt, queryClient]);

  function retry(): void {
    queryClient.removeQueries();
    setOpening({});
    setAttempt(attempt + 1);
  }

  return { ...opening, retry };
}
