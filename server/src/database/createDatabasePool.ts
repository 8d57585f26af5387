import pg from 'pg';

import {
  CONNECTION_OPTIONS,
  createDatabase,
  migrateDatabase,
  type Database,
} from './connection.ts';
import { DatabaseUnavailableError } from './DatabaseUnavailableError.ts';

const STATEMENT_TIMEOUT_MS = 4000;

export interface DatabasePool {
  /** For building statements. Execute them inside `runQuery`. */
  database: Database;
  /** Migrates first, unless that has succeeded before. Rejects with `DatabaseUnavailableError`. */
  runQuery<T>(executeQuery: () => Promise<T>): Promise<T>;
  checkConnection(): Promise<void>;
  close(): Promise<void>;
}

/** Connects on demand, so it works again as soon as the database does. */
export function createDatabasePool(databaseUrl: string): DatabasePool {
  const pool = new pg.Pool({
    ...CONNECTION_OPTIONS,
    connectionString: databaseUrl,
    statement_timeout: STATEMENT_TIMEOUT_MS,
    // For a database that cannot report its own timeout.
    query_timeout: STATEMENT_TIMEOUT_MS + 1000,
  });
  // An idle connection was lost. The pool has already discarded it.
  pool.on('error', () => undefined);
  const database = createDatabase(pool);
  let migration: Promise<void> | undefined;

  async function runQuery<T>(executeQuery: () => Promise<T>) {
    migration ??= migrateDatabase(databaseUrl).catch((error: unknown) => {
      migration = undefined;
      throw error;
    });
    try {
      await migration;
      return await executeQuery();
    } catch (error) {
      throw new DatabaseUnavailableError(databaseUrl, error);
    }
  }

  return {
    database,
    runQuery,
    async checkConnection() {
      await runQuery(() => database.execute('SELECT 1'));
    },
    close: () => pool.end(),
  };
}
