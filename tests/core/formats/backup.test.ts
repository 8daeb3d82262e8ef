import { DEFAULT_SETTINGS } from '@/domain/settings';
import { readBackupFile } from '@/formats/backup/read';
import { fileHolding as fileOf } from '@/formats/incoming-file';

import { backupText, readBackup } from '../../support/backups';
import { threeBatches } from '../../support/safety/full-batch';
import { numberedBatches } from '../../support/safety/operations';

const exportedAt = '2026-03-20T12:00:00+01:00';
const contents = { exportedAt, settings: DEFAULT_SETTINGS, batches: threeBatches() };
const text = backupText(contents);
const utf8 = (string) => new TextEncoder().encode(string);

function changed(change) {
  const backup = JSON.parse(text);
  change(backup, ...backup.batches);
  return JSON.stringify(backup);
}

test.each([
  ['a byte-order mark', `\uFEFF${text}`],
  [
    'indents and CRLF',
    ` \r\n${JSON.stringify(JSON.parse(text), null, '\t').replaceAll('\n', '\r\n')}`,
  ],
  ['the batches first', JSON.stringify({ batches: [], ...JSON.parse(text) })],
  ['an escaped key', text.replace('"batches"', '"b\\u0061tches"')],
  [
    'other lists beside the batches',
    changed((backup) => Object.assign(backup, { a: 'batches', b: [1, 2] })),
  ],
])('a backup with %s reads the same', async (_, variant) => {
  expect(await readBackupFile(fileOf(utf8(variant)))).toEqual({
    ...contents,
    readingCount: 7,
    deletedCount: 0,
  });
});

test('a large backup is read in pieces, with progress, and its faults are still placed', async () => {
  const batches = numberedBatches(0, 400);
  const fractions = [];
  const backup = await readBackup(
    backupText({ exportedAt, batches }),
    (at) => void fractions.push(at),
  );
  expect(backup.batches).toEqual(batches);
  expect(fractions.length).toBeGreaterThan(8);
  expect(fractions).toEqual([...fractions].sort((a, b) => a - b));
  batches[399].readings[7].sg = 2;
  await expect(readBackup(backupText({ exportedAt, batches }))).rejects.toThrow(
    'batches[399].readings[7].sg',
  );
});

test('batches marked deleted are left out and counted, and only known settings are kept', async () => {
  const backup = await readBackup(
    changed((file, first) => {
      first.deletedAt = exportedAt;
      file.settings = { tempUnit: 'F', clock24: null, schemaVersion: 1, pro: true };
    }),
  );
  expect(backup).toEqual({
    exportedAt,
    settings: { tempUnit: 'F' },
    batches: contents.batches.slice(1),
    readingCount: 4,
    deletedCount: 1,
  });
});

test.each([
  [
    (_f, _a, b) => (b.readings[2].sg = 1.25),
    'batches[1].readings[2].sg in "Porter 3": must be 0.990 to 1.200, is 1.25',
  ],
  [
    (_f, _a, b) => (b.readings[0].sg = '1.050'),
    'readings[0].sg in "Porter 3": must be a number, is "1.050"',
  ],
  [
    (_f, _a, b) => delete b.readings[1].role,
    'readings[1].role in "Porter 3": must be "fg", "none" or "og", is missing',
  ],
  [
    (_f, _a, b) => (b.readings[1] = 7),
    'batches[1].readings[1] in "Porter 3": must be an object, is 7',
  ],
  [(_f, _a, b) => (b.steps = {}), 'batches[1].steps in "Porter 3": must be an array, is an object'],
  [
    (_f, _a, b) => (b.notes = 'x'.repeat(10_001)),
    'must be at most 10,000 characters, is 10001 characters long',
  ],
  [
    (_f, _a, b) => Object.assign(b, { stage: 7, createdAt: 7, name: '' }),
    'batches[1].name: must be 1 to 80',
  ],
  [(_f, a) => (a.packaging.count = a.readings[1].sg = -1), 'batches[0].readings[1].sg'],
  [
    (_f, a) => (a.packaging.packagedAt = '2026-02-30'),
    'packaging.packagedAt in "Kölsch 🍺": must be a date',
  ],
  [(_f, a) => (a.packaging.readyOn = '2026-03-13'), 'must be on or after the packaged date'],
  [(_f, a) => (a.tastings[0].rating = 6), 'batches[0].tastings[0].rating'],
  [(_f, a) => (a.readings[1].role = 'og'), 'readings[1].role in "Kölsch 🍺": only one may be "og"'],
  [(_f, a) => (a.steps[3].kind = 'mash'), 'steps[3].kind in "Kölsch 🍺": only one may be "mash"'],
  [(_f, a, b) => (b.id = a.id), 'batches[1].id in "Porter 3": must be unique'],
  [
    (_f, a, b) => (b.readings[1].id = a.readings[0].id),
    'batches[1].readings[1].id in "Porter 3": must be unique',
  ],
  [
    (_f, a, b) => (b.steps[2].batchId = a.id),
    'batches[1].steps[2].batchId in "Porter 3": must be its batch',
  ],
  [(_f, a, b) => (a.packaging.batchId = b.id), 'batches[0].packaging.batchId'],
  [(file) => file.batches.push(null), 'batches[3]: must be a batch, is null'],
  [(file) => delete file.batches, 'batches: must be a list, is missing'],
  [(file) => (file.settings.tempUnit = 'K'), 'settings.tempUnit: must be "C" or "F", is "K"'],
  [(file) => (file.exportedAt = 'today'), 'exportedAt: must be a time'],
  [(file) => delete file.schemaVersion, 'schemaVersion: must be a whole number from 1, is missing'],
  [(file, a) => (file.schemaVersion = a.name = 3), 'from a newer Batch Log'],
])('bad field %#: the message names it', async (change, message) => {
  await expect(readBackup(changed(change))).rejects.toThrow(message);
});

