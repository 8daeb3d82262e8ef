import type { Colors } from '../theme';

/** How one line is drawn. No two pens share a dash or a mark, so colour is never needed. */
export interface Pen {
  color: keyof Colors;
  dash?: number[];
  mark: keyof typeof MARKS;
}

export const PENS = [
  { color: 'copper', mark: 'circle' },
  { color: 'slate', dash: [7, 5], mark: 'square' },
  { color: 'ink', dash: [1, 5], mark: 'star' },
  { color: 'danger', dash: [10, 5, 1, 5], mark: 'ring' },
] as const satisfies Pen[];

const disc = (radius: number): string =>
  `m${-radius} 0a${radius} ${radius} 0 1 0 ${radius * 2} 0a${radius} ${radius} 0 1 0 ${-radius * 2} 0`;

/** Paths that start from the point that they mark. */
export const MARKS = {
  circle: disc(3.75),
  square: 'm-3.25-3.25h6.5v6.5h-6.5z',
  star: 'm0-6 1.8 3.6 3.9.5-2.8 2.8.6 4-3.5-1.9-3.5 1.9.6-4-2.8-2.8 3.9-.5z',
  ring: disc(4),
};

export const LINE_WIDTH = 2.25;

/** Room around the plot, so that a mark on its edge is drawn whole. */
export const INSET = 8;
