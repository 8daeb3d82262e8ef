import { BATCH_KIND, KINDS, type Place } from '@/domain/records';
import type { Kind } from '@/domain/records/kind';

import { type CellField, cellFieldsOf } from './later-fields';

// What came after release 1. It follows from the declaration, so a new field gets a column unasked.

interface Layout {
  name: string;
  /** For a kind that release 1 had: the fields that are on its sheets. */
  released?: string[];
  /** Those of them that are given again, to say which record a row belongs to. */
  foundBy?: string[];
  /** Other records name these by their ids, which get a column of this title. */
  idTitle?: string;
}

export interface LaterSheet extends Layout {
  place: Place;
  kind: Kind;
  fields: CellField[];
}

const LAYOUTS: Record<Exclude<Place, 'packaging'>, Layout | null> = {
  steps: { name: 'Measurements', released: ['kind', 'stampedAt', 'note'], foundBy: ['kind'] },
  readings: {
    name: 'Additions',
    released: ['takenAt', 'sg', 'tempC', 'note', 'role'],
    foundBy: ['takenAt', 'sg'],
  },
  journal: { name: 'Journal' },
  ingredients: { name: 'Ingredients', idTitle: 'Ingredient ID' },
  reminders: { name: 'Reminders' },
  packages: { name: 'More packages', idTitle: 'Package ID' },
  takings: { name: 'Cellar' },
  tastings: { name: 'Tastings' },
  origins: null,
};

const kindAt = new Map(KINDS);

export const LATER_SHEETS = Object.entries(LAYOUTS).flatMap(([key, layout]): LaterSheet[] => {
  if (!layout) return [];
  const place = key as Place;
  const kind = kindAt.get(place)!;
  const without = layout.released?.filter((field) => !layout.foundBy?.includes(field)) ?? [];
  return [{ ...layout, place, kind, fields: cellFieldsOf(kind, without) }];
});

/** The columns that follow release 1's on the Batches sheet. */
export const LATER_PLAN_FIELDS = cellFieldsOf(BATCH_KIND, [
  'name',
  'style',
  'method',
  'volumeL',
  'targetOg',
  'notes',
  'brewedOn',
]);

export const DOCKET_KIND = kindAt.get('packaging')!;
export const LATER_DOCKET_FIELDS = cellFieldsOf(DOCKET_KIND, [
  'container',
  'count',
  'priming',
  'primingGrams',
  'packagedAt',
  'readyOn',
  'notes',
]);

export const BATCH_TITLE = 'Batch';
export const BATCH_ID_TITLE = 'Batch ID';

/** Each time has a column beside it that names its clock. */
export function zoneTitleOf(field: CellField, fields: CellField[]): string {
  const isFirst = fields.find(({ form }) => form === 'moment') === field;
  return isFirst ? 'Time zone' : `${field.label} time zone`;
}
