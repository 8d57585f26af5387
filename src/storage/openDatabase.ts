import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import { AppError, getErrorMessage } from '@/domain/errors';
import type { DatabaseService, SqlConnection } from '@/services/DatabaseService';

import migrationIndex from './migrations/migrations';

export type Database = SqliteRemoteDatabase;

/** expo-sqlite gives no error codes. This matches SQLITE_FULL and a browser's exceeded quota. */
const STORAGE_FULL_MESSAGE_PATTERN = /disk is full|no space|quota/i;

function convertToAppError(error: unknown): AppError {
  if (error instanceof AppError) return error;
  const message = getErrorMessage(error);
  const isFull = STORAGE_FULL_MESSAGE_PATTERN.test(message);
  return new AppError(isFull ? 'storage-full' : 'database-unavailable', message, { cause: error });
}

/** `user_version` counts the applied migrations. Each one commits together with its count. */
async function applyMigrations(connection: SqlConnection): Promise<void> {
  const scripts = Object.values(migrationIndex.migrations);
  const [[userVersion]] = await connection.executeQuery('PRAGMA user_version', []);
  const appliedCount = Number(userVersion);
  if (appliedCount > scripts.length) {
    throw new Error(`user_version (${appliedCount}) exceeds migration count (${scripts.length})`);
  }
  for (let index = appliedCount; index < scripts.length; index++) {
    await connection.executeScript('BEGIN');
    try {
      await connection.executeScript(
        `${scripts[index]}\n;PRAGMA user_version = ${index + 1}; COMMIT`,
      );
    } catch (error) {
      // After some errors, a full disk among them, SQLite has already rolled back.
      await connection.executeScript('ROLLBACK').catch(() => undefined);
      throw error;
    }
  }
}

/** Opens and migrates the database. A file that cannot be opened is left unchanged. */
export async function openDatabase(databaseService: DatabaseService): Promise<Database> {
  try {
    const connection = await databaseService.openConnection();
    // The journal keeps its space between commits, so a deletion can commit on a full disk.
    await connection.executeScript('PRAGMA journal_mode = PERSIST');
    await applyMigrations(connection);
    return drizzle(
      async (sql, parameters, method) => {
        const rows = await connection.executeQuery(sql, parameters).catch((error: unknown) => {
          throw convertToAppError(error);
        });
        return { rows: method === 'get' ? rows[0] : rows };
      },
      // No batch callback. drizzle reads `casing` only from its third argument.
      undefined,
      { casing: 'snake_case' },
    );
  } catch (error) {
    throw convertToAppError(error);
  }
}
