import type { Container, Priming } from '@/domain/batch';
import type { Sugar } from '@/domain/brewing-maths';
import type { Display } from '@/domain/display';
import { isSmall, type Package, sizeUnitOf } from '@/domain/packages';
import {
  type Amount,
  type Errors,
  fieldText,
  parseAmount,
  parseNumber,
  parseVolume,
  parseWeight,
  readChanges,
  unlessBlank,
} from '@/domain/parse';
import type { PrimingInputs } from '@/domain/priming';

const COUNT_RANGE = { min: 1, max: 100_000 };
const BOTTLE_RANGE_L = { min: 0.05, max: 6 };

export interface PackageValues {
  container: Container | null;
  count: string;
  size: string;
  priming: Priming | null;
  sugar: string;
  sugarKind: Sugar | null;
  inputs: PrimingInputs | null;
}

export interface PackageDraft<Pack = Package> {
  pack: Pack;
  errors: Errors<PackageValues>;
}

export function packageValuesOf(pack: Package, display: Display): PackageValues {
  const { container, sizeL, sizeTyped, primingGrams, primingTyped } = pack;
  return {
    container,
    count: String(pack.count ?? ''),
    size: fieldText(sizeL, sizeUnitOf(container, display.settings), sizeTyped, display),
    priming: pack.priming,
    sugar: fieldText(primingGrams, display.settings.weightUnit, primingTyped, display),
    sugarKind: pack.sugar ?? null,
    inputs: pack.primingInputs ?? null,
  };
}

/** Clears the size when its unit changes, or a 500 mL bottle would become a 500 L keg. */
export function containerChange(from: Container | null, to: Container): Partial<PackageValues> {
  return isSmall(from) === isSmall(to) ? { container: to } : { container: to, size: '' };
}

function parseSize(text: string, container: Container | null, display: Display): Amount {
  if (!isSmall(container)) return parseVolume(text, display);
  const unit = sizeUnitOf(container, display.settings);
  return parseAmount(text, unit, BOTTLE_RANGE_L, unit === 'mL' ? 0 : 1, display);
}

export function readPackage<Pack extends Package>(
  values: PackageValues,
  original: Pack,
  display: Display,
): PackageDraft<Pack> {
  const untouched: Partial<PackageValues> = packageValuesOf(original, display);
  const isPrimed = values.priming === 'sugar';
  if (isSmall(values.container) !== isSmall(original.container)) delete untouched.size;
  // The amount is required with sugar and dropped without it, so it follows the priming.
  if (values.priming !== original.priming || (isPrimed && values.sugar === '')) {
    delete untouched.sugar;
    delete untouched.sugarKind;
    delete untouched.inputs;
  }

  const { changes, errors } = readChanges<PackageValues, Package>(values, untouched, {
    container: (container) => ({ container }),
    count: (text) => ({
      count: unlessBlank(text, () => parseNumber(text, COUNT_RANGE, 0, display)),
    }),
    size(text) {
      const size = unlessBlank(text, () => parseSize(text, values.container, display));
      return { sizeL: size?.stored, sizeTyped: size?.typed };
    },
    priming: (priming) => ({ priming }),
    sugar(text) {
      const sugar = isPrimed ? parseWeight(text, display) : undefined;
      return { primingGrams: sugar?.stored, primingTyped: sugar?.typed };
    },
    sugarKind: (sugar) => ({ sugar: (isPrimed && sugar) || undefined }),
    inputs: (inputs) => ({ primingInputs: (isPrimed && inputs) || undefined }),
  });
  return { pack: { ...original, ...changes }, errors };
}
