import { router } from 'expo-router';
import type { ReactElement } from 'react';

import type { Batch } from '@/domain/batch';
import { litresLeft, noteSplit, siblingName, splitOff, tasksAheadOf } from '@/domain/lineage';
import { symbolOf } from '@/domain/units';
import { env } from '@/platform/env';
import { Text } from '@/ui/Text';
import { NumberField, TextField } from '@/ui/fields/TextField';
import { Checkbox } from '@/ui/fields/choices';
import { FormSheet, useForm } from '@/ui/form';
import { useSheets } from '@/ui/sheet/SheetHost';

import { useDisplay } from '../display/DisplayProvider';
import { useWrites } from '../log/queries';

import { readSplit, type SplitValues } from './split-form';

export function SplitSheet({ batch }: { batch: Batch }): ReactElement {
  const display = useDisplay();
  const { close } = useSheets();
  const { add } = useWrites();
  const initial: SplitValues = { name: siblingName(batch), volume: '', takesTasks: false };
  const form = useForm(
    initial,
    (values) => readSplit(values, batch, display),
    async ({ half }) => {
      const sibling = splitOff(batch, half, env);
      await add(sibling, { id: batch.id, edit: noteSplit(sibling) });
      close();
      router.push(`/batch/${sibling.id}`);
    },
  );
  const { draft, field, values, set } = form;
  const left = display.volume({ volumeL: litresLeft(batch, draft.half.volumeL) });
  const tasks = tasksAheadOf(batch);
  const hasFg = batch.readings.some(({ role }) => role === 'fg');

  return (
    <FormSheet title="Split" form={form}>
      <Text color="muted">
        The new half starts with a copy of the history so far. From here on, each has its own
        readings and packaging.{hasFg && ' The FG marker stays with the first half.'}
      </Text>
      <TextField label="Name" autoCapitalize="words" {...field('name')} />
      <NumberField
        label="Volume moved"
        placeholder="Optional"
        unit={symbolOf(display.settings.volumeUnit)}
        {...field('volume', left && `Leaves ${left} in the first half.`)}
      />
      {tasks.length > 0 && (
        <Checkbox
          label="Copy what is still to do"
          detail={tasks.join(' · ')}
          checked={values.takesTasks}
          onChange={(isChecked) => set('takesTasks', isChecked)}
        />
      )}
    </FormSheet>
  );
}
