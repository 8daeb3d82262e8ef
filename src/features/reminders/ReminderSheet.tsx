import { type ReactElement, useState } from 'react';

import { dueWords } from '@/domain/agenda';
import type { Batch, Reminder } from '@/domain/batch';
import { brief } from '@/domain/brief';
import { deleteRecord, saveRecord } from '@/domain/edits';
import { figuresOf } from '@/domain/figures';
import { daysBetween } from '@/domain/time';
import { env } from '@/platform/env';
import { Pill } from '@/ui/Pill';
import { TextField } from '@/ui/fields/TextField';
import { ChoiceField } from '@/ui/fields/choices';
import { FormSheet, useForm } from '@/ui/form';
import { Column, Row } from '@/ui/layout';
import { useSheets } from '@/ui/sheet/SheetHost';
import { showToast } from '@/ui/toast';

import { AlarmNotice } from '../alarms/AlarmNotice';
import { useDisplay, useToday } from '../display/DisplayProvider';
import { DayField } from '../display/date-fields';
import { useWrites } from '../log/queries';
import { DeleteRecordButton } from '../undo/DeleteRecordButton';

import { HourField } from './HourField';
import { readReminder, valuesOf } from './reminder-form';

const USUAL = ['Dry hop', 'Cold crash', 'Package'];
const WAYS = { day: 'After pitching', date: 'On a date' };

interface Props {
  batch: Batch;
  reminder?: Reminder;
}

export function ReminderSheet({ batch, reminder }: Props): ReactElement {
  const today = useToday();
  const display = useDisplay();
  const { close } = useSheets();
  const { edit } = useWrites();
  const figures = figuresOf(batch);
  const [original] = useState(() => reminder ?? { id: env.newId(), batchId: batch.id, text: '' });
  const form = useForm(
    valuesOf(original, figures, today),
    (values) => readReminder(values, original, figures, display),
    async (draft) => {
      await edit(batch.id, saveRecord('reminders', draft.reminder));
      close();
      const when = draft.date ? display.day(draft.date, today) : `day ${draft.reminder.day}`;
      showToast(`Reminder set for ${when}`);
    },
  );

  const { date } = form.draft;
  const dayHint = !figures.tank
    ? 'The day of the pitch is day 0.'
    : `Today is day ${daysBetween(figures.tank.from, today)}.`;
  const dueHint = date && `${display.day(date, today)}, ${dueWords(date, today)}.`;

  return (
    <FormSheet title={reminder ? 'Reminder' : 'Remind me'} form={form}>
      <Column>
        <TextField
          label="What"
          placeholder="Check the gravity"
          autoFocus={!reminder}
          {...form.field('what', '')}
        />
        {!reminder && !batch.packaging && (
          <Row wrap style={{ rowGap: 0 }}>
            {USUAL.map((what) => (
              <Pill key={what} label={what} onPress={() => form.set('what', what)} />
            ))}
          </Row>
        )}
      </Column>
      <ChoiceField label="When" options={WAYS} {...form.field('by')} />
      {form.values.by === 'day' ? (
        <TextField label="Day" inputMode="numeric" {...form.field('day', dueHint ?? dayHint)} />
      ) : (
        <DayField
          label="Date"
          {...form.field('date', date && `That is ${dueWords(date, today)}.`)}
        />
      )}
      <HourField />
      <AlarmNotice about="reminder" />
      {reminder && (
        <DeleteRecordButton
          noun="reminder"
          which={brief(reminder.text)}
          record={reminder}
          remove={deleteRecord('reminders', reminder.id)}
          putBack={saveRecord('reminders', reminder)}
        />
      )}
    </FormSheet>
  );
}
