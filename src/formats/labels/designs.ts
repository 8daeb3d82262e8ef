export const DESIGN_NAMES = { pour: 'Pour', crest: 'Crest', ledger: 'Ledger' };
export type Design = keyof typeof DESIGN_NAMES;

export const SHAPE_NAMES = { bottle: 'Bottle', cap: 'Cap' };
export type Shape = keyof typeof SHAPE_NAMES;

export const INK = '#261D14';
export const MUTED = '#66594A';

/** The head on Pour, in a box of 900 by 150. */
export const HEAD_WAVE =
  'M0 0H900V118C850 146 800 142 755 120S665 98 610 124S500 150 450 124S345 98 290 122S185 150 135 126S45 100 0 118Z';

/** Where they rise on Pour, and how large they are. */
export const BUBBLES = [
  [836, 188, 17],
  [862, 250, 9],
  [822, 292, 12],
  [856, 356, 7],
  [830, 410, 9],
  [864, 452, 5],
] as const;
