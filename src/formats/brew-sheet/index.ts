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

/** An HTML document, in pieces, with one A4 page for each batch. It has no script and loads nothing. */
export function* brewSheetPieces(
  batches: Batch[],
  display: Display,
  today: Day,
): Generator<string> {
  const title = batches.length === 1 ? `${batches[0]?.name} brew sheet` : 'Brew sheets';
  const head = html`<meta charset="utf-8" /><title>${title}</title>${TYPEFACES} ${STYLE}`;
  yield `<!doctype html><html lang="en"><head>${head.markup}</head><body>`;
  for (const batch of batches) yield page(batch, display, today).markup;
  yield '</body></html>';
}

export function brewSheets(batches: Batch[], display: Display, today: Day): string {
  return [...brewSheetPieces(batches, display, today)].join('');
}
