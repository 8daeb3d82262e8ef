import fc from 'fast-check';

import { changePlan, changeStep, deleteReading, saveReading } from '@/domain/edits';
import { NO_PROGRESS } from '@/domain/progress';
import { setZone } from '@/domain/zone';
import { changedBy } from '@/formats/importers/plan';

import { aBatch, testEnv } from '../../support/batches';
import { imported } from '../../support/import/files';
import { csvOf } from '../../support/spreadsheets';
import { testLog } from '../../support/sqlite';

afterEach(() => setZone(null));

const ZONES = ['Europe/Berlin', 'America/Los_Angeles', 'Asia/Kathmandu', 'Pacific/Auckland'];
// Each runs over a night on which Berlin's clocks change.
const STARTS = ['2025-10-25T22:00Z', '2025-03-29T22:00Z'].map(Date.parse);

const momentsOf = (start, count) =>
  Array.from({ length: count }, (_, at) => ({
    time: start + at * 3_600_000,
    clock: new Date(start + at * 3_600_000).toISOString().slice(0, 19),
    // Neighbours repeat, as a logger's do.
    sg: (1060 - (at >> 1)) / 1000,
    note: at % 3 === 1 ? `note ${at}` : '',
  }));

const table = (titles, rows) => [titles, ...rows].join('\n');

/** Each gives a file with one reading for each moment. */
const FILES = {
  'a logger on the wall clock': (moments) =>
    table(
      'Time,SG,Notes',
      moments.map(({ clock, sg, note }) => `${clock},${sg},${note}`).reverse(),
    ),
  'a logger that counts seconds': (moments) =>
    table(
      'time,gravity',
      moments.map(({ time, sg }) => `${time / 1000},${sg}`),
    ),
  'a named log with entries': (moments) =>
    table(
      'Beer,Volume (L),Date,SG,pH,Notes',
      moments.map(({ clock, sg, note }) => `Alt,20,${clock},${sg},${note && 4.5},${note}`),
    ),
  Brewfather: ([first, ...rest]) =>
    JSON.stringify({
      _type: 'batch',
      status: 'Completed',
      brewDate: first.time,
      measuredOg: 1.061,
      tasteRating: 60,
      batchNotes: 'one\ntwo',
      recipe: { name: 'Alt', batchSize: 20, hops: [{ name: 'Spalt', amount: 30, use: 'Boil' }] },
      readings: rest.map(({ time, sg }) => ({ time, sg })),
      notes: [{ timestamp: first.time, note: 'pitched' }],
    }),
  'our own CSV': (moments) => {
    const readings = moments.map(({ clock, sg }) => ({ takenAt: `${clock}Z`, sg }));
    return csvOf([aBatch({ readings, id: 'exported' })]);
  },
};

const nth = (list, at) => list?.[at % list.length];
const without = (place) => (batch, at) => ({
  ...batch,
  [place]: batch[place]?.filter((record) => record !== nth(batch[place], at)),
});
const withReading = (change) => (batch, at) =>
  batch.readings.length > 0 ? saveReading({ ...nth(batch.readings, at), ...change })(batch) : batch;

const EDITS = {
  rename: (batch) => changePlan({ name: 'Renamed' })(batch),
  clearPlan: (batch) => changePlan({ notes: undefined, volumeL: undefined })(batch),
  stamp: (batch) => changeStep('mash', { stampedAt: '2025-01-02T09:00:00Z' }, testEnv())(batch),
  deleteReading: (batch, at) => deleteReading(nth(batch.readings, at)?.id)(batch),
  correct: withReading({ sg: 1.111 }),
  redate: withReading({ takenAt: '2025-01-03T09:00:00Z' }),
  clearNote: withReading({ note: undefined }),
  markFg: withReading({ role: 'fg' }),
  deleteEntry: without('journal'),
  deleteIngredient: without('ingredients'),
  deleteTasting: without('tastings'),
  unpackage: (batch) => ({ ...batch, packaging: null, stage: 'fermenting' }),
};

const stories = fc.record({
  start: fc.constantFrom(...STARTS),
  count: fc.integer({ min: 2, max: 9 }),
  growth: fc.integer({ min: 1, max: 4 }),
  isAddedToOwn: fc.boolean(),
  zones: fc.array(fc.constantFrom(...ZONES), { minLength: 3, maxLength: 3 }),
  edits: fc.array(fc.tuple(fc.constantFrom(...Object.keys(EDITS)), fc.nat(20)), { maxLength: 6 }),
});

test.each(Object.keys(FILES))(
  'after edits and travel, %s doubles nothing and brings nothing back',
  (kind) =>
    fc.assert(
      fc.asyncProperty(stories, async ({ start, count, growth, isAddedToOwn, zones, edits }) => {
        const own = aBatch({ name: 'Mine', readings: [{ sg: 1.07, takenAt: '2025-01-05' }] });
        const log = await testLog(isAddedToOwn ? [own] : []);
        const bringIn = async (length, zone, options) => {
          setZone(zone);
          const known = {
            index: await log.index(),
            read: async (ids) => (await log.readAll(ids)).batches,
          };
          const file = FILES[kind](momentsOf(start, length));
          const { plan } = await imported(file, { known, name: `log (${zone}).csv`, ...options });
          if (changedBy(plan).length > 0) await log.import(changedBy(plan), NO_PROGRESS);
          return (await log.readAll()).batches;
        };

        const [{ id }] = await bringIn(count, zones[0], isAddedToOwn && { into: own.id });
        for (const [edit, at] of edits) await log.update(id, (batch) => EDITS[edit](batch, at));
        const edited = await log.get(id);
        expect(await bringIn(count, zones[1])).toEqual([edited]);

        const [grown, ...others] = await bringIn(count + growth, zones[2]);
        const added = momentsOf(start, count + growth).slice(count);
        const valuesOf = ({ id: readingId, sg, takenAt, note }) => [readingId, sg, takenAt, note];
        const kept = grown.readings.slice(0, edited.readings.length);
        expect(others).toEqual([]);
        expect(kept.map(valuesOf)).toEqual(edited.readings.map(valuesOf));
        expect(grown.readings.slice(kept.length).map(({ sg }) => sg)).toEqual(
          added.map(({ sg }) => sg),
        );
        for (const field of ['name', 'notes', 'volumeL', 'ingredients', 'tastings', 'packaging'])
          expect(grown[field] ?? null).toEqual(edited[field] ?? null);
        const entries = kind.includes('entries') ? added.filter(({ note }) => note).length : 0;
        expect(grown.journal?.length ?? 0).toBe((edited.journal?.length ?? 0) + entries);
      }),
      { seed: 16, numRuns: Number(process.env.STORIES ?? 30) },
    ),
);
