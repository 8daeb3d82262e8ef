import type { Env } from '@/domain/batch';
import type { Settings } from '@/domain/settings';
import { dayOf } from '@/domain/time';
import type { Upgrade } from '@/formats/backup/versions';

import { type Disk, SET_ASIDE } from './sql';

/** All that the store is handed from outside. */
export interface Setup {
  disk: Disk;
  env: Env;
  /** What a new log starts with. */
  firstSettings: Settings;
  upgrades: readonly Upgrade[];
}

export const LOG_FILE = 'log.db';

/** Sets a file aside under a name that says when, for `makeNew` to take its place. */
export async function replaceFile(
  { disk, env }: Setup,
  name: string,
  makeNew: () => Promise<void>,
): Promise<void> {
  const newName = `${SET_ASIDE}${dayOf(env.now())}-${env.newId()}-${name}`;
  await disk.setAside(name, newName);
  try {
    await makeNew();
  } catch (error) {
    // No screen opens a file that is set aside, so a full disk must not leave it there.
    await disk.putBack?.(name, newName);
    throw error;
  }
}
