import type { Batch } from '@/domain/batch';
import { NO_PROGRESS, partOf, type Progress } from '@/domain/progress';
import { Refusal } from '@/domain/refusal';
import { settingsSchema } from '@/domain/schema';
import { DEFAULT_SETTINGS, type Settings } from '@/domain/settings';
import { isMoment, type Moment } from '@/domain/time';

import { checkFileSize } from '../limits';

import { describeFault, faultIn, IdRegister, schemaFault, shown } from './faults';
import { noteSource } from './json';
import { outlineOf } from './outline';
import {
  isRecord,
  stepsFrom,
  type Stored,
  type Upgrade,
  upgradeBatch,
  UPGRADES,
  upgradeSettings,
  versionAfter,
} from './upgrades';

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

function versionOf({ schemaVersion: version, batches }: Stored, newest: number): number {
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

function exportedAtOf({ exportedAt = null }: Stored): Moment | null {
  if (exportedAt === null || (typeof exportedAt === 'string' && isMoment(exportedAt))) {
    return exportedAt;
  }
  throw new Refusal(
    `exportedAt: must be a time such as 2026-03-02T20:40:00+01:00, is ${shown(exportedAt)}`,
  );
}

function settingsOf(envelope: Stored, steps: Upgrade[]): Partial<Settings> {
  const given = envelope.settings ?? {};
  if (!isRecord(given)) throw new Refusal(`settings: must be an object, is ${shown(given)}`);
  const known = Object.entries(upgradeSettings(given, steps)).filter(
    ([key, value]) => value != null && Object.hasOwn(DEFAULT_SETTINGS, key),
  );
  const settings = Object.fromEntries(known);
  const fault = schemaFault(settingsSchema, { ...DEFAULT_SETTINGS, ...settings });
  if (fault) throw new Refusal(describeFault(fault, 'settings'));
  return settings;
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
  const envelope = parsed(outline.envelope, 'outside the batches') as Stored;
  const steps = stepsFrom(versionOf(envelope, versionAfter(upgrades)), upgrades);
  const exportedAt = exportedAtOf(envelope);
  const settings = settingsOf(envelope, steps);
  if (!Array.isArray(envelope.batches)) {
    throw new Refusal(`batches: must be a list, is ${shown(envelope.batches)}`);
  }

  const all: Batch[] = [];
  const ids = new IdRegister();
  const take = (given: unknown, source?: string): void => {
    const batch = steps[0]?.accepts(given) ? upgradeBatch(given as Stored, steps) : given;
    const fault = faultIn(batch, ids);
    if (fault) throw new Refusal(describeFault(fault, `batches[${all.length}]`, batch));
    all.push(batch as Batch);
    if (source && batch === given) noteSource(batch as Batch, source);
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

function textOf(bytes: Uint8Array): string {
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
  return readBackup(textOf(await file.bytes()), progress);
}
