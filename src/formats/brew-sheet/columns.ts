import { max } from 'd3-array';

import { type Html, html } from '../page/html';

import type { Block } from './blocks';
import { BODY, PAGE, type Type } from './style';

/** Something that spans the page. */
export interface Band {
  height: number;
  draw(): Html;
}

/** The lines of a block that stand in one column. */
interface Piece {
  block: Block;
  from: number;
  to: number;
}

const RULE_HEIGHT = 0.7;
const FEWEST_LINES_TO_PART = 10;
const FEWEST_LINES_APART = 2;
const GAPS = [0, 7, 4];

export const columnWidth = (count: number): number =>
  Math.floor(((PAGE.width - GAPS[count - 1]! * (count - 1)) / count) * 10) / 10;

const whole = (block: Block): Piece => ({ block, from: 0, to: block.lines.length });

const heightOf = ({ block: { above, leading, isRuled }, from, to }: Piece): number =>
  (from === 0 ? above : 0) + (to - from) * leading + (isRuled ? RULE_HEIGHT : 0);

const heightOfAll = (pieces: Piece[]): number =>
  pieces.reduce((height, piece) => height + heightOf(piece), 0);

/** Fills columns of that height, one after the other. Only a group's last text can be parted. */
function filled(groups: Piece[][], height: number): Piece[][] {
  const columns: Piece[][] = [[]];
  let room = height;
  let again: Block | undefined;
  for (const group of groups) {
    again = group[0]!.block.again ?? again;
    let pieces = group;
    for (let over; (over = heightOfAll(pieces) - room) > 0; room = height) {
      const last = pieces.at(-1)!;
      const column = columns.at(-1)!;
      const to = last.to - Math.max(FEWEST_LINES_APART, Math.ceil(over / last.block.leading));
      if (last.to >= FEWEST_LINES_TO_PART && to - last.from >= FEWEST_LINES_APART) {
        column.push(...pieces.slice(0, -1), { ...last, to });
        pieces = [{ ...last, from: to }];
      } else if (column.length === 0) break;
      columns.push([]);
      if (again && !pieces[0]!.block.again) pieces = [whole(again), ...pieces];
    }
    columns.at(-1)!.push(...pieces);
    room -= heightOfAll(pieces);
  }
  return columns;
}

/** The lowest columns of which `count` are enough. */
function balanced(groups: Block[][], count: number): Piece[][] {
  const wholes = groups.filter((group) => group.length > 0).map((group) => group.map(whole));
  let best = filled(wholes, Infinity);
  let enough = heightOfAll(best[0]!);
  for (let tooLow = enough / count - 1; count > 1 && enough - tooLow > 1;) {
    const height = (tooLow + enough) / 2;
    const columns = filled(wholes, height);
    if (columns.length > count) tooLow = height;
    else [best, enough] = [columns, height];
  }
  return best;
}

function drawn(piece: Piece): Html {
  const { block, from, to } = piece;
  const words = block.lines.slice(from, to).join('').trimEnd();
  // Should a device's own letters be wider than was allowed for, the page ends them in an ellipsis.
  // prettier-ignore
  const text = words ? html`<div class="text" style="-webkit-line-clamp:${to - from}">${words}</div>` : null;
  return html`<div
    class="${block.isRuled && 'ruled'}"
    style="height:${heightOf(piece).toFixed(2)}mm"
  >
    ${block.draw(text, from === 0)}
  </div>`;
}

/** Sets blocks in columns of even height. Those of one group stay together; `titles` tops each. */
export function inColumns(groups: Block[][], count: number, type: Type, titles?: Block): Band {
  const columns = balanced(groups, count).map((pieces) =>
    titles ? [whole(titles), ...pieces] : pieces,
  );
  const width = columnWidth(count);
  const style = `gap:${GAPS[count - 1]}mm;font-size:${type.size}mm;line-height:${type.leading}mm`;
  return {
    height: max(columns, heightOfAll) ?? 0,
    draw: () =>
      html`<div class="row" style="${style}">
        ${columns.map((pieces) => html`<div style="width:${width}mm">${pieces.map(drawn)}</div>`)}
      </div>`,
  };
}

export const across = (...blocks: Block[]): Band => inColumns([blocks], 1, BODY);
