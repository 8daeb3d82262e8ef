import { stepOf } from '@/domain/batch';
import { ogDoubtOf } from '@/domain/cautions';
import { curveOf } from '@/domain/curve';
import { redateOg, savePackaging } from '@/domain/edits';
import { figuresOf } from '@/domain/figures';
import { entryTitle, journalOf } from '@/domain/journal';
import { ledgerOf } from '@/domain/ledger';
import { wallClockOf } from '@/domain/time';

import { aBatch } from '../../support/batches';
import { aDisplay } from '../../support/display';
import { fillEntry, fillReading } from '../../support/forms';
import { testLog } from '../../support/sqlite';

const display = aDisplay();
const at = (day, time = '12:00:00') => `2026-03-${String(day).padStart(2, '0')}T${time}+01:00`;
const brix = (value) => ({ sg: 1.05, refractometer: { brix: value, wortFactor: 1.04 } });
const cider = aBatch({
  stamps: { pitch: at(2) },
  readings: [
    { sg: 1.05, takenAt: at(1) },
    { sg: 1.004, takenAt: at(10) },
  ],
});
const told = (batch) =>
  journalOf(batch).map(({ day, entry, reading, previous }) => [
    day,
    entry ? entryTitle(entry) : display.change(previous, reading),
  ]);

describe('an entry', () => {
  test('needs something to say, and a pH that is one', () => {
    expect(Object.keys(fillEntry(cider, { note: ' ' }).errors)).toEqual(['note']);
    expect(fillEntry(cider, { ph: '52' }).errors).toEqual({
      ph: 'Must be between 0 and 14, with up to 2 decimals.',
    });
    expect(fillEntry(cider, { ph: '3,45' }).saved.journal).toMatchObject([{ ph: 3.45 }]);
  });

  test('stands among the readings with its day, marks the curve, and moves no figure', () => {
    let batch = fillEntry(cider, { event: 'coldCrash', temperature: '2' }).saved;
    batch = fillEntry(batch, { event: 'racked' }, { now: at(6) }).saved;
    batch = fillEntry(batch, { temperature: '18' }, { now: at(3) }).saved;
    expect(told(batch)).toEqual([
      [null, '—'],
      [1, 'Temperature'],
      [4, 'Racked'],
      [8, '−0.046'],
      [18, 'Cold crash'],
    ]);
    expect(curveOf(batch, display)).toMatchObject({
      marks: [
        { x: 5, label: 'Racked' },
        { x: 19, label: 'Cold crash' },
      ],
      temperature: [
        { x: 2, y: 18 },
        { x: 19, y: 2 },
      ],
    });
    expect(figuresOf(batch)).toEqual(figuresOf(cider));
    expect(fillEntry(aBatch(), { note: 'Starter made' }).saved.stage).toBe('planned');
  });

  test('keeps what was not touched', () => {
    const entry = { id: 'e', batchId: cider.id, takenAt: '2026-03-04', tempC: 19.444, ph: 4.125 };
    const options = { entry, display: aDisplay({ tempUnit: 'F' }) };
    const { saved } = fillEntry({ ...cider, journal: [entry] }, { note: 'Clear' }, options);
    expect(saved.journal).toEqual([{ ...entry, note: 'Clear' }]);
  });

  test('is found by search, as is every other note', async () => {
    const log = await testLog();
    const batch = aBatch({
      stamps: { boil: at(1) },
      readings: [{ sg: 1.05, note: 'Sulphury' }],
      packaging: { packagedAt: '2026-03-20', notes: 'Swingtops' },
    });
    batch.steps[0].note = 'Boilover';
    batch.tastings = [{ id: 't', batchId: batch.id, tastedOn: '2026-03-20', note: 'Biscuity' }];
    await log.add(fillEntry(batch, { event: 'dryHop', note: 'Žatec' }).saved);
    await log.add(aBatch());
    for (const search of ['zatec', 'dry hop', 'sulphury', 'boilover', 'swingtops', 'biscuity']) {
      const found = await log.list({ search, stage: 'all', sort: 'name' }, { offset: 0, limit: 9 });
      expect([search, found.map(({ id }) => id)]).toEqual([search, [batch.id]]);
    }
  });
});

