import { ogDoubtOf, trendOf } from '@/domain/cautions';
import { duration } from '@/domain/display';
import { glanceOf } from '@/domain/glance';
import { summaryOf } from '@/domain/summary';
import { confirmsName, folded, nameSortKey } from '@/domain/text';

import { aBatch } from '../../support/batches';
import { aDisplay, GERMAN } from '../../support/display';

const on = (day, sg, role = 'none') => ({ sg, role, takenAt: `2026-03-${day}T12:00:00+01:00` });

test.each([
  [{ readings: [on(11, 1.05), on(15, 1.02)] }, 'Day 9'],
  [
    { readings: [on(11, 1.05), on(17, 1.011), on(18, 1.011), on(20, 1.011)] },
    'Day 9 · Steady at 1.011 for 3 days',
  ],
  [{ readings: [on(11, 1.011), on(17, 1.012), on(20, 1.011)] }, 'Day 9'],
  [{ readings: [on(11, 1.05), on(19, 1.011), on(20, 1.011)] }, 'Day 9'],
  [{ packaging: { packagedAt: '2026-03-11', readyOn: '2026-03-25' } }, 'Ready in 5 days'],
  [{ packaging: { packagedAt: '2026-03-11', readyOn: '2026-03-21' } }, 'Ready in 1 day'],
  [{ packaging: { packagedAt: '2026-03-11', readyOn: '2026-03-20' } }, 'Ready'],
  [{ readings: [on(11, 1.05)], stage: 'archived' }, ''],
])('glance %#', (fields, glance) =>
  expect(glanceOf(summaryOf(aBatch(fields)), '2026-03-20', aDisplay())).toBe(glance),
);

test.each([
  [{ stamps: { boil: on(11).takenAt }, readings: [on(10, 1.04)] }, 'beforeBoil'],
  [{ stamps: { pitch: on(10).takenAt }, readings: [on(12, 1.04)] }, 'afterPitch'],
  [{ stamps: { pitch: on(10).takenAt }, readings: [on(11, 1.04)] }, null],
  [{ stamps: { pitch: on(10).takenAt }, readings: [on(12, 1.04, 'og')] }, null],
  [{ readings: [on(12, 1.01, 'fg')] }, 'missing'],
  [{}, null],
])('doubt about the OG %#', (fields, doubt) => expect(ogDoubtOf(aBatch(fields))).toBe(doubt));

test('gravity is steady only after two days of equal readings', () => {
  const trend = (...readings) => trendOf(aBatch({ readings }));
  expect(trend(on(10, 1.05))).toBe('unknown');
  expect(trend(on(10, 1.012), on(12, 1.011))).toBe('falling');
  expect(trend(on(10, 1.05), on(12, 1.011), on(14, 1.011))).toBe('steady');
  expect(trend(on(10, 1.06), on(12, 1.03), on(12, 1.03))).toBe('falling');
  expect(trend(on(10, 1.06), on(12, 1.011), on(13, 1.011))).toBe('unknown');
});

test('names sort as people expect', () => {
  const names = ['Ale', 'Ärger', 'bock', 'Øl', 'Porter 2', 'Porter 003', 'Porter 10', 'Zwickel'];
  const byKey = (a, b) => (nameSortKey(a) < nameSortKey(b) ? -1 : 1);
  expect([...names].reverse().sort(byKey)).toEqual(names);
});

test('search ignores case and accents; a delete ignores case, outer spaces and curly quotes', () => {
  expect(folded('KÖLSCH Weißbier Łódź')).toBe('kolsch weissbier lodz');
  expect(confirmsName(' bob’s “best” ', 'Bob\'s "Best"')).toBe(true);
  expect(confirmsName('Porter (second try)', 'Porter\n(second try)')).toBe(true);
  expect(confirmsName('Kolsch', 'Kölsch')).toBe(false);
});

test('values are spelled in the brewer’s units, decimal mark and date order', () => {
  const german = aDisplay({ gravityUnit: 'P' }, GERMAN);
  const typed = { sg: 1.048, sgTyped: { text: '12.0', unit: 'P' } };
  expect(german.gravity(typed)).toBe('12,0 °P');
  expect(german.gravity({ ...typed, sg: 1.05 })).toBe('12,4 °P');
  expect(german.change(typed, { sg: 1.04 })).toBe('−2,0');
  expect(german.when('2026-03-02T00:05:00-07:00')).toBe('2. März 2026, 00:05');

  const american = aDisplay(
    { clock24: false, volumeUnit: 'usGal' },
    { tag: 'en-US', decimalMark: '.' },
  );
  expect(american.when('2026-03-02T00:05:00+13:00', '2026-12-31')).toBe('Mar 2, 12:05 AM');
  expect(american.volume({ volumeL: 18.93 })).toBe('5 gal');
  expect([45, 65, 1620].map((minutes) => duration(minutes * 60_000))).toEqual([
    '45 min',
    '1 h 05 min',
    '1 d 3 h',
  ]);
});
