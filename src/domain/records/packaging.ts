import { type } from 'arktype';

import { SUGAR_NAMES, SUGARS } from '../sugars';
import { CONTAINERS, PRIMINGS } from '../terms';
import { CONTAINER_NAMES, PRIMING_NAMES } from '../words';

import { kindOf } from './kind';
import { amount, batchId, count, day, id, note, tempC, typed, UNSET } from './values';

const primingInputs = type({
  volumeL: amount,
  'volumeTyped?': typed.or(UNSET),
  // The warmest that the beer got after it fermented.
  tempC,
  'tempTyped?': typed.or(UNSET),
  targetVolumes: amount,
});

const contents = {
  container: type.enumerated(...CONTAINERS, null),
  'count?': count.or(UNSET),
  // Of one container.
  'sizeL?': amount.or(UNSET),
  'sizeTyped?': typed.or(UNSET),
  priming: type.enumerated(...PRIMINGS, null),
  // For the whole package.
  'primingGrams?': amount.or(UNSET),
  'primingTyped?': typed.or(UNSET),
  'sugar?': type.enumerated(...SUGARS).or(UNSET),
  'primingInputs?': primingInputs.or(UNSET),
} as const;

const CONTENT_FIELDS = {
  container: { label: 'Container', names: CONTAINER_NAMES },
  count: { label: 'Count' },
  sizeL: { label: 'Size', measure: 'size' },
  sizeTyped: { describes: ['sizeL'] },
  priming: { label: 'Priming', names: PRIMING_NAMES },
  primingGrams: { label: 'Priming sugar', measure: 'weight', needs: 'priming' },
  primingTyped: { describes: ['primingGrams'] },
  sugar: { label: 'Kind of sugar', names: SUGAR_NAMES, needs: 'primingGrams' },
  primingInputs: { describes: ['primingGrams', 'sugar'] },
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
