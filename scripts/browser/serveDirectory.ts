import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import sirv from 'sirv';

export interface StaticServer extends AsyncDisposable {
  url: string;
}

/** Serves `directory` on loopback. A path without an extension gets `index.html`. */
export async function serveDirectory(directory: string, port = 0): Promise<StaticServer> {
  const server = createServer(sirv(directory, { dev: true, single: true }));
  await once(server.listen(port, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    async [Symbol.asyncDispose]() {
      server.closeAllConnections();
      await server[Symbol.asyncDispose]();
    },
  };
}
