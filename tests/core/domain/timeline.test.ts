import { lengthText, nextStepOf, timelineOf } from '@/domain/timeline';

import { aBatch } from '../../support/batches';

const at = (time) => `2026-03-02T${time}+01:00`;
const lengths = (stamps) => timelineOf(aBatch({ stamps })).map(lengthText);
const warnings = (stamps) =>
  timelineOf(aBatch({ stamps })).flatMap(({ kind, isOutOfOrder }) => (isOutOfOrder ? kind : []));

test('a step’s length stands on its own row, and agrees with the minutes shown', () => {
  const stamps = {
    mash: at('09:00:50'),
    sparge: at('10:02:10'),
    chill: at('12:00:00'),
    pitch: at('12:25:00'),
    clean: at('13:00:00'),
  };
  expect(lengths(stamps)).toEqual([
    '1 h 02 min',
    '1 h 58 min until chill',
    null,
    '25 min',
    '35 min until clean',
    null,
  ]);
});

test('a step that shows an earlier minute than any above it is out of order, with no negative length', () => {
  const stamps = { mash: at('10:00:00'), sparge: at('09:00:00'), boil: at('09:59:59') };
  expect(warnings(stamps)).toEqual(['sparge', 'boil']);
  expect(lengths(stamps)[0]).toBeNull();
});

test.each([
  ['a kit that is only pitched', { pitch: at('10:00:00') }],
  ['a skipped step', { mash: at('09:00:00'), boil: at('10:00:00') }],
  ['a time typed in the minute of the stamp above', { boil: at('10:00:40'), chill: at('10:00') }],
])('%s is in order', (_name, stamps) => expect(warnings(stamps)).toEqual([]));

test.each([
  [{ method: 'allgrain' }, 'mash'],
  [{ method: 'extract' }, 'boil'],
  [{ drink: 'mead' }, 'pitch'],
  [{ stamps: { boil: at('10:00:00') } }, 'chill'],
  [{ stamps: { clean: at('10:00:00') } }, null],
  [{ stage: 'archived' }, null],
])('the next step of %j is %s', (fields, next) => expect(nextStepOf(aBatch(fields))).toBe(next));
