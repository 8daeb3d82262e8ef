import { type } from 'arktype';

import { STEP_KINDS } from '../terms';
import { STEP_NAMES } from '../words';

import { kindOf } from './kind';
import {
  amount,
  batchId,
  count,
  hydrometer,
  id,
  moment,
  note,
  ph,
  refractometer,
  sg,
  tempC,
  typed,
  UNSET,
} from './values';

/** One of brew day's six steps, with what was measured during it. */
export const STEP = kindOf(
  type({
    id,
    batchId,
    kind: type.enumerated(...STEP_KINDS),
    'stampedAt?': moment.or(UNSET),
    'note?': note.or(UNSET),
    'extraMinutes?': count.or(UNSET),
    'tempC?': tempC.or(UNSET),
    'tempTyped?': typed.or(UNSET),
    'ph?': ph.or(UNSET),
    // The boil's is the pre-boil gravity, and its `tempC` is then that sample's.
    'sg?': sg.or(UNSET),
    'sgTyped?': typed.or(UNSET),
    'hydrometer?': hydrometer.or(UNSET),
    'refractometer?': refractometer.or(UNSET),
    'volumeL?': amount.or(UNSET),
    'volumeTyped?': typed.or(UNSET),
  }),
  {
    noun: 'step',
    key: 'kind',
    namedBy: 'kind',
    fields: {
      kind: { label: 'Step', names: STEP_NAMES },
      stampedAt: { label: 'Time' },
      note: { label: 'Note', isText: true },
      extraMinutes: { label: 'Added minutes' },
      tempC: { label: 'Temperature', measure: 'temperature' },
      tempTyped: { describes: ['tempC'] },
      ph: { label: 'pH' },
      sg: { label: 'Gravity', measure: 'gravity' },
      sgTyped: { describes: ['sg'] },
      hydrometer: { describes: ['sg', 'tempC'] },
      refractometer: { describes: ['sg'] },
      volumeL: { label: 'Volume', measure: 'volume' },
      volumeTyped: { describes: ['volumeL'] },
    },
  },
);
