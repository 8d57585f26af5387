import { lt, sql } from 'drizzle-orm';

import type { Database } from '../database/connection.ts';
import { events } from '../database/schema.ts';

/** Age counts from arrival, because a device's clock can be wrong. Returns the row count. */
export async function deleteOldEvents(database: Database, maxAgeDays: number): Promise<number> {
  const { rowCount } = await database
    .delete(events)
    .where(lt(events.receivedAt, sql`now() - make_interval(days => ${maxAgeDays})`));
  return rowCount ?? 0;
}
