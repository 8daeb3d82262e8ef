import type { Edit } from '@/domain/edits';
import { env } from '@/platform/env';
import { type Form, useForm } from '@/ui/form';
import { useSheets } from '@/ui/sheet/SheetHost';

import { useDisplay } from '../display/DisplayProvider';

import {
  type PlanDraft,
  type PlanStart,
  type PlanValues,
  planValuesOf,
  readPlan,
  savePlan,
} from './plan-form';

export type PlanForm = Form<PlanValues, PlanDraft>;

export function usePlanForm(plan: PlanStart, onSave: (edit: Edit) => Promise<void>): PlanForm {
  const display = useDisplay();
  const { close } = useSheets();
  return useForm(
    planValuesOf(plan, display),
    (values) => readPlan(values, plan, display),
    ({ changes }) => onSave(savePlan(changes, env)).then(close),
  );
}
