import { max } from 'd3-array';

import { type Batch, type Env, NOTE_LIMIT, STEP_KINDS } from '@/domain/batch';
import { stageFromRecords } from '@/domain/edits';
import { partOf, type Progress } from '@/domain/progress';
import { headingOf, KINDS, recordsAt } from '@/domain/records';
import { type Day, dayOf, daysBetween } from '@/domain/time';

import { eachPaced } from '../pace';

import { shortened } from './draft';
import { type KnownBatches, matchesOf, withMissing } from './match';
import type { Doubt, Draft } from './types';

export const ARCHIVE_AFTER_DAYS = 90;

/** What an import does to one batch. */
export interface Planned {
  /** The batch as it will stand. */
  batch: Batch;
  outcome: 'added' | 'updated' | 'unchanged';
  newReadings: number;
}

interface PlanOptions {
  isTicked(doubt: Doubt): boolean;
  /** The id of a batch that takes the file's readings, in place of a new one. */
  into?: string;
}

function doubtNote({ reading: { role, sg } }: Doubt): string {
  return `${role.toUpperCase()} in the imported file, not known to be measured: ${sg.toFixed(3)}`;
}

const withNotes = (notes: string[]): string | undefined =>
  shortened(notes.join('\n'), NOTE_LIMIT) || undefined;

/** Without a date, only an FG says that the batch is over. */
function isLongFinished(batch: Batch, today: Day): boolean {
  const latest = max(
    [batch.brewedOn, ...batch.readings.map(({ takenAt }) => takenAt)],
    (date) => date,
  );
  if (!latest) return batch.readings.some(({ role }) => role === 'fg');
  return daysBetween(latest, today) > ARCHIVE_AFTER_DAYS;
}

function batchOf(draft: Draft, { isTicked }: PlanOptions, env: Env): Batch {
  const { id = env.newId(), stage, notes, doubts, packaging, ...rest } = draft;
  const given = {
    ...draft,
    steps: STEP_KINDS.map((kind) => draft.steps.find((step) => step.kind === kind) ?? { kind }),
    readings: [...draft.readings, ...doubts.filter(isTicked).map(({ reading }) => reading)],
  } as unknown as Batch;
  const batch = {
    id,
    ...headingOf(rest as unknown as Batch),
    notes: withNotes([...notes, ...doubts.filter((doubt) => !isTicked(doubt)).map(doubtNote)]),
    createdAt: env.now(),
    updatedAt: env.now(),
    steps: [],
    readings: [],
    packaging: packaging ? { batchId: id, ...packaging } : null,
  } as unknown as Batch;
  const ids = new Map<unknown, string>();
  for (const [place] of KINDS) {
    const records = place === 'packaging' ? [] : recordsAt(given, place);
    if (records.length === 0) continue;
    const withIds = records.map(({ id: called, ...record }) => {
      const own = env.newId();
      if (called) ids.set(called, own);
      if (record.packageId) record.packageId = ids.get(record.packageId);
      return { id: own, batchId: id, ...record };
    });
    Object.assign(batch, { [place]: withIds });
  }
  const isOld = !packaging && isLongFinished(batch, dayOf(env.now()));
  return { ...batch, stage: stage ?? (isOld ? 'archived' : stageFromRecords(batch)) };
}

function merged(known: Batch, incoming: Batch, env: Env): Planned {
  const batch = withMissing(known, incoming);
  if (batch === known) return { batch, outcome: 'unchanged', newReadings: 0 };
  const newReadings = batch.readings.length - known.readings.length;
  return { batch: { ...batch, updatedAt: env.now() }, outcome: 'updated', newReadings };
}

/** Works out what importing the drafts would do to the log, batch by batch. It writes nothing. */
export async function planImport(
  drafts: Draft[],
  log: KnownBatches,
  options: PlanOptions,
  env: Env,
  progress: Progress,
): Promise<Planned[]> {
  // A row that was copied in a spreadsheet has its original's id, but is a batch of its own.
  const ids = new Set<string>();
  const distinct = drafts.map((draft) =>
    draft.id && ids.size === ids.add(draft.id).size ? { ...draft, id: undefined } : draft,
  );
  const incoming: Batch[] = [];
  await eachPaced(
    distinct,
    partOf(progress, 0, 0.6),
    (draft) => void incoming.push(batchOf(draft, options, env)),
  );

  const [only] = incoming;
  const [chosen] = options.into && incoming.length === 1 ? await log.read([options.into]) : [];
  if (only && chosen) return [merged(chosen, { ...only, packaging: null }, env)];

  const matches = await matchesOf(distinct, incoming, log);
  const plan: Planned[] = [];
  await eachPaced(incoming, partOf(progress, 0.6, 1), (batch) => {
    const known = matches.get(batch);
    plan.push(
      known
        ? merged(known, batch, env)
        : { batch, outcome: 'added', newReadings: batch.readings.length },
    );
  });
  return plan;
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
  return tally;
}
