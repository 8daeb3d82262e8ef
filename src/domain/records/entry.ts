import { type } from 'arktype';

import { EVENT_NAMES, EVENTS } from '../events';

import { kindOf } from './kind';
import { batchId, id, momentOrDay, note, ph, tempC, typed, UNSET } from './values';

/** A line of the journal. */
export const ENTRY = kindOf(
  type({
    id,
    batchId,
    takenAt: momentOrDay.or('null'),
    'event?': type.enumerated(...EVENTS).or(UNSET),
    'note?': note.or(UNSET),
    'tempC?': tempC.or(UNSET),
    'tempTyped?': typed.or(UNSET),
    'ph?': ph.or(UNSET),
  }),
  {
    noun: 'journal entry',
    namedBy: 'takenAt',
    fields: {
      takenAt: { label: 'Time' },
      event: { label: 'Event', names: EVENT_NAMES, isText: true },
      note: { label: 'Note', isText: true },
      tempC: { label: 'Temperature', measure: 'temperature' },
      tempTyped: { describes: ['tempC'] },
      ph: { label: 'pH' },
    },
  },
);
