import fc from 'fast-check';

import { primingCautionsOf, trendOf } from '@/domain/cautions';
import { explainRises } from '@/domain/edits';
import { abvSoFar, additionsNote, ageOfLatest } from '@/domain/figure-words';
import { figuresOf, warningsOf } from '@/domain/figures';
import { ledgerOf } from '@/domain/ledger';
import { openRisesOf } from '@/domain/rises';
import { steadyDaysOf } from '@/domain/steady';

import { aBatch } from '../../support/batches';
import { aDisplay } from '../../support/display';
import { aLongBatch, fermentation } from '../../support/fermentations';

const onDay = (day) => `2026-03-${String(day + 1).padStart(2, '0')}T12:00:00+01:00`;

/** "1.050 0.998 +1.008:18:21", two days apart. "+" marks an addition, with its volumes; "b" is Brix. */
function ledger(text, fields) {
  const readings = text.split(' ').map((word, index) => {
    const [value, beforeL, afterL] = word.replace('b', '').split(':').map(Number);
    return {
      takenAt: onDay(index * 2),
      ...(word.includes('b')
        ? { sg: 1.05, refractometer: { brix: value, wortFactor: 1.04 } }
        : { sg: value }),
      ...(word.startsWith('+') && { addition: { beforeL, afterL } }),
    };
  });
  return aBatch({ readings, ...fields });
}
const packaged = { packaging: { packagedAt: '2026-03-30' } };
const MEAD = '1.100 1.010 +1.040 1.018 +1.028 1.010 +1.022';

describe('the figures', () => {
  test.each([
    ['1.050 0.998 +1.008', '6.8', '87', 'noVolumes'],
    [MEAD, '17.1', '86', 'noVolumes'],
    [
      '1.100 1.010 +1.040:4.5:4.9 1.018 +1.028:4.9:5.1 1.010 +1.022:5.1:5.3',
      '15.0',
      '84',
      'allVolumes',
    ],
    ['1.060 1.020 +1.017:18:21 1.010', '5.4', '81', 'allVolumes'],
    ['1.060 1.020 +1.017:18:21 1.010 +1.014', '5.4', '75', 'someVolumes'],
    // Exactly 1.75, which a third worked out in decimals would round down.
    ['1.050 1.010 +1.003:1:3', '1.8', '82', 'allVolumes'],
    // The FG is above the OG, and the addition explains it.
    ['1.040 1.000 +1.050', '5.3', '44', 'noVolumes'],
    // An addition on the OG itself is already in it.
    ['+1.050 1.010', '5.3', '80', null],
  ])('of %s are %s%% and %s%%', (text, abv, attenuation, additions) => {
    expect(figuresOf(ledger(text, packaged))).toMatchObject({
      abv,
      attenuation,
      additions,
      warning: null,
      soFar: null,
    });
  });

  test('leave out an addition after the marked FG', () => {
    const readings = [{ sg: 1.05 }, { sg: 1.01, role: 'fg' }, { sg: 1.03, addition: {} }];
    expect(figuresOf(aBatch({ readings }))).toMatchObject({ abv: '5.3', additions: null });
  });

  test('are unknown, with a warning, where the gravity rose apart from the additions', () => {
    const figures = figuresOf(ledger('1.040 +1.050 1.055', packaged));
    expect(figures).toMatchObject({ abv: null, attenuation: null, additions: null });
    expect(warningsOf(figures, '2026-04-01')).toEqual([expect.stringMatching(/gravity rose/)]);
  });

  test('say that they include additions, and whether dilution was allowed for', () => {
    const note = (text) => additionsNote(figuresOf(ledger(text)));
    expect(note('1.050 1.010')).toBeNull();
    expect(note(MEAD)).toBe('ABV includes additions, but not dilution.');
    expect(note('1.060 1.020 +1.017:18:21')).toMatch(/and their dilution/);
  });

  test('agree with a walk of the ledger in whole points', () => {
    const step = fc.tuple(fc.integer({ min: 1001, max: 1120 }), fc.boolean());
    const property = fc.property(fc.array(step, { minLength: 2, maxLength: 9 }), (steps) => {
      const text = steps.map(([sg, isAdded]) => `${isAdded ? '+' : ''}${sg / 1000}`).join(' ');
      const drop = steps
        .slice(1)
        .reduce((sum, [sg, isAdded], index) => sum + (isAdded ? 0 : steps[index][0] - sg), 0);
      const abv = drop < 0 ? null : (Math.round((drop * 21) / 16) / 10).toFixed(1);
      expect(figuresOf(ledger(text, packaged)).abv).toBe(abv);
    });
    fc.assert(property, { seed: 13, numRuns: 300 });
  });
});

describe('while it ferments', () => {
  test('the figures so far stand apart from the final ones', () => {
    const figures = figuresOf(ledger('1.050 1.020'));
    expect(figures).toMatchObject({
      abv: null,
      attenuation: null,
      soFar: { abv: '3.9', attenuation: '60' },
    });
    expect(abvSoFar(figures, aDisplay())).toBe('3.9% so far');
    expect(figuresOf(ledger(MEAD)).soFar.abv).toBe('17.1');
  });

  test.each([
    ['a lone reading', ledger('1.050')],
    ['a gravity above the OG', ledger('1.050 1.052')],
    ['an archived batch', ledger('1.050 1.020', { stage: 'archived' })],
  ])('%s has none, and no warning', (_, batch) => {
    expect(figuresOf(batch)).toMatchObject({ soFar: null, warning: null });
  });

  test('the latest reading shows its age from two days, and one from the future is pointed out', () => {
    const figures = figuresOf(ledger('1.050 1.040 1.020'));
    expect(ageOfLatest(figures, '2026-03-06')).toBeNull();
    expect(ageOfLatest(figures, '2026-03-10')).toBe('5 days ago');
    expect(warningsOf(figures, '2026-03-04')).toEqual([]);
    expect(warningsOf(figures, '2026-03-03')).toEqual([expect.stringMatching(/in the future/)]);
  });
});

