import { DatabaseSync } from 'node:sqlite';

/** Real SQLite. `sqlite` outlives a launch, so passing it again simulates a relaunch. */
export function createMemoryDatabaseService(sqlite = new DatabaseSync(':memory:')) {
  const connection = {
    executeScript: async (sql) => sqlite.exec(sql),
    async executeQuery(sql, parameters) {
      const statement = sqlite.prepare(sql);
      statement.setReturnArrays(true);
      return statement.all(...parameters);
    },
  };
  return { sqlite, connection, openConnection: async () => connection };
}
