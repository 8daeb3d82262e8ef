import type { Env } from '@/domain/batch';
import type { Settings } from '@/domain/settings';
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

/** Moves a file out of the way under a name that says when. */
export function setAside({ disk, env }: Setup, name: string): Promise<void> {
  return disk.setAside(name, `${SET_ASIDE}${env.now().slice(0, 10)}-${env.newId()}-${name}`);
}
