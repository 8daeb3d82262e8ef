import { group, rollup } from 'd3-array';

import { type Batch, fitsIn, NOTE_LIMIT, type Reading } from '@/domain/batch';
import { laterStage, stageFromRecords } from '@/domain/edits';
import { figuresOf } from '@/domain/figures';
import { followOg } from '@/domain/ledger';
import { folded } from '@/domain/text';
import { type Day, dayOf, hasTime, instantOf } from '@/domain/time';

import type { Draft } from './types';

/** The log, as far as matching needs it. Only batches that could match are read in full. */
export interface KnownBatches {
  index: { id: string; name: string; brewDate: Day | null }[];
  read(ids: string[]): Promise<Batch[]>;
}

export const NO_BATCHES: KnownBatches = { index: [], read: async () => [] };

const matchKey = (name: string, brewDate: Day | null): string =>
  `${brewDate} ${folded(name.trim())}`;

/**
 * Pairs each incoming batch with at most one in the log: by id where the file gave one, else by
 * name and brew date. Among namesakes, those with the same gravities pair off first.
 */
export async function matchesOf(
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
    const waiting = group(
      [...unpaired].reverse(),
      (known) => `${keyOfId.get(known.id)} ${detailOf(known)}`,
    );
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

/** The file's readings that the log's batch lacks. Each of the log's stands for one of them. */
function missingReadings(known: Batch, incoming: Batch): Reading[] {
  const exactKey = ({ takenAt, sg }: Reading): string =>
    `${takenAt && hasTime(takenAt) ? Math.floor(instantOf(takenAt) / 1000) : takenAt} ${sg}`;
  // A file may know less of a reading's time than the log does, or learn its date later.
  const isRoughly = (own: Reading, given: Reading): boolean =>
    own.sg === given.sg &&
    (own.role === given.role || (!!own.takenAt && dayOf(own.takenAt) === given.takenAt));

  const unmatched = rollup(known.readings, ({ length }) => length, exactKey);
  return incoming.readings.filter((reading) => {
    const key = exactKey(reading);
    const count = unmatched.get(key) ?? 0;
    unmatched.set(key, count - 1);
    if (count > 0) return false;
    return reading.role === 'none' || !known.readings.some((own) => isRoughly(own, reading));
  });
}

function withNote(notes: Batch['notes'], note: string): Batch['notes'] {
  const longer = notes ? `${notes}\n${note}` : note;
  return notes?.includes(note) || !fitsIn(longer, NOTE_LIMIT) ? notes : longer;
}

/** Adds the readings and packaging that the log's batch lacks. With none, gives that same batch. */
export function withMissing(known: Batch, incoming: Batch): Batch {
  const readings: Reading[] = [];
  let { notes, packaging } = known;
  for (const reading of missingReadings(known, incoming)) {
    const { role, sg, takenAt } = reading;
    const isRival = role !== 'none' && known.readings.some((own) => own.role === role);
    // A second OG with no time of its own would pass for a later reading.
    if (isRival && !hasTime(takenAt ?? '')) {
      notes = withNote(notes, `${role.toUpperCase()} in the imported file: ${sg.toFixed(3)}`);
    } else readings.push({ ...reading, batchId: known.id, role: isRival ? 'none' : role });
  }
  if (incoming.packaging?.packagedAt) packaging ??= { ...incoming.packaging, batchId: known.id };
  if (readings.length === 0 && notes === known.notes && packaging === known.packaging) return known;

  const batch = followOg({ ...known, notes, packaging, readings: known.readings.concat(readings) });
  return { ...batch, stage: laterStage(known.stage, stageFromRecords(batch)) };
}
