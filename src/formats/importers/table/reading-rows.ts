import type { Progress } from '@/domain/progress';

import { eachPaced } from '../../pace';
import type { Inquiry } from '../inquiry';
import { settleRises } from '../review/rises';

import type { Cells } from './cells';
import { cellIn } from './column';
import {
  type Group,
  isStray,
  type Label,
  LABEL_FIELDS,
  labelOf,
  NAMESAKES_IN_PROGRESS,
  newGroup,
  SHIFTED,
  STRAY,
} from './groups';
import { isNewestFirst, type LedgerRow, ledgerRowReader, settleRepeatedHour } from './readings';
import { placeOf, type Row } from './rows';
import type { Table } from './tables';

/** Whether two rows can be of one batch. A blank cell contradicts nothing. */
function canBeOneBatch(one: Label, other: Label, isOurs: boolean): boolean {
  return LABEL_FIELDS.every(
    (field) =>
      !one[field] ||
      !other[field] ||
      one[field].toLowerCase() === other[field].toLowerCase() ||
      // Our ids say it all.
      (isOurs && field === 'name'),
  );
}

/** What a later row may call the batch by, the surest first. */
function callsOf({ frame, name, number }: Label): string[] {
  const calls = [number && `#${number}`, name && `=${name.toLowerCase()}`].filter(Boolean);
  return calls.length > 0 ? calls : [`=${frame.name.toLowerCase()}`];
}

/** Parts the rows under one name into a group for each time that it was brewed. */
function brewsIn(group: Group, inquiry: Inquiry): Group[] {
  const readings = group.lines.flatMap(({ reading }) => reading ?? []);
  const brewOf = settleRises(readings, group, inquiry);
  if (brewOf.size === 0) return [group];
  const brews: LedgerRow[][] = [];
  let brew = 0;
  for (const line of group.lines) {
    if (line.reading) brew = brewOf.get(line.reading) ?? brew;
    (brews[brew] ??= []).push(line);
  }
  return brews.map((lines) => ({ ...group, lines }));
}

/** Gathers a table of readings into a batch for each run of them. */
export async function readingRows(
  { rows, isOurs }: Table,
  cells: Cells,
  inquiry: Inquiry,
  progress: Progress,
): Promise<Group[]> {
  const groups: Group[] = [];
  // The latest first.
  const called = new Map<string, [Label, Group][]>();
  const groupFor = (label: Label): Group => {
    const calls = callsOf(label);
    const known = called.get(calls[0]!)?.find(([other]) => canBeOneBatch(label, other, isOurs));
    if (known) return known[1];
    const group = newGroup(label, cells, isOurs);
    inquiry.makeRoom(1, 0);
    groups.push(group);
    for (const call of calls)
      called.set(call, [
        [label, group],
        ...(called.get(call)?.slice(0, NAMESAKES_IN_PROGRESS) ?? []),
      ]);
    return group;
  };

  const labelled = LABEL_FIELDS.filter((field) => cells.has(field));
  // What is written once, or merged over a batch's rows, holds for the rows below.
  const continues = (row: Row, label: Label): boolean =>
    row.frame === label.frame &&
    labelled.every((field) => {
      const text = cellIn(row, cells.columnOf(field));
      return text === label[field] || (!text && !isOurs);
    });
  const lineOf = ledgerRowReader(cells, isOurs);
  let above: Row | undefined;
  let current: { label: Label; group: Group } | undefined;
  await eachPaced(rows, progress, (given) => {
    if (given.isShifted) return inquiry.report(placeOf(given), SHIFTED);
    const same = current && continues(given, current.label) ? current : undefined;
    // A date is written once for the times of that day.
    const lacksDate = cells.text('timeOfDay', given) && !cells.text('takenAt', given);
    const row = lacksDate && same && above ? cells.borrowed('takenAt', given, above) : given;
    if (!cells.text('takenAt', row) && isStray(row, cells))
      return inquiry.report(placeOf(row), STRAY);
    above = row;
    if (!same) {
      const label = labelOf(row, cells);
      current = { label, group: groupFor(label) };
    }
    const line = lineOf(row);
    const { reading, entry } = line;
    // Our own notes were in a log already, which may have grown past the limit since its imports.
    const letters = isOurs ? 0 : 2 * ((reading ?? entry)?.note?.length ?? 0);
    inquiry.makeRoom(0, reading && entry ? 2 : 1, letters);
    current?.group.lines.push(line);
  });

  const isBackwards = !isOurs && isNewestFirst(groups.map(({ lines }) => lines));
  return groups
    .flatMap((group) => {
      if (isOurs) return group;
      if (isBackwards) group.lines.reverse();
      if (!cells.hasInstants()) settleRepeatedHour(group.lines);
      return brewsIn(group, inquiry);
    })
    .map((group) => ({ ...group, rows: group.lines.map(({ row }) => row) }));
}
