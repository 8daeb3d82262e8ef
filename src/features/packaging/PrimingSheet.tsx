import type { ReactElement } from 'react';

import type { Batch } from '@/domain/batch';
import { BOTTLE_SAFE_VOLUMES, type Sugar } from '@/domain/brewing-maths';
import { trendOf } from '@/domain/cautions';
import { fieldText } from '@/domain/parse';
import { symbolOf } from '@/domain/units';
import { Notice } from '@/ui/Notice';
import { NumberField } from '@/ui/fields/TextField';
import { ChoiceField } from '@/ui/fields/choices';
import { FormSheet, useForm } from '@/ui/form';
import { useSheets } from '@/ui/sheet/SheetHost';

import { useDisplay } from '../display/DisplayProvider';

import { type PrimingValues, readPriming } from './priming-form';

const SUGAR_NAMES: Record<Sugar, string> = { table: 'Table sugar', corn: 'Corn sugar' };

const CAUTIONS = {
  falling: 'Gravity was still falling at the last reading. If it goes on, bottles can burst.',
  unknown: 'Gravity has not been steady for two days. If it is still falling, bottles can burst.',
  steady: null,
};

export function PrimingSheet({
  batch,
  onUse,
}: {
  batch: Batch;
  onUse(amount: string): void;
}): ReactElement {
  const display = useDisplay();
  const { close } = useSheets();
  const { volumeUnit, tempUnit, weightUnit } = display.settings;
  const initial: PrimingValues = {
    volume: '',
    warmest: '',
    target: display.number(2.4),
    sugar: 'table',
  };
  const form = useForm(
    initial,
    (values) => readPriming(values, display),
    async ({ grams }) => {
      onUse(fieldText(grams, weightUnit, null, display));
      close();
    },
  );
  const { draft, field } = form;
  const caution = CAUTIONS[trendOf(batch)];

  return (
    <FormSheet
      title="Priming sugar"
      form={{ ...form, isValid: !!draft.grams }}
      saveLabel={draft.grams ? `Use ${display.amount(draft.grams, weightUnit)}` : 'Use this amount'}
    >
      {caution && <Notice tone="warning" text={caution} />}
      <NumberField
        label="Volume packaged"
        unit={symbolOf(volumeUnit)}
        autoFocus
        {...field('volume', 'What goes into the bottles, not what you brewed.')}
      />
      <NumberField
        label="Warmest temperature"
        unit={symbolOf(tempUnit)}
        signed
        {...field('warmest', 'The warmest that the beer got after it fermented.')}
      />
      <NumberField label="Target CO₂" unit="volumes" {...field('target')} />
      {draft.mayBurst && (
        <Notice
          tone="warning"
          text={`Above ${display.number(BOTTLE_SAFE_VOLUMES.toFixed(1))} volumes, ordinary bottles can burst.`}
        />
      )}
      <ChoiceField label="Kind of sugar" options={SUGAR_NAMES} {...field('sugar')} />
      {draft.grams === 0 && (
        <Notice text="The beer already holds that much CO₂, so it needs no sugar." />
      )}
    </FormSheet>
  );
}
