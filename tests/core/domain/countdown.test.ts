import { alarmsOf, brewDayOf, countdownAt, isRunning, stepUnderWay } from '@/domain/countdown';
import { changeIngredients, changeStep, extendStep, markAdded } from '@/domain/edits';
import { readLines } from '@/domain/ingredient-lines';
import { additionTap, extendTap, stampTap, toggleAdded, undoingOf } from '@/features/brew-day/taps';

import { aBatch, testEnv } from '../../support/batches';

const at = (time) => `2026-03-02T${time}Z`;
const instant = (time) => Date.parse(at(time));
const LIST = `5 kg Pale malt in the mash
  50 g Mosaic after the boil
  25 g Citra at 15 min
  20 g Magnum at 60 min
  Whirlfloc at 15 min
  10 g Simcoe at 0 min
  80 g Galaxy on day 5
  US-05`;

const brewing = (stamps, fields) =>
  changeIngredients(readLines(LIST), testEnv())(aBatch({ stamps, ...fields }));
const boiling = (fields) => brewing({ boil: at('10:00:00') }, fields);
const alarms = (batch) =>
  alarmsOf(brewDayOf(batch)).map(
    ({ at, text }) => `${new Date(at).toISOString().slice(11, 16)} ${text}`,
  );
const said = (batch, time) => {
  const { step, clock, cue, other } = countdownAt(stepUnderWay(batch), instant(time));
  return [
    `${step} ${clock}`,
    ...[cue, other].flatMap((each) => (each ? `${each.text} ${each.when}` : [])),
  ];
};

describe('alarms', () => {
  test('additions at one minute share one, as the last do with the end', () => {
    expect(alarms(boiling())).toEqual([
      '10:45 Add 25 g Citra, Whirlfloc',
      '11:00 The boil is done. Add 10 g Simcoe, 50 g Mosaic',
    ]);
    expect(alarms(brewing({ mash: at('08:00:00') }, { mashMinutes: 75 }))).toEqual([
      '09:15 The mash is done',
    ]);
  });

  test('count down from the end of a longer or a shorter boil', () => {
    expect(alarms(boiling({ boilMinutes: 90 }))[0]).toBe('10:30 Add 20 g Magnum');
    expect(said(boiling({ boilMinutes: 10 }), '10:00:00')[1]).toBe(
      '20 g Magnum, 25 g Citra, Whirlfloc now',
    );
  });

  test('leave out what was added', () => {
    const batch = boiling();
    const citra = batch.ingredients.find(({ text }) => text === '25 g Citra');
    expect(alarms(markAdded([citra.id], at('10:40:00'))(batch))[0]).toBe('10:45 Add Whirlfloc');
  });

  test.each([
    ['the next stamp', brewing({ boil: at('10:00:30'), chill: at('10:00') })],
    ['the pitch', brewing({ boil: at('10:00:00'), pitch: at('09:00:00') })],
    ['archiving', boiling({ stage: 'archived' })],
    ['packaging', boiling({ packaging: {} })],
  ])('end with %s', (_name, batch) => expect(alarms(batch)).toEqual([]));

  test.each([
    ['a reading', boiling({ readings: [{ sg: 1.04 }] })],
    ['a sparge stamped late', brewing({ boil: at('10:00:00'), sparge: at('10:10:00') })],
    ['a mash stamped late', brewing({ boil: at('10:00:00'), mash: at('10:10:00') })],
  ])('of a boil outlast %s', (_name, batch) => expect(alarms(batch)).toEqual(alarms(boiling())));
});

test.each([
  ['10:00:00', ['Boil 1:00:00 left', '20 g Magnum now', '25 g Citra, Whirlfloc in 45:00']],
  ['10:40:48', ['Boil 19:12 left', '25 g Citra, Whirlfloc in 4:12', '20 g Magnum due 40 min ago']],
  [
    '10:44:59.5',
    ['Boil 15:01 left', '25 g Citra, Whirlfloc in 0:01', '20 g Magnum due 44 min ago'],
  ],
  ['11:03:05', ['Boil 3:05 over', '10 g Simcoe, 50 g Mosaic due 3 min ago']],
])('at %s the bar says %j', (time, words) => expect(said(boiling(), time)).toEqual(words));

