import { join } from 'node:path';

import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';

export type Database = NodePgDatabase;

export const CONNECTION_OPTIONS = {
  connectionTimeoutMillis: 4000,
  keepAlive: true,
  keepAliveInitialDelayMillis: 10_000,
} satisfies pg.ClientConfig;

export function createDatabase(client: pg.Pool | pg.Client): Database {
  return drizzle({ client, casing: 'snake_case' });
}

/** Returns `host:port/database`, without the credentials. */
export function getDatabaseAddress(databaseUrl: string): string {
  const { host, port, database } = new pg.Client(databaseUrl);
  return `${host}:${port}/${database}`;
}

/** Runs `operation` on a connection of its own, which has no statement timeout. */
export async function runWithConnection<T>(
  databaseUrl: string,
  operation: (database: Database) => Promise<T>,
): Promise<T> {
  const client = new pg.Client({ ...CONNECTION_OPTIONS, connectionString: databaseUrl });
  // A lost connection also rejects the current or next query, which reports it.
  client.on('error', () => undefined);
  try {
    await client.connect();
    return await operation(createDatabase(client));
  } finally {
    await client.end();
  }
}

/** Concurrent callers run one at a time. The lock is released when its connection closes. */
export function migrateDatabase(databaseUrl: string): Promise<void> {
  return runWithConnection(databaseUrl, async (database) => {
    await database.execute("SELECT pg_advisory_lock(hashtext('holographic_camera_migrations'))");
    await migrate(database, { migrationsFolder: join(import.meta.dirname, 'migrations') });
  });
}
