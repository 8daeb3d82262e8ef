import type { Batch } from '@/domain/batch';
import { describeFault, shown } from '@/domain/checks/fault';
import { IdRegister } from '@/domain/checks/id-register';
import { NO_PROGRESS, partOf, type Progress } from '@/domain/progress';
import { type Fields, isObject } from '@/domain/records/kind';
import { Refusal } from '@/domain/refusal';
import { type Settings, sortSettings } from '@/domain/settings';
import { isMoment, type Moment } from '@/domain/time';

import { type IncomingFile, readText } from '../incoming-file';
import { checkFileSize } from '../limits';

import { noteSource } from './json';
import { incomplete, type Outline, Scan } from './outline';
import { stepsFrom, type Upgrade, UPGRADES, upgradeSettings, versionAfter } from './versions';
import { upgraded } from './versions/upgrade';

/** Those of a very large log are parsed as they are walked, so walk them without keeping them. */
export type Batches = Iterable<Batch> & { length: number };

/** A backup that has passed every check, in the current schema. */
export interface Backup {
  exportedAt: Moment | null;
  /** Only those that the file gives. */
  settings: Partial<Settings>;
  batches: Batches;
  readingCount: number;
  /** How many batches were left out because the file marks them as deleted. */
  deletedCount: number;
}

const NOT_A_BACKUP = 'This is not a Batch Log backup. Choose a .json file that Export made.';

function parsed(json: string, where: string): unknown {
  try {
    return JSON.parse(json);
  } catch {
    throw new Refusal(`This backup is damaged: its JSON is not valid ${where}.`);
  }
}

function versionOf({ schemaVersion: version, batches }: Fields, newest: number): number {
  if (version === undefined && batches === undefined) throw new Refusal(NOT_A_BACKUP);
  if (typeof version !== 'number' || !Number.isInteger(version) || version < 1) {
    throw new Refusal(`schemaVersion: must be a whole number from 1, is ${shown(version)}`);
  }
  if (version > newest) {
    throw new Refusal(
      `schemaVersion: is ${version}, and this app reads up to ${newest}. ` +
        'The backup is from a newer Batch Log, so update the app first.',
    );
  }
  return version;
}

function exportedAtOf({ exportedAt = null }: Fields): Moment | null {
  if (exportedAt === null || (typeof exportedAt === 'string' && isMoment(exportedAt))) {
    return exportedAt;
  }
  throw new Refusal(
    `exportedAt: must be a time such as 2026-03-02T20:40:00+01:00, is ${shown(exportedAt)}`,
  );
}

function settingsOf(envelope: Fields, steps: Upgrade[]): Partial<Settings> {
  const given = envelope.settings ?? {};
  if (!isObject(given)) throw new Refusal(`settings: must be an object, is ${shown(given)}`);
  const { good, bad } = sortSettings(upgradeSettings(given, steps));
  if (!bad[0]) return good;
  throw new Refusal(
    `settings.${bad[0].key}: must be ${bad[0].expected}, is ${shown(bad[0].value)}`,
  );
}

/** Checks the version, then every field, and throws a `Refusal` that names the first bad one. */
export async function backupIn(
  outline: Outline,
  progress: Progress,
  upgrades: readonly Upgrade[] = UPGRADES,
): Promise<Backup> {
  if (outline.envelope === '') throw new Refusal('This file is empty.');
  const envelope = parsed(outline.envelope, 'outside the batches') as Fields;
  const steps = stepsFrom(versionOf(envelope, versionAfter(upgrades)), upgrades);
  const exportedAt = exportedAtOf(envelope);
  const settings = settingsOf(envelope, steps);
  if (!Array.isArray(envelope.batches)) {
    throw new Refusal(`batches: must be a list, is ${shown(envelope.batches)}`);
  }

  const shelf = outline.batches;
  // The scan does not see batches whose key is spelt with escapes.
  for (const given of envelope.batches) shelf.add(JSON.stringify(given));

  const batchAt = (index: number, ids?: IdRegister): Batch => {
    const source = shelf.at(index);
    const given = parsed(source, `at batches[${index}]`);
    const { batch, fault } = upgraded(given, steps, ids);
    if (fault) throw new Refusal(describeFault(fault, `batches[${index}]`, given));
    if (batch === given) noteSource(batch, source);
    return batch;
  };

  const ids = new IdRegister();
  const live: number[] = [];
  const held: Batch[] = [];
  let readingCount = 0;
  for (let index = 0; index < shelf.length; index++) {
    const batch = batchAt(index, ids);
    if (batch.deletedAt) continue;
    live.push(index);
    readingCount += batch.readings.length;
    if (!shelf.isLarge) held.push(batch);
    await progress((index + 1) / shelf.length);
  }
  function* walk(): Iterator<Batch> {
    for (const index of live) yield batchAt(index);
  }
  const batches = shelf.isLarge ? { length: live.length, [Symbol.iterator]: walk } : held;
  return { exportedAt, settings, batches, readingCount, deletedCount: shelf.length - live.length };
}

/** Reads a chosen file. One that is too large is refused before its bytes are read. */
export async function readBackupFile(
  file: IncomingFile,
  progress: Progress = NO_PROGRESS,
  upgrades: readonly Upgrade[] = UPGRADES,
): Promise<Backup> {
  checkFileSize(file.size);
  const scan = new Scan();
  let hasBegun = false;
  await readText(
    file,
    (text, fraction) => {
      const first = hasBegun ? undefined : text.trimStart()[0];
      if (first && first !== '{') throw new Refusal(NOT_A_BACKUP);
      hasBegun ||= !!first;
      scan.add(text);
      return progress(0.3 * fraction);
    },
    (isCutOff) =>
      isCutOff ? incomplete() : new Refusal(`${NOT_A_BACKUP} If you edited it, save it as UTF-8.`),
  );
  return backupIn(scan.finish(), partOf(progress, 0.3, 1), upgrades);
}
