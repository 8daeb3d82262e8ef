import { canLapse, LAPSE_DAYS } from '@/domain/agenda';
import { alarmsOf } from '@/domain/countdown';
import {
  type Alarm,
  alarmIdOf,
  type Due,
  dueIdOf,
  MOST_PENDING,
  RINGS_FOR_MS,
} from '@/domain/notifications';
import type { Summary } from '@/domain/summary';
import { type Day, dayNumber } from '@/domain/time';

import type { Database } from './sql';

// `due` is an instant in the first lane, and a day's number in the others.
const ALARMS = 0;
const LASTING = 1;
const LAPSING = 2;

const ADD = `INSERT INTO agenda
  SELECT new.id, value ->> 0, value ->> 1, value ->> 2, value -> 3 FROM json_each(new.agenda)`;
const REMOVE = 'DELETE FROM agenda WHERE batch_id = old.id';

/** A row for each alarm and each thing to do, so that the soonest are a walk along one index. */
export const RESET_AGENDA = `
  DROP TABLE IF EXISTS agenda;
  CREATE TABLE agenda (batch_id TEXT, lane INTEGER, due INTEGER, id TEXT, json TEXT);
  CREATE INDEX agenda_by_batch ON agenda (batch_id);
  CREATE INDEX agenda_by_time ON agenda (lane, due, id);
  CREATE TRIGGER agenda_in AFTER INSERT ON summaries WHEN new.agenda NOT NULL BEGIN ${ADD}; END;
  CREATE TRIGGER agenda_out AFTER DELETE ON summaries WHEN old.agenda NOT NULL BEGIN ${REMOVE}; END;
  CREATE TRIGGER agenda_moved AFTER UPDATE OF agenda ON summaries BEGIN ${REMOVE}; ${ADD}; END`;

/** A batch's rows, as the trigger takes them from its summary. */
export function agendaCellOf({ id: batchId, name, agenda, brewDay }: Summary): string | null {
  const rows = [
    ...alarmsOf(brewDay)
      .map((alarm) => ({ ...alarm, batchId, name }))
      .map((alarm) => [ALARMS, alarm.at, alarmIdOf(alarm), alarm]),
    ...agenda
      .map((item) => ({ ...item, batchId, name }))
      .map((due) => [canLapse(due) ? LAPSING : LASTING, dayNumber(due.on), dueIdOf(due), due]),
  ];
  return rows.length > 0 ? JSON.stringify(rows) : null;
}

/** Each part that is asked for gives its nearest rows: at least `MOST_PENDING`, if there are so many. */
export interface AgendaQuery {
  /** The alarms after this instant, and those that may still be ringing at it. */
  alarmsAround?: number;
  /** What falls due on this day or later. */
  comingFrom?: Day;
  /** What is due on this day, or overdue and not lapsed. */
  dueBy?: Day;
}

/** Both lists are in order of time. */
export interface Agenda {
  alarms: Alarm[];
  items: Due[];
}

const FAR = Number.MAX_SAFE_INTEGER;

type Walk = [lane: number, from: number, to: number];

function walksOf({ alarmsAround: now, comingFrom, dueBy }: AgendaQuery): Walk[] {
  const walks: Walk[] = [];
  if (now !== undefined) walks.push([ALARMS, now + 1, FAR], [ALARMS, now, now - RINGS_FOR_MS]);
  if (comingFrom) {
    const day = dayNumber(comingFrom);
    walks.push([LASTING, day, FAR], [LAPSING, day, FAR]);
  }
  if (dueBy) {
    const day = dayNumber(dueBy);
    walks.push([LASTING, day, -FAR], [LAPSING, day, day - LAPSE_DAYS]);
  }
  return walks;
}

export async function readAgenda(db: Database, query: AgendaQuery): Promise<Agenda> {
  const walks = walksOf(query);
  const selects = walks.map(([, from, to]) => {
    const way = from < to ? 'ASC' : 'DESC';
    return `SELECT * FROM (SELECT lane, due, id, json FROM agenda WHERE lane = ? AND due BETWEEN ? AND ?
      ORDER BY due ${way}, id ${way} LIMIT ${MOST_PENDING})`;
  });
  const rows = await db.query<{ lane: number; json: string }>(
    `${selects.join(' UNION ALL ')} ORDER BY due, id`,
    walks.flatMap(([lane, from, to]) => [lane, Math.min(from, to), Math.max(from, to)]),
  );
  return {
    alarms: rows.filter(({ lane }) => lane === ALARMS).map(({ json }) => JSON.parse(json)),
    items: rows.filter(({ lane }) => lane !== ALARMS).map(({ json }) => JSON.parse(json)),
  };
}
