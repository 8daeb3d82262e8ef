import { ledgerOf } from '@/domain/ledger';

import { brief, foreignWorkbook, imported, textRows } from '../../support/import/files';

/** Each batch in brief, from a file that raises no question. */
async function briefs(content) {
  const { batches, open } = await imported(content);
  expect(open).toEqual([]);
  return batches.map(brief);
}

describe('several tables in one sheet', () => {
  test.each([
    'Pale\nDate,SG\n2020-01-05,1.050\n2020-01-15,1.010\n\nStout\nDate,SG\n2020-01-12,1.060',
    'Date,SG\nPale\n2020-01-05,1.050\n2020-01-15,1.010\nStout\n2020-01-12,1.060',
    'Beer:,Pale\nDate,SG\n2020-01-05,1.050\n2020-01-15,1.010\nBeer: Stout\nSG,Date\n1.060,2020-01-12',
  ])('each beer’s readings stay its own in %j', async (text) => {
    expect(await briefs(text)).toEqual(['Pale 2020-01-05 1.05 1.01', 'Stout 2020-01-12 1.06']);
  });

  test('later titles in another order hold for the rows below them', async () => {
    expect(await briefs('Name,OG,FG\nPale,1.050,1.010\nName,FG,OG\nStout,1.012,1.060')).toEqual([
      'Pale undated og 1.05 fg 1.01',
      'Stout undated og 1.06 fg 1.012',
    ]);
  });

  test('titles repeated on a new page, or a remark, do not part a batch', async () => {
    const { batches, said } = await imported(
      'Date,Gravity\n,°P\n2020-01-05,12\nDate,Gravity\n2020-01-08,6\nDry hopped\n2020-01-15,2.4',
    );
    expect(batches.map(brief)).toEqual(['cellar 2020-01-05 1.048 1.024 1.009']);
    expect(said).toEqual(['Row 6: Left out: it is a heading or a footnote.']);
  });
});

describe('details above a batch’s readings', () => {
  test('give its name, brew date, OG and FG', async () => {
    const { batches, said } = await imported(
      foreignWorkbook({
        One: textRows(
          'Name,Pale,Brewed,2020-01-05',
          'OG,1.050,FG,1.010',
          'Date,SG',
          '2020-01-10,1.020',
        ),
        Stout: textRows('OG: 1.060', 'Target OG:,1.062', 'Date,SG', '2020-02-10,1.030'),
      }),
    );
    expect(batches.map(brief)).toEqual([
      'Pale 2020-01-05 og 1.05 1.02 fg 1.01',
      'Stout 2020-02-10 og 1.06 1.03',
    ]);
    expect([batches[1].targetOg, batches[1].readings[1].takenAt, said]).toEqual([1.062, null, []]);
  });

  test.each([',Target\nOG,1.050', 'OG,1.050,1.052'])('are no readings in %j', async (panel) => {
    const { batches, said } = await imported(`${panel}\nDate,SG\n2020-01-10,1.020`);
    expect(batches.map(brief)).toEqual(['cellar 2020-01-10 1.02']);
    expect(said).toEqual([expect.stringContaining('above the column names')]);
  });
});

test('more tables than the limit are refused', async () => {
  await expect(imported('Pale\nDate,SG\n'.repeat(10_001))).rejects.toThrow('10,000 tables');
});

test.each([
  [
    ['Name,Date,OG,FG', 'Plain,2020-01-05,1.050,1.010', 'Oaked,,,1.012', 'Later,,,1.008'],
    ['B2:B3', 'C2:C3'],
    [
      'Plain 2020-01-05 og 1.05 fg 1.01',
      'Oaked 2020-01-05 og 1.05 fg 1.012',
      'Later undated fg 1.008',
    ],
  ],
  [['Date,SG', '2020-01-05,1.050', ',1.046'], ['A2:A3'], ['cellar 2020-01-05 1.05 1.046']],
  [['Name,OG,Hops', 'Pale,1.050,Citra', ',,Mosaic'], ['A2:A3', 'B2:B3'], ['Pale undated og 1.05']],
])('a merged cell holds for each record beside it: %j', async (lines, merges, expected) => {
  expect(await briefs(foreignWorkbook({ Sheet1: textRows(...lines) }, { merges }))).toEqual(
    expected,
  );
});

test('a ditto mark stands for the cell above', async () => {
  expect(
    await briefs('Beer,Date,SG\nPale,2020-01-05,1.050\n"""",2020-01-10,1.020\nditto,2020-01-15,〃'),
  ).toEqual(['Pale 2020-01-05 1.05 1.02 1.02']);
});

