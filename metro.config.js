const { readdirSync } = require('node:fs');
const { join } = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// SQLite in the browser is a WebAssembly file.
config.resolver.assetExts.push('wasm');

// A module runs when it is first used, so launch pays only for the board. That costs a look-up at
// every use, so what runs for each reading of a whole log, and not at launch, loads its imports once.
const RUNS_FOR_EACH_READING =
  /^(domain.(checks|records|ledger)|formats.(backup.outline|clock|csv|workbook|importers.(table|values|again|review|build)))/;
const SOURCE = join(__dirname, 'src');
const blockList = Object.fromEntries(
  readdirSync(SOURCE, { recursive: true })
    .filter((path) => RUNS_FOR_EACH_READING.test(path))
    .map((path) => [join(SOURCE, path), true]),
);
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: { blockList } },
});

// Compressing takes a quarter of a cold web build, for a few percent. A phone's bundle skips it anyway.
config.transformer.minifierConfig.compress = false;

module.exports = config;
