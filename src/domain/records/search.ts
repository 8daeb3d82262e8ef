import type { Batch } from '../batch';
import { folded } from '../text';

import { type Fields, isValue, type Kind } from './kind';

import { BATCH_KIND, KINDS, recordsAt } from '.';

const textFieldsOf = ({ fields }: Kind): [string, Record<string, string> | undefined][] =>
  Object.entries(fields).flatMap(([key, field]) =>
    isValue(field) && field.isText ? [[key, field.names]] : [],
  );

const OWN_TEXT = textFieldsOf(BATCH_KIND);
const RECORD_TEXT = KINDS.map(([place, kind]) => [place, textFieldsOf(kind)] as const);

function collect(texts: Set<string>, fields: typeof OWN_TEXT, records: Fields[]): void {
  for (const [key, names] of fields) {
    for (const record of records) {
      const text = record[key];
      if (typeof text === 'string') texts.add(names?.[text] ?? text);
    }
  }
}

/** All the free text in a batch, as search sees it. A logger's repeated note stands once. */
export function searchTextOf(batch: Batch): string {
  const texts = new Set<string>();
  collect(texts, OWN_TEXT, [batch]);
  for (const [place, fields] of RECORD_TEXT) collect(texts, fields, recordsAt(batch, place));
  return folded([...texts].join(' '));
}
