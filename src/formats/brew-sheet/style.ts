import { html } from '../page/html';

// Lengths are in millimetres. The page is a little short of A4, so that no print engine's rounding
// starts a second one.
export const PAGE = { width: 182, height: 272, footer: 6 };
export const INK = '#261d14';

/** A size of type, and the height of a line of it. */
export interface Type {
  size: number;
  leading: number;
}

export const BODY: Type = { size: 2.9, leading: 3.9 };
/** For a page that would otherwise have to leave something out. */
export const COMPACT: Type = { size: 2.55, leading: 3.2 };

// Kerning and ligatures are off, since text is measured a letter at a time.
// prettier-ignore
export const STYLE = html`<style>
  @page { size: A4; margin: 0 }
  * { box-sizing: border-box; margin: 0; padding: 0 }
  body {
    font: ${BODY.size}mm/${BODY.leading}mm 'IBM Plex Sans', sans-serif; color: ${INK}; background: #fff;
    font-variant-numeric: lining-nums tabular-nums; font-kerning: none; font-variant-ligatures: none;
    -webkit-text-size-adjust: none; text-rendering: geometricPrecision;
    -webkit-print-color-adjust: exact; print-color-adjust: exact;
  }
  article {
    width: 210mm; height: ${PAGE.height + 22}mm; margin: 0 auto; padding: 12mm 14mm 10mm;
    display: flex; flex-direction: column;
  }
  article + article { break-before: page }
  article > * { flex: none }
  b, h1, h2, dt, .eyebrow, .titles, .figures dd { font-weight: 600 }
  h1, h2, .figures dd { font-family: 'Zilla Slab', serif }
  small, .quiet, dt, .eyebrow, .titles, footer { color: #66594a }
  small, dt, .eyebrow, footer { font-size: 2.4mm }
  dt, .eyebrow { text-transform: uppercase }
  .row { display: flex }
  .apart { display: flex; justify-content: space-between; align-items: baseline; white-space: nowrap }
  .cell { flex: none; white-space: nowrap }
  .cell > span { display: inline-block; transform-origin: 0 0 }
  .right { display: flex; justify-content: flex-end }
  .right > span { transform-origin: 100% 0 }
  .text {
    display: -webkit-box; -webkit-box-orient: vertical; overflow: hidden;
    white-space: pre-line; overflow-wrap: anywhere;
  }
  .row > .text { flex: 1; min-width: 0 }
  .ruled { padding-top: 0.3mm; border-bottom: 0.15mm solid #ddd2bd }

  header { display: flex; justify-content: space-between; border-top: 1.6mm solid; padding-top: 2mm }
  header > svg { width: 18mm; height: 27mm; margin-top: 0.5mm; overflow: visible }
  h1 { height: 11.5mm; display: flex; align-items: center }
  .style { font-size: 3.7mm; line-height: 5mm; height: 5mm; white-space: nowrap }
  header dl { margin-top: 1.5mm }
  .figures { background: #f6f0e4; border-radius: 2mm; padding: 2.2mm 0 1.4mm; text-align: center }
  .figures > div { flex: 1; white-space: nowrap }
  .figures > div + div { border-left: 0.2mm solid #ddd2bd }
  .figures dd { font-size: 7.5mm; line-height: 9mm }
  .figures small { text-transform: none; font-weight: 400 }

  h2 { font-size: 3.9mm; line-height: 4.6mm; padding-top: 3mm; border-bottom: 0.3mm solid }
  h2 small { font-family: 'IBM Plex Sans', sans-serif; font-weight: 400; line-height: 1 }
  .mark { color: #844e00; font-weight: 600 }
  .curve { display: block; width: 100%; font-size: 24px; fill: #66594a }
  .blank { flex: 1; min-height: 0; overflow: hidden }
  .blank div { height: 8mm; border-bottom: 0.15mm solid #ddd2bd }
  footer { height: ${PAGE.footer}mm; padding-top: 2mm }
</style>`;
