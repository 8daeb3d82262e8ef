import type { ReactElement } from 'react';

import { type Batch, type Step, type StepKind, stepOf } from '@/domain/batch';
import { changeStep } from '@/domain/edits';
import { parseMoment, parseNote, readChanges, unlessBlank } from '@/domain/parse';
import { wallClockOf } from '@/domain/time';
import { STEP_NAMES } from '@/domain/words';
import { env } from '@/platform/env';
import { Button } from '@/ui/Button';
import { TextField } from '@/ui/fields/TextField';
import { FormSheet, useForm } from '@/ui/form';
import { useSheets } from '@/ui/sheet/SheetHost';

import { TimeField } from '../display/date-fields';
import { useWrites } from '../log/queries';

export function StepSheet({ batch, kind }: { batch: Batch; kind: StepKind }): ReactElement {
  const { close } = useSheets();
  const { edit } = useWrites();
  const { stampedAt = null, note } = stepOf(batch, kind) ?? {};
  const initial = { time: stampedAt ? wallClockOf(stampedAt) : '', note: note ?? '' };
  const form = useForm(
    initial,
    (values) =>
      readChanges<typeof initial, Step>(values, initial, {
        time: (clock) => ({
          stampedAt: unlessBlank(clock, () => parseMoment(clock, stampedAt, env.now())),
        }),
        note: (text) => ({ note: parseNote(text) }),
      }),
    ({ changes }) => edit(batch.id, changeStep(kind, changes, env)).then(close),
  );
  const hasTime = form.values.time !== '';

  return (
    <FormSheet title={STEP_NAMES[kind]} form={form}>
      <TimeField
        label="Time"
        original={stampedAt}
        {...form.field('time', stampedAt && !hasTime ? 'Save will clear this stamp.' : null)}
      />
      <TextField label="Note" multiline {...form.field('note')} />
      {hasTime && <Button label="Clear stamp" kind="danger" onPress={() => form.set('time', '')} />}
    </FormSheet>
  );
}
