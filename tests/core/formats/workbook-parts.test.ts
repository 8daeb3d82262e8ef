import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import { joined } from '@/formats/pieces';
import { newWorkbook } from '@/formats/workbook/write';

import { aLongBatch, fermentation } from '../../support/fermentations';
import { foreignWorkbook, imported } from '../../support/import/files';
import { cellsOf, workbookOf } from '../../support/spreadsheets';

const MEGABYTE = 2 ** 20;

test('the workbook has the view that its sheets name', () => {
  const parts = unzipSync(workbookOf([]));
  expect(strFromU8(parts['xl/worksheets/sheet1.xml'])).toContain('workbookViewId="0"');
  expect(strFromU8(parts['xl/workbook.xml'])).toContain(
    '<bookViews><workbookView/></bookViews><sheets>',
  );
});

test('a full sheet goes on to another, right after it and under the same titles', async () => {
  const workbook = newWorkbook(3);
  const columns = [{ title: 'Number', style: 'number', value: (number) => number }];
  const [add, addOther] = ['Rows', 'Other'].map((name) => workbook.sheet(name, columns));
  addOther(9);
  for (const number of [1, 2, 3, 4]) add(number);
  expect(Object.entries(await cellsOf(joined(workbook.finish())))).toEqual([
    ['Rows', [['Number'], ['1'], ['2']]],
    ['Rows 2', [['Number'], ['3'], ['4']]],
    ['Other', [['Number'], ['9']]],
  ]);
});

test('text stays right after more of it than the writer remembers', async () => {
  const notes = Array.from({ length: 250 }, (_, at) => `${at} ü & <`.padEnd(10_000, '.'));
  const readings = fermentation(500).map((reading, at) => ({ ...reading, note: notes[at % 250] }));
  const { Readings } = await cellsOf(workbookOf([aLongBatch({ readings })]));
  expect(Readings.slice(1).map((cells) => cells[6])).toEqual([...notes, ...notes]);
});

/** One sheet's cells. The first row is always read by the XML parser. */
async function cellsIn(rows, options) {
  const first = '<row r="1"><c r="A1"><v>0</v></c></row>';
  return (await cellsOf(foreignWorkbook({ Log: first + rows }, options))).Log.slice(1);
}

test('the East Asian built-in formats are dates and times', async () => {
  const ids = [27, 28, 29, 30, 31, 34, 35, 36, 50, 51, 52, 53, 54, 55, 56, 57, 58];
  const styles = `<cellXfs>${[...ids, 32, 33, 37, 49].map((id) => `<xf numFmtId="${id}"/>`).join('')}</cellXfs>`;
  const values = [...ids.map(() => 45341), 45341.75, 0.5, 45341, 45341];
  const cells = values.map((value, style) => `<c s="${style}"><v>${value}</v></c>`);
  expect(await cellsIn(`<row>${cells.join('')}</row>`, { styles })).toEqual([
    [...ids.map(() => '2024-02-19'), '2024-02-19T18:00:00', '12:00:00', '45341', '45341'],
  ]);
});

test('a formula’s result loses its binary noise, and a logger’s time keeps its digits', async () => {
  const values = ['5.1187499999999906', '5.2500000000000044', '1708365600123.5'];
  const cells = values.map((value) => `<c><f>(B2-C2)*131.25</f><v>${value}</v></c>`);
  expect(await cellsIn(`<row>${cells.join('')}</row>`)).toEqual([
    ['5.11875', '5.25', '1708365600123.5'],
  ]);
});

test('a row reads the same however it is spelt, and not at all inside a comment', async () => {
  const plain = (number) =>
    `<row r="${number}" spans="1:4"><c r="A${number}" t="inlineStr"><is><t>R&amp;D_x000D_</t></is></c><c r="B${number}" s="0"/><c r="D${number}"><v>1.05</v></c></row>`;
  const rows = [
    plain(2),
    plain(3).replaceAll('"', "'"),
    plain(4).replace('<v>', '<f>1+0.05</f><v>'),
    plain(5).replace('<t>R&amp;D_x000D_</t>', '<r><t>R&amp;</t></r><r><t>D_x000D_</t></r>'),
    `<!-- ${plain(6)}${plain(7)} -->`,
    '<row r="8"/>',
    plain(9),
  ];
  expect(await cellsIn(rows.join(''))).toEqual(Array(5).fill(['R&D\r', '', '', '1.05']));
});

describe('the size that a workbook declares', () => {
  function declaring(workbook, megabytes) {
    const zip = zipSync({ 'filler.bin': strToU8('-'), ...unzipSync(workbook) });
    const view = new DataView(zip.buffer);
    view.setUint32(view.getUint32(zip.length - 6, true) + 24, megabytes * MEGABYTE, true);
    return cellsOf(zip);
  }

  test('may be far larger for our own', async () => {
    expect(Object.keys(await declaring(workbookOf([]), 1000))).toEqual(['Batches', 'Readings']);
    await expect(declaring(workbookOf([]), 1024)).rejects.toThrow('the limit is 1024 MB');
  });

  test('is held to the limit of any file for another program’s', async () => {
    await expect(declaring(foreignWorkbook({ Log: '' }), 160)).rejects.toThrow('limit is 160 MB');
  });
});

test('a workbook of 140 batches with 2,000 readings each imports', async () => {
  const readings = fermentation(2000);
  const batches = Array.from({ length: 140 }, (_, at) =>
    aLongBatch({ name: `No ${at}`, readings }),
  );
  const back = await imported(workbookOf(batches));
  const outline = ({ id, readings: all }) => [id, all.length, all.at(-1).takenAt];
  expect([back.said, back.batches.map(outline)]).toEqual([[], batches.map(outline)]);
});
