import type { Reading } from '@/domain/batch';
import type { Gravity } from '@/domain/gravity';
import { strengthOf } from '@/domain/strength';
import type { Day, Moment } from '@/domain/time';

import { addGravity, doubtOfBeerSmith, setTarget } from '../draft';
import type { Inquiry } from '../inquiry';
import type { Draft } from '../types';
import { quantityIn } from '../values/numbers';
import { quoted, Unreadable } from '../values/parser';
import { parseStage } from '../values/words';

import type { Cells } from './cells';
import { cellIn } from './column';
import type { Group } from './groups';

type Marker = 'og' | 'fg';

function isBeerSmiths({ columns }: Cells): boolean {
  const titled = (pattern: RegExp): boolean => columns.some(({ title }) => pattern.test(title));
  return titled(/^measured[ _]?[of]g\b/i) && titled(/^meas(?!ured)/i);
}

/** With no date to show that it was brewed, a status that we do not know may say that it was not. */
function doubtOfStatus({ brewedOn, packaging }: Draft, { cells, rows }: Group): string | undefined {
  const status = cells.text('stage', rows);
  const isOpen = status && !brewedOn && !packaging && !cells.has('sg');
  return isOpen && parseStage(status) instanceof Unreadable
    ? `Its status, ${quoted(status)}, does not say that it was brewed`
    : undefined;
}

/** The FG's own column of dates, or the date of a row of readings that holds only this gravity. */
function dateOf(role: Marker, { cells, rows }: Group, notes: string[]): Moment | Day | undefined {
  const given = role === 'fg' ? cells.fgTakenOn(rows, notes) : undefined;
  const [row, another] = rows.filter((one) => cells.text(role, one));
  if (given || !row || another || cells.text('sg', row)) return given;
  if (role === 'fg' && cells.text('og', row)) return undefined;
  if (cells.has('sg')) return cells.when('takenAt', row);
  const isOwnRow = row !== rows[0] && !cells.columnOf('brewedOn')?.fields.has('brewedOn');
  return isOwnRow ? cells.dayIfAny('brewedOn', row) : undefined;
}

/** Marks the reading that has this gravity. False if there is none, and it must be added. */
function markReading({ readings, notes }: Draft, role: Marker, { sg }: Gravity): boolean {
  const marked = readings.find((reading) => reading.role === role);
  if (marked && marked.sg !== sg) notes.push(`${role.toUpperCase()}: ${sg.toFixed(3)}`);
  const equal = readings.filter((reading) => reading.sg === sg && reading.role === 'none');
  const reading = marked ?? equal.at(role === 'og' ? 0 : -1);
  if (reading) reading.role = role;
  return reading !== undefined;
}

/** The OG and FG of a batch that is still to be brewed can only be what its brewer hopes for. */
function addPlans(draft: Draft, { cells, rows }: Group, inquiry: Inquiry): void {
  const [og, fg] = [cells.labelled('og', rows), cells.labelled('fg', rows)];
  if (og.length + fg.length === 0) return;
  inquiry.remark(quoted(draft.name), 'It is not brewed yet, so its OG and FG are no readings.');
  if (draft.targetOg) draft.notes.push(...og);
  else setTarget(draft, cells.og(rows, draft.notes));
  draft.notes.push(...fg);
}

/** Our CSV has no column for additions, so only its ABV shows that there were any. */
function checkOwnAbv({ name, readings }: Draft, { cells, rows }: Group, inquiry: Inquiry): void {
  const column = cells.columns.find(({ subject }) => subject === 'abv');
  const given = rows[0] && quantityIn(cellIn(rows[0], column))?.value;
  const [og, fg] = ['og', 'fg'].map((marker) => readings.find(({ role }) => role === marker));
  if (given === undefined || !og || !fg) return;
  // Nearly all agree, and exact arithmetic is slow.
  if (Math.abs((og.sg - fg.sg) * 131.25 - given) < 0.06) return;
  const { abv } = strengthOf([], og as Reading, fg as Reading);
  if (!abv) return;
  const reason = `The file gives ${given}% and its readings give ${abv}%. A CSV does not hold additions: mark them on the Gravity tab, or import the workbook.`;
  inquiry.remark(quoted(name), reason, 'abv');
}

/** Reads a table's OG and FG columns into a batch that already has its other readings. */
export function addMarkers(draft: Draft, group: Group, inquiry: Inquiry): void {
  const { cells, rows, isOurs } = group;
  const isToCome = draft.provenance.isPlanned || (draft.brewedOn ?? '') > inquiry.today;
  if (isToCome && !isOurs && !draft.packaging && draft.readings.length === 0)
    return addPlans(draft, group, inquiry);

  // Our own file has no OG where the first reading was a late one from a refractometer.
  const lacksOg = isOurs && cells.has('og') && !cells.text('og', rows);
  if (lacksOg && draft.readings[0]?.role === 'none') {
    const reason = 'The file gives no OG, so the first reading will count as it. Add the true OG.';
    inquiry.report(quoted(draft.name), reason);
  }
  for (const role of ['og', 'fg'] as const) {
    const gravity = cells[role === 'og' && isOurs ? 'anyOg' : role](rows, draft.notes);
    if (!gravity && role === 'fg') draft.notes.push(...cells.labelled('fgTakenOn', rows));
    if (!gravity || markReading(draft, role, gravity)) continue;
    const doubt = isBeerSmiths(cells)
      ? doubtOfBeerSmith(role, gravity)
      : doubtOfStatus(draft, group);
    addGravity(draft, role, { ...gravity, takenAt: dateOf(role, group, draft.notes) }, doubt);
  }
  if (isOurs && cells.has('sg')) checkOwnAbv(draft, group, inquiry);
}
