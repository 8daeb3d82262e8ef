import type { Batch, Entry, Reading } from '@/domain/batch';
import type { Display } from '@/domain/display';
import { EVENT_NAMES } from '@/domain/events';
import type { JournalLine } from '@/domain/journal';
import { symbolOf } from '@/domain/units';
import { counted, listed } from '@/domain/words';

import { type Content, html } from '../page/html';

import { below, beside, type Block, cell, heading, picture } from './blocks';
import { type Band, columnWidth, inColumns } from './columns';
import { type Page, someOf } from './page';
import type { Sample } from './sample';
import { BODY, type Type } from './style';

type Cells = Record<'when' | 'day' | 'gravity' | 'mark' | 'change' | 'temp', number>;

/** For one, two and three columns: the type, and the width of each cell. */
const LAYOUTS: { type: Type; widths: Cells }[] = [
  { type: BODY, widths: { when: 34, day: 8, gravity: 14, mark: 8, change: 13, temp: 17 } },
  {
    type: { size: 2.7, leading: 3.4 },
    widths: { when: 32, day: 7, gravity: 13, mark: 7, change: 12, temp: 16 },
  },
  {
    type: { size: 2.3, leading: 2.8 },
    widths: { when: 25, day: 0, gravity: 8, mark: 5, change: 9, temp: 11 },
  },
];
const NOTE_GAP = 5;
const NOTE_INDENT = 3;

function readingText(reading: Reading, display: Display): string {
  const added = reading.addition && listed(', ', EVENT_NAMES.added, display.dilution(reading));
  return listed(' · ', added, display.correction(reading), reading.note);
}

function entryText({ event, ph, note }: Entry, display: Display): string {
  return listed(' · ', event && EVENT_NAMES[event], ph != null && `pH ${display.number(ph)}`, note);
}

export function ledgerHeading(batch: Batch, sample: Sample): Block {
  const { readings, entries, notesLeftOut } = sample;
  const [allReadings, allEntries] = [batch.readings.length, batch.journal?.length ?? 0];
  const remark = listed(
    ' ',
    readings < allReadings && 'An even sample. Changes are from the reading above.',
    notesLeftOut > 0 && `No room for ${counted(notesLeftOut, 'reading note')}.`,
    listed(
      ', ',
      someOf(readings, allReadings, 'reading'),
      allEntries > 0 && someOf(entries, allEntries, 'journal entry'),
    ),
  );
  return heading('Gravity', remark);
}

/** Readings and entries in so many columns. In one, a note is beside its row; in more, below it. */
export function ledgerIn(count: number, { lines, og, fg }: Sample, context: Page): Band {
  const { display, brewDate, setterIn } = context;
  const { type, widths } = LAYOUTS[count - 1]!;
  const set = setterIn(type);
  const { size } = type;
  const cellsWidth = Object.values(widths).reduce((sum, width) => sum + width, NOTE_GAP);
  const row = (texts: Partial<Record<keyof Cells, string | number | null>>): Content => [
    cell(texts.when, widths.when, { size }),
    widths.day > 0 && cell(texts.day, widths.day, { size, look: 'quiet right' }),
    cell(texts.gravity, widths.gravity, { size, face: 'bold', look: 'right' }),
    cell(texts.mark, widths.mark, { size, look: 'mark right' }),
    cell(texts.change, widths.change, { size, look: 'right' }),
    cell(texts.temp, widths.temp, { size, look: 'right' }),
    count === 1 && cell('', NOTE_GAP),
  ];

  function blockOf({ reading, entry, day }: JournalLine, previous?: Reading): Block {
    const record = reading ?? entry;
    const cells = (): Content =>
      row({
        when: display.when(record.takenAt, brewDate),
        day,
        temp: display.temperature(record),
        ...(reading && {
          gravity: display.gravityNumber(reading),
          mark: reading === og ? 'OG' : reading === fg ? 'FG' : null,
          change: display.change(previous, reading),
        }),
      });
    const text = reading ? readingText(reading, display) : entryText(entry, display);
    return count === 1
      ? beside(cells, cellsWidth, set(text, columnWidth(1) - cellsWidth))
      : below([cells], NOTE_INDENT, set(text, columnWidth(count) - NOTE_INDENT));
  }

  const gravity = symbolOf(display.settings.gravityUnit);
  const titles = picture(type.leading + 0.4, () => {
    const cells = row({ when: 'Taken', day: 'Day', gravity, change: 'Change', temp: 'Temp.' });
    return html`<div class="row titles">${cells}${count === 1 && 'Note'}</div>`;
  });

  let previous: Reading | undefined;
  const groups = lines.map((line) => {
    const block = blockOf(line, previous);
    previous = line.reading ?? previous;
    return [block];
  });
  return inColumns(groups, count, type, titles);
}
