import type { QueryClient } from '@tanstack/react-query';

import { openLog } from '@/store/open';
import type { Setup } from '@/store/setup';
import type { Trouble } from '@/store/trouble';
import type { Log } from '@/store/types';
import { loadFonts } from '@/ui/load-fonts';

import { newQueryClient } from './query-client';
import { refreshQueries, SETTINGS } from './refresh';
import { deviceSetup } from './setup';

/** Reads what the first screen needs. */
type ReadAhead = (client: QueryClient, log: Log) => Promise<void>;

type Result = { log: Log } | { trouble: Trouble };
type Outcome = Result & { setup: Setup; client: QueryClient };

/** Opens the log apart from any screen, so that it can begin before the router has drawn one. */
export class Opening {
  private outcome: Outcome | null = null;
  /** Closes the log that is open, or being opened. */
  private close: (() => Promise<unknown>) | null = null;
  // A log is opened only once the one before it has closed, so there is never a second connection.
  private closed: Promise<unknown> = Promise.resolve();
  private readonly listeners = new Set<() => void>();

  constructor(private readonly readAhead: ReadAhead) {}

  /** Null until there is something to draw. */
  readonly getOutcome = (): Outcome | null => this.outcome;

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  };

  /** Does nothing if it has begun already. */
  begin(): void {
    if (this.close) return;
    const [setup, client, fonts] = [deviceSetup(), newQueryClient(), loadFonts()];
    const opened = this.closed.then(() => openLog(setup, { onTrouble: fail }));
    let closing: Promise<unknown> | undefined;
    const close = (): Promise<unknown> =>
      (closing ??= this.closed = opened.then((log) => log.close()).catch(() => {}));
    const show = (result: Result): void =>
      void (this.close === close && this.tell({ setup, client, ...result }));

    const start = async (log: Log): Promise<void> => {
      if (closing) return;
      log.onChange((change) => refreshQueries(client, change));
      const settings = client.prefetchQuery({ queryKey: SETTINGS, queryFn: log.settings });
      await Promise.all([settings, this.readAhead(client, log), fonts]);
      if (!closing) show({ log });
    };
    function fail(trouble: Trouble): void {
      if (!closing) void Promise.all([close(), fonts]).then(() => show({ trouble }));
    }

    this.close = close;
    opened.then(start, fail);
  }

  end(): void {
    void this.close?.();
    this.close = null;
    this.tell(null);
  }

  readonly retry = (): void => {
    this.end();
    this.begin();
  };

  private tell(outcome: Outcome | null): void {
    this.outcome = outcome;
    this.listeners.forEach((listener) => listener());
  }
}