test.each([
  ['', 'empty'],
  ['batch_id,batch_name', 'not a Batch Log backup'],
  ['{"recipe":{}}', 'not a Batch Log backup'],
  [text + text, 'given twice'],
  [`${text}x`, 'JSON is not valid outside the batches'],
  [text.replace('\n]}', ',]}'), 'JSON is not valid at batches[3]'],
  [text.replace('[\n', '[,'), 'JSON is not valid at batches[0]'],
])('other text %# is refused', async (other, message) => {
  await expect(readBackup(other)).rejects.toThrow(message);
});

test('a file cut off at any byte is called incomplete', async () => {
  const bytes = utf8(text.trim());
  for (let length = 1; length < bytes.length; length++) {
    await expect(readBackupFile(fileOf(bytes.subarray(0, length)))).rejects.toThrow('incomplete');
  }
});

test('a file that is not UTF-8 is refused, never garbled', async () => {
  const latin1 = Uint8Array.from(text.replace('🍺', ''), (letter) => letter.charCodeAt(0));
  await expect(readBackupFile(fileOf(latin1))).rejects.toThrow('save it as UTF-8');
});

test('text far denser than a backup is refused before it is parsed', async () => {
  const dense = `{"schemaVersion":1,"batches":[{"readings":[${'{},'.repeat(1_000_000)}{}]}]}`;
  await expect(readBackup(dense)).rejects.toThrow('far more values');
});

test('the limits are exact, and an oversized file is not even read', async () => {
  const nested = (depth) =>
    text.replace('{', `{"x":${'['.repeat(depth - 1)}${']'.repeat(depth - 1)},`);
  expect((await readBackup(nested(64))).batches).toHaveLength(3);
  await expect(readBackup(nested(65))).rejects.toThrow('more than 64 deep');

  const read = jest.fn(fileOf(utf8(text)).read);
  await expect(readBackupFile({ size: 160 * 2 ** 20 + 1, read })).rejects.toThrow(
    'limit is 160 MB',
  );
  expect(read).not.toHaveBeenCalled();
  expect((await readBackupFile({ size: 160 * 2 ** 20, read })).batches).toHaveLength(3);
});

test('one batch of endless records is refused at its limit, and the rest is never read', async () => {
  const piece = utf8(
    '{"id":"r","batchId":"a","takenAt":null,"sg":1.05,"role":"none"},'.repeat(16_384),
  );
  let megabytes = 0;
  const read = async (take) => {
    await take(utf8('{"schemaVersion":2,"batches":[{"readings":['), 0);
    for (; megabytes < 150; megabytes++) await take(piece, 0);
  };
  await expect(readBackupFile({ size: 0, read })).rejects.toThrow(
    'batches[0]: is over 40 MB, which is the limit',
  );
  expect(megabytes).toBeLessThan(42);
});

test.each([1, 2, 3, 7, 64])('a file that comes %i bytes at a time reads the same', async (step) => {
  const bytes = utf8(text);
  const read = async (take) => {
    for (let at = 0; at < bytes.length; at += step) await take(bytes.subarray(at, at + step), 0);
  };
  expect(await readBackupFile({ size: bytes.length, read })).toMatchObject(contents);
});
