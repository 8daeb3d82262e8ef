// The fixed XML around a workbook's cells, as ECMA-376 lays it down.

const DECLARATION = '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>\n';
const SCHEMAS = 'http://schemas.openxmlformats.org';
const MAIN = `${SCHEMAS}/spreadsheetml/2006/main`;
const RELATIONSHIPS = `${SCHEMAS}/officeDocument/2006/relationships`;
const SPREADSHEET = 'application/vnd.openxmlformats-officedocument.spreadsheetml';

export const WORKBOOK_MIME_TYPE = `${SPREADSHEET}.sheet`;

const cellFormat = (numberFormat: number, font = 0): string =>
  `<xf numFmtId="${numberFormat}" fontId="${font}" fillId="0" borderId="0" xfId="0" applyNumberFormat="1" applyFont="1"/>`;

const CELL_FORMATS = {
  number: cellFormat(0),
  heading: cellFormat(49, 1),
  text: cellFormat(49),
  gravity: cellFormat(164),
  tenths: cellFormat(165),
  day: cellFormat(166),
  clock: cellFormat(167),
  hundredths: cellFormat(2),
};

export type CellStyle = keyof typeof CELL_FORMATS;
export const CELL_STYLES = Object.keys(CELL_FORMATS) as CellStyle[];

const STYLES = `<styleSheet xmlns="${MAIN}">
<numFmts count="4"><numFmt numFmtId="164" formatCode="0.000"/><numFmt numFmtId="165" formatCode="0.0"/><numFmt numFmtId="166" formatCode="yyyy\\-mm\\-dd"/><numFmt numFmtId="167" formatCode="yyyy\\-mm\\-dd\\ hh:mm"/></numFmts>
<fonts count="2"><font><sz val="11"/><name val="Calibri"/></font><font><b/><sz val="11"/><name val="Calibri"/></font></fonts>
<fills count="2"><fill><patternFill patternType="none"/></fill><fill><patternFill patternType="gray125"/></fill></fills>
<borders count="1"><border><left/><right/><top/><bottom/><diagonal/></border></borders>
<cellStyleXfs count="1"><xf numFmtId="0" fontId="0" fillId="0" borderId="0"/></cellStyleXfs>
<cellXfs count="${CELL_STYLES.length}">${Object.values(CELL_FORMATS).join('')}</cellXfs>
<cellStyles count="1"><cellStyle name="Normal" xfId="0" builtinId="0"/></cellStyles>
</styleSheet>`;

function relationships(links: { type: string; target: string }[]): string {
  const each = links.map(
    ({ type, target }, index) =>
      `<Relationship Id="rId${index + 1}" Type="${RELATIONSHIPS}/${type}" Target="${target}"/>`,
  );
  return `<Relationships xmlns="${SCHEMAS}/package/2006/relationships">${each.join('')}</Relationships>`;
}

/** The path of a sheet inside the `xl` folder. */
export const sheetPath = (index: number): string => `worksheets/sheet${index + 1}.xml`;

export const SHARED_TEXT = {
  path: 'sharedStrings.xml',
  start: `${DECLARATION}<sst xmlns="${MAIN}">`,
  end: '</sst>',
};

/** Every part but the sheets and their text, by path. */
export function fixedParts(sheetNames: string[]): [path: string, xml: string][] {
  const links = [
    ...sheetNames.map((_name, index) => ({ type: 'worksheet', target: sheetPath(index) })),
    { type: 'styles', target: 'styles.xml' },
    { type: 'sharedStrings', target: SHARED_TEXT.path },
  ];
  const types = [...links, { type: 'sheet.main', target: 'workbook.xml' }].map(
    ({ type, target }) =>
      `<Override PartName="/xl/${target}" ContentType="${SPREADSHEET}.${type}+xml"/>`,
  );
  const sheets = sheetNames.map(
    (name, index) => `<sheet name="${name}" sheetId="${index + 1}" r:id="rId${index + 1}"/>`,
  );
  return Object.entries({
    '[Content_Types].xml': `<Types xmlns="${SCHEMAS}/package/2006/content-types"><Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/><Default Extension="xml" ContentType="application/xml"/>${types.join('')}</Types>`,
    '_rels/.rels': relationships([{ type: 'officeDocument', target: 'xl/workbook.xml' }]),
    'xl/workbook.xml': `<workbook xmlns="${MAIN}" xmlns:r="${RELATIONSHIPS}"><bookViews><workbookView/></bookViews><sheets>${sheets.join('')}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': relationships(links),
    'xl/styles.xml': STYLES,
  }).map(([path, xml]) => [path, DECLARATION + xml]);
}

/** Opens a sheet whose first row and column stay in view. */
export function sheetStart(widths: number[]): string {
  const columns = widths.map(
    (width, index) =>
      `<col min="${index + 1}" max="${index + 1}" width="${width}" customWidth="1"/>`,
  );
  return `${DECLARATION}<worksheet xmlns="${MAIN}"><sheetViews><sheetView workbookViewId="0"><pane xSplit="1" ySplit="1" topLeftCell="B2" activePane="bottomRight" state="frozen"/></sheetView></sheetViews><cols>${columns.join('')}</cols><sheetData>`;
}

export const SHEET_END = '</sheetData></worksheet>';
