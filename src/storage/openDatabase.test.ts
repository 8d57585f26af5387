import { describe, expect, test } from 'vitest';

import { openDatabase } from './openDatabase';
import { createMemoryDatabaseService } from '../../tests/support/createMemoryDatabaseService';

describe('openDatabase', () => {
  test.each([
    ['has a user_version from a later release', 'PRAGMA user_version = 999'],
    ['makes a migration fail halfway', 'CREATE TABLE captures (id)'],
  ])('rejects and leaves unchanged a database that %s', async (_description, setupSql) => {
    const service = createMemoryDatabaseService();
    service.sqlite.exec(setupSql);
    const readSchema = () =>
      service.sqlite
        .prepare('SELECT sql FROM sqlite_schema UNION ALL SELECT * FROM pragma_user_version')
        .all();
    const expectedSchema = readSchema();
    await expect(openDatabase(service)).rejects.toMatchObject({ code: 'database-unavailable' });
    expect(readSchema()).toEqual(expectedSchema);
  });
});
