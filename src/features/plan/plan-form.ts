import type { Batch, Drink, Env, Method, Plan } from '@/domain/batch';
import { plannedMinutes } from '@/domain/countdown';
import type { Display } from '@/domain/display';
import { changeIngredients, changePlan, type Edit, type IngredientChange } from '@/domain/edits';
import {
  type Errors,
  fieldText,
  parseGravity,
  parseName,
  parseNote,
  parseNumber,
  parseVolume,
  readChanges,
  unlessBlank,
} from '@/domain/parse';
import { isSame } from '@/domain/records/same';

import { listValuesOf, type ListValues, parseList } from './ingredients-form';

// A mash can be left overnight.
const LENGTH_RANGE = { min: 1, max: 1440 };

export type PlanStart = Plan & Pick<Batch, 'ingredients'>;

export interface PlanValues {
  name: string;
  style: string;
  drink: Drink;
  method: Method | null;
  colour: string | null;
  yeast: string;
  fermenter: string;
  volume: string;
  targetOg: string;
  mashMinutes: string;
  boilMinutes: string;
  ingredients: ListValues;
  notes: string;
}

export interface PlanDraft {
  changes: Partial<Plan> & { lines?: IngredientChange[] };
  errors: Errors<PlanValues>;
}

export function planValuesOf(plan: PlanStart, display: Display): PlanValues {
  const { volumeUnit, gravityUnit } = display.settings;
  return {
    name: plan.name,
    style: plan.style ?? '',
    drink: plan.drink ?? 'beer',
    method: plan.method,
    colour: plan.colour ?? null,
    yeast: plan.yeast ?? '',
    fermenter: plan.fermenter ?? '',
    volume: fieldText(plan.volumeL, volumeUnit, plan.volumeTyped, display),
    targetOg: fieldText(plan.targetOg, gravityUnit, plan.targetOgTyped, display),
    mashMinutes: String(plannedMinutes(plan, 'mash')),
    boilMinutes: String(plannedMinutes(plan, 'boil')),
    ingredients: listValuesOf(plan.ingredients),
    notes: plan.notes ?? '',
  };
}

export function readPlan(values: PlanValues, original: PlanStart, display: Display): PlanDraft {
  const first = planValuesOf(original, display);
  const untouched = { ...first, name: original.name || undefined };
  const minutes = (text: string): number | undefined =>
    unlessBlank(text, () => parseNumber(text, LENGTH_RANGE, 0, display));

  return readChanges<PlanValues, PlanDraft['changes']>(values, untouched, {
    name: (text) => ({ name: parseName(text) }),
    style: (text) => ({ style: parseNote(text) }),
    method: (method) => ({ method }),
    // Only beer is made from extract or grain.
    drink: (drink) => (drink === 'beer' ? { drink } : { drink, method: null }),
    colour: (colour) => ({ colour: colour ?? undefined }),
    yeast: (text) => ({ yeast: parseNote(text) }),
    fermenter: (text) => ({ fermenter: parseNote(text) }),
    volume(text) {
      const volume = unlessBlank(text, () => parseVolume(text, display));
      return { volumeL: volume?.stored, volumeTyped: volume?.typed };
    },
    targetOg(text) {
      const target = unlessBlank(text, () => parseGravity(text, display));
      return { targetOg: target?.stored, targetOgTyped: target?.typed };
    },
    mashMinutes: (text) => ({ mashMinutes: minutes(text) }),
    boilMinutes: (text) => ({ boilMinutes: minutes(text) }),
    ingredients: (list) =>
      isSame(list, first.ingredients) ? {} : { lines: parseList(list, first.ingredients, display) },
    notes: (text) => ({ notes: parseNote(text) }),
  });
}

export const savePlan =
  ({ lines, ...plan }: PlanDraft['changes'], env: Env): Edit =>
  (batch) =>
    changePlan(plan)(lines ? changeIngredients(lines, env)(batch) : batch);
