import { spawnSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { tempFolder } from '../../support/sqlite';

const BACKUP = 'tests/fixtures/spec-shaped-backup.json';

function convert(...args) {
  const command = ['--import', 'tsx', 'scripts/convert.ts', ...args];
  const { status, stdout, stderr } = spawnSync(process.execPath, command);
  return { status, bytes: stdout, output: String(stdout), errors: String(stderr) };
}

function saved(content) {
  const path = join(tempFolder(), 'log');
  writeFileSync(path, content);
  return path;
}

test('a backup gives the same CSV directly as by way of a workbook', () => {
  const withoutMarkers = ({ output }) => output.replace(/,(none|og|fg),/g, ',,');
  const direct = convert(BACKUP, '--to', 'csv');
  const byWorkbook = convert(saved(convert(BACKUP, '--to', 'xlsx').bytes), '--to', 'csv');
  expect(direct.output).toContain('Märzen 1,APA,partial,planned');
  expect(withoutMarkers(byWorkbook)).toBe(withoutMarkers(direct));
});

test('a question stops it and names the flag, and warnings stay out of the output', () => {
  const path = saved('Nom,Date,OG,FG\nBlonde,03/04/2024,1.050,n/a');
  const unsettled = convert(path, '--to', 'html');
  expect(unsettled).toMatchObject({
    status: 1,
    output: '',
    errors: expect.stringContaining('--dates dmy'),
  });

  const { status, output, errors } = convert(
    path,
    '--to',
    'json',
    '--dates',
    'dmy',
    '--column',
    'Nom=name',
  );
  expect([status, errors]).toEqual([0, 'Row 2, FG: “n/a” is not a gravity.\n']);
  expect(JSON.parse(output).batches).toMatchObject([{ name: 'Blonde', brewedOn: '2024-04-03' }]);
});
