import { figuresOf } from '@/domain/figures';
import { ledgerOf } from '@/domain/ledger';
import { momentAt } from '@/domain/time';

import { brief, foreignWorkbook, imported, textRows } from '../../support/import/files';

const briefs = async (content, options) => {
  const { batches, open } = await imported(content, options);
  expect(open).toEqual([]);
  return batches.map(brief);
};
const only = async (content, options) => {
  const { batches, open } = await imported(content, options);
  expect([batches.length, open]).toEqual([1, []]);
  return batches[0];
};
const local = (clock) => momentAt(new Date(clock));

describe('one row for each batch', () => {
  test.each(
    Object.entries({
      plain: 'Name,Date,OG,FG\nPale,2024-02-19,1.048,1.009',
      'semicolons and decimal commas': 'Name;Date;OG;FG\r\nPale;19.02.2024;1,048;1,009\r\n',
      'tabs, capitals and another order': 'FG\tOG\tBREW DATE\tBEER\n1009\t1048\t19 Feb 2024\tPale',
      'bars and old Mac line ends': 'Name|Date|O.G.|F.G.\rPale|Feb 19th, 2024|1.0475|1.0094\r',
      'a mark, a separator line and quotes':
        '\uFEFFsep=;\n"Name"; "Date"; "OG"; "FG"\n"Pale"; "2/19/24"; "1,048.0"; "1 009"',
      'a title, units, blanks and totals':
        'My beers,,,\n,,,\nName,Date,OG,FG\n,,°P,°P\n\nPale,45341,12.0,2.4\n,,,\nAverage OG,,12.0,2.4',
      'a year and repeated titles':
        'Name,Date,OG,FG\n2024,,,\nName,Date,OG,FG\nPale,20240219,1.048E+00,1.009',
      German: 'Sud;Braudatum;Stammwürze;Restextrakt\nPale;Mo., 19. Februar 2024;12,0 %;2,4',
      Dutch: 'Naam;Brouwdatum;Begin SG;SG eind\nPale;19-02-24;1048;1009',
      points: 'Name,Date,OG,FG\nPale,2024-02-19,48,9',
      'titles said twice':
        'Name,OG date,Original Gravity (OG),FG / Final gravity\nPale,2024-02-19,1.048,1.009',
      'SG beside Plato': 'Name,Date,OG (°P),OG (SG),FG\nPale,2024-02-19,12.2,1.048,1.009',
      'units in cells': 'Name,Date,OG,FG\nPale,19-Feb-24,12 °P,1.009 SG',
      'SG for the starting gravity': 'Beer,Brewed,SG,FG\nPale,19/2/2024,1048,1009',
      'a current gravity beside the OG':
        'Name,Date,OG,Current SG,FG\nPale,2024-02-19,1.048,1.020,1.009',
      'estimates beside readings':
        'Name,Date,Target OG,OG,Est. FG,FG (actual)\nPale,2024/02/19,1.050,1.048,1.012,1.009',
      'a qualifier above':
        ',,Target,,Actual,\nName,Date,OG,FG,OG,FG\nPale,2024-02-19,1.050,1.012,1.048,1.009',
      'a qualifier below':
        'Name,Date,OG,,FG,\n,,Plan,Actual,Plan,Actual\nPale,2024-02-19,1.050,1.048,1.012,1.009',
    }),
  )('reads %s', async (_shape, text) => {
    expect(await briefs(text)).toEqual(['Pale 2024-02-19 og 1.048 fg 1.009']);
  });

  test('keeps Plato and gallons as given, and the rest of the row in the notes', async () => {
    const batch = await only(
      'Batch,Name,Type,Style,Size (gal),Expected OG,OG (°P),Yeast,Comments\n12,Alt,BIAB,Altbier,5.5,1.052,13.5,K-97,clear',
    );
    expect(batch).toMatchObject({
      name: 'Alt',
      method: 'allgrain',
      style: 'Altbier',
      volumeL: 20.82,
      volumeTyped: { text: '5.5', unit: 'usGal' },
      targetOg: 1.052,
      yeast: 'K-97',
      notes: 'clear\nBatch: 12',
      readings: [{ sg: 1.055, sgTyped: { text: '13.5', unit: 'P' }, takenAt: null }],
    });
  });

  test('a bad cell is reported and noted, and costs nothing else', async () => {
    const { batches, said } = await imported(
      'Name,Date,OG,FG\nPale,spring,1.048,1.31\nMild,2024-02-30,0,1.009',
    );
    expect(batches.map(brief)).toEqual(['Pale undated og 1.048', 'Mild undated fg 1.009']);
    expect(batches[0].notes).toBe('Date: spring\nFG: 1.31');
    expect(said.sort()).toEqual([
      'Row 2, Date: “spring” is not a date with a day, month and year.',
      'Row 2, FG: “1.31” is out of range: gravity must be 0.990 to 1.200.',
      'Row 3, Date: “2024-02-30” is not a date on the calendar.',
      'Row 3, OG: “0” is out of range: gravity must be 0.990 to 1.200.',
    ]);
  });

  test.each(['Stout, Imperial,1.090,1.020', 'Stout,1,090,1,020'])(
    'does not trust the shifted row %s',
    async (row) => {
      const { batches, said } = await imported(`Name,OG,FG\n${row}\nPale,1.048,1.009`);
      expect(batches.map(brief)).toEqual(['Stout undated', 'Pale undated og 1.048 fg 1.009']);
      expect(batches[0].notes).toContain('090');
      expect(said).toEqual([expect.stringContaining('Row 2: A separator inside a value')]);
    },
  );

  test('doubts BeerSmith’s defaults only in BeerSmith’s own table', async () => {
    const table = (last) => `Name,Measured OG,Measured FG,${last}\nBock,1.046,1.010,21`;
    expect(await briefs(table('Meas Batch Size'))).toEqual(['Bock undated']);
    expect(await briefs(table('Meas Batch Size'), { tick: true })).toEqual([
      'Bock undated og 1.046 fg 1.01',
    ]);
    expect(await briefs(table('Batch size'))).toEqual(['Bock undated og 1.046 fg 1.01']);
  });

  test('an estimate or a Brix column is never a reading', async () => {
    const text = 'Name,Est OG,Target FG,FG (Brix)\nPale,1.050,1.010,6.5';
    const { batches, said } = await imported(text, { fields: { '0:2': 'fg' } });
    expect(batches[0]).toMatchObject({ readings: [], notes: 'Target FG: 1.010\nFG (Brix): 6.5' });
    expect(said).toEqual([expect.stringContaining('Brix')]);
  });

  test('is packaged where the file says so, and else archived once old', async () => {
    const { batches } = await imported(
      `Name,Date,OG,FG,Bottled,Status
       Bottled,2019-05-01,1.050,1.010,2019-05-20,
       Ticked,2019-05-01,1.050,1.010,yes,
       On tap,2019-05-01,1.050,1.010,,kegged
       Forgotten,2025-12-19,1.050,,,fermenting
       Slow,2025-12-20,1.050,,,
       Due,2026-03-10,1.050,,2026-03-30,
       Next,2026-04-01,,,,`,
    );
    expect(batches.map(({ stage }) => stage)).toEqual([
      'packaged',
      'packaged',
      'packaged',
      'archived',
      'fermenting',
      'fermenting',
      'planned',
    ]);
    expect(batches[0].packaging).toMatchObject({ container: 'bottles', packagedAt: '2019-05-20' });
    expect(batches.slice(0, 2).map(({ readings }) => readings[1].takenAt)).toEqual([
      '2019-05-20',
      null,
    ]);
  });

  test('a name or note past its limit loses nothing', async () => {
    const [name, note] = ['🍺'.repeat(81), 'n'.repeat(25_000)];
    const { batches, remarked } = await imported(`Name,OG,Notes\n${name},1.050,${note}`);
    const [batch] = batches;
    expect([[...batch.name].length, [...batch.notes].length]).toEqual([80, 10_000]);
    expect(batch.notes + batch.journal.map((entry) => entry.note).join('')).toBe(
      `${name}\n${note}`,
    );
    expect(remarked).toHaveLength(2);
  });

  test('a first row that says “planned” is a batch, and a dash is no value', async () => {
    const { batches, said } = await imported('Name,Status,OG\nPorter,planned,-');
    expect([batches.map(brief), said]).toEqual([['Porter undated'], []]);
  });

  test('unknown titles give nothing until the brewer maps them', async () => {
    const text = 'Nom;Densité initiale\nBlonde;1,052';
    expect(await briefs(text)).toEqual([]);
    expect(await briefs('Name,Date,Amount\nRent,2024-02-01,900')).toEqual([]);
    expect(await briefs(text, { fields: { '0:0': 'name', '0:1': 'og' } })).toEqual([
      'Blonde undated og 1.052',
    ]);
  });
});

