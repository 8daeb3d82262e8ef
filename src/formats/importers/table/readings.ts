import { DAY_MS, instantOf } from '@/domain/time';

import type { Inquiry } from '../inquiry';
import type { DraftReading } from '../types';
import { roleNamed } from '../values/words';

import { notesIn } from './batch-cells';
import type { Cells } from './cells';
import { headingOf } from './heading';
import type { Row } from './rows';

/** A row of a table of readings. One that gives no reading may still have a note to keep. */
export interface LedgerRow {
  row: Row;
  reading?: DraftReading;
  note?: string;
}

const REBREW_GAP_MS = 30 * DAY_MS;
const REBREW_RISE = 0.015;
const START_TOLERANCE = 0.01;

export function ledgerRowOf(row: Row, cells: Cells, inquiry: Inquiry): LedgerRow {
  const rows = [row];
  const notes = notesIn(cells, 'note', rows);
  const marker = cells.text('role', rows);
  const role = roleNamed(marker);
  if (marker && !role) notes.push(marker);
  const isEstimate = marker !== '' && !role && headingOf(marker).qualifier === 'estimate';
  if (isEstimate) notes.push(...cells.labelled('sg', rows));
  const gravity = isEstimate ? undefined : cells.sg(rows);
  if (!gravity) {
    const temperature = cells.labelled('temperature', rows);
    if (!cells.text('sg', rows) && temperature.length > 0) {
      inquiry.report(row.place, 'It has a temperature but no gravity, so it is not a reading.');
    }
    if (notes.length === 0) return { row };
    const when = cells.when('takenAt', row, notes)?.slice(0, 16).replace('T', ' ');
    return { row, note: `${when ? `${when}: ` : ''}${notes.join('\n')}` };
  }
  const takenAt = cells.when('takenAt', row, notes) ?? null;
  const temperature = cells.temperature(rows, notes);

  const [tempC, tempTyped] = [temperature?.stored, temperature?.typed];
  const note = notes.join('\n') || undefined;
  return { row, reading: { takenAt, ...gravity, tempC, tempTyped, note, role: role ?? 'none' } };
}

const timeOf = (entry?: LedgerRow): number =>
  entry?.reading?.takenAt ? instantOf(entry.reading.takenAt) : NaN;

const sgOf = ({ reading }: LedgerRow): number => reading?.sg ?? NaN;

/** Readings on one date keep their entry order, so a file that runs backwards is turned round. */
export function isNewestFirst(groups: LedgerRow[][]): boolean {
  let direction = 0;
  for (const entries of groups) {
    const times = entries.map(timeOf).filter((time) => !Number.isNaN(time));
    direction += Math.sign((times.at(-1) ?? 0) - (times[0] ?? 0));
  }
  return direction < 0;
}

/**
 * A far higher gravity is the same recipe brewed again, after a month of silence or when it is back
 * at the start. Feeding a mead does not take it that far, and a logger's glitch comes within a day.
 */
function isRebrew(entry: LedgerRow, before: LedgerRow, first: LedgerRow): boolean {
  const [sg, last, start] = [sgOf(entry), sgOf(before), sgOf(first)];
  const gap = timeOf(entry) - timeOf(before);
  const isBackAtStart = start - last > REBREW_RISE && sg > start - START_TOLERANCE;
  return sg - last > REBREW_RISE && (gap > REBREW_GAP_MS || (gap >= DAY_MS && isBackAtStart));
}

/** Parts the entries under one name into a list for each time that it was brewed. */
export function brewsAmong(entries: LedgerRow[], inquiry: Inquiry): LedgerRow[][] {
  const dated = entries.filter((entry) => !Number.isNaN(timeOf(entry)));
  dated.sort((a, b) => timeOf(a) - timeOf(b));
  const brewOf = new Map<LedgerRow, number>();
  let count = 0;
  let [first] = dated;
  dated.forEach((entry, at) => {
    const before = dated[at - 1];
    if (before && first && isRebrew(entry, before, first)) {
      inquiry.report(entry.row.place, 'The gravity rises so far that it is read as a new batch.');
      first = entry;
      count++;
    }
    brewOf.set(entry, count);
  });
  const brews = Array.from({ length: count + 1 }, (): LedgerRow[] => []);
  let brew = 0;
  for (const entry of entries) brews[(brew = brewOf.get(entry) ?? brew)]?.push(entry);
  return brews;
}
