import type { Progress } from '@/domain/progress';
import { Refusal } from '@/domain/refusal';

import { checkFileSize, checkRoomFor, inMegabytes } from '../limits';
import { RELEASED_SHEETS } from '../released-titles';
import { decoded } from '../xml';

import { type Archive, damaged } from './archive';
import { unescapeCellText } from './cells';
import { numberText, type Shown, shownAs } from './numbers';
import { type CellReader, isTextRun, readRows, type SheetRow } from './rows';
import { checkUnpacked, type Walk, walkerOf } from './walk';

/** A sheet's rows that hold something. Numbers have a point, and dates and times are ISO text. */
export interface Sheet {
  name: string;
  rows: SheetRow[];
  /** Only for a sheet of separated text, in which a value can spill into the next cell. */
  separator?: string;
}

type Tab = { name: string; linkId?: string };
type Link = { id?: string; type?: string; path: string };

/** Release 1 spent over 500 bytes on a reading, and a log can hold a million. */
const OWN_UNPACKED_LIMIT = 1024 * 2 ** 20;
const CELLS_PER_READING = 16;
const BYTES_AROUND_TEXT = 16;
const DAYS_FROM_1900_TO_1904 = 1462;

function checkSize({ unpackedSize }: Archive, sheetNames: string[]): void {
  if (!RELEASED_SHEETS.every((name) => sheetNames.includes(name))) checkUnpacked(unpackedSize);
  if (unpackedSize <= OWN_UNPACKED_LIMIT) return;
  throw new Refusal(
    `Unpacked, this workbook is ${inMegabytes(unpackedSize)}, and the limit is ${inMegabytes(OWN_UNPACKED_LIMIT)}.`,
  );
}

async function readTabs(walk: Walk): Promise<{ tabs: Tab[]; epochShift: number }> {
  const tabs: Tab[] = [];
  let epochShift = 0;
  await walk('xl/workbook.xml', {
    open(name, attributes) {
      if (/^(1|true)$/.test(attributes.date1904 ?? '')) epochShift = DAYS_FROM_1900_TO_1904;
      if (name !== 'sheet') return;
      const linkId = Object.entries(attributes).find(([key]) => key.endsWith(':id'))?.[1];
      tabs.push({ name: decoded(attributes.name ?? ''), linkId });
    },
  });
  return { tabs, epochShift };
}

async function readLinks(walk: Walk): Promise<Link[]> {
  const links: Link[] = [];
  await walk('xl/_rels/workbook.xml.rels', {
    open(_name, { Id: id, Type, Target }) {
      if (!Target) return;
      const path = Target.startsWith('/') ? Target.slice(1) : `xl/${Target}`;
      links.push({ id, type: Type?.split('/').at(-1), path });
    },
  });
  return links;
}

async function readStyles(walk: Walk, path: string): Promise<Shown[]> {
  const codes = new Map<string | undefined, string>();
  const styles: Shown[] = [];
  await walk(path, {
    open(name, { numFmtId, formatCode = '' }, parents) {
      const parent = parents.at(-1);
      if (name === 'numfmt' && parent === 'numfmts') codes.set(numFmtId, decoded(formatCode));
      if (parent === 'cellxfs') styles.push(shownAs(Number(numFmtId), codes.get(numFmtId)));
    },
  });
  return styles;
}

const PLAIN_TEXT = /^<si><t(?: xml:space="preserve")?>([^<]*)<\/t>$/;

async function readSharedText(
  walk: Walk,
  path: string,
  add: (text: string) => void,
): Promise<void> {
  let runs = '';
  await walk(
    path,
    {
      close(name, text, parents) {
        if (isTextRun(name, parents)) runs += text;
        if (name !== 'si') return;
        add(runs);
        runs = '';
      },
    },
    {
      name: 'si',
      takes(xml) {
        const plain = PLAIN_TEXT.exec(xml);
        if (plain) add(decoded(plain[1]!));
        return plain !== null;
      },
    },
  );
}

/** Reads the values of an .xlsx file. A formula gives the result that was saved with it. */
export async function readWorkbook(archive: Archive, progress: Progress): Promise<Sheet[]> {
  const walk = walkerOf(archive, progress);
  const { tabs, epochShift } = await readTabs(walk);
  const sheetNames = tabs.map(({ name }) => name);
  checkSize(archive, sheetNames);
  const links = await readLinks(walk);

  let [textBytes, readings] = [0, 0];
  const counted = (text: string): string => {
    checkFileSize((textBytes += text.length + BYTES_AROUND_TEXT), 'The text of this workbook');
    return text;
  };
  // A copy, since a slice of the XML would keep all of that in memory.
  const kept = (text: string): string => counted(` ${unescapeCellText(text)}`.slice(1));

  const pathOf = (type: string): string | undefined => links.find((l) => l.type === type)?.path;
  const [stylesPath, sharedPath] = [pathOf('styles'), pathOf('sharedStrings')];
  const styles = stylesPath ? await readStyles(walk, stylesPath) : [];
  const shared: string[] = [];
  if (sharedPath) await readSharedText(walk, sharedPath, (text) => shared.push(kept(text)));

  const reader: CellReader = {
    textOf(value, type = 'n', style = '0') {
      if (type === 'n') return counted(numberText(+value, styles[+style] ?? 'number', epochShift));
      if (type === 'b') return value === '1' ? 'TRUE' : 'FALSE';
      const text = type === 's' ? shared[+value] : kept(value);
      if (text === undefined) throw damaged();
      return text;
    },
    keep({ cells }) {
      readings += Math.max(1, cells.length / CELLS_PER_READING);
      checkRoomFor({ readings });
    },
  };

  const sheets: Sheet[] = [];
  for (const { name, linkId } of tabs) {
    const link = links.find(({ id, type }) => id === linkId && type === 'worksheet');
    if (link) sheets.push({ name, rows: await readRows(walk, link.path, reader) });
  }
  return sheets;
}
