import { html } from '../page/html';

// Every block has a greatest height, and together they fit the page. The page
// is a little short of A4, so that no print engine's rounding starts a second one.
// prettier-ignore
export const STYLE = html`<style>
  @page { size: A4; margin: 0 }
  * { box-sizing: border-box; margin: 0; padding: 0 }
  body {
    font: 8.5pt/4.2mm 'Helvetica Neue', Roboto, Arial, sans-serif; color: #261d14; background: #fff;
    font-variant-numeric: tabular-nums; -webkit-text-size-adjust: none; text-rendering: geometricPrecision;
    -webkit-print-color-adjust: exact; print-color-adjust: exact;
  }
  article {
    width: 210mm; height: 294mm; margin: 0 auto; padding: 12mm 14mm 10mm;
    display: flex; flex-direction: column; gap: 4mm;
  }
  article + article { break-before: page }
  article > * { flex: none }
  h1, .figures dd { font-family: Rockwell, 'Noto Serif', serif; font-weight: 700 }
  h1 { font-size: 26pt; line-height: 12mm }
  h1.long { font-size: 13pt; line-height: 6mm }
  h2, dt, .eyebrow { font-size: 7pt; font-weight: 700; text-transform: uppercase; color: #6b5c4a }
  h2 { color: #261d14; border-bottom: 0.3mm solid; padding-bottom: 0.7mm; margin-bottom: 0.8mm }
  h2, .eyebrow, footer { display: flex; justify-content: space-between }
  h2 small { font-size: 7pt; font-weight: 400; text-transform: none; color: #6b5c4a }
  header { border-top: 1.4mm solid #e9a126; padding-top: 1.6mm }
  .style { font-size: 10.5pt; line-height: 5mm }
  .clamp {
    display: -webkit-box; -webkit-box-orient: vertical; overflow: hidden;
    white-space: pre-line; overflow-wrap: anywhere;
  }
  .quiet, footer { color: #6b5c4a }
  .small, footer { font-size: 7pt }
  .row { display: flex; gap: 7mm }
  .row > * { flex: 1; min-width: 0 }
  dd, td, th { white-space: nowrap; overflow: hidden; text-overflow: ellipsis }
  dl.row { gap: 3mm; margin-top: 1.5mm }
  dl.figures { margin: 0; background: #f6f0e4; border-radius: 2mm; padding: 2.4mm 0; gap: 0; text-align: center }
  .figures > div + div { border-left: 0.2mm solid #d9ccb6 }
  .figures dd { font-size: 19pt; line-height: 9mm }
  .figures small { text-transform: none; font-size: inherit; font-weight: 400 }
  .steps { display: flex; flex-direction: column }
  .step { display: flex; flex: auto; gap: 2mm; padding: 0.5mm 0; border-bottom: 0.2mm solid #e4dac8 }
  .step b { width: 13mm; flex: none }
  .step > div { flex: 1; min-width: 0 }
  .step p { display: flex; justify-content: space-between; white-space: nowrap }
  .step .clamp { font-size: 7.5pt; line-height: 3.5mm; color: #6b5c4a }
  svg { display: block; width: 100%; height: 42mm; font-size: 2.5px; fill: #6b5c4a }
  svg ~ h2 { margin-top: 2mm }
  table { width: 100%; border-collapse: collapse; table-layout: fixed; line-height: 3.9mm }
  th { font-size: 6.5pt; color: #6b5c4a }
  th, td { text-align: right; vertical-align: top; padding-left: 0.8mm }
  tbody tr:nth-child(odd) { background: #f9f5ec }
  .when, .note { text-align: left }
  .note { padding-left: 3mm }
  td.mark { font-size: 6.5pt; font-weight: 700; color: #8a5300; text-align: left }
  th.when { width: 42mm } th.gravity { width: 14mm } th.mark { width: 8mm }
  th.change { width: 13mm } th.temp { width: 17mm }
  .columns-2, .columns-3 { gap: 3mm; align-items: flex-start; font-size: 6.5pt }
  .columns-3 { gap: 2.5mm; font-size: 6.3pt }
  .columns-2 th.when { width: 27mm } .columns-3 th.when { width: auto }
  .columns-2 th.gravity, .columns-3 th.gravity { width: 8mm }
  .columns-2 th.mark, .columns-3 th.mark { width: 4.8mm }
  .columns-2 th.change, .columns-3 th.change { width: 9.6mm }
  .columns-2 th.temp, .columns-3 th.temp { width: 10mm }
  .afterwords { line-height: 3.9mm }
  .blank { flex: 1; min-height: 0; overflow: hidden; margin: -4mm 0 0 }
  .blank div { height: 8mm; border-bottom: 0.2mm solid #e4dac8 }
</style>`;
