import type { ReactElement } from 'react';

import { agendaOf, dateSetFor, dueWords, isShown } from '@/domain/agenda';
import type { Batch } from '@/domain/batch';
import { figuresOf } from '@/domain/figures';
import { ownRemindersOf } from '@/domain/reminders';
import { useSheets } from '@/ui/sheet/SheetHost';

import { useDisplay, useToday } from '../display/DisplayProvider';

import { AgendaList } from './AgendaList';
import type { AgendaRowProps } from './AgendaRow';
import { ReminderSheet } from './ReminderSheet';

/** What is still to do in one batch, soonest first. */
export function BatchReminders({ batch }: { batch: Batch }): ReactElement | null {
  const today = useToday();
  const display = useDisplay();
  const { open } = useSheets();
  if (batch.stage === 'archived') return null;
  const figures = figuresOf(batch);
  const own = ownRemindersOf(batch);

  function rowOf(item: AgendaRowProps['item'], detail: string): AgendaRowProps {
    const reminder = own.find(({ id }) => item.kind === 'reminder' && id === item.id);
    const run = (): void => open(<ReminderSheet batch={batch} reminder={reminder} />);
    return { batchId: batch.id, item, detail, action: reminder && { verb: 'Edit reminder', run } };
  }

  const dated = agendaOf(batch, figures).filter((item) => isShown(item, today));
  const rows = [
    ...dated.map((item) =>
      rowOf(item, `${display.day(item.on, today)} · ${dueWords(item.on, today)}`),
    ),
    ...own
      .filter((reminder) => !reminder.doneAt && !dateSetFor(reminder, figures))
      .map(({ id, text, day }) =>
        rowOf(
          { kind: 'reminder', id, text },
          day == null ? 'No date' : `Day ${day} after pitching`,
        ),
      ),
  ];
  const isDue = dated.some(({ on }) => on <= today);
  return <AgendaList label="Reminders" rows={rows} inSight={1} isDue={isDue} />;
}
