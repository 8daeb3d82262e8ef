import { max } from 'd3-array';

import type { Gravity } from '@/domain/gravity';
import { remembered } from '@/domain/remembered';
import { addDays, type Day, dayOf, type Moment } from '@/domain/time';

import type { Inquiry } from '../inquiry';
import type { DraftReading } from '../types';
import { type DateOrder, isEpochTime, offsetIn, timeOfDayIn, whenParser } from '../values/dates';
import {
  gravityParser,
  parseCount,
  parsePh,
  scoreParser,
  temperatureParser,
  volumeParser,
  weightParser,
  withoutNoise,
  wortParser,
} from '../values/numbers';
import { type Parser, Unreadable } from '../values/parser';
import { parseContainer, parseMethod, parsePriming, parseStage, yesOrNo } from '../values/words';

import { cellIn, type Column, mostly, quantitiesOf } from './column';
import { type Field, GRAVITY_FIELDS } from './fields';
import { daysIn } from './judge';
import { placeOf, type Row } from './rows';
import { gravityUnitOf, sgDecimalsIn, temperatureUnitOf, volumeUnitOf } from './units';

/** One row, or a batch's rows, of which the first that fills a field in gives it. */
type Rows = Row | Row[];
/** What it cannot read goes to `notes`. */
type Reader<Value> = (rows: Rows, notes?: string[]) => Value | undefined;

const RATING_TOPS = [5, 10, 50, 100];

function rowFilling({ index }: Column, rows: Rows): Row | undefined {
  if (Array.isArray(rows)) return rows.find(({ cells }) => cells[index]);
  return rows.cells[index] ? rows : undefined;
}

/** A table's cells by field, each read in the unit or date order that its column was settled in. */
export class Cells {
  private readonly byField: Partial<Record<Field, Column>> = {};

  constructor(
    readonly columns: Column[],
    private readonly inquiry: Inquiry,
    private readonly orderOf: (column: Column) => DateOrder,
  ) {
    for (const column of columns) this.byField[column.field] = column;
    // Where the rows are batches, their date is the day of brewing.
    if (!this.has('sg')) this.byField.brewedOn ??= this.byField.takenAt;
  }

  has(field: Field): boolean {
    return this.byField[field] !== undefined;
  }

  columnOf(field: Field): Column | undefined {
    return this.byField[field];
  }

  /** Whether its dates count from 1970, and so are on no clock. */
  hasInstants(): boolean {
    const column = this.byField.takenAt;
    return !!column && mostly(column, isEpochTime);
  }

  text(field: Field, rows: Rows): string {
    const column = this.byField[field];
    const row = column && rowFilling(column, rows);
    return row ? row.cells[column.index]! : '';
  }

  /** The row, with a field as another row has it. */
  borrowed(field: Field, row: Row, from: Row): Row {
    const cells = [...row.cells];
    const column = this.byField[field];
    if (column) cells[column.index] = cellIn(from, column);
    return { ...row, cells };
  }

  /** "Title: text", as a cell that has no field goes into the notes. */
  labelled(field: Field, rows: Rows): string[] {
    const text = this.text(field, rows);
    return text ? [`${this.byField[field]?.title}: ${withoutNoise(text)}`] : [];
  }

  private read<Value>(
    column: Column,
    row: Row,
    text: string,
    parse: Parser<Value>,
    notes?: string[],
  ) {
    const value = parse(text);
    if (!(value instanceof Unreadable)) return value;
    return this.inquiry.unread({ place: placeOf(row), label: column.title, text }, value, notes);
  }

  /** The parser is made when it is first needed, so an empty column raises no question. */
  private reader<Value extends NonNullable<unknown>>(
    field: Field,
    parserFor: (column: Column) => Parser<Value>,
  ): Reader<Value> {
    let parse: Parser<Value> | undefined;
    return (rows, notes) => {
      const column = this.byField[field];
      const row = column && rowFilling(column, rows);
      if (!row) return undefined;
      parse ??= remembered(parserFor(column));
      return this.read(column, row, row.cells[column.index]!, parse, notes);
    };
  }

  private gravityIn(column: Column, parserIn: typeof gravityParser): Parser<Gravity> {
    const others = this.columns.filter(
      (other) => other !== column && GRAVITY_FIELDS.includes(other.field),
    );
    return parserIn(gravityUnitOf(column, others, this.inquiry), sgDecimalsIn(column));
  }

  private gravity(field: Field, parserIn: typeof gravityParser): Reader<Gravity> {
    return this.reader(field, (column) => this.gravityIn(column, parserIn));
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

  private readonly whenParsers = remembered((column: Column) =>
    remembered((zone: string) => {
      const offset = offsetIn(zone) ?? (column.isUtc ? 'Z' : '');
      return whenParser(this.orderOf(column), this.inquiry.today, offset);
    }),
  );

  /** A date, joined with the row's time of day and time zone where they have columns of their own. */
  when(field: Field, row: Row, notes?: string[]): Moment | Day | undefined {
    const column = this.byField[field];
    let text = cellIn(row, column);
    if (!column || !text) return undefined;
    const time = field === 'takenAt' ? this.timeOfDay(row, notes) : undefined;
    // A spreadsheet gives a plain date a time of midnight. Any other time in the date's cell stands.
    const date = time ? text.replace(/[T ]00:00(:00)?$/, '') : text;
    if (time && !date.includes(':')) text = `${date} ${time}`;
    const parse = this.whenParsers(column)(cellIn(row, this.byField.zone));
    return this.read(column, row, text, parse, notes);
  }

  /** A cell's date, without a word about one that cannot be read. */
  dayIfAny(field: Field, row: Row): Day | undefined {
    const column = this.byField[field];
    const when = column && this.whenParsers(column)('')(cellIn(row, column));
    return typeof when === 'string' ? dayOf(when) : undefined;
  }

  private readonly laterParsers = remembered((column: Column) =>
    remembered(this.gravityIn(column, gravityParser)),
  );

  /** The gravities in columns such as "Day 7", each with its date where that follows. */
  laterGravities(rows: Row[], brewedOn: Day | null | undefined, notes: string[]): DraftReading[] {
    return this.columns.flatMap((column) => {
      const row = column.field === 'laterSg' && rowFilling(column, rows);
      if (!row) return [];
      const gravity = this.read(column, row, cellIn(row, column), this.laterParsers(column), notes);
      const days = daysIn(column);
      const day =
        days === undefined
          ? this.whenParsers(column)('')(column.title)
          : brewedOn && addDays(brewedOn, days);
      const when =
        typeof day === 'string' ? { takenAt: day } : { takenAt: null, note: column.title };
      return gravity ? { ...gravity, ...when, role: 'none' as const } : [];
    });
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
  readonly rating = this.reader('rating', (column) => {
    const best = max(quantitiesOf(column), ({ value }) => value) ?? 0;
    const titled = /(\d+)\D*$/.exec(column.title)?.[1];
    return scoreParser(Number(titled ?? RATING_TOPS.find((top) => top >= best)));
  });
  private readonly timeOfDay = this.reader(
    'timeOfDay',
    () => (text) => timeOfDayIn(text) ?? new Unreadable('is not a time of day'),
  );
  readonly ph = this.reader('ph', () => parsePh);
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
