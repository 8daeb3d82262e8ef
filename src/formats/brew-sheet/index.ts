import type { Batch } from '@/domain/batch';
import type { Display } from '@/domain/display';
import type { Day } from '@/domain/time';

import { type Html, html } from '../page/html';
import { TYPEFACES } from '../page/typefaces';

import { bandsOf } from './layout';
import { STYLE } from './style';

// Whatever room is left is ruled, for a pen.
const BLANK_LINES = Array<Html>(20).fill(html`<div></div>`);

function page(batch: Batch, display: Display, today: Day): Html {
  return html`<article>
    ${bandsOf(batch, display, today).map((band) => band.draw())}
    <div class="blank">${BLANK_LINES}</div>
    <footer class="apart"><span>Batch Log</span> <span>As of ${display.day(today)}</span></footer>
  </article>`;
}

/** A whole HTML document with one A4 page for each batch. It has no script and loads nothing. */
export function brewSheets(batches: Batch[], display: Display, today: Day): string {
  const title = batches.length === 1 ? `${batches[0]?.name} brew sheet` : 'Brew sheets';
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <title>${title}</title>
        ${TYPEFACES} ${STYLE}
      </head>
      <body>
        ${batches.map((batch) => page(batch, display, today))}
      </body>
    </html>`.markup;
}