describe('one row for each reading', () => {
  test('groups rows by name, and keeps °F as given', async () => {
    const { batches, said } = await imported(
      'Temp (F),Batch,Gravity,When,Comment\n68,IPA,1061,3/14/2025 6:30 PM,"pitched,\nwarm"\n64,Wit,1047,3/2/2025 12:15 AM,\n67,ipa,1012,3/27/2025 8:00 PM,=flat\n67,IPA,n/a,3/29/2025 8:00 PM,forgot',
    );
    expect(batches.map(brief)).toEqual(['IPA 2025-03-14 1.061 1.012', 'Wit 2025-03-02 1.047']);
    expect(batches[0].readings[0]).toMatchObject({
      takenAt: local('2025-03-14T18:30'),
      tempC: 20,
      tempTyped: { text: '68', unit: 'F' },
      note: 'pitched,\nwarm',
    });
    expect(batches[1].readings[0].takenAt).toBe(local('2025-03-02T00:15'));
    expect(batches[0].journal).toMatchObject([
      { takenAt: local('2025-03-29T20:00'), note: 'forgot', tempC: 19.44 },
    ]);
    expect(said).toEqual(['Row 5, Gravity: “n/a” is not a gravity.']);
  });

  test.each([
    [
      'Timestamp,Timepoint,SG,Temp,Color,Beer,Comment\n5/6/2024 6:00:00 PM,45418.75,1.0505,68,RED,Pin,',
      local('2024-05-06T18:00'),
    ],
    [
      'timestamp,ID,angle,temperature,battery,gravity\n1715018400,77,45.3,20,3.9,1.0507',
      momentAt(1715018400_000),
    ],
    [
      'createdOn,gravity,temperature,rssi\n2024-05-06T18:00:00.5+02:00,1050.6,20,-70',
      '2024-05-06T18:00:00.5+02:00',
    ],
    ['Time (UTC),SG,°C\n2024-05-06 18:00,1.051,20', '2024-05-06T18:00:00Z'],
    ['Datum;Uhrzeit;°P;Temperatur\n6.5.2024;18:00 Uhr;12,6;20,0', local('2024-05-06T18:00')],
    ['Day,Date,SG @ 20°C,Temp\n1,6 mei 2024,1.051,20', '2024-05-06'],
  ])('reads a logger’s %j', async (text, takenAt) => {
    expect((await only(text)).readings).toMatchObject([{ takenAt, sg: 1.051, tempC: 20 }]);
  });

  test('a column of kinds marks the OG and FG, and a target in it is no reading', async () => {
    const batch = await only(
      'Beer:,Mild\nDate,Gravity,Type\n2024-03-14,1.030,Pre-boil\n2024-03-14,1.040,Target\n2024-03-14,1.036,OG\n2024-03-24,1.009,FG',
    );
    expect(brief(batch)).toBe('Mild 2024-03-14 og 1.036 fg 1.009');
    expect(batch.steps[2]).toMatchObject({ kind: 'boil', sg: 1.03 });
    expect(batch.journal).toMatchObject([{ note: 'Target\nGravity: 1.040' }]);
  });

  test('an OG repeated on each row marks its reading, and another OG is another batch', async () => {
    const text =
      'Name,OG,Date,SG\nA,1.050,2024-03-14,1.050\nA,1.060,2024-03-15,1.060\nA,1.050,2024-03-24,1.010';
    expect(await briefs(text)).toEqual(['A 2024-03-14 og 1.05 1.01', 'A 2024-03-15 og 1.06']);
  });

  test('an iSpindel’s log is named after its recipe, not the device', async () => {
    const text =
      'Timestamp;Name;Angle;Gravity;Recipe\n2024-05-06 18:00:00;iSpindel000;55.2;12.61;Dunkel';
    expect(await briefs(text)).toEqual(['Dunkel 2024-05-06 1.051']);
  });

  test('a log with no names is one batch, named after its file and turned round', async () => {
    const batch = await only('Date,SG\n2024-12-31,1.001\n2024-12-14,1.083\n2024-12-14,1.084');
    expect(brief(batch)).toBe('cellar 2024-12-14 1.084 1.083 1.001');
  });

  test('a name holds for the rows below it, and a second brewing is a second batch', async () => {
    const text =
      'Beer,Date,SG\nPale,2023-01-14,1.050\n,2023-01-28,1.010\nPale,2024-01-14,1.052\n,,1.037';
    expect(await briefs(text)).toEqual(['Pale 2023-01-14 1.05 1.01', 'Pale 2024-01-14 1.052']);
  });

  test('a gravity split by a bare comma is not read as 1.000', async () => {
    const { batches, said } = await imported(
      'Date,SG,Notes\n2024-01-14,1,050\n2024-01-15,1.040,dry hop, 50 g',
    );
    expect(batches[0].readings).toMatchObject([{ sg: 1.04, note: 'dry hop, 50 g' }]);
    expect(said).toHaveLength(1);
  });

  test('reads a long file whose quoted line breaks cross every slice', async () => {
    const rows = Array.from({ length: 6000 }, (_row, at) => `2024-01-14,1.050,"${at}\r\n""x"", y"`);
    const { readings } = await only(`Date,SG,Note\r\n${rows.join('\r\n')}`);
    expect(readings.map(({ note }) => note)).toEqual(rows.map((_row, at) => `${at}\n"x", y`));
  });
});

