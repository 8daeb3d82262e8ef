import { type Batch, type Env, NOTE_LIMIT, type Reading } from '@/domain/batch';
import { laterStage, newBatch, stageFromRecords } from '@/domain/edits';
import { figuresOf } from '@/domain/figures';
import { followOg } from '@/domain/ledger';
import { partOf, type Progress } from '@/domain/progress';
import { folded } from '@/domain/text';
import { type Day, dayOf, daysBetween, hasTime, instantOf } from '@/domain/time';

import { eachPaced } from '../pace';

import { shortened } from './draft';
import type { Doubt, Draft } from './types';

export const ARCHIVE_AFTER_DAYS = 90;

/** What an import does to one batch. */
export interface Planned {
  /** The batch as it will stand. */
  batch: Batch;
  outcome: 'added' | 'updated' | 'unchanged';
  newReadings: number;
}

/** The log, as far as matching needs it. Only batches that could match are read in full. */
export interface KnownBatches {
  index: { id: string; name: string; brewDate: Day | null }[];
  read(ids: string[]): Promise<Batch[]>;
}

export const NO_BATCHES: KnownBatches = { index: [], read: async () => [] };

export interface PlanOptions {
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
  const dates = [batch.brewedOn, ...batch.readings.map(({ takenAt }) => takenAt)].flatMap(
    (date) => date ?? [],
  );
  if (dates.length === 0) return batch.readings.some(({ role }) => role === 'fg');
  return (
    daysBetween(
      dates.reduce((a, b) => (a > b ? a : b)),
      today,
    ) > ARCHIVE_AFTER_DAYS
  );
}

function batchOf(draft: Draft, { isTicked }: PlanOptions, env: Env): Batch {
  const { id: ownId, stage, brewedOn, notes, steps, readings, doubts, packaging, ...plan } = draft;
  const blank = newBatch(plan, env);
  const id = ownId ?? blank.id;
  const ticked = doubts.filter(isTicked).map(({ reading }) => reading);
  const batch: Batch = {
    ...blank,
    id,
    brewedOn,
    notes: withNotes([...notes, ...doubts.filter((doubt) => !isTicked(doubt)).map(doubtNote)]),
    steps: blank.steps.map((step) => ({
      ...step,
      ...steps.find(({ kind }) => kind === step.kind),
      batchId: id,
    })),
    readings: [...readings, ...ticked].map((reading) => ({
      id: env.newId(),
      batchId: id,
      ...reading,
    })),
    packaging: packaging ? { batchId: id, ...packaging } : null,
  };
  const isOld = !packaging && isLongFinished(batch, dayOf(env.now()));
  return { ...batch, stage: stage ?? (isOld ? 'archived' : stageFromRecords(batch)) };
}

/** The file's readings that the log's batch lacks. Each of the log's stands for one of them. */
function missingReadings(known: Batch, incoming: Batch): Reading[] {
  const exactKey = ({ takenAt, sg }: Reading): string =>
    `${takenAt && hasTime(takenAt) ? Math.floor(instantOf(takenAt) / 1000) : takenAt} ${sg}`;
  // A file may know less of a reading's time than the log does, or learn its date later.
  const isRoughly = (own: Reading, given: Reading): boolean =>
    own.sg === given.sg &&
    (own.role === given.role || (!!own.takenAt && dayOf(own.takenAt) === given.takenAt));

  const unmatched = new Map<string, number>();
  for (const key of known.readings.map(exactKey)) unmatched.set(key, (unmatched.get(key) ?? 0) + 1);
  return incoming.readings.filter((reading) => {
    const key = exactKey(reading);
    const count = unmatched.get(key) ?? 0;
    unmatched.set(key, count - 1);
    if (count > 0) return false;
    return reading.role === 'none' || !known.readings.some((own) => isRoughly(own, reading));
  });
}

/** Adds what the log's batch lacks, and changes nothing that it has. */
function merged(known: Batch, incoming: Batch, onlyReadings: boolean, env: Env): Planned {
  const readings: Reading[] = [];
  const notes = known.notes ? [known.notes] : [];
  const filled: Partial<Batch> = {};
  for (const reading of missingReadings(known, incoming)) {
    const isRival =
      reading.role !== 'none' && known.readings.some(({ role }) => role === reading.role);
    const note = `${reading.role.toUpperCase()} in the imported file: ${reading.sg.toFixed(3)}`;
    // A second OG with no time of its own would pass for a later reading.
    if (isRival && !hasTime(reading.takenAt ?? '')) {
      if (!known.notes?.includes(note)) filled.notes = withNotes((notes.push(note), notes));
    } else readings.push({ ...reading, batchId: known.id, role: isRival ? 'none' : reading.role });
  }
  if (!onlyReadings && !known.packaging && incoming.packaging?.packagedAt) {
    filled.packaging = { ...incoming.packaging, batchId: known.id };
  }
  if (readings.length === 0 && !filled.packaging && (filled.notes ?? known.notes) === known.notes) {
    return { batch: known, outcome: 'unchanged', newReadings: 0 };
  }
  const batch = followOg({
    ...known,
    ...filled,
    readings: known.readings.concat(readings),
    updatedAt: env.now(),
  });
  const stage = laterStage(known.stage, stageFromRecords(batch));
  return { batch: { ...batch, stage }, outcome: 'updated', newReadings: readings.length };
}

const matchKey = (name: string, brewDate: Day | null): string =>
  `${brewDate} ${folded(name.trim())}`;

/**
 * Pairs each incoming batch with at most one in the log: by id where the file gave one, else by
 * name and brew date. Among namesakes, those with the same gravities pair off first.
 */
async function matchesOf(
  drafts: Draft[],
  incoming: Batch[],
  log: KnownBatches,
): Promise<Map<Batch, Batch>> {
  const keys = incoming.map(
    (batch, at) => drafts[at]?.id ?? matchKey(batch.name, figuresOf(batch).brewDate),
  );
  const wanted = new Set(keys);
  const keyOfId = new Map<string, string>();
  for (const { id, name, brewDate } of log.index) {
    const key = wanted.has(id) ? id : matchKey(name, brewDate);
    if (wanted.has(key)) keyOfId.set(id, key);
  }
  const unpaired = new Set(await log.read([...keyOfId.keys()]));
  const matches = new Map<Batch, Batch>();
  const gravities = ({ readings }: Batch): string =>
    readings
      .map(({ sg }) => sg)
      .sort()
      .join();
  for (const detailOf of [gravities, (batch: Batch) => String(figuresOf(batch).og?.sg), () => '']) {
    const waiting = new Map<string, Batch[]>();
    for (const known of [...unpaired].reverse()) {
      const key = `${keyOfId.get(known.id)} ${detailOf(known)}`;
      waiting
        .set(key, waiting.get(key) ?? [])
        .get(key)
        ?.push(known);
    }
    incoming.forEach((batch, at) => {
      const known =
        waiting.size > 0 &&
        !matches.has(batch) &&
        waiting.get(`${keys[at]} ${detailOf(batch)}`)?.pop();
      if (known && unpaired.delete(known)) matches.set(batch, known);
    });
  }
  return matches;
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
  if (only && chosen) return [merged(chosen, only, true, env)];

  const matches = await matchesOf(distinct, incoming, log);
  const plan: Planned[] = [];
  await eachPaced(incoming, partOf(progress, 0.6, 1), (batch) => {
    const known = matches.get(batch);
    plan.push(
      known
        ? merged(known, batch, false, env)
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
