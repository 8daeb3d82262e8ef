export const PAPER_POINTS = {
  A4: { width: 595, height: 842 },
  Letter: { width: 612, height: 792 },
};

/** Also the name of the size in a CSS `@page` rule. */
export type Paper = keyof typeof PAPER_POINTS;
