import type { Batch } from '@/domain/batch';
import type { Settings } from '@/domain/settings';
import type { Moment } from '@/domain/time';

import { SCHEMA_VERSION } from './versions';

interface Heading {
  schemaVersion: number;
  exportedAt: Moment;
  settings?: object;
}

/** Joins batches that are already JSON, one to a line, so that the store's rows go out as they are. */
export function backupText(heading: Heading, batches: string[]): string {
  return `${JSON.stringify(heading).slice(0, -1)},"batches":[\n${batches.join(',\n')}\n]}\n`;
}

export function writeBackup(backup: {
  exportedAt: Moment;
  settings?: Partial<Settings>;
  batches: Batch[];
}): string {
  const { exportedAt, settings, batches } = backup;
  return backupText(
    { schemaVersion: SCHEMA_VERSION, exportedAt, settings },
    batches.map((batch) => JSON.stringify(batch)),
  );
}
