import { strFromU8 } from 'fflate';

import { partOf, type Progress } from '@/domain/progress';
import { Refusal } from '@/domain/refusal';
import type { Day } from '@/domain/time';

import { outlineOf } from '../backup/outline';
import { checkFileSize } from '../limits';
import { openArchive } from '../workbook/archive';
import { readWorkbook } from '../workbook/read';

import { openBeerXml } from './beerxml';
import { openBrewfather } from './brewfather';
import { tidied, withinLimits } from './draft';
import { Inquiry } from './inquiry';
import { IsBackup, notUtf8, seemsToBe, WHAT_WE_READ } from './refusals';
import { openTables } from './table';
import { readDelimited } from './table/delimited';
import type { Choices, Findings, Source } from './types';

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

function decoded(bytes: Uint8Array, kind: 'table' | 'json'): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw notUtf8(kind);
  }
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
  const sheets = (await readWorkbook(archive, partOf(progress, 0, 0.9))).filter(
    ({ rows }) => rows.length > 0,
  );
  if (sheets.length === 0) throw new Refusal('This workbook is empty.');
  // "Sheet1" is no name for a batch.
  const isUntitled = /^(sheet|tabelle|blad|data|readings|log) ?\d*$/i;
  const [only] = sheets;
  if (only && sheets.length === 1 && isUntitled.test(only.name)) only.name = name;
  return openTables(sheets, partOf(progress, 0.9, 1));
}

async function openJson(bytes: Uint8Array, progress: Progress): Promise<Source> {
  const text = decoded(bytes, 'json');
  if (/^\s*\{/.test(text) && /"schemaVersion"\s*:/.test(text) && /"batches"\s*:/.test(text)) {
    throw new IsBackup();
  }
  // Refuses what is cut off or nested too deep, before it is parsed.
  await outlineOf(text, progress);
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
  throw text.includes('"beerjson"')
    ? seemsToBe('BeerJSON', EXPORT_BEERXML)
    : seemsToBe('JSON, but not a batch from Brewfather');
}

/** Tells what a file is by its content, and parses it. Throws a `Refusal` for anything else. */
export async function openFile(
  file: { name: string; size: number; bytes(): Promise<Uint8Array> },
  progress: Progress,
): Promise<Source> {
  checkFileSize(file.size);
  const bytes = await file.bytes();
  const name = tidied(file.name.replace(/\.\w{1,5}$/, ''));
  const head = strFromU8(bytes.subarray(0, SNIFF_BYTES), true);
  if (head.startsWith('PK\x03\x04')) return openZip(bytes, name, progress);

  const start = head.replace(/^\xEF\xBB\xBF/, '').trimStart();
  const isXml = /^<[?!a-z]/i.test(start);
  const other = SIGNATURES.find(
    ([pattern]) => (isXml || pattern.source[0] === '^') && pattern.test(start),
  );
  if (other) throw seemsToBe(other[1], other[2]);
  if (/^(\xFF\xFE|\xFE\xFF|(.\0){4}|(\0.){4})/s.test(head))
    throw notUtf8(/^.{0,3}</s.test(head) ? 'xml' : 'table');
  if (isXml) return openBeerXml(bytes, progress);
  if (/^(\{\s*["}]|\[\s*[[{"\]\d]|\/\/.*\s*\{)/.test(start)) return openJson(bytes, progress);
  if (/[\0-\x08]{2}/.test(head)) throw seemsToBe('a file of data that is not text');

  const { rows, separator } = await readDelimited(
    decoded(bytes, 'table'),
    partOf(progress, 0, 0.5),
  );
  if (rows.length === 0) throw new Refusal(`This file is empty. ${WHAT_WE_READ}`);
  if (!rows.some(({ cells }) => cells.length > 1)) throw seemsToBe('plain text, with no columns');
  return openTables([{ name, rows, separator }], partOf(progress, 0.5, 1));
}

/** Reads an opened file with the brewer's choices. It writes nothing. */
export async function readSource(
  source: Source,
  choices: Choices,
  today: Day,
  progress: Progress,
): Promise<Findings> {
  const inquiry = new Inquiry(choices, today);
  const drafts = (await source.read(inquiry, progress)).map((draft) =>
    withinLimits(draft, inquiry),
  );
  drafts.forEach(({ doubts }, at) => doubts.forEach((doubt) => (doubt.key += ` ${at}`)));
  const { columns, questions, problems } = inquiry;
  return { drafts, columns, questions, problems };
}
