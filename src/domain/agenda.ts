import type { Batch, Reminder } from './batch';
import { brief } from './brief';
import { cellarOf } from './cellar';
import { type Figures, figuresOf } from './figures';
import { addDays, type Day, dayOf, daysBetween, isDay } from './time';
import { counted } from './words';

/** Something that falls due. Plain data that needs no clock, since it is stored in the summary. */
export interface AgendaItem {
  kind: 'reminder' | 'ingredient' | 'ready' | 'quiet';
  /** The reminder's or the ingredient's. Otherwise the same as `kind`. */
  id: string;
  text: string;
  on: Day;
  isPutOff?: true;
}

/** Something of a batch, with enough of the batch to be shown away from it. */
export type OfBatch<T> = T & { batchId: string; name: string };

/** Days until an automatic reminder leaves the board, so that an old log does not fill it. */
export const LAPSE_DAYS = 14;
/** The last day of a batch that anything can be set for. */
export const LAST_DAY = 3650;
const QUIET_DAYS = 21;

/** Null before the batch has a day 0, and for a day that no calendar holds. */
function dateOfDay(dayZero: Day | null | undefined, day: number): Day | null {
  const date = dayZero && day <= LAST_DAY ? addDays(dayZero, day) : null;
  return date && isDay(date) ? date : null;
}

/** The date that the brewer set, before any Later. */
export function dateSetFor({ day, dueOn }: Reminder, { tank }: Pick<Figures, 'tank'>): Day | null {
  return day == null ? (dueOn ?? null) : dateOfDay(tank?.from, day);
}

function lastRecordDayOf({ steps, readings, journal, ingredients }: Batch): Day {
  // A time starts with its date, so the last as text has the last date.
  let last = '';
  const see = (when?: string | null): void => {
    if (when && when > last) last = when;
  };
  for (const { stampedAt } of steps) see(stampedAt);
  for (const { takenAt } of readings) see(takenAt);
  for (const { takenAt } of journal ?? []) see(takenAt);
  for (const { addedAt } of ingredients ?? []) see(addedAt);
  return dayOf(last);
}

/** All that is still to do in a batch and has a date, soonest first. */
export function agendaOf(batch: Batch, figures: Figures = figuresOf(batch)): AgendaItem[] {
  if (batch.stage === 'archived') return [];
  const reminders = batch.reminders ?? [];
  const items: AgendaItem[] = [];
  const answersTo = (id: string): Reminder[] => reminders.filter(({ about }) => about === id);

  function add(
    kind: AgendaItem['kind'],
    id: string,
    text: string,
    due: Day | null,
    by: Reminder[],
  ) {
    if (!due) return;
    const on = by.reduce((day, { laterOn }) => (laterOn && laterOn > day ? laterOn : day), due);
    items.push({ kind, id, text: brief(text), on, ...(on !== due && { isPutOff: true }) });
  }

  for (const reminder of reminders) {
    const { id, text, about, doneAt } = reminder;
    if (!about && !doneAt) add('reminder', id, text, dateSetFor(reminder, figures), [reminder]);
  }

  if (batch.stage === 'fermenting') {
    for (const { id, text, use, day, addedAt } of batch.ingredients ?? []) {
      if (use !== 'fermenter' || day == null || addedAt) continue;
      add('ingredient', id, text, dateOfDay(figures.tank?.from, day), answersTo(id));
    }
    // The entry that Done writes must not start another three weeks.
    const since = lastRecordDayOf(batch);
    const answers = answersTo('quiet');
    if (!answers.some(({ doneAt }) => doneAt && dayOf(doneAt) >= since)) {
      add('quiet', 'quiet', 'No record for three weeks', dateOfDay(since, QUIET_DAYS), answers);
    }
  }

  const { readyOn, packagedAt } = batch.packaging ?? {};
  if (readyOn && readyOn !== packagedAt && !cellarOf(batch)?.isFinished) {
    const answers = answersTo('ready');
    if (!answers.some(({ doneAt, dueOn }) => doneAt && dueOn === readyOn)) {
      add('ready', 'ready', 'Ready to drink', readyOn, answers);
    }
  }

  return items.sort((a, b) => daysBetween(b.on, a.on));
}

export const titleOf = ({ kind, text }: Pick<AgendaItem, 'kind' | 'text'>): string =>
  kind === 'ingredient' ? `Add ${text}` : text;

export const canLapse = ({ kind }: AgendaItem): boolean => kind !== 'reminder';

/** Hides what has lapsed, and "No record for three weeks" until that is true. */
export function isShown(item: AgendaItem, today: Day): boolean {
  const late = daysBetween(item.on, today);
  return !(canLapse(item) && late > LAPSE_DAYS) && !(item.kind === 'quiet' && late < 0);
}

/** "today", "in 3 days", "2 days ago". */
export function dueWords(on: Day, today: Day): string {
  const wait = daysBetween(today, on);
  if (Math.abs(wait) <= 1) return ['yesterday', 'today', 'tomorrow'][wait + 1]!;
  return wait > 0 ? `in ${counted(wait, 'day')}` : `${counted(-wait, 'day')} ago`;
}

/** For a card: "Add 50 g Citra · in 2 days". The ready date has its own words there. */
export function nextThingOf(
  { agenda }: { agenda: AgendaItem[] },
  today: Day,
): { text: string; isDue: boolean } | null {
  const next = agenda.find((item) => item.kind !== 'ready' && isShown(item, today));
  if (!next) return null;
  const text = next.kind === 'quiet' ? next.text : `${titleOf(next)} · ${dueWords(next.on, today)}`;
  return { text, isDue: next.on <= today };
}
