import { useQuery } from '@tanstack/react-query';
import {
  createContext,
  type ReactElement,
  type ReactNode,
  useContext,
  useEffect,
  useMemo,
  useState,
} from 'react';
import { AppState } from 'react-native';

import { type Display, displayFor } from '@/domain/display';
import type { Settings } from '@/domain/settings';
import { type Day, dayOf, MINUTE_MS } from '@/domain/time';
import { env } from '@/platform/env';
import { deviceLocale } from '@/platform/locale';

import { useLog } from '../log/LogProvider';
import { SETTINGS } from '../log/refresh';
import { useChanges } from '../log/use-changes';

const DisplayContext = createContext<Display | null>(null);
const TodayContext = createContext<Day>('');

function useCurrentDay(): Day {
  const [today, setToday] = useState(() => dayOf(env.now()));
  // Or what was saved just after midnight would lie in the future for a minute.
  useChanges(() => setToday(dayOf(env.now())));
  useEffect(() => {
    const refresh = (): void => setToday(dayOf(env.now()));
    const timer = setInterval(refresh, MINUTE_MS);
    const foreground = AppState.addEventListener('change', refresh);
    return () => {
      clearInterval(timer);
      foreground.remove();
    };
  }, []);
  return today;
}

/** Gives every screen the brewer's units and today's date. */
export function DisplayProvider({ children }: { children: ReactNode }): ReactElement | null {
  const log = useLog();
  const today = useCurrentDay();
  const { data } = useQuery({
    queryKey: SETTINGS,
    queryFn: () => log.settings(),
    throwOnError: (_error, query) => query.state.dataUpdateCount === 0,
  });
  // A restore resets every query, and the screens must not unmount while this one reloads.
  const [settings, setSettings] = useState(data);
  if (data && data !== settings) setSettings(data);
  const display = useMemo(() => settings && displayFor(settings, deviceLocale()), [settings]);

  if (!display) return null;
  return (
    <DisplayContext value={display}>
      <TodayContext value={today}>{children}</TodayContext>
    </DisplayContext>
  );
}

export function useDisplay(): Display {
  const display = useContext(DisplayContext);
  if (!display) throw new Error('useDisplay needs a DisplayProvider above it');
  return display;
}

export const useToday = (): Day => useContext(TodayContext);

export function useChangeSettings(): (change: Partial<Settings>) => Promise<void> {
  const log = useLog();
  return async (change) => void (await log.changeSettings(change));
}
