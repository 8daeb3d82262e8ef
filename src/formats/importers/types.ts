import type { Batch, Stage } from '@/domain/batch';
import type { Progress } from '@/domain/progress';
import type { Place, RecordAt } from '@/domain/records';

import type { Inquiry } from './inquiry';
import type { Field } from './table/fields';

/** An `id` here is only what other records of the draft call it by, as a taking does its package. */
export type DraftRecord<At extends Place> = Omit<RecordAt<At>, 'id' | 'batchId'> & { id?: string };
export type DraftReading = DraftRecord<'readings'>;

type DraftLists = { [At in Exclude<Place, 'packaging'>]: DraftRecord<At>[] };
type KeptByTheApp = 'id' | 'stage' | 'createdAt' | 'updatedAt' | 'deletedAt';

/** An OG or FG that may never have been measured. It is a reading only once the brewer ticks it. */
export interface Doubt {
  /** The same for the same value of the same batch, so that a tick outlasts other choices. */
  key: string;
  reading: DraftReading;
  reason: string;
}

/** A batch as a file gives it, before it has ids or has met the log. */
export interface Draft extends Omit<Batch, Place | KeptByTheApp | 'notes'>, DraftLists {
  /** Only our own files give one. */
  id?: string;
  /** Only where the file settles it. Otherwise it follows from the records and their age. */
  stage?: Stage;
  notes: string[];
  doubts: Doubt[];
  packaging?: DraftRecord<'packaging'>;
}

/** Something in the file that was not read, or not as it stands. */
export interface Problem {
  /** "Row 7, Gravity". */
  place: string;
  reason: string;
}

export const TOPICS = {
  dates: ['dmy', 'mdy', 'ymd'],
  gravity: ['SG', 'P', 'points'],
  temperature: ['C', 'F'],
  volume: ['L', 'usGal', 'impGal'],
} as const;
export type Topic = keyof typeof TOPICS;

/** Something that the file does not settle beyond doubt. */
export interface Question<Value extends string = string> {
  key: string;
  topic: Topic;
  text: string;
  options: { value: Value; label: string }[];
  /** What the file suggests, if anything. */
  likely?: Value;
  /** The brewer's answer, else the likely one. With neither, nothing can be imported yet. */
  answer?: Value;
}

/** A column of a table, and the field that it is read into. */
export interface MappedColumn {
  key: string;
  title: string;
  /** The sheets that have it, where a workbook has more than one table. */
  sheet?: string;
  example: string;
  field: Field;
  options: Field[];
}

export interface Choices {
  /** By column key. */
  fields: Record<string, Field>;
  /** By question key, or by topic for every question on it. */
  answers: Record<string, string>;
}

export interface Findings {
  drafts: Draft[];
  columns: MappedColumn[];
  questions: Question[];
  problems: Problem[];
}

/** What every importer makes of its file: it is parsed once, and read again as choices change. */
export interface Source {
  /** "BeerXML", "Spreadsheet". */
  kind: string;
  read(inquiry: Inquiry, progress: Progress): Promise<Draft[]>;
}
