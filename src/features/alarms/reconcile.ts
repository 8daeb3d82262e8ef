import { firstDayToRemind, type Pending, pendingOf } from '@/domain/notifications';
import { momentAt, offsetOf } from '@/domain/time';
import type { Access, Notifications } from '@/platform/notifications/types';
import type { Log } from '@/store/types';

const CAN_NOTIFY: Access[] = ['full', 'inexact', 'muted'];

type Device = Pick<Notifications, 'access' | 'pendingIds' | 'schedule' | 'cancel'>;

async function wantedNow(log: Log, now: number): Promise<Pending[]> {
  const { reminderHour } = await log.settings();
  const comingFrom = firstDayToRemind(now, reminderHour);
  const { alarms, items } = await log.agenda({ alarmsAround: now, comingFrom });
  return pendingOf(alarms, items, reminderHour, now);
}

/**
 * Gives the function that makes the device's notifications agree with the log. Calls that arrive
 * during a run share the next one.
 */
export function reconcilerFor(log: Log, device: Device, clock: () => number): () => Promise<void> {
  // Empty at launch, so all are set again: after a force stop Android lists alarms that it has lost.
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
        // One whose time came meanwhile is refused, and is on the screen by now.
        if (pending.at > clock()) failures.push(error);
      }
    }
    if (failures.length > 0) throw failures[0];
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
