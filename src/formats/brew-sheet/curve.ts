import type { Batch } from '@/domain/batch';
import { colourOf } from '@/domain/colours';
import { type Axis, curveOf, dayAxis, gravityAxis, type Mark } from '@/domain/curve';
import type { Display } from '@/domain/display';
import { symbolOf } from '@/domain/units';

import { type Html, html } from '../page/html';
import { widthOf } from '../page/measure';

import { type Block, heading, picture } from './blocks';
import { columnWidth } from './columns';
import { INK } from './style';

// In tenths of a millimetre.
const BOX = { width: columnWidth(2) * 10, height: 400 };
const PLOT = { left: 90, right: BOX.width - 30, top: 50, bottom: 355 };
const LABEL_SIZE = 24;
const MOST_DOTS = 40;

type Placer = (value: number) => number;

const placeOn =
  ({ min, max }: Axis, from: number, to: number): Placer =>
  (value) =>
    Math.round(from + ((value - min) / (max - min)) * (to - from));

/** A dashed line for each. A name that would run into the one before it is left to the ledger. */
function marked(marks: Mark[], across: Placer): Html[] {
  let free = 0;
  return marks.map(({ x, label }) => {
    const width = widthOf(label, 'text') * LABEL_SIZE;
    const left = Math.round(Math.min(across(x) - width / 2, BOX.width - width));
    const isNamed = left >= free;
    if (isNamed) free = left + width + LABEL_SIZE / 2;
    // prettier-ignore
    return html`<path d="M${across(x)} ${PLOT.top - 14}V${PLOT.bottom}" stroke="#66594a" stroke-width="1.5" stroke-dasharray="6 6" />
      ${isNamed && html`<text x="${left}" y="${PLOT.top - 24}">${label}</text>`}`;
  });
}

/** The section with the curve, or none where there are not two dated readings to draw it through. */
export function curveSection(batch: Batch, display: Display): Block[] {
  const { gravity, marks } = curveOf(batch, display);
  if (gravity.length < 2) return [];
  const days = dayAxis([...gravity, ...marks]);
  const values = gravityAxis(gravity, display);
  const across = placeOn(days, PLOT.left, PLOT.right);
  const down = placeOn(values, PLOT.bottom, PLOT.top);
  const line = gravity.map(({ x, y }) => `${across(x)},${down(y)}`).join(' ');
  const floor = [gravity.at(-1)!, gravity[0]!].map(({ x }) => `${across(x)},${PLOT.bottom}`);
  const dots = gravity.length <= MOST_DOTS ? gravity : [];
  const title = `${symbolOf(display.settings.gravityUnit)} over days`;

  // prettier-ignore
  const drawing = (): Html => html`
    <svg class="curve" viewBox="0 0 ${BOX.width} ${BOX.height}" role="img" aria-label="${title}">
      <polygon points="${line} ${floor.join(' ')}" fill="${colourOf(batch)}" opacity=".28" />
      ${values.ticks.map(({ value, label }) => html`
        <path d="M${PLOT.left} ${down(value)}H${PLOT.right}" stroke="#ddd2bd" stroke-width="1.5" />
        <text x="${PLOT.left - 15}" y="${down(value) + 8}" text-anchor="end">${label}</text>`)}
      ${days.ticks.map(({ value, label }) => html`
        <text x="${across(value)}" y="${BOX.height - 8}" text-anchor="middle">${label}</text>`)}
      ${marked(marks, across)}
      <polyline points="${line}" fill="none" stroke="${INK}" stroke-width="4" stroke-linejoin="round" />
      ${dots.map(({ x, y }) => html`<circle cx="${across(x)}" cy="${down(y)}" r="6" fill="${INK}" />`)}
    </svg>`;
  return [heading('Fermentation', title), picture(BOX.height / 10, drawing)];
}
