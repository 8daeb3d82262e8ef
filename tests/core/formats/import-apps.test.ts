import { readFileSync } from 'node:fs';

import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import { colourOfSrm } from '@/domain/colours';
import { timingText } from '@/domain/ingredients';
import { momentAt } from '@/domain/time';
import { setZone } from '@/domain/zone';
import { openFile } from '@/formats/importers/open';
import { IsBackup } from '@/formats/importers/refusals';

import { beerXml, brief, foreignWorkbook, imported, textRows } from '../../support/import/files';

afterEach(() => setZone(null));

const latin1 = (text) => strToU8(text, true);

const planOf = ({ ingredients }) => ingredients.map((one) => `${one.text}: ${timingText(one)}`);

describe('BeerXML', () => {
  test.each([
    [
      'measured values',
      { OG: '1.0470000', FG: 1.016, EST_OG: '1.050 SG', EST_FG: '1.010 SG' },
      'og 1.047 fg 1.016',
      0,
      1.05,
    ],
    ['estimates', { OG: 1.04886, FG: 1.015, EST_OG: '1.049 sg', EST_FG: 1.01514 }, '', 2, 1.049],
    [
      'BeerSmith’s defaults',
      { OG: 1.046, FG: '1.0100000', EST_OG: '1.016 SG', EST_FG: '1.004 SG' },
      '',
      2,
      1.016,
    ],
    ['no estimate', { OG: '1053.0', FG: '1011.0' }, '', 2, undefined],
    [
      'Plato',
      { OG: 11.5999926, FG: 3.2999876, EST_OG: '11.6 Plato', EST_FG: '3.4 Plato' },
      'fg 1.013',
      1,
      1.047,
    ],
    [
      'a dry beer in Plato',
      { OG: 12, FG: 1.1, EST_OG: '11.6 Plato', EST_FG: '3.4 Plato' },
      'og 1.048 fg 1.004',
      0,
      1.047,
    ],
    [
      'SG beside estimates in Plato',
      { OG: 1.047, FG: 1.008, EST_OG: '11.6 Plato', EST_FG: '3.4 Plato' },
      'fg 1.008',
      1,
      1.047,
    ],
    [
      'SG that equals estimates in Plato',
      { OG: 1.0484, FG: 1.0104, EST_OG: '12.0 °P', EST_FG: '2.7 °P' },
      '',
      2,
      1.048,
    ],
    ['zeros', { OG: '0.000', FG: 0, EST_OG: '1,050 SG' }, '', 0, 1.05],
  ])('with %s', async (_what, fields, readings, doubts, targetOg) => {
    const { batches, drafts, said } = await imported(
      beerXml({ NAME: 'Alt', DATE: '06 Jun 2020', ...fields }),
    );
    expect(brief(batches[0])).toBe(`Alt 2020-06-06 ${readings}`.trim());
    expect([drafts[0].doubts.length, batches[0].targetOg, said]).toEqual([doubts, targetOg, []]);
  });

  test('a doubtful value is a note until it is ticked', async () => {
    const xml = beerXml({ NAME: 'Punk', DATE: '0000-00-00', OG: 1.053 });
    expect((await imported(xml)).batches[0]).toMatchObject({
      stage: 'planned',
      readings: [],
      notes: expect.stringContaining('1.053'),
    });
    const [ticked] = (await imported(xml, { tick: true })).batches;
    expect(ticked.readings).toMatchObject([{ role: 'og', sg: 1.053, takenAt: null }]);
    expect(ticked.notes).toBeUndefined();
  });

  test('one date settles the order for the file', async () => {
    const dated = (...dates) => imported(beerXml(...dates.map((DATE) => ({ NAME: 'Wit', DATE }))));
    expect((await dated('4/6/2003', '4/16/2003')).batches[0].brewedOn).toBe('2003-04-06');
    expect((await dated('4/6/2003')).open).toEqual(['dates']);
  });

  test('reads the recipe’s own fields out of XML that is not well-formed', async () => {
    const xml = beerXml({
      HOPS: '<HOP><NAME>Saaz</NAME><NOTES>Mahr\x92s</NOTES></HOP>',
      NAME: 'Tr&uuml;b&#32;& Co',
      STYLE: '<NAME>Helles</NAME><OG_MIN>1.044</OG_MIN>',
      TYPE: 'Partial Mash',
      NOTES: 'Keep at <12 C<br>then <b>lager</b>',
      BATCH_SIZE: '18.92716800',
    });
    expect((await imported(latin1(xml))).batches).toMatchObject([
      {
        name: 'Trüb & Co',
        style: 'Helles',
        method: 'partial',
        volumeL: 18.927,
        notes: 'Keep at <12 C\nthen lager',
      },
    ]);
  });

  test('keeps the recipe as the plan, and says what it leaves out', async () => {
    const part = (tag, ...fields) =>
      `<${tag}>${fields.map((field) => field.replace(/^(\w+) (.*)/, '<$1>$2</$1>')).join('')}</${tag}>`;
    const hop = (use, time) =>
      part('HOP', 'NAME Spalt', 'AMOUNT 0.025', `USE ${use}`, `TIME ${time}`);
    const { batches, leftOut } = await imported(
      beerXml({
        ...{ NAME: 'Alt', DATE: '2020-06-06', OG: 1.047, EST_OG: 1.05 },
        ...{
          BOIL_TIME: '90.0',
          EST_COLOR: '30 EBC',
          TASTE_RATING: 41,
          CARBONATION_USED: '90 g sugar',
        },
        FERMENTABLES: part(
          'FERMENTABLE',
          'NAME Munich',
          'TYPE Grain',
          'AMOUNT 4.536',
          'DISPLAY_AMOUNT 10.00 lb',
        ),
        HOPS: hop('First Wort', 90) + hop('Boil', 15) + hop('Aroma', 20) + hop('Dry Hop', 4320),
        MISCS: part(
          'MISC',
          'NAME Finings',
          'AMOUNT 0.005',
          'AMOUNT_IS_WEIGHT FALSE',
          'USE Bottling',
        ),
        YEASTS: part('YEAST', 'NAME German Ale', 'PRODUCT_ID 1007'),
        MASH: `<MASH_STEPS>${part('MASH_STEP', 'STEP_TIME 50', 'STEP_TEMP 65')}${part('MASH_STEP', 'NAME Sparge', 'STEP_TIME 15')}</MASH_STEPS>`,
        EQUIPMENT: '<NAME>Pot</NAME><BOIL_TIME>60</BOIL_TIME>',
      }),
    );
    expect(planOf(batches[0])).toEqual([
      '10 lb Munich: In the mash',
      '25 g Spalt, first wort: Start of the boil',
      '25 g Spalt: Boil, 15 min left',
      '25 g Spalt, for 20 min: After the boil',
      '25 g Spalt, for 3 days: In the fermenter',
      '5 mL Finings, bottling: null',
    ]);
    expect(batches[0]).toMatchObject({
      yeast: 'German Ale 1007',
      colour: colourOfSrm(15),
      mashMinutes: 50,
      boilMinutes: 90,
      notes: 'Mash: 65 °C for 50 min\nPriming: 90 g sugar',
      tastings: [{ rating: 4 }],
    });
    expect(leftOut).toContain('equipment');
  });

  test.each([
    ['2021-03-20', '2021-03-20'],
    ['2021-03-06', null],
  ])('a brew note that ends on %s dates its FG %s', async (end, takenAt) => {
    const BREWNOTES = `<BREWNOTE><BREWDATE>2021-03-06</BREWDATE><DATE_FERMENTED_OUT>${end}</DATE_FERMENTED_OUT><FG>1.008</FG></BREWNOTE>`;
    const { batches } = await imported(beerXml({ NAME: 'Stout', FG: 1.015, BREWNOTES }));
    expect(batches[0].readings).toMatchObject([{ role: 'fg', takenAt }]);
  });

  test('reads tags that lie across the pieces of a long file', async () => {
    const names = Array.from({ length: 3000 }, (_, at) => `Märzen ${at * 7919}`);
    const xml = beerXml(...names.map((NAME) => ({ NAME, NOTES: `<5 C ${'x'.repeat(200)}` })));
    expect((await imported(xml)).batches.map(({ name }) => name)).toEqual(names);
  });

  test('each of Brewtarget’s brew notes is a batch', async () => {
    const note = (day, og, fg) =>
      `<BREWNOTE><BREWDATE>${day}T10:00:00</BREWDATE><SG>1.040</SG><OG>${og}</OG><FG>${fg}</FG><PROJECTED_OG>1.0489</PROJECTED_OG><PROJECTED_FG>1.0151</PROJECTED_FG><VOLUME_INTO_FERMENTER>19</VOLUME_INTO_FERMENTER></BREWNOTE>`;
    const BREWNOTES = note('2021-03-06', 1.046, 1.01) + note('2022-03-05', 1.052, 1.0151);
    const { batches } = await imported(
      beerXml({ NAME: 'Stout', BREWNOTES, OG: 1.049, FG: 1.015, DATE: '3 Dec 04' }),
    );
    expect(batches.map(brief)).toEqual([
      'Stout 2021-03-06 og 1.046 fg 1.01',
      'Stout 2022-03-05 og 1.052',
    ]);
    expect(batches[0]).toMatchObject({ targetOg: 1.049, volumeL: 19 });
  });
});

