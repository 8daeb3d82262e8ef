import { getCalendars } from 'expo-localization';

import { setZone } from '@/domain/zone';

const listeners = new Set<() => void>();
let zones: { atLaunch: string | null; latest: string | null } | undefined;

/** Hermes keeps the zone that it started in, so the phone is asked whenever the time is. */
export function followZone(): void {
  const [{ timeZone }] = getCalendars();
  zones ??= { atLaunch: timeZone, latest: timeZone };
  if (timeZone === zones.latest) return;
  zones.latest = timeZone;
  setZone(timeZone === zones.atLaunch ? null : timeZone);
  // Not at once: the time may have been asked for in the middle of drawing.
  setTimeout(() => listeners.forEach((listener) => listener()));
}

/** Hears of a new zone on each return to the app, or within a minute. Gives the way to stop. */
export function onZoneChange(listener: () => void): () => void {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}
