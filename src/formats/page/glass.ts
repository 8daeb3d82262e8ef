import { FOAM, GLASSES } from '@/domain/glasses';
import type { Drink } from '@/domain/terms';

import { type Html, html } from './html';

/** The drink's glass, filled with its colour: SVG in a box of `GLASS_BOX`. */
export function glassOf(drink: Drink, colour: string, outline: string): Html {
  const { body, top, shine } = GLASSES[drink];
  return html`<g
    stroke="${outline}"
    stroke-width="1.1"
    stroke-linejoin="round"
    stroke-linecap="round"
  >
    <path d="${body}" fill="${colour}" />
    <path d="${top}" fill="${drink === 'beer' ? FOAM : 'white'}" />
    <path d="${shine}" fill="none" stroke="${FOAM}" stroke-opacity=".55" stroke-width="1.8" />
  </g>`;
}
