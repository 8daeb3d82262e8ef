import { remembered } from '@/domain/remembered';

import { type Content, type Html, html } from '../page/html';
import { type Face, linesOf, widthOf, withEllipsis } from '../page/measure';

import { BODY, type Type } from './style';

/** Text as it will break on the page. Its lines are `leading` millimetres apart. */
export interface Lines {
  lines: string[];
  leading: number;
}

/** One thing in a column of the sheet. Its height is known before it is drawn. */
export interface Block extends Lines {
  /** The height of what stands above its text. */
  above: number;
  isRuled?: boolean;
  /** A heading, as it is repeated where its section goes on in the next column. */
  again?: Block;
  /** A long text can go on in the next column, where `isFirst` is false. */
  draw(text: Html | null, isFirst: boolean): Content;
}

/** Breaks a brewer's text into as many lines as the page can spare for it. */
export type Setter = (text: string | null | undefined, width: number) => Lines;

/** More than three columns hold. */
export const MOST_LINES = 200;
// Print engines round differently.
const SAFE_SHARE = 0.99;
const GOLDEN_RATIO = 1.618;

const tidied = (text: string): string =>
  text
    .trim()
    .replace(/\s*[\r\n\u2028\u2029]\s*/g, '\n')
    .replace(/[^\S\n]+/g, ' ');

/**
 * Gives a setter for each allowance of lines. At 2.3, three texts in ten get a third line, so that
 * the page can be filled to its last one.
 */
export function setters(): (allowance: number, type: Type) => Setter {
  const linesIn = remembered((ems: number) =>
    remembered((text: string) => linesOf(tidied(text), 'text', ems, MOST_LINES)),
  );
  return (allowance, { size, leading }) => {
    let count = 0;
    return (text, width) => {
      if (!text) return { lines: [], leading };
      const ems = (width / size) * SAFE_SHARE;
      const lines = linesIn(ems)(text);
      const most = Math.floor(allowance + ((count++ * GOLDEN_RATIO) % 1));
      if (lines.length <= most) return { lines, leading };
      const last = withEllipsis(lines[most - 1]!, 'text', ems);
      return { lines: [...lines.slice(0, most - 1), last], leading };
    };
  };
}

/** The app's own words, on one line. They are narrowed where a language makes them too wide. */
export function cell(
  text: string | number | null | undefined,
  width: number,
  { size = BODY.size, face = 'text' as Face, look = '' } = {},
): Html {
  const scale = (width - 0.5) / (widthOf(String(text ?? ''), face) * size);
  const narrowed = scale < 1 && `transform:scaleX(${scale.toFixed(3)})`;
  const content = face === 'bold' ? html`<b>${text}</b>` : text;
  // prettier-ignore
  return html`<div class="cell ${look}" style="width:${width}mm"><span style="${narrowed}">${content}</span></div> `;
}

export const picture = (height: number, draw: () => Content): Block => ({
  above: height,
  lines: [],
  leading: 0,
  draw,
});

export function heading(title: string, remark?: Content): Block {
  const titled = (aside: Content): Block =>
    picture(8.4, () => html`<h2 class="apart">${title} <small>${aside}</small></h2>`);
  return { ...titled(remark), again: titled('continued') };
}

export const paragraph = (lines: Lines, look = ''): Block => ({
  ...lines,
  above: 0,
  draw: (text) => html`<div class="${look}">${text}</div>`,
});

/** Cells of that width in all, and then text in the rest of the same line. */
export function beside(cells: () => Content, width: number, { lines, leading }: Lines): Block {
  return {
    lines,
    leading,
    above: lines.length > 0 ? 0 : leading,
    isRuled: true,
    draw: (text, isFirst) =>
      html`<div class="row">${isFirst ? cells() : cell('', width)}${text}</div>`,
  };
}

/** Lines of cells, and then text below them that starts `indent` from the left. */
export function below(rows: (() => Content)[], indent: number, { lines, leading }: Lines): Block {
  return {
    lines,
    leading,
    above: rows.length * leading,
    isRuled: true,
    draw: (text, isFirst) => [
      isFirst && rows.map((cells) => html`<div class="row">${cells()}</div>`),
      text && html`<div class="quiet" style="margin-left:${indent}mm">${text}</div>`,
    ],
  };
}
