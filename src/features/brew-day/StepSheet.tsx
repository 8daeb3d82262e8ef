import type { ReactElement } from 'react';

import { type Batch, type StepKind, stepOf } from '@/domain/batch';
import { changeStep } from '@/domain/edits';
import { type Measured, MEASURED, measurementsOf } from '@/domain/measurements';
import { clockFor } from '@/domain/timeline';
import { symbolOf } from '@/domain/units';
import { STEP_NAMES } from '@/domain/words';
import { env } from '@/platform/env';
import { Button } from '@/ui/Button';
import { Text } from '@/ui/Text';
import { NumberField, TextField } from '@/ui/fields/TextField';
import { FormSheet, useForm } from '@/ui/form';
import { useSheets } from '@/ui/sheet/SheetHost';

import { useDisplay } from '../display/DisplayProvider';
import { TimeField } from '../display/date-fields';
import { useWrites } from '../log/queries';

import { instrumentFor, readStep, stepValuesOf } from './step-form';
import { STEP_EXPLANATIONS } from './step-words';

export function StepSheet({ batch, kind }: { batch: Batch; kind: StepKind }): ReactElement {
  const { close } = useSheets();
  const { edit } = useWrites();
  const display = useDisplay();
  const setup = { batch, kind, display, now: env.now };
  const form = useForm(
    stepValuesOf(setup),
    (values) => readStep(values, setup),
    ({ changes }) => edit(batch.id, changeStep(kind, changes, env)).then(close),
  );

  const step = stepOf(batch, kind);
  const hasTime = form.values.time !== '';
  const { tempUnit, gravityUnit, volumeUnit } = display.settings;
  const units = {
    tempC: symbolOf(tempUnit),
    ph: undefined,
    sg: instrumentFor(step, display) === 'refractometer' ? '°Bx' : symbolOf(gravityUnit),
    volumeL: symbolOf(volumeUnit),
  };
  const typed = measurementsOf({ id: '', batchId: '', kind, ...form.draft.changes }, display);
  // A sample's temperature comes only from the reading sheet, which corrects for it.
  const hasSample = step?.tempC != null && !step.hydrometer;
  const measured = (Object.entries(MEASURED[kind]) as [Measured, string][]).filter(
    ([field]) => kind !== 'boil' || field !== 'tempC' || hasSample,
  );

  return (
    <FormSheet title={STEP_NAMES[kind]} form={form}>
      <Text variant="small" color="muted">
        {STEP_EXPLANATIONS[kind]}
      </Text>
      <TimeField
        label="Time"
        original={clockFor(batch, kind)}
        {...form.field('time', step?.stampedAt && !hasTime ? 'Save will clear this stamp.' : null)}
      />
      {measured.map(([field, label]) => {
        const read = typed.find((each) => each.field === field);
        return (
          <NumberField
            key={field}
            label={label}
            placeholder="Optional"
            unit={units[field]}
            {...form.field(field, read && `Reads as ${read.value}`)}
          />
        );
      })}
      <TextField label="Note" multiline {...form.field('note')} />
      {hasTime && <Button label="Clear stamp" kind="danger" onPress={() => form.set('time', '')} />}
    </FormSheet>
  );
}
