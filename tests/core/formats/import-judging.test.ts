import { figuresOf } from '@/domain/figures';
import { ledgerOf } from '@/domain/ledger';
import { setZone } from '@/domain/zone';

import { brief, imported } from '../../support/import/files';
import { aSeasonedBatch } from '../../support/seasoned-batch';
import { csvOf } from '../../support/spreadsheets';

afterEach(() => setZone(null));

async function briefs(content, options) {
  const { batches, open } = await imported(content, options);
  expect(open).toEqual([]);
  return batches.map(brief);
}

const times = ({ batches }) => ledgerOf(batches[0]).map(({ takenAt }) => takenAt);
const doubted = ({ drafts }) =>
  drafts.flatMap(({ doubts }) => doubts.flatMap(({ readings }) => readings.map(({ row }) => row)));

describe('a column is judged by its values', () => {
  test.each([
    'seen_at,gravity\n2023/06/07 09:00:00Z,1.048\n2023/06/09 09:00:00Z,1.020',
    'ts,Probe SG\n1686128400,1.048\n1686301200,1.020',
    'Time,Logged,SG\n0,2023-06-07T09:00Z,1.048\n48,2023-06-09T09:00Z,1.020',
    'Date,Sampled,SG\n2023-06-01,2023-06-07T09:00Z,1.048\n2023-06-01,2023-06-09T09:00Z,1.020',
    'when,SG\nWed Jun 07 2023 11:00:00 GMT+0200 (Central European Summer Time),1.048\nFri Jun 09 2023 11:00:00 GMT+0200 (Central European Summer Time),1.020',
    'seen,SG\nWed Jun  7 09:00:00 UTC 2023,1.048\nFri Jun  9 09:00:00 UTC 2023,1.020',
    '2023-06-07T09:00Z,1.048\n2023-06-09T09:00Z,1.020',
    '[{"at":1686301200000,"sg":1.02},{"at":1686128400000,"sg":1.048}]',
  ])('dates are dates in %j', async (text) => {
    const found = await imported(text);
    expect(times(found).map((when) => new Date(when).toISOString())).toEqual([
      '2023-06-07T09:00:00.000Z',
      '2023-06-09T09:00:00.000Z',
    ]);
    expect(found.batches[0].readings.map(({ sg }) => sg)).toEqual([1.048, 1.02]);
  });

  test.each(
    Object.entries({
      'words that untangle a zigzag': [
        'Cuvée,Date,SG\nDry,2023-09-14,1.050\nSweet,2023-09-15,1.070\nDry,2023-09-24,1.010\nSweet,2023-09-25,1.030',
        ['Dry 2023-09-14 1.05 1.01', 'Sweet 2023-09-15 1.07 1.03'],
      ],
      'tanks that are read on the same days, and not who read them': [
        'Date,By,Tank,Extract (°P),pH\n2023-09-14,Jo,FV1,15,5.2\n2023-09-14,Al,FV2,12,5.3\n2023-09-24,Al,FV1,6,4.4\n2023-09-24,Jo,FV2,3,4.3',
        ['FV1 2023-09-14 1.061 1.024', 'FV2 2023-09-14 1.048 1.012'],
      ],
      'words beside a batch number': [
        'Progress,Label,Gyle,Date,SG\nDone,Mild,7,2023-09-14,1.036\nDone,Mild,7,2023-09-24,1.008\nDone,Bock,8,2023-09-15,1.066',
        ['Mild 2023-09-14 1.036 1.008', 'Bock 2023-09-15 1.066'],
      ],
      'words that part close readings of the same days': [
        'Date,SG,Apple\n2023-09-14,1.050,Cox\n2023-09-14,1.048,Russet\n2023-09-24,1.010,Cox\n2023-09-24,1.009,Russet',
        ['Cox 2023-09-14 1.05 1.01', 'Russet 2023-09-14 1.048 1.009'],
      ],
      'the first column of a list': [
        'Melomel,Started,OG\nCherry,2023-09-14,1.110',
        ['Cherry 2023-09-14 og 1.11'],
      ],
    }),
  )('batches are named by %s, with a word', async (_by, [text, expected]) => {
    const { batches, remarked } = await imported(text);
    expect(batches.map(brief)).toEqual(expected);
    expect(remarked).toContainEqual(expect.stringContaining('read as “Batch name”'));
  });

  test('words that might name batches are pointed out', async () => {
    const { remarked } = await imported(
      'Lot,Date,SG\nA,2023-09-14,1.050\nB,2023-09-15,1.048\nA,2023-09-24,1.010\nB,2023-09-25,1.008',
    );
    expect(remarked).toEqual([expect.stringContaining('If they name batches')]);
  });

  test.each(['Reading [°P]', 'Buoy Plato', 'Gravity (°P)'])(
    '%s settles the unit',
    async (title) => {
      const text = `Date,${title}\n2023-09-14,10.50\n2023-09-18,1.25\n2023-09-20,1.15\n2023-09-22,1.00`;
      const { batches, questions, said } = await imported(text);
      expect([brief(batches[0]), questions, said]).toEqual([
        'cellar 2023-09-14 1.042 1.005 1.004 1.004',
        [],
        [],
      ]);
    },
  );

  test('a bare column of °F is not taken for °C', async () => {
    const { batches } = await imported('SG,Temp\n1.050,64\n1.020,68');
    expect(batches[0].readings.map(({ tempC }) => tempC)).toEqual([17.78, 20]);
  });

  test('a refractometer’s SG gives an OG, but no later gravity unless it is corrected', async () => {
    const list = (fg) => `Beer,Brewed,OG (refractometer),${fg}\nPale,2023-09-14,1.052,1.026`;
    const { batches, said } = await imported(list('FG (refractometer)'));
    expect([brief(batches[0]), batches[0].notes, said]).toEqual([
      'Pale 2023-09-14 og 1.052',
      'FG (refractometer): 1.026',
      [expect.stringContaining('alcohol distorts')],
    ]);
    expect(await briefs(list('Refractometer FG corrected'))).toEqual([
      'Pale 2023-09-14 og 1.052 fg 1.026',
    ]);
    expect(await briefs('Date,Refract. SG\n2023-09-14,1.052\n2023-09-24,1.026')).toEqual([]);
    const { remarked } = await imported(
      'Date,SG,Instrument\n2023-09-14,1.052,hydrometer\n2023-09-24,1.026,refractometer',
    );
    expect(remarked).toEqual([expect.stringContaining('alcohol distorts')]);
  });

  test('an SG beside a lower current one is the OG, and is not dated at the last check', async () => {
    const { batches } = await imported(
      'Mead,Started,SG,Current SG,Last checked\nPlain,2025-11-15,1.110,1.020,2026-01-20\nCyser,2026-01-17,1.095,1.040,2026-02-14',
    );
    expect(batches.map(({ name, readings: [og] }) => [name, og.role, og.sg, og.takenAt])).toEqual([
      ['Plain', 'og', 1.11, '2025-11-15'],
      ['Cyser', 'og', 1.095, '2026-01-17'],
    ]);
  });

  test('pH is never a gravity', async () => {
    expect(await briefs('Date,pH\n2023-09-14,5.2\n2023-09-24,4.3')).toEqual([]);
  });

  test('gravities under “Day 5”, “Week 2” or a date are dated readings', async () => {
    const { batches } = await imported(
      'Beer,Brewed,OG,Day 5,Week 2,20 Oct 2023,Hops\nAlt,2023-09-14,1.050,1.020,1.012,1.011,Spalt',
    );
    expect(ledgerOf(batches[0]).map(({ takenAt, sg }) => `${takenAt} ${sg}`)).toEqual([
      '2023-09-14 1.05',
      '2023-09-19 1.02',
      '2023-09-28 1.012',
      '2023-10-20 1.011',
    ]);
    expect(batches[0].notes).toBe('Hops: Spalt');
  });

  test('days beside an OG in Plato are in Plato, and “Brewed: no” is a plan', async () => {
    expect(await briefs('Beer,Brewed,OG (°P),Day 5\nAlt,2023-09-14,12,5\nWit,no,11,')).toEqual([
      'Alt 2023-09-14 og 1.048 1.02',
      'Wit undated',
    ]);
  });

  test('days that count from 0 are dated from the brew date', async () => {
    expect(times(await imported('Brewed:,2023-09-14\nDay,SG\n0,1.050\n9,1.010'))).toEqual([
      '2023-09-14',
      '2023-09-23',
    ]);
  });

  test('mapping one column changes no other', async () => {
    const text =
      'Beer,Date,OG,Racked at,FG,Hops,Yeast\nAlt,2023-09-14,1.050,1.015,1.010,Spalt,K-97';
    const fieldsOf = ({ columns }) => columns.map(({ field }) => field);
    const guessed = fieldsOf(await imported(text));
    for (const [at, field] of [
      [3, 'sg'],
      [3, 'laterSg'],
      [2, 'skip'],
      [5, 'style'],
    ]) {
      const mapped = await imported(text, { fields: { [`0:${at}`]: field } });
      expect(fieldsOf(mapped)).toEqual(guessed.map((old, other) => (other === at ? field : old)));
      expect(JSON.stringify(mapped.batches)).toMatch(/Spalt.*K-97|K-97.*Spalt/);
    }
  });
});

