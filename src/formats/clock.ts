import { remembered } from '@/domain/remembered';
import { DAY_MS, dayNumber, dayOf, type Day, hasTime, type Moment } from '@/domain/time';

// A large log has a million times on a few thousand days, and `Date` is slow on a phone.

export const DAY_SECONDS = DAY_MS / 1000;

const twoDigits = (number: number): string => String(number).padStart(2, '0');

const numberOfDay = remembered(dayNumber);
const dayOfNumber = remembered((number: number) => dayOf(new Date(number * DAY_MS).toISOString()));
const minutesOfTime = remembered((time: string) => +time.slice(0, 2) * 60 + +time.slice(3));
const timeOfMinutes = remembered(
  (minutes: number) => `T${twoDigits(Math.floor(minutes / 60))}:${twoDigits(minutes % 60)}:`,
);
const SECONDS = Array.from({ length: 60 }, (_, second) => twoDigits(second));

/** What the clock of a moment showed, as whole seconds since 1970. */
export function wallSecondsOf(when: Moment | Day): number {
  const midnight = numberOfDay(dayOf(when)) * DAY_SECONDS;
  if (!hasTime(when)) return midnight;
  const seconds = when[16] === ':' ? +when.slice(17, 19) : 0;
  return midnight + minutesOfTime(when.slice(11, 16)) * 60 + seconds;
}

/** How many seconds a clock is ahead of UTC, from `+01:00` or `Z`. */
export const secondsAheadAt = remembered((offset: string) =>
  offset === 'Z' ? 0 : minutesOfTime(offset.slice(1)) * (offset[0] === '-' ? -60 : 60),
);

/** `2026-03-02T20:40:00`, from whole seconds since 1970. */
export function clockOfSeconds(seconds: number): string {
  const day = Math.floor(seconds / DAY_SECONDS);
  const ofDay = seconds - day * DAY_SECONDS;
  return dayOfNumber(day) + timeOfMinutes(Math.floor(ofDay / 60)) + SECONDS[ofDay % 60];
}
