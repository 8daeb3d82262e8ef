import { type Day, dayOf, type Moment } from '@/domain/time';

import { type Inquiry, type Parser, Unreadable } from '../inquiry';
import { type DateOrder, offsetIn, timeOfDayIn, whenParser } from '../values/dates';
import {
  gravityParser,
  parseCount,
  temperatureParser,
  volumeParser,
  weightParser,
  wortParser,
} from '../values/numbers';
import { parseContainer, parseMethod, parsePriming, parseStage, yesOrNo } from '../values/words';

import type { Column } from './columns';
import { type Field, GRAVITY_FIELDS } from './fields';
import type { Row } from './rows';
import { gravityUnitOf, temperatureUnitOf, volumeUnitOf } from './units';

/** Reads a field from the first of the rows that fills it in. What it cannot read goes to `notes`. */
type Reader<Value> = (rows: Row[], notes?: string[]) => Value | undefined;

/** A long log repeats a few hundred gravities and temperatures. */
function remembering<Value>(parse: Parser<Value>): Parser<Value> {
  const known = new Map<string, Value | Unreadable>();
  return (text) => {
    const value = known.get(text) ?? parse(text);
    known.set(text, value);
    return value;
  };
}

/** A table's cells by field, each read in the unit or date order that its column was settled in. */
export class Cells {
  private readonly byField: Map<Field, Column>;
  private readonly whenParsers = new Map<string, Parser<Moment | Day>>();

  constructor(
    readonly columns: Column[],
    private readonly inquiry: Inquiry,
    private readonly orderOf: (column: Column) => DateOrder,
  ) {
    this.byField = new Map(columns.map((column) => [column.field, column]));
  }

  has(field: Field): boolean {
    return this.byField.has(field);
  }

  text(field: Field, rows: Row[]): string {
    const column = this.byField.get(field);
    return column ? textOf(column, rows) : '';
  }

  /** The row, with a field as another row has it. */
  borrowed(field: Field, row: Row, from: Row): Row {
    const cells = [...row.cells];
    const column = this.byField.get(field);
    if (column) cells[column.index] = textOf(column, [from]);
    return { ...row, cells };
  }

  /** "Title: text", as a cell that has no field goes into the notes. */
  labelled(field: Field, rows: Row[]): string[] {
    const text = this.text(field, rows);
    return text ? [`${this.byField.get(field)?.title}: ${text}`] : [];
  }

  /** The parser is made when it is first needed, so an empty column raises no question. */
  private reader<Value>(field: Field, parserFor: (column: Column) => Parser<Value>): Reader<Value> {
    let parse: Parser<Value> | undefined;
    return (rows, notes) => {
      const column = this.byField.get(field);
      const row = column && rows.find(({ cells }) => cells[column.index]);
      if (!column || !row) return undefined;
      parse ??= remembering(parserFor(column));
      const cell = { place: row.place, label: column.title, text: textOf(column, [row]) };
      return this.inquiry.read(cell, parse, notes);
    };
  }

  private gravity(field: Field, parserIn: typeof gravityParser) {
    return this.reader(field, (column) => {
      const others = this.columns.filter(
        (other) => other !== column && GRAVITY_FIELDS.includes(other.field),
      );
      return parserIn(gravityUnitOf(column, others, this.inquiry));
    });
  }

  private dayParser(column: Column): Parser<Day> {
    const parse = whenParser(this.orderOf(column), this.inquiry.today);
    return (text) => {
      const when = parse(text);
      return when instanceof Unreadable ? when : dayOf(when);
    };
  }

  /** A packaging date, or only whether it was packaged. */
  private packaged(field: Field): Reader<Day | 'yes' | 'no'> {
    return this.reader(field, (column) => {
      const parse = this.dayParser(column);
      return (text) => yesOrNo(text) ?? parse(text);
    });
  }

  /** A date, joined with the row's time of day and time zone where they have columns of their own. */
  when(field: Field, row: Row, notes?: string[]): Moment | Day | undefined {
    const column = this.byField.get(field);
    let text = this.text(field, [row]);
    if (!column || !text) return undefined;
    const time = field === 'takenAt' ? this.timeOfDay([row], notes) : undefined;
    // A spreadsheet gives a plain date a time of midnight. Any other time in the date's cell stands.
    const date = text.replace(/[T ]00:00(:00)?$/, '');
    if (time && !date.includes(':')) text = `${date} ${time}`;
    const zone = offsetIn(this.text('zone', [row])) ?? (column.isUtc ? 'Z' : '');
    const key = `${field} ${zone}`;
    const parse =
      this.whenParsers.get(key) ?? whenParser(this.orderOf(column), this.inquiry.today, zone);
    this.whenParsers.set(key, parse);
    return this.inquiry.read({ place: row.place, label: column.title, text }, parse, notes);
  }

  readonly og = this.gravity('og', wortParser);
  /** For our own files, in which an OG of 1.000 or less is what the brewer read. */
  readonly anyOg = this.gravity('og', gravityParser);
  readonly targetOg = this.gravity('targetOg', gravityParser);
  readonly fg = this.gravity('fg', gravityParser);
  readonly sg = this.gravity('sg', gravityParser);
  readonly temperature = this.reader('temperature', (column) =>
    temperatureParser(temperatureUnitOf(column, this.inquiry)),
  );
  readonly volume = this.reader('volume', (column) =>
    volumeParser(volumeUnitOf(column, this.columns, this.inquiry)),
  );
  readonly primingSugar = this.reader('primingSugar', ({ unit }) =>
    weightParser(unit === 'oz' ? 'oz' : 'g'),
  );
  private readonly timeOfDay = this.reader(
    'timeOfDay',
    () => (text) => timeOfDayIn(text) ?? new Unreadable('is not a time of day'),
  );
  readonly count = this.reader('count', () => parseCount);
  readonly method = this.reader('method', () => parseMethod);
  readonly stage = this.reader('stage', () => parseStage);

  readonly container = this.reader('container', () => parseContainer);
  readonly priming = this.reader('priming', () => parsePriming);
  readonly brewedOn = this.reader('brewedOn', (column) => this.dayParser(column));
  readonly fgTakenOn = this.reader('fgTakenOn', (column) => this.dayParser(column));
  readonly readyOn = this.reader('readyOn', (column) => this.dayParser(column));
  readonly packagedAt = this.packaged('packagedAt');
  readonly bottledOn = this.packaged('bottledOn');
  readonly keggedOn = this.packaged('keggedOn');
}

function textOf({ index }: Column, rows: Row[]): string {
  return rows.find(({ cells }) => cells[index])?.cells[index] ?? '';
}
