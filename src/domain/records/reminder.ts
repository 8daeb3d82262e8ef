import { type } from 'arktype';

import { kindOf } from './kind';
import { batchId, count, day, id, moment, note, UNSET } from './values';

/**
 * Something to do on a day of the batch, or on a date. With `about`, it only keeps the brewer's Done
 * or Later for something that reminds by itself: "ready", "quiet" or an ingredient's id.
 */
export const REMINDER = kindOf(
  type({
    id,
    batchId,
    text: note,
    'day?': count.or(UNSET),
    'dueOn?': day.or(UNSET),
    'laterOn?': day.or(UNSET),
    'doneAt?': moment.or(UNSET),
    'about?': id.or(UNSET),
  }),
  {
    noun: 'reminder',
    namedBy: 'text',
    fields: {
      text: { label: 'What', isText: true },
      day: { label: 'Day' },
      dueOn: { label: 'Date' },
      laterOn: { label: 'Put off until' },
      doneAt: { label: 'Done' },
      about: 'own',
    },
    faultIn: ({ day, dueOn }) =>
      day != null && dueOn ? { field: 'dueOn', problem: 'must be unset beside a day' } : null,
  },
);
