// A fixture is never edited. Add one for each release that has a new migration.
import { readFile } from 'node:fs/promises';

import { expect, test } from 'vitest';

import { migrateDatabase, runWithConnection } from './connection';
import { createTemporaryDatabase } from '../../../scripts/server/databases';
import { createTestEvent } from '../../../tests/support/backend/createTestEvent';
import { createTestServer } from '../../../tests/support/backend/setUpTestServer';
import { createUsageReport } from '../admin/usageReport';

const FIXTURE_URL = new URL('../../../tests/fixtures/server/1.0.0.sql', import.meta.url);
const VARIANTS_BY_INSTALL_ID = { 'fixture-install-00000': 'b', 'fixture-install-00002': 'a' };

const SCHEMA_SQL = `
  SELECT concat_ws(' ', table_name, column_name, data_type, is_nullable, collation_name) AS entry
  FROM information_schema.columns WHERE table_schema = 'public'
  UNION SELECT indexdef FROM pg_indexes WHERE schemaname = 'public'
  ORDER BY entry`;

test('migrates the database of release 1.0.0, and keeps its events, gates and variants', async () => {
  await using database = await createTemporaryDatabase();
  await database.queryRows(await readFile(FIXTURE_URL, 'utf8'));
  await using server = await createTestServer(database.url);

  for (const [installId, expectedVariant] of Object.entries(VARIANTS_BY_INSTALL_ID)) {
    expect((await server.inject(`/gates?installId=${installId}`)).json()).toMatchObject({
      paywall_variant: expectedVariant,
      background_only_enabled: false,
    });
    const events = [createTestEvent({ id: 'fixture-event-0000000' }), createTestEvent()];
    const response = await server.inject().post('/events').payload({ installId, events });
    expect(response.json()).toEqual({ acceptedCount: 1, duplicateCount: 1, rejectedCount: 0 });
  }

  const report = await runWithConnection(database.url, (connection) =>
    createUsageReport(connection, 99_999),
  );
  expect(report).toMatch(/^pearl +2 +2$/m);
  expect(report).toMatch(/^a +1 +0 +0\.0%\nb +1 +1 +100\.0%$/m);

  await using newDatabase = await createTemporaryDatabase();
  await migrateDatabase(newDatabase.url);
  expect(await database.queryRows(SCHEMA_SQL)).toEqual(await newDatabase.queryRows(SCHEMA_SQL));
});
