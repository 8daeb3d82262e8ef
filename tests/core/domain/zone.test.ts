import { execFileSync } from 'node:child_process';
import { randomBytes } from 'node:crypto';

import { idMaker } from '@/domain/ids';
import { foreignOffsetOf, momentAt, wallClockOf, withWallClock } from '@/domain/time';
import { setZone } from '@/domain/zone';

afterEach(() => setZone(null));

// Every 7.5 hours of a year, which meets each hour and half hour on both sides of each change.
const INSTANTS = Array.from({ length: 1200 }, (_, at) => Date.UTC(2026, 0, 1) + at * 27_000_000);
const CHANGES = ['03-08', '03-29', '04-05', '10-04', '10-25', '11-01'];
const CLOCKS = CHANGES.flatMap((day) =>
  ['00:30', '01:00', '01:45', '02:00', '02:15', '03:00', '23:59'].map((at) => `2026-${day}T${at}`),
);

/** What an engine that was started in the zone makes of them. */
function asTheEngineHasIt(zone) {
  const script = `console.log(JSON.stringify([
    ${JSON.stringify(INSTANTS)}.map((at) => new Date(at).toTimeString().slice(0, 17)),
    ${JSON.stringify(CLOCKS)}.map((clock) => +new Date(clock)),
  ]))`;
  const options = { env: { ...process.env, TZ: zone }, encoding: 'utf8' };
  return JSON.parse(execFileSync(process.execPath, ['-e', script], options));
}

test.each([
  'Europe/Berlin',
  'America/St_Johns',
  'Australia/Lord_Howe',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
])('after a move to %s, times are those of an engine that started there', (zone) => {
  const [times, instants] = asTheEngineHasIt(zone);
  setZone(zone);
  const moments = INSTANTS.map(momentAt);
  expect(moments.map((moment) => moment.replace(/.*T(.{8})(...):/, '$1 GMT$2'))).toEqual(times);
  expect(moments.map(Date.parse)).toEqual(INSTANTS);
  expect(CLOCKS.map((clock) => Date.parse(withWallClock(null, clock)))).toEqual(instants);
});

test('a moment from before the move keeps its clock, and one in UTC takes the new one', () => {
  setZone('Asia/Kathmandu');
  const atHome = '2026-03-02T20:40:00+01:00';
  expect(foreignOffsetOf(atHome)).toBe('+01:00');
  expect(withWallClock(atHome, '2026-03-02T21:00')).toBe('2026-03-02T21:00:00+01:00');
  expect(wallClockOf('2026-03-02T19:40:00Z')).toBe('2026-03-03T01:25');
});

test('a zone that the engine does not know leaves its own', () => {
  const own = momentAt(0);
  setZone('Asia/Kathmandu');
  setZone('Nowhere/Atlantis');
  expect(momentAt(0)).toBe(own);
});

test('a thousand ids are all different, and take a few draws of random bytes', () => {
  const draw = jest.fn(randomBytes);
  const ids = Array.from({ length: 1000 }, idMaker(draw));
  expect(new Set(ids.filter((id) => /^[A-Za-z\d]{21}$/.test(id))).size).toBe(1000);
  expect(draw.mock.calls.length).toBeLessThan(10);
});
