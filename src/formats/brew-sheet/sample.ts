import type { Batch, Reading } from '@/domain/batch';
import { type JournalLine, journalOf } from '@/domain/journal';
import { fgReadingOf, ogReadingOf } from '@/domain/ledger';

/** The lines of the journal that the page has room for, and what they leave out. */
export interface Sample {
  lines: JournalLine[];
  og: Reading | undefined;
  fg: Reading | undefined;
  readings: number;
  entries: number;
  notesLeftOut: number;
}

/** So many of the items, evenly apart. */
function evenly<Item>(items: Item[], count: number): Item[] {
  if (items.length <= count) return items;
  return Array.from(
    { length: count },
    (_, at) => items[Math.floor(((at + 0.5) * items.length) / count)]!,
  );
}

/** Those that say something come first, unless they would leave the others under half the room. */
function chosen([telling, plain]: [number[], number[]], room: number): number[] {
  const first = evenly(telling, Math.max(Math.ceil(room / 2), room - plain.length));
  return [...first, ...evenly(plain, room - first.length)];
}

/** Gives the sample of a size. OG, FG, the first reading and the last are in every one. */
export function samplerOf(batch: Batch): (readings: number, entries: number) => Sample {
  const journal = journalOf(batch);
  const ends = [journal.find((line) => line.reading), journal.findLast((line) => line.reading)];
  const [og, fg] = [ogReadingOf(batch), fgReadingOf(batch)];
  const always = [og, fg, ...ends.map((line) => line?.reading)];

  // Places in the journal.
  const kept: number[] = [];
  const readings: [number[], number[]] = [[], []];
  const entries: [number[], number[]] = [[], []];
  journal.forEach(({ reading, entry }, at) => {
    if (entry) entries[entry.event || entry.note ? 0 : 1].push(at);
    else if (always.includes(reading)) kept.push(at);
    else readings[reading.note || reading.addition ? 0 : 1].push(at);
  });
  const notesIn = (lines: JournalLine[]): number =>
    lines.filter(({ reading }) => reading?.note).length;
  const notes = notesIn(journal);

  return (mostReadings, mostEntries) => {
    const ofReadings = [...kept, ...chosen(readings, mostReadings - kept.length)];
    const ofEntries = chosen(entries, mostEntries);
    const lines = [...ofReadings, ...ofEntries].sort((a, b) => a - b).map((at) => journal[at]!);
    return {
      lines,
      og,
      fg,
      readings: ofReadings.length,
      entries: ofEntries.length,
      notesLeftOut: notes - notesIn(lines),
    };
  };
}
