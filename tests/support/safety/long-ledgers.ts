// Exports some batches of 2,000 readings as CSV, imports that into a new log, and prints what came.
import { NO_PROGRESS } from '@/domain/progress';
import { MINUTE_MS, momentAt } from '@/domain/time';
import { exportFile } from '@/features/export/export-file';
import { joined } from '@/formats/pieces';

import { aBatch, aReading } from '../batches';
import { imported, TODAY } from '../import/files';
import { removeTestDisks, testLog } from '../sqlite';

function longBatch(number) {
  const batch = aBatch({ name: `Pale ${number}`, stage: 'fermenting' });
  const start = Date.parse('2024-01-01T12:00:00Z');
  const readingAt = (_, at) =>
    aReading(batch, {
      takenAt: momentAt(start + at * 15 * MINUTE_MS),
      sg: (1050 - Math.floor(at / 50)) / 1000,
      tempC: 19.5,
    });
  return { ...batch, readings: Array.from({ length: 2000 }, readingAt) };
}

async function main(count) {
  const [log, other] = [await testLog(), await testLog()];
  for (let number = 0; number < count; number++) await log.add(longBatch(number));
  const { file } = await exportFile(log, { format: 'CSV', today: TODAY }, NO_PROGRESS);
  await other.import((await imported(joined(file.pieces))).batches);
  console.log(JSON.stringify(await other.eachBatch(undefined, () => {})));
}

main(Number(process.argv[2])).finally(removeTestDisks);
