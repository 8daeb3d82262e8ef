import type { ReactElement } from 'react';

import type { Display } from '@/domain/display';
import { type Edit, explainRises } from '@/domain/edits';
import type { Rise } from '@/domain/rises';
import { Button } from '@/ui/Button';
import { Notice } from '@/ui/Notice';
import { Text } from '@/ui/Text';
import { Checkbox } from '@/ui/fields/choices';
import { FormSheet, useForm } from '@/ui/form';
import { Column, Pair } from '@/ui/layout';
import { useSheets } from '@/ui/sheet/SheetHost';
import { showError } from '@/ui/toast';

import { useDisplay, useToday } from '../display/DisplayProvider';
import { useWrites } from '../log/queries';

interface Props {
  batchId: string;
  rises: Rise[];
}

const span = ({ before, after }: Rise, display: Display): string =>
  `${display.gravityNumber(before)} to ${display.gravity(after)}`;

function answering(rises: Rise[], wasAdded: (index: number) => boolean): Edit {
  const answers = rises.flatMap(({ readings }, index) =>
    readings.map(({ id }) => [id, wasAdded(index)] as const),
  );
  return explainRises(new Map(answers));
}

function RisesSheet({ batchId, rises }: Props): ReactElement {
  const display = useDisplay();
  const today = useToday();
  const { close } = useSheets();
  const { edit } = useWrites();
  const form = useForm<Record<number, boolean>, { errors: object; edit: Edit }>(
    Object.fromEntries(rises.map((_, index) => [index, true])),
    (values) => ({ errors: {}, edit: answering(rises, (index) => values[index]!) }),
    (draft) => edit(batchId, draft.edit).then(close),
  );
  return (
    <FormSheet title="When was something added?" form={form}>
      <Text color="muted">Untick any rise that was a misreading. The ABV allows for the rest.</Text>
      <Column>
        {rises.map((rise, index) => (
          <Checkbox
            key={rise.after.id}
            label={span(rise, display)}
            detail={display.when(rise.after.takenAt, today)}
            checked={form.values[index]!}
            onChange={(checked) => form.set(index, checked)}
          />
        ))}
      </Column>
    </FormSheet>
  );
}

/** Asks about rises that came with the ledger. The answer is stored, so it asks once. */
export function RiseQuestion({ batchId, rises }: Props): ReactElement {
  const display = useDisplay();
  const today = useToday();
  const { open } = useSheets();
  const { edit } = useWrites();
  const only = rises.length === 1 && rises[0]!;
  const day = only && only.after.takenAt ? ` on ${display.day(only.after.takenAt, today)}` : '';
  const rose = only ? `from ${span(only, display)}${day}` : `${rises.length} times`;
  const answer = (wasAdded: boolean): void =>
    void edit(
      batchId,
      answering(rises, () => wasAdded),
    ).catch(showError);

  return (
    <Notice tone="warning" text={`The gravity rose ${rose}. Was something added?`}>
      <Pair>
        <Button
          label="Yes"
          name="Yes, something was added"
          kind="secondary"
          onPress={() =>
            only ? answer(true) : open(<RisesSheet batchId={batchId} rises={rises} />)
          }
        />
        <Button
          label="No"
          name="No, nothing was added"
          kind="secondary"
          onPress={() => answer(false)}
        />
      </Pair>
    </Notice>
  );
}
