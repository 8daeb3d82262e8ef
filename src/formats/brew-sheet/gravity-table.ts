import type { Batch, Reading } from '@/domain/batch';
import type { Display } from '@/domain/display';
import { fgReadingOf, ledgerOf, ogReadingOf } from '@/domain/ledger';
import type { Day } from '@/domain/time';
import { symbolOf } from '@/domain/units';
import { counted } from '@/domain/words';

import { clamped, type Html, html } from '../page/html';

export const MOST_ROWS = 20;
const MOST_COLUMNS = 3;
const MOST_NOTE_LINES = 4;

/** All the readings if they fit. Otherwise OG, FG, the first, the last and an even sample. */
function readingsOnSheet(batch: Batch): Reading[] {
  const ledger = ledgerOf(batch);
  const room = MOST_ROWS * MOST_COLUMNS;
  if (ledger.length <= room) return ledger;
  const kept = new Set([ledger[0], ledger.at(-1), ogReadingOf(batch), fgReadingOf(batch)]);
  kept.delete(undefined);
  const rest = ledger.filter((reading) => !kept.has(reading));
  const places = room - kept.size;
  for (let place = 1; place <= places; place++) {
    kept.add(rest[Math.round((place * (rest.length + 1)) / (places + 1)) - 1]);
  }
  return ledger.filter((reading) => kept.has(reading));
}

/** "12 readings", or "60 of 200 readings". */
function readingCountOnSheet(batch: Batch): string {
  const shown = readingsOnSheet(batch).length;
  const all = counted(batch.readings.length, 'reading');
  return shown < batch.readings.length ? `${shown} of ${all}` : all;
}

function omissions(batch: Batch, shown: Reading[], hasNotes: boolean): string {
  const notes = hasNotes ? 0 : batch.readings.filter(({ note }) => note).length;
  return [
    shown.length < batch.readings.length && 'An even sample. Changes are from the row above.',
    notes > 0 && `No room for ${counted(notes, 'reading note')}.`,
    !hasNotes &&
      shown.some(({ hydrometer, refractometer }) => hydrometer ?? refractometer) &&
      '* Corrected; no room for the raw value.',
  ]
    .filter(Boolean)
    .join(' ');
}

/** The ledger in up to three columns, and how many lines tall that makes it. */
export function gravityTable(
  batch: Batch,
  display: Display,
  brewDate?: Day,
): { section: Html; lines: number } {
  const shown = readingsOnSheet(batch);
  const columns = Math.ceil(shown.length / MOST_ROWS);
  const rows = columns && Math.ceil(shown.length / columns);
  const hasNotes = columns < MOST_COLUMNS;
  const marks = new Map([
    [ogReadingOf(batch), 'OG'],
    [fgReadingOf(batch), 'FG'],
  ]);

  // Notes that need more than a line share the rows that the ledger leaves free.
  const notes = shown.map((reading) =>
    [display.correction(reading), reading.note].filter(Boolean).join(' · '),
  );
  const isLong = (note = ''): boolean => note.length > (columns === 1 ? 50 : 16);
  const longNotes = hasNotes ? notes.filter(isLong).length : 0;
  const extraLines =
    longNotes && Math.min(MOST_NOTE_LINES - 1, Math.floor((MOST_ROWS - rows) / longNotes));

  const entries = shown.map((reading, index) => {
    const correction = display.correction(reading);
    const note = clamped(notes[index], isLong(notes[index]) ? 1 + extraLines : 1);
    return html`<tr>
      <td class="when">${display.when(reading.takenAt, brewDate)}</td>
      <td><b>${!hasNotes && correction && '*'}${display.gravityNumber(reading)}</b></td>
      <td class="mark">${marks.get(reading)}</td>
      <td>${display.change(shown[index - 1], reading)}</td>
      <td>${display.temperature(reading)}</td>
      ${hasNotes && html`<td class="note">${note}</td>`}
    </tr>`;
  });

  const table = (column: number): Html =>
    html`<table>
      <thead>
        <tr>
          <th class="when">Taken</th>
          <th class="gravity">${symbolOf(display.settings.gravityUnit)}</th>
          <th class="mark"></th>
          <th class="change">Change</th>
          <th class="temp">Temp.</th>
          ${hasNotes && html`<th class="note">Note</th>`}
        </tr>
      </thead>
      <tbody>
        ${entries.slice(column * rows, (column + 1) * rows)}
      </tbody>
    </table>`;

  const tables = Array.from({ length: columns }, (_, column) => table(column));
  const section = html`<section>
    <h2>
      Gravity <small>${omissions(batch, shown, hasNotes)} ${readingCountOnSheet(batch)}</small>
    </h2>
    <div class="row columns-${columns}">
      ${columns ? tables : html`<p class="quiet">No readings yet.</p>`}
    </div>
  </section>`;
  return { section, lines: rows + longNotes * extraLines };
}