describe('Brewfather', () => {
  const batch = (fields) => ({
    _type: 'batch',
    name: 'Batch',
    recipe: { name: 'Citra', type: 'All Grain', og: 1.0632, fg: 1.019, style: { name: 'IPA' } },
    brewDate: Date.parse('2021-07-05T00:00:00+02:00'),
    bottlingDate: Date.parse('2021-07-26T00:00:00-05:00'),
    estimatedOg: 1.063,
    measuredAbv: 5.8,
    status: 'Brewing',
    ...fields,
  });
  const read = async (json) => (await imported(JSON.stringify(json))).batches;

  beforeEach(() => setZone('Europe/Berlin'));

  test('takes no estimate, and no bottling that was only planned', async () => {
    const [found] = await read(batch({ measuredOg: 1.063, measuredOgSet: false }));
    expect(brief(found)).toBe('Citra 2021-07-05');
    expect(found).toMatchObject({
      targetOg: 1.063,
      packaging: null,
      stage: 'archived',
      style: 'IPA',
    });
  });

  test('takes measured values, readings and the bottling date', async () => {
    const time = Date.parse('2021-07-08T09:15:00Z');
    const readings = [
      { time, sg: 1.0304, temp: 19.5, comment: 'busy' },
      { time, sg: null, temp: 19 },
    ];
    const [found] = await read(
      batch({ status: 'Completed', measuredOg: 1.06, measuredFg: 1.012, readings }),
    );
    expect(brief(found)).toBe('Citra 2021-07-05 og 1.06 1.03 fg 1.012');
    expect(found).toMatchObject({ stage: 'packaged', packaging: { packagedAt: '2021-07-26' } });
    expect(found.readings[1]).toMatchObject({ takenAt: momentAt(time), tempC: 19.5, note: 'busy' });
  });

  test.each([
    ['America/Los_Angeles', '2021-07-05T10:00:00-07:00'],
    ['America/Los_Angeles', '2021-07-05T15:30:00-07:00'],
    ['UTC', '2021-07-05T10:00:00-07:00'],
    ['Europe/London', '2021-07-05T00:00:00+02:00'],
    ['Australia/Sydney', '2021-07-05T09:00:00+10:00'],
  ])('in %s, a batch of %s keeps its day', async (zone, brewed) => {
    setZone(zone);
    expect((await read(batch({ brewDate: Date.parse(brewed) })))[0].brewedOn).toBe('2021-07-05');
  });

  test('keeps the plan, the diary, priming and the rating', async () => {
    const time = Date.parse('2021-07-08T09:15:00Z');
    const [found] = await read(
      batch({
        ...{
          status: 'Completed',
          carbonationType: 'Keg (Force)',
          tasteRating: 60,
          measuredMashPh: 5.3,
        },
        notes: [
          { timestamp: time, note: 'Roused' },
          { timestamp: time, note: '' },
        ],
        readings: [{ time, sg: null, temp: 19, ph: 4.4 }],
        recipe: {
          name: 'Citra',
          hops: [{ name: 'Citra', amount: 60, use: 'Dry Hop', time: 4, day: 7 }],
          yeasts: [{ name: 'Safale', productId: 'US-05' }],
        },
      }),
    );
    expect(planOf(found)).toEqual(['60 g Citra, for 4 days: Fermenter, day 7']);
    expect(found).toMatchObject({
      yeast: 'Safale US-05',
      packaging: { container: 'keg', priming: 'co2' },
      tastings: [{ rating: 3, tastedOn: '2021-07-26' }],
      journal: [
        { takenAt: momentAt(time), tempC: 19, ph: 4.4 },
        { takenAt: momentAt(time), note: 'Roused' },
      ],
    });
    expect(found.steps[0].ph).toBe(5.3);
  });

  test('reads its readings on their own', async () => {
    const [found] = await read([
      { type: 'manual', time: 1_700_200_000_000, sg: 1.01, temp: 18, comment: 'bright' },
      { type: 'manual', time: 1_700_100_000_000, sg: null, temp: 20 },
      { type: 'manual', time: 1_700_000_000_000, sg: 1.04, temp: 19 },
    ]);
    expect(brief(found)).toBe('cellar 2023-11-14 1.04 1.01');
    expect([found.journal[0].tempC, found.readings[1].note, found.style]).toEqual([
      20,
      'bright',
      undefined,
    ]);
  });

  test('reads a list, and an account’s export', async () => {
    expect(await read([batch(), batch()])).toHaveLength(2);
    expect(await read({ data: { recipes: [], batches: [batch()] } })).toHaveLength(1);
  });
});

