import type { Method, Plan } from '@/domain/batch';
import type { Display } from '@/domain/display';
import {
  type Errors,
  parseGravity,
  parseName,
  parseNote,
  parseVolume,
  readChanges,
  fieldText,
  unlessBlank,
} from '@/domain/parse';

export interface PlanValues {
  name: string;
  style: string;
  method: Method | null;
  volume: string;
  targetOg: string;
  notes: string;
}

export function planValuesOf(plan: Plan, display: Display): PlanValues {
  const { volumeUnit, gravityUnit } = display.settings;
  return {
    name: plan.name,
    style: plan.style ?? '',
    method: plan.method,
    volume: fieldText(plan.volumeL, volumeUnit, plan.volumeTyped, display),
    targetOg: fieldText(plan.targetOg, gravityUnit, plan.targetOgTyped, display),
    notes: plan.notes ?? '',
  };
}

export function readPlan(
  values: PlanValues,
  original: Plan,
  display: Display,
): { changes: Partial<Plan>; errors: Errors<PlanValues> } {
  const untouched = { ...planValuesOf(original, display), name: original.name || undefined };
  return readChanges<PlanValues, Plan>(values, untouched, {
    name: (text) => ({ name: parseName(text) }),
    style: (text) => ({ style: parseNote(text) }),
    method: (method) => ({ method }),
    volume(text) {
      const volume = unlessBlank(text, () => parseVolume(text, display));
      return { volumeL: volume?.stored, volumeTyped: volume?.typed };
    },
    targetOg(text) {
      const target = unlessBlank(text, () => parseGravity(text, display));
      return { targetOg: target?.stored, targetOgTyped: target?.typed };
    },
    notes: (text) => ({ notes: parseNote(text) }),
  });
}
