import type { Day } from '@/domain/time';

import type { Inquiry } from '../inquiry';

import { type DateOrder, dayIn, spellingOf } from './dates';
import { quoted } from './parser';

interface Evidence {
  /** The orders that no date rules out. Empty when dates contradict each other. */
  orders: DateOrder[];
  /** A date that reads differently in two orders. */
  example?: string;
  dotted: boolean;
}

const TIME_OF_DAY = /[t ,]+\d\d?:.*/i;

export function evidenceOf(cells: string[], today: Day): Evidence {
  let orders: DateOrder[] = ['dmy', 'mdy', 'ymd'];
  let example: string | undefined;
  let dotted = true;
  // The time of day says nothing of the order, and without it a long log has few distinct dates.
  const open = cells.filter((text) => !/^\d{4}/.test(text));
  for (const cell of new Set(open.map((text) => text.slice(0, 60).replace(TIME_OF_DAY, '')))) {
    const spelling = spellingOf(cell);
    if (!spelling || spelling.order) continue;
    const candidates: DateOrder[] = /\d\d-\d\d-\d\d$/.test(cell)
      ? ['dmy', 'mdy', 'ymd']
      : ['dmy', 'mdy'];
    const fitting = candidates.filter((order) => dayIn(spelling, order, today));
    if (fitting.length === 0) continue;
    orders = orders.filter((order) => fitting.includes(order));
    dotted &&= cell.includes('.');
    if (new Set(fitting.map((order) => dayIn(spelling, order, today))).size > 1) example ??= cell;
    else if (orders.length === 0) example ??= cell;
  }
  return { orders, example, dotted };
}

const ORDER_NAMES: Record<DateOrder, string> = {
  dmy: 'Day first',
  mdy: 'Month first',
  ymd: 'Year first',
};

/** Settles a column by its own dates, then by the rest of the file, and otherwise asks. */
export function settleDateOrder(
  column: Evidence,
  file: Evidence[],
  inquiry: Inquiry,
  likely?: DateOrder,
): DateOrder {
  const [first = 'dmy'] = column.orders;
  if (column.orders.length === 1 || !column.example) return first;
  const shared = column.orders.filter((order) =>
    file.every(({ orders }) => orders.includes(order)),
  );
  if (shared[0] && shared.length === 1) return shared[0];

  const contradictory = column.orders.length === 0;
  const orders: DateOrder[] = contradictory ? ['dmy', 'mdy'] : column.orders;
  const guess = contradictory ? undefined : (likely ?? (column.dotted ? 'dmy' : undefined));
  return inquiry.ask({
    key: 'dates',
    topic: 'dates',
    text: `What comes first in dates such as ${quoted(column.example)}?`,
    options: orders.map((value) => ({ value, label: ORDER_NAMES[value] })),
    likely: orders.find((order) => order === guess),
  });
}
