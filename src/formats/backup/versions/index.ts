import type { Fields } from '@/domain/records/kind';

import { isVersion1, withStrangersAside } from './version-1';

/** Takes records from one data version to the next, in the database, a snapshot or a backup. */
export interface Upgrade {
  /** The whole check of the version that it starts from, which tells old damage from a faulty step. */
  accepts(batch: unknown): boolean;
  /** Adds to a batch. A version whose new fields are all optional needs none. */
  batch?(old: Fields): Fields;
  /** For a batch with a field of somebody else's under a name that the new version takes. */
  makeRoom?(old: Fields): Fields;
  settings?(old: Fields): Fields;
}

/** The first step starts from version 1. Add to the end, and never change a released step. */
export const UPGRADES: readonly Upgrade[] = [
  // Wrapped, so that the frozen check is not built until a batch needs it.
  { accepts: (batch) => isVersion1(batch), makeRoom: (old) => withStrangersAside(old) },
];

export function versionAfter(upgrades: readonly Upgrade[]): number {
  return upgrades.length + 1;
}

export const SCHEMA_VERSION = versionAfter(UPGRADES);

export function stepsFrom(version: number, upgrades: readonly Upgrade[]): Upgrade[] {
  return upgrades.slice(version - 1);
}

export function upgradeSettings(old: Fields, steps: readonly Upgrade[]): Fields {
  return steps.reduce((settings, step) => step.settings?.(settings) ?? settings, old);
}
