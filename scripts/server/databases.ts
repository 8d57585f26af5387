import { randomBytes } from 'node:crypto';
import { userInfo } from 'node:os';

import pg from 'pg';

const CONNECTION_TIMEOUT_MS = 10_000;
const MISSING_DATABASE_SQLSTATE = '3D000';

export interface TemporaryDatabase extends AsyncDisposable {
  name: string;
  url: string;
  queryRows(sql: string, parameters?: unknown[]): Promise<pg.QueryResultRow[]>;
}

/** The database of `npm run dev`. Tests and benchmarks create theirs on the same server. */
export function getDevDatabaseUrl(): string {
  return (
    process.env.DATABASE_URL ||
    `postgresql://${encodeURIComponent(userInfo().username)}@localhost/holographic_camera`
  );
}

/** `URL` cannot parse every connection string: `postgresql://user@/name?host=/tmp` has no host. */
function replaceDatabaseName(databaseUrl: string, name: string): string {
  return databaseUrl.replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${name}`);
}

async function queryRows(connectionString: string, sql: string, parameters?: unknown[]) {
  const client = new pg.Client({
    connectionString,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
    return (await client.query<pg.QueryResultRow>(sql, parameters)).rows;
  } finally {
    await client.end();
  }
}

/** Runs `sql` in the `postgres` database of the same server. */
async function runMaintenanceStatement(sql: string): Promise<void> {
  await queryRows(replaceDatabaseName(getDevDatabaseUrl(), 'postgres'), sql);
}

export async function createDevDatabaseIfMissing(): Promise<void> {
  const databaseUrl = getDevDatabaseUrl();
  const isMissing = await queryRows(databaseUrl, 'SELECT 1').then(
    () => false,
    (error: pg.DatabaseError) => error.code === MISSING_DATABASE_SQLSTATE,
  );
  if (!isMissing) return;
  const { database = '' } = new pg.Client(databaseUrl);
  await runMaintenanceStatement(`CREATE DATABASE ${pg.escapeIdentifier(database)}`);
}

/** Creates an empty database, which disposal drops. */
export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const name = `holographic_camera_temporary_${randomBytes(6).toString('hex')}`;
  const url = replaceDatabaseName(getDevDatabaseUrl(), name);
  await runMaintenanceStatement(`CREATE DATABASE ${name}`);
  return {
    name,
    url,
    queryRows: (sql, parameters) => queryRows(url, sql, parameters),
    // Not WITH (FORCE): for an ordinary role it fails while autovacuum is connected.
    [Symbol.asyncDispose]: () => runMaintenanceStatement(`DROP DATABASE ${name}`),
  };
}
