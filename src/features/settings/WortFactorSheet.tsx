import type { ReactElement } from 'react';

import { parseNumber, readChanges } from '@/domain/entry';
import { type Settings, WORT_FACTOR_RANGE } from '@/domain/settings';
import { NumberField } from '@/ui/fields/TextField';
import { FormSheet, useEntry } from '@/ui/form';
import { useSheets } from '@/ui/sheet/SheetHost';

import { useChangeSettings, useDisplay } from '../log/DisplayProvider';

export function WortFactorSheet(): ReactElement {
  const display = useDisplay();
  const change = useChangeSettings();
  const { close } = useSheets();
  const initial = { factor: display.number(display.settings.wortFactor) };
  const entry = useEntry(
    initial,
    (values) =>
      readChanges<typeof initial, Settings>(values, initial, {
        factor: (text) => ({ wortFactor: parseNumber(text, WORT_FACTOR_RANGE, 3, display) }),
      }),
    ({ changes }) => change(changes).then(close),
  );
  const hint = `Each new Brix reading is divided by it. Most refractometers need ${display.number(1.04)}.`;

  return (
    <FormSheet title="Refractometer" entry={entry}>
      <NumberField label="Wort factor" autoFocus {...entry.field('factor', hint)} />
    </FormSheet>
  );
}
