import { type } from 'arktype';

import { DRINKS, METHODS, STAGES } from '../terms';
import { DRINK_NAMES, METHOD_NAMES } from '../words';

import { kindOf } from './kind';
import { amount, count, day, id, moment, name, note, sg, textThatIs, typed, UNSET } from './values';

const colour = textThatIs('a colour such as "#E9A126"', (text) => /^#[\dA-F]{6}$/i.test(text));

/** A batch's own fields, apart from its records. */
export const HEADING = kindOf(
  type({
    id,
    name,
    'style?': note.or(UNSET),
    // Beer where it is unset.
    'drink?': type.enumerated(...DRINKS).or(UNSET),
    method: type.enumerated(...METHODS, null),
    'colour?': colour.or(UNSET),
    'yeast?': note.or(UNSET),
    'fermenter?': note.or(UNSET),
    'volumeL?': amount.or(UNSET),
    'volumeTyped?': typed.or(UNSET),
    'targetOg?': sg.or(UNSET),
    'targetOgTyped?': typed.or(UNSET),
    'mashMinutes?': count.or(UNSET),
    'boilMinutes?': count.or(UNSET),
    'notes?': note.or(UNSET),
    stage: type.enumerated(...STAGES),
    'brewedOn?': day.or(UNSET),
    // These name other batches, which may since have been deleted.
    'rebrewOf?': id.or(UNSET),
    'splitFrom?': id.or(UNSET),
    'splitInto?': id.array().or(UNSET),
    createdAt: moment,
    updatedAt: moment,
    'deletedAt?': moment.or(UNSET),
  }),
  {
    noun: 'batch',
    fields: {
      name: { label: 'Name', isText: true },
      style: { label: 'Style', isText: true },
      drink: { label: 'Drink', names: DRINK_NAMES },
      method: { label: 'Method', names: METHOD_NAMES },
      colour: { label: 'Colour' },
      yeast: { label: 'Yeast', isText: true },
      fermenter: { label: 'Fermenter', isText: true },
      volumeL: { label: 'Volume', measure: 'volume' },
      volumeTyped: { describes: ['volumeL'] },
      targetOg: { label: 'Target OG', measure: 'gravity' },
      targetOgTyped: { describes: ['targetOg'] },
      mashMinutes: { label: 'Mash minutes' },
      boilMinutes: { label: 'Boil minutes' },
      notes: { label: 'Notes', isText: true },
      stage: 'own',
      brewedOn: { label: 'Brew date' },
      rebrewOf: 'own',
      splitFrom: 'own',
      splitInto: 'set',
      createdAt: 'own',
      updatedAt: 'own',
      deletedAt: 'own',
    },
  },
);
