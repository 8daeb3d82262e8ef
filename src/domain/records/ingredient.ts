import { type } from 'arktype';

import { USE_NAMES, USES } from '../ingredients';

import { kindOf } from './kind';
import { batchId, count, id, moment, note, UNSET } from './values';

/** A line of the plan: "25 g Citra", and when it goes in. */
export const INGREDIENT = kindOf(
  type({
    id,
    batchId,
    text: note,
    'use?': type.enumerated(...USES).or(UNSET),
    'minutesLeft?': count.or(UNSET),
    'day?': count.or(UNSET),
    'addedAt?': moment.or(UNSET),
  }),
  {
    noun: 'ingredient',
    namedBy: 'text',
    fields: {
      text: { label: 'Text', isText: true },
      use: { label: 'When', names: USE_NAMES },
      minutesLeft: { label: 'Minutes left in the boil', needs: 'use' },
      day: { label: 'Day', needs: 'use' },
      addedAt: { label: 'Added' },
    },
  },
);
