import type { Summary } from '@/domain/summary';
import { type Day, dayNumber } from '@/domain/time';

import type { Database } from './sql';
import { summariesIn } from './summaries';

const MOST = 200;

/** The batches with something due from yesterday on, and those most lately overdue. */
export async function agendaOn(db: Database, today: Day): Promise<Summary[]> {
  const side = (clause: string): string =>
    `SELECT * FROM (SELECT id, json FROM summaries WHERE due_until ${clause} LIMIT ${MOST})`;
  const yesterday = dayNumber(today) - 1;
  return summariesIn(
    await db.query(
      `${side('>= ? ORDER BY due_until')} UNION ALL ${side('< ? ORDER BY due_until DESC')}`,
      [yesterday, yesterday],
    ),
  );
}
