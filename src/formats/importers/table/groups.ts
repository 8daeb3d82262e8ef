import type { Progress } from '@/domain/progress';
import { folded } from '@/domain/text';

import { eachPaced } from '../../pace';
import { UNNAMED } from '../draft';
import type { Inquiry } from '../inquiry';

import type { Cells } from './cells';
import { GRAVITY_FIELDS } from './fields';
import { brewsAmong, type Entry, entryOf, isNewestFirst } from './readings';
import type { Row, Table } from './tables';

/** The rows of one batch in one table. */
export interface Group {
  name: string;
  /** What another table may know the batch by: its number, then its name. */
  keys: string[];
  rows: Row[];
  entries: Entry[];
  cells: Cells;
  isOurs: boolean;
}

/** A year or a footnote on a line of its own. */
const CAPTION = /^((19|20)\d\d$|[#*]\s|\*|```)/;

/**
 * Whether a separator inside a value has pushed the row's cells into the wrong columns, as an
 * unquoted "1,050" does. Extra cells after a last column of notes are only more of the note.
 */
function isShifted({ cells: texts }: Row, { width }: Table, { columns }: Cells): boolean {
  const isSplitGravity = columns.some(
    ({ field, index }) =>
      GRAVITY_FIELDS.includes(field) &&
      /^[01]$/.test(texts[index] ?? '') &&
      /^(0|99|1[0-9])\d{1,3}$/.test(texts[index + 1] ?? '') &&
      (texts[index + 1]?.length ?? 0) > 2,
  );
  const spills = texts.length > width && texts.slice(width).some(Boolean);
  const endsInNotes =
    columns[width - 1]?.fields.has('notes') && !/^[\d.]+$/.test(texts[width - 1] ?? '');
  return isSplitGravity || (spills && !endsInNotes);
}

/** Gathers a table's rows into batches: one for each row, or one for each run of readings. */
export async function groupsOf(
  table: Table,
  cells: Cells,
  inquiry: Inquiry,
  progress: Progress,
): Promise<Group[]> {
  const { isOurs } = table;
  const ofReadings = cells.has('sg');
  const groups = new Map<string, Group>();
  let previous = { sheet: '', name: '', number: '', brewedOn: '' };

  await eachPaced(table.rows, progress, (given, index) => {
    const row = table.isText && isShifted(given, table, cells) ? unshifted(given) : given;
    if (!row) return;
    const text = (field: Parameters<Cells['text']>[0]): string => cells.text(field, [row]);
    let own = {
      sheet: row.sheet,
      name: text('name'),
      number: text('number'),
      brewedOn: text('brewedOn'),
    };
    const filled = row.cells.filter(Boolean);
    if (!isOurs && row === given && filled.length === 1 && CAPTION.test(filled[0] ?? '')) return;

    const isNamed = Boolean(own.name || own.number);
    const hasLabels = cells.has(ofReadings ? 'takenAt' : 'name');
    if (!isNamed && hasLabels && !own.brewedOn && !text('takenAt')) {
      return inquiry.report(row.place, 'Left out: it has no name and no date.');
    }
    // A name that is written once, or merged over its rows, holds for the rows below.
    if (ofReadings && previous.sheet === row.sheet && (!isNamed || own.name === previous.name)) {
      const { name, number, brewedOn } = previous;
      own = {
        sheet: row.sheet,
        name: own.name || (own.number ? '' : name),
        number: own.number || number,
        brewedOn: own.brewedOn || brewedOn,
      };
    }
    previous = own;

    const fallback = own.number ? `Batch ${own.number}` : ofReadings ? row.sheet : UNNAMED;
    const name = own.name.trim() ? own.name : fallback;
    const identity =
      isOurs && own.number ? own.number : `${name.toLowerCase()}\n${own.number}\n${own.brewedOn}`;
    const key = ofReadings ? identity : String(index);
    let group = groups.get(key);
    if (!group) {
      const keys = [own.number && `#${own.number}`, !isOurs && `=${folded(name)}`].flatMap(
        (one) => one || [],
      );
      group = { name, keys, rows: [], entries: [], cells, isOurs };
      groups.set(key, group);
    }
    group.rows.push(row);
    if (ofReadings) group.entries.push(entryOf(row, cells, inquiry));
  });

  /** A shifted row gives no reading. Its batch is kept, with the whole row as a note. */
  function unshifted(row: Row): Row | undefined {
    const reason =
      'A separator inside a value has split it over two cells. Put quotation marks around that value, or save the file as .xlsx.';
    inquiry.report(row.place, reason);
    if (ofReadings) return undefined;
    const name = cells.text('name', [row]) || UNNAMED;
    return {
      ...row,
      cells: cells.columns.map(({ field }) => (field === 'name' ? name : '')),
      unread: row.cells.join(', '),
    };
  }

  const all = [...groups.values()];
  if (!ofReadings || isOurs) return all;
  const isBackwards = isNewestFirst(all.map(({ entries }) => entries));
  // Without a name column the file is one log, however long its gaps.
  const brewsOf = cells.has('name') ? brewsAmong : (entries: Entry[]) => [entries];
  return all.flatMap((group) =>
    brewsOf(isBackwards ? group.entries.reverse() : group.entries).map((entries) => ({
      ...group,
      entries,
      rows: entries.map(({ row }) => row),
    })),
  );
}