describe('Added', () => {
  const sweetened = { event: 'added', before: '0.998', after: '1.008', note: 'Honey' };

  test('saves the gravity either side, and the ABV follows', () => {
    const { saved } = fillEntry(cider, sweetened);
    expect(ledgerOf(saved).slice(2)).toMatchObject([
      { sg: 0.998 },
      { sg: 1.008, addition: {}, note: 'Honey' },
    ]);
    expect(saved.journal).toBeUndefined();
    expect(figuresOf(saved).soFar).toEqual({ abv: '6.8', attenuation: '87' });
    expect(curveOf(saved, display).marks).toEqual([{ x: 19, label: 'Added' }]);
  });

  test('starts from a reading of the same day, and does not log it twice', () => {
    const { saved } = fillEntry(
      cider,
      { event: 'added', after: '1.012' },
      { now: at(10, '13:00:00') },
    );
    expect(ledgerOf(saved).map(({ sg }) => sg)).toEqual([1.05, 1.004, 1.012]);
    expect(Object.keys(fillEntry(cider, { event: 'added', after: '1.012' }).errors)).toEqual([
      'before',
    ]);
  });

  test('takes both volumes or neither, as they were typed', () => {
    const errors = (typed) => fillEntry(cider, { ...sweetened, ...typed }).errors;
    expect(errors({ volumeBefore: '18' })).toEqual({
      volumeAfter: 'Give both volumes, or neither.',
    });
    expect(Object.keys(errors({ volumeBefore: '21', volumeAfter: '18' }))).toEqual(['volumeAfter']);
    const gallons = aDisplay({ volumeUnit: 'usGal' });
    const typed = { ...sweetened, volumeBefore: '5.0', volumeAfter: '5.25' };
    const { saved } = fillEntry(cider, typed, { display: gallons });
    expect(gallons.dilution(saved.readings.at(-1))).toBe('5.0 → 5.25 gal');
    expect(figuresOf(saved)).toMatchObject({ soFar: { abv: '6.5' }, additions: 'allVolumes' });
  });

  test('with no gravity is a plain entry, and loses no pH with them', () => {
    const { saved } = fillEntry(cider, { event: 'added', note: 'Nutrient' });
    expect([saved.readings, saved.journal]).toMatchObject([cider.readings, [{ event: 'added' }]]);
    expect(fillEntry(cider, { ...sweetened, ph: '3.4' }).saved.journal).toMatchObject([
      { ph: 3.4 },
    ]);
  });

  test('in Brix is refused until there is an OG to correct it by', () => {
    const typed = { event: 'added', instrument: 'refractometer', before: '6.5', after: '9' };
    expect(fillEntry(aBatch({ stamps: { pitch: at(2) } }), typed).errors.after).toMatch(/OG/);
    expect(fillEntry(cider, typed).errors).toEqual({});
  });
});

test('a new reading over 0.003 above the last asks whether something was added', () => {
  expect(fillReading(cider, { gravity: '1.007' }).rise).toBeNull();
  expect(fillReading(cider, { gravity: '1.008' }).rise).toBe('small');
  const yes = fillReading(cider, { gravity: '1.008', wasAdded: 'yes' }).saved;
  expect(figuresOf(yes).soFar.abv).toBe('6.0');
  const no = fillReading(yes, { wasAdded: 'no' }, { reading: yes.readings[2] }).saved;
  expect(no.readings[2]).toMatchObject({ addition: undefined, nothingAdded: true });
  expect(figuresOf(no).soFar.abv).toBe('5.5');
});

describe('an OG that is entered late', () => {
  const PITCH = '2025-12-28T15:00:00+01:00';
  const [early, late] = ['2025-12-31T10:00:20+01:00', '2026-01-05T10:00:00+01:00'];
  const stamps = { pitch: PITCH };
  const byBrix = [
    { ...brix(10), takenAt: early },
    { ...brix(6.5), takenAt: late, role: 'fg' },
  ];
  const og = { gravity: '12.0', instrument: 'refractometer', role: 'og' };

  test('starts at the pitch, and the Brix readings are corrected', () => {
    const { startsAt, saved } = fillReading(aBatch({ stamps, readings: byBrix }), og);
    expect(startsAt).toBe(PITCH);
    expect(ledgerOf(saved).map(({ sg }) => sg)).toEqual([1.046, 1.033, 1.012]);
    expect(figuresOf(saved).abv).toBe('4.5');
  });

  test('corrects them even where the brewer dates it today, and then offers to move it', () => {
    const typed = { ...og, time: '2026-03-19T09:00' };
    const { saved } = fillReading(aBatch({ stamps, readings: byBrix }), typed);
    expect(ledgerOf(saved).map(({ sg }) => sg)).toEqual([1.033, 1.012, 1.046]);
    expect([figuresOf(saved).abv, ogDoubtOf(saved)]).toEqual(['4.5', 'datedLate']);
    expect(ledgerOf(redateOg(saved))[0]).toMatchObject({ role: 'og', takenAt: PITCH });
    expect(ogDoubtOf(redateOg(saved))).toBeNull();
  });

  test('by hydrometer leaves the latest reading to be the FG', () => {
    const readings = [
      { sg: 1.03, takenAt: early },
      { sg: 1.01, takenAt: late },
    ];
    const { saved } = fillReading(aBatch({ stamps, readings }), { gravity: '1.050', role: 'og' });
    const docket = {
      batchId: saved.id,
      container: 'keg',
      priming: 'co2',
      packagedAt: '2026-01-06',
    };
    expect(figuresOf(savePackaging(docket)(saved))).toMatchObject({ fg: { sg: 1.01 }, abv: '5.3' });
  });

  test.each([
    ['no pitch', { readings: [{ sg: 1.03, takenAt: early }] }, '2025-12-31T09:59:00+01:00'],
    [
      'an FG from today',
      { readings: [{ sg: 1.01, takenAt: at(20, '11:00:00'), role: 'fg' }] },
      at(20, '10:59:00'),
    ],
    ['a pitch under a day old', { stamps: { pitch: at(19, '12:30:00') } }, at(20)],
    ['nothing', {}, at(20)],
  ])('with %s starts at its own time', (_, fields, expected) => {
    const { saved } = fillReading(aBatch(fields), { gravity: '1.050', role: 'og' });
    expect(saved.readings.at(-1).takenAt).toBe(expected);
  });

  test.each([
    ['a pitch', { stamps }],
    ['no pitch', {}],
    ['a pitch stamped afterwards', { stamps: { pitch: at(20, '12:01:00') } }],
  ])('can be typed in Brix where the sheet asks for it, and sorts first with %s', (_, fields) => {
    const typed = { instrument: 'refractometer', gravity: '6.5', role: 'fg', og: '12' };
    const { saved } = fillReading(aBatch(fields), typed);
    expect(ledgerOf(saved).map(({ sg }) => sg)).toEqual([1.046, 1.012]);
  });
});

