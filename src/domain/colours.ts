import type { Drink } from './terms';

export interface Colour {
  name: string;
  /** As `batch.colour` stores it. */
  hex: string;
}

const BEER = [
  { name: 'Straw', hex: '#F6DF7C', srm: 2.5 },
  { name: 'Gold', hex: '#F3BE3A', srm: 5 },
  { name: 'Amber', hex: '#E08E1B', srm: 8 },
  { name: 'Copper', hex: '#AE5315', srm: 14 },
  { name: 'Red', hex: '#8E2C14', srm: 18 },
  { name: 'Brown', hex: '#5A2C14', srm: 24 },
  { name: 'Black', hex: '#24140E', srm: 36 },
];
const PALE = { name: 'Pale', hex: '#F1E9AE' };
const ROSE = { name: 'Rosé', hex: '#EE9A8C' };
const BERRY = { name: 'Berry', hex: '#A3214A' };
const PLUM = { name: 'Plum', hex: '#521536' };
const [STRAW, GOLD, AMBER, COPPER] = BEER as unknown as [Colour, Colour, Colour, Colour];

/** What each drink offers, from light to dark. */
export const PALETTES: Record<Drink, Colour[]> = {
  beer: [...BEER, BERRY],
  cider: [PALE, STRAW, GOLD, AMBER, ROSE, BERRY],
  mead: [PALE, STRAW, GOLD, AMBER, COPPER, ROSE, BERRY, PLUM],
  wine: [PALE, STRAW, GOLD, AMBER, ROSE, BERRY, PLUM],
};

const USUAL: Record<Drink, Colour> = { beer: AMBER, cider: STRAW, mead: GOLD, wine: BERRY };

/** What a batch and its summary both say about how it looks. */
export interface Pour {
  colour?: string | null;
  drink?: Drink | null;
}

/** The colour that the brewer picked, or else the usual one for the drink. */
export function colourOf({ colour, drink }: Pour): string {
  return colour ?? USUAL[drink ?? 'beer'].hex;
}

/** Null for a colour that no palette has. */
export function colourName(hex: string): string | null {
  const named = Object.values(PALETTES).flat();
  return named.find((colour) => colour.hex === hex.toUpperCase())?.name ?? null;
}

/** The beer colour nearest to an SRM value. EBC is SRM × 1.97. */
export function colourOfSrm(srm: number): string {
  const distance = (colour: { srm: number }): number => Math.abs(colour.srm - srm);
  return BEER.reduce((best, colour) => (distance(colour) < distance(best) ? colour : best)).hex;
}

/** Relative luminance, as WCAG defines it. */
function luminanceOf(hex: string): number {
  const channel = (at: number): number => {
    const value = parseInt(hex.slice(at, at + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  };
  return 0.2126 * channel(1) + 0.7152 * channel(3) + 0.0722 * channel(5);
}

/** Black or white, whichever has a contrast of at least 4.5 on the colour. */
export function inkOn(hex: string): string {
  return luminanceOf(hex) > 0.179 ? '#000000' : '#FFFFFF';
}
