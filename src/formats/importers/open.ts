import { partOf, type Progress } from '@/domain/progress';
import { Refusal } from '@/domain/refusal';
import type { Day } from '@/domain/time';

import { outlineOf } from '../backup/outline';
import { bytesOf, fileHolding, type IncomingFile, textOf } from '../incoming-file';
import { checkFileSize, inMegabytes } from '../limits';
import { eachPaced } from '../pace';
import { openArchive } from '../workbook/archive';
import { readWorkbook } from '../workbook/read';

import { openBeerXml } from './apps/beerxml';
import { openBrewfather } from './apps/brewfather';
import { readingsAsRows } from './apps/json';
import { tidied } from './draft';
import { Inquiry, type Source } from './inquiry';
import { takeLaterParts } from './own-sheets';
import { IsBackup, notUtf8, seemsToBe, WHAT_WE_READ } from './refusals';
import { review } from './review';
import { openTables } from './table';
import { readDelimited } from './table/delimited';
import type { Choices, Findings } from './types';

type LaterParts = ReturnType<typeof takeLaterParts>;

export const NO_CHOICES: Choices = { fields: {}, answers: {} };

const SAVE_AS_XLSX = 'Save it as .xlsx or CSV first.';
const EXPORT_BEERXML = 'Export it as BeerXML instead.';

