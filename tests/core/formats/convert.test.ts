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

test('a rise is a question, doubts are named, and labels need a packaged batch', () => {
  const path = saved('Date,Plato\n2024-03-04,15\n2024-03-10,0\n2024-03-18,3\n2024-03-25,11');
  expect(convert(path, '--to', 'csv')).toMatchObject({
    status: 1,
    errors: expect.stringContaining('--rise addition'),
  });
  const { errors } = convert(path, '--to', 'labels', '--rise', 'batch');
  expect(errors).toMatch(/1\.000 in row 3 is doubtful.*nothing to label/s);
  expect(convert(saved('Beer,OG,Bottled\nAlt,1.050,2024-03-25'), '--to', 'labels').output).toMatch(
    /^<!doctype html>.*Alt/is,
  );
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
