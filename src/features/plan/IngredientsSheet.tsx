import type { ReactElement } from 'react';

import type { Batch } from '@/domain/batch';
import { FormSheet } from '@/ui/form';

import { useWrites } from '../log/queries';

import { RecipeFields } from './RecipeFields';
import { usePlanForm } from './use-plan-form';

export function IngredientsSheet({ batch }: { batch: Batch }): ReactElement {
  const { edit } = useWrites();
  const form = usePlanForm(batch, (change) => edit(batch.id, change));
  return (
    <FormSheet title="Ingredients" form={form}>
      <RecipeFields form={form} autoFocus />
    </FormSheet>
  );
}