describe('what the file cannot settle', () => {
  test.each([
    ['dates', 'Name,Date,OG\nA,03/04/2024,1.050', 'mdy', 'A 2024-03-04 og 1.05'],
    ['dates', 'Name,Date,OG\nA,24-03-14,1.050', 'ymd', 'A 2024-03-14 og 1.05'],
    [
      'dates',
      'Name,Date,OG\nA,03/04/2024,1.050\nB,13/01/2024,\nC,01/13/2024,',
      'dmy',
      'A 2024-04-03 og 1.05',
    ],
    ['gravity', 'Name,OG,FG\nA,32,9', 'points', 'A undated og 1.032 fg 1.009'],
    ['gravity', 'Name,OG,FG\nA,1.050,12', 'points', 'A undated og 1.05 fg 1.012'],
    ['gravity', 'Name,OG (°P)\nA,1.050', 'SG', 'A undated og 1.05'],
    ['temperature', 'Date,SG,Temp\n2024-01-14,1.050,38', 'F', 'cellar 2024-01-14 1.05'],
    ['volume', 'Name,OG,Volume\nA,1.050,10', 'L', 'A undated og 1.05'],
  ])('asks about %s in %j', async (topic, text, answer, expected) => {
    expect([...new Set((await imported(text)).open)]).toEqual([topic]);
    expect((await briefs(text, { answers: { [topic]: answer } }))[0]).toBe(expected);
  });

  test.each([
    ['a later row', 'Name,Date,OG\nA,03/04/2024,1.050\nB,03/14/2024,1.050', '2024-03-04'],
    ['another column', 'Name,Date,OG,Bottled\nA,03/04/2024,1.050,23/04/2024', '2024-04-03'],
    ['the title', 'Name,Date (mm/dd/yyyy),OG\nA,03/04/2024,1.050', '2024-03-04'],
    ['points', 'Name,Date,OG\nA,03.04.2024,1.050', '2024-04-03'],
  ])('settles the order of day and month by %s', async (_by, text, day) => {
    const { batches, open } = await imported(text);
    expect([batches[0].brewedOn, open]).toEqual([day, []]);
  });

  test('an FG of 1.1 is Plato beside an OG in Plato, and a lone slip is reported', async () => {
    expect(await briefs('Name,OG,FG\nSaison,12.0,1.1')).toEqual([
      'Saison undated og 1.048 fg 1.004',
    ]);
    const { batches, said } = await imported('Name,OG\nA,1.05\nB,1.06\nC,12');
    expect([batches[2].readings, said.length]).toEqual([[], 1]);
  });
});

