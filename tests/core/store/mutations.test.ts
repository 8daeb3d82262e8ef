import { readFileSync } from 'node:fs';

import fc from 'fast-check';

import { Refusal } from '@/domain/refusal';
import { readBackupFile } from '@/formats/backup/read';
import { fileHolding } from '@/formats/incoming-file';
import { openLog } from '@/store/open';

import { backupText, textIn } from '../../support/backups';
import { everyField } from '../../support/safety/declared';
import { testSetup } from '../../support/sqlite';

const frozen = JSON.parse(readFileSync('tests/fixtures/version-1-backup.json', 'utf8'));
const original = backupText({ ...frozen, batches: [everyField('full'), ...frozen.batches] });
const utf8 = (text) => new TextEncoder().encode(text);
const place = fc.noBias(fc.nat(1_000_000));

const tokens = [...original.matchAll(/"(?:[^"\\]|\\.)*"|[\d.]+|null|true|false|[^\s]/g)].map(
  ([token]) => token,
);
const ODD = [
  'null',
  'true',
  '0',
  '-1',
  '1e999',
  '1.0505',
  '""',
  '"__proto__"',
  '"og"',
  '[]',
  '{}',
  '[null]',
  '"2026-02-30"',
  '"0000-01-01"',
  '"9999-12-31T23:59:59-23:59"',
  '"\\ud800"',
  '1e300',
];

const byToken = fc
  .tuple(place, fc.nat(2), fc.oneof(fc.constantFrom(...ODD), fc.constantFrom(...tokens)))
  .map(([at, span, token]) => {
    const mutant = [...tokens];
    mutant.splice(at % tokens.length, ...[[1, token], [1, token], [4]][span]);
    return utf8(mutant.join(''));
  });

const byByte = fc
  .tuple(place, fc.nat(3), fc.array(fc.nat(255), { maxLength: 2 }))
  .map(([at, removed, added]) => {
    const bytes = [...utf8(original)];
    bytes.splice(at % bytes.length, removed, ...added);
    return Uint8Array.from(bytes);
  });

test('10,000 mutations of a version 2 backup each give a valid log or a clear refusal', async () => {
  const setup = testSetup();
  const log = await openLog(setup);
  const outcomes = { restored: 0, refused: 0 };

  const property = fc.asyncProperty(fc.oneof(byToken, byByte), async (bytes) => {
    const backup = await readBackupFile(fileHolding(bytes)).catch((error) => {
      if (!(error instanceof Refusal) || /undefined|\n|\[object/.test(error.message)) throw error;
    });
    outcomes[backup ? 'restored' : 'refused']++;
    if (!backup) return;
    await log.removeSnapshot((await log.restore(backup, 'replace')).id);
    const { pieces, damaged } = await log.exportBackup();
    const given = JSON.parse(new TextDecoder().decode(bytes)).batches.filter(
      ({ deletedAt }) => !deletedAt,
    );
    expect([JSON.stringify(JSON.parse(textIn(pieces)).batches), damaged]).toEqual([
      JSON.stringify(given),
      [],
    ]);
  });
  await fc.assert(property, { seed: 2, numRuns: 10_000 });

  expect(outcomes.restored).toBeGreaterThan(500);
  expect(outcomes.refused).toBeGreaterThan(5000);
});
