import { DrizzleQueryError } from 'drizzle-orm';

import { getDatabaseAddress } from './connection.ts';

function describeCause(cause: unknown): string {
  // The wrapper's own message lists the query's parameters, which must not reach the log.
  if (cause instanceof DrizzleQueryError) return describeCause(cause.cause);
  // A host with several addresses fails with an empty message and one error per address.
  if (cause instanceof AggregateError) return cause.errors.map(describeCause).join('; ');
  return cause instanceof Error ? cause.message : String(cause);
}

export class DatabaseUnavailableError extends Error {
  constructor(databaseUrl: string, cause: unknown) {
    super(
      `PostgreSQL at ${getDatabaseAddress(databaseUrl)} is unavailable: ${describeCause(cause)}`,
    );
  }
}
