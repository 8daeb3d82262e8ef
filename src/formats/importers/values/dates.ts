import { remembered } from '@/domain/remembered';
import { folded } from '@/domain/text';
import {
  addDays,
  type Day,
  hasTime,
  instantOf,
  MINUTE_MS,
  isDay,
  isMoment,
  type Moment,
  momentAt,
  offsetOf,
  withWallClock,
} from '@/domain/time';

import { clockOfSerial } from '../../workbook/cells';

import { type Parser, Unreadable } from './parser';
import { lookup } from './words';

export type DateOrder = 'dmy' | 'mdy' | 'ymd';

/** A date as it is spelt: three numbers, whose order the spelling may leave open. */
interface Spelling {
  numbers: string[];
  order?: DateOrder;
  /** `T20:40:00`, with an offset if it has one. */
  time?: string;
}

const monthNamed = lookup({
  1: 'jan, january, januar, januari, jän, jänner',
  2: 'feb, february, februar, februari',
  3: 'mar, march, märz, maerz, mrz, maart, mrt',
  4: 'apr, april',
  5: 'may, mai, mei',
  6: 'jun, june, juni',
  7: 'jul, july, juli',
  8: 'aug, august, augustus',
  9: 'sep, sept, september',
  10: 'oct, october, okt, oktober',
  11: 'nov, november',
  12: 'dec, december, dez, dezember',
});

const WEEKDAY =
  /^(mon|tue|wed|thu|fri|sat|sun|mo|di|mi|do|fr|sa|so|ma|wo|vr|za|zo|[a-z]+(day|tag|dag|woch)|tues|thurs?)\b[., ]*/;
const TIME =
  /(?:^|[t ,_]+(?:at |um |om )?)(\d{1,2})(?::(\d\d)(?::(\d\d)(\.\d{1,9})?)?|(?= ?[ap]\.?m))(?: ?([ap])\.?m\.?| ?uu?h?r)? ?(z|utc|gmt|(?:utc|gmt)?[+-]\d\d(?::?\d\d)?)?$/;
