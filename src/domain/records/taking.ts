import { type } from 'arktype';

import { kindOf } from './kind';
import { batchId, count, id, moment, UNSET } from './values';

/** Containers taken from the cellar. What is left is never stored, so no merge brings one back. */
export const TAKING = kindOf(
  type({
    id,
    batchId,
    // Unset for the docket's first package.
    'packageId?': id.or(UNSET),
    takenAt: moment,
    count,
    // Finished: the package is empty, whatever the counts add up to.
    'isLast?': type('true').or(UNSET),
  }),
  {
    noun: 'cellar record',
    namedBy: 'takenAt',
    fields: {
      packageId: 'own',
      takenAt: { label: 'Time' },
      count: { label: 'Taken' },
      isLast: 'own',
    },
  },
);
