import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  customType,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  timestamp,
} from 'drizzle-orm/pg-core';

/** Compares bytewise, so the cost of the primary key does not depend on the database's locale. */
const defineIdColumn = customType<{ data: string }>({ dataType: () => 'text COLLATE "C"' });

/** Every key and index must start with `install_id`, the shard key. */
export const events = pgTable(
  'events',
  {
    installId: defineIdColumn().notNull(),
    id: defineIdColumn().notNull(),
    name: text().notNull(),
    occurredAt: timestamp({ withTimezone: true }).notNull(),
    properties: jsonb().notNull(),
    receivedAt: timestamp({ withTimezone: true }).notNull(),
    /** The install's variant at `receivedAt`. */
    paywallVariant: text().notNull(),
  },
  (table) => [primaryKey({ columns: [table.installId, table.id] })],
);

/** Has exactly one row, which a migration inserts. */
export const gates = pgTable(
  'gates',
  {
    id: integer().primaryKey(),
    /** One element per bucket, that is, per 1% of installs. */
    paywallVariants: text().array().notNull(),
    backgroundOnlyEnabled: boolean().notNull(),
  },
  (table) => [
    check('gates_single_row', sql`${table.id} = 1`),
    check('gates_bucket_count', sql`cardinality(${table.paywallVariants}) = 100`),
  ],
);
