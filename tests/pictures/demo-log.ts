import { PALETTES } from '@/domain/colours';

import { aBatch } from '../support/batches';

export const DEMO_NOW = '2026-05-16T11:47:12+01:00';

const at = (date, time) => `2026-${date}T${time}:00+01:00`;

function brewed(date, gravities, { tempC = 19, ...fields }) {
  const times = {
    mash: '09:05',
    sparge: '10:12',
    boil: '10:48',
    chill: '11:55',
    pitch: '12:40',
    clean: '13:30',
  };
  const stamps = Object.fromEntries(
    Object.entries(times).map(([kind, time]) => [kind, at(date, time)]),
  );
  const readings = Object.entries(gravities).map(([day, sg], index) => ({
    sg,
    role: index === 0 ? 'og' : 'none',
    takenAt: new Date(
      Date.parse(at(date, index === 0 ? '12:30' : '18:20')) + Number(day) * 864e5,
    ).toISOString(),
    tempC: tempC + [0, 1.5, 2, 1, 0.5, 0][index],
  }));
  return aBatch({ stamps, readings, volumeL: 21, ...fields });
}

/** Gives the batch lists of records, each with its ids. */
function withRecords(batch, lists) {
  const filled = Object.entries(lists).map(([place, records]) => [
    place,
    records.map((record, index) => ({
      id: `${batch.id}-${place}${index}`,
      batchId: batch.id,
      ...record,
    })),
  ]);
  return { ...batch, ...Object.fromEntries(filled) };
}

const beer = (name) => PALETTES.beer.find((colour) => colour.name === name).hex;

function saison() {
  const stamps = {
    mash: at('05-16', '09:10'),
    sparge: at('05-16', '10:22'),
    boil: at('05-16', '11:04'),
  };
  const plan = { style: 'Saison', colour: beer('Straw'), volumeL: 23, targetOg: 1.054 };
  const batch = aBatch({ name: 'Summer Saison', yeast: 'Belle Saison', ...plan, stamps });
  Object.assign(batch.steps[0], { tempC: 65.5, ph: 5.3 });
  return withRecords(batch, {
    ingredients: [
      { text: '30 g Saaz', use: 'boil', minutesLeft: 60, addedAt: stamps.boil },
      { text: '25 g Styrian Goldings', use: 'boil', minutesLeft: 10 },
    ],
  });
}

function pale() {
  const batch = brewed(
    '05-07',
    { 0: 1.052, 2: 1.034, 4: 1.017, 6: 1.012, 8: 1.011 },
    { name: 'Kitchen Pale', style: 'American pale ale', colour: beer('Amber'), yeast: 'US-05' },
  );
  return withRecords(batch, {
    journal: [{ takenAt: at('05-12', '19:00'), event: 'dryHop', note: '60 g of Citra' }],
    reminders: [{ text: 'Cold crash', day: 11 }],
  });
}

function porter() {
  const batch = brewed(
    '04-11',
    { 0: 1.064, 3: 1.041, 6: 1.024, 10: 1.017, 14: 1.016 },
    {
      name: 'Smoked Porter',
      style: 'Robust porter',
      colour: beer('Brown'),
      yeast: 'S-04',
      tempC: 17,
      packaging: {
        count: 40,
        sizeL: 0.5,
        priming: 'sugar',
        sugar: 'table',
        primingGrams: 112,
        packagedAt: '2026-04-27',
        readyOn: '2026-05-09',
      },
    },
  );
  const words = { note: 'Soft smoke and cocoa.', nextTime: 'Mash a degree warmer.' };
  return withRecords(batch, {
    tastings: [{ tastedOn: '2026-05-10', rating: 4, ...words }],
    takings: [{ takenAt: at('05-10', '20:00'), count: 22 }],
    reminders: [
      { text: 'Ready to drink', about: 'ready', dueOn: '2026-05-09', doneAt: at('05-10', '20:00') },
    ],
  });
}

const kolsch = () =>
  brewed(
    '03-29',
    { 0: 1.046, 4: 1.029, 8: 1.013, 15: 1.008 },
    {
      name: 'Kölsch 2',
      style: 'Kölsch',
      colour: beer('Gold'),
      tempC: 14,
      packaging: {
        container: 'keg',
        priming: 'co2',
        packagedAt: '2026-04-18',
        readyOn: '2026-05-21',
      },
    },
  );

const bitter = () =>
  brewed(
    '03-01',
    { 0: 1.041, 5: 1.014, 12: 1.01 },
    {
      name: 'Harvest Bitter',
      style: 'Best bitter',
      colour: beer('Copper'),
      packaging: { packagedAt: '2026-03-15' },
      stage: 'archived',
    },
  );

const mead = () =>
  aBatch({
    name: 'Bramble Mead',
    style: 'Melomel',
    drink: 'mead',
    colour: beer('Berry'),
    method: null,
    volumeL: 10,
    stamps: { pitch: at('03-14', '12:00') },
    readings: [
      { sg: 1.104, takenAt: at('03-14', '11:50'), role: 'og' },
      { sg: 1.038, takenAt: at('03-26', '18:00') },
      { sg: 1.056, takenAt: at('03-26', '18:30'), addition: {} },
      { sg: 1.021, takenAt: at('04-15', '18:00') },
      { sg: 1.012, takenAt: at('05-09', '18:00') },
    ],
  });

const cider = () =>
  aBatch({ name: 'Windfall Cider', drink: 'cider', method: null, volumeL: 12, targetOg: 1.05 });

/** A made-up log with a batch at each stage, and of each drink but wine. */
export const demoLog = () => ({
  saison: saison(),
  pale: pale(),
  porter: porter(),
  kolsch: kolsch(),
  bitter: bitter(),
  mead: mead(),
  cider: cider(),
});
