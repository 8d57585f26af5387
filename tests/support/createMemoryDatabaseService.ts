import { DatabaseSync } from 'node:sqlite';

import type { SqlConnection, SqlValue } from '@/services/DatabaseService';

/** Real SQLite. `sqlite` outlives a launch, so passing it again simulates a relaunch. */
export function createMemoryDatabaseService(sqlite = new DatabaseSync(':memory:')) {
  const connection: SqlConnection = {
    executeScript: async (sql) => sqlite.exec(sql),
    async executeQuery(sql, parameters) {
      const statement = sqlite.prepare(sql);
      statement.setReturnArrays(true);
      return statement.all(...parameters) as unknown as SqlValue[][];
    },
  };
  return { sqlite, connection, openConnection: async () => connection };
}
