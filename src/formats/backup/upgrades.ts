export type Stored = Record<string, unknown>;

/** Takes records from one schema version to the next, in the database, a snapshot or a backup. */
export interface Upgrade {
  /** The check of the version that it starts from, which tells old damage from a faulty step. */
  accepts(batch: unknown): boolean;
  batch(old: Stored): Stored;
  settings?(old: Stored): Stored;
}

/** The first step starts from version 1. Add to the end, and never change a released step. */
export const UPGRADES: readonly Upgrade[] = [];

export function versionAfter(upgrades: readonly Upgrade[]): number {
  return upgrades.length + 1;
}

export const SCHEMA_VERSION = versionAfter(UPGRADES);

export function stepsFrom(version: number, upgrades: readonly Upgrade[]): Upgrade[] {
  return upgrades.slice(version - 1);
}

export function isRecord(value: unknown): value is Stored {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

function readingIdsOf({ readings }: Stored): unknown[] {
  return Array.isArray(readings) ? readings.map((reading: Stored) => reading.id) : [];
}

/** Throws if a step loses the batch's id or one of its readings. */
export function upgradeBatch(old: Stored, steps: readonly Upgrade[]): Stored {
  const { id, name } = old;
  const before = readingIdsOf(old);
  const upgraded = steps.reduce((batch, step) => step.batch(batch), old);
  const after = new Set(readingIdsOf(upgraded));
  if (upgraded.id !== id || !before.every((readingId) => after.has(readingId))) {
    throw new Error(`The upgrade would have lost part of "${String(name)}".`);
  }
  return upgraded;
}

export function upgradeSettings(old: Stored, steps: readonly Upgrade[]): Stored {
  return steps.reduce((settings, step) => step.settings?.(settings) ?? settings, old);
}
