import { strToU8, zipSync } from 'fflate';

import { figuresOf } from '@/domain/figures';
import { ledgerOf } from '@/domain/ledger';
import { NO_PROGRESS } from '@/domain/progress';
import { placesOf } from '@/formats/importers/inquiry';
import { openFile, readSource } from '@/formats/importers/open';
import { changedBy, planImport } from '@/formats/importers/plan';
import { fileHolding } from '@/formats/incoming-file';

import { testEnv } from '../batches';

export const TODAY = '2026-03-20';

function fileOf(content, name = 'cellar.dat') {
  const bytes = typeof content === 'string' ? strToU8(content) : content;
  return fileHolding(bytes, name);
}

const knownIn = (log) => ({
  index: log.map((batch) => ({
    ...batch,
    brewDate: figuresOf(batch).brewDate,
    sources: (batch.origins ?? []).map(({ source }) => source),
  })),
  read: async (ids) => log.filter(({ id }) => ids.includes(id)),
});

const inWords = (problem) => `${placesOf(problem)}: ${problem.reason}`;

/** Runs a file through the whole importer, against a log that holds `log`. */
export async function imported(
  content,
  { fields = {}, answers = {}, tick = false, into, log = [], known = knownIn(log), name } = {},
) {
  const source = await openFile(fileOf(content, name), NO_PROGRESS);
  const findings = await readSource(source, { fields, answers }, TODAY, NO_PROGRESS);
  const options = { isTicked: () => tick, destinationOf: () => into };
  const plan = await planImport(findings.drafts, known, options, testEnv(), NO_PROGRESS);
  return {
    ...findings,
    plan,
    batches: plan.map(({ batch }) => batch),
    open: findings.questions.filter(({ answer }) => !answer).map(({ topic }) => topic),
    log: [...new Map([...log, ...changedBy(plan)].map((batch) => [batch.id, batch])).values()],
    said: findings.problems.map(inWords),
    remarked: findings.remarks.map(inWords),
  };
}

/** "Pale 2024-02-09 og 1.05 fg 1.01": the name, the brew date and the ledger. */
export function brief(batch) {
  const readings = ledgerOf(batch).map(({ role, sg }) => (role === 'none' ? sg : `${role} ${sg}`));
  return [batch.name, figuresOf(batch).brewDate ?? 'undated', ...readings].join(' ');
}

const recipe = (fields) =>
  `<RECIPE>${Object.entries(fields)
    .map(([tag, text]) => `<${tag}>${text}</${tag}>`)
    .join('\n')}</RECIPE>`;

export const beerXml = (...recipes) =>
  `<?xml version="1.0" encoding="ISO-8859-1"?>\n<RECIPES>${recipes.map(recipe).join('')}</RECIPES>`;

/** A workbook as other programs write one. `sheets` maps a name to its rows' XML. */
export function foreignWorkbook(
  sheets,
  { shared = '', styles = '', properties = '', merges = [] } = {},
) {
  const names = Object.keys(sheets);
  const link = (id, type, target) =>
    `<Relationship Id="${id}" Type="r/${type}" Target="${target}"/>`;
  const parts = {
    'xl/workbook.xml': `<x:workbook>${properties}<x:sheets>${names.map((name, at) => `<x:sheet name="${name}" r:id="s${at}"/>`).join('')}</x:sheets></x:workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships>${names.map((_name, at) => link(`s${at}`, 'worksheet', `/xl/tab${at}.xml`)).join('')}${link('t', 'sharedStrings', 'text.xml')}${link('u', 'styles', 'looks.xml')}</Relationships>`,
    'xl/text.xml': `<sst>${shared}</sst>`,
    'xl/looks.xml': `<styleSheet>${styles}</styleSheet>`,
    ...Object.fromEntries(
      names.map((name, at) => [
        `xl/tab${at}.xml`,
        `<worksheet><sheetData>${sheets[name]}</sheetData><mergeCells>${merges.map((range) => `<mergeCell ref="${range}"/>`).join('')}</mergeCells></worksheet>`,
      ]),
    ),
  };
  return zipSync(
    Object.fromEntries(Object.entries(parts).map(([path, xml]) => [path, strToU8(xml)])),
    { mtime: '2024-01-01' },
  );
}

/** Rows of plain text cells, from lines with commas. */
export const textRows = (...lines) =>
  lines
    .map(
      (line) =>
        `<row>${line
          .split(',')
          .map((cell) => `<c t="str"><v>${cell}</v></c>`)
          .join('')}</row>`,
    )
    .join('');
