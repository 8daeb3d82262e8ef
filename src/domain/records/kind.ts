import type { Type } from 'arktype';

/** A record as generic code sees it. */
export type Fields = Record<string, unknown>;

/** A `size` is the volume of one container. */
export type Measure = 'gravity' | 'temperature' | 'volume' | 'weight' | 'size';

/** Something that the brewer entered. Where two copies of a record differ in it, they choose. */
export interface ValueField<Key = string> {
  label: string;
  /** It is shown in the brewer's unit for this. */
  measure?: Measure;
  /** What each of a fixed set of values is called. */
  names?: Record<string, string>;
  /** Free text, which search looks through. */
  isText?: boolean;
  /** It means nothing once a merge has replaced this other field. */
  needs?: Key;
  /** While this other field is set, the value is worked out from it and not entered. */
  derivedFrom?: Key;
}

/** Says how a value was typed or measured, and stays only beside the values that it describes. */
export interface DetailField<Key = string> {
  describes: readonly [Key, ...Key[]];
}

/**
 * `own` is kept by the app, so a merge asks nothing about it and keeps the phone's. `set` is a list
 * of plain values, of which a merge keeps both sides'.
 */
export type Field<Key = string> = ValueField<Key> | DetailField<Key> | 'own' | 'set';

/** All that checks, merge, import, migration and search need to know of one kind of record. */
export interface Kind<Shape = Fields> {
  /** In the singular and lower case: "reading". Without one, previews do not count the kind. */
  noun: string | null;
  schema: Type<Shape>;
  fields: { [Key in Exclude<keyof Shape, 'id' | 'batchId'>]-?: Field<keyof Shape> };
  /** The field by which two copies of a record are matched, if that is not its id. */
  key?: keyof Shape;
  /** The field that tells the brewer which record is meant. */
  namedBy?: keyof Shape;
  /** A field in which each value but "none" belongs to one record of a batch at most. */
  marker?: keyof Shape;
  /** A rule between the record's fields. */
  faultIn?(record: Shape): { field: keyof Shape & string; problem: string } | null;
}

/** Infers the record's shape from its schema, so that the compiler holds `fields` complete. */
export function kindOf<Schema extends { infer: unknown }>(
  schema: Schema,
  rest: Omit<Kind<Schema['infer']>, 'schema'>,
): Omit<Kind<Schema['infer']>, 'schema'> & { schema: Schema } {
  return { schema, ...rest };
}

export const isValue = (field: Field): field is ValueField =>
  typeof field === 'object' && 'label' in field;

export const isDetail = (field: Field): field is DetailField =>
  typeof field === 'object' && 'describes' in field;

export function isObject(value: unknown): value is Fields {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}
