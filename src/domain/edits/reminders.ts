import { type AgendaItem, agendaOf } from '../agenda';
import type { Batch, Entry, Env, Reminder } from '../batch';
import { brief } from '../brief';
import { EVENT_NAMES, EVENTS } from '../events';
import { folded } from '../text';
import { addDays, dayOf, type Moment } from '../time';

import type { Edit } from './edit';
import { deleteRecord, saveRecord } from './records';
import { markAdded } from './steps';

/** The brewer's answer to something due, and the edit that takes it back. */
export interface Answer {
  edit: Edit;
  undo: Edit;
}

type Subject = Pick<AgendaItem, 'kind' | 'id' | 'text'>;

/**
 * Stores Done or Later. The brewer's own reminder holds it itself. An automatic one has no record,
 * so it gets a reminder whose `about` names it.
 */
const amend =
  (item: Subject, change: Pick<Reminder, 'laterOn' | 'doneAt'>, env: Env): Edit =>
  (batch) => {
    const isOwn = item.kind === 'reminder';
    const stored = batch.reminders?.find(({ id, about }) => (isOwn ? id : about) === item.id);
    if (isOwn) return stored ? saveRecord('reminders', { ...stored, ...change })(batch) : batch;
    const blank = { id: env.newId(), batchId: batch.id, text: item.text, about: item.id };
    // Done answers one ready date, so a new one reminds again.
    const dueOn = item.kind === 'ready' ? batch.packaging?.readyOn : undefined;
    const answers = { ...(stored ?? blank), dueOn, ...change };
    const isEmpty = !answers.laterOn && !answers.doneAt;
    return (isEmpty ? deleteRecord('reminders', answers.id) : saveRecord('reminders', answers))(
      batch,
    );
  };

const setDone = (item: Subject, doneAt: Moment | undefined, env: Env): Edit =>
  item.kind === 'ingredient' ? markAdded([item.id], doneAt) : amend(item, { doneAt }, env);

/** What Done writes. Where Add note has a tap for the same thing, it writes what that would. */
function wordsFor({ kind, id, text }: Subject, batch: Batch): Pick<Entry, 'event' | 'note'> {
  if (kind === 'quiet') return { note: 'Checked on it' };
  if (kind === 'ready') return { note: text };
  if (kind === 'ingredient')
    return { event: /dry.?hop/i.test(text) ? 'dryHop' : 'added', note: brief(text) };
  // An item holds only the start of a long text.
  const note = batch.reminders?.find((record) => record.id === id)?.text ?? text;
  const event = EVENTS.find((each) => folded(EVENT_NAMES[each]) === folded(note));
  return event ? { event } : { note };
}

function isOpen({ kind, id }: Subject, batch: Batch): boolean {
  return kind === 'ingredient'
    ? !!batch.ingredients?.some((line) => line.id === id && !line.addedAt)
    : agendaOf(batch).some((item) => item.kind === kind && item.id === id);
}

/** Takes the item off the agenda, and writes it in the journal. */
export function done(item: Subject, env: Env): Answer {
  const entryId = env.newId();
  const takenAt = env.now();
  return {
    edit(batch) {
      if (!isOpen(item, batch)) return batch;
      const entry = { id: entryId, batchId: batch.id, takenAt, ...wordsFor(item, batch) };
      return saveRecord('journal', entry)(setDone(item, takenAt, env)(batch));
    },
    undo: (batch) => deleteRecord('journal', entryId)(setDone(item, undefined, env)(batch)),
  };
}

/** Puts the item off until tomorrow. The day in the plan stays, for Brew again. */
export function later(item: AgendaItem, env: Env): Answer {
  return {
    edit: amend(item, { laterOn: addDays(dayOf(env.now()), 1), doneAt: undefined }, env),
    undo: amend(item, { laterOn: item.isPutOff && item.on }, env),
  };
}
