import { type AgendaItem, type OfBatch, titleOf } from './agenda';
import type { StepAlarm } from './countdown';
import {
  addDays,
  type Day,
  dayOf,
  instantOf,
  MINUTE_MS,
  type Moment,
  momentAt,
  withWallClock,
} from './time';

/** iOS drops all but this many. */
export const MOST_PENDING = 64;
/** An alarm that nobody stops stays on the screen this long. */
export const RINGS_FOR_MS = 15 * MINUTE_MS;

export type Alarm = OfBatch<StepAlarm>;
export type Due = OfBatch<AgendaItem>;

/** What the phone is to say, and when. */
export interface Pending {
  id: string;
  kind: 'alarm' | 'reminder';
  at: number;
  batchId: string;
  title: string;
  body: string;
}

export const alarmIdOf = ({ batchId, at }: Alarm): string => `${batchId}/${at}`;
export const dueIdOf = ({ batchId, kind, id }: Due): string => `${batchId}/${kind}/${id}`;

/** That hour of the day, on this device's clock. */
function momentOfHour(day: Day, hour: number): Moment {
  return withWallClock(null, `${day}T${String(hour).padStart(2, '0')}:00`);
}

/** Today until the reminders' hour has struck, and then tomorrow. */
export function firstDayToRemind(now: number, hour: number): Day {
  const today = dayOf(momentAt(now));
  return instantOf(momentOfHour(today, hour)) > now ? today : addDays(today, 1);
}

export function notificationOfAlarm(alarm: Alarm): Pending {
  const { at, batchId, text, name } = alarm;
  return { id: alarmIdOf(alarm), kind: 'alarm', at, batchId, title: text, body: name };
}

function notificationOfDue(due: Due, hour: number): Pending {
  const { on, batchId, name } = due;
  const at = instantOf(momentOfHour(on, hour));
  return { id: dueIdOf(due), kind: 'reminder', at, batchId, title: titleOf(due), body: name };
}

/** The notifications that should be waiting at a given time, soonest first. */
export function pendingOf(alarms: Alarm[], items: Due[], hour: number, now: number): Pending[] {
  return [...alarms.map(notificationOfAlarm), ...items.map((due) => notificationOfDue(due, hour))]
    .filter(({ at }) => at > now)
    .sort((a, b) => a.at - b.at || (a.id < b.id ? -1 : 1))
    .slice(0, MOST_PENDING);
}

/** The alarm for the screen, from alarms in order of time. A batch's latest replaces its others. */
export function ringingOf(alarms: Alarm[], stopped: string[], now: number): Alarm | null {
  const struck = alarms.filter(({ at }) => at <= now && now - at < RINGS_FOR_MS);
  const latest = new Map(struck.map((alarm) => [alarm.batchId, alarm]));
  const isRinging = (alarm: Alarm): boolean =>
    latest.get(alarm.batchId) === alarm && !stopped.includes(alarmIdOf(alarm));
  return struck.findLast(isRinging) ?? null;
}
