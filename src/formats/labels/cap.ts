import { inkOn } from '@/domain/colours';
import { FOAM } from '@/domain/glasses';

import { type Html, html } from '../page/html';

import { type Design, INK } from './designs';
import type { Label } from './label';
import { fitted, line, stack } from './lettering';

/** A circle of 25 mm, with room around it for the scissors. */
export const CAP = { width: 270, height: 270 };
export const CAP_RADIUS = 125;

/** A cap has room for one date, and the day of packaging tells most. */
function dayOn({ dates }: Label): string | null {
  return (dates.find(({ title }) => title === 'Packaged') ?? dates[0])?.day ?? null;
}

function words(label: Label, abvInk: string, ink: string): Html {
  const { name, style, abv, brewer } = label;
  const small = (text: string | null, width: number) =>
    fitted(text, { face: 'text', width, height: 0, sizes: [17, 14] });
  const named = fitted(name, { face: 'slab', width: 190, height: 78, sizes: [44, 15] });
  return html`<g text-anchor="middle" fill="${ink}">
    <g fill="${abvInk}">${line(abv, 'slab', 31, 135, 59)}</g>
    ${stack([named, small(style, 184)], 135, 134, 2)}
    ${stack([small(dayOn(label), 150), small(brewer, 116)], 135, 208, 2)}
  </g>`;
}

const disc = (r: number, fill: string): Html =>
  html`<circle cx="135" cy="135" r="${r}" fill="${fill}" />`;

// Each colour runs past the cut, so that a slip of the scissors shows no white.
export const CAP_DESIGNS: Record<Design, (label: Label) => Html> = {
  pour: (label) =>
    html`${disc(132, label.colour)}
      <path
        d="M19 72A132 132 0 0 1 251 72C230 84 214 68 193 72S156 82 135 76S98 68 77 75S38 82 19 72Z"
        fill="${FOAM}"
      />
      ${words(label, INK, inkOn(label.colour))}`,
  crest: (label) =>
    html`${disc(132, label.colour)} ${disc(113, 'white')} ${words(label, INK, INK)}`,
  ledger: (label) =>
    html`<path d="M19 72A132 132 0 0 1 251 72Z" fill="${label.colour}" />
      <path d="M16 77H254" stroke="${INK}" stroke-width="1.5" />
      ${words(label, inkOn(label.colour), INK)}`,
};
