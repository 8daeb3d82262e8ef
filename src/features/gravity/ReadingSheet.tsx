import { type ReactElement, useState } from 'react';

import type { Batch, Reading, Role } from '@/domain/batch';
import { SAMPLE_RANGE_C } from '@/domain/brewing-maths';
import type { Display } from '@/domain/display';
import { deleteReading, undeleteReading } from '@/domain/edits';
import { INSTRUMENT_NAMES, listed } from '@/domain/words';
import { env } from '@/platform/env';
import { Fold } from '@/ui/Fold';
import { TextField } from '@/ui/fields/TextField';
import { Checkbox, ChoiceField } from '@/ui/fields/choices';
import { FormSheet, useForm } from '@/ui/form';
import { useSheets } from '@/ui/sheet/SheetHost';
import { showToast } from '@/ui/toast';

import { useDisplay, useToday } from '../display/DisplayProvider';
import { useWrites } from '../log/queries';
import { DeleteRecordButton } from '../undo/DeleteRecordButton';

import { AdditionQuestion, Markers, OgQuestion } from './ReadingQuestions';
import { GravityField, TakenAtField, TemperatureField } from './SharedFields';
import {
  type ReadingDraft,
  type ReadingValues,
  readingValuesOf,
  readReading,
} from './reading-form';

interface Props {
  batch: Batch;
  /** The reading to edit. */
  reading?: Reading;
  /** The marker that a new reading starts with. */
  role?: Role;
  isFromBoard?: boolean;
}

function howItReads(values: ReadingValues, { outcome }: ReadingDraft, display: Display): string {
  if (!outcome) {
    return values.instrument === 'hydrometer' && display.settings.gravityUnit === 'SG'
      ? `Such as ${display.number('1.050')}, or just 1050`
      : `Such as ${display.number(12.5)}`;
  }
  const { reading, previous } = outcome;
  const change =
    previous && `${display.change(previous, reading)} from ${display.gravity(previous)}`;
  const value = listed(', ', `Reads as ${display.gravity(reading)}`, display.correction(reading));
  return listed(' · ', value, change);
}

export function ReadingSheet({ batch, reading, role = 'none', isFromBoard }: Props): ReactElement {
  const display = useDisplay();
  const today = useToday();
  const { close } = useSheets();
  const { edit } = useWrites();
  const [start] = useState(() => ({
    original: reading ?? { id: env.newId(), batchId: batch.id, takenAt: env.now(), role },
    spareId: env.newId(),
  }));
  const context = { ...start, batch, display, env };
  const form = useForm(
    readingValuesOf(context),
    (values) => readReading(values, context),
    async ({ outcome }) => {
      if (!outcome) return;
      await edit(batch.id, outcome.edit);
      close();
      const gravity = display.gravity(outcome.reading);
      if (outcome.isPreBoil) showToast(`Pre-boil ${gravity} saved with the boil`);
      else if (isFromBoard) showToast(`${gravity} saved to ${batch.name}`);
    },
  );

  const { values, draft, field, set } = form;
  const { errors, startsAt, corrected } = draft;
  const isBackdated = startsAt !== start.original.takenAt;
  const coolest = display.amount(SAMPLE_RANGE_C.max, display.settings.tempUnit);
  const tooHot = `Too hot to correct. Cool the sample to ${coolest} or less.`;
  const asksOfAddition = !!(draft.rise ?? reading?.addition) || values.wasAdded === 'yes';

  return (
    <FormSheet
      title={
        reading ? 'Edit reading' : isFromBoard ? `Add reading to ${batch.name}` : 'Add reading'
      }
      form={form}
    >
      <GravityField
        hero
        autoFocus={!reading}
        instrument={values.instrument}
        onSubmitEditing={form.save.run}
        {...field('gravity', howItReads(values, draft, display))}
      />
      <Markers form={form} batch={batch} />
      {draft.needsOg && <OgQuestion form={form} />}
      {asksOfAddition && <AdditionQuestion form={form} />}
      {isBackdated && (
        <TakenAtField
          field={field}
          startsAt={startsAt}
          hint="An OG belongs at the start of the fermentation."
        />
      )}
      <Fold
        detail={
          isBackdated ? 'Temperature, note, instrument' : 'Temperature, time, note, instrument'
        }
        startsOpen={!!reading}
        mustShow={!!(errors.temperature ?? errors.time ?? errors.note)}
      >
        <TemperatureField field={field} hint={draft.isTooHot ? tooHot : null} />
        {corrected && (
          <Checkbox
            label={`Correct to ${display.gravity(corrected)}`}
            detail="For the sample’s temperature. Both values are kept."
            checked={values.isCorrected}
            onChange={(checked) => set('isCorrected', checked)}
          />
        )}
        {!isBackdated && <TakenAtField field={field} startsAt={startsAt} />}
        <TextField label="Note" placeholder="Optional" multiline {...field('note')} />
        <ChoiceField label="Measured with" options={INSTRUMENT_NAMES} {...field('instrument')} />
      </Fold>
      {reading && (
        <DeleteRecordButton
          noun="reading"
          which={`${display.gravity(reading)}, ${display.when(reading.takenAt, today)}`}
          record={reading}
          remove={deleteReading(reading.id)}
          putBack={undeleteReading(reading, batch.readings.indexOf(reading))}
        />
      )}
    </FormSheet>
  );
}
