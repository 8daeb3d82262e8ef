import type { ReactElement } from 'react';

import { WORT_FACTOR_RANGE } from '@/domain/brewing-maths';
import { parseNumber, readChanges } from '@/domain/parse';
import type { Settings } from '@/domain/settings';
import { NumberField } from '@/ui/fields/TextField';
import { FormSheet, useForm } from '@/ui/form';
import { useSheets } from '@/ui/sheet/SheetHost';

import { useChangeSettings, useDisplay } from '../display/DisplayProvider';

export function WortFactorSheet(): ReactElement {
  const display = useDisplay();
  const change = useChangeSettings();
  const { close } = useSheets();
  const initial = { factor: display.number(display.settings.wortFactor) };
  const form = useForm(
    initial,
    (values) =>
      readChanges<typeof initial, Settings>(values, initial, {
        factor: (text) => ({ wortFactor: parseNumber(text, WORT_FACTOR_RANGE, 3, display) }),
      }),
    ({ changes }) => change(changes).then(close),
  );
  const hint = `Each new Brix reading is divided by it. Most refractometers need ${display.number(1.04)}.`;

  return (
    <FormSheet title="Refractometer" form={form}>
      <NumberField label="Wort factor" autoFocus {...form.field('factor', hint)} />
    </FormSheet>
  );
}