test('grain that was not ticked off soon gives way to the end of the mash', () => {
  const mashing = brewing({ mash: at('08:00:00') });
  expect(said(mashing, '08:00:30')).toEqual(['Mash 59:30 left', '5 kg Pale malt now']);
  expect(said(mashing, '08:05:00')).toEqual(['Mash 55:00 left']);
});

test('a step with no length counts up, and every clock stops after twelve hours', () => {
  const chilling = aBatch({ stamps: { chill: at('10:00:00') } });
  expect(said(chilling, '21:59:59')).toEqual(['Since Chill 11:59:59']);
  expect(said(chilling, '22:00:00')).toEqual(['Chill not pitched yet']);
  expect(isRunning(stepUnderWay(boiling()), instant('22:59:59'))).toBe(true);
  expect(isRunning(stepUnderWay(boiling()), instant('23:00:00'))).toBe(false);
  const cleaned = aBatch({ stamps: { pitch: at('10:00:00'), clean: at('10:00:00') } });
  expect(isRunning(stepUnderWay(cleaned), instant('10:01:00'))).toBe(false);
});

describe('five more minutes', () => {
  const extended = (time) => extendStep('boil', testEnv(at(time)))(boiling());

  test('move the end and what counts down to it', () => {
    expect(alarms(extended('10:30:00')).map((alarm) => alarm.slice(0, 5))).toEqual([
      '10:05',
      '10:50',
      '11:05',
    ]);
  });

  test('count from now once the time is up', () => {
    expect(said(extended('11:12:00'), '11:12:00')[0]).toBe('Boil 5:00 left');
  });

  test('go with a cleared stamp', () => {
    const stamp = (stampedAt) => changeStep('boil', { stampedAt }, testEnv());
    const again = stamp(at('10:00:00'))(stamp(undefined)(extended('10:30:00')));
    expect(alarms(again)).toEqual(alarms(boiling()));
  });
});

test('a fermenter addition is in the journal for as long as it is ticked', () => {
  const galaxy = ({ ingredients }) => ingredients.find(({ use }) => use === 'fermenter');
  const toggled = (batch) => toggleAdded(galaxy(batch), testEnv())(batch);
  const ticked = toggled(boiling());
  expect(ticked.journal).toMatchObject([{ event: 'added', note: '80 g Galaxy' }]);
  expect(toggled(ticked).journal).toEqual([]);
  expect(galaxy(toggled(ticked)).addedAt).toBeUndefined();
});

describe('Undo', () => {
  const env = testEnv(at('10:30:00'));
  const tapped = (tap, before) => {
    const after = tap.edit(before);
    return { after, undoing: undoingOf(tap, before, after) };
  };

  test('takes back a stamp with its stage, an addition, and added minutes', () => {
    const batch = boiling();
    const [magnum] = stepUnderWay(batch).additions;
    for (const [tap, before] of [
      [stampTap('boil', env), brewing({})],
      [additionTap(magnum, env), batch],
      [extendTap('boil', env), batch],
    ]) {
      const { after, undoing } = tapped(tap, before);
      expect(after).not.toEqual(before);
      expect(undoing.edit(after)).toEqual(before);
    }
  });

  test('ends when the stamp is corrected, and erases nothing', () => {
    const { after, undoing } = tapped(stampTap('boil', env), aBatch());
    const corrected = changeStep('boil', { stampedAt: at('10:10:00') }, env)(after);
    expect([undoing.isPossible(after), undoing.isPossible(corrected)]).toEqual([true, false]);
    expect(undoing.edit(corrected)).toEqual(corrected);
  });

  test('is not offered for a second tap, which changes nothing', () => {
    const batch = boiling();
    expect(tapped(stampTap('boil', env), batch)).toEqual({ after: batch, undoing: null });
  });
});
