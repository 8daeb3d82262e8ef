import type { Container, Packaging, Priming } from '@/domain/batch';
import type { Display } from '@/domain/display';
import {
  type Errors,
  parseDay,
  parseNote,
  parseNumber,
  parseWeight,
  readChanges,
  fieldText,
  unlessBlank,
} from '@/domain/parse';

const COUNT_RANGE = { min: 1, max: 100_000 };

export interface PackagingValues {
  container: Container | null;
  count: string;
  priming: Priming | null;
  sugar: string;
  packagedAt: string;
  readyOn: string;
  notes: string;
}

export function packagingValuesOf(packaging: Packaging, display: Display): PackagingValues {
  const { primingGrams, primingTyped } = packaging;
  return {
    container: packaging.container,
    count: String(packaging.count ?? ''),
    priming: packaging.priming,
    sugar: fieldText(primingGrams, display.settings.weightUnit, primingTyped, display),
    packagedAt: packaging.packagedAt ?? '',
    readyOn: packaging.readyOn ?? '',
    notes: packaging.notes ?? '',
  };
}

export function readPackaging(
  values: PackagingValues,
  original: Packaging,
  display: Display,
): { packaging: Packaging; errors: Errors<PackagingValues> } {
  const untouched: Partial<PackagingValues> = packagingValuesOf(original, display);
  // The amount is required with sugar and dropped without it, so it follows the priming.
  if (values.priming !== original.priming || (values.priming === 'sugar' && values.sugar === '')) {
    delete untouched.sugar;
  }

  const { changes, errors } = readChanges<PackagingValues, Packaging>(values, untouched, {
    container: (container) => ({ container }),
    count: (text) => ({
      count: unlessBlank(text, () => parseNumber(text, COUNT_RANGE, 0, display)),
    }),
    priming: (priming) => ({ priming }),
    sugar(text) {
      const sugar = values.priming === 'sugar' ? parseWeight(text, display) : undefined;
      return { primingGrams: sugar?.stored, primingTyped: sugar?.typed };
    },
    packagedAt: (text) => ({ packagedAt: parseDay(text) }),
    readyOn: (text) => ({ readyOn: unlessBlank(text, () => parseDay(text)) }),
    notes: (text) => ({ notes: parseNote(text) }),
  });

  const packaging = { ...original, ...changes };
  const { packagedAt, readyOn } = packaging;
  if (packagedAt && readyOn && readyOn < packagedAt) {
    errors.readyOn = 'Must be on or after the packaged date.';
  }
  return { packaging, errors };
}
