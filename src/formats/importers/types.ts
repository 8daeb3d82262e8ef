import type { Batch, Stage } from '@/domain/batch';
import type { Place, RecordAt } from '@/domain/records';

import type { Field } from './table/fields';

/** An `id` here is only what other records of the draft call it by, as a taking does its package. */
export type DraftRecord<At extends Place> = Omit<RecordAt<At>, 'id' | 'batchId'> & { id?: string };
/** `row` is where a table has it, for messages. */
export type DraftReading = DraftRecord<'readings'> & { row?: number };

type DraftLists = {
  [At in Exclude<Place, 'packaging' | 'readings'>]: DraftRecord<At>[];
};
type KeptByTheApp = 'id' | 'stage' | 'createdAt' | 'updatedAt' | 'deletedAt';

/** Gravities that may never have been measured in the beer. They count once the brewer ticks them. */
export interface Doubt {
  /** The same for the same doubt about the same batch, so that a tick outlasts other choices. */
  key: string;
  readings: DraftReading[];
  reason: string;
}

/** How the file knows a batch, which is no part of the batch. */
interface Provenance {
  /** Written by Export, so that it is taken as it stands. */
  isOurs?: boolean;
  /** Another app's id for it, which no other batch anywhere has. */
  key?: string;
  /** Its batch number, which another file may use again. */
  number?: string;
  /** Its name is only the file's, which changes from one download to the next. */
  isNameless?: boolean;
  /** Its times are instants, so their clock is this phone's and changes when the phone travels. */
  hasInstants?: boolean;
  /** By field, the instants behind its dates, which can fall on another day after travel. */
  instants?: Record<string, unknown>;
  /** The file says that it is still to be brewed. */
  isPlanned?: boolean;
}

/** A batch as a file gives it, before it has ids or has met the log. */
export interface Draft extends Omit<Batch, Place | KeptByTheApp | 'notes'>, DraftLists {
  /** Only our own files give one. */
  id?: string;
  /** Only where the file settles it. Otherwise it follows from the records and their age. */
  stage?: Stage;
  notes: string[];
  readings: DraftReading[];
  packaging?: DraftRecord<'packaging'>;
  doubts: Doubt[];
  provenance: Provenance;
}

/** Something in the file that the brewer should know of. */
export interface Problem {
  /** "Row 7, Gravity". */
  place: string;
  reason: string;
  /** How many further ones like it are not listed. */
  more?: number;
}

export const TOPICS = {
  dates: ['dmy', 'mdy', 'ymd'],
  gravity: ['SG', 'P', 'points'],
  temperature: ['C', 'F'],
  volume: ['L', 'usGal', 'impGal'],
  rise: ['batch', 'addition', 'neither'],
  clock: ['here', 'elsewhere'],
} as const;
export type Topic = keyof typeof TOPICS;
export type Answer<On extends Topic> = (typeof TOPICS)[On][number];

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
  /** What was not read. */
  problems: Problem[];
  /** What was read, but deserves a look. */
  remarks: Problem[];
  /** Parts of the file that a brew log has no place for: "water profile". */
  leftOut: string[];
}
