import type { Progress } from '@/domain/progress';
import type { Day } from '@/domain/time';

import { checkRoomFor, IMPORT_LIMIT_BYTES } from '../limits';

import type { Choices, Draft, MappedColumn, Problem, Question } from './types';
import { type Parser, quoted, Unreadable } from './values/parser';

const LISTED_OF_A_KIND = 10;
/** What each takes in a backup at the least, once imported. */
const BYTES = { batch: 900, record: 130 };

/** Lists the first few problems of each kind, and counts the rest on the last of them. */
class ProblemList {
  readonly listed: Problem[] = [];
  private readonly kinds = new Map<string, Problem[]>();

  add(place: string, reason: string, kind: string): void {
    const alike = this.kinds.get(kind) ?? [];
    const last = alike[LISTED_OF_A_KIND - 1];
    if (last) return void (last.more = (last.more ?? 0) + 1);
    const problem = { place, reason };
    this.kinds.set(kind, [...alike, problem]);
    this.listed.push(problem);
  }
}

/** "Row 7, SG, and 12 more like it". */
export const placesOf = ({ place, more }: Problem): string =>
  more ? `${place}, and ${more} more like it` : place;

/** One reading of a file: the brewer's choices go in, and what the preview must show comes out. */
export class Inquiry {
  readonly columns: MappedColumn[] = [];
  readonly questions = new Map<string, Question>();
  readonly problems = new ProblemList();
  readonly remarks = new ProblemList();
  readonly leftOut = new Set<string>();
  private size = 0;

  constructor(
    readonly choices: Choices,
    readonly today: Day,
  ) {}

  /** Until there is an answer, reading goes on with the first option, to find further questions. */
  ask<Value extends string>(question: Question<Value>): Value {
    const values = question.options.map(({ value }) => value);
    const given = this.choices.answers[question.key] ?? this.choices.answers[question.topic];
    const answer = values.find((value) => value === given) ?? question.likely;
    if (!this.questions.has(question.key))
      this.questions.set(question.key, { ...question, answer });
    return answer ?? (values[0] as Value);
  }

  /** Counts what is about to be kept, and refuses a file that would outgrow the log or the memory. */
  makeRoom(batches: number, records: number, letters = 0): void {
    this.size += batches * BYTES.batch + records * BYTES.record + letters;
    if (this.size > IMPORT_LIMIT_BYTES) checkRoomFor({ readings: Infinity });
  }

  /** Says that something was not read. Those of one `kind` are counted. */
  report(place: string, reason: string, kind = reason): void {
    this.problems.add(place, reason, kind);
  }

  /** Points out something that was read. */
  remark(place: string, reason: string, kind = reason): void {
    this.remarks.add(place, reason, kind);
  }

  /** Reports a value that could not be read, and adds it to `notes` so that it is not lost. */
  unread({ place, label, text }: Cell, { reason }: Unreadable, notes?: string[]): undefined {
    this.report(`${place}, ${label}`, `${quoted(text)} ${reason}.`, `${label} ${reason}`);
    notes?.push(`${label}: ${text}`);
  }

  read<Value>(cell: Cell, parse: Parser<Value>, notes?: string[]): Value | undefined {
    if (cell.text === '') return undefined;
    const value = parse(cell.text);
    return value instanceof Unreadable ? this.unread(cell, value, notes) : value;
  }
}

interface Cell {
  place: string;
  label: string;
  text: string;
}

/** What every importer makes of its file: it is parsed once, and read again as choices change. */
export interface Source {
  /** "BeerXML", "Spreadsheet". */
  kind: string;
  read(inquiry: Inquiry, progress: Progress): Promise<Draft[]>;
}
