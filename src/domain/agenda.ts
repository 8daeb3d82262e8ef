import type { Batch } from './batch';
import type { Day } from './time';

/** Something that falls due. Plain data that needs no clock, since it is stored in the summary. */
export interface AgendaItem {
  on: Day;
  text: string;
}

export function agendaOf({ stage, packaging }: Batch): AgendaItem[] {
  const on = stage === 'packaged' && packaging?.readyOn;
  return on ? [{ on, text: 'Ready to drink' }] : [];
}