describe('a pre-boil sample', () => {
  const sample = { gravity: '1.030', temperature: '65', role: 'preBoil', note: 'Low' };
  const brewing = aBatch({ stamps: { mash: at(20, '10:00:00') } });

  test('is kept with the boil, and moves no stage, figure or curve', () => {
    const { saved, canBePreBoil } = fillReading(brewing, sample);
    expect(canBePreBoil).toBe(true);
    expect(stepOf(saved, 'boil')).toMatchObject({ sg: 1.03, tempC: 65, note: 'Low' });
    expect(saved).toMatchObject({ stage: 'brewing', readings: [] });
  });

  test('that was logged as a reading can be filed there later', () => {
    const logged = aBatch({
      stamps: { chill: at(2) },
      readings: [
        { sg: 1.03, takenAt: at(2, '10:00:00') },
        { sg: 1.05, takenAt: at(2) },
      ],
    });
    const [first, second] = logged.readings;
    expect(fillReading(logged, {}, { reading: first }).canBePreBoil).toBe(true);
    expect(fillReading(logged, {}, { reading: second }).canBePreBoil).toBe(false);
    const { saved } = fillReading(logged, { role: 'preBoil' }, { reading: first });
    expect([stepOf(saved, 'boil').sg, figuresOf(saved).og.sg]).toEqual([1.03, 1.05]);
  });

  test('takes back the stage that it gave the batch as a reading', () => {
    const { saved } = fillReading(brewing, { gravity: '1.030' });
    const filed = fillReading(saved, { role: 'preBoil' }, { reading: saved.readings[0] }).saved;
    expect([saved.stage, filed.stage]).toEqual(['fermenting', 'brewing']);
  });

  test('is not offered for a fermenting beer, or a drink with no boil', () => {
    const batches = [cider, aBatch({ readings: [{ sg: 1.05 }] }), aBatch({ drink: 'mead' })];
    expect(batches.filter((batch) => fillReading(batch, {}).canBePreBoil)).toEqual([]);
  });
});

describe('a typed time', () => {
  // In UTC, so that it shows on the clock of whatever runs the test.
  const stamped = (seconds) =>
    aBatch({ readings: [{ sg: 1.05, takenAt: `2026-03-02T19:40:${seconds}Z` }] });
  const time = wallClockOf('2026-03-02T19:40:00Z');
  const now = '2026-03-20T12:00:00Z';

  test.each(['00', '35', '59', '59.500'])('never goes before a record at second %s', (seconds) => {
    const noted = fillEntry(stamped(seconds), { note: 'Clear', time }, { now }).saved;
    const { saved } = fillReading(noted, { gravity: '1.048', time }, { now });
    expect(told(saved).map(([, what]) => what)).toEqual(['—', 'Note', '−0.002']);
    expect(wallClockOf(saved.readings[1].takenAt)).toBe(time);
  });

  test('that moves an older reading into another’s minute puts it after that one', () => {
    const batch = aBatch({ readings: [{ sg: 1.048, takenAt: now }, ...stamped('35').readings] });
    const { saved } = fillReading(batch, { time }, { reading: batch.readings[0] });
    expect(ledgerOf(saved).map(({ sg }) => sg)).toEqual([1.05, 1.048]);
  });
});

test('an addition shows how both of its gravities were read', () => {
  const { read } = fillEntry(cider, { event: 'added', before: '998', after: '1008' });
  expect([read.before, read.after].map((side) => display.gravity(side))).toEqual([
    '0.998',
    '1.008',
  ]);
});
