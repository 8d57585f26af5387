import { InvalidArgumentError } from 'commander';

import type { Database } from '../database/connection.ts';
import { gates } from '../database/schema.ts';
import { BUCKET_COUNT } from '../gates.ts';

export type GateChanges = Partial<Omit<typeof gates.$inferInsert, 'id'>>;

const VARIANT_SHARE_PATTERN = /^([a-z0-9-]{1,40})(?:=(\d{1,3}))?$/;

/**
 * Parses `b` or `a=80,b=20` into one variant per bucket. The result is sorted, so that raising the
 * percentage of one of two variants moves no install out of it.
 */
export function parseVariantSplit(split: string): string[] {
  const variants = split.split(',').flatMap((share) => {
    const match = VARIANT_SHARE_PATTERN.exec(share);
    if (!match) throw new InvalidArgumentError(`share (${share}) must have the form b or b=20`);
    const [, variant, percentage = BUCKET_COUNT] = match;
    return Array<string>(Number(percentage)).fill(variant);
  });
  if (variants.length !== BUCKET_COUNT) {
    throw new InvalidArgumentError(`sum of percentages (${variants.length}) must be 100`);
  }
  return variants.sort();
}

function formatVariantSplit(variants: string[]): string {
  return [...Map.groupBy(variants, (variant) => variant)]
    .map(([variant, buckets]) => `${variant}=${buckets.length}`)
    .join(',');
}

/** Returns one line per gate, in the syntax of the arguments of `gates set`. */
export async function listGates(database: Database): Promise<string> {
  const [row] = await database.select().from(gates);
  return [
    `paywall_variant ${formatVariantSplit(row.paywallVariants)}`,
    `background_only_enabled ${row.backgroundOnlyEnabled}`,
  ].join('\n');
}

export async function updateGates(database: Database, changes: GateChanges): Promise<void> {
  await database.update(gates).set(changes);
}
