import { aBatch } from '../support/batches';

export const DEMO_NOW = '2026-05-16T11:47:12+01:00';

const at = (date, time) => `2026-${date}T${time}:00+01:00`;

function brewed(date, gravities, { tempC = 19, notes = {}, ...fields }) {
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
    note: notes[day],
  }));
  return aBatch({ stamps, readings, volumeL: 21, ...fields });
}

/** A made-up log with a batch at each stage. */
export function demoLog() {
  const porter = brewed(
    '04-11',
    { 0: 1.064, 3: 1.041, 6: 1.024, 10: 1.017, 14: 1.016 },
    {
      name: 'Smoked Porter',
      style: 'Robust porter',
      tempC: 17,
      packaging: {
        count: 40,
        priming: 'sugar',
        primingGrams: 112,
        packagedAt: '2026-04-27',
        readyOn: '2026-05-21',
      },
    },
  );
  const tasting = {
    id: 'tasting',
    batchId: porter.id,
    tastedOn: '2026-05-10',
    rating: 4,
    note: 'Soft smoke and cocoa. Give it two more weeks.',
  };
  return [
    aBatch({
      name: 'Summer Saison',
      style: 'Saison',
      volumeL: 23,
      targetOg: 1.054,
      stamps: {
        mash: at('05-16', '09:10'),
        sparge: at('05-16', '10:22'),
        boil: at('05-16', '11:04'),
      },
    }),
    brewed(
      '05-07',
      { 0: 1.052, 2: 1.034, 4: 1.017, 6: 1.011, 8: 1.011 },
      {
        name: 'Kitchen Pale',
        style: 'American pale ale',
        notes: { 4: 'Dry hopped with 60 g of Citra' },
      },
    ),
    { ...porter, tastings: [tasting] },
    brewed(
      '03-29',
      { 0: 1.046, 4: 1.029, 8: 1.013, 15: 1.008 },
      {
        name: 'Kölsch 2',
        style: 'Kölsch',
        tempC: 14,
        packaging: {
          container: 'keg',
          priming: 'co2',
          packagedAt: '2026-04-18',
          readyOn: '2026-05-02',
        },
      },
    ),
    brewed(
      '03-01',
      { 0: 1.041, 5: 1.014, 12: 1.01 },
      {
        name: 'Harvest Bitter',
        style: 'Best bitter',
        packaging: { packagedAt: '2026-03-15' },
        stage: 'archived',
      },
    ),
  ];
}
