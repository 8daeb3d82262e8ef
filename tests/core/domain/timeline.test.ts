import { nextStepOf, timelineOf } from '@/domain/timeline';

import { aBatch } from '../../support/batches';

const at = (time) => `2026-03-02T${time}+01:00`;
const warnings = (fields) =>
  timelineOf(aBatch(fields)).flatMap(({ kind, isOutOfOrder }) => (isOutOfOrder ? kind : []));

test('elapsed time runs from the stamp above, and agrees with the minutes shown', () => {
  const stamps = { mash: at('09:00:50'), sparge: at('10:05:10'), chill: at('12:00:00') };
  expect(timelineOf(aBatch({ stamps })).map(({ elapsed }) => elapsed)).toEqual([
    null,
    { ms: 65 * 60_000, since: 'mash' },
    null,
    { ms: 115 * 60_000, since: 'sparge' },
    null,
    null,
  ]);
});

test('a step stamped before an earlier one is out of order, with no negative time', () => {
  const stamps = { mash: at('10:00:00'), sparge: at('09:00:00') };
  expect(warnings({ stamps })).toEqual(['sparge']);
  expect(timelineOf(aBatch({ stamps }))[1].elapsed).toBeNull();
});

test('skipping mash and sparge is no fault', () => {
  const stamps = { boil: at('10:00:00'), chill: at('11:00:00') };
  expect(warnings({ stamps, method: 'allgrain' })).toEqual([]);
  expect(warnings({ stamps, method: 'extract' })).toEqual([]);
});

test.each([
  [{ method: 'allgrain' }, 'mash'],
  [{ method: 'extract' }, 'boil'],
  [{ stamps: { boil: at('10:00:00') } }, 'chill'],
  [{ stamps: { clean: at('10:00:00') } }, null],
  [{ stage: 'archived' }, null],
])('the next step of %j is %s', (fields, next) => expect(nextStepOf(aBatch(fields))).toBe(next));
