import { router } from 'expo-router';
import type { ReactElement } from 'react';

import type { Batch } from '@/domain/batch';
import { colourName } from '@/domain/colours';
import { type Edit, newBatch } from '@/domain/edits';
import { isBeer } from '@/domain/timeline';
import { symbolOf } from '@/domain/units';
import { counted, DRINK_NAMES, METHOD_NAMES } from '@/domain/words';
import { env } from '@/platform/env';
import { Fold } from '@/ui/Fold';
import { NumberField, TextField } from '@/ui/fields/TextField';
import { ChoiceField } from '@/ui/fields/choices';
import { FormSheet } from '@/ui/form';
import { Column, Pair } from '@/ui/layout';

import { useDisplay } from '../display/DisplayProvider';
import { useWrites } from '../log/queries';

import { ColourField } from './ColourField';
import { RecipeFields } from './RecipeFields';
import type { PlanStart } from './plan-form';
import { usePlanForm } from './use-plan-form';

const BLANK_PLAN: PlanStart = { name: '', method: 'extract' };

interface Props {
  title: string;
  plan: PlanStart;
  onSave(edit: Edit): Promise<void>;
}

function PlanSheet({ title, plan, onSave }: Props): ReactElement {
  const display = useDisplay();
  const { volumeUnit, gravityUnit } = display.settings;
  const form = usePlanForm(plan, onSave);
  const { field, values } = form;
  const { changes, errors } = form.draft;
  const readAs = (text: string | null): string | null => text && `Reads as ${text}`;
  const details = [values.colour && colourName(values.colour), values.yeast, values.fermenter];
  const lineCount = values.ingredients.lines.length;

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
      <ChoiceField label="Drink" options={DRINK_NAMES} {...field('drink')} />
      {isBeer(values) && <ChoiceField label="Method" options={METHOD_NAMES} {...field('method')} />}
      <Pair>
        <NumberField
          label="Volume"
          unit={symbolOf(volumeUnit)}
          {...field('volume', readAs(display.volume(changes)))}
        />
        <NumberField
          label="Target OG"
          unit={symbolOf(gravityUnit)}
          {...field('targetOg', readAs(display.targetOg(changes)) ?? 'Starting gravity')}
        />
      </Pair>
      <Column gap="sm">
        <Fold
          label="Colour, yeast and fermenter"
          detail={details.filter(Boolean).join(' · ') || undefined}
          mustShow={!!(errors.yeast ?? errors.fermenter)}
        >
          <ColourField drink={values.drink} {...field('colour')} />
          <TextField label="Yeast" placeholder="Optional" {...field('yeast')} />
          <TextField label="Fermenter" placeholder="Optional" {...field('fermenter')} />
        </Fold>
        <Fold
          label="Ingredients"
          detail={lineCount > 0 ? counted(lineCount, 'line') : undefined}
          mustShow={!!(errors.ingredients ?? errors.mashMinutes ?? errors.boilMinutes)}
        >
          <RecipeFields form={form} />
        </Fold>
      </Column>
      <TextField label="Notes" placeholder="Anything to remember" multiline {...field('notes')} />
    </FormSheet>
  );
}

/** With `from`, a batch that is not yet saved, this is Brew again. */
export function NewBatchSheet({ from }: { from?: Batch }): ReactElement {
  const { add } = useWrites();
  const create = async (edit: Edit): Promise<void> => {
    const batch = edit(from ?? newBatch(BLANK_PLAN, env));
    await add(batch);
    router.push(`/batch/${batch.id}`);
  };
  return (
    <PlanSheet
      title={from ? 'Brew again' : 'New batch'}
      plan={from ?? BLANK_PLAN}
      onSave={create}
    />
  );
}

export function EditBatchSheet({ batch }: { batch: Batch }): ReactElement {
  const { edit } = useWrites();
  return <PlanSheet title="Edit batch" plan={batch} onSave={(change) => edit(batch.id, change)} />;
}
