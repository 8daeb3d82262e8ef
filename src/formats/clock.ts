import { remembered } from '@/domain/remembered';
import { DAY_MS, dayOf, type Day, hasTime, type Moment } from '@/domain/time';

// A large log has a million times on a few thousand days, and `Date` is slow on a phone.

export const DAY_SECONDS = DAY_MS / 1000;
const ZERO = '0'.charCodeAt(0);

const twoDigits = (number: number): string => String(number).padStart(2, '0');

/** The two digits at a place in a text. Cutting them out would make a new text each time. */
const pairAt = (text: string, at: number): number =>
  (text.charCodeAt(at) - ZERO) * 10 + text.charCodeAt(at + 1) - ZERO;
const minutesAt = (text: string, at: number): number =>
  pairAt(text, at) * 60 + pairAt(text, at + 3);

const startOfMonth = remembered(
  (months: number) => new Date(0).setUTCFullYear(Math.floor(months / 12), months % 12) / 1000,
);
const dayOfNumber = remembered((number: number) => dayOf(new Date(number * DAY_MS).toISOString()));
const timeOfMinutes = remembered(
  (minutes: number) => `T${twoDigits(Math.floor(minutes / 60))}:${twoDigits(minutes % 60)}:`,
);
const SECONDS = Array.from({ length: 60 }, (_, second) => twoDigits(second));

/** What the clock of a moment showed, as whole seconds since 1970. */
export function wallSecondsOf(when: Moment | Day): number {
  const year = pairAt(when, 0) * 100 + pairAt(when, 2);
  const month = startOfMonth(year * 12 + pairAt(when, 5) - 1);
  const midnight = month + (pairAt(when, 8) - 1) * DAY_SECONDS;
  if (!hasTime(when)) return midnight;
  return midnight + minutesAt(when, 11) * 60 + (when[16] === ':' ? pairAt(when, 17) : 0);
}

/** How many seconds a clock is ahead of UTC, from `+01:00` or `Z`. */
export const secondsAheadAt = remembered((offset: string) =>
  offset === 'Z' ? 0 : minutesAt(offset, 1) * (offset[0] === '-' ? -60 : 60),
);

/** `2026-03-02T20:40:00`, from whole seconds since 1970. */
export function clockOfSeconds(seconds: number): string {
  const day = Math.floor(seconds / DAY_SECONDS);
  const ofDay = seconds - day * DAY_SECONDS;
  return dayOfNumber(day) + timeOfMinutes(Math.floor(ofDay / 60)) + SECONDS[ofDay % 60];
}
