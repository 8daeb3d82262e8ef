import { min } from 'd3-array';

import type { Batch } from '@/domain/batch';
import type { Progress } from '@/domain/progress';
import { folded } from '@/domain/text';
import { type Day, dayOf, hasTime } from '@/domain/time';

import { eachPaced } from '../../pace';
import { inTimeOrder } from '../review/neighbours';
import type { Draft, DraftReading } from '../types';

import { printOf, secondsOf } from './prints';

/** The log, as far as matching needs it. Only batches that match are read in full. */
export interface KnownBatches {
  index: { id: string; name: string; brewDate: Day | null; sources: string[] }[];
  read(ids: string[]): Promise<Batch[]>;
}

export const NO_BATCHES: KnownBatches = { index: [], read: async () => [] };

const plain = (name: string): string => folded(name.trim());

function gravitiesOf({ readings, doubts }: Draft): DraftReading[] {
  return inTimeOrder(
    doubts.length === 0 ? readings : readings.concat(doubts.flatMap((one) => one.readings)),
  );
}

function dateOf({ brewedOn, readings }: Draft): Day | '' {
  return brewedOn ?? dayOf(min(readings, ({ takenAt }) => takenAt) ?? '');
}

/** A ledger is known by two readings in a row, whatever it is called and however it grows. */
function pairPrinter(
  draft: Draft,
): (one?: DraftReading, next?: DraftReading) => string | undefined {
  const { isNameless, hasInstants } = draft.provenance;
  const name = isNameless ? '' : printOf(plain(draft.name)).slice(0, 6);
  const timeOf = (reading?: DraftReading): number =>
    reading?.takenAt ? secondsOf(reading.takenAt, hasInstants) / 1000 : 0;
  return (one, next) =>
    // A lone date and gravity could be any beer's.
    one?.takenAt && (next ? next.takenAt : hasTime(one.takenAt))
      ? printOf(name, timeOf(one), one.sg, timeOf(next), next?.sg ?? 0)
      : undefined;
}

/** Loggers give every file the same name, so only its readings say which beer such a file is of. */
const isLoggersFile = ({ provenance, readings }: Draft): boolean =>
  !!provenance.isNameless && hasTime(readings[0]?.takenAt ?? '');

/** The ways to know a batch by what its file says, the surest first. */
function waysOf(draft: Draft): (string | undefined)[] {
  const { key, number } = draft.provenance;
  if (draft.id) return [printOf('key', draft.id)];
  const [name, date, ledger] = [plain(draft.name), dateOf(draft), gravitiesOf(draft)];
  const start = pairPrinter(draft)(ledger[0], ledger[1]);
  if (isLoggersFile(draft) && start) return [start];
  const og = (ledger.find(({ role }) => role === 'og') ?? ledger[0])?.sg ?? '';
  const fg = ledger.find(({ role }) => role === 'fg')?.sg ?? '';
  return [
    key && printOf('key', key),
    printOf(name, date, og, fg, number, draft.notes.join()),
    start,
    printOf(name, date, og),
    printOf(name, date),
    number && date && printOf('number', number, date),
    number && og ? printOf('number', number, name, og) : undefined,
  ];
}

/** What a later version of the file may be known by: the end of its log, or a plan that was brewed. */
export function sourceOf(draft: Draft): string {
  const ways = waysOf(draft);
  if (!draft.id) {
    const ledger = gravitiesOf(draft);
    const [before, last] = ledger.slice(-2);
    if (last && hasTime(last.takenAt ?? '')) ways.push(pairPrinter(draft)(before, last));
    if (draft.readings.length === 0) ways.push(printOf(plain(draft.name), '', ''));
  }
  return [...new Set(ways.filter(Boolean))].join(' ');
}

/** What an earlier version of the file may have been known by. */
function* earlierWaysOf(draft: Draft): Generator<string | undefined> {
  const [name, ledger, pair] = [plain(draft.name), gravitiesOf(draft), pairPrinter(draft)];
  yield pair(ledger[0]);
  for (let at = 1; at < ledger.length; at++) yield pair(ledger[at - 1], ledger[at]);
  if (isLoggersFile(draft)) return;
  yield printOf(name, '', ledger.find(({ role }) => role === 'og')?.sg ?? '');
  yield printOf(name, '', '');
}

/** A batch that the brewer made, or that release 1 imported. */
const NO_ORIGIN = '?';

const nameAndDate = (name: string, date: Day | null): string => `${date ?? ''} ${plain(name)}`;

/** The id of the batch in the log that each draft continues, if any. */
export async function matchesOf(
  drafts: Draft[],
  { index }: KnownBatches,
  progress: Progress,
): Promise<Map<Draft, string>> {
  const matches = new Map<Draft, string>();
  if (index.length === 0) return matches;
  const holders = new Map<string, string[]>();
  const hasOwnIds = drafts.every(({ id }) => id);
  for (const { id, name, brewDate, sources } of index) {
    const known = sources.flatMap((source) => source.split(' '));
    const called = hasOwnIds ? '' : nameAndDate(name, brewDate);
    if (sources.length === 0) known.push(`${NO_ORIGIN}${called}`);
    for (const way of new Set([`#${id}`, ...known, called]))
      if (!holders.get(way)?.push(id)) holders.set(way, [id]);
  }

  const ways = new Map(drafts.map((draft) => [draft, waysOf(draft)]));
  // Two drafts share a batch only where the brewer put them together, never as namesakes.
  const claims = new Map<string, Set<string | undefined>>();
  const seek = (draft: Draft, way?: string, isShared = true): boolean => {
    const own = ways.get(draft)!.filter(Boolean);
    const isFree = (id: string): boolean =>
      !claims.has(id) || (isShared && !own.some((one) => claims.get(id)!.has(one)));
    const candidates = (way && holders.get(way)) || [];
    // Each is looked at once, however many namesakes there are.
    let id = candidates.pop();
    while (id && !isFree(id)) id = candidates.pop();
    if (!id) return false;
    matches.set(draft, id);
    claims.set(id, new Set([...(claims.get(id) ?? []), ...own]));
    return true;
  };
  const open = (): Draft[] => drafts.filter((draft) => !matches.has(draft));

  for (const draft of drafts) if (draft.id) seek(draft, `#${draft.id}`);
  for (let rank = 0; open().some((draft) => rank < ways.get(draft)!.length); rank++) {
    for (const draft of open()) seek(draft, ways.get(draft)![rank]);
    await progress(0);
  }
  const foreign = (): Draft[] => open().filter(({ id }) => !id);
  for (const draft of foreign()) {
    const called = nameAndDate(draft.name, dateOf(draft));
    seek(draft, isLoggersFile(draft) ? `${NO_ORIGIN}${called}` : called, false);
  }
  await eachPaced(
    index.some(({ sources }) => sources.length > 0) ? foreign() : [],
    progress,
    (draft) => {
      for (const way of earlierWaysOf(draft))
        if (way && holders.has(way) && seek(draft, way, false)) return;
    },
  );
  return matches;
}
