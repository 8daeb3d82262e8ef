import { agendaOf, nextThingOf } from '@/domain/agenda';
import { faultIn } from '@/domain/checks';
import { archive, changeStep, saveReading } from '@/domain/edits';
import { done, later } from '@/domain/edits/reminders';
import { figuresOf } from '@/domain/figures';
import { mergeBatch } from '@/domain/merge';
import { ringingOf } from '@/domain/notifications';
import { remindersToBrewAgain } from '@/domain/reminders';
import { readReminder, valuesOf } from '@/features/reminders/reminder-form';

import { aBatch, aReading, testEnv } from '../../support/batches';
import { aDisplay } from '../../support/display';

const PITCH = { pitch: '2026-03-02T23:30:00-08:00' };
const DOCKET = { packagedAt: '2026-03-06', readyOn: '2026-03-20', count: 12 };

function planned({ reminders = [], ingredients = [], ...fields }) {
  const batch = aBatch(fields);
  const own = (record) => ({ id: testEnv().newId(), batchId: batch.id, ...record });
  return { ...batch, reminders: reminders.map(own), ingredients: ingredients.map(own) };
}

const dates = (batch) => agendaOf(batch).map(({ on, text }) => `${on} ${text}`);
const itemOf = (batch, kind) => agendaOf(batch).find((item) => item.kind === kind);

const fermenting = (stamps = PITCH) =>
  planned({
    stamps,
    reminders: [
      { text: 'Cold crash', day: 10 },
      { text: 'Buy caps', dueOn: '2026-03-04' },
    ],
    ingredients: [
      { text: '50 g Citra', use: 'fermenter', day: 5 },
      { text: 'Oak', use: 'fermenter' },
      { text: 'Never', use: 'fermenter', day: Number.MAX_SAFE_INTEGER },
    ],
  });

test('days count from the date of the pitch on its own clock, and follow a correction', () => {
  const batch = fermenting();
  expect(dates(batch)).toEqual([
    '2026-03-04 Buy caps',
    '2026-03-07 50 g Citra',
    '2026-03-12 Cold crash',
    '2026-03-23 No record for three weeks',
  ]);
  const corrected = changeStep('pitch', { stampedAt: '2026-03-01T10:00:00-08:00' }, testEnv());
  expect(dates(corrected(batch))).toContain('2026-03-06 50 g Citra');
  expect(dates(fermenting({}))).toEqual(['2026-03-04 Buy caps']);
  expect(dates(archive(batch))).toEqual([]);
});

test('a ready date reminds unless it is packaging day or all is drunk, and again if it is moved', () => {
  const batch = planned({ stamps: PITCH, packaging: DOCKET });
  const readyOn = (from, day) => ({ ...from, packaging: { ...from.packaging, readyOn: day } });
  expect(dates(batch)).toEqual(['2026-03-20 Ready to drink']);
  expect(dates(readyOn(batch, '2026-03-06'))).toEqual([]);
  expect(dates({ ...batch, takings: [{ count: 12 }] })).toEqual([]);
  const answered = done(itemOf(batch, 'ready'), testEnv('2026-03-20T09:00:00Z')).edit(batch);
  expect(dates(answered)).toEqual([]);
  expect(dates(readyOn(answered, '2026-04-01'))).toEqual(['2026-04-01 Ready to drink']);
});

test('a ready date that is done early stays done', () => {
  const batch = planned({ stamps: PITCH, packaging: DOCKET });
  const answered = done(itemOf(batch, 'ready'), testEnv('2026-03-15T09:00:00Z')).edit(batch);
  expect(dates(answered)).toEqual([]);
});

test('a silence reminds once, and only a newer record starts another', () => {
  const batch = planned({ stamps: PITCH });
  const answered = done(itemOf(batch, 'quiet'), testEnv('2026-03-24T09:00:00Z')).edit(batch);
  expect(dates(answered)).toEqual([]);
  const reading = aReading(batch, { sg: 1.01, takenAt: '2026-05-01T10:00:00Z' });
  expect(dates(saveReading(reading)(answered))).toEqual(['2026-05-22 No record for three weeks']);
});

test.each([
  ['reminder', 'Buy caps'],
  ['ingredient', '50 g Citra'],
  ['quiet', 'Checked on it'],
])('Done on a %s writes one entry, Later waits a day, and Undo takes each back', (kind, note) => {
  const env = testEnv('2026-03-25T08:00:00+01:00');
  const batch = fermenting();
  const item = itemOf(batch, kind);
  const same = (changed) => agendaOf(changed).find(({ id }) => id === item.id);
  const stored = (changed) => JSON.parse(JSON.stringify({ journal: [], ...changed }));

  const putOff = later(item, env);
  expect(same(putOff.edit(batch)).on).toBe('2026-03-26');
  expect(faultIn(putOff.edit(batch))).toBeNull();
  expect(stored(putOff.undo(putOff.edit(batch)))).toEqual(stored(batch));

  const answer = done(item, env);
  const twice = done(item, env).edit(answer.edit(batch));
  expect(twice.journal).toMatchObject([{ note, takenAt: env.now() }]);
  expect(same(twice)).toBeUndefined();
  expect(faultIn(twice)).toBeNull();
  expect(stored(answer.undo(twice))).toEqual(stored(batch));
});

