import { type } from 'arktype';

import { kindOf } from './kind';
import { batchId, count, day, id, moment, note, UNSET } from './values';

/** Something to do on a day of the batch, or on a date. */
export const REMINDER = kindOf(
  type({
    id,
    batchId,
    text: note,
    'day?': count.or(UNSET),
    'dueOn?': day.or(UNSET),
    'doneAt?': moment.or(UNSET),
  }),
  {
    noun: 'reminder',
    namedBy: 'text',
    fields: {
      text: { label: 'What', isText: true },
      day: { label: 'Day' },
      dueOn: { label: 'Date' },
      doneAt: { label: 'Done' },
    },
  },
);
