import { nanoid } from 'nanoid';
import { afterAll, beforeEach } from 'vitest';

import { createTemporaryDatabase } from '../../../scripts/server/databases';
import { parseConfig } from '../../../server/src/config';
import { createServer } from '../../../server/src/createServer';

/** Creates a server that takes injected requests. `variables` are its environment variables. */
export function createTestServer(databaseUrl: string, variables?: Record<string, string>) {
  return createServer(
    parseConfig({ DATABASE_URL: databaseUrl, LOG_LEVEL: 'silent', ...variables }),
  );
}

/** Gives a test file one server on a database of its own. Each test starts without events. */
export async function setUpTestServer() {
  const database = await createTemporaryDatabase();
  const server = await createTestServer(database.url);
  beforeEach(async () => void (await database.queryRows('DELETE FROM events')));
  afterAll(async () => {
    await server.close();
    await database[Symbol.asyncDispose]();
  });

  const postBody = (payload: string | Buffer) =>
    server.inject({
      method: 'POST',
      url: '/events',
      headers: { 'Content-Type': 'application/json' },
      payload,
    });
  return {
    database,
    server,
    postBody,
    postEvents: (events: unknown[], installId = nanoid()) =>
      postBody(JSON.stringify({ installId, events })),
    getGates: async (installId: string) =>
      (await server.inject(`/gates?installId=${installId}`)).json(),
  };
}
