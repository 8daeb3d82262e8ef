/** When an ingredient goes in. */
export const USES = ['mash', 'boil', 'afterBoil', 'fermenter'] as const;
export type Use = (typeof USES)[number];

export const USE_NAMES: Record<Use, string> = {
  mash: 'Mash',
  boil: 'Boil',
  afterBoil: 'After the boil',
  fermenter: 'Fermenter',
};

/** An ingredient's moment. `minutesLeft` counts only in the boil, and `day` in the fermenter. */
export interface Timing {
  use?: Use | null;
  minutesLeft?: number | null;
  day?: number | null;
}

/** "In the mash", "Boil, 15 min left", "After the boil" or "Fermenter, day 5". */
export function timingText({ use, minutesLeft, day }: Timing): string | null {
  switch (use) {
    case 'mash':
      return 'In the mash';
    case 'boil':
      return minutesLeft == null ? 'Start of the boil' : `Boil, ${minutesLeft} min left`;
    case 'afterBoil':
      return USE_NAMES.afterBoil;
    case 'fermenter':
      return day == null ? 'In the fermenter' : `Fermenter, day ${day}`;
    default:
      return null;
  }
}

function placeWithinUse({ use, minutesLeft, day }: Timing): number {
  if (use === 'boil') return -(minutesLeft ?? Number.MAX_SAFE_INTEGER);
  return use === 'fermenter' ? (day ?? 0) : 0;
}

/** In the order in which they go in, after those with no moment. Ties keep their written order. */
export function inOrderOfUse<T extends Timing>(ingredients: T[] | null | undefined): T[] {
  const rank = ({ use }: Timing): number => (use ? USES.indexOf(use) : -1);
  return (ingredients ?? [])
    .map((ingredient, written) => ({ ingredient, written }))
    .sort(
      (a, b) =>
        rank(a.ingredient) - rank(b.ingredient) ||
        placeWithinUse(a.ingredient) - placeWithinUse(b.ingredient) ||
        a.written - b.written,
    )
    .map(({ ingredient }) => ingredient);
}
