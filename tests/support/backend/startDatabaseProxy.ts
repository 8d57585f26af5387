import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';

import pg from 'pg';

/** A loopback TCP proxy to one database. Its `mode` is `forward`, `reset` or `discard`. */
export async function startDatabaseProxy(databaseUrl: string) {
  const { host, port, user, password, database } = new pg.Client(databaseUrl);
  const target = host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };

  function forwardData(source: Socket, destination: Socket) {
    source.on('data', (data) => proxy.mode === 'forward' && destination.write(data));
    for (const event of ['close', 'error']) source.on(event, () => destination.destroy());
  }

  const server = createServer((clientSocket) => {
    if (proxy.mode === 'reset') return void clientSocket.resetAndDestroy();
    const databaseSocket = connect(target);
    forwardData(clientSocket, databaseSocket);
    forwardData(databaseSocket, clientSocket);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const address = `127.0.0.1:${(server.address() as AddressInfo).port}`;
  const credentials = [user ?? '', password ?? ''].map(encodeURIComponent).join(':');
  const proxy = {
    mode: 'forward',
    address,
    url: `postgresql://${credentials}@${address}/${database}`,
    [Symbol.asyncDispose]: () => server[Symbol.asyncDispose](),
  };
  return proxy;
}
