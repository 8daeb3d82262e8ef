import type { Batch, Env, Stage } from '@/domain/batch';
import { type BatchChange, changeOf } from '@/domain/changes';
import { stageFromRecords } from '@/domain/edits';
import type { Conflict } from '@/domain/merge/types';
import { partOf, type Progress } from '@/domain/progress';
import { type Day, dayOf, daysBetween } from '@/domain/time';

import { printsOf } from './again/facts';
import { joined } from './again/join';
import { type KnownBatches, matchesOf, sourceOf } from './again/match';
import { batchFrom, countingIds, withTicks } from './build';
import { latestDateOf } from './draft';
import type { Doubt, Draft } from './types';

export const ARCHIVE_AFTER_DAYS = 90;

/** What an import does with one batch of the file. */
export interface Planned {
  /** The same for the same batch of the file, whatever else the brewer chooses. */
  key: string;
  /** What the file calls it. */
  name: string;
  /** The batch as it will stand. */
  batch: Batch;
  outcome: 'added' | 'updated' | 'unchanged';
  newReadings: number;
  /** The rest is only for a batch that is in the log. */
  before?: Batch;
  change?: BatchChange | null;
  /** The labels of the batch's own fields that the file fills in or adds to. */
  gained?: string[];
  /** The brewer's own OG or FG gains its marker, so that it stands. */
  marksFigures?: boolean;
  /** Where the file differs from the log, whose values stand. */
  conflicts?: Conflict[];
  /** How many records changed in the file after the brewer had changed or deleted them. */
  overruled?: number;
}

interface PlanOptions {
  isTicked(doubt: Doubt): boolean;
  /** The batch that the brewer chose for one of the file's, or null for a batch of its own. */
  destinationOf?(key: string): string | null | undefined;
}

/** Without a date, only an FG says that the batch is over. */
function stageOf(draft: Draft, batch: Batch, today: Day): Stage {
  if (draft.stage || draft.packaging) return draft.stage ?? 'packaged';
  const latest = latestDateOf(draft);
  const isOver = latest
    ? daysBetween(latest, today) > ARCHIVE_AFTER_DAYS && !draft.provenance.isPlanned
    : draft.readings.some(({ role }) => role === 'fg');
  return isOver ? 'archived' : stageFromRecords(batch);
}

function withOrigin(batch: Batch, source: string, prints: string, id: string): Batch {
  const origins = batch.origins ?? [];
  const same = origins.find((origin) => origin.source === source);
  const origin = same
    ? { ...same, seen: [...same.seen, prints] }
    : { id, batchId: batch.id, source, seen: [prints] };
  return { ...batch, origins: [...origins.filter((other) => other !== same), origin] };
}

/** A row that was copied in a spreadsheet has its original's id, but is a batch of its own. */
function withDistinctIds(drafts: Draft[]): Draft[] {
  const ids = new Set<string>();
  return drafts.map((draft) =>
    draft.id && ids.size === ids.add(draft.id).size ? { ...draft, id: undefined } : draft,
  );
}

function keysOf(drafts: Draft[]): string[] {
  const namesakes = new Map<string, number>();
  return drafts.map(({ name }) => {
    namesakes.set(name, (namesakes.get(name) ?? 0) + 1);
    return `${namesakes.get(name)} ${name}`;
  });
}

/** Works out what importing the drafts would do to the log, batch by batch. It writes nothing. */
export async function planImport(
  given: Draft[],
  log: KnownBatches,
  { isTicked, destinationOf }: PlanOptions,
  env: Env,
  progress: Progress,
): Promise<Planned[]> {
  const drafts = withDistinctIds(given);
  const keys = keysOf(drafts);
  const matches = await matchesOf(drafts, log, partOf(progress, 0, 0.1));
  const chosen = keys.map((key) => destinationOf?.(key));
  const targets = drafts.map((draft, at) =>
    chosen[at] === undefined ? matches.get(draft) : chosen[at],
  );
  const wanted = [...new Set(targets.flatMap((id) => id ?? []))];
  const known = new Map(
    (wanted.length > 0 ? await log.read(wanted) : []).map((batch) => [batch.id, batch]),
  );
  const originals = new Map(known);
  const [now, newId] = [env.now(), countingIds(env)];

  const asNew = (whole: Draft): Omit<Planned, 'key' | 'name'> => {
    const draft = withTicks(whole, isTicked);
    // Its own id would overwrite the batch that it is to be kept apart from.
    const batch = batchFrom(matches.has(whole) ? { ...draft, id: undefined } : draft, newId, now);
    batch.stage = stageOf(draft, batch, dayOf(now));
    return {
      batch: withOrigin(batch, sourceOf(whole), printsOf(draft), newId()),
      outcome: 'added',
      newReadings: batch.readings.length,
    };
  };
  const addedTo = (
    before: Batch,
    draft: Draft,
    isChosen: boolean,
  ): Omit<Planned, 'key' | 'name'> => {
    const joining = { isTicked, isChosen, newId, original: originals.get(before.id)! };
    const { batch: merged, marked, prints, ...ignored } = joined(before, draft, joining);
    const change = merged === before ? null : changeOf(marked, merged);
    if (!change) return { ...ignored, before, batch: before, outcome: 'unchanged', newReadings: 0 };
    const batch = withOrigin({ ...merged, updatedAt: now }, sourceOf(draft), prints, newId());
    // Another batch of the file may go to the same one.
    known.set(batch.id, batch);
    const newReadings = batch.readings.length - before.readings.length;
    const gained = changeOf(batch, before)?.overwritten;
    return {
      ...ignored,
      before,
      batch,
      change,
      gained,
      marksFigures: marked !== before,
      outcome: 'updated',
      newReadings,
    };
  };

  const plan: Planned[] = [];
  for (const [at, draft] of drafts.entries()) {
    const before = known.get(targets[at] ?? '');
    const planned = before ? addedTo(before, draft, !!chosen[at]) : asNew(draft);
    plan.push({ key: keys[at]!, name: draft.name, ...planned });
    await progress(0.1 + (0.9 * at) / drafts.length);
  }
  return plan;
}

/** The batches to write. One that takes several of the file's is written as the last leaves it. */
export function changedBy(plan: Planned[]): Batch[] {
  const changed = plan.filter(({ outcome }) => outcome !== 'unchanged');
  return [...new Map(changed.map(({ batch }) => [batch.id, batch])).values()];
}

/** Counts batches by outcome. `archived` is those that arrive archived, out of the board's sight. */
export function tallyOf(
  plan: Planned[],
): Record<Planned['outcome'] | 'archived' | 'readings', number> {
  const tally = { added: 0, updated: 0, unchanged: 0, archived: 0, readings: 0 };
  for (const { batch, outcome, newReadings } of plan) {
    tally[outcome]++;
    tally.readings += newReadings;
    if (outcome === 'added' && batch.stage === 'archived') tally.archived++;
  }
  tally.updated = changedBy(plan).length - tally.added;
  return tally;
}
