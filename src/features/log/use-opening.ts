import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { openLog } from '@/store/open';
import type { Setup } from '@/store/setup';
import type { Trouble } from '@/store/trouble';
import type { Log } from '@/store/types';

import { type Housekeeping, startHousekeeping } from './housekeeping';
import { endingWholeLogUndo } from './whole-log-undo';

interface Opening {
  open?: Housekeeping;
  trouble?: Trouble;
}

// A log is opened only once the one before it has closed, so there is never a second connection.
let closed: Promise<unknown> = Promise.resolve();

/** Opens the log, and opens it anew on `retry`. Neither result is there while that lasts. */
export function useOpening(setup: Setup): Opening & { retry(): void } {
  const queryClient = useQueryClient();
  const [opening, setOpening] = useState<Opening>({});
  const [attempt, setAttempt] = useState(0);

  useEffect(() => {
    let open: Housekeeping | undefined;
    let isOver = false;

    const refreshing =
      <Args extends unknown[], Result>(write: (...args: Args) => Promise<Result>) =>
      async (...args: Args): Promise<Result> => {
        const result = await write(...args);
        void queryClient.resetQueries({ type: 'inactive' });
        void queryClient.invalidateQueries();
        return result;
      };

    const opened = closed.then(() => openLog(setup, { onTrouble: fail })).then(endingWholeLogUndo);
    opened.then(start, fail);

    function start(log: Log): void {
      if (isOver) return;
      open = startHousekeeping({
        ...log,
        markExported: refreshing(log.markExported),
        import: refreshing(log.import),
        restore: refreshing(log.restore),
        goBack: refreshing(log.goBack),
      });
      setOpening({ open });
    }

    function end(): void {
      if (isOver) return;
      isOver = true;
      open?.stop();
      closed = opened.then((log) => log.close()).catch(() => {});
    }

    function fail(trouble: Trouble): void {
      if (isOver) return;
      end();
      void closed.then(() => setOpening({ trouble }));
    }

    return end;
  }, [setup, attempt, queryClient]);

  function retry(): void {
    queryClient.removeQueries();
    setOpening({});
    setAttempt(attempt + 1);
  }

  return { ...opening, retry };
}
