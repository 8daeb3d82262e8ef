import { inkOn } from '@/domain/colours';
import { FOAM, GLASS_BOX } from '@/domain/glasses';

import { glassOf } from '../page/glass';
import { type Html, html } from '../page/html';

import { BUBBLES, type Design, HEAD_WAVE, INK, MUTED } from './designs';
import type { Label } from './label';
import { type Block, fitted, line, stack } from './lettering';

export const BOTTLE = { width: 900, height: 620 };

const nameIn = ({ name }: Label, width: number, height: number, most: number): Block =>
  fitted(name, { face: 'slab', width, height, sizes: [most, 30] });

const smallPrint = (text: string | null, width: number, most: number): Block =>
  fitted(text, { face: 'bold', width, height: 56, sizes: [most, 24] });

function glass({ drink, colour }: Label, middle: number, top: number, scale: number): Html {
  const left = middle - (GLASS_BOX.width * scale) / 2;
  const place = `translate(${left} ${top}) scale(${scale})`;
  return html`<g transform="${place}">${glassOf(drink, colour, INK)}</g>`;
}

function dated({ title, day }: Label['dates'][number], x: number, y: number, width: number): Html {
  const { size } = fitted(day, { face: 'text', width, height: 0, sizes: [27, 18] });
  return html`${line(title.toUpperCase(), 'bold', 19, x, y)} ${line(day, 'text', size, x, y + 34)}`;
}

/** The label is the glass: filled with the drink, under its head. */
function pour(label: Label): Html {
  const { colour, abv, dates, brewer, style } = label;
  const ink = inkOn(colour);
  const bubbles = BUBBLES.map(([x, y, r]) => html`<circle cx="${x}" cy="${y}" r="${r}" />`);
  return html`<rect width="900" height="620" fill="${colour}" />
    <g fill="${FOAM}" opacity=".3">${bubbles}</g>
    <path d="${HEAD_WAVE}" fill="${FOAM}" />
    <g fill="${INK}">${stack([smallPrint(brewer, 780, 32)], 60, 56, 0)}</g>
    <g fill="${ink}">
      ${stack([nameIn(label, 740, 240, 132), smallPrint(style, 740, 38)], 60, 312, 12)}
      ${(abv || dates.length > 0) && html`<rect x="60" y="490" width="780" height="2" />`}
      ${dates.map((date, at) => dated(date, 60 + at * 196, 532, 184))}
      <g text-anchor="end">
        ${line(abv && 'ABV', 'bold', 19, 840, 523)} ${line(abv, 'slab', 58, 840, 574)}
      </g>
    </g>`;
}

/** Framed and centred, like an old brewery's. */
function crest(label: Label): Html {
  const { colour, abv, dates, brewer, style } = label;
  const step = 250;
  const first = 450 - ((dates.length - 1) * step) / 2;
  const abvPlate = html`<rect x="335" y="398" width="230" height="60" rx="30" fill="${colour}" />
    <g fill="${inkOn(colour)}">${line(`${abv} ABV`, 'slab', 38, 450, 441)}</g>`;
  return html`<rect width="900" height="620" fill="${colour}" />
    <path
      d="M74 30H826a44 44 0 0 0 44 44V546a44 44 0 0 0-44 44H74a44 44 0 0 0-44-44V74a44 44 0 0 0 44-44Z"
      fill="white"
    />
    <path
      d="M86 44H814a58 58 0 0 0 42 42V534a58 58 0 0 0-42 42H86a58 58 0 0 0-42-42V86a58 58 0 0 0 42-42Z M110 428H790 M110 108H395 M505 108H790"
      fill="none"
      stroke="${INK}"
      stroke-width="2"
    />
    ${glass(label, 450, 62, 1.9)}
    <g text-anchor="middle" fill="${INK}">
      ${stack([nameIn(label, 720, 170, 112), smallPrint(style, 720, 34)], 450, 274, 6)}
      ${abv && abvPlate}
      ${dates.map((date, at) => dated(date, first + at * step, brewer ? 486 : 504, step - 30))}
      <g fill="${MUTED}">
        ${stack([fitted(brewer, { face: 'bold', width: 700, height: 0, sizes: [24, 18] })], 450, 551, 0)}
      </g>
    </g>`;
}

/** A page of the account book, which takes little ink. */
function ledger(label: Label): Html {
  const { colour, abv, dates, brewer, style } = label;
  const rows = dates.map(({ title, day }, at) => {
    const y = 570 - (dates.length - 1 - at) * 54;
    return html`<rect x="290" y="${y - 38}" width="560" height="1.5" fill="${MUTED}" />
      <g fill="${MUTED}">${line(title.toUpperCase(), 'bold', 21, 290, y - 2)}</g>
      <g text-anchor="end">${line(day, 'text', 29, 850, y)}</g>`;
  });
  const bottom = 584 - dates.length * 54;
  return html`<rect width="900" height="26" fill="${colour}" />
    <path d="M248 26V620M256 26V620" stroke="${INK}" stroke-width="2" />
    ${glass(label, 124, abv ? 130 : 200, 4.8)}
    <g fill="${INK}">
      <g text-anchor="middle">
        ${line(abv, 'slab', 68, 124, 462)} ${line(abv && 'ABV', 'bold', 22, 124, 498)}
      </g>
      <g fill="${MUTED}">${stack([smallPrint(brewer, 560, 28)], 290, 72, 0)}</g>
      ${stack([nameIn(label, 560, 230, 108), smallPrint(style, 560, 34)], 290, (bottom + (brewer ? 96 : 40)) / 2, 10)}
      ${rows}
    </g>`;
}

export const BOTTLE_DESIGNS: Record<Design, (label: Label) => Html> = { pour, crest, ledger };
