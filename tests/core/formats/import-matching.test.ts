import { figuresOf } from '@/domain/figures';

import { aBatch } from '../../support/batches';
import { beerXml, brief, imported } from '../../support/import/files';

const outcomes = ({ plan }) => plan.map(({ outcome, newReadings }) => `${outcome} ${newReadings}`);

test.each([
  'Name,Date,OG,FG\nPale,2024-02-19,1.050,1.010\nPale,2024-02-19,1.060,1.012\nPale,,1.040,\nPale,,,',
  'Date,SG\n2024-02-19 10:00,1.050\n2024-02-19 10:00,1.050\n2024-02-20,1.040',
  beerXml({ NAME: 'Alt', OG: 1.05, FG: 1.014, EST_OG: 1.05, EST_FG: 1.012 }),
])('importing a file again adds nothing, in whatever order the log is: %#', async (file) => {
  const { batches } = await imported(file);
  const again = await imported(file, { log: [...batches].reverse() });
  expect(outcomes(again)).toEqual(batches.map(() => 'unchanged 0'));
  expect(again.batches).toEqual(batches);
});

test('two rows are two batches, even where the log has one of them', async () => {
  const row = '\nPale,2024-02-19,1.050';
  const { batches: log } = await imported(`Name,Date,OG${row}`);
  expect(outcomes(await imported(`Name,Date,OG${row}${row}`, { log }))).toEqual([
    'unchanged 0',
    'added 1',
  ]);
});

test('a sheet that was kept up adds its FG and packaging to the batch', async () => {
  const { batches: log } = await imported('Name,Date,OG\nPale,2026-02-19,1.050');
  const later = await imported('Name,Date,OG,FG,Kegged\nPALE,2026-02-19,1.050,1.010,2026-03-05', {
    log,
  });
  expect(outcomes(later)).toEqual(['updated 1']);
  expect(later.batches[0]).toMatchObject({ id: log[0].id, name: 'Pale', stage: 'packaged' });
  expect(figuresOf(later.batches[0]).abv).toBe('5.3');
});

test('the log’s own OG stands, and a rival goes into the notes once', async () => {
  const log = [aBatch({ readings: [{ sg: 1.05, role: 'og' }] })];
  const file = (og) => `Name,Date,OG\nKitchen Pale,2026-03-02,${og}`;
  expect(outcomes(await imported(file(1.05), { log }))).toEqual(['unchanged 0']);

  const { batches } = await imported(file(1.052), { log });
  expect(batches[0]).toMatchObject({
    readings: log[0].readings,
    notes: 'OG in the imported file: 1.052',
  });
  expect(outcomes(await imported(file(1.052), { log: batches }))).toEqual(['unchanged 0']);
});

test('readings go into a chosen batch, and only once', async () => {
  const log = [aBatch({ readings: [{ sg: 1.05, role: 'og' }] })];
  const file = 'Time,SG\n2026-03-02T11:00:00Z,1.050\n2026-03-04T11:00:00Z,1.030';
  const { batches } = await imported(file, { log, into: log[0].id });
  expect(batches.map(brief)).toEqual(['Kitchen Pale 2026-03-02 og 1.05 1.03']);
  expect(outcomes(await imported(file, { log: batches, into: log[0].id }))).toEqual([
    'unchanged 0',
  ]);
});

test('a row that has since gained packaging, a volume and a note adds them, and says what it ignores', async () => {
  const first = await imported('Name,Date,OG,Style,Notes\nPale,2026-02-19,1.050,APA,clear');
  const log = [{ ...first.log[0], name: 'House pale' }];
  const { plan } = await imported(
    'Name,Date,OG,Style,Status,Volume (L),Notes\nPale,2026-02-19,1.050,IPA,Kegged,19,"clear\ngone in a week"',
    { log },
  );
  expect(plan).toMatchObject([
    {
      batch: { name: 'House pale', style: 'APA', stage: 'packaged', volumeL: 19 },
      gained: ['Notes', 'Volume'],
      conflicts: [{ field: 'style' }],
    },
  ]);
  expect(plan[0].batch.notes).toBe('clear\ngone in a week');
});

test('a plan that was brewed, or a row that gained its date, is the same batch', async () => {
  const { log } = await imported('Name,Date,Status,OG\nAlt,2026-04-01,planned,1.050\nWit,,,1.044');
  const later = await imported('Name,Date,OG\nAlt,2026-03-14,1.052\nWit,2026-03-15,1.044', { log });
  expect(outcomes(later)).toEqual(['updated 1', 'updated 0']);
});

test('next year’s batch of the same name and number is another', async () => {
  const sheet = (year, og) => `No,Name,Date,OG\n1,Pale,${year}-02-19,${og}`;
  const { log } = await imported(sheet(2024, 1.05));
  expect(outcomes(await imported(sheet(2025, 1.052), { log }))).toEqual(['added 1']);
});