describe('Brix', () => {
  const gravities = (text) => ledgerOf(ledger(text)).map(({ sg }) => sg);

  test('is corrected from an original that grows by the rise across an addition', () => {
    // From 12 and then 8 more, as from 20.
    expect(gravities('12b 6.5b +14.5b 10b')).toEqual([1.046, 1.012, 1.042, 1.015]);
  });

  test('comes within a point of that where a hydrometer read either side of the addition', () => {
    expect(gravities('12b 1.012 +14.5b 10b').at(-1)).toBe(1.015);
    expect(gravities('12b 1.012 +1.042 10b').at(-1)).toBe(1.016);
  });
});

describe('priming', () => {
  test.each([
    ['1.050 1.010 1.010', []],
    ['1.050 1.020 1.020', []],
    ['1.050 1.014 1.010', ['falling']],
    ['1.042 1.024 1.024', ['lowAttenuation']],
    ['1.050 0.998 +1.008', ['addition']],
    ['1.050 0.998 +1.008 1.008 1.008', ['addition']],
    ['1.050 0.998 1.008 1.008', ['addition']],
    ['1.050 0.998 +1.008 0.998 0.998', []],
    ['1.050 1.010 1.010 +1.010', ['addition']],
    ['1.060 1.012 +1.010:18:21 1.010', []],
    ['1.050 1.040', ['falling', 'lowAttenuation']],
  ])('after %s needs the cautions %j, and is steady only with none', (text, reasons) => {
    const batch = ledger(text);
    expect(primingCautionsOf(batch).map(({ reason }) => reason)).toEqual(reasons);
    expect(steadyDaysOf(batch) > 0).toBe(reasons.length === 0);
  });

  test('a logger whose last two readings agree is still falling', () => {
    const readings = fermentation(1000).slice(0, 400);
    expect(readings.at(-1).sg).toBe(readings.at(-2).sg);
    expect(trendOf(aLongBatch({ readings }))).toBe('falling');
  });
});

describe('a stored rise', () => {
  const spans = (batch) => openRisesOf(batch).map(({ before, after }) => [before.sg, after.sg]);
  const answered = (batch, wasAdded) => {
    const readings = openRisesOf(batch).flatMap((rise) => rise.readings);
    return explainRises(new Map(readings.map(({ id }) => [id, wasAdded])))(batch);
  };

  test('moves no figure until it is explained, and is asked about once', () => {
    const mead = ledger(MEAD.replaceAll('+', ''), packaged);
    expect(spans(mead)).toEqual([
      [1.01, 1.04],
      [1.018, 1.028],
      [1.01, 1.022],
    ]);
    const [yes, no] = [answered(mead, true), answered(mead, false)];
    expect([mead, yes, no].map((batch) => figuresOf(batch).abv)).toEqual(['10.2', '17.1', '10.2']);
    expect([spans(yes), spans(no)]).toEqual([[], []]);
  });

  test('is over 0.003, after the OG and up to the FG', () => {
    expect(spans(ledger('1.050 1.010 1.013'))).toEqual([]);
    expect(spans(ledger('1.050 1.010 1.014'))).toEqual([[1.01, 1.014]]);
    expect(spans(ledger('1.030 1.050 1.010', { stamps: { pitch: onDay(3) } }))).toEqual([]);
    const marked = [{ sg: 1.03 }, { sg: 1.05, role: 'og' }, { sg: 1.01, role: 'fg' }, { sg: 1.02 }];
    expect(spans(aBatch({ readings: marked }))).toEqual([]);
  });

  test('is not a misreading that was put right within hours', () => {
    const { readings } = ledger('1.050 1.020 1.028');
    const again = { sg: 1.019, takenAt: '2026-03-05T15:00:00+01:00' };
    expect(spans(aBatch({ readings: [...readings, again] }))).toEqual([]);
  });

  /** Every quarter of an hour, wandering by two points, and thrown about now and then. */
  function logged(extra) {
    const readings = fermentation(1345).map((reading, index) => {
      const noise = index === 0 ? 0 : ((index * 7) % 5) - 2 + (index % 97 === 0 ? 15 : 0);
      const points = Math.round(reading.sg * 1000) + noise + extra(index);
      return { ...reading, sg: points / 1000 };
    });
    return aLongBatch({ readings, ...packaged });
  }

  test('is not a floating hydrometer’s noise, or a few hours of foam', () => {
    expect(spans(logged(() => 0))).toEqual([]);
    expect(spans(logged((index) => (index > 1000 && index < 1020 ? 12 : 0)))).toEqual([]);
    expect(spans(logged((index) => (index === 1344 ? 12 : 0)))).toEqual([]);
  });

  test.each([1000, 1008, 1015])('is found in a logger’s ledger, past the stirring at %i', (at) => {
    const stirring = { [at]: -15, [at + 1]: 70 };
    const fed = logged((index) => stirring[index] ?? (index > at ? 20 : 0));
    expect(spans(fed)).toHaveLength(1);
    const explained = answered(fed, true);
    expect(figuresOf(fed).abv).toBe('2.5');
    expect(Math.abs(figuresOf(explained).abv - 5.25)).toBeLessThan(0.5);
    expect(spans(explained)).toEqual([]);
  });
});
