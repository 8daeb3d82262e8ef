import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { cpSync, readdirSync, rmSync, statSync } from 'node:fs';
import { join } from 'node:path';

import fc from 'fast-check';

import { openLog } from '@/store/open';

import { tempFolder, testDisk, testSetup } from '../sqlite';

import { AS_RELEASE_1, operationsOn, perform, RESHAPING, snapshotsIn, stateOf } from './operations';

// Enough that a restore outgrows SQLite's cache, and so writes to the file before it commits.
const SIZE = 300;
const OPERATIONS = operationsOn(SIZE);
const OF_THE_APP = OPERATIONS.map(({ name }) => name).filter((name) => name !== AS_RELEASE_1);

/** Gives the time that each acknowledged operation took. */
function runVictim(folder, first, killAfterMs) {
  const args = ['--import', 'tsx', join(__dirname, 'victim.ts'), folder, SIZE, first];
  const victim = spawn(process.execPath, args, { stdio: ['ignore', 'pipe', 'inherit'] });
  let output = '';
  victim.stdout.setEncoding('utf8').on('data', (text) => {
    if (output === '' && killAfterMs !== undefined) {
      // A timer is too coarse for an edit, which takes about a millisecond.
      Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0, killAfterMs);
      victim.kill('SIGKILL');
    }
    output += text;
  });
  return new Promise((resolve, reject) => {
    victim.on('close', (code) => {
      if (code) reject(new Error(`The process failed by itself, with status ${code}`));
      resolve([...output.matchAll(/done (.+)\n/g)].map((match) => Number(match[1])));
    });
  });
}

/** The files and the state before each operation and after the last, with nothing killed. */
async function history() {
  const folder = tempFolder();
  const steps = [];
  for (const operation of [...OPERATIONS, null]) {
    const copy = tempFolder();
    cpSync(folder, copy, { recursive: true });
    steps.push({ folder: copy, ...stateOf(copy) });
    if (operation) await perform(operation, folder);
  }
  return steps;
}

/** Kills a process `count` times, in the named operations in turn. It throws on any loss. */
export async function killRepeatedly({ count, seed, during = OF_THE_APP }) {
  const steps = await history();
  const durations = await runVictim(tempFolder(), 0);
  const moments = fc.sample(fc.noBias(fc.integer({ min: 0, max: 1100 })), { seed, numRuns: count });
  const tally = { kills: 0, leftJournal: 0, asBefore: 0, asAfter: 0, acknowledgedWrites: 0 };

  for (const [turn, moment] of moments.entries()) {
    const first = OPERATIONS.findIndex(({ name }) => name === during[turn % during.length]);
    const folder = tempFolder();
    cpSync(steps[first].folder, folder, { recursive: true });
    const acknowledged = (await runVictim(folder, first, (durations[first] * moment) / 1000))
      .length;
    if (
      readdirSync(folder).some(
        (name) => name.endsWith('-journal') && statSync(join(folder, name)).size > 0,
      )
    )
      tally.leftJournal++;

    const where = `kill ${turn}, from "${OPERATIONS[first].name}" after ${acknowledged} more`;
    const [before, after] = steps.slice(first + acknowledged);
    const { whole } = stateOf(folder);
    assert([before.whole, after?.whole].includes(whole), `The log is in between: ${where}`);
    for (const snapshot of snapshotsIn(folder)) {
      assert(
        steps.some(({ live }) => live === snapshot),
        `A snapshot is partial: ${where}`,
      );
    }
    const log = await openLog(testSetup({ disk: testDisk(folder), upgrades: RESHAPING }));
    assert.equal((await log.exportBackup()).damaged.length, 0, `A batch is damaged: ${where}`);
    await log.close();
    rmSync(folder, { recursive: true });

    tally.kills++;
    tally[whole === before.whole ? 'asBefore' : 'asAfter']++;
    tally.acknowledgedWrites += acknowledged;
  }
  return tally;
}
