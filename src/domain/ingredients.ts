/** When an ingredient goes in. */
export const USES = ['mash', 'boil', 'afterBoil', 'fermenter'] as const;
export type Use = (typeof USES)[number];

export const USE_NAMES: Record<Use, string> = {
  mash: 'Mash',
  boil: 'Boil',
  afterBoil: 'After the boil',
  fermenter: 'Fermenter',
};
