import type { Day } from '@/domain/time';

import type { Choices, MappedColumn, Problem, Question } from './types';

/** Why a value could not be read, worded to follow the value: "is not a date". */
export class Unreadable {
  constructor(readonly reason: string) {}
}
export type Parser<Value> = (text: string) => Value | Unreadable;

export function quoted(text: string): string {
  const line = text.slice(0, 80).replace(/\s+/g, ' ');
  return `“${line.length > 40 ? `${line.slice(0, 39)}…` : line}”`;
}

/** One reading of a file: the brewer's choices go in, and what the preview must show comes out. */
export class Inquiry {
  readonly columns: MappedColumn[] = [];
  readonly questions: Question[] = [];
  readonly problems: Problem[] = [];

  constructor(
    readonly choices: Choices,
    readonly today: Day,
  ) {}

  /** Until there is an answer, reading goes on with the first option, to find further questions. */
  ask<Value extends string>(question: Question<Value>): Value {
    const values = question.options.map(({ value }) => value);
    const given = this.choices.answers[question.key] ?? this.choices.answers[question.topic];
    const answer = values.find((value) => value === given) ?? question.likely;
    if (!this.questions.some(({ key }) => key === question.key)) {
      this.questions.push({ ...question, answer });
    }
    return answer ?? (values[0] as Value);
  }

  report(place: string, reason: string): void {
    this.problems.push({ place, reason });
  }

  /** A value that cannot be read is reported, and added to `notes` so that it is not lost. */
  read<Value>(
    { place, label, text }: { place: string; label: string; text: string },
    parse: Parser<Value>,
    notes?: string[],
  ): Value | undefined {
    if (text === '') return undefined;
    const value = parse(text);
    if (!(value instanceof Unreadable)) return value;
    this.report(`${place}, ${label}`, `${quoted(text)} ${value.reason}.`);
    notes?.push(`${label}: ${text}`);
    return undefined;
  }
}