describe('a workbook’s zip', () => {
  test('is read with Zip64 sizes and a comment, as Python’s zipfile writes them', async () => {
    const { batches } = await imported(readFileSync('tests/fixtures/zip64.xlsx'));
    expect(batches.map(brief)).toEqual(['Pale undated og 1.05']);
  });

  test.each([0, 9])('at level %i keeps letters whole where it is sliced', async (level) => {
    const names = Array.from({ length: 3000 }, (_, at) => `Kölsch 冷却 🍺 ${at * 7919}`);
    const rows = textRows('Name,OG', ...names.map((name) => `${name},1.050`));
    const { batches } = await imported(zipSync(unzipSync(foreignWorkbook({ rows })), { level }));
    expect(batches.map(({ name }) => name)).toEqual(names);
  });
});

describe('a file that is not read', () => {
  const workbook = foreignWorkbook({ Log: textRows('Name,OG', 'Pale,1.050') });

  test.each([
    ['', 'is empty'],
    ['%PDF-1.7', 'seems to be a PDF. Import reads spreadsheets'],
    [latin1('\x89PNG\r\n'), 'a picture'],
    [latin1('\xD0\xCF\x11\xE0\xA1'), '.xls'],
    [zipSync({ 'content.xml': strToU8('') }), 'OpenDocument'],
    ['<!DOCTYPE html><html></html>', 'a web page'],
    ['<Recipe><_MOD_>2020</_MOD_><F_R_NAME>Alt</F_R_NAME></Recipe>', '.bsmx'],
    ['<?xml version="1.0"?><HOPS><HOP/></HOPS>', 'no BeerXML recipe'],
    ['{"beerjson":{"version":1}}', 'BeerJSON'],
    ['{"a":1,}', 'not valid JSON'],
    ['Dear diary', 'plain text'],
    [latin1('Name,OG\nM\xE4rzen,1.055'), 'save it as “CSV UTF-8”'],
    [latin1('\xFF\xFEN\0a\0m\0e\0'), 'not UTF-8'],
    [latin1(beerXml({ NAME: 'M\xE4rzen' })), 'not UTF-8'],
    ['Name,OG\n"Big" IPA,1.070\nPale,1.050', 'Row 2 opens a quotation mark'],
    [beerXml({ NAME: 'Alt', OG: 1.047 }).slice(0, -28), 'incomplete'],
    ['{"_type":"batch","recipe":{"name":"Ci', 'incomplete'],
    [workbook.subarray(0, 200), 'damaged or incomplete'],
    ['['.repeat(65), 'nested more than 64 deep'],
    ['<a>'.repeat(65), 'nested more than 64 deep'],
    [`Name,OG${',x'.repeat(500)}`, 'more than 500 columns'],
    [`Name,OG${'\na,1'.repeat(180_000)}`, 'the log would grow past 100 MB'],
  ])('%#: says why', async (content, message) => {
    await expect(imported(content)).rejects.toMatchObject({
      name: 'Refusal',
      message: expect.stringContaining(message),
    });
  });

  test('a workbook with one changed digit fails its checksum', async () => {
    const stored = strFromU8(zipSync(unzipSync(workbook), { level: 0 }), true);
    expect((await imported(latin1(stored))).batches).toHaveLength(1);
    await expect(imported(latin1(stored.replace('1.050', '1.070')))).rejects.toThrow('damaged');
  });

  test('our own backup is pointed to Restore', async () => {
    await expect(imported('{"schemaVersion":1,"batches":[]}')).rejects.toThrow(IsBackup);
  });

  test('an oversized file is refused unread', async () => {
    const file = { name: 'big.csv', size: 161 * 2 ** 20, read: jest.fn() };
    await expect(openFile(file, () => {})).rejects.toThrow('the limit is 160 MB');
    expect(file.read).not.toHaveBeenCalled();
  });

  test('a workbook that unpacks past the limit is refused by the sizes that it declares', async () => {
    const noise = new Uint8Array(120_000);
    const zip = zipSync({ 'xl/workbook.xml': noise }, { level: 0 });
    // The unpacked size, in the one entry of the archive's directory.
    const directory = new DataView(zip.buffer).getUint32(zip.length - 6, true);
    new DataView(zip.buffer).setUint32(directory + 24, 161 * 2 ** 20, true);
    await expect(imported(zip)).rejects.toThrow('Unpacked, this workbook is 161 MB');
  });

  test('a part that unpacks to more than it declares is refused', async () => {
    const zip = workbook.slice();
    const directory = new DataView(zip.buffer).getUint32(zip.length - 6, true);
    new DataView(zip.buffer).setUint32(directory + 24, 10, true);
    await expect(imported(zip)).rejects.toThrow('damaged');
  });
});
