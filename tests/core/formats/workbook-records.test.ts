import fc from 'fast-check';

import { faultIn } from '@/domain/checks';
import { ledgerOf } from '@/domain/ledger';
import { BATCH_KIND, KINDS, recordsAt } from '@/domain/records';
import { isValue } from '@/domain/records/kind';

import { aBatch } from '../../support/batches';
import { foreignWorkbook, imported } from '../../support/import/files';
import { anyBatch, everyField } from '../../support/safety/declared';
import { aSeasonedBatch } from '../../support/seasoned-batch';
import { cellsOf, workbookOf } from '../../support/spreadsheets';

const AMERICAN = { gravityUnit: 'P', tempUnit: 'F', volumeUnit: 'usGal', weightUnit: 'oz' };
const UNITS = [
  ['metric', {}],
  ['American', AMERICAN],
  ['imperial', { volumeUnit: 'impGal' }],
];

/** What release 1's columns hold in a way of their own, which its tests cover. */
const RELEASED = ['brewedOn', 'stampedAt', 'role'];

const untyped = (value) =>
  JSON.parse(JSON.stringify(value ?? null, (key, part) => (/Typed$/.test(key) ? undefined : part)));

function entered({ fields }, record) {
  const keys = Object.keys(fields).filter((key) => isValue(fields[key]) && !RELEASED.includes(key));
  const values = keys.map((key) => [key, untyped(record[key])]);
  return Object.fromEntries(values.filter(([, value]) => value !== null));
}

/** Each value that the declaration says a brewer enters. */
function held(batch) {
  const all = { ...batch, readings: ledgerOf(batch) };
  const lists = KINDS.filter(([, { noun }]) => noun).map(([place, kind]) => {
    const records = recordsAt(all, place).map((record) => entered(kind, record));
    if (place !== 'steps') return [place, records];
    const used = records.filter((step) => Object.keys(step).length > 1);
    return [place, used.sort((a, b) => a.kind.localeCompare(b.kind))];
  });
  return { ...entered(BATCH_KIND, batch), ...Object.fromEntries(lists) };
}

async function backFrom(batches, units) {
  const back = await imported(workbookOf(batches, units));
  expect(back.batches.map((batch) => faultIn(batch)).filter(Boolean)).toEqual([]);
  return back;
}

describe.each(UNITS)('in %s units', (_name, units) => {
  test('every declared field comes back', async () => {
    const batches = [0, 1].map((turn) => everyField(`batch${turn}`, turn));
    expect((await backFrom(batches, units)).batches.map(held)).toEqual(batches.map(held));
  });

  test('a whole season comes back without a remark, and adds nothing to its own log', async () => {
    const batch = aSeasonedBatch();
    const { batches, said, questions } = await backFrom([batch], units);
    expect([said, questions, held(batches[0])]).toEqual([[], [], held(batch)]);
    const { plan } = await imported(workbookOf([batch], units), { log: [batch] });
    expect(plan.map(({ outcome }) => outcome)).toEqual(['unchanged']);
  });
});

test('any records that came after release 1 come back', () =>
  fc.assert(
    fc.asyncProperty(anyBatch('batch'), async (batch) => {
      const later = (one) => ({ ...held(one), readings: null, packaging: null });
      expect((await backFrom([batch], AMERICAN)).batches.map(later)).toEqual([later(batch)]);
    }),
    { seed: 11, numRuns: 30 },
  ));

test('records still name each other, and priming keeps its inputs', async () => {
  const batch = { ...aSeasonedBatch(), rebrewOf: 'first', splitInto: ['half', 'third'] };
  const [back] = (await backFrom([batch], AMERICAN)).batches;
  expect(back).toMatchObject({ rebrewOf: 'first', splitInto: ['half', 'third'] });
  expect(back.packaging.primingInputs).toEqual(batch.packaging.primingInputs);
  expect(back.takings.map(({ packageId, isLast }) => [packageId, isLast])).toEqual([
    [undefined, undefined],
    [back.packages[0].id, true],
  ]);
  const dryHop = back.ingredients.find(({ use }) => use === 'fermenter');
  expect(back.reminders.map(({ about }) => about)).toEqual([undefined, dryHop.id]);
});

