import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import type { Batch, Entry } from '@/domain/batch';
import { deleteRecord, saveRecord } from '@/domain/edits';
import { EVENT_NAMES, EVENTS } from '@/domain/events';
import { entryTitle } from '@/domain/journal';
import { INSTRUMENT_NAMES } from '@/domain/words';
import { env } from '@/platform/env';
import { Pill } from '@/ui/Pill';
import { Text } from '@/ui/Text';
import { NumberField, TextField } from '@/ui/fields/TextField';
import { ChoiceField } from '@/ui/fields/choices';
import { FormSheet, useForm } from '@/ui/form';
import { Pair, Row } from '@/ui/layout';
import { useSheets } from '@/ui/sheet/SheetHost';

import { useDisplay, useToday } from '../display/DisplayProvider';
import { useWrites } from '../log/queries';
import { DeleteRecordButton } from '../undo/DeleteRecordButton';

import { GravityField, TakenAtField, TemperatureField, VolumeFields } from './SharedFields';
import { type EntryForm, entryValuesOf, readEntry } from './entry-form';

/** Adds a line to the journal, or edits `entry`. */
export function EntrySheet({ batch, entry }: { batch: Batch; entry?: Entry }): ReactElement {
  const display = useDisplay();
  const today = useToday();
  const { close } = useSheets();
  const { edit } = useWrites();
  const [start] = useState<Pick<EntryForm, 'original' | 'spareIds'>>(() => ({
    original: entry ?? { id: env.newId(), batchId: batch.id, takenAt: env.now() },
    spareIds: [env.newId(), env.newId()],
  }));
  const context = { ...start, batch, display, env };
  const form = useForm(
    entryValuesOf(context),
    (values) => readEntry(values, context),
    async (draft) => {
      if (!draft.edit) return;
      await edit(batch.id, draft.edit);
      close();
    },
  );
  const { values, field, set } = form;
  const { event, instrument } = values;
  const gravity = (side: 'before' | 'after'): ReactElement => {
    const read = form.draft.read?.[side];
    const hint = read && `Reads as ${display.gravity(read)}`;
    return (
      <GravityField label={`Gravity ${side}`} instrument={instrument} {...field(side, hint)} />
    );
  };

  return (
    <FormSheet title={entry ? 'Edit note' : 'Add note'} form={form}>
      <Row wrap role="group" aria-label="What happened" style={styles.events}>
        {EVENTS.map((each) => (
          <Pill
            key={each}
            role="checkbox"
            label={EVENT_NAMES[each]}
            selected={each === event}
            onPress={() => set('event', each === event ? null : each)}
          />
        ))}
      </Row>
      {event === 'added' && (
        <>
          <Text variant="small" color="muted">
            For sugar, honey, fruit or water, give both gravities, and the ABV allows for it.
          </Text>
          <Pair>
            {gravity('before')}
            {gravity('after')}
          </Pair>
          <VolumeFields field={field} />
          <ChoiceField label="Measured with" options={INSTRUMENT_NAMES} {...field('instrument')} />
        </>
      )}
      <TextField label="Note" multiline {...field('note')} />
      <Pair>
        <TemperatureField field={field} />
        <NumberField label="pH" {...field('ph')} />
      </Pair>
      <TakenAtField field={field} startsAt={start.original.takenAt} />
      {entry && (
        <DeleteRecordButton
          noun="note"
          which={`${entryTitle(entry)}, ${display.when(entry.takenAt, today)}`}
          record={entry}
          remove={deleteRecord('journal', entry.id)}
          putBack={saveRecord('journal', entry)}
        />
      )}
    </FormSheet>
  );
}

const styles = StyleSheet.create({ events: { rowGap: 0 } });
