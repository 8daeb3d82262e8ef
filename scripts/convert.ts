// Reads any file that the app can restore or import, and writes the app's export to standard output.
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { basename, resolve } from 'node:path';
import { parseArgs } from 'node:util';

import type { Batch, Env } from '@/domain/batch';
import { type Display, displayFor } from '@/domain/display';
import { idMaker } from '@/domain/ids';
import { NO_PROGRESS } from '@/domain/progress';
import { messageOf, Refusal } from '@/domain/refusal';
import { DEFAULT_SETTINGS, type Settings } from '@/domain/settings';
import { dayOf, momentAt } from '@/domain/time';
import { readBackupFile } from '@/formats/backup/read';
import { backupPieces } from '@/formats/backup/write';
import { brewSheetPieces } from '@/formats/brew-sheet';
import { csvWriter } from '@/formats/csv';
import { NO_BATCHES } from '@/formats/importers/again/match';
import { placesOf } from '@/formats/importers/inquiry';
import { NO_CHOICES, openFile, readSource } from '@/formats/importers/open';
import { planImport } from '@/formats/importers/plan';
import { IsBackup, nothingFound } from '@/formats/importers/refusals';
import { type Choices, type Findings, type Question, TOPICS } from '@/formats/importers/types';
import { doubtText } from '@/formats/importers/wording';
import { type IncomingFile, PIECE_BYTES } from '@/formats/incoming-file';
import { hasLabels, labelsFor } from '@/formats/labels';
import type { LogWriter } from '@/formats/pieces';
import { workbookWriter } from '@/formats/workbook/log-writer';

type Contents = { batches: Iterable<Batch>; settings?: Partial<Settings> };
type Output = Iterable<string | Uint8Array>;

const USAGE = `Usage: npm run -s convert -- FILE --to json|csv|html|xlsx|labels [options]
${Object.entries(TOPICS)
  .map(([topic, values]) => `  --${topic} ${values.join('|')}`)
  .join('\n')}
  --column "TITLE=FIELD"   reads a column into a field, such as "Nom=name"; may be repeated
  --doubtful               takes doubtful gravities as readings`;

const LISTED_DOUBTS = 20;

const env: Env = { now: () => momentAt(Date.now()), newId: idMaker(randomBytes) };
const today = dayOf(env.now());
const warn = (text: string): void => console.error(text);

const displayOf = (settings?: Partial<Settings>): Display =>
  displayFor({ ...DEFAULT_SETTINGS, ...settings }, { tag: 'en-GB', decimalMark: '.' });

function written(writer: LogWriter, { batches }: Contents): Output {
  for (const batch of batches) writer.add(batch);
  return writer.finish();
}

const WRITERS: Record<string, (log: Contents) => Output> = {
  json: (log) => backupPieces({ ...log, exportedAt: env.now() }),
  csv: (log) => written(csvWriter(), log),
  xlsx: (log) => written(workbookWriter(today, displayOf(log.settings).settings), log),
  html: ({ batches, settings }) => brewSheetPieces([...batches], displayOf(settings), today),
  labels({ batches, settings }) {
    const packaged = [...batches].filter(hasLabels);
    if (packaged.length > 0) return labelsFor(packaged, displayOf(settings));
    throw new Refusal('No batch in this file is packaged, so there is nothing to label.');
  },
};

async function fileAt(path: string): Promise<IncomingFile> {
  const { size } = await stat(path);
  return {
    name: basename(path),
    size,
    async read(take) {
      const stream = createReadStream(path, { highWaterMark: PIECE_BYTES });
      for await (const piece of stream) await take(piece, stream.bytesRead / size);
    },
  };
}

function readArguments() {
  const text = { type: 'string' } as const;
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      to: text,
      dates: text,
      gravity: text,
      temperature: text,
      volume: text,
      rise: text,
      clock: text,
      column: { ...text, multiple: true, default: [] },
      doubtful: { type: 'boolean', default: false },
    },
  });
  const { to = '', column: columns, doubtful, ...given } = values;
  const [path, ...others] = positionals;
  if (!path || others.length > 0 || !Object.hasOwn(WRITERS, to)) throw new Refusal(USAGE);

  const answers: Choices['answers'] = {};
  for (const [topic, value] of Object.entries(given)) {
    const allowed: readonly string[] = TOPICS[topic as keyof typeof TOPICS];
    const answer = allowed.find((one) => one.toLowerCase() === value.toLowerCase());
    if (!answer) throw new Refusal(`--${topic} takes ${allowed.join(', ')}, not "${value}".`);
    answers[topic] = answer;
  }
  // npm runs scripts in the project's folder, and says here where it was called from.
  return { path: resolve(process.env.INIT_CWD ?? '', path), to, answers, columns, doubtful };
}