describe('a logger’s file', () => {
  const file = (...rows) => ['Time,SG,Notes', ...rows.map((row) => `2026-03-${row}`)].join('\n');

  test.each([
    ['unmarked', 'none', 'none'],
    ['marked', 'og', 'fg'],
  ])('leaves the brewer’s %s OG and FG', async (_how, first, last) => {
    const own = aBatch({
      readings: [
        { sg: 1.052, role: first, takenAt: '2026-03-02T12:00:00Z' },
        { sg: 1.012, role: last, takenAt: '2026-03-14T12:00:00Z' },
      ],
      packaging: { packagedAt: '2026-03-15' },
    });
    const text = file('01 09:00,1.056,OG', '08 09:00,1.020,', '16 09:00,1.008,', '17 09:00,,moved');
    const { batches } = await imported(text, { log: [own], into: own.id });
    expect(brief(batches[0])).toBe('Kitchen Pale 2026-03-01 1.056 og 1.052 1.02 fg 1.012 1.008');
    expect(batches[0].journal).toMatchObject([{ note: 'moved' }]);
  });

  test('is known by its last readings when its first have dropped off', async () => {
    const rows = ['02 09:00,1.050,', '03 09:00,1.040,', '04 09:00,1.030,', '05 09:00,1.020,'];
    const { log } = await imported(file(...rows.slice(0, 3)));
    expect(outcomes(await imported(file(...rows.slice(1)), { log }))).toEqual(['updated 1']);
  });

  test('is not taken for another of the same name and day', async () => {
    const { log } = await imported(file('02 09:00,1.050,', '03 09:00,1.040,'));
    const other = file('02 09:05,1.050,', '03 09:05,1.044,');
    expect(outcomes(await imported(other, { log }))).toEqual(['added 2']);
  });

  test('adds a later note to its reading, unless the brewer deleted that reading', async () => {
    const rows = ['02 09:00,1.050,', '03 09:00,1.040,', '04 09:00,1.030,'];
    const [batch] = (await imported(file(...rows))).log;
    const log = [{ ...batch, readings: batch.readings.slice(0, 2) }];
    const { plan } = await imported(file(rows[0], `${rows[1]}busy`, `${rows[2]}slow`), { log });
    expect(plan[0].batch.readings.map(({ note }) => note)).toEqual([undefined, 'busy']);
    expect(plan[0].overruled).toBe(1);
  });

  test('sends each of its names to the batch that the brewer chose, then and later', async () => {
    const own = aBatch();
    const rows = ['Untitled,2026-03-02 09:00,1.050', 'Pin,2026-03-03 09:00,1.040'];
    const named = (...more) => ['Beer,Time,SG', ...rows, ...more].join('\n');
    const { log } = await imported(named(), { log: [own], into: own.id });
    const grown = await imported(named('Pin,2026-03-04 09:00,1.030'), { log });
    expect(grown.log.map(brief)).toEqual(['Kitchen Pale 2026-03-02 1.05 1.04 1.03']);
  });

  test('does not take its own earlier name’s readings for the brewer’s', async () => {
    const own = aBatch({ packaging: { packagedAt: '2026-03-15' } });
    const rows = ['Untitled,2026-03-02,1.050', 'Untitled,2026-03-03,1.040', 'Pin,2026-03-12,1.010'];
    const { log } = await imported(['Beer,Date,SG', ...rows].join('\n'), {
      log: [own],
      into: own.id,
    });
    expect(figuresOf(log[0]).abv).toBe('5.3');
  });

  test('can be kept apart from the batch that it matches', async () => {
    const { log } = await imported(file('02 09:00,1.050,'));
    expect((await imported(file('02 09:00,1.050,'), { log, into: null })).log).toHaveLength(2);
  });
});

test('a doubtful value that was ticked is not noted as well the next time', async () => {
  const xml = beerXml({ NAME: 'Alt', OG: 1.05 });
  const { log } = await imported(xml, { tick: true });
  expect(outcomes(await imported(xml, { log }))).toEqual(['unchanged 0']);
});

test('prints never change, since logs keep them', async () => {
  const { batches } = await imported(
    'Beer,Date,SG,°C,Notes\nAlt,2024-02-19T10:00Z,1.050,19,OG\nAlt,2024-02-20,,,roused',
  );
  expect(batches[0].origins).toMatchObject([
    {
      source: 'aPrLJvgjyY dklDqTWYnc YSZo15wAIj fCt02fcITB',
      seen: ['AVWBbAW4p4njYO2DuQJu2DmXFyq2Dm'],
    },
  ]);
});
