import { type ReactElement, useState } from 'react';

import type { Batch, Reading, Role } from '@/domain/batch';
import { SAMPLE_RANGE_C } from '@/domain/brewing-maths';
import type { Display } from '@/domain/display';
import { deleteReading, undeleteReading } from '@/domain/edits';
import { symbolOf } from '@/domain/units';
import { INSTRUMENT_NAMES } from '@/domain/words';
import { env } from '@/platform/env';
import { Notice } from '@/ui/Notice';
import { NumberField, TextField } from '@/ui/fields/TextField';
import { Checkbox, ChoiceField } from '@/ui/fields/choices';
import { FormSheet, useForm } from '@/ui/form';
import { Pair } from '@/ui/layout';
import { useSheets } from '@/ui/sheet/SheetHost';
import { showToast } from '@/ui/toast';

import { useDisplay } from '../display/DisplayProvider';
import { TimeField } from '../display/date-fields';
import { useWrites } from '../log/queries';
import { DeleteRecordButton } from '../undo/DeleteRecordButton';

import { type ReadingDraft, readingValuesOf, readReading } from './reading-form';

interface Props {
  batch: Batch;
  /** The reading to edit. */
  reading?: Reading;
  /** The marker that a new reading starts with. */
  role?: Role;
  isFromBoard?: boolean;
}

function howItReads({ outcome }: ReadingDraft, display: Display): string | null {
  if (!outcome) return null;
  const { reading, previous } = outcome;
  const change =
    previous && `${display.change(previous, reading)} from ${display.gravity(previous)}`;
  const value = [`Reads as ${display.gravity(reading)}`, display.correction(reading)];
  return [value.filter(Boolean).join(', '), change].filter(Boolean).join(' · ');
}

export function ReadingSheet({ batch, reading, role = 'none', isFromBoard }: Props): ReactElement {
  const display = useDisplay();
  const { close } = useSheets();
  const { edit } = useWrites();
  const [start] = useState(() => ({
    original: reading ?? { id: env.newId(), batchId: batch.id, takenAt: env.now(), role },
    spareId: env.newId(),
  }));
  const context = { ...start, batch, display, now: env.now };
  const form = useForm(
    readingValuesOf(context),
    (values) => readReading(values, context),
    async ({ outcome }) => {
      if (!outcome) return;
      await edit(batch.id, outcome.edit);
      close();
      if (isFromBoard) showToast(`${display.gravity(outcome.reading)} saved to ${batch.name}`);
    },
  );

  const { values, draft, field, set } = form;
  const { gravityUnit, tempUnit } = display.settings;
  const isBrix = values.instrument === 'refractometer';
  const isPlato = !isBrix && gravityUnit === 'P';
  const example =
    isBrix || isPlato
      ? `Such as ${display.number(12.5)}`
      : `Such as ${display.number('1.050')}, or just 1050`;
  const marker = (own: Role) => ({
    checked: values.role === own,
    onChange: (checked: boolean) => set('role', checked ? own : 'none'),
  });

  return (
    <FormSheet
      title={
        reading ? 'Edit reading' : isFromBoard ? `Add reading to ${batch.name}` : 'Add reading'
      }
      form={form}
    >
      <NumberField
        hero
        autoFocus={!reading}
        label={isBrix ? 'Brix' : isPlato ? 'Plato' : 'SG'}
        unit={isBrix ? '°Bx' : isPlato ? symbolOf('P') : undefined}
        signed={isPlato}
        onSubmitEditing={form.save.run}
        {...field('gravity', howItReads(draft, display) ?? example)}
      />
      {draft.outcome?.isLikelySlip && (
        <Notice
          tone="warning"
          text="That is a big rise for a fermenting beer. Check the digits before you save."
        />
      )}
      {draft.needsOg && (
        <>
          <Notice text="Alcohol bends the light, so this Brix reading needs the batch’s OG." />
          <NumberField
            label="OG"
            unit={symbolOf(gravityUnit)}
            {...field('og', 'Saved as a reading of its own.')}
          />
        </>
      )}
      <Pair>
        <Checkbox label="Is OG" {...marker('og')} />
        <Checkbox label="Is FG" {...marker('fg')} />
      </Pair>
      <NumberField
        label="Temperature"
        placeholder="Optional"
        unit={symbolOf(tempUnit)}
        signed
        {...field(
          'temperature',
          draft.isTooHot
            ? `Too hot to correct. Cool the sample to ${display.amount(SAMPLE_RANGE_C.max, tempUnit)} or less.`
            : null,
        )}
      />
      {draft.corrected && (
        <Checkbox
          label={`Correct to ${display.gravity(draft.corrected)}`}
          detail="For the sample’s temperature. Both values are kept."
          checked={values.isCorrected}
          onChange={(checked) => set('isCorrected', checked)}
        />
      )}
      <TimeField
        label="Time"
        original={reading?.takenAt}
        {...field('time', reading && values.time === '' ? display.when(reading.takenAt) : null)}
      />
      <TextField label="Note" placeholder="Optional" multiline {...field('note')} />
      <ChoiceField label="Measured with" options={INSTRUMENT_NAMES} {...field('instrument')} />
      {reading && (
        <DeleteRecordButton
          noun="reading"
          record={reading}
          remove={deleteReading(reading.id)}
          putBack={undeleteReading(reading, batch.readings.indexOf(reading))}
        />
      )}
    </FormSheet>
  );
}