describe('rows', () => {
  test.each([
    'Alt,2023-09-14,1.050,,\nWit,2023-09-15,1.044,,\nAlt,2023-09-28,,1.010,',
    'Alt,2023-09-28,,1.010,\nWit,2023-09-15,1.044,,\nAlt,2023-09-14,1.050,,',
    'Alt,2023-09-14,1.050,,\n,2023-09-20,,,racked\n,2023-09-28,,1.010,\nWit,2023-09-15,1.044,,',
  ])('an OG’s row and an FG’s are one batch in %j', async (rows) => {
    const found = await imported(`Beer,Date,OG,FG,Notes\n${rows}`);
    expect(found.batches.map(brief)).toEqual([
      'Alt 2023-09-14 og 1.05 fg 1.01',
      'Wit 2023-09-15 og 1.044',
    ]);
    expect(times(found)).toEqual(['2023-09-14', '2023-09-28']);
  });

  test('a note can mark a reading, or give it to brew day', async () => {
    const { batches } = await imported(
      'Date,SG,Notes\n2023-09-14,1.041,Preboil\n2023-09-14,1.052,OG into the bucket\n2023-09-20,1.013,not yet FG\n2023-09-22,1.012,FG?\n2023-09-24,1.011,kegged (FG)\n2023-10-24,1.010,"flat, OG: 1.052"',
    );
    expect(brief(batches[0])).toBe('cellar 2023-09-14 og 1.052 1.013 1.012 fg 1.011 1.01');
    expect(batches[0].steps[2].sg).toBe(1.041);
  });

  test('a status says whether its OG and FG were measured', async () => {
    const statuses = [
      'Wish list',
      'Not brewed yet',
      'Aging',
      'Complete',
      'Ready to keg',
      'On hold',
    ];
    const { batches } = await imported(
      `Name,State,OG,FG\n${statuses.map((status, at) => `${at}a,${status},1.050,1.010`).join('\n')}`,
    );
    expect(batches.map((one) => [one.stage, figuresOf(one).abv, one.targetOg])).toEqual([
      ['planned', null, 1.05],
      ['planned', null, 1.05],
      ['packaged', '5.3', undefined],
      ['packaged', '5.3', undefined],
      ['archived', '5.3', undefined],
      ['planned', null, undefined],
    ]);
  });

  test('dated notes, temperatures and pH become entries, and a rating a tasting', async () => {
    const { batches } = await imported(
      'Date,SG,°C,pH,Notes\n2023-09-14,1.050,19,5.2,\n2023-09-16,,,,roused\n2023-09-18,,2,,',
    );
    expect(batches[0].journal).toMatchObject([
      { takenAt: '2023-09-14', ph: 5.2 },
      { takenAt: '2023-09-16', note: 'roused' },
      { takenAt: '2023-09-18', tempC: 2 },
    ]);
    const rated = await imported(
      'Beer,OG,Kegged,Score (/10),Tasting notes,ABV\nAlt,1.050,2023-09-28,4,thin,5.11874999999999',
    );
    expect(rated.batches[0]).toMatchObject({
      tastings: [{ tastedOn: '2023-09-28', rating: 2, note: 'thin' }],
      notes: 'ABV: 5.11875\nScore (/10): 4',
    });
  });

  test.each([
    ['oldest', (rows) => rows],
    ['newest', (rows) => [...rows].reverse()],
  ])('the hour that comes twice has two offsets, %s first', async (_order, inOrder) => {
    setZone('Europe/Berlin');
    const clocks = ['01:30', '02:00', '02:30', '02:00', '02:30', '03:00'];
    const rows = inOrder(clocks.map((clock) => `2023-10-29 ${clock},1.020`));
    expect(times(await imported(`Time,SG\n${rows.join('\n')}`))).toEqual(
      clocks.map((clock, at) => `2023-10-29T${clock}:00+0${at < 3 ? 2 : 1}:00`),
    );
  });

  test('many problems of one kind are counted', async () => {
    const { said } = await imported(`Date,SG\n2023-09-14,1.050${'\n2023-09-15,ERR'.repeat(500)}`);
    expect(said).toHaveLength(10);
    expect(said[9]).toBe('Row 12, SG, and 490 more like it: “ERR” is not a gravity.');
  });
});

