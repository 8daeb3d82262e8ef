import { router } from 'expo-router';
import type { ReactElement } from 'react';

import type { Batch, Plan } from '@/domain/batch';
import { changePlan, newBatch } from '@/domain/edits';
import { symbolOf } from '@/domain/units';
import { METHOD_NAMES } from '@/domain/words';
import { env } from '@/platform/env';
import { NumberField, TextField } from '@/ui/fields/TextField';
import { ChoiceField } from '@/ui/fields/choices';
import { FormSheet, useForm } from '@/ui/form';
import { Pair } from '@/ui/layout';
import { useSheets } from '@/ui/sheet/SheetHost';

import { useDisplay } from '../display/DisplayProvider';
import { useWrites } from '../log/queries';

import { planValuesOf, readPlan } from './plan-form';

const BLANK_PLAN: Plan = { name: '', method: 'extract' };

interface Props {
  title: string;
  plan: Plan;
  onSave(changes: Partial<Plan>): Promise<void>;
}

function PlanSheet({ title, plan, onSave }: Props): ReactElement {
  const display = useDisplay();
  const { close } = useSheets();
  const { volumeUnit, gravityUnit } = display.settings;
  const form = useForm(
    planValuesOf(plan, display),
    (values) => readPlan(values, plan, display),
    ({ changes }) => onSave(changes).then(close),
  );
  const { field, draft } = form;
  const readAs = (text: string | null): string | null => text && `Reads as ${text}`;

  return (
    <FormSheet title={title} form={form}>
      <TextField
        label="Name"
        autoFocus={plan.name === ''}
        autoCapitalize="words"
        onSubmitEditing={form.save.run}
        {...field('name')}
      />
      <TextField label="Style" placeholder="Optional" autoCapitalize="words" {...field('style')} />
      <ChoiceField label="Method" options={METHOD_NAMES} {...field('method')} />
      <Pair>
        <NumberField
          label="Volume"
          unit={symbolOf(volumeUnit)}
          {...field('volume', readAs(display.volume(draft.changes)))}
        />
        <NumberField
          label="Target OG"
          unit={symbolOf(gravityUnit)}
          {...field('targetOg', readAs(display.targetOg(draft.changes)))}
        />
      </Pair>
      <TextField
        label="Notes"
        placeholder="Recipe, yeast, anything to remember"
        multiline
        {...field('notes')}
      />
    </FormSheet>
  );
}

/** With `from`, a batch that is not yet saved, this is Brew again. */
export function NewBatchSheet({ from, plan = from }: { from?: Batch; plan?: Plan }): ReactElement {
  const { add } = useWrites();
  const start = plan ?? BLANK_PLAN;
  const create = async (changes: Partial<Plan>): Promise<void> => {
    const batch = from ? { ...from, ...changes } : newBatch({ ...start, ...changes }, env);
    await add(batch);
    router.push(`/batch/${batch.id}`);
  };
  return <PlanSheet title={plan ? 'Brew again' : 'New batch'} plan={start} onSave={create} />;
}

export function EditBatchSheet({ batch }: { batch: Batch }): ReactElement {
  const { edit } = useWrites();
  return (
    <PlanSheet
      title="Edit batch"
      plan={batch}
      onSave={(changes) => edit(batch.id, changePlan(changes))}
    />
  );
}
