import { execFileSync } from 'node:child_process';

// A quarter of 280 batches in a quarter of 512 MB. bench/limits.ts runs the whole size.
test('long ledgers go out as CSV and come in again in a small heap', () => {
  const script = 'tests/support/safety/long-ledgers.ts';
  const args = ['--max-old-space-size=128', '--import', 'tsx', script, '70'];
  expect(JSON.parse(execFileSync(process.execPath, args, { encoding: 'utf8' }))).toEqual({
    batchCount: 70,
    readingCount: 140_000,
    damaged: [],
  });
});
