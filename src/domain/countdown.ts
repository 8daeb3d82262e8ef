import type { Batch, Step } from './batch';

/** What a card needs of a brew day. Plain data that needs no clock, since it is stored in the summary. */
export interface BrewDay {
  stamps: Pick<Step, 'kind' | 'stampedAt'>[];
}

export function brewDayOf({ stage, steps }: Batch): BrewDay | null {
  if (stage !== 'brewing') return null;
  return { stamps: steps.map(({ kind, stampedAt }) => ({ kind, stampedAt })) };
}