test('the new columns are in the brewer’s units and words', async () => {
  const sheets = await cellsOf(workbookOf([aSeasonedBatch()], AMERICAN));
  const row = (name, at) =>
    Object.fromEntries(sheets[name][0].map((title, column) => [title, sheets[name][at][column]]));
  expect(row('Batches', 1)).toMatchObject({
    'Volume (L)': '19',
    Colour: 'Gold #F3BE3A',
    Yeast: 'US-05',
    'Kind of sugar': 'Corn sugar',
  });
  expect(row('Measurements', 1)).toMatchObject({ Step: 'Mash', 'Temperature (°F)': '151.7' });
  expect(row('Journal', 1)).toMatchObject({
    Time: '2026-03-07T18:00:00',
    'Time zone': 'UTC+01:00',
    Event: 'Dry hop',
  });
  expect(row('Additions', 1)).toMatchObject({ Addition: 'Yes', 'Gravity (°P)': '6.1' });
});

test('a log with no newer records has only release 1’s sheets', async () => {
  const sheets = await cellsOf(workbookOf([aBatch({ readings: [{ sg: 1.05 }] })]));
  expect(Object.keys(sheets)).toEqual(['Batches', 'Readings']);
});

describe('a workbook that the brewer has edited', () => {
  async function importedAfter(edit) {
    const sheets = await cellsOf(workbookOf([aSeasonedBatch()]));
    edit(sheets);
    const rowXml = (cells) =>
      `<row>${cells.map((cell) => `<c t="str"><v>${cell}</v></c>`).join('')}</row>`;
    const xml = Object.entries(sheets).map(([name, rows]) => [name, rows.map(rowXml).join('')]);
    return imported(foreignWorkbook(Object.fromEntries(xml)));
  }

  test('takes a typed row by its batch’s name, on a renamed sheet too', async () => {
    const { batches, said } = await importedAfter((sheets) => {
      sheets.Tagebuch = [...sheets.Journal, ['Kitchen Pale', '2026-03-15', '', 'racked']];
      delete sheets.Journal;
    });
    expect(said).toEqual([]);
    expect(batches[0].journal.at(-1)).toMatchObject({ takenAt: '2026-03-15', event: 'racked' });
  });

  test('reads its titles in any case or spacing, and its numbers with a decimal comma', async () => {
    const { batches, said } = await importedAfter((sheets) => {
      for (const [name, [titles, ...rows]] of Object.entries(sheets)) {
        sheets[name] = [
          titles.map((title) => ` ${title.toUpperCase().replace(' (', '（').replace(')', '）')} `),
          ...rows.map((cells) => cells.map((cell) => cell.replace(/^(\d+)\.(\d+)$/, '$1,$2'))),
        ];
      }
    });
    expect([said, held(batches[0])]).toEqual([[], held(aSeasonedBatch())]);
  });

  test('does not guess whether a comma marks thousands', async () => {
    const { said } = await importedAfter(({ Batches }) => {
      Batches[1][Batches[0].indexOf('Size (mL)')] = '12,000';
    });
    expect(said).toEqual(['Batches, row 2, Size (mL): Left out: it cannot hold that value.']);
  });

  test('says what it cannot read, and keeps the rest', async () => {
    const { batches, said } = await importedAfter(({ Additions, Journal, Tastings }) => {
      Additions[1][Additions[0].indexOf('Gravity (SG)')] = '1.099';
      Journal[1][Journal[0].indexOf('pH')] = '45';
      Journal.push(['Some other beer', '2026-03-15']);
      Tastings[0].push('Glass');
      Tastings.push(['Kitchen Pale', '', '5']);
    });
    expect(said).toEqual(
      expect.arrayContaining([
        'Additions, row 2: Left out: its batch has no such reading.',
        'Journal, row 2, pH: Left out: it cannot hold that value.',
        expect.stringMatching(/^Journal, row \d: Left out: its batch is not in the workbook/),
        expect.stringMatching(/^Tastings, column “Glass”: Left out/),
        expect.stringMatching(/^Tastings, row \d: Left out: it lacks a value/),
      ]),
    );
    expect(batches[0].journal[0].event).toBe('dryHop');
  });
});
