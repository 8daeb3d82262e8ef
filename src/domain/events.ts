/** What one tap can log in the journal. */
export const EVENTS = ['dryHop', 'racked', 'coldCrash', 'diacetylRest', 'added'] as const;
export type JournalEvent = (typeof EVENTS)[number];

export const EVENT_NAMES: Record<JournalEvent, string> = {
  dryHop: 'Dry hop',
  racked: 'Racked',
  coldCrash: 'Cold crash',
  diacetylRest: 'Diacetyl rest',
  added: 'Added',
};