describe('a ledger is looked over', () => {
  const ledger = (title, hours, values) =>
    [
      `Time,${title}`,
      ...values.map((value, at) => `${1_700_000_000 + at * hours * 3600},${value}`),
    ].join('\n');

  test.each([
    ['dropouts', ledger('Plato', 72, [12, 0, 0, 4, '0.000']), [3, 4, 6]],
    ['a cider that dries out', ledger('Plato', 72, [11, 3, 0, -0.5]), []],
    ['a mead that ends at 1.000', ledger('SG', 300, [1.1, '1.000']), []],
    [
      'water before and after',
      ledger('SG', 3, [1.001, 1.002, 1.045, 1.04, 0.999, 1]),
      [2, 3, 6, 7],
    ],
    ['a glitch that would be the OG', ledger('SG', 1, [1.12, 1.05, 1.05, 1.049]), [2]],
    ['a glitch that would be the FG', ledger('SG', 1, [1.012, 1.012, 1.011, 1.09]), [5]],
    ['the future', 'Date,SG\n2026-03-20,1.050\n2026-04-20,1.010', [3]],
    ['a batch never brewed', 'Beer,Status,Date,SG\nAlt,Idea,2026-03-14,1.050', [2]],
  ])('for %s', async (_what, text, rows) => {
    const found = await imported(text);
    expect([doubted(found).sort(), found.open]).toEqual([rows, []]);
    const all = text.split('\n').length - 1;
    expect(found.batches[0].readings).toHaveLength(all - rows.length);
    expect((await imported(text, { tick: true })).batches[0].readings).toHaveLength(all);
  });

  test.each([
    [
      ledger('SG', 0.25, [1.05, 1.05, 1.11, 1.05, 1.05, 1.05]),
      'jumps 2 times, first from 1.050 to 1.110 in row 4',
    ],
    [ledger('SG', 1, [1.05, 1.05, 1.015]), 'jumps from 1.050 to 1.015 in row 4'],
    ['Beer,OG,FG\nAlt,1.010,1.050', 'jumps from 1.010 to 1.050'],
    ['Date,SG\n4 Mar,1.050\n8 Mar,1.020', 'Its readings have no dates'],
    [csvOf([aSeasonedBatch()]), 'A CSV does not hold additions'],
    ['Date,SG\n2023-09-14,1.000', 'too low for an OG'],
    ['Beer,OG\nAlt,', 'nothing but its name'],
  ])('and oddity %# gets a word', async (text, remark) => {
    const { remarked, open } = await imported(text);
    expect([remarked, open]).toEqual([[expect.stringContaining(remark)], []]);
  });

  test('a log with no gravity that can be read makes no batch', async () => {
    const { batches, said } = await imported('Date,SG,Temp\n2023-09-14,ERR,19');
    expect([batches, said.length]).toEqual([[], 1]);
  });

  test('a lasting rise is a question', async () => {
    const text = ledger('SG', 200, [1.07, 1.014, 1.04, 1.01]);
    expect((await imported(text)).questions).toMatchObject([
      { answer: undefined, text: expect.stringContaining('1.014 to 1.040 in row 4') },
    ]);
    const answered = async (rise) => (await imported(text, { answers: { rise } })).batches;
    expect((await answered('batch')).map(({ readings }) => readings.length)).toEqual([2, 2]);
    expect((await answered('addition'))[0].readings[2].addition).toEqual({});
    expect((await answered('neither'))[0].readings[2].nothingAdded).toBe(true);
  });
});

describe('other layouts', () => {
  test.each([
    'Brew:,Alt,\n,Plan,Actual\nOG:,1.050,1.052\nFG:,1.010,1.012',
    'Name,Alt,Wit\nDate,2023-09-14,2023-09-15\nOG,1.050,1.044',
  ])('labels down the side are named in %j', async (text) => {
    await expect(imported(text)).rejects.toThrow('labels down the side');
  });

  test('a Markdown table is read, even after a tag', async () => {
    const text = '<b>Mead</b>\n\n| Date | SG |\n|:--|--:|\n| 2023-09-14 | 1.090 |';
    expect(await briefs(text)).toEqual(['cellar 2023-09-14 1.09']);
    await expect(imported('<h1>Mead</h1><hr>\nIt was good.')).rejects.toThrow('HTML');
  });
});
