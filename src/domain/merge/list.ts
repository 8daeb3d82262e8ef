import { keyOf } from '../records';
import type { Fields, Kind } from '../records/kind';

import { mergeRecord } from './record';
import { type Both, type Merging, otherSide } from './types';

/** Takes from the loser's records each marker that the winner has on another record. */
function withMarkersSettled(kind: Kind, sides: Both<Fields[]>, merging: Merging): Both<Fields[]> {
  const { marker: field } = kind;
  if (!field) return sides;
  const { winner, conflicts } = merging;
  const loser = otherSide(winner);
  const holders = new Map(sides[winner].map((record) => [record[field], record]));
  const settled = sides[loser].map((record) => {
    const marker = String(record[field]);
    const rival = marker !== 'none' && holders.get(marker);
    if (!rival || keyOf(kind, rival) === keyOf(kind, record)) return record;
    const pair = { [winner]: rival, [loser]: record } as Both<Fields>;
    conflicts.push({ kind, field, marker, ...pair });
    return { ...record, [field]: 'none' };
  });
  return { ...sides, [loser]: settled };
}

/** Both lists, in the winner's order. What only the loser has stays after what it followed there. */
export function mergeList(kind: Kind, given: Both<Fields[]>, merging: Merging): Fields[] {
  const { winner } = merging;
  const loser = otherSide(winner);
  const sides = withMarkersSettled(kind, given, merging);
  const winning = new Set(sides[winner].map((record) => keyOf(kind, record)));
  const leading: Fields[] = [];
  const runs = new Map<unknown, Fields[]>();
  let run = leading;
  for (const record of sides[loser]) {
    if (winning.has(keyOf(kind, record))) runs.set(keyOf(kind, record), (run = []));
    run.push(record);
  }
  return leading.concat(
    sides[winner].flatMap((record) => {
      const [match, ...followers] = runs.get(keyOf(kind, record)) ?? [];
      if (!match) return [record];
      const pair = { [winner]: record, [loser]: match } as Both<Fields>;
      return [mergeRecord(kind, pair, merging), ...followers];
    }),
  );
}
