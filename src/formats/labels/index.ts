import type { Batch } from '@/domain/batch';
import { isKeg, stocksOf } from '@/domain/cellar';
import type { Display } from '@/domain/display';

import { html } from '../page/html';
import { TYPEFACES } from '../page/typefaces';
import type { Paper } from '../paper';

import type { Shape } from './designs';
import { type Label, labelOf } from './label';
import { drawn, type Layout, perSheet, SHAPES, sheet } from './sheet';

export const MOST_LABELS = 1000;
export const DEFAULT_LAYOUT: Layout = { design: 'pour', shape: 'bottle', paper: 'A4' };

const END = '</body></html>';

/** A document that has no script and loads nothing, up to its first sheet. */
function opening(title: string, paper: Paper): string {
  const style = `@page{size:${paper};margin:0}body{margin:0;background:white}
svg{display:block;break-inside:avoid;text-rendering:geometricPrecision}svg+svg{break-before:page}
text{font-family:'IBM Plex Sans',sans-serif;font-variant-numeric:lining-nums;font-kerning:none}
.bold{font-weight:600}.slab{font-family:'Zilla Slab',serif;font-weight:600}
.cut{fill:none;stroke:#999;stroke-width:1}`;
  const head = html`<meta charset="utf-8" /><title>${title}</title>${TYPEFACES}`;
  return `<!doctype html><html lang="en"><head>${head.markup}<style>${style}</style></head><body>`;
}

function* sheets(label: Label, count: number, layout: Layout): Generator<string> {
  const drawing = drawn(label, layout);
  const most = perSheet(layout.shape);
  for (let left = count; left > 0; left -= most) {
    yield sheet(drawing, Math.min(left, most), layout).markup;
  }
}

/** One for each container, and a sheetful for a package that was not counted. A keg has no cap. */
export function labelCountOf(batch: Batch, shape: Shape): number {
  const counts = stocksOf(batch)
    .filter((stock) => shape === 'bottle' || !isKeg(stock))
    .map(({ total }) => total ?? perSheet(shape));
  return Math.min(MOST_LABELS, counts.reduce((sum, count) => sum + count, 0) || perSheet(shape));
}

export function labelSheets(label: Label, count: number, layout: Layout): string {
  const start = opening(`${label.name} labels`, layout.paper);
  return [start, ...sheets(label, count, layout), END].join('');
}

/** One label that fills the width of its page. */
export function closeUp(label: Label, layout: Layout): string {
  const { width, height } = SHAPES[layout.shape];
  const picture = html`<svg viewBox="0 0 ${width} ${height}">${drawn(label, layout)}</svg>`;
  return opening(label.name, layout.paper) + picture.markup + END;
}

export const hasLabels = ({ packaging, stage }: Batch): boolean =>
  !!packaging || stage === 'packaged';

/** The default labels of each packaged batch, as one document in pieces. Each starts a new sheet. */
export function* labelsFor(batches: Batch[], display: Display): Generator<string> {
  yield opening('Labels', DEFAULT_LAYOUT.paper);
  for (const batch of batches.filter(hasLabels)) {
    const label = labelOf(batch, display, display.settings.brewerName);
    yield* sheets(label, labelCountOf(batch, DEFAULT_LAYOUT.shape), DEFAULT_LAYOUT);
  }
  yield END;
}
