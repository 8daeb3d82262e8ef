import { type } from 'arktype';

import { CONTAINERS, PRIMINGS } from '../terms';
import { CONTAINER_NAMES, PRIMING_NAMES } from '../words';

import { kindOf } from './kind';
import { amount, batchId, count, day, id, note, typed, UNSET } from './values';

const contents = {
  container: type.enumerated(...CONTAINERS, null),
  'count?': count.or(UNSET),
  'sizeL?': amount.or(UNSET),
  'sizeTyped?': typed.or(UNSET),
  priming: type.enumerated(...PRIMINGS, null),
  'primingGrams?': amount.or(UNSET),
  'primingTyped?': typed.or(UNSET),
} as const;

const CONTENT_FIELDS = {
  container: { label: 'Container', names: CONTAINER_NAMES },
  count: { label: 'Count' },
  sizeL: { label: 'Size', measure: 'volume' },
  sizeTyped: { describes: ['sizeL'] },
  priming: { label: 'Priming', names: PRIMING_NAMES },
  primingGrams: { label: 'Priming sugar', measure: 'weight', needs: 'priming' },
  primingTyped: { describes: ['primingGrams'] },
} as const;

/** One set of like containers on the docket, after the first. */
export const PACKAGE = kindOf(type({ id, batchId, ...contents }), {
  noun: 'package',
  namedBy: 'container',
  fields: CONTENT_FIELDS,
});

/** The docket, with its first package. */
export const PACKAGING = kindOf(
  type({
    batchId,
    ...contents,
    packagedAt: day.or('null'),
    'readyOn?': day.or(UNSET),
    'notes?': note.or(UNSET),
  }),
  {
    noun: 'docket',
    key: 'batchId',
    fields: {
      ...CONTENT_FIELDS,
      packagedAt: { label: 'Packaged' },
      readyOn: { label: 'Ready' },
      notes: { label: 'Notes', isText: true },
    },
    faultIn({ packagedAt, readyOn }) {
      if (!packagedAt || !readyOn || readyOn >= packagedAt) return null;
      const problem = `must be on or after the packaged date, ${packagedAt}, is ${readyOn}`;
      return { field: 'readyOn', problem };
    },
  },
);
