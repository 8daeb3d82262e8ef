import { aBatch } from './batches';

const at = (dayAndTime) => `2026-03-${dayAndTime}:00+01:00`;

const MEASURED = {
  mash: { tempC: 66.5, ph: 5.4, note: 'Held well under a blanket' },
  boil: { sg: 1.04, tempC: 20, volumeL: 27, extraMinutes: 5 },
  chill: { volumeL: 21 },
  pitch: { tempC: 18, note: 'One sachet, rehydrated' },
};

/** A pale ale from its plan to its last bottle, with some of every kind of record. */
export function aSeasonedBatch() {
  const batch = aBatch({
    style: 'American pale ale',
    drink: 'beer',
    colour: '#F3BE3A',
    yeast: 'US-05',
    fermenter: 'Steel conical',
    volumeL: 19,
    targetOg: 1.052,
    mashMinutes: 60,
    boilMinutes: 70,
    notes: 'Water\n- 4 g gypsum\n- Half a Campden tablet',
    stamps: {
      mash: at('02T09:00'),
      sparge: at('02T10:02'),
      boil: at('02T10:45'),
      chill: at('02T12:00'),
      pitch: at('02T12:40'),
      clean: at('02T13:10'),
    },
    readings: [
      { takenAt: at('02T12:30'), sg: 1.05, tempC: 19, role: 'og' },
      { takenAt: at('05T19:00'), sg: 1.02, tempC: 19.5, note: 'Krausen falling' },
      {
        takenAt: at('05T19:30'),
        sg: 1.024,
        addition: { beforeL: 21, afterL: 21.5 },
        note: 'Honey',
      },
      { takenAt: at('10T19:00'), sg: 1.011, tempC: 20 },
      { takenAt: at('13T19:00'), sg: 1.01, role: 'fg' },
    ],
    packaging: {
      count: 12,
      sizeL: 0.5,
      priming: 'sugar',
      primingGrams: 41,
      sugar: 'corn',
      primingInputs: { volumeL: 6, tempC: 20, targetVolumes: 2.4 },
      packagedAt: '2026-03-14',
      readyOn: '2026-03-18',
      notes: 'Green caps',
    },
  });
  const idOf = (name, index) => `${batch.id}-${name}${index}`;
  const list = (name, records) =>
    records.map((record, index) => ({ id: idOf(name, index), batchId: batch.id, ...record }));
  return {
    ...batch,
    steps: batch.steps.map((step) => ({ ...step, ...MEASURED[step.kind] })),
    ingredients: list('ingredient', [
      { text: '4.2 kg pale malt', use: 'mash' },
      { text: '300 g crystal 40', use: 'mash' },
      { text: '25 g Citra', use: 'boil', minutesLeft: 15, addedAt: at('02T11:41') },
      { text: '50 g Mosaic', use: 'fermenter', day: 5 },
    ]),
    journal: list('entry', [
      { takenAt: at('07T18:00'), event: 'dryHop', note: '50 g Mosaic, loose' },
      { takenAt: at('11T08:00'), tempC: 21, ph: 4.3 },
    ]),
    reminders: list('reminder', [
      { text: 'Start the cold crash', day: 10, doneAt: at('12T09:10') },
      { text: '50 g Mosaic', about: idOf('ingredient', 3), doneAt: at('07T18:00') },
    ]),
    packages: list('package', [{ container: 'keg', count: 1, sizeL: 12, priming: 'co2' }]),
    takings: list('taking', [
      { takenAt: at('18T20:00'), count: 2 },
      { takenAt: at('19T22:00'), count: 1, packageId: idOf('package', 0), isLast: true },
    ]),
    tastings: list('tasting', [
      {
        tastedOn: '2026-03-19',
        rating: 4,
        note: 'Grapefruit, a dry finish',
        nextTime: 'Less honey',
      },
    ]),
  };
}
