import type { QueryClient } from '@tanstack/react-query';

import type { Log } from '@/store/types';

import { readAhead } from '../log/queries';

import { SORT_QUERY } from './sort';

/** With these in hand, the board's first draw has its cards. */
export async function readBoardAhead(client: QueryClient, log: Log): Promise<void> {
  const sort = await client.fetchQuery(SORT_QUERY);
  await readAhead(client, log, { stage: 'active', search: '', sort });
}
