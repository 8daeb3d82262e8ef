import {
  BOTTLE_SAFE_VOLUMES,
  primingGrams,
  type Sugar,
  WARMEST_PRIMING_C,
} from '@/domain/brewing-maths';
import type { Display } from '@/domain/display';
import {
  type Errors,
  parseNumber,
  parseTemperature,
  parseVolume,
  readChanges,
} from '@/domain/parse';
import { TEMP_RANGE_C } from '@/domain/units';

const WARMEST_RANGE_C = { min: TEMP_RANGE_C.min, max: WARMEST_PRIMING_C };
const TARGET_RANGE = { min: 1, max: 5 };

export interface PrimingValues {
  volume: string;
  warmest: string;
  target: string;
  sugar: Sugar;
}

export interface PrimingDraft {
  errors: Errors<PrimingValues>;
  grams: number | null;
  mayBurst: boolean;
}

export function readPriming(values: PrimingValues, display: Display): PrimingDraft {
  type Beer = Parameters<typeof primingGrams>[0];
  const { changes, errors } = readChanges<PrimingValues, Beer>(
    values,
    {},
    {
      volume: (text) => ({ litres: parseVolume(text, display).stored }),
      warmest: (text) => ({ warmestC: parseTemperature(text, display, WARMEST_RANGE_C).stored }),
      target: (text) => ({ targetVolumes: parseNumber(text, TARGET_RANGE, 2, display) }),
      sugar: (sugar) => ({ sugar }),
    },
  );
  const isComplete = Object.keys(errors).length === 0;
  return {
    errors,
    grams: isComplete ? Math.round(primingGrams(changes as Beer)) : null,
    mayBurst: (changes.targetVolumes ?? 0) > BOTTLE_SAFE_VOLUMES,
  };
}
