import type { Batch } from '@/domain/batch';
import { describeFault, shown } from '@/domain/checks/fault';
import { IdRegister } from '@/domain/checks/id-register';
import { NO_PROGRESS, partOf, type Progress } from '@/domain/progress';
import { type Fields, isObject } from '@/domain/records/kind';
import { Refusal } from '@/domain/refusal';
import { type Settings, sortSettings } from '@/domain/settings';
import { isMoment, type Moment } from '@/domain/time';

import { checkFileSize } from '../limits';

import { noteSource } from './json';
import { outlineOf } from './outline';
import { stepsFrom, type Upgrade, UPGRADES, upgradeSettings, versionAfter } from './versions';
import { upgraded } from './versions/upgrade';

/** A backup that has passed every check, in the current schema. */
export interface Backup {
  exportedAt: Moment | null;
  /** Only those that the file gives. */
  settings: Partial<Settings>;
  batches: Batch[];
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
export async function readBackup(
  text: string,
  progress: Progress = NO_PROGRESS,
  upgrades: readonly Upgrade[] = UPGRADES,
): Promise<Backup> {
  const json = text.trim();
  if (json === '') throw new Refusal('This file is empty.');
  if (!json.startsWith('{')) throw new Refusal(NOT_A_BACKUP);
  const outline = await outlineOf(json, partOf(progress, 0, 0.2));
  const envelope = parsed(outline.envelope, 'outside the batches') as Fields;
  const steps = stepsFrom(versionOf(envelope, versionAfter(upgrades)), upgrades);
  const exportedAt = exportedAtOf(envelope);
  const settings = settingsOf(envelope, steps);
  if (!Array.isArray(envelope.batches)) {
    throw new Refusal(`batches: must be a list, is ${shown(envelope.batches)}`);
  }

  const all: Batch[] = [];
  const ids = new IdRegister();
  const take = (given: unknown, source?: string): void => {
    const { batch, fault } = upgraded(given, steps, ids);
    if (fault) throw new Refusal(describeFault(fault, `batches[${all.length}]`, given));
    all.push(batch);
    if (source && batch === given) noteSource(batch, source);
  };
  for (const given of envelope.batches) take(given);
  for (let index = 0; index < outline.batchCount; index++) {
    const source = outline.batchText(index);
    take(parsed(source, `at batches[${index}]`), source);
    await progress(0.2 + (0.8 * (index + 1)) / outline.batchCount);
  }

  const batches = all.filter(({ deletedAt }) => !deletedAt);
  return { exportedAt, settings, batches, deletedCount: all.length - batches.length };
}

function decoded(bytes: Uint8Array): string {
  try {
    // Streaming holds back a character that is cut in two, so that the file is called incomplete.
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes, { stream: true });
  } catch {
    throw new Refusal(`${NOT_A_BACKUP} If you edited it, save it as UTF-8.`);
  }
}

/** Reads a chosen file. One that is too large is refused before its bytes are read. */
export async function readBackupFile(
  file: { size: number; bytes(): Promise<Uint8Array> },
  progress: Progress = NO_PROGRESS,
): Promise<Backup> {
  checkFileSize(file.size);
  return readBackup(decoded(await file.bytes()), progress);
}
