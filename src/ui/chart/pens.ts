import type { Colors } from '../theme';

/** How one line is drawn. No two pens share a dash or a mark, so colour is never needed. */
export interface Pen {
  color: keyof Colors;
  dash?: number[];
  mark: 'circle' | 'square' | 'star' | 'ring';
}

export const PENS = [
  { color: 'copper', mark: 'circle' },
  { color: 'slate', dash: [7, 5], mark: 'square' },
  { color: 'ink', dash: [1, 5], mark: 'star' },
  { color: 'danger', dash: [10, 5, 1, 5], mark: 'ring' },
] as const satisfies Pen[];

export const LINE_WIDTH = 2.25;
export const RING_WIDTH = 1.75;
export const MARK_RADIUS = { circle: 3.75, square: 3.25, star: 5.5, ring: 4 };

/** Room around the plot, so that a mark on its edge is drawn whole. */
export const INSET = 8;
