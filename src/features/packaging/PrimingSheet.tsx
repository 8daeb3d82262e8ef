import type { ReactElement } from 'react';

import type { Batch } from '@/domain/batch';
import { BOTTLE_SAFE_VOLUMES } from '@/domain/brewing-maths';
import { trendOf } from '@/domain/cautions';
import type { Package } from '@/domain/packages';
import { doseText, primingCautionText, TARGETS } from '@/domain/priming';
import { SUGAR_NAMES } from '@/domain/sugars';
import { symbolOf, toStored } from '@/domain/units';
import { Notice } from '@/ui/Notice';
import { Pill } from '@/ui/Pill';
import { Text } from '@/ui/Text';
import { NumberField } from '@/ui/fields/TextField';
import { Checkbox, ChoiceField } from '@/ui/fields/choices';
import { SaveButton, useForm } from '@/ui/form';
import { Column, Row } from '@/ui/layout';
import { Sheet } from '@/ui/sheet/Sheet';
import { useSheets } from '@/ui/sheet/SheetHost';

import { useDisplay } from '../display/DisplayProvider';

import type { PackageValues } from './package-form';
import { primingValuesOf, readPriming } from './priming-form';

interface Props {
  batch: Batch;
  pack: Package;
  onUse(values: Partial<PackageValues>): void;
}

export function PrimingSheet({ batch, pack, onUse }: Props): ReactElement {
  const display = useDisplay();
  const { close } = useSheets();
  const { volumeUnit, tempUnit, weightUnit } = display.settings;
  const caution = primingCautionText(batch);
  const initial = primingValuesOf(pack, display);
  const form = useForm(
    initial,
    (values) => ({ ...readPriming(values, display, !!caution), sugarKind: values.sugar }),
    async ({ result, sugarKind }) => {
      if (result) onUse({ sugar: display.number(result.amount), sugarKind, inputs: result.inputs });
      close();
    },
  );
  const { values, draft, field, set } = form;
  const { result } = draft;
  const grams = result ? toStored(result.amount, weightUnit) : 0;
  const dose = doseText(
    { ...pack, primingGrams: grams, sugar: values.sugar, primingInputs: result?.inputs },
    display,
  );
  const needsNone =
    result && grams === 0 && 'It already holds that much CO₂, so it needs no sugar.';
  const outcome = dose || needsNone || draft.errors.isAcknowledged;

  const footer = (
    <>
      {!!outcome && (
        <Text variant="small" color="muted" align="center">
          {outcome}
        </Text>
      )}
      <SaveButton
        form={{ ...form, isValid: grams > 0 }}
        label={grams > 0 ? `Use ${display.amount(grams, weightUnit)}` : 'Use this amount'}
      />
    </>
  );

  return (
    <Sheet title="Priming sugar" hasUnsavedInput={form.isDirty} footer={footer}>
      {caution ? (
        <Notice tone="warning" text={caution}>
          <Checkbox
            label="Prime it anyway"
            checked={values.isAcknowledged}
            onChange={(isChecked) => set('isAcknowledged', isChecked)}
          />
        </Notice>
      ) : (
        trendOf(batch) !== 'steady' && (
          <Notice
            tone="warning"
            text="Gravity has not been steady for two days. If it is still falling, bottles can burst."
          />
        )
      )}
      <NumberField
        label="Volume packaged"
        unit={symbolOf(volumeUnit)}
        autoFocus={!caution && initial.volume === ''}
        {...field('volume', 'What goes into these containers, not what you brewed.')}
      />
      <NumberField
        label="Warmest temperature"
        unit={symbolOf(tempUnit)}
        signed
        {...field('warmest', 'The warmest that it got after it fermented.')}
      />
      <Column gap="xs">
        <NumberField label="Target CO₂" unit="volumes" {...field('target')} />
        <Row wrap role="radiogroup" aria-label="Carbonation" style={{ rowGap: 0 }}>
          {Object.entries(TARGETS).map(([label, volumes]) => (
            <Pill
              key={label}
              label={label}
              selected={values.target === display.number(volumes)}
              onPress={() => set('target', display.number(volumes))}
            />
          ))}
        </Row>
      </Column>
      {draft.mayBurst && (
        <Notice
          tone="warning"
          text={`Above ${display.number(BOTTLE_SAFE_VOLUMES.toFixed(1))} volumes, ordinary bottles can burst.`}
        />
      )}
      <ChoiceField label="Kind of sugar" options={SUGAR_NAMES} {...field('sugar')} />
    </Sheet>
  );
}
