import Big from 'big.js';

import { type Batch, type Env, type Ingredient, NAME_LIMIT, planOf } from './batch';
import { type Edit, newBatch } from './edits';
import { KINDS, type Place, type RecordAt, recordsAt, withRecordsAt } from './records';
import type { Fields } from './records/kind';
import { ownRemindersOf, remindersToBrewAgain } from './reminders';
import { folded } from './text';

/** For each kind of record, the ones that a new batch starts with. Null leaves it its own. */
type Inheritance = { [At in Place]: ((records: RecordAt<At>[]) => RecordAt<At>[]) | null };

const NO_VOLUME = { volumeL: undefined, volumeTyped: undefined };

const all = <T>(records: T[]): T[] => records;

function inherit(child: Batch, parent: Batch, inheritance: Inheritance, env: Env): Batch {
  const newIds = new Map<unknown, string>();
  const copyOf = (record: Fields): Fields => {
    const copy: Fields = { ...record, id: env.newId(), batchId: child.id };
    newIds.set(record.id, copy.id as string);
    // A reminder can be about an ingredient, and ingredients come first.
    return newIds.has(record.about) ? { ...copy, about: newIds.get(record.about) } : copy;
  };
  return KINDS.reduce((batch, [place]) => {
    const pass = inheritance[place] as ((records: Fields[]) => Fields[]) | null;
    const copies = pass?.(recordsAt(parent, place)).map(copyOf) ?? [];
    return copies.length > 0 ? withRecordsAt(batch, place, copies) : batch;
  }, child);
}

// An origin says which imported row a batch came from. With a copy, that row would match two.
const NEVER_PASSED_ON = { packaging: null, packages: null, takings: null, origins: null };

/** The name with a suffix, cut short where it has to be. */
function suffixed(name: string, suffix: string): string {
  const kept = [...name].slice(0, NAME_LIMIT - suffix.length);
  return kept.join('').trimEnd() + suffix;
}

const NUMBER = /\s*#(\d{1,9})$/;

/** "Citra Pale #4": one more than the highest of that name, where a bare name is the first. */
export function numberedName(name: string, namesInUse: string[]): string {
  const stem = name.trim().replace(NUMBER, '');
  const withNumber = (number: number): string => suffixed(stem, ` #${number}`).trim();
  let highest = 1;
  for (const other of [name, ...namesInUse]) {
    const number = Number(NUMBER.exec(other.trim())?.[1] ?? 0);
    if (number > highest && folded(other.trim()) === folded(withNumber(number))) highest = number;
  }
  return withNumber(highest + 1);
}

/**
 * The batch with the volume that was brewed: its own, and that of every other half. Its ingredients
 * are for all of that.
 */
export async function beforeSplits(
  batch: Batch,
  get: (id: string) => Promise<Batch | null>,
): Promise<Batch> {
  const ids = new Set([batch.id]);
  let total = Big(0);
  // A set's loop also visits what is added during it.
  for (const id of ids) {
    const half = id === batch.id ? batch : await get(id);
    if (!half) continue;
    // What was moved out of an unknown volume says nothing of the whole.
    if (!half.volumeL && !half.splitFrom) return { ...batch, ...NO_VOLUME };
    total = total.plus(half.volumeL ?? 0);
    for (const other of [half.splitFrom, ...(half.splitInto ?? [])]) if (other) ids.add(other);
  }
  const isWhole = total.eq(batch.volumeL ?? 0);
  return isWhole ? batch : { ...batch, ...NO_VOLUME, volumeL: total.toNumber() };
}

/** A new, unsaved batch with the same plan. */
export function brewAgain(batch: Batch, namesInUse: string[], env: Env): Batch {
  const plan = { ...planOf(batch), name: numberedName(batch.name, namesInUse) };
  const next = { ...newBatch(plan, env), rebrewOf: batch.id };
  const inheritance: Inheritance = {
    ...NEVER_PASSED_ON,
    steps: null,
    readings: null,
    tastings: null,
    journal: null,
    ingredients: (lines) => lines.map((line) => ({ ...line, addedAt: undefined })),
    reminders: () => remindersToBrewAgain(batch, next.id, env),
  };
  return inherit(next, batch, inheritance, env);
}

const isStillToAdd = ({ use, day, addedAt }: Ingredient): boolean =>
  use === 'fermenter' && day != null && !addedAt;

/** The reminders and additions that lie ahead, which a split copies only when asked to. */
export function tasksAheadOf(batch: Batch): string[] {
  const ahead = [
    ...(batch.ingredients ?? []).filter(isStillToAdd),
    ...ownRemindersOf(batch).filter(({ doneAt }) => !doneAt),
  ];
  return ahead.map(({ text }) => text);
}

/** "Citra Pale (split)", then "Citra Pale (split 2)". */
export function siblingName({ name, splitInto }: Batch): string {
  return suffixed(name, splitInto?.length ? ` (split ${splitInto.length + 1})` : ' (split)');
}

export type Half = Pick<Batch, 'name' | 'volumeL' | 'volumeTyped'> & { takesTasks: boolean };

/** A sibling with the batch's history so far, which from here on has its own. */
export function splitOff(batch: Batch, { takesTasks, ...own }: Half, env: Env): Batch {
  const plan = { ...planOf(batch), fermenter: undefined, ...NO_VOLUME, ...own };
  const { stage, brewedOn, rebrewOf } = batch;
  const sibling = { ...newBatch(plan, env), stage, brewedOn, rebrewOf, splitFrom: batch.id };
  const inheritance: Inheritance = {
    ...NEVER_PASSED_ON,
    steps: all,
    // The ABV stops at the FG, so a copied marker would leave out whatever this half is fed.
    readings: (readings) => readings.map((it) => (it.role === 'fg' ? { ...it, role: 'none' } : it)),
    tastings: all,
    journal: all,
    ingredients: (lines) => lines.filter((line) => takesTasks || !isStillToAdd(line)),
    reminders: (reminders) => reminders.filter(({ doneAt }) => takesTasks || doneAt),
  };
  return inherit(sibling, batch, inheritance, env);
}

/** What stays in the first fermenter, where both volumes are known. */
export function litresLeft({ volumeL }: Batch, movedL?: number | null): number | null {
  return volumeL && movedL ? Big(volumeL).minus(movedL).toNumber() : null;
}

/** Links a batch to its new sibling, and gives up the volume that went there. */
export const noteSplit =
  (sibling: Batch): Edit =>
  (batch) => {
    const volumeL = litresLeft(batch, sibling.volumeL);
    const linked = { ...batch, splitInto: [...(batch.splitInto ?? []), sibling.id] };
    return volumeL === null ? linked : { ...linked, volumeL, volumeTyped: undefined };
  };
