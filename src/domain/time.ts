import { minutesAheadAt } from './zone';

/** An instant with the offset in which it was recorded: `2026-03-02T20:40:00+01:00`. */
export type Moment = string;
/** A calendar date, which never passes through a time zone: `2026-03-02`. */
export type Day = string;
/** What a clock on the wall showed, to the minute: `2026-03-02T20:40`. */
export type WallClock = string;

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const IN_NO_YEAR = '02-3|0[469]-31|11-31';
const DATE = String.raw`\d{4}-(?!${IN_NO_YEAR})(?:0[1-9]|1[0-2])-(?:0[1-9]|[12]\d|3[01])`;
const TIME = String.raw`(?:[01]\d|2[0-3]):[0-5]\d`;
const DAY_PATTERN = new RegExp(`^${DATE}$`);
const MOMENT_PATTERN = new RegExp(
  String.raw`^${DATE}T${TIME}(?::[0-5]\d(?:\.\d{1,9})?)?(?:Z|[+-]${TIME})$`,
);

// Engines roll a 29 February that never was over into March, instead of refusing it.
function isOnTheCalendar(text: string): boolean {
  return !text.startsWith('02-29', 5) || new Date(dayOf(text)).getUTCDate() === 29;
}

export function isDay(text: string): boolean {
  return DAY_PATTERN.test(text) && isOnTheCalendar(text);
}

export function isMoment(text: string): boolean {
  return MOMENT_PATTERN.test(text) && isOnTheCalendar(text);
}

export function hasTime(when: Moment | Day): boolean {
  return when.length > 10;
}

/** Milliseconds since 1970. A plain date counts from its midnight in UTC. */
export function instantOf(when: Moment | Day): number {
  return Date.parse(when);
}

/** Two moments that are written alike, on one clock, compare as text, which is far quicker. */
export function isInOrder(first: Moment, second: Moment): boolean {
  return first.length === second.length && second.endsWith(offsetOf(first))
    ? first <= second
    : instantOf(first) <= instantOf(second);
}

/** The date on the clock that recorded it, so the same on every phone. */
export function dayOf(when: Moment | Day): Day {
  return when.slice(0, 10);
}

/** Days since 1970. */
export function dayNumber(when: Moment | Day): number {
  return instantOf(dayOf(when)) / DAY_MS;
}

export function daysBetween(from: Moment | Day, to: Moment | Day): number {
  return dayNumber(to) - dayNumber(from);
}

export function addDays(day: Day, days: number): Day {
  return dayOf(new Date(instantOf(day) + days * DAY_MS).toISOString());
}

const twoDigits = (number: number): string => (number < 10 ? `0${number}` : `${number}`);

function offsetText(minutesAhead: number): string {
  const minutes = Math.abs(minutesAhead);
  const sign = minutesAhead < 0 ? '-' : '+';
  return `${sign}${twoDigits(Math.floor(minutes / 60))}:${twoDigits(minutes % 60)}`;
}

/** The instant as this device's clock shows it. */
export function momentAt(instant: Date | number): Moment {
  const ahead = minutesAheadAt(+instant);
  return new Date(+instant + ahead * MINUTE_MS).toISOString().slice(0, 19) + offsetText(ahead);
}

/** A time that comes twice is the first. One that the clocks skip moves forward with them. */
function momentShowing(clock: WallClock): Moment {
  const digits = instantOf(`${clock}:00Z`);
  const fits = (ahead: number): boolean => minutesAheadAt(digits - ahead * MINUTE_MS) === ahead;
  const before = minutesAheadAt(digits - DAY_MS);
  if (fits(before)) return `${clock}:00${offsetText(before)}`;
  const after = minutesAheadAt(digits + DAY_MS);
  return momentAt(digits - (fits(after) ? after : before) * MINUTE_MS);
}

export function offsetOf(moment: Moment): string {
  return moment.endsWith('Z') ? 'Z' : moment.slice(-6);
}

/** A moment shows on the clock that recorded it; one in UTC shows on this device's. */
export function wallClockOf(moment: Moment): WallClock {
  return (offsetOf(moment) === 'Z' ? momentAt(instantOf(moment)) : moment).slice(0, 16);
}

/** The offset of a moment that was recorded on another clock than this device's. */
export function foreignOffsetOf(when: Moment | Day | null | undefined): string | null {
  if (!when || !hasTime(when)) return null;
  const offset = offsetOf(when);
  return offset === 'Z' || offset === offsetText(minutesAheadAt(instantOf(when))) ? null : offset;
}

/** Sets the clock of a moment. One recorded abroad stays on its own clock. */
export function withWallClock(original: Moment | Day | null, clock: WallClock): Moment {
  if (original !== null && hasTime(original)) {
    if (wallClockOf(original) === clock) return original;
    const abroad = foreignOffsetOf(original);
    const kept = `${clock}:00${abroad ?? offsetOf(momentAt(instantOf(original)))}`;
    // When the clocks go back an hour comes twice, and only the old offset says which is meant.
    if (abroad || !foreignOffsetOf(kept)) return kept;
  }
  return momentShowing(clock);
}

/** `2026-03-02T19:40:00Z`, with milliseconds only where there are some. */
export function inUtc(moment: Moment): Moment {
  return new Date(instantOf(moment)).toISOString().replace('.000Z', 'Z');
}
