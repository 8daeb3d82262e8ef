import { execFileSync } from 'node:child_process';

// A fifth of 280 batches in a fifth of 512 MB, with room for Node itself.
// bench/limits.ts runs the whole size.
test('long ledgers go out as CSV and come in again in a small heap', () => {
  const script = 'tests/support/safety/long-ledgers.ts';
  const args = ['--max-old-space-size=128', '--import', 'tsx', script, '56'];
  expect(JSON.parse(execFileSync(process.execPath, args, { encoding: 'utf8' }))).toEqual({
    batchCount: 56,
    readingCount: 112_000,
    damaged: [],
  });
});
