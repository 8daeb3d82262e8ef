// Builds a script from the app's source, and runs it on Node or on Hermes' desktop VM.
import { execFile, spawnSync } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join, resolve } from 'node:path';
import { promisify } from 'node:util';

import { transformFileAsync } from '@babel/core';
import { build, type Plugin } from 'esbuild';

export type Engine = 'node' | 'hermes';

const BINARIES: Partial<Record<NodeJS.Platform, string>> = {
  linux: 'linux64-bin/hermes',
  darwin: 'osx-bin/hermes',
  win32: 'win64-bin/hermes.exe',
};
const HERMES = join(
  dirname(require.resolve('hermes-engine-cli/package.json')),
  BINARIES[process.platform] ?? '',
);

/** The VM is published for x64 only. */
export const canRunHermes = (): boolean => spawnSync(HERMES, ['-version']).status === 0;

const FOR_OLD_HERMES = {
  configFile: false,
  compact: true,
  caller: { name: 'metro', platform: 'android', supportsStaticESM: true },
  presets: [
    [
      require.resolve('babel-preset-expo'),
      {
        unstable_transformProfile: 'hermes-v0',
        enableBabelRuntime: false,
        reanimated: false,
        worklets: false,
      },
    ],
  ],
};

/** A module at a time, as Metro does it. Babel takes twice as long over a finished bundle. */
const expoBabel: Plugin = {
  name: 'expo-babel',
  setup: ({ onLoad }) =>
    onLoad({ filter: /\.[cm]?[jt]s$/ }, async ({ path }) => ({
      contents: (await transformFileAsync(path, FOR_OLD_HERMES))!.code!,
    })),
};

async function bundled(entry: string, project: string, engine: Engine): Promise<string> {
  const { outputFiles } = await build({
    entryPoints: [entry],
    bundle: true,
    write: false,
    // What Metro picks for a phone.
    conditions: ['react-native'],
    mainFields: ['react-native', 'browser', 'main'],
    tsconfigRaw: { compilerOptions: { baseUrl: resolve(project), paths: { '@/*': ['src/*'] } } },
    // The VM takes `let` for `var`, so the bundler's own helpers must not depend on it.
    ...(engine === 'hermes'
      ? { target: 'es2020', supported: { 'const-and-let': false }, plugins: [expoBabel] }
      : { target: 'es2022' }),
  });
  return outputFiles.map(({ text }) => text).join('');
}

/** The entry as one script for each engine. Its `@/` imports come from `project`'s source. */
export async function scriptsOf(entry: string, project = '.'): Promise<Record<Engine, string>> {
  const prelude = await bundled(join(__dirname, 'prelude.ts'), project, 'hermes');
  return {
    node: await bundled(entry, project, 'node'),
    hermes: prelude + (await bundled(entry, project, 'hermes')),
  };
}

/** Gives what the script logs. The script finds `input`, which must be JSON, in the global `INPUT`. */
export async function run(
  engine: Engine,
  script: string,
  { input, zone = 'UTC' }: { input?: unknown; zone?: string } = {},
): Promise<string> {
  const folder = await mkdtemp(join(tmpdir(), 'batch-log-engine-'));
  const path = join(folder, 'script.js');
  try {
    const json = JSON.stringify(JSON.stringify(input ?? null));
    await writeFile(path, `globalThis.INPUT = JSON.parse(${json});\n${script}`);
    const [program, ...flags] = engine === 'node' ? [process.execPath] : [HERMES, '-w'];
    const options = { env: { ...process.env, TZ: zone }, maxBuffer: Infinity };
    return (await promisify(execFile)(program, [...flags, path], options)).stdout;
  } finally {
    await rm(folder, { recursive: true });
  }
}
