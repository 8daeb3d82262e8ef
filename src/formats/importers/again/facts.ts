import { BATCH_KIND, KINDS } from '@/domain/records';
import { type Fields, isDetail, type Kind } from '@/domain/records/kind';

import { headingIn, valuesIn } from '../build';
import { DRAFT_LISTS, listAt } from '../draft';
import type { Draft } from '../types';

import { printOf, recordPrinter, type Seen } from './prints';

const [STEP_KIND, DOCKET_KIND] = ['steps', 'packaging'].map(
  (wanted) => KINDS.find(([place]) => place === wanted)![1],
) as [Kind, Kind];

/** A batch has each step once, so its values are facts one by one. Other records are whole facts. */
export const RECORD_LISTS = DRAFT_LISTS.filter(([place]) => place !== 'steps');

/** What a draft says, apart from its lists of records, that no earlier import has said. */
export interface News {
  heading: Fields;
  notes: string[];
  steps: Fields[];
  docket?: Fields;
  /** No earlier import said that it was packaged, or archived. */
  isNewlyPackaged: boolean;
  isNewlyArchived: boolean;
  prints: string[];
}

export function newsIn(draft: Draft, seen?: Seen): News {
  const prints: string[] = [];
  const isNew = (...parts: unknown[]): boolean => {
    const print = printOf(...parts);
    return !seen?.has(print) && prints.push(print) > 0;
  };
  const newFieldsOf = (kind: Kind, record: Fields, scope: unknown): Fields => {
    const old = valuesIn(kind, record).filter(
      (key) => !isNew(scope, key, draft.provenance.instants?.[key] ?? record[key]),
    );
    if (old.length === 0) return record;
    return Object.fromEntries(
      Object.entries(record).filter(([key]) => {
        const field = kind.fields[key];
        return !old.includes(field && isDetail(field) ? field.describes[0] : key);
      }),
    );
  };
  return {
    heading: newFieldsOf(BATCH_KIND, headingIn(draft), ''),
    notes: draft.notes
      .flatMap((text) => text.split('\n'))
      .filter((line) => line.trim() && isNew(line)),
    steps: draft.steps
      .map((step) => newFieldsOf(STEP_KIND, step, step.kind))
      .filter((step) => valuesIn(STEP_KIND, step).length > 0),
    docket: draft.packaging && newFieldsOf(DOCKET_KIND, draft.packaging, 'docket'),
    isNewlyPackaged: !!draft.packaging && isNew('stage', 'packaged'),
    isNewlyArchived: draft.stage === 'archived' && isNew('stage', 'archived'),
    prints,
  };
}

export const hasValues = (docket: Fields): boolean => valuesIn(DOCKET_KIND, docket).length > 0;

/** The prints of all that a draft says, run together. */
export function printsOf(draft: Draft): string {
  const { prints } = newsIn(draft);
  for (const [place, kind] of RECORD_LISTS) {
    const list = listAt(draft, place);
    if (list.length > 0)
      prints.push(list.map(recordPrinter(place, kind, draft.provenance.hasInstants)).join(''));
  }
  return prints.join('');
}
