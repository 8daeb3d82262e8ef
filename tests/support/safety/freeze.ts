// Writes the database and the backup that every later release must still read. Run it again only
// while their schema version is unreleased.
import { copyFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { DEFAULT_SETTINGS } from '@/domain/settings';
import { SCHEMA_VERSION } from '@/formats/backup/versions';

import { exportedText } from '../backups';
import { removeTestDisks, testLog, testSetup } from '../sqlite';

import { everyField } from './declared';
import { threeBatches } from './full-batch';

async function main() {
  const setup = testSetup({ firstSettings: { ...DEFAULT_SETTINGS, tempUnit: 'F' } });
  const log = await testLog([...threeBatches(), everyField('everyField')], setup);
  const fixture = `tests/fixtures/version-${SCHEMA_VERSION}`;
  writeFileSync(`${fixture}-backup.json`, await exportedText(log));
  await log.close();
  copyFileSync(join(setup.disk.folder, 'log.db'), `${fixture}.db`);
}

main().finally(removeTestDisks);
