import type { ReactElement } from 'react';

import { type Batch, stepOf } from '@/domain/batch';
import { FIGURE_MEANINGS } from '@/domain/figure-words';
import { INSTRUMENT_NAMES } from '@/domain/words';
import { Notice } from '@/ui/Notice';
import { Text } from '@/ui/Text';
import { Checkbox, ChoiceField } from '@/ui/fields/choices';
import type { Form } from '@/ui/form';
import { Column, Pair } from '@/ui/layout';

import { useDisplay, useToday } from '../display/DisplayProvider';

import { GravityField, VolumeFields } from './SharedFields';
import { ogInstrumentOf, type ReadingDraft, type ReadingValues } from './reading-form';

interface Props {
  form: Form<ReadingValues, ReadingDraft>;
}

export function Markers({ form, batch }: Props & { batch: Batch }): ReactElement {
  const display = useDisplay();
  const { role } = form.values;
  const marker = (own: typeof role) => ({
    checked: role === own,
    onChange: (checked: boolean) => form.set('role', checked ? own : 'none'),
  });
  const boil = stepOf(batch, 'boil');
  const filed = boil?.sg != null && display.gravity({ ...boil, sg: boil.sg });
  const explained = role === 'none' && batch.readings.length === 0 ? 'og' : role;
  return (
    <Column>
      <Pair>
        <Checkbox label="Is OG" {...marker('og')} />
        <Checkbox label="Is FG" {...marker('fg')} />
      </Pair>
      {(explained === 'og' || explained === 'fg') && (
        <Text variant="small" color="muted">
          {FIGURE_MEANINGS[explained]}
        </Text>
      )}
      {form.draft.canBePreBoil && (
        <Checkbox
          label="Pre-boil"
          detail={
            role === 'preBoil'
              ? `Kept with the boil${filed ? `, in place of ${filed}` : ''}. It moves no figure.`
              : undefined
          }
          {...marker('preBoil')}
        />
      )}
    </Column>
  );
}

const ANSWERS = { yes: 'Yes', no: 'No' };

export function AdditionQuestion({ form }: Props): ReactElement {
  const display = useDisplay();
  const today = useToday();
  const { values, draft, field } = form;
  const previous = draft.outcome?.previous;
  const hint =
    values.wasAdded === 'yes' && previous
      ? `The ABV will take ${display.gravity(previous)} (${display.when(previous.takenAt, today)}) as the gravity just before.`
      : 'Such as sugar, honey or fruit. The ABV allows for it.';
  return (
    <>
      {draft.rise === 'big' && values.wasAdded !== 'yes' && (
        <Notice
          tone="warning"
          text="That is a big rise for a fermenting beer. Check the digits before you save."
        />
      )}
      <ChoiceField<keyof typeof ANSWERS>
        label="Was something added?"
        options={ANSWERS}
        {...field('wasAdded', hint)}
      />
      {values.wasAdded === 'yes' && <VolumeFields field={field} />}
    </>
  );
}

export function OgQuestion({ form: { values, draft, field } }: Props): ReactElement {
  const display = useDisplay();
  const today = useToday();
  const instrument = ogInstrumentOf(values, display);
  const dated = draft.ogTakenAt ? `, at ${display.when(draft.ogTakenAt, today)}` : '';
  return (
    <>
      <Notice text="Alcohol bends the light, so this Brix reading needs the batch’s OG." />
      <GravityField
        label="OG"
        instrument={instrument}
        {...field('og', `Saved as a reading of its own${dated}.`)}
      />
      <ChoiceField
        label="OG measured with"
        options={INSTRUMENT_NAMES}
        {...field('ogInstrument')}
        value={instrument}
      />
    </>
  );
}
