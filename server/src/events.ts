import { sql } from 'drizzle-orm';
import type { NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgInsertBase } from 'drizzle-orm/pg-core';
import { z } from 'zod';

import type { Database } from './database/connection.ts';
import { events, gates } from './database/schema.ts';
import { computeBucket, paywallVariantSql } from './gates.ts';
import { eventSchema, type BatchAcknowledgement } from '../../src/domain/eventSchema.ts';

type BatchInsert = Pick<PgInsertBase<typeof events, NodePgQueryResultHKT>, 'prepare' | 'toSQL'>;
type StoreBatch = (installId: string, batch: unknown[]) => Promise<BatchAcknowledgement>;

const compiledEventSchema = z.compile(eventSchema);

/**
 * One statement for every batch size, with the parameters `installId`, `bucket` and `eventsJson`.
 * Rows are inserted in key order, so that overlapping batches cannot deadlock.
 */
export function buildBatchInsert(database: Database): BatchInsert {
  const rowsSql = sql`
    SELECT ${sql.placeholder('installId')}, event.*, now(), (SELECT ${paywallVariantSql} FROM ${gates})
    FROM jsonb_to_recordset(${sql.placeholder('eventsJson')})
      AS event (id text COLLATE "C", name text, "occurredAt" timestamptz, properties jsonb)
    ORDER BY event.id`;
  return database.insert(events).select(rowsSql).onConflictDoNothing();
}

/** The returned function stores the valid events of `batch`, and resolves after the commit. */
export function prepareBatchInsert(database: Database): StoreBatch {
  const statement = buildBatchInsert(database).prepare('insert_events');

  return async (installId, batch) => {
    const validEvents = batch
      .map((event) => compiledEventSchema.safeParse(event).data)
      .filter((event) => event !== undefined);
    const { rowCount } = await statement.execute({
      installId,
      bucket: computeBucket(installId),
      eventsJson: JSON.stringify(validEvents),
    });
    const acceptedCount = rowCount ?? 0;
    return {
      acceptedCount,
      duplicateCount: validEvents.length - acceptedCount,
      rejectedCount: batch.length - validEvents.length,
    };
  };
}
