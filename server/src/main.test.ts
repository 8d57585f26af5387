import { nanoid } from 'nanoid';
import { describe, expect, test, vi } from 'vitest';

import { migrateDatabase, runWithConnection } from './database/connection.ts';
import { createTemporaryDatabase } from '../../scripts/server/databases';
import { startServerProcess, type ServerProcess } from '../../scripts/server/serverProcess';
import { createTestEvents } from '../../tests/support/backend/createTestEvent';
import { startDatabaseProxy } from '../../tests/support/backend/startDatabaseProxy';

const INSTALL_ID = nanoid();
const CLIENT_HEADERS = { 'User-Agent': 'TestPhone/1.0', 'X-Forwarded-For': '192.0.2.77' };
const OTHER_CONNECTIONS_SQL = `FROM pg_stat_activity WHERE datname = current_database()
  AND backend_type = 'client backend' AND pid <> pg_backend_pid()`;

const waitUntil = (checkCondition: () => boolean | Promise<boolean>) =>
  vi.waitUntil(checkCondition, { timeout: 30_000, interval: 10 });

function sendRequest(server: ServerProcess, path: string, body?: string) {
  const headers = { ...CLIENT_HEADERS, 'Content-Type': 'application/json' };
  return fetch(server.url + path, { method: body ? 'POST' : 'GET', headers, body });
}

function postEvents(server: ServerProcess, events = createTestEvents(1)) {
  return sendRequest(server, '/events', JSON.stringify({ installId: INSTALL_ID, events }));
}

async function expectStatusOnEveryRoute(server: ServerProcess, expectedStatus: number) {
  const responses = await Promise.all([
    postEvents(server),
    sendRequest(server, `/gates?installId=${INSTALL_ID}`),
    sendRequest(server, '/health'),
  ]);
  for (const { status, headers } of responses) {
    expect(status).toBe(expectedStatus);
    expect(headers.get('Retry-After')).toBe(expectedStatus === 503 ? '5' : null);
  }
}

/** Runs 8 clients. Each resends its batch, to alternating instances, until it is acknowledged. */
function startLoad(servers: ServerProcess[]) {
  const controller = new AbortController();
  const acknowledgedIds: string[] = [];

  async function runClient(_: unknown, attemptIndex: number) {
    for (let batchIndex = 0; batchIndex < 2000 && !controller.signal.aborted; batchIndex++) {
      const events = createTestEvents(20);
      await waitUntil(() =>
        postEvents(servers[attemptIndex++ % servers.length], events)
          .then((response) => response.json())
          .then((counts) => counts.acceptedCount + counts.duplicateCount === events.length)
          .catch(() => false),
      );
      acknowledgedIds.push(...events.map(({ id }) => id));
    }
  }

  const clients = Promise.all(Array.from({ length: 8 }, runClient));
  return {
    async waitForProgress() {
      const expectedCount = acknowledgedIds.length + 500;
      await waitUntil(() => acknowledgedIds.length >= expectedCount);
    },
    async stopLoad() {
      controller.abort();
      await clients;
      return acknowledgedIds;
    },
    [Symbol.dispose]: () => controller.abort(),
  };
}

describe('server process', () => {
  test('stores each acknowledged event once across SIGKILL and terminated connections', async () => {
    await using database = await createTemporaryDatabase();
    await using killedServer = await startServerProcess(database.url);
    await using remainingServer = await startServerProcess(database.url);
    using load = startLoad([killedServer, remainingServer]);
    async function terminateConnections() {
      await load.waitForProgress();
      const rows = await database.queryRows(
        `SELECT pg_terminate_backend(pid) ${OTHER_CONNECTIONS_SQL}`,
      );
      expect(rows).not.toEqual([]);
      await load.waitForProgress();
    }

    await terminateConnections();
    expect(await killedServer.stopProcess('SIGKILL')).toBeNull();
    await terminateConnections();

    const acknowledgedIds = await load.stopLoad();
    const rows = await database.queryRows('SELECT id FROM events ORDER BY id');
    expect(rows.map(({ id }) => id)).toEqual(acknowledgedIds.sort());
    expect(remainingServer.getLog()).not.toContain('"statusCode":500');
  });

  test('answers 503 while the database is unreachable, recovers, and logs no client data', async () => {
    await using database = await createTemporaryDatabase();
    await using proxy = await startDatabaseProxy(database.url);
    proxy.mode = 'reset';
    await using server = await startServerProcess(proxy.url, { TRUSTED_PROXIES: '127.0.0.1' });

    for (const mode of ['reset', 'forward', 'discard', 'forward']) {
      proxy.mode = mode;
      await expectStatusOnEveryRoute(server, mode === 'forward' ? 200 : 503);
    }
    expect((await sendRequest(server, `/unknown/${INSTALL_ID}`)).status).toBe(404);
    expect((await sendRequest(server, '/events', `{"${INSTALL_ID}`)).status).toBe(400);

    expect(await server.stopProcess('SIGTERM')).toBe(0);
    const log = server.getLog();
    expect(log).toContain(`PostgreSQL at ${proxy.address}/${database.name} is unavailable`);
    expect(
      log
        .trim()
        .split('\n')
        .map((line) => JSON.parse(line)),
    ).toContainEqual(expect.objectContaining({ method: 'GET', route: '/gates', statusCode: 200 }));
    const logWithoutOwnAddresses = log.replaceAll(proxy.address, '').replace(server.url, '');
    for (const value of ['127.0.0.1', INSTALL_ID, ...Object.values(CLIENT_HEADERS)]) {
      expect(logWithoutOwnAddresses).not.toContain(value);
    }
  });

  test('completes a request that awaits its commit at SIGTERM, then exits with code 0', async () => {
    await using database = await createTemporaryDatabase();
    await using server = await startServerProcess(database.url);

    await runWithConnection(database.url, async (connection) => {
      await connection.execute('BEGIN; LOCK TABLE events');
      const response = postEvents(server);
      const blockedQuerySql = `SELECT pid ${OTHER_CONNECTIONS_SQL} AND wait_event_type = 'Lock'`;
      await waitUntil(async () => (await database.queryRows(blockedQuerySql)).length > 0);
      const exitCode = server.stopProcess('SIGTERM');
      await waitUntil(() => server.getLog().includes('Shutting down'));
      expect(await Promise.race([response, 'pending'])).toBe('pending');

      await connection.execute('COMMIT');
      expect((await response).status).toBe(200);
      expect((await response).headers.get('Connection')).toBe('close');
      expect(await exitCode).toBe(0);
    });
    expect(await database.queryRows('TABLE events')).toHaveLength(1);
  });

  test('applies the migrations once when several instances start together', async () => {
    await using database = await createTemporaryDatabase();
    await Promise.all(Array.from({ length: 4 }, () => migrateDatabase(database.url)));
    expect(await database.queryRows('SELECT id FROM gates')).toEqual([{ id: 1 }]);
  });
});
