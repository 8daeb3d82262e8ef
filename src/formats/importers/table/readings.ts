import { remembered } from '@/domain/remembered';
import { addDays, type Day, instantOf } from '@/domain/time';

import { stepIn } from '../draft';
import type { Draft, DraftReading, DraftRecord } from '../types';
import { afterClocksWentBack } from '../values/dates';
import { type Marker, markerIn, markerNamed } from '../values/words';

import type { Cells } from './cells';
import { cellIn } from './column';
import { DAY_TITLES } from './fields';
import { headingOf } from './heading';
import { noteIn } from './notes';
import type { Row } from './rows';

/** What one row of a table of readings gives. */
export interface LedgerRow {
  row: Row;
  reading?: DraftReading;
  /** All of a row that has no reading, and else its pH. */
  entry?: DraftRecord<'journal'>;
  preBoil?: DraftReading;
}

/** Reads the rows of one table of readings. */
export function ledgerRowReader(cells: Cells, isOurs: boolean): (row: Row) => LedgerRow {
  const noteColumns = cells.columns.filter(({ field }) => field === 'note');
  const markerOf = remembered((text: string): Marker | 'estimate' | null => {
    const isEstimate = text !== '' && headingOf(text).qualifier === 'estimate';
    return markerNamed(text) ?? (isEstimate ? 'estimate' : null);
  });
  const markerInNote = remembered((note: string) => markerIn(note) ?? null);

  return (row) => {
    const notes: string[] = [];
    for (let at = 0; at < noteColumns.length; at++) {
      const text = noteIn(row, noteColumns[at]!);
      if (text) notes.push(text);
    }
    const kind = cells.text('role', row);
    const marker = markerOf(kind) ?? (isOurs || !notes[0] ? null : markerInNote(notes.join('\n')));
    const isRole = marker === null || marker === 'none' || marker === 'og' || marker === 'fg';
    if (kind && !(isRole && markerOf(kind))) notes.push(kind);
    const isReading = isRole || marker === 'preBoil';
    if (!isReading) notes.push(...cells.labelled('sg', row));
    const gravity = isReading ? cells.sg(row) : undefined;
    // Beside a gravity that is out of range, a logger's temperature is not the beer's either.
    if (!gravity && notes.length === 0 && cells.text('sg', row)) return { row };

    const takenAt = cells.when('takenAt', row, notes) ?? null;
    const temperature = cells.temperature(row, notes);
    const ph = cells.ph(row, notes);
    const tempC = temperature?.stored;
    const tempTyped = temperature?.typed;
    const note = notes.length > 0 ? notes.join('\n') : undefined;
    if (!gravity) {
      const isBlank = (note ?? tempC ?? ph) === undefined;
      return { row, entry: isBlank ? undefined : { takenAt, note, tempC, tempTyped, ph } };
    }
    const { sg, sgTyped } = gravity;
    const role = marker === 'og' || marker === 'fg' ? marker : 'none';
    const reading = {
      takenAt,
      sg,
      sgTyped,
      tempC,
      tempTyped,
      note,
      role,
      row: row.number,
    } as const;
    const entry = ph === undefined ? undefined : { takenAt, ph };
    return marker === 'preBoil' ? { row, entry, preBoil: reading } : { row, reading, entry };
  };
}

const whenOf = ({ reading, entry }: LedgerRow): string | null | undefined =>
  (reading ?? entry)?.takenAt;

/** Readings on one date keep their entry order, so a file that runs backwards is turned round. */
export function isNewestFirst(groups: LedgerRow[][]): boolean {
  let direction = 0;
  for (const lines of groups) {
    const [first, last] = [lines.find(whenOf), lines.findLast(whenOf)];
    if (first && last) direction += Math.sign(instantOf(whenOf(last)!) - instantOf(whenOf(first)!));
  }
  return direction < 0;
}

/** Puts the rows of an hour that came twice on the right side of the change of clocks. */
export function settleRepeatedHour(lines: LedgerRow[]): void {
  let previous = '';
  for (const line of lines) {
    const when = whenOf(line);
    if (!when) continue;
    previous = afterClocksWentBack(when, previous);
    if (previous === when) continue;
    for (const record of [line.reading, line.entry]) if (record) record.takenAt = previous;
  }
}

/** Dates the rows of a table that only counts days, where its count starts at 0 on the brew date. */
export function dateByDayCount(lines: LedgerRow[], { columns }: Cells, brewedOn: Day): void {
  const days = columns.find(
    ({ field, subject }) => field === 'note' && DAY_TITLES.includes(subject),
  );
  for (const { row, reading, entry } of days?.values.includes('0') ? lines : []) {
    const count = cellIn(row, days);
    for (const record of /^\d{1,4}$/.test(count) ? [reading, entry] : [])
      if (record) record.takenAt ??= addDays(brewedOn, Number(count));
  }
}

export function addLedgerRows(draft: Draft, lines: LedgerRow[]): void {
  for (const { reading, entry, preBoil } of lines) {
    if (reading) draft.readings.push(reading);
    const isPlainNote = entry && !entry.takenAt && (entry.tempC ?? entry.ph) === undefined;
    if (isPlainNote) draft.notes.push(entry.note ?? '');
    else if (entry) draft.journal.push(entry);
    if (!preBoil) continue;
    const { sg, sgTyped, tempC, tempTyped, note } = preBoil;
    const boil = stepIn(draft, 'boil');
    if (boil.sg) draft.notes.push(`Pre-boil gravity: ${sg.toFixed(3)}`);
    else Object.assign(boil, { sg, sgTyped, tempC, tempTyped });
    if (note && !markerNamed(note)) draft.notes.push(note);
  }
}
