import type { Batch } from '@/domain/batch';
import type { Display } from '@/domain/display';
import { figuresOf } from '@/domain/figures';
import type { Day } from '@/domain/time';

import { curve } from './curve';
import { gravityTable, MOST_ROWS } from './gravity-table';
import { type Html, html } from '../page/html';
import { afterwords, brewDay, figureStrip, heading, packagingDocket } from './sections';
import { STYLE } from './style';

const FEWEST_NOTE_LINES = 4;
// Whatever room is left is ruled, for a pen.
const BLANK_LINES = Array<Html>(20).fill(html`<div></div>`);

function page(batch: Batch, display: Display, today: Day): Html {
  const figures = figuresOf(batch);
  // Times in the year of the brew date, which heads the page, go without their year.
  const brewDate = figures.brewDate ?? undefined;
  const gravity = gravityTable(batch, display, brewDate);
  return html`<article>
    ${heading(batch, figures, display)} ${figureStrip(figures, display, today)}
    <div class="row">
      <section class="steps">${brewDay(batch, display, brewDate)}</section>
      <section>${curve(batch, display)} ${packagingDocket(batch, display)}</section>
    </div>
    ${gravity.section} ${afterwords(batch, display, FEWEST_NOTE_LINES + MOST_ROWS - gravity.lines)}
    <div class="blank">${BLANK_LINES}</div>
    <footer><span>Batch Log</span><span>As of ${display.day(today)}</span></footer>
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
        ${STYLE}
      </head>
      <body>
        ${batches.map((batch) => page(batch, display, today))}
      </body>
    </html>`.markup;
}
