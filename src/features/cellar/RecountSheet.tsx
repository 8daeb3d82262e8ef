import type { ReactElement } from 'react';

import type { Stock } from '@/domain/cellar';
import { recount } from '@/domain/edits';
import { parseNumber, readChanges } from '@/domain/parse';
import { env } from '@/platform/env';
import { NumberField } from '@/ui/fields/TextField';
import { FormSheet, useForm } from '@/ui/form';
import { useSheets } from '@/ui/sheet/SheetHost';
import { dismissToast } from '@/ui/toast';

import { useDisplay } from '../display/DisplayProvider';
import { useWrites } from '../log/queries';

import { CELLAR_TOAST } from './use-cellar';

/** For after a party, or a slip that Undo is too late for. */
export function RecountSheet({ stock }: { stock: Stock }): ReactElement {
  const display = useDisplay();
  const { close } = useSheets();
  const { edit } = useWrites();
  const range = { min: 0, max: stock.total ?? 0 };
  const initial = { left: String(stock.left) };
  const form = useForm(
    initial,
    (values) =>
      readChanges<typeof initial, { left: number }>(values, initial, {
        left: (text) => ({ left: parseNumber(text, range, 0, display) }),
      }),
    async ({ changes: { left } }) => {
      // An Undo from before the count would put it out again.
      dismissToast(CELLAR_TOAST);
      if (left !== undefined) await edit(stock.pack.batchId, recount(stock, left, env));
      close();
    },
  );
  return (
    <FormSheet title="Recount" form={form}>
      <NumberField
        label="Left"
        unit={`of ${stock.total}`}
        inputMode="numeric"
        hero
        autoFocus
        onSubmitEditing={form.save.run}
        {...form.field('left')}
      />
    </FormSheet>
  );
}
