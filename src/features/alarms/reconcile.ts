import {
  alarmIdOf,
  dueIdOf,
  firstDayToRemind,
  type Pending,
  pendingOf,
} from '@/domain/notifications';
import { dayOf, momentAt, offsetOf } from '@/domain/time';
import type { Access, Notifications } from '@/platform/notifications/types';
import type { Log } from '@/store/types';

const CAN_NOTIFY: Access[] = ['full', 'inexact', 'muted'];

type Device = Pick<
  Notifications,
  'access' | 'pendingIds' | 'schedule' | 'cancel' | 'shownIds' | 'dismiss'
>;

async function wantedNow(log: Log, now: number): Promise<Pending[]> {
  const { reminderHour } = await log.settings();
  const comingFrom = firstDayToRemind(now, reminderHour);
  const { alarms, items } = await log.agenda({ alarmsAround: now, comingFrom });
  return pendingOf(alarms, items, reminderHour, now);
}

/** Takes out of the tray whatever has been done, put off or deleted since it was delivered. */
async function tidyTray(log: Log, device: Device, now: number): Promise<void> {
  const shown = await device.shownIds();
  if (shown.length === 0) return;
  const { alarms, items } = await log.agenda({ alarmsAround: now, dueBy: dayOf(momentAt(now)) });
  const open = new Set([...alarms.map(alarmIdOf), ...items.map(dueIdOf)]);
  const answered = shown.filter((id) => !open.has(id));
  if (answered.length > 0) await device.dismiss(answered);
}

/**
 * Gives the function that makes the device's notifications agree with the log. Calls that arrive
 * during a run share the next one.
 */
export function reconcilerFor(log: Log, device: Device, clock: () => number): () => Promise<void> {
  // What this run of the app has scheduled. The device's own list is not enough, since after a
  // force stop Android still lists alarms that will never ring.
  let sent = new Map<string, string>();

  async function run(): Promise<void> {
    const [access, ids] = await Promise.all([device.access(), device.pendingIds()]);
    const wanted = CAN_NOTIFY.includes(access) ? await wantedNow(log, clock()) : [];
    const stale = ids.filter((id) => !wanted.some((pending) => pending.id === id));
    if (stale.length > 0) await device.cancel(stale);

    const before = sent;
    sent = new Map();
    const failures: unknown[] = [];
    for (const pending of wanted) {
      // iOS keeps the time on the wall and not the instant, so a new zone needs a new request.
      const request = JSON.stringify([pending, offsetOf(momentAt(pending.at)), access]);
      try {
        const isSet = before.get(pending.id) === request && ids.includes(pending.id);
        if (!isSet) await device.schedule(pending);
        sent.set(pending.id, request);
      } catch (error) {
        // The device refuses a time that has just passed. That is no failure: the app shows it.
        if (pending.at > clock()) failures.push(error);
      }
    }
    if (failures.length > 0) throw failures[0];
    await tidyTray(log, device, clock());
  }

  let last: Promise<unknown> = Promise.resolve();
  let waiting: Promise<void> | null = null;
  return () => {
    if (!waiting) {
      waiting = last.then(() => {
        waiting = null;
        return run();
      });
      last = waiting.catch(() => {});
    }
    return waiting;
  };
}
