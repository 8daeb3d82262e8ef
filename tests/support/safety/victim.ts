// Runs the operations from the given one on, and reports each, until it is killed.
import { writeSync } from 'node:fs';

import { testDisk } from '../sqlite';

import { operationsOn } from './operations';

async function main(folder, size, first) {
  for (const operation of operationsOn(Number(size)).slice(Number(first))) {
    const { run, close } = await operation.ready(testDisk(folder, { durable: true }));
    writeSync(1, 'start\n');
    const start = performance.now();
    await run();
    writeSync(1, `done ${performance.now() - start}\n`);
    await close();
  }
}

main(...process.argv.slice(2));
