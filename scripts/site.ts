import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import sirv from 'sirv';

/** Serves a web build on the loopback address, on any free port unless one is given. */
export async function serveSite(
  folder = 'dist/web',
  port = 0,
): Promise<{ url: string; close(): void }> {
  // `dev` looks each file up afresh, so a new build needs no restart.
  const server = createServer(sirv(folder, { single: true, dev: true, etag: true }));
  await once(server.listen(port, '127.0.0.1'), 'listening');
  return {
    url: `http://localhost:${(server.address() as AddressInfo).port}`,
    close: () => server.close().closeAllConnections(),
  };
}
