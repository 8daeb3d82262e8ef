// Fast Refresh has to come before any component.
import '@expo/metro-runtime';

import { claimFiles } from '@/platform/sqlite/index.web';

import { opening } from './launch';

/** Another page may hold the files for much longer. */
const LONGEST_WAIT_MS = 100;
const WORKER_START_MS = 4;

const pause = (ms: number): Promise<void> => new Promise((resume) => setTimeout(resume, ms));

// SQLite's worker takes as long to start as the router does to draw, so it is set going first.
opening.begin();
void Promise.race([claimFiles().catch(() => {}), pause(LONGEST_WAIT_MS)])
  .then(() => pause(WORKER_START_MS))
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- `import()` would split the bundle.
  .then(() => require('expo-router/entry'));
