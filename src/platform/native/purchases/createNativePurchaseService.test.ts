import { describe, expect, test, vi } from 'vitest';

import type { PurchaseUpdate } from '@/services/PurchaseService';

import {
  addStorePurchase,
  createFakeIap,
  createStoreAccount,
  STORE_PRODUCT_IDS,
} from '../../../../tests/support/native/createFakeIap';
import { ANDROID, IOS, PLATFORMS } from '../../../../tests/support/native/platforms';
import type { NativePlatform } from '../NativePlatform';
import { createNativePurchaseService } from './createNativePurchaseService';

const { monthly, yearly, lifetime } = STORE_PRODUCT_IDS;

async function createFixture(platform: NativePlatform, storeProductIds = STORE_PRODUCT_IDS) {
  const account = createStoreAccount();
  const iap = createFakeIap(platform, account);
  const purchases = createNativePurchaseService({ iap, platform, storeProductIds });
  const updates: PurchaseUpdate[] = [];
  purchases.subscribeToUpdates((update) => updates.push(update));
  await purchases.queryPurchases();
  return { account, iap, purchases, updates };
}

describe.each(PLATFORMS)('on $os', (platform) => {
  test('a failed query emits no update, and the next call reconnects', async () => {
    const { account, purchases, updates } = await createFixture(platform);
    account.outcome = 'unavailable';
    await expect(purchases.queryPurchases()).rejects.toMatchObject({ code: 'store-unavailable' });
    account.outcome = 'purchased';
    expect(await purchases.fetchProducts()).toHaveLength(3);
    expect(updates).toEqual([]);
  });

  test('a transaction is delivered again only after finishing it failed', async () => {
    const { account, purchases, updates } = await createFixture(platform);
    const { id } = addStorePurchase(account, { productId: lifetime });
    await purchases.queryPurchases();
    await purchases.queryPurchases();
    expect(updates).toHaveLength(1);

    account.outcome = 'unavailable';
    await expect(purchases.finishTransaction(id)).rejects.toThrow('finishTransaction failed');
    account.outcome = 'purchased';
    await purchases.queryPurchases();
    expect(updates).toHaveLength(2);
  });

  test('fetchProducts names the product ids that the store does not know', async () => {
    const { purchases } = await createFixture(platform, {
      monthly: 'a',
      yearly: 'b',
      lifetime: 'c',
    });
    await expect(purchases.fetchProducts()).rejects.toThrow('skus (a, b, c)');
  });
});

test('Android shows the price of the base plan, not that of a trial', async () => {
  const { purchases } = await createFixture(ANDROID);
  const [product] = await purchases.fetchProducts();
  expect(product).toEqual({ id: 'monthly', displayPrice: '$4.5', price: 4.5 });
});

test('Android delivers a pending purchase that was approved without an event', async () => {
  const { account, purchases, updates } = await createFixture(ANDROID);
  const purchase = addStorePurchase(account, { productId: yearly, purchaseState: 'pending' });
  expect(await purchases.queryPurchases()).toEqual({ owned: [], hasPendingPurchase: true });
  purchase.purchaseState = 'purchased';
  expect(await purchases.queryPurchases()).toEqual({
    owned: [{ productId: 'yearly', expiresAt: null, willRenew: true }],
    hasPendingPurchase: false,
  });
  expect(updates).toMatchObject([{ status: 'purchased' }]);
});

test('iOS finishes a refund and a renewal without an update, and owns the renewal', async () => {
  const { account, iap, purchases, updates } = await createFixture(IOS);
  iap.emitPurchase(addStorePurchase(account, { productId: lifetime, revocationDateIOS: 1000 }));
  iap.emitPurchase(
    addStorePurchase(account, {
      productId: monthly,
      transactionReasonIOS: 'RENEWAL',
      expirationDateIOS: Date.UTC(2030, 0, 1),
      renewalInfoIOS: { willAutoRenew: false, gracePeriodExpirationDate: Date.UTC(2030, 0, 17) },
    }),
  );
  expect((await purchases.queryPurchases()).owned).toEqual([
    { productId: 'monthly', expiresAt: '2030-01-17T00:00:00.000Z', willRenew: false },
  ]);
  expect(account.finishedIds.size).toBe(2);
  expect(updates).toEqual([]);
});

test('iOS reports an outcome for a product that is already owned', async () => {
  const { purchases, updates } = await createFixture(IOS);
  await purchases.requestPurchase('lifetime');
  await vi.waitUntil(() => updates.length === 1);
  await purchases.requestPurchase('lifetime');
  await vi.waitUntil(() => updates.length === 2);
  expect(updates[1]).toEqual(updates[0]);
});
