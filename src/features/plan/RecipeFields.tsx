import type { ReactElement } from 'react';

import { isBeer } from '@/domain/timeline';
import { NumberField } from '@/ui/fields/TextField';
import { Pair } from '@/ui/layout';

import { IngredientsField } from './IngredientsField';
import type { PlanForm } from './use-plan-form';

/** The lengths of mash and boil, and the ingredients. */
export function RecipeFields({
  form: { field, values },
  autoFocus,
}: {
  form: PlanForm;
  autoFocus?: boolean;
}): ReactElement {
  const { value, onChange } = field('ingredients');
  const boil = Number(values.boilMinutes) || Infinity;
  const tooEarly = value.lines.find(({ use, count }) => use === 'boil' && Number(count) > boil);
  const boilHint = tooEarly && `Shorter than the addition at ${tooEarly.count} min.`;
  const minutes = { unit: 'min', inputMode: 'numeric' } as const;
  return (
    <>
      <IngredientsField
        value={value}
        isHot={isBeer(values)}
        autoFocus={autoFocus}
        onChange={onChange}
      />
      {isBeer(values) && (
        <Pair>
          <NumberField label="Mash length" {...minutes} {...field('mashMinutes')} />
          <NumberField label="Boil length" {...minutes} {...field('boilMinutes', boilHint)} />
        </Pair>
      )}
    </>
  );
}
