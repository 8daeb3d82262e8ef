// Reads any file that the app can restore or import, and writes the app's export to standard output.
import { randomBytes } from 'node:crypto';
import { readFile, stat } from 'node:fs/promises';
import { basename, resolve } from 'node:path';
import { parseArgs } from 'node:util';

import type { Batch, Env } from '@/domain/batch';
import { displayFor } from '@/domain/display';
import { idMaker } from '@/domain/ids';
import { NO_PROGRESS } from '@/domain/progress';
import { messageOf, Refusal } from '@/domain/refusal';
import { DEFAULT_SETTINGS, type Settings } from '@/domain/settings';
import { dayOf, momentAt } from '@/domain/time';
import { readBackupFile } from '@/formats/backup/read';
import { writeBackup } from '@/formats/backup/write';
import { brewSheets } from '@/formats/brew-sheet';
import { writeCsv } from '@/formats/csv';
import { NO_BATCHES } from '@/formats/importers/match';
import { NO_CHOICES, openFile, readSource } from '@/formats/importers/open';
import { planImport } from '@/formats/importers/plan';
import { IsBackup, nothingFound } from '@/formats/importers/refusals';
import { type Choices, type Findings, type Question, TOPICS } from '@/formats/importers/types';
import { writeWorkbook } from '@/formats/workbook/log-sheets';

type Contents = { batches: Batch[]; settings?: Partial<Settings> };

const USAGE = `Usage: npm run -s convert -- FILE --to json|csv|html|xlsx [options]
${Object.entries(TOPICS)
  .map(([topic, values]) => `  --${topic} ${values.join('|')}`)
  .join('\n')}
  --column "TITLE=FIELD"   reads a column into a field, such as "Nom=name"; may be repeated
  --doubtful               takes doubtful gravities as readings`;

const env: Env = { now: () => momentAt(Date.now()), newId: idMaker(randomBytes) };
const today = dayOf(env.now());
const warn = (text: string): void => console.error(text);

const WRITERS: Record<string, (log: Contents) => Promise<string | Uint8Array> | string> = {
  json: (log) => writeBackup({ ...log, exportedAt: env.now() }),
  csv: ({ batches }) => writeCsv(batches, NO_PROGRESS),
  xlsx: ({ batches }) => writeWorkbook(batches, today, NO_PROGRESS),
  html: ({ batches, settings }) => {
    const locale = { tag: 'en-GB', decimalMark: '.' };
    return brewSheets(batches, displayFor({ ...DEFAULT_SETTINGS, ...settings }, locale), today);
  },
};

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
  { drafts, columns, questions, problems }: Findings,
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
  for (const { place, reason } of problems) warn(`${place}: ${reason}`);
  if (drafts.length === 0)
    throw new Refusal(nothingFound(columns, 'Map them with --column "TITLE=FIELD".'));
}

async function convert(): Promise<string | Uint8Array> {
  const { path, to, answers, columns, doubtful } = readArguments();
  const file = { name: basename(path), size: (await stat(path)).size, bytes: () => readFile(path) };
  const write = WRITERS[to]!;
  const source = await openFile(file, NO_PROGRESS).catch((error: unknown) => {
    if (!(error instanceof IsBackup)) throw error;
  });
  if (!source) return write(await readBackupFile(file));

  const read = (choices: Choices) => readSource(source, choices, today, NO_PROGRESS);
  const fields = columns.length > 0 ? fieldsChosen(columns, await read(NO_CHOICES)) : {};
  const findings = await read({ fields, answers });
  review(findings, answers);
  for (const { name, doubts } of doubtful ? [] : findings.drafts) {
    for (const { reading, reason } of doubts) {
      const value = `${reading.role.toUpperCase()} ${reading.sg.toFixed(3)}`;
      warn(`“${name}”: ${value} is doubtful. ${reason}. It is in the notes; --doubtful takes it.`);
    }
  }
  const options = { isTicked: () => doubtful };
  const plan = await planImport(findings.drafts, NO_BATCHES, options, env, NO_PROGRESS);
  return write({ batches: plan.map(({ batch }) => batch) });
}

// A reader that has seen enough, such as `head`, closes the pipe.
process.stdout.on('error', (error: NodeJS.ErrnoException) => {
  if (error.code !== 'EPIPE') throw error;
});

convert().then(
  (output) => process.stdout.write(output),
  (error: unknown) => {
    warn(messageOf(error));
    process.exitCode = 1;
  },
);