const NUMBERS = /^(\d{4}|\d\d?)[./ -] ?(\d\d?)[./ -] ?(\d{4}|\d\d?)\.?$/;
const DAY_MONTH_YEAR = /^(\d\d?)(?:st|nd|rd|th)?[./ -]*(?:of )?([a-z]+)[.,/' -]*(\d{4}|\d\d)$/;
const MONTH_DAY_YEAR = /^([a-z]+)[./ -]*(\d\d?)(?:st|nd|rd|th)?[.,/' -]+(\d{4}|\d\d)$/;

const twoDigits = (number: number | string): string => String(number).padStart(2, '0');

/** "+01:00" for "UTC+01:00" or "+0100", and "Z" for "UTC". */
export function offsetIn(text: string): string | undefined {
  if (/^(z|utc|gmt)$/i.test(text)) return 'Z';
  const [, hours, minutes = '00'] = /^(?:utc|gmt)?([+-][01]\d):?([0-5]\d)?$/i.exec(text) ?? [];
  return hours && `${hours}:${minutes}`;
}

function timeOf(match: RegExpExecArray): string {
  const [, hours, minutes = '00', seconds = '00', fraction = '', half, zone = ''] = match;
  const isOnTheDial = half && Number(hours) <= 12;
  const hour = isOnTheDial ? (Number(hours) % 12) + (half === 'p' ? 12 : 0) : Number(hours);
  return `T${twoDigits(hour)}:${minutes}:${seconds}${fraction}${offsetIn(zone) ?? zone}`;
}

/** A time on its own, where "8.15", "20u30" and "19 Uhr" cannot be taken for part of a date. */
export function timeOfDayIn(cell: string): string | undefined {
  if (cell.length >= 30) return undefined;
  const text = folded(cell)
    .replace(/^(0?[1-9]|1\d|2[0-3])[.hu]([0-5]\d)(?!\d)/, '$1:$2')
    .replace(/^(\d\d?) ?(uhr|uur)$/, '$1:00');
  return /^([01]?\d|2[0-3])\D/.test(text) && TIME.exec(text)?.index === 0 ? text : undefined;
}

/** Seconds or milliseconds since 1970. */
export const isEpochTime = (cell: string): boolean => /^\d{9,13}([.,]\d+)?$/.test(cell);

/** A spreadsheet's serial date, seconds or milliseconds since 1970, or 20240209, as ISO text. */
function isoOfNumber(text: string): string | undefined {
  if (/^(19|20)\d{6}$/.test(text)) return text.replace(/(....)(..)(..)/, '$1-$2-$3');
  const number = /^\d+([.,]\d+)?$/.test(text) ? Number(text.replace(',', '.')) : 0;
  if (number >= 20_000 && number < 80_000) {
    return clockOfSerial(number).slice(0, Number.isInteger(number) ? 10 : 19);
  }
  const milliseconds = number < 1e11 ? number * 1000 : number;
  return milliseconds >= 6e11 && milliseconds < 5e12 ? momentAt(milliseconds) : undefined;
}

export function spellingOf(cell: string): Spelling | undefined {
  if (cell.length > 100) return undefined;
  // Unix puts the year last, and a browser ends a time with its zone's name.
  const text = folded(isoOfNumber(cell) ?? cell)
    .replace(WEEKDAY, '')
    .replace(/^([a-z]+ +\d\d?) (\d\d:[\d:]+(?: utc| gmt)?) (\d{4})$/, '$1 $3 $2')
    .replace(/(\d{4}) \([a-z ]+\)$/, '$1');
  const clock = TIME.exec(text);
  const date = clock ? text.slice(0, clock.index) : text;
  const time = clock ? timeOf(clock) : undefined;

  const numbers = NUMBERS.exec(date)?.slice(1);
  if (numbers) return { numbers, time, order: numbers[0]?.length === 4 ? 'ymd' : undefined };
  const dayFirst = DAY_MONTH_YEAR.exec(date);
  const named = (dayFirst ?? MONTH_DAY_YEAR.exec(date))?.slice(1);
  return (
    named && {
      numbers: named.map((part) => monthNamed(part) ?? part),
      order: dayFirst ? 'dmy' : 'mdy',
      time,
    }
  );
}

const isLikelyYear = (iso: string): boolean => iso >= '1950' && iso < '2200';
const isPlainDay = (text: string): boolean => isLikelyYear(text) && isDay(text);

export function dayIn(
  { numbers, order }: Spelling,
  columnOrder: DateOrder,
  today: Day,
): Day | undefined {
  const part = (letter: string): string => numbers[(order ?? columnOrder).indexOf(letter)] ?? '';
  let year = Number(part('y'));
  if (part('y').length === 2) year += year + 2000 > Number(today.slice(0, 4)) + 5 ? 1900 : 2000;
  const day = `${year}-${twoDigits(part('m'))}-${twoDigits(part('d'))}`;
  return isPlainDay(day) ? day : undefined;
}

const offsetAt = (clock: string): string => offsetOf(withWallClock(null, clock));

/** This phone's offset all through a day, or nothing on a day when its clocks change. */
function steadyOffsetOn(day: Day): string {
  const first = offsetAt(`${addDays(day, -1)}T23:59`);
  return first === offsetAt(`${day}T23:59`) ? first : '';
}

/** A time that the clocks skipped keeps its digits, so that it reads the same in every zone. */
function offsetOnChangeDay(day: Day, time: string): string {
  const clock = day + time.slice(0, 6);
  const local = withWallClock(null, clock);
  return local.startsWith(clock) ? offsetOf(local) : offsetAt(`${addDays(day, -1)}T12:00`);
}

const NO_DATE = new Unreadable('is not a date with a day, month and year');
const PLAIN_TIME = /^([01]\d|2[0-3]):[0-5]\d:[0-5]\d$/;

function timeIn(spelling?: Spelling): string | Unreadable {
  if (!spelling) return NO_DATE;
  const { time = '' } = spelling;
  const isOnTheClock = !time || isMoment(`2000-01-01${time}`) || isMoment(`2000-01-01${time}Z`);
  return isOnTheClock ? time : new Unreadable('has no such time of day');
}

/** A time with no offset takes the one given, or else this phone's on that date. */
export function whenParser(order: DateOrder, today: Day, offset = ''): Parser<Moment | Day> {
  const dayOfSpelling = (spelling?: Spelling): Day | Unreadable =>
    !spelling
      ? NO_DATE
      : (dayIn(spelling, order, today) ?? new Unreadable('is not a date on the calendar'));
  const steadyOffset = remembered(steadyOffsetOn);
  const joined = (day: Day | Unreadable, time: string | Unreadable): Moment | Day | Unreadable => {
    if (day instanceof Unreadable || time === '') return day;
    if (time instanceof Unreadable) return time;
    if (time.length > 9 && /[Z+-]/.test(time)) return day + time;
    return day + time + (offset || steadyOffset(day) || offsetOnChangeDay(day, time));
  };

  // A long log has few days and few times of day, so each half is read once.
  const dayBefore = remembered((head: string) =>
    head.length === 11 && /[T ]$/.test(head) && isPlainDay(head.slice(0, 10))
      ? head.slice(0, 10)
      : dayOfSpelling(spellingOf(`${head}0:00`)),
  );
  const timeAfter = remembered((tail: string) => timeIn(spellingOf(`2000-01-01 ${tail}`)));
  return (cell) => {
    if (cell.length === 10 && isPlainDay(cell)) return cell;
    if (cell.length > 19 && isLikelyYear(cell) && isMoment(cell)) return cell;
    const hourAt = cell.search(/\d\d?:/);
    const day = hourAt < 6 ? NO_DATE : dayBefore(cell.slice(0, hourAt));
    if (day === NO_DATE) {
      const spelling = spellingOf(cell);
      return joined(dayOfSpelling(spelling), timeIn(spelling));
    }
    const tail = cell.slice(hourAt);
    return joined(day, PLAIN_TIME.test(tail) ? `T${tail}` : timeAfter(tail));
  };
}

/** When the clocks go back an hour comes twice. A time that does not follow the last is the second. */
export function afterClocksWentBack(when: Moment | Day, previous: Moment | Day): Moment | Day {
  const mayRepeat =
    hasTime(when) && hasTime(previous) && when.slice(0, 10) === previous.slice(0, 10);
  if (!mayRepeat || (when > previous && when.endsWith(offsetOf(previous)))) return when;
  if (instantOf(when) > instantOf(previous) || when.endsWith('Z')) return when;
  const again = [60, 30].map((minutes) => momentAt(instantOf(when) + minutes * MINUTE_MS));
  return again.find((moment) => moment.startsWith(when.slice(0, 19))) ?? when;
}
