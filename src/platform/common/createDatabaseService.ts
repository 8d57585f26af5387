import type * as ExpoSqlite from 'expo-sqlite';

import { AppError, getErrorMessage } from '@/domain/errors';
import type { DatabaseService, SqlConnection, SqlValue } from '@/services/DatabaseService';

const DATABASE_NAME = 'holographic-camera.db';

/** How browsers refuse a second OPFS access handle. Only the message crosses expo-sqlite's worker. */
const LOCKED_MESSAGE_PATTERN = /NoModificationAllowed|No modification allowed|Access Handle/i;

function createConnection(database: ExpoSqlite.SQLiteDatabase): SqlConnection {
  return {
    executeScript: (sql) => database.execAsync(sql),
    async executeQuery(sql, parameters) {
      const statement = await database.prepareAsync(sql);
      try {
        const result =
          await statement.executeForRawResultAsync<Record<string, SqlValue>>(parameters);
        return await result.getAllAsync();
      } finally {
        await statement.finalizeAsync();
      }
    },
  };
}

export function createDatabaseService(
  sqlite: Pick<typeof ExpoSqlite, 'openDatabaseAsync'>,
): DatabaseService {
  return {
    async openConnection() {
      try {
        return createConnection(await sqlite.openDatabaseAsync(DATABASE_NAME));
      } catch (cause) {
        const message = getErrorMessage(cause);
        const isLocked = LOCKED_MESSAGE_PATTERN.test(message);
        throw new AppError(
          isLocked ? 'database-locked' : 'database-unavailable',
          `Cannot open ${DATABASE_NAME}: ${message}`,
          { cause },
        );
      }
    },
  };
}
