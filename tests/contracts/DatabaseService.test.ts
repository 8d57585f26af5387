import { DatabaseSync } from 'node:sqlite';

import type { SQLiteDatabase, SQLiteExecuteAsyncResult, SQLiteStatement } from 'expo-sqlite';
import { describe, expect, onTestFinished, test } from 'vitest';

import { createDatabaseService } from '@/platform/common/createDatabaseService';
import type { DatabaseService, SqlValue } from '@/services/DatabaseService';

import { createMemoryDatabaseService } from '../support/createMemoryDatabaseService';
import { createPartialFake } from '../support/createPartialFake';

/** expo-sqlite on Node's SQLite. The test fails if it leaves a statement unfinalised. */
function createNativeService(): DatabaseService {
  const sqlite = new DatabaseSync(':memory:');
  const openStatements = new Set<unknown>();
  onTestFinished(() => expect(openStatements.size).toBe(0));

  async function prepareAsync(sql: string) {
    const statement = sqlite.prepare(sql);
    statement.setReturnArrays(true);
    openStatements.add(statement);
    return createPartialFake<SQLiteStatement>({
      async executeForRawResultAsync(parameters: unknown) {
        const rows = statement.all(...(parameters as SqlValue[])) as never[];
        return createPartialFake<SQLiteExecuteAsyncResult<never>>({
          getAllAsync: async () => rows,
        });
      },
      finalizeAsync: async () => void openStatements.delete(statement),
    });
  }
  const execAsync = async (sql: string) => sqlite.exec(sql);
  return createDatabaseService({
    openDatabaseAsync: async () => createPartialFake<SQLiteDatabase>({ execAsync, prepareAsync }),
  });
}

describe.each([
  { name: 'fake', createService: (): DatabaseService => createMemoryDatabaseService() },
  { name: 'native', createService: createNativeService },
])('DatabaseService: $name', ({ createService }) => {
  test('executeQuery returns rows as arrays, and works after a failed statement', async () => {
    const { executeQuery, executeScript } = await createService().openConnection();
    await executeScript(
      "CREATE TABLE items (id PRIMARY KEY, name); INSERT INTO items VALUES (1, 'a')",
    );
    const insertItem = (id: number) => executeQuery('INSERT INTO items VALUES (?, ?)', [id, null]);

    await expect(insertItem(1)).rejects.toThrow('UNIQUE');
    expect(await insertItem(2)).toEqual([]);
    expect(await executeQuery('SELECT id, name FROM items ORDER BY id', [])).toEqual([
      [1, 'a'],
      [2, null],
    ]);
  });
});
