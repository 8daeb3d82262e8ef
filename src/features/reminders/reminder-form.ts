import { dateSetFor, LAST_DAY } from '@/domain/agenda';
import type { Reminder } from '@/domain/batch';
import type { Display } from '@/domain/display';
import type { Figures } from '@/domain/figures';
import { type Errors, parseDay, parseNote, parseNumber, readChanges } from '@/domain/parse';
import { Refusal } from '@/domain/refusal';
import { addDays, type Day } from '@/domain/time';

export interface ReminderValues {
  what: string;
  by: 'day' | 'date';
  day: string;
  date: string;
}

export function valuesOf(reminder: Reminder, { tank }: Figures, today: Day): ReminderValues {
  const { text, day, dueOn } = reminder;
  return {
    what: text,
    by: day == null && (dueOn || tank?.until) ? 'date' : 'day',
    day: String(day ?? ''),
    date: dueOn ?? addDays(today, 1),
  };
}

function parseWhat(text: string): string {
  const what = parseNote(text);
  if (!what) throw new Refusal('Say what to be reminded of.');
  return what;
}

/** `date` is when it will fall due, if that is known yet. */
export function readReminder(
  values: ReminderValues,
  original: Reminder,
  figures: Figures,
  display: Display,
): { reminder: Reminder; date: Day | null; errors: Errors<ReminderValues> } {
  const days = { min: 0, max: LAST_DAY };
  const { changes, errors } = readChanges<ReminderValues, Reminder>(
    values,
    original.text ? { what: original.text } : {},
    {
      what: (text) => ({ text: parseWhat(text) }),
      ...(values.by === 'day'
        ? { day: (text) => ({ day: parseNumber(text, days, 0, display), dueOn: undefined }) }
        : { date: (text) => ({ dueOn: parseDay(text), day: undefined }) }),
    },
  );
  const changed = { ...original, ...changes };
  const date = errors.day || errors.date ? null : dateSetFor(changed, figures);
  const isMoved = date !== dateSetFor(original, figures);
  return { reminder: isMoved ? { ...changed, laterOn: undefined } : changed, date, errors };
}
