import { type } from 'arktype';

import { kindOf } from './kind';
import { batchId, day, id, note, rating, UNSET } from './values';

export const TASTING = kindOf(
  type({
    id,
    batchId,
    tastedOn: day,
    'rating?': rating.or(UNSET),
    'note?': note.or(UNSET),
    'nextTime?': note.or(UNSET),
  }),
  {
    noun: 'tasting',
    namedBy: 'tastedOn',
    fields: {
      tastedOn: { label: 'Date' },
      rating: { label: 'Rating' },
      note: { label: 'Note', isText: true },
      nextTime: { label: 'Next time', isText: true },
    },
  },
);