describe('other programs’ workbooks', () => {
  test.each([
    ['', 45341],
    ['<x:workbookPr date1904="1"/>', 45341 - 1462],
  ])('reads shared text, formulas and real dates (%s)', async (properties, serial) => {
    const rows = `${textRows('Beer,Date,,SG')}<row r="9"><c r="A9" t="s"><v>0</v></c><c r="B9" s="1"><v>${serial + 0.75}</v></c><c r="D9" s="2"><f>1+0.0555</f><v>1.0554999999999999</v></c></row>`;
    const batch = await only(
      foreignWorkbook(
        { Sheet1: rows },
        {
          properties,
          shared:
            '<si><r><t>K&#246;lsch </t></r><r><t>&amp; co</t></r><rPh><t>kerlsh</t></rPh></si>',
          styles:
            '<numFmts><numFmt numFmtId="170" formatCode="0.000&quot; days&quot;"/></numFmts><cellXfs><xf numFmtId="0"/><xf numFmtId="22"/><xf numFmtId="170"/></cellXfs>',
        },
      ),
    );
    expect(batch).toMatchObject({
      name: 'Kölsch & co',
      readings: [{ sg: 1.056, takenAt: local('2024-02-19T18:00') }],
    });
  });

  test('joins sheets of readings to a list of batches, and names a sheet that it leaves out', async () => {
    const { batches, said } = await imported(
      foreignWorkbook({
        Stout: textRows('Date,SG', '2024-03-14,1.070', '2024-03-28,1.018'),
        Brews: textRows('Name,Brewed,FG', 'Stout,2023-03-14,1.020', 'Stout,2024-03-14,1.018'),
        Mead: textRows('Date,SG', '2024-05-14,1.100'),
        Hops: textRows('Variety,Alpha', 'Fuggle,4.5'),
      }),
    );
    expect(batches.map(brief)).toEqual([
      'Stout 2023-03-14 fg 1.02',
      'Stout 2024-03-14 1.07 fg 1.018',
      'Mead 2024-05-14 1.1',
    ]);
    expect(figuresOf(batches[1]).abv).toBe('6.8');
    expect(ledgerOf(batches[1])[1].takenAt).toBe('2024-03-28');
    expect(said).toEqual([expect.stringMatching(/^Hops: Left out/)]);
  });
});
