// Exports the release bundles for both phones, and checks which store each one talks to.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { expoOffline } from './expo-offline';

const OUTPUT = 'dist/phones';
const HERMES_MAGIC = 'c61fbc03c103191f';
// Hermes ships no compiler for Linux on Arm.
const hasCompiler = !(process.platform === 'linux' && process.arch === 'arm64');

/** Text that only this file has, which survives in a bundle's string table. */
const TELLTALES = [
  { file: 'src/platform/purchases/service.ts', text: 'The store does not offer', ships: true },
  { file: 'node_modules/expo-iap/build/index.js', text: 'No SKUs provided', ships: true },
  { file: 'src/platform/purchases/stand-in.ts', text: 'Free to try', ships: false },
  { file: 'src/platform/purchases/service.web.ts', text: 'stand-in-store', ships: false },
];

expoOffline([
  'export',
  ...['--platform', 'ios', '--platform', 'android', '--output-dir', OUTPUT],
  ...(hasCompiler ? [] : ['--no-bytecode']),
]);

const { fileMetadata } = JSON.parse(readFileSync(join(OUTPUT, 'metadata.json'), 'utf8'));
for (const platform of ['ios', 'android']) {
  const bundle = readFileSync(join(OUTPUT, fileMetadata[platform].bundle));
  if (hasCompiler) assert.equal(bundle.toString('hex', 0, 8), HERMES_MAGIC, 'Not Hermes bytecode');
  for (const { file, text, ships } of TELLTALES) {
    assert(readFileSync(file).includes(text), `${file} no longer says "${text}": pick other text`);
    assert.equal(bundle.includes(text), ships, `${platform} ${ships ? 'lacks' : 'has'} ${file}`);
  }
  const megabytes = (bundle.length / 1e6).toFixed(1);
  console.log(`${platform}: ${megabytes} MB, with the real store and without the stand-in`);
}
