import type { Batch, Reading, Stage } from '../batch';
import { laterStage, stageFromRecords } from '../edits';
import { followOg } from '../ledger';
import { BATCH_KIND, headingOf, KINDS, recordsAt, withRecordsAt } from '../records';
import { instantOf } from '../time';

import { mergeList } from './list';
import { mergeRecord } from './record';
import type { Conflict, Merging, Side } from './types';

/** Brix follows the merged OG, but may not move a gravity that the winner gives as a plain one. */
function withBrixSettled(batch: Batch, winner: Batch): Batch {
  const followed = followOg(batch);
  if (followed === batch) return batch;
  const plain = new Set(
    winner.readings.flatMap(({ id, refractometer }) => (refractometer ? [] : id)),
  );
  const hasMoved = ({ id, sg }: Reading, at: number): boolean =>
    plain.has(id) && sg !== followed.readings[at]?.sg;
  if (!batch.readings.some(hasMoved)) return followed;
  const readings = batch.readings.map((reading, at) =>
    hasMoved(reading, at) ? { ...reading, refractometer: null } : reading,
  );
  return withBrixSettled({ ...batch, readings }, winner);
}

function mergeStage(newer: Batch, older: Batch): Stage {
  const wasUnarchived = older.stage === 'archived' && newer.stage !== 'archived';
  return laterStage(newer.stage, wasUnarchived ? stageFromRecords(older) : older.stage);
}

/**
 * Two copies of a batch made one, for Restore and Import alike. Nothing that only one side holds is
 * removed. Where they differ the winner's value is taken, and `conflicts` lists each such place.
 * It throws a `Refusal` if a Brix reading would be corrected out of range.
 */
export function mergeBatch(
  phone: Batch,
  file: Batch,
  winner: Side,
): { batch: Batch; conflicts: Conflict[] } {
  const merging: Merging = { winner, conflicts: [] };
  const isPhoneNewer = instantOf(phone.updatedAt) > instantOf(file.updatedAt);
  const [newer, older] = isPhoneNewer ? [phone, file] : [file, phone];
  const heading = mergeRecord(
    BATCH_KIND,
    { phone: headingOf(phone), file: headingOf(file) },
    merging,
  );
  let batch = { ...heading, stage: mergeStage(newer, older), updatedAt: newer.updatedAt } as Batch;
  for (const [place, kind] of KINDS) {
    const sides = { phone: recordsAt(phone, place), file: recordsAt(file, place) };
    if (sides.file.length > 0) batch = withRecordsAt(batch, place, mergeList(kind, sides, merging));
    else if (place in phone) batch = { ...batch, [place]: phone[place] };
  }
  return { batch: withBrixSettled(batch, { phone, file }[winner]), conflicts: merging.conflicts };
}
