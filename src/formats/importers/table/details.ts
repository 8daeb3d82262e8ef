import type { Sheet } from '../../workbook/read';
import { tidied } from '../draft';

import type { Field } from './fields';
import { type Heading, headingOf, isRemark } from './heading';

/** A label and its value above a table of one batch's readings: "Brew date:", "5 Jan 2020". */
export interface Detail {
  row: number;
  heading: Heading;
  value: string;
}

const DETAIL_FIELDS: Field[] = [
  'name',
  'number',
  'style',
  'method',
  'yeast',
  'brewedOn',
  'volume',
  'og',
  'fg',
  'packagedAt',
  'bottledOn',
  'keggedOn',
];

const isLabel = (text: string): boolean =>
  text.endsWith(':') || (!/^\d/.test(text) && headingOf(text).fields.size > 0);

/** A row's texts, with "OG: 1.050" parted into its label and its value. */
const textsOf = (cells: string[]): string[] =>
  cells
    .map(tidied)
    .flatMap((text) => /^([^\d:]{1,40}:) *(.+)$/.exec(text)?.slice(1) ?? text)
    .filter(Boolean);

/** The words of a row that has nothing but them, in its first cell. */
export function captionIn([first = '', ...others]: string[]): string | undefined {
  const isAlone = /^\s*\p{L}/u.test(first) && others.every((cell) => cell.trim() === '');
  return isAlone ? tidied(first) : undefined;
}

export const isAboutTable = (cells: string[]): boolean =>
  captionIn(cells) !== undefined || isLabel(textsOf(cells)[0] ?? '');

/** A label with two values, or in a panel headed "Target", does not say what was measured. */
export function detailsIn(rows: Sheet['rows']): Detail[] {
  const headings = rows.flatMap(({ cells }) => cells.map(headingOf));
  const mayBePlans = headings.some((one) => isRemark(one) && one.qualifier === 'estimate');
  return rows.flatMap(({ number, cells }) =>
    textsOf(cells).flatMap((label, at, texts) => {
      const { [at + 1]: value, [at + 2]: next = ':' } = texts;
      if (!value || value.endsWith(':') || /^[\d.,]/.test(next)) return [];
      const heading = headingOf(label.replace(/ *:$/, ''));
      const fields = mayBePlans ? (['name'] as const) : DETAIL_FIELDS;
      const isDetail = fields.some((field) => heading.fields.has(field));
      // Without a colon, a label that is followed by another has no value.
      return isDetail && (label.endsWith(':') || !isLabel(value))
        ? { row: number, heading, value }
        : [];
    }),
  );
}
