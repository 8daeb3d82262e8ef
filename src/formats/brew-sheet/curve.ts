import type { Batch } from '@/domain/batch';
import { type Axis, curveOf, dayAxis, gravityAxis } from '@/domain/curve';
import type { Display } from '@/domain/display';
import { symbolOf } from '@/domain/units';

import { type Html, html } from '../page/html';

// In millimetres.
const PLOT = { left: 9, right: 84.5, top: 2.5, bottom: 37 };
const MOST_DOTS = 40;

const placeOn =
  ({ min, max }: Axis, from: number, to: number) =>
  (value: number) =>
    (from + ((value - min) / (max - min)) * (to - from)).toFixed(2);

function drawing(batch: Batch, display: Display): Html {
  const { gravity } = curveOf(batch, display);
  if (gravity.length < 2) {
    return html`<text x="43.5" y="21" text-anchor="middle"
      >A curve needs two dated readings.</text
    >`;
  }
  const days = dayAxis(gravity);
  const values = gravityAxis(gravity, display);
  const across = placeOn(days, PLOT.left, PLOT.right);
  const down = placeOn(values, PLOT.bottom, PLOT.top);
  const line = gravity.map(({ x, y }) => `${across(x)},${down(y)}`).join(' ');
  const dots = gravity.length <= MOST_DOTS ? gravity : [];

  // prettier-ignore
  return html`
    ${values.ticks.map(({ value, label }) => html`
      <path d="M${PLOT.left} ${down(value)}H${PLOT.right}" stroke="#e4dac8" stroke-width="0.2" />
      <text x="${PLOT.left - 1.5}" y="${down(value)}" dy="0.9" text-anchor="end">${label}</text>`)}
    ${days.ticks.map(({ value, label }) => html`
      <text x="${across(value)}" y="41" text-anchor="middle">${label}</text>`)}
    <polyline points="${line}" fill="none" stroke="#c27c0e" stroke-width="0.6" stroke-linejoin="round" />
    ${dots.map(({ x, y }) => html`<circle cx="${across(x)}" cy="${down(y)}" r="0.65" fill="#261d14" />`)}`;
}

export function curve(batch: Batch, display: Display): Html {
  const title = `${symbolOf(display.settings.gravityUnit)} over days`;
  return html`<h2>Fermentation <small>${title}</small></h2>
    <svg viewBox="0 0 87.5 42" role="img" aria-label="${title}">${drawing(batch, display)}</svg>`;
}
