import { createServer } from 'node:http';

import sirv from 'sirv';

const folder = process.argv[2] ?? 'dist/web';
const port = Number(process.env.PORT ?? 4100);

// `dev` looks each file up afresh, so a new build needs no restart.
createServer(sirv(folder, { single: true, dev: true })).listen(port, '127.0.0.1', () =>
  console.log(`Serving ${folder} at http://localhost:${port}`),
);