/** By how a file starts, one character to a byte. */
const SIGNATURES: [pattern: RegExp, what: string, advice?: string][] = [
  [/^%PDF/, 'a PDF'],
  [/^\xD0\xCF\x11\xE0/, 'an old Office file (.xls or .doc) or one with a password', SAVE_AS_XLSX],
  [/^(\x89PNG|\xFF\xD8\xFF|GIF8|RIFF|....ftyp)/s, 'a picture or a recording'],
  [/^SQLite format/, 'another program’s database', EXPORT_BEERXML],
  [/^\x1F\x8B/, 'a compressed file', 'Unpack it first.'],
  [/^\{\\rtf/, 'a text document'],
  [/^```\w*\s*[[{<]/, 'text that was copied with its code fence', 'Remove the lines of ``` first.'],
  [/<(!doctype html|html)\b/i, 'a web page'],
  [/<F_R_NAME>|<_MOD_>|<_PERMID_>/, 'BeerSmith’s own .bsmx file', EXPORT_BEERXML],
  [/schemas-microsoft-com:office:spreadsheet|<office:document/, 'an XML spreadsheet', SAVE_AS_XLSX],
];
const SNIFF_BYTES = 4096;
/** These take several times their size in memory. */
const APP_FILE_LIMITS = { BeerXML: 100 * 1024 * 1024, JSON: 40 * 1024 * 1024 };
const MARKDOWN_TABLE = /^[ |]*:?--+:? *\|/m;

function checkSizeAs(kind: keyof typeof APP_FILE_LIMITS, { size }: IncomingFile): void {
  if (size <= APP_FILE_LIMITS[kind]) return;
  throw new Refusal(
    `This file is ${inMegabytes(size)}, and the limit for ${kind} is ${inMegabytes(APP_FILE_LIMITS[kind])}. Export fewer batches at a time.`,
  );
}

async function openZip(bytes: Uint8Array, name: string, progress: Progress): Promise<Source> {
  const archive = openArchive(bytes);
  if (archive.has('word/document.xml')) throw seemsToBe('a Word document');
  if (!archive.has('xl/workbook.xml')) {
    const isSpreadsheet = ['content.xml', 'xl/workbook.bin', 'Index/Document.iwa'].some((path) =>
      archive.has(path),
    );
    throw isSpreadsheet
      ? seemsToBe('an OpenDocument, Numbers or .xlsb file', SAVE_AS_XLSX)
      : seemsToBe('a zip archive', 'Unpack it first.');
  }
  const all = await readWorkbook(archive, partOf(progress, 0, 0.9));
  const { sheets, addTo } = takeLaterParts(all.filter(({ rows }) => rows.length > 0));
  if (sheets.length === 0) throw new Refusal('This workbook is empty.');
  // "Sheet1" is no name for a batch.
  const isUntitled = /^(sheet|tabelle|blad|data|readings|log) ?\d*$/i;
  const [only] = sheets;
  if (only && sheets.length === 1 && isUntitled.test(only.name)) only.name = name;
  return withLaterParts(await openTables(sheets, name, partOf(progress, 0.9, 1)), addTo);
}

function withLaterParts({ kind, read }: Source, addTo: LaterParts['addTo']): Source {
  return {
    kind,
    async read(inquiry, progress) {
      const drafts = await read(inquiry, partOf(progress, 0, 0.6));
      await addTo(
        drafts,
        (place, reason) => inquiry.report(place, reason),
        partOf(progress, 0.6, 1),
      );
      return drafts;
    },
  };
}

const isBackup = (text: string): boolean =>
  /^\s*\{/.test(text) && /"schemaVersion"\s*:/.test(text) && /"batches"\s*:/.test(text);

async function openJson(file: IncomingFile, name: string, progress: Progress): Promise<Source> {
  checkSizeAs('JSON', file);
  const text = await textOf(file, partOf(progress, 0, 0.5), () => notUtf8('json'));
  if (isBackup(text)) throw new IsBackup(file);
  // Refuses what is cut off or nested too deep, before it is parsed.
  await outlineOf(text, partOf(progress, 0.5, 0.9));
  let json: unknown;
  try {
    json = JSON.parse(text);
  } catch (error) {
    throw new Refusal(
      `This file starts as JSON, but is not valid JSON (${(error as Error).message}).`,
    );
  }
  const source = openBrewfather(json);
  if (source) return source;
  const rows = readingsAsRows(json);
  if (rows)
    return {
      ...(await openTables([{ name, rows }], name, partOf(progress, 0.9, 1))),
      kind: 'Readings',
    };
  throw text.includes('"beerjson"')
    ? seemsToBe('BeerJSON', EXPORT_BEERXML)
    : seemsToBe('JSON, but neither a batch from Brewfather nor a list of readings');
}

/** Tells what a file is by its content, and parses it. Throws a `Refusal` for anything else. */
export async function openFile(given: IncomingFile, progress: Progress): Promise<Source> {
  checkFileSize(given.size);
  const bytes = await bytesOf(given, () => progress(0));
  const file = fileHolding(bytes, given.name);
  const name = tidied(file.name.replace(/\.\w{1,5}$/, ''));
  const head = String.fromCharCode(...bytes.subarray(0, SNIFF_BYTES));
  if (head.startsWith('PK\x03\x04')) return openZip(bytes, name, progress);

  const start = head.replace(/^\xEF\xBB\xBF/, '').trimStart();
  const isXml =
    /^<(\?xml|recipe)/i.test(start) || (/^<[?!a-z]/i.test(start) && !MARKDOWN_TABLE.test(start));
  const other = SIGNATURES.find(
    ([pattern]) => (isXml || pattern.source[0] === '^') && pattern.test(start),
  );
  if (other) throw seemsToBe(other[1], other[2]);
  if (/^(\xFF\xFE|\xFE\xFF|(.\0){4}|(\0.){4})/s.test(head))
    throw notUtf8(/^.{0,3}</s.test(head) ? 'xml' : 'table');
  if (isXml) {
    checkSizeAs('BeerXML', file);
    return openBeerXml(file, progress);
  }
  if (isBackup(start)) throw new IsBackup(file);
  if (/^(\{\s*["}]|\[\s*[[{"\]\d]|\/\/.*\s*\{)/.test(start)) return openJson(file, name, progress);
  if (/[\0-\x08]{2}/.test(head)) throw seemsToBe('a file of data that is not text');

  const { rows, separator } = await readDelimited(file, partOf(progress, 0, 0.5));
  if (rows.length === 0) throw new Refusal(`This file is empty. ${WHAT_WE_READ}`);
  if (!rows.some(({ cells }) => cells.length > 1)) throw seemsToBe('plain text, with no columns');
  return openTables([{ name, rows, separator }], name, partOf(progress, 0.5, 1));
}

/** Reads an opened file with the brewer's choices. It writes nothing. */
export async function readSource(
  source: Source,
  choices: Choices,
  today: Day,
  progress: Progress,
): Promise<Findings> {
  const inquiry = new Inquiry(choices, today);
  const drafts = await source.read(inquiry, partOf(progress, 0, 0.9));
  await eachPaced(drafts, partOf(progress, 0.9, 1), (draft, at) => {
    review(draft, inquiry);
    for (const doubt of draft.doubts) doubt.key += ` ${at}`;
  });
  return {
    drafts,
    columns: inquiry.columns,
    questions: [...inquiry.questions.values()],
    problems: inquiry.problems.listed,
    remarks: inquiry.remarks.listed,
    leftOut: [...inquiry.leftOut],
  };
}
