import { hash } from 'node:crypto';

import { sql } from 'drizzle-orm';

import type { Database } from './database/connection.ts';
import { gates } from './database/schema.ts';
import type { GatesResponse } from '../../src/domain/eventSchema.ts';

export const BUCKET_COUNT = 100;

/** The variant of the statement's `bucket` parameter. */
export const paywallVariantSql = sql<string>`${gates.paywallVariants}[${sql.placeholder('bucket')}]`;

/** Returns a 1-based array index. A change to this function reassigns every install. */
export function computeBucket(installId: string): number {
  return (hash('sha256', installId, 'buffer').readUInt32BE() % BUCKET_COUNT) + 1;
}

export function prepareGatesQuery(
  database: Database,
): (installId: string) => Promise<GatesResponse> {
  const statement = database
    .select({
      paywall_variant: paywallVariantSql,
      background_only_enabled: gates.backgroundOnlyEnabled,
    })
    .from(gates)
    .prepare('select_gates');

  return async (installId) => {
    const [row] = await statement.execute({ bucket: computeBucket(installId) });
    return row;
  };
}