describe('which rows are one batch', () => {
  test.each(
    Object.entries({
      'a number given once': [
        'Batch #,Name,Date,SG\n1,Pale,2020-01-05,1.050\n2,Stout,2020-01-07,1.060\n,Pale,2020-01-20,1.010',
        ['Pale 2020-01-05 1.05 1.01', 'Stout 2020-01-07 1.06'],
      ],
      'rows that are only counted': [
        '#,Date,SG\n1,2020-01-05,1.050\n2,2020-01-20,1.010',
        ['cellar 2020-01-05 1.05 1.01'],
      ],
      'two Tilts in one log': [
        'Date,SG,Color,Beer\n2021-01-15,1.062,RED,Untitled\n2021-01-15,1.020,BLUE,Untitled\n2021-01-16,1.050,RED,Untitled',
        ['Untitled 2021-01-15 1.062 1.05', 'Untitled 2021-01-15 1.02'],
      ],
      'one recipe twice, beside a current gravity': [
        'Name,Date,OG,Current SG,FG\nPale,2020-01-05,1.050,,1.010\nPale,2020-03-05,1.050,,1.012\nMild,2020-04-05,1.035,1.020,',
        [
          'Pale 2020-01-05 og 1.05 fg 1.01',
          'Pale 2020-03-05 og 1.05 fg 1.012',
          'Mild 2020-04-05 og 1.035',
        ],
      ],
      'a house beer brewed again at once': [
        'Beer,Date,SG\nPale,2020-01-05,1.050\nPale,2020-01-15,1.010\nPale,2020-01-18,1.048',
        ['Pale 2020-01-05 1.05 1.01', 'Pale 2020-01-18 1.048'],
      ],
      'a mead that is fed': [
        'Beer,Date,SG\nMead,2020-01-05,1.100\nMead,2020-01-15,1.010\nMead,2020-01-18,1.040',
        ['Mead 2020-01-05 1.1 1.01 1.04'],
      ],
      'rows numbered ahead': ['#,Name,OG\n1,Pale,1.050\n2,,', ['Pale undated og 1.05']],
      'names that are numbers': ['Batch,Batch no,OG\n1554,7,1.050', ['1554 undated og 1.05']],
    }),
  )('%s', async (_case, [text, expected]) => {
    expect(await briefs(text)).toEqual(expected);
  });

  test('readings join a list by its numbers', async () => {
    const workbook = foreignWorkbook({
      List: textRows('#,Name,Date,OG', '1,Pale,2020-01-05,1.050', '2,Stout,2020-02-05,1.060'),
      Log: textRows('Batch,Date,SG', '2,2020-02-10,1.030'),
    });
    expect(await briefs(workbook)).toEqual([
      'Pale 2020-01-05 og 1.05',
      'Stout 2020-02-05 og 1.06 1.03',
    ]);
  });

  test('words below a batch are more of its notes, and a bare sum is not', async () => {
    const { batches, said } = await imported(
      'Name,OG,Hops,Cost\nPale,1.050,Citra,20\n,,Mosaic,\n,,,20',
    );
    expect(batches.map(({ notes }) => notes)).toEqual(['Hops: Citra\nHops: Mosaic\nCost: 20']);
    expect(said).toEqual(['Row 4: Left out: it has no name and no date.']);
  });
});

describe('when a reading was taken', () => {
  const times = async (text) =>
    ledgerOf((await imported(text)).batches[0]).map(({ takenAt }) => takenAt?.slice(0, 16));

  test.each([
    'Datum;Uhrzeit;SG\n13.01.2020;8.15;1050\n;19 Uhr;1045',
    'Datum;Tijd;SG\n13-01-2020;8u15;1050\n;19:00 uur;1045',
    'Timestamp,Time,SG\n2020-01-13 08:15,08:15,1050\n2020-01-13 00:00,7 pm,1045',
  ])('a time has a column of its own in %j', async (text) => {
    expect(await times(text)).toEqual(['2020-01-13T08:15', '2020-01-13T19:00']);
  });

  test('a bad time does not cost the date', async () => {
    expect(
      await times(
        'Date,Time,SG\n2020-01-13,8:15,1050\n2020-01-14,9:00,1040\n2020-01-15,25:00,1030',
      ),
    ).toEqual(['2020-01-13T08:15', '2020-01-14T09:00', '2020-01-15']);
  });

  test.each([
    'Name,OG date,OG,FG date,FG,Bottled\nPale,2020-01-05,1.050,2020-01-19,1.010,2020-01-25',
    'Beer,Date,OG,SG,FG\nPale,2020-01-05,1.050,,\n,2020-01-19,,,1.010',
  ])('an OG and an FG keep their own dates in %j', async (text) => {
    expect(await times(text)).toEqual(['2020-01-05', '2020-01-19']);
  });

  test('a count of days is kept, and is no date', async () => {
    const { batches } = await imported('Day,Hydrometer\n7,1.012');
    expect(batches[0].readings).toMatchObject([{ sg: 1.012, takenAt: null, note: 'Day: 7' }]);
  });
});

describe('what is a reading', () => {
  test.each(['2026-04-01,', ',planned'])(
    'not the OG and FG of a batch to come (%s)',
    async (cells) => {
      const { batches } = await imported(`Name,Date,Status,OG,FG\nPale,${cells},1.050,1.010`);
      expect(batches).toMatchObject([{ stage: 'planned', targetOg: 1.05, readings: [] }]);
      expect(batches[0].notes).toContain('FG: 1.010');
    },
  );

  test('a corrected gravity, unless it has more gaps', async () => {
    const table = (last) =>
      `Date,Measured SG,Corrected SG\n2020-01-05,1.048,1.051\n2020-01-15,1.010,${last}`;
    expect(await briefs(table('1.011'))).toEqual(['cellar 2020-01-05 1.051 1.011']);
    expect(await briefs(table(''))).toEqual(['cellar 2020-01-05 1.048 1.01']);
  });

  test('not Brix, whether a title or a column of units says so', async () => {
    expect(await briefs('Name,Date,OG (Brix)\nPale,2020-01-05,12.5')).toEqual(['Pale 2020-01-05']);
    expect(await briefs('Date,Gravity,Unit\n2020-01-15,6.5,Brix')).toEqual([]);
  });
});

test('a column of units settles a temperature, and a stray 68 among °C is pointed out', async () => {
  const { batches, questions } = await imported('Date,SG,Temp,temp_units\n2020-01-05,1.050,41,F');
  expect([batches[0].readings[0].tempC, questions]).toEqual([5, []]);
  const mixed = await imported('SG,Temp\n1.050,68\n1.040,20\n1.030,19');
  expect(mixed.questions).toMatchObject([{ topic: 'temperature', answer: 'C' }]);
});

test('a file whose text a spreadsheet garbled is refused', async () => {
  await expect(imported('ï»¿Name,OG\nMÃ¤rzen,1.050')).rejects.toThrow('garbled');
});
