import { type Quantity, quantityIn } from '../values/numbers';

import type { Field } from './fields';
import type { Heading } from './heading';
import type { Row } from './rows';

/** A column whose field may still be open. */
export interface Unmapped extends Heading {
  index: number;
  /** Its distinct values, from the whole table. */
  values: string[];
  field?: Field;
  /** Its title is not one that we know, so its values or a word of the title gave it its field. */
  isJudged?: boolean;
}

export interface Column extends Unmapped {
  key: string;
  field: Field;
}

const SAMPLE_SIZE = 20;

export const cellIn = ({ cells }: Row, column?: Unmapped): string =>
  (column && cells[column.index]) ?? '';

export function mostly({ values }: Unmapped, test: (value: string) => unknown): boolean {
  const sample = values.slice(0, SAMPLE_SIZE);
  return sample.filter(test).length * 2 > sample.length;
}

const parsed = new WeakMap<string[], Quantity[]>();

export function quantitiesOf({ values }: Unmapped): Quantity[] {
  const quantities = parsed.get(values) ?? values.flatMap((text) => quantityIn(text) ?? []);
  parsed.set(values, quantities);
  return quantities;
}

/** The median, or 0 of nothing. */
export function middleOf(quantities: Quantity[]): number {
  const sorted = quantities.map(({ value }) => value).sort((a, b) => a - b);
  return ((sorted[(sorted.length - 1) >> 1] ?? 0) + (sorted[sorted.length >> 1] ?? 0)) / 2;
}
