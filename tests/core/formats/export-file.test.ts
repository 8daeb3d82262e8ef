import { NO_PROGRESS } from '@/domain/progress';
import { exportFile } from '@/features/export/export-file';
import { fileName } from '@/formats/file-name';

import { exportedText } from '../../support/backups';
import { numberedBatches } from '../../support/safety/operations';
import { csvOf } from '../../support/spreadsheets';
import { testLog } from '../../support/sqlite';

const today = '2026-03-20';

test('a large export goes out in pieces that make the whole file', async () => {
  const batches = numberedBatches(0, 60, 2).map((batch) => ({
    ...batch,
    readings: batch.readings.map((reading) => ({ ...reading, note: '🍺'.repeat(3000) })),
  }));
  const log = await testLog(batches);
  const wholes = {
    CSV: csvOf(batches),
    JSON: await exportedText(log),
  };
  for (const [format, whole] of Object.entries(wholes)) {
    const { pieces } = (await exportFile(log, { format, today }, NO_PROGRESS)).file;
    const decoder = new TextDecoder('utf-8', { ignoreBOM: true });
    expect(pieces.length).toBeGreaterThan(2);
    expect(pieces.map((piece) => decoder.decode(piece)).join('')).toBe(whole);
  }
});

test.each([
  ['Kölsch ../No. 2', 'kolsch-no-2'],
  ['冷却', 'batch-log'],
  ['a'.repeat(80), 'a'.repeat(60)],
])('a file about %s has a plain name', (subject, stem) => {
  expect(fileName(subject, today, 'csv')).toBe(`${stem}-${today}.csv`);
});
