import { BOTTLE_SAFE_VOLUMES, type Sugar, WARMEST_PRIMING_C } from '@/domain/brewing-maths';
import type { Display } from '@/domain/display';
import type { Package } from '@/domain/packages';
import {
  type Errors,
  fieldText,
  parseNumber,
  parseTemperature,
  parseVolume,
  readChanges,
} from '@/domain/parse';
import { gramsFor, litresIn, type PrimingInputs, TARGETS, weighed } from '@/domain/priming';
import { TEMP_RANGE_C } from '@/domain/units';

const WARMEST_RANGE_C = { min: TEMP_RANGE_C.min, max: WARMEST_PRIMING_C };
const TARGET_RANGE = { min: 1, max: 5 };

export interface PrimingValues {
  volume: string;
  warmest: string;
  target: string;
  sugar: Sugar;
  isAcknowledged: boolean;
}

export interface PrimingDraft {
  errors: Errors<PrimingValues>;
  /** `amount` is in the brewer's unit, with a point. */
  result: { inputs: PrimingInputs; amount: string } | null;
  mayBurst: boolean;
}

/** Starts from last time's inputs, or else from what the containers hold. */
export function primingValuesOf(pack: Package, display: Display): PrimingValues {
  const { volumeUnit, tempUnit } = display.settings;
  const inputs = pack.primingInputs;
  return {
    volume: fieldText(inputs?.volumeL ?? litresIn(pack), volumeUnit, inputs?.volumeTyped, display),
    warmest: fieldText(inputs?.tempC, tempUnit, inputs?.tempTyped, display),
    target: display.number(inputs?.targetVolumes ?? TARGETS.Normal),
    sugar: pack.sugar ?? 'table',
    isAcknowledged: false,
  };
}

/** With a caution, it gives no amount until the brewer has acknowledged it. */
export function readPriming(
  values: PrimingValues,
  display: Display,
  hasCaution: boolean,
): PrimingDraft {
  const { changes, errors } = readChanges<PrimingValues, PrimingInputs>(
    values,
    {},
    {
      volume(text) {
        const { stored, typed } = parseVolume(text, display);
        return { volumeL: stored, volumeTyped: typed };
      },
      warmest(text) {
        const { stored, typed } = parseTemperature(text, display, WARMEST_RANGE_C);
        return { tempC: stored, tempTyped: typed };
      },
      target: (text) => ({ targetVolumes: parseNumber(text, TARGET_RANGE, 2, display) }),
    },
  );
  if (hasCaution && !values.isAcknowledged) {
    errors.isAcknowledged = 'Tick “Prime it anyway” to see the amount.';
  }
  const inputs = Object.keys(errors).length === 0 && (changes as PrimingInputs);
  return {
    errors,
    result: inputs ? { inputs, amount: weighed(gramsFor(inputs, values.sugar), display) } : null,
    mayBurst: (changes.targetVolumes ?? 0) > BOTTLE_SAFE_VOLUMES,
  };
}
