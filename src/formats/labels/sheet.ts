import { type Html, html } from '../page/html';
import { type Paper, PAPER_POINTS } from '../paper';

import { BOTTLE, BOTTLE_DESIGNS } from './bottle';
import { CAP, CAP_DESIGNS, CAP_RADIUS } from './cap';
import type { Design, Shape } from './designs';
import type { Label } from './label';

export interface Layout {
  design: Design;
  shape: Shape;
  paper: Paper;
}

const TENTHS_OF_MM_PER_POINT = 254 / 72;
// From the labels, short of the edge that a printer cannot reach.
const MARK = { gap: 15, length: 55 };

/** Both papers take the same grid, with at least 10 mm around it. */
export const SHAPES = {
  bottle: { ...BOTTLE, columns: 2, rows: 4, designs: BOTTLE_DESIGNS },
  cap: { ...CAP, columns: 7, rows: 9, designs: CAP_DESIGNS },
};

export const perSheet = (shape: Shape): number => SHAPES[shape].columns * SHAPES[shape].rows;

const upTo = (count: number): number[] => Array.from({ length: count }, (_, at) => at);

/** One label, with the faint line to cut along. */
export function drawn(label: Label, { design, shape }: Layout): Html {
  const { width, height, designs } = SHAPES[shape];
  const outline =
    shape === 'cap'
      ? html`<circle class="cut" cx="${width / 2}" cy="${height / 2}" r="${CAP_RADIUS}" />`
      : html`<rect class="cut" width="${width}" height="${height}" />`;
  return html`${designs[design](label)}${outline}`;
}

/** Lines in the margin for a ruler or a trimmer, in line with each cut. */
function cutMarks(shape: Shape, count: number): Html {
  const { width, height, columns } = SHAPES[shape];
  const [across, down] = [Math.min(count, columns), Math.ceil(count / columns)];
  const { gap, length } = MARK;
  const marks = [
    ...upTo(across + 1).map(
      (at) => `M${at * width} ${-gap}v${-length}M${at * width} ${down * height + gap}v${length}`,
    ),
    ...upTo(down + 1).map(
      (at) => `M${-gap} ${at * height}h${-length}M${across * width + gap} ${at * height}h${length}`,
    ),
  ];
  return html`<path d="${marks.join('')}" stroke="black" stroke-width="2" />`;
}

/** A page with so many copies of a drawn label. */
export function sheet(drawing: Html, count: number, { shape, paper }: Layout): Html {
  const { width, height, columns, rows } = SHAPES[shape];
  const points = PAPER_POINTS[paper];
  // Rounded down, since a hair too much would spill onto a blank page.
  const pageWidth = Math.floor(points.width * TENTHS_OF_MM_PER_POINT);
  const pageHeight = Math.floor(points.height * TENTHS_OF_MM_PER_POINT) - 10;
  const [left, top] = [(pageWidth - columns * width) / 2, (pageHeight - rows * height) / 2];
  const labels = upTo(count).map((at) => {
    const [x, y] = [(at % columns) * width, Math.floor(at / columns) * height];
    return html`<g class="label" transform="translate(${x} ${y})">${drawing}</g>`;
  });
  return html`<svg
    width="${pageWidth / 10}mm"
    height="${pageHeight / 10}mm"
    viewBox="${-left} ${-top} ${pageWidth} ${pageHeight}"
  >
    ${labels}${cutMarks(shape, count)}
  </svg>`;
}
