import type { Batch } from '@/domain/batch';
import { NO_PROGRESS } from '@/domain/progress';
import { summaryOf } from '@/domain/summary';
import { dayOf } from '@/domain/time';
import { readBackupFile } from '@/formats/backup/read';
import { backupPieces } from '@/formats/backup/write';
import { csvWriter } from '@/formats/csv';
import { NO_CHOICES, openFile, readSource } from '@/formats/importers/open';
import { changedBy, type Planned, planImport, tallyOf } from '@/formats/importers/plan';
import type { Findings } from '@/formats/importers/types';
import { fileHolding, type IncomingFile } from '@/formats/incoming-file';
import { joined, type LogWriter } from '@/formats/pieces';
import { workbookWriter } from '@/formats/workbook/log-writer';

import { report } from './report';
import { envAt, NOW, nthDisplay, TODAY } from './setting';

// Late enough that no file's dates are in the future.
const IMPORTED_AT = '2036-01-15T12:00:00+01:00';

/** Reads a file as the preview would, with the first answer to whatever it has to ask. */
async function findingsIn(file: IncomingFile): Promise<Findings> {
  const source = await openFile(file, NO_PROGRESS);
  const read = (choices = NO_CHOICES) =>
    readSource(source, choices, dayOf(IMPORTED_AT), NO_PROGRESS);
  const findings = await read();
  const open = findings.questions.filter(({ answer }) => !answer);
  if (open.length === 0) return findings;
  const answers = Object.fromEntries(open.map(({ topic, options }) => [topic, options[0]!.value]));
  return { ...(await read({ ...NO_CHOICES, answers })), questions: findings.questions };
}

async function planned(file: IncomingFile, log: Batch[]): Promise<Planned[]> {
  const known = {
    index: log.map((batch) => ({
      id: batch.id,
      name: batch.name,
      brewDate: summaryOf(batch).figures.brewDate,
      sources: (batch.origins ?? []).map(({ source }) => source),
    })),
    read: async (ids: string[]) => log.filter(({ id }) => ids.includes(id)),
  };
  const findings = await findingsIn(file);
  await report(`${file.name}: found`, () => findings);
  return planImport(
    findings.drafts,
    known,
    { isTicked: () => true },
    envAt(IMPORTED_AT),
    NO_PROGRESS,
  );
}

/** Restores a file, and imports it: into an empty log, and again into `log` or what that gave. */
export async function probeFile(name: string, bytes: Uint8Array, log?: Batch[]): Promise<Batch[]> {
  const file = fileHolding(bytes, name);
  const backup = await report(`${name}: restored`, () => readBackupFile(file));
  if (backup) return Array.from(backup.batches);

  const plan = await report(`${name}: imported`, () => planned(file, []));
  if (!plan) return [];
  await report(`${name}: counted`, () => tallyOf(plan));
  await report(`${name}: imported again`, () => planned(file, log ?? changedBy(plan)));
  return changedBy(plan);
}

/** Writes a log in each format, and reads each back against `other`. */
export async function probeExports(name: string, log: Batch[], other: Batch[]): Promise<void> {
  const { settings } = nthDisplay(1);
  const written = (writer: LogWriter): Uint8Array[] => {
    log.forEach((batch) => writer.add(batch));
    return writer.finish();
  };
  const writers = {
    csv: () => written(csvWriter()),
    xlsx: () => written(workbookWriter(TODAY, settings)),
    json: () => backupPieces({ exportedAt: NOW, settings, batches: log }),
  };
  for (const [extension, write] of Object.entries(writers)) {
    const bytes = await report(`${name} as ${extension}: written`, () => joined(write()));
    if (bytes) await probeFile(`${name} as ${extension}`, bytes, other);
  }
}
