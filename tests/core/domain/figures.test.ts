import fc from 'fast-check';

import { daysInTank, figuresOf } from '@/domain/figures';
import { ledgerOf } from '@/domain/ledger';

import { cases, today } from '../../fixtures/figures.json';
import { aBatch } from '../../support/batches';
import { aDisplay } from '../../support/display';

const display = aDisplay();

test.each(cases)('$why', ({ stage, pitchedAt, packagedAt, readings, expect: expected }) => {
  const batch = aBatch({
    stage,
    readings,
    stamps: pitchedAt ? { pitch: pitchedAt } : {},
    packaging: packagedAt && { packagedAt },
  });
  const figures = figuresOf(batch);
  expect({
    og: figures.og && display.gravity(figures.og),
    fg: figures.fg && display.gravity(figures.fg),
    abv: figures.abv,
    attenuation: figures.attenuation,
    daysInTank: daysInTank(figures, today).days,
    changes: ledgerOf(batch).map((reading, index, ledger) =>
      index === 0 ? null : display.change(ledger[index - 1], reading),
    ),
  }).toEqual(expected);
});

test('says why there is no ABV', () => {
  const warning = (og, fg) =>
    figuresOf(aBatch({ readings: [{ sg: og }, { sg: fg, role: 'fg' }] })).warning;
  expect(warning(1.04, 1.045)).toBe('fgAboveOg');
  expect(warning(1, 0.996)).toBe('ogTooLow');
  expect(warning(1.05, 1.01)).toBeNull();
});

test('an undated OG sorts first, other undated readings last, and the days are unknown', () => {
  const batch = aBatch({
    readings: [{ sg: 1.01, takenAt: null }, { sg: 1.03 }, { sg: 1.05, takenAt: null, role: 'og' }],
  });
  expect(ledgerOf(batch).map(({ sg }) => sg)).toEqual([1.05, 1.03, 1.01]);
  expect(daysInTank(figuresOf(batch), today)).toEqual({ days: null, isNegative: false });
});

test('a date without a time opens its day, or closes it for the FG', () => {
  const batch = aBatch({
    readings: [
      { sg: 1.01, takenAt: '2026-03-02', role: 'fg' },
      { sg: 1.03, takenAt: '2026-03-02T06:00:00+13:00' },
      { sg: 1.05, takenAt: '2026-03-02' },
    ],
  });
  expect(ledgerOf(batch).map(({ sg }) => sg)).toEqual([1.05, 1.03, 1.01]);
});

test('the ledger runs by instant, whatever the clocks and the spelling, and ties keep their order', () => {
  const moment = fc
    .tuple(
      fc.constantFrom('09:00', '09:00:00', '09:00:30', '09:00:00.500', '10:00:00', '11:00:00'),
      fc.constantFrom('Z', '+01:00', '+02:00', '-01:00'),
    )
    .map(([time, offset]) => `2026-03-02T${time}${offset}`);
  const property = fc.property(fc.array(moment, { maxLength: 4 }), (moments) => {
    const readings = moments.map((takenAt, id) => ({ id, takenAt, role: 'none' }));
    const byInstant = [...readings].sort((a, b) => Date.parse(a.takenAt) - Date.parse(b.takenAt));
    expect(ledgerOf({ readings })).toEqual(byInstant);
  });
  fc.assert(property, { seed: 3, numRuns: 1000 });
});

test('the brew date is the earliest stamp, else the imported date, else the first reading', () => {
  const brewDate = (fields) => figuresOf(aBatch(fields)).brewDate;
  const readings = [{ sg: 1.05, takenAt: '2026-03-05T09:00:00Z' }];
  const stamps = { mash: '2026-03-03T00:10:00-07:00', boil: '2026-03-02T23:30:00-07:00' };
  expect(brewDate({ readings, stamps, brewedOn: '2026-01-01' })).toBe('2026-03-02');
  expect(brewDate({ readings, brewedOn: '2026-01-01' })).toBe('2026-01-01');
  expect(brewDate({ readings })).toBe('2026-03-05');
  expect(brewDate({})).toBeNull();
});
