import Calculator from '@lucide/icons/icons/calculator';
import type { ReactElement } from 'react';

import type { Batch } from '@/domain/batch';
import { sizeUnitOf } from '@/domain/packages';
import { doseText, excessText, primingCautionText, workingText } from '@/domain/priming';
import { SUGAR_NAMES } from '@/domain/sugars';
import { symbolOf } from '@/domain/units';
import { CONTAINER_NAMES, PRIMING_NAMES } from '@/domain/words';
import { Button } from '@/ui/Button';
import { Notice } from '@/ui/Notice';
import { NumberField } from '@/ui/fields/TextField';
import { ChoiceField } from '@/ui/fields/choices';
import { Column, Pair } from '@/ui/layout';
import { useSheets } from '@/ui/sheet/SheetHost';

import { useDisplay } from '../display/DisplayProvider';

import { PrimingSheet } from './PrimingSheet';
import { containerChange, type PackageDraft, type PackageValues } from './package-form';

interface Props {
  batch: Batch;
  values: PackageValues;
  draft: PackageDraft;
  onChange(changed: Partial<PackageValues>): void;
}

function SugarFields({ batch, values, draft: { pack, errors }, onChange }: Props): ReactElement {
  const display = useDisplay();
  const { open } = useSheets();
  const isRead = !errors.sugar;
  const facts = [
    `Reads as ${display.priming(pack)}`,
    doseText(pack, display),
    workingText(pack, display),
  ];
  const caution = primingCautionText(batch);
  const excess = isRead && excessText(pack, batch, display);
  return (
    <>
      {caution && <Notice tone="warning" text={caution} />}
      <Column gap="sm">
        <NumberField
          label="Priming sugar"
          unit={symbolOf(display.settings.weightUnit)}
          value={values.sugar}
          onChange={(sugar) => onChange({ sugar })}
          hint={isRead ? facts.filter(Boolean).join('\n') : 'Needed when you prime with sugar.'}
          // Beside the field, where the keyboard cannot hide it. It does not hold up Save.
          error={excess || (values.sugar === '' ? null : errors.sugar)}
        />
        <Button
          label="Work out the sugar"
          kind="secondary"
          icon={Calculator}
          onPress={() => open(<PrimingSheet batch={batch} pack={pack} onUse={onChange} />)}
        />
      </Column>
      <ChoiceField
        label="Kind of sugar"
        options={SUGAR_NAMES}
        value={values.sugarKind}
        onChange={(sugarKind) => onChange({ sugarKind })}
      />
    </>
  );
}

/** One package's part of the docket. */
export function PackageFields(props: Props): ReactElement {
  const { values, draft, onChange } = props;
  const { settings } = useDisplay();
  return (
    <>
      <ChoiceField
        label="Container"
        options={CONTAINER_NAMES}
        value={values.container}
        onChange={(container) => onChange(containerChange(values.container, container))}
      />
      <Pair>
        <NumberField
          label="Count"
          placeholder="Optional"
          inputMode="numeric"
          value={values.count}
          onChange={(count) => onChange({ count })}
          error={draft.errors.count}
        />
        <NumberField
          label="Size of each"
          unit={symbolOf(sizeUnitOf(values.container, settings))}
          value={values.size}
          onChange={(size) => onChange({ size })}
          error={draft.errors.size}
        />
      </Pair>
      <ChoiceField
        label="Priming"
        options={PRIMING_NAMES}
        value={values.priming}
        onChange={(priming) => onChange({ priming })}
      />
      {values.priming === 'sugar' && <SugarFields {...props} />}
    </>
  );
}
