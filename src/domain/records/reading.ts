import { type } from 'arktype';

import { ROLES } from '../terms';

import { kindOf } from './kind';
import {
  batchId,
  hydrometer,
  id,
  momentOrDay,
  note,
  numberThatIs,
  refractometer,
  sg,
  tempC,
  typed,
  UNSET,
} from './values';

const litres = numberThatIs('0.001 to 1,000,000', (value) => value >= 0.001 && value <= 1e6);

const addition = type({
  'beforeL?': litres.or(UNSET),
  'beforeTyped?': typed.or(UNSET),
  'afterL?': litres.or(UNSET),
  'afterTyped?': typed.or(UNSET),
});

export const READING = kindOf(
  type({
    id,
    batchId,
    takenAt: momentOrDay.or('null'),
    sg,
    'tempC?': tempC.or(UNSET),
    'note?': note.or(UNSET),
    role: type.enumerated(...ROLES),
    // Of the value read off the instrument: `hydrometer.rawSg` where there is one, else `sg`.
    'sgTyped?': typed.or(UNSET),
    'tempTyped?': typed.or(UNSET),
    'hydrometer?': hydrometer.or(UNSET),
    'refractometer?': refractometer.or(UNSET),
    // On the reading taken just after sugar, fruit or water went in.
    'addition?': addition.or(UNSET),
    // The brewer was asked about the rise to this reading, and said that nothing went in.
    'nothingAdded?': type('true').or(UNSET),
  }),
  {
    noun: 'reading',
    namedBy: 'takenAt',
    marker: 'role',
    fields: {
      takenAt: { label: 'Time' },
      sg: { label: 'Gravity', measure: 'gravity', derivedFrom: 'refractometer' },
      tempC: { label: 'Temperature', measure: 'temperature' },
      note: { label: 'Note', isText: true },
      role: { label: 'Marker', names: { og: 'OG', fg: 'FG' } },
      sgTyped: { describes: ['sg'] },
      tempTyped: { describes: ['tempC'] },
      hydrometer: { describes: ['sg', 'tempC'] },
      refractometer: { describes: ['sg'] },
      addition: { label: 'Addition' },
      nothingAdded: { label: 'Rise', names: { true: 'Nothing added' } },
    },
  },
);
