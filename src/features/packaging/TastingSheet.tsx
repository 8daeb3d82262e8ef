import { type ReactElement, useState } from 'react';

import type { Tasting } from '@/domain/batch';
import { deleteTasting, saveTasting } from '@/domain/edits';
import { parseDay, parseNote, readChanges } from '@/domain/entry';
import { env } from '@/platform/env';
import { TextField } from '@/ui/fields/TextField';
import { RatingField } from '@/ui/fields/rating';
import { FormSheet, useEntry } from '@/ui/form';
import { useSheets } from '@/ui/sheet/SheetHost';

import { DeleteRecordButton } from '../log/DeleteRecordButton';
import { useToday } from '../log/DisplayProvider';
import { DayField } from '../log/date-fields';
import { useWrites } from '../log/queries';

export function TastingSheet({
  batchId,
  tasting,
}: {
  batchId: string;
  tasting?: Tasting;
}): ReactElement {
  const today = useToday();
  const { close } = useSheets();
  const { edit } = useWrites();
  const [original] = useState<Tasting>(
    () => tasting ?? { id: env.newId(), batchId, tastedOn: today },
  );
  const initial = {
    rating: original.rating ?? 0,
    note: original.note ?? '',
    day: original.tastedOn,
  };
  const entry = useEntry(
    initial,
    (values) => {
      const draft = readChanges<typeof initial, Tasting>(values, initial, {
        rating: (rating) => ({ rating: rating || undefined }),
        note: (text) => ({ note: parseNote(text) }),
        day: (text) => ({ tastedOn: parseDay(text) }),
      });
      if (values.rating === 0 && values.note.trim() === '')
        draft.errors.note = 'Give a rating, a note or both.';
      return draft;
    },
    ({ changes }) => edit(batchId, saveTasting({ ...original, ...changes })).then(close),
  );

  return (
    <FormSheet title="Tasting note" entry={entry}>
      <RatingField label="Rating" {...entry.field('rating')} />
      <TextField
        label="Note"
        placeholder="Aroma, flavour, what to change"
        multiline
        {...entry.field('note')}
      />
      <DayField label="Tasted" isPast {...entry.field('day')} />
      {tasting && (
        <DeleteRecordButton
          noun="tasting note"
          record={tasting}
          remove={deleteTasting(tasting.id)}
          putBack={saveTasting(tasting)}
        />
      )}
    </FormSheet>
  );
}
