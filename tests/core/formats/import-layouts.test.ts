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

test('a ditto mark stands for the cell above', async () => {
  expect(
    await briefs('Beer,Date,SG\nPale,2020-01-05,1.050\n"""",2020-01-10,1.020\nditto,2020-01-15,〃'),
  ).toEqual(['Pale 2020-01-05 1.05 1.02 1.02']);
});
