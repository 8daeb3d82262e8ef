import type { Batch, Packaging } from '@/domain/batch';
import type { Display } from '@/domain/display';
import { type Errors, parseDay, parseNote, readChanges, unlessBlank } from '@/domain/parse';

import {
  type PackageDraft,
  type PackageValues,
  packageValuesOf,
  readPackage,
} from './package-form';

type FurtherPackage = NonNullable<Batch['packages']>[number];

export type FurtherValues = PackageValues & { id: string };

/** The first package's fields stand beside the docket's own, as they are stored. */
export interface PackagingValues extends PackageValues {
  further: FurtherValues[];
  packagedAt: string;
  readyOn: string;
  notes: string;
}

export interface PackagingDraft {
  packaging: Packaging;
  further: PackageDraft<FurtherPackage>[];
  errors: Errors<PackagingValues>;
}

const furtherValuesOf = (pack: FurtherPackage, display: Display): FurtherValues => ({
  id: pack.id,
  ...packageValuesOf(pack, display),
});

const blankPackage = (id: string, batchId: string): FurtherPackage => ({
  id,
  batchId,
  container: 'bottles',
  priming: 'none',
});

export const blankFurtherValues = (id: string, batchId: string, display: Display): FurtherValues =>
  furtherValuesOf(blankPackage(id, batchId), display);

export function packagingValuesOf(
  packaging: Packaging,
  display: Display,
  packages?: Batch['packages'],
): PackagingValues {
  return {
    ...packageValuesOf(packaging, display),
    further: packages?.map((pack) => furtherValuesOf(pack, display)) ?? [],
    packagedAt: packaging.packagedAt ?? '',
    readyOn: packaging.readyOn ?? '',
    notes: packaging.notes ?? '',
  };
}

export function readPackaging(
  values: PackagingValues,
  original: Packaging,
  display: Display,
  packages?: Batch['packages'],
): PackagingDraft {
  const first = readPackage(values, original, display);
  const further = values.further.map((typed) => {
    const stored = packages?.find(({ id }) => id === typed.id);
    return readPackage(typed, stored ?? blankPackage(typed.id, original.batchId), display);
  });
  const { changes, errors } = readChanges<PackagingValues, Packaging>(
    values,
    packagingValuesOf(original, display),
    {
      packagedAt: (text) => ({ packagedAt: parseDay(text) }),
      readyOn: (text) => ({ readyOn: unlessBlank(text, () => parseDay(text)) }),
      notes: (text) => ({ notes: parseNote(text) }),
    },
  );

  const packaging = { ...first.pack, ...changes };
  const { packagedAt, readyOn } = packaging;
  if (packagedAt && readyOn && readyOn < packagedAt) {
    errors.readyOn = 'Must be on or after the packaged date.';
  }
  const [furtherError] = further.flatMap((draft) => Object.values(draft.errors));
  if (furtherError) errors.further = furtherError;
  return { packaging, further, errors: { ...first.errors, ...errors } };
}
