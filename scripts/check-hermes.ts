// Runs the core on Node and on Hermes, in two time zones, and fails on any difference.
import { readdirSync, readFileSync } from 'node:fs';
import { basename, join, resolve } from 'node:path';

import { canRunHermes, run, scriptsOf } from './hermes/engines';
import type { Input } from './hermes/probe';
import { randomLogs } from './hermes/random-logs';
import { LAST_LINE } from './hermes/report';

// One on each side of the equator and of UTC, both with summer time, and one on the half hour.
const ZONES = ['America/Los_Angeles', 'Australia/Adelaide'];
const FIXTURES = 'tests/fixtures';
const RANDOM_BATCHES = 18;
const SEED = 1516;
const MOST_SHOWN = 10;
const CONTEXT = 80;

const fileAt = (path: string): Input['files'][number] => ({
  name: basename(path),
  latin1: readFileSync(path, 'latin1'),
});

function inputOf(given: string[]): Input {
  // npm runs scripts in the project's folder, and says here where it was called from.
  const paths = given.map((path) => resolve(process.env.INIT_CWD ?? '', path));
  if (paths.length > 0) return { files: paths.map(fileAt) };
  const fixtures = readdirSync(FIXTURES, { recursive: true, encoding: 'utf8' })
    .filter((path) => /\.(csv|tsv|xlsx|xml|json)$/.test(path))
    .map((path) => fileAt(join(FIXTURES, path)));
  return { files: fixtures, logs: randomLogs(RANDOM_BATCHES, SEED) };
}

/** Each result by its label. A script that stopped early must not pass for one that agrees. */
function resultsIn(output: string): Map<string, string> {
  const lines = output.trimEnd().split(/\r?\n/);
  if (lines.pop() !== LAST_LINE) throw new Error(`The script stopped at:\n${output.slice(-2000)}`);
  const results = new Map<string, string>();
  for (const line of lines) {
    const [label = '', result] = line.split('\t');
    results.set(label, `${results.get(label) ?? ''}${result}`);
  }
  return results;
}

function difference(label: string, node = '(nothing)', hermes = '(nothing)'): string[] {
  if (node === hermes) return [];
  let first = 0;
  while (node[first] === hermes[first]) first++;
  const around = (text: string): string =>
    text.slice(Math.max(0, first - CONTEXT), first + CONTEXT);
  return [`${label}\n  Node:   ${around(node)}\n  Hermes: ${around(hermes)}`];
}

async function check(): Promise<void> {
  if (!canRunHermes()) {
    return console.log(
      `Hermes: NOT CHECKED. Its desktop VM does not run on this computer (${process.platform}, ${process.arch}).`,
    );
  }
  const input = inputOf(process.argv.slice(2));
  const scripts = await scriptsOf(join(__dirname, 'hermes/probe.ts'));
  const differences: string[] = [];
  let compared = 0;
  for (const zone of ZONES) {
    const [node, hermes] = await Promise.all([
      run('node', scripts.node, { input, zone }).then(resultsIn),
      run('hermes', scripts.hermes, { input, zone }).then(resultsIn),
    ]);
    for (const label of new Set([...node.keys(), ...hermes.keys()])) {
      differences.push(...difference(`${label} (${zone})`, node.get(label), hermes.get(label)));
      compared++;
    }
  }
  if (differences.length === 0) {
    return console.log(`Hermes: ${compared} results are the same as on Node`);
  }
  console.error(differences.slice(0, MOST_SHOWN).join('\n'));
  throw new Error(`Hermes: ${differences.length} of ${compared} results differ from Node's`);
}

check().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
