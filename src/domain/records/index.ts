import { ENTRY } from './entry';
import { HEADING } from './heading';
import { INGREDIENT } from './ingredient';
import type { Fields, Kind } from './kind';
import { ORIGIN } from './origin';
import { PACKAGE, PACKAGING } from './packaging';
import { READING } from './reading';
import { REMINDER } from './reminder';
import { STEP } from './step';
import { TAKING } from './taking';
import { TASTING } from './tasting';
import { UNSET } from './values';

/** An optional field may be absent or null. A required one is null only where an import lacked it. */
export const batchSchema = HEADING.schema.and({
  steps: STEP.schema.array(),
  // In entry order, which breaks ties between readings at the same instant.
  readings: READING.schema.array(),
  'packaging?': PACKAGING.schema.or(UNSET),
  'tastings?': TASTING.schema.array().or(UNSET),
  'journal?': ENTRY.schema.array().or(UNSET),
  'ingredients?': INGREDIENT.schema.array().or(UNSET),
  'reminders?': REMINDER.schema.array().or(UNSET),
  'packages?': PACKAGE.schema.array().or(UNSET),
  'takings?': TAKING.schema.array().or(UNSET),
  'origins?': ORIGIN.schema.array().or(UNSET),
});

type Whole = typeof batchSchema.infer;

/** A field of a batch that holds records: a list of them, or the one docket. */
export type Place = Exclude<keyof Whole, keyof typeof HEADING.schema.infer>;
export type RecordAt<At extends Place> =
  NonNullable<Whole[At]> extends (infer Item)[] ? Item : NonNullable<Whole[At]>;

const KIND_AT: { [At in Place]: Omit<Kind<RecordAt<At>>, 'schema'> } = {
  steps: STEP,
  readings: READING,
  packaging: PACKAGING,
  tastings: TASTING,
  journal: ENTRY,
  ingredients: INGREDIENT,
  reminders: REMINDER,
  packages: PACKAGE,
  takings: TAKING,
  origins: ORIGIN,
};

/** Every kind of record. Checks, merge, import, previews and search all walk this. */
export const KINDS = Object.entries(KIND_AT) as unknown as [Place, Kind][];

/** The fields by which one record of a batch names another, and which follow it to a new id. */
export const LINKS: readonly { from: Place; field: string; to: Place }[] = [
  { from: 'takings', field: 'packageId', to: 'packages' },
  { from: 'reminders', field: 'about', to: 'ingredients' },
];

export const BATCH_KIND = HEADING as unknown as Kind;

const NONE: Fields[] = [];

/** The records in one place of a batch, as a list even for the docket. */
export function recordsAt(batch: Whole, place: Place): Fields[] {
  const held = batch[place] ?? NONE;
  return Array.isArray(held) ? held : [held];
}

/** The batch with these records in that place. */
export function withRecordsAt(batch: Whole, place: Place, records: Fields[]): Whole {
  return { ...batch, [place]: place === 'packaging' ? (records[0] ?? null) : records };
}

/** `.readings[2]`, or `.packaging`. */
export function pathOf(place: Place, index: number): string {
  return place === 'packaging' ? `.${place}` : `.${place}[${index}]`;
}

export function keyOf({ key = 'id' }: Kind, record: Fields): unknown {
  return record[key];
}

/** The batch without its records. */
export function headingOf(batch: Whole): Fields {
  const heading: Fields = { ...batch };
  for (const [place] of KINDS) delete heading[place];
  return heading;
}
