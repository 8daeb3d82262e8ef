import { type BatchChange, sumOf, tallyText } from '@/domain/changes';
import type { Display } from '@/domain/display';
import { counted } from '@/domain/words';

export const countOf = (changes: BatchChange[], outcome: BatchChange['outcome']): number =>
  changes.filter((change) => change.outcome === outcome).length;

const VERBS = ['added', 'changed', 'removed'] as const;

/** "2 readings added; 3 readings, 1 tasting removed", or empty. */
export function recordsText(changes: BatchChange[]): string {
  return VERBS.flatMap((verb) => {
    const text = tallyText(sumOf(changes.map((change) => change[verb])));
    return text ? `${text} ${verb}` : [];
  }).join('; ');
}

/** "3 batches added, 1 updated, 2 removed. 12 readings added." */
export function outcomeText(changes: BatchChange[]): string {
  const removed = countOf(changes, 'removed');
  const batches = `${counted(countOf(changes, 'added'), 'batch')} added, ${countOf(changes, 'changed')} updated`;
  const records = recordsText(changes);
  return `${batches}${removed ? `, ${removed} removed` : ''}.${records && ` ${records}.`}`;
}

/** What becomes of one batch. */
export function changeText(change: BatchChange, { percent }: Display): string {
  const { outcome, added, removed, overwritten, abv } = change;
  const holding = (verb: string, held: string): string => (held ? `${verb}, with ${held}` : verb);
  if (outcome === 'added') return holding('Added', tallyText(added));
  if (outcome === 'removed') return holding('Removed', tallyText(removed));
  const parts = [
    recordsText([change]),
    overwritten.length > 0 && `${overwritten.join(', ')} replaced`,
    abv && `ABV ${percent(abv.before)} becomes ${percent(abv.after)}`,
  ];
  return parts.filter(Boolean).join('; ') || 'Details changed';
}