test('Brew again copies the reminders that go by day, as they were planned', () => {
  const env = testEnv();
  let batch = fermenting();
  for (const item of agendaOf(batch)) batch = done(item, env).edit(later(item, env).edit(batch));
  expect(remindersToBrewAgain(batch, 'next', env)).toEqual([
    { id: expect.any(String), batchId: 'next', text: 'Cold crash', day: 10 },
  ]);
});

test('a merge of a reminder by day with its copy by date asks, and keeps one of them', () => {
  const phone = planned({ reminders: [{ text: 'Rack', day: 7 }] });
  const { day: _, ...plain } = phone.reminders[0];
  const sides = { phone, file: { ...phone, reminders: [{ ...plain, dueOn: '2026-04-01' }] } };
  for (const winner of ['phone', 'file']) {
    const { batch, conflicts } = mergeBatch(sides.phone, sides.file, winner);
    expect(batch.reminders).toEqual(sides[winner].reminders);
    expect(conflicts).toHaveLength(1);
  }
});

test('a card names the next thing, but no silence that has not happened or has lapsed', () => {
  const next = (batch, today) => nextThingOf({ agenda: agendaOf(batch) }, today);
  const hopped = { ...fermenting(), reminders: [] };
  expect(next(hopped, '2026-03-05')).toEqual({ text: 'Add 50 g Citra · in 2 days', isDue: false });
  expect(next(hopped, '2026-03-08')).toEqual({ text: 'Add 50 g Citra · yesterday', isDue: true });
  expect(next(hopped, '2026-03-22')).toBeNull();
  expect(next(hopped, '2026-03-23').text).toBe('No record for three weeks');
  expect(next(hopped, '2026-04-07')).toBeNull();
});

test('the form takes a day or a date, and a new time ends a Later', () => {
  const batch = fermenting();
  const figures = figuresOf(batch);
  const original = { ...batch.reminders[0], laterOn: '2026-03-15' };
  const read = (typed) =>
    readReminder(
      { ...valuesOf(original, figures, '2026-03-14'), ...typed },
      original,
      figures,
      aDisplay(),
    );
  expect(read({ what: 'Chill' }).reminder).toEqual({ ...original, text: 'Chill' });
  expect(read({ day: '11' })).toMatchObject({
    date: '2026-03-13',
    reminder: { laterOn: undefined },
  });
  expect(read({ by: 'date' }).reminder).toMatchObject({ day: undefined, dueOn: '2026-03-15' });
  for (const day of ['', '-1', '1.5', '3651', 'x'])
    expect(read({ day }).errors).toHaveProperty('day');
  expect(read({ what: ' ' }).errors).toHaveProperty('what');
});

test("the screen shows a batch's latest alarm for fifteen minutes, until it is stopped", () => {
  const at = (batchId, minute) => ({ batchId, at: minute * 60_000 });
  const alarms = [at('a', 10), at('b', 11), at('a', 12)];
  const ringing = (minute, stopped = []) => ringingOf(alarms, stopped, minute * 60_000);
  expect([9.99, 10, 12, 26.99, 27].map((minute) => ringing(minute))).toEqual([
    null,
    alarms[0],
    alarms[2],
    alarms[2],
    null,
  ]);
  expect(ringing(12, ['a/720000'])).toBe(alarms[1]);
  expect(ringing(12, ['a/720000', 'b/660000'])).toBeNull();
});

test.each([
  ['reminders', 'cold crash', ['coldCrash', undefined]],
  ['reminders', 'Cold crash if it is done', [undefined, 'Cold crash if it is done']],
  ['ingredients', '400 g honey', ['added', '400 g honey']],
  ['ingredients', '80 g Galaxy dry hop', ['dryHop', '80 g Galaxy dry hop']],
])('Done on one of the %s, "%s", writes what Add note would', (place, text, written) => {
  const use = place === 'ingredients' ? 'fermenter' : undefined;
  const batch = planned({ stamps: PITCH, [place]: [{ text, use, day: 3 }] });
  const [{ event, note }] = done(agendaOf(batch)[0], testEnv()).edit(batch).journal;
  expect([event, note]).toEqual(written);
});
