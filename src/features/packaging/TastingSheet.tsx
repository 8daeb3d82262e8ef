import { type ReactElement, useState } from 'react';

import type { Tasting } from '@/domain/batch';
import { deleteRecord, saveRecord } from '@/domain/edits';
import { parseDay, parseNote, readChanges } from '@/domain/parse';
import { env } from '@/platform/env';
import { TextField } from '@/ui/fields/TextField';
import { RatingField } from '@/ui/fields/rating';
import { FormSheet, useForm } from '@/ui/form';
import { useSheets } from '@/ui/sheet/SheetHost';

import { useDisplay, useToday } from '../display/DisplayProvider';
import { DayField } from '../display/date-fields';
import { useWrites } from '../log/queries';
import { DeleteRecordButton } from '../undo/DeleteRecordButton';

export function TastingSheet({
  batchId,
  tasting,
}: {
  batchId: string;
  tasting?: Tasting;
}): ReactElement {
  const display = useDisplay();
  const today = useToday();
  const { close } = useSheets();
  const { edit } = useWrites();
  const [original] = useState<Tasting>(
    () => tasting ?? { id: env.newId(), batchId, tastedOn: today },
  );
  const initial = {
    rating: original.rating ?? 0,
    note: original.note ?? '',
    nextTime: original.nextTime ?? '',
    day: original.tastedOn,
  };
  const form = useForm(
    initial,
    (values) => {
      const draft = readChanges<typeof initial, Tasting>(values, initial, {
        rating: (rating) => ({ rating: rating || undefined }),
        note: (text) => ({ note: parseNote(text) }),
        nextTime: (text) => ({ nextTime: parseNote(text) }),
        day: (text) => ({ tastedOn: parseDay(text) }),
      });
      if (values.rating === 0 && (values.note + values.nextTime).trim() === '')
        draft.errors.note = 'Give a rating, a note or both.';
      return draft;
    },
    ({ changes }) => edit(batchId, saveRecord('tastings', { ...original, ...changes })).then(close),
  );

  return (
    <FormSheet title="Tasting note" form={form}>
      <RatingField label="Rating" {...form.field('rating')} />
      <TextField
        label="Note"
        placeholder="Aroma, flavour, head"
        multiline
        {...form.field('note')}
      />
      <TextField
        label="Next time"
        placeholder="What to change"
        multiline
        {...form.field('nextTime', 'Shown when you brew it again.')}
      />
      <DayField label="Tasted" isPast {...form.field('day')} />
      {tasting && (
        <DeleteRecordButton
          noun="tasting note"
          which={display.day(tasting.tastedOn)}
          record={tasting}
          remove={deleteRecord('tastings', tasting.id)}
          putBack={saveRecord('tastings', tasting)}
        />
      )}
    </FormSheet>
  );
}
