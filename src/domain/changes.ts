import type { Batch } from './batch';
import { figuresOf } from './figures';
import { BATCH_KIND, headingOf, keyOf, KINDS, recordsAt } from './records';
import { type Fields, isDetail, type Kind } from './records/kind';
import { isSame, isUnset } from './records/same';
import { valueFieldOf } from './records/wording';
import { counted } from './words';

/** How many records of each kind, by the kind's noun. */
export type Tally = Record<string, number>;

/** What becomes of a batch when another copy takes its place. */
export interface BatchChange {
  id: string;
  name: string;
  outcome: 'added' | 'changed' | 'removed';
  added: Tally;
  changed: Tally;
  removed: Tally;
  /** The labels of its own fields, such as Notes, whose values would go. */
  overwritten: string[];
  /** Whether a record or a value that it holds now would go, or be overwritten. */
  loses: boolean;
  /** Set only where the two differ. */
  abv: { before: string | null; after: string | null } | null;
}

/** The fields in which the record holds something that the brewer entered. */
function enteredIn(kind: Kind, record: Fields): string[] {
  return Object.keys(record).filter((key) => {
    const field = kind.fields[key];
    if (key === 'id' || key === 'batchId' || key === kind.key || isUnset(record[key])) return false;
    const isUnmarked = key === kind.marker && record[key] === 'none';
    return !isUnmarked && field !== 'own' && !(field && isDetail(field));
  });
}

const lostFrom = (kind: Kind, before: Fields, after: Fields): string[] =>
  enteredIn(kind, before).filter((key) => !isSame(before[key], after[key]));

const losesAny = (kind: Kind, before: Fields, after: Fields): boolean =>
  lostFrom(kind, before, after).length > 0;

/** Null where nothing differs that the brewer could see. Either copy may be missing. */
export function changeOf(before: Batch | null, after: Batch | null): BatchChange | null {
  const either = before ?? after;
  if (!either) return null;
  const tallies = { added: {} as Tally, changed: {} as Tally, removed: {} as Tally };
  let loses = !after;
  let differs = before?.stage !== after?.stage;

  for (const [place, kind] of KINDS) {
    const { noun } = kind;
    if (!noun) continue;
    const count = (tally: Tally): void => {
      tally[noun] = (tally[noun] ?? 0) + 1;
      differs = true;
    };
    // A step is there from the start, and is a record only once something is entered in it.
    const heldBy = (batch: Batch | null): Fields[] => {
      const records = batch ? recordsAt(batch, place) : [];
      return place === 'steps' ? records.filter((step) => enteredIn(kind, step).length) : records;
    };
    const old = new Map(heldBy(before).map((record) => [keyOf(kind, record), record]));
    for (const record of heldBy(after)) {
      const was = old.get(keyOf(kind, record));
      old.delete(keyOf(kind, record));
      if (!was) count(tallies.added);
      else if (!isSame(was, record)) {
        const isLoss = losesAny(kind, was, record);
        if (isLoss || losesAny(kind, record, was)) count(tallies.changed);
        loses ||= isLoss;
      }
    }
    old.forEach(() => count(tallies.removed));
    loses ||= old.size > 0;
  }

  const { id, name } = either;
  if (!before || !after) {
    return {
      id,
      name,
      outcome: after ? 'added' : 'removed',
      ...tallies,
      overwritten: [],
      loses,
      abv: null,
    };
  }
  const [was, now] = [headingOf(before), headingOf(after)];
  const overwritten = lostFrom(BATCH_KIND, was, now).map(
    (key) => valueFieldOf(BATCH_KIND, key).label,
  );
  loses ||= overwritten.length > 0;
  if (!differs && !loses && !losesAny(BATCH_KIND, now, was)) return null;
  const abv = { before: figuresOf(before).abv, after: figuresOf(after).abv };
  return {
    id,
    name,
    outcome: 'changed',
    ...tallies,
    overwritten,
    loses,
    abv: abv.before === abv.after ? null : abv,
  };
}

export function sumOf(tallies: Tally[]): Tally {
  const sum: Tally = {};
  for (const tally of tallies)
    for (const noun in tally) sum[noun] = (sum[noun] ?? 0) + tally[noun]!;
  return sum;
}

/** "3 readings, 1 tasting", or empty. */
export function tallyText(tally: Tally): string {
  return Object.entries(tally)
    .map(([noun, count]) => counted(count, noun))
    .join(', ');
}
