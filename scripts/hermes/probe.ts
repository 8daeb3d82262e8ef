// The script that both engines run. New pure logic joins it in one of the parts that it calls.
import { strToU8 } from 'fflate';

import type { Batch } from '@/domain/batch';

import { probeBatch, probeMerge } from './probe-batches';
import { probeEntry } from './probe-entry';
import { probeExports, probeFile } from './probe-files';
import { LAST_LINE } from './report';
import { nthDisplay } from './setting';

export interface Input {
  /** One character to a byte. */
  files: { name: string; latin1: string }[];
  /** Two logs of the same batches. Without them, only the files are run. */
  logs?: [Batch[], Batch[]];
}

declare const INPUT: Input;

// A file's other batches are much like these.
const BATCHES_OF_A_FILE = 3;

async function probe({ files, logs }: Input): Promise<void> {
  for (const { name, latin1 } of files) {
    const batches = await probeFile(name, strToU8(latin1, true));
    for (const [at, batch] of batches.slice(0, BATCHES_OF_A_FILE).entries()) {
      await probeBatch(`${name}, batch ${at + 1}`, batch, nthDisplay(at));
    }
    if (!logs && batches.length > 0) await probeExports(name, batches, batches);
  }
  if (!logs) return;

  const [phone, file] = logs;
  for (const [at, batch] of phone.entries()) {
    await probeBatch(batch.id, batch, nthDisplay(at));
    await probeMerge(batch, file[at]!, nthDisplay(at));
  }
  await probeExports('the random log', phone, file);
  await probeEntry();
}

probe(INPUT).then(
  () => console.log(LAST_LINE),
  (error: Error) => console.log(error.message),
);