function fieldsChosen(flags: string[], { columns }: Findings): Choices['fields'] {
  const chosen = flags.flatMap((flag) => {
    const [, title = '', name] = /^(.*)=(\w+)$/.exec(flag) ?? [];
    const titled = columns.filter((column) => column.title.toLowerCase() === title.toLowerCase());
    if (!titled[0]) throw new Refusal(`--column "${flag}": the file has no such column.`);
    const field = titled[0].options.find((option) => option === name);
    if (!field) throw new Refusal(`--column "${flag}": use ${titled[0].options.join(', ')}.`);
    return titled.map(({ key }) => [key, field]);
  });
  return Object.fromEntries(chosen);
}

const flagsFor = ({ topic, options }: Question): string =>
  options.map(({ value, label }) => `--${topic} ${value} (${label})`).join(' or ');

function review(
  { drafts, columns, questions, problems, remarks, leftOut }: Findings,
  given: Choices['answers'],
): void {
  const open = questions.filter(({ answer }) => !answer);
  if (open.length > 0) {
    throw new Refusal(open.map((one) => `${one.text} Say with ${flagsFor(one)}.`).join('\n'));
  }
  for (const question of questions.filter(({ topic }) => !given[topic])) {
    warn(`${question.text} Taken as ${question.answer}; say with ${flagsFor(question)}.`);
  }
  for (const { title, field } of columns) {
    if (field === 'skip' && drafts.length > 0) warn(`Column “${title}” is left out.`);
  }
  for (const problem of [...problems, ...remarks]) warn(`${placesOf(problem)}: ${problem.reason}`);
  if (leftOut.length > 0) warn(`Left out: ${leftOut.join(', ')}.`);
  if (drafts.length === 0)
    throw new Refusal(nothingFound(columns, 'Map them with --column "TITLE=FIELD".'));
}

async function contentsOf(asked: ReturnType<typeof readArguments>): Promise<Contents> {
  const { path, answers, columns, doubtful } = asked;
  const source = await openFile(await fileAt(path), NO_PROGRESS).catch((error: unknown) => {
    if (error instanceof IsBackup) return error;
    throw error;
  });
  if (source instanceof IsBackup) return readBackupFile(source.file);

  const read = (choices: Choices) => readSource(source, choices, today, NO_PROGRESS);
  const fields = columns.length > 0 ? fieldsChosen(columns, await read(NO_CHOICES)) : {};
  const findings = await read({ fields, answers });
  review(findings, answers);
  const doubts = findings.drafts.flatMap(({ name, doubts: own }) =>
    own.map((doubt) => `“${name}”: ${doubtText(doubt, displayOf())} is doubtful. ${doubt.reason}.`),
  );
  for (const doubt of doubtful ? [] : doubts.slice(0, LISTED_DOUBTS))
    warn(`${doubt} It is in the notes; --doubtful takes it.`);
  if (!doubtful && doubts.length > LISTED_DOUBTS)
    warn(`${doubts.length - LISTED_DOUBTS} more are doubtful.`);
  const options = { isTicked: () => doubtful };
  const plan = await planImport(findings.drafts, NO_BATCHES, options, env, NO_PROGRESS);
  return { batches: plan.map(({ batch }) => batch) };
}

async function convert(): Promise<void> {
  const asked = readArguments();
  for (const piece of WRITERS[asked.to]!(await contentsOf(asked))) {
    if (!process.stdout.write(piece)) await once(process.stdout, 'drain');
  }
}

function fail(error: unknown): void {
  // A reader that has seen enough, such as `head`, closes the pipe.
  if ((error as NodeJS.ErrnoException).code === 'EPIPE') process.exit();
  warn(messageOf(error));
  process.exitCode = 1;
}

process.stdout.on('error', fail);
convert().catch(fail);
