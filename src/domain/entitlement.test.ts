import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import {
  addPurchase,
  getEntitlementStatus,
  PRODUCT_IDS,
  recordClockReading,
  resolveEntitlement,
  type OwnedPurchase,
} from './entitlement';

const DAY_MS = 86_400_000;
const LIFETIME: OwnedPurchase = { productId: 'lifetime', expiresAt: null, willRenew: false };
const createMonthly = (expiresAtMs: number, willRenew = false): OwnedPurchase => ({
  productId: 'monthly',
  expiresAt: new Date(expiresAtMs).toISOString(),
  willRenew,
});
const getStatusAt = (purchases: OwnedPurchase[], ...readingsMs: number[]) =>
  getEntitlementStatus(readingsMs.reduce(recordClockReading, resolveEntitlement(purchases, 0)));

describe('entitlement', () => {
  test('trusts a verification for exactly 7 days', () => {
    expect(getStatusAt([LIFETIME], 7 * DAY_MS)).toBe('pro');
    expect(getStatusAt([LIFETIME], 7 * DAY_MS + 1)).toBe('unconfirmed');
    expect(getStatusAt([], 8 * DAY_MS)).toBe('free');
  });

  test('ends at expiresAt unless the subscription will renew', () => {
    expect(getStatusAt([createMonthly(DAY_MS)], DAY_MS - 1)).toBe('pro');
    expect(getStatusAt([createMonthly(DAY_MS)], DAY_MS)).toBe('free');
    expect(getStatusAt([createMonthly(DAY_MS, true)], 2 * DAY_MS)).toBe('pro');
  });

  test('prefers lifetime to a subscription in any order', () => {
    const monthly = createMonthly(DAY_MS);
    expect(resolveEntitlement([LIFETIME, monthly], 0).source).toBe('lifetime');
    expect(addPurchase(resolveEntitlement([LIFETIME], 0), monthly, 1).source).toBe('lifetime');
    expect(addPurchase(resolveEntitlement([monthly], 0), LIFETIME, 1).source).toBe('lifetime');
  });

  test('keeps an active yearly plan when the store redelivers a monthly transaction', () => {
    const entitlement = resolveEntitlement(
      [{ ...createMonthly(5 * DAY_MS), productId: 'yearly' }],
      0,
    );
    expect(addPurchase(entitlement, createMonthly(2 * DAY_MS), DAY_MS)).toBe(entitlement);
    expect(addPurchase(entitlement, createMonthly(36 * DAY_MS), 6 * DAY_MS).source).toBe('monthly');
  });

  test('ignores an expired transaction that the store redelivers', () => {
    const entitlement = resolveEntitlement([createMonthly(30 * DAY_MS)], DAY_MS);
    expect(addPurchase(entitlement, createMonthly(1), DAY_MS)).toBe(entitlement);
  });

  test('depends only on the latest clock reading, in any order of readings', () => {
    const readingsArbitrary = fc.array(fc.integer({ min: -DAY_MS, max: 9 * DAY_MS }));
    fc.assert(
      fc.property(fc.constantFrom(...PRODUCT_IDS), readingsArbitrary, (productId, readingsMs) => {
        const expectedStatus = Math.max(...readingsMs) > 7 * DAY_MS ? 'unconfirmed' : 'pro';
        expect(getStatusAt([{ ...LIFETIME, productId }], ...readingsMs)).toBe(expectedStatus);
      }),
      { seed: 1, numRuns: 300 },
    );
  });
});
