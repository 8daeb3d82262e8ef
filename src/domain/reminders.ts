import type { Batch, Env, Reminder } from './batch';

/** The reminders that the brewer wrote. */
export function ownRemindersOf({ reminders }: Batch): Reminder[] {
  return reminders?.filter(({ about }) => !about) ?? [];
}

/** What Brew again copies: those that go by day, with nothing done or put off. */
export function remindersToBrewAgain(from: Batch, batchId: string, env: Env): Reminder[] {
  return ownRemindersOf(from)
    .filter(({ day }) => day != null)
    .map(({ text, day }) => ({ id: env.newId(), batchId, text, day }));
}
