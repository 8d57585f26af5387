import { describe, expect, test } from 'vitest';

import type { NativePlatform } from '@/platform/native/NativePlatform';
import { createNativePurchaseService } from '@/platform/native/purchases/createNativePurchaseService';
import type { PurchaseService, PurchaseUpdate } from '@/services/PurchaseService';

import {
  createFakeClockService,
  createFakeNetworkService,
} from '../../dev/fakes/createFakeDeviceServices';
import {
  createFakePurchaseService,
  type FakePurchaseService,
  type StoreOutcome,
} from '../../dev/fakes/createFakePurchaseService';
import { createMemoryStateStore } from '../support/createMemoryStateStore';
import {
  createFakeIap,
  createStoreAccount,
  STORE_PRODUCT_IDS,
} from '../support/native/createFakeIap';
import { listImplementations } from '../support/native/platforms';

/** Returns a new service for the same store account, as a relaunch does. */
type LaunchService = (outcome: StoreOutcome) => PurchaseService;

function createFakeFixture(): LaunchService {
  const stateStore = createMemoryStateStore();
  let service: FakePurchaseService | undefined;
  return (outcome) => {
    service = createFakePurchaseService({
      clock: createFakeClockService(stateStore),
      network: createFakeNetworkService(stateStore),
      initialState: service?.getState(),
    });
    service.updateState({ outcome });
    return service;
  };
}

function createNativeFixture(platform: NativePlatform): LaunchService {
  const account = createStoreAccount();
  return (outcome) => {
    account.outcome = outcome;
    const iap = createFakeIap(platform, account);
    return createNativePurchaseService({ iap, platform, storeProductIds: STORE_PRODUCT_IDS });
  };
}

/** No implementation under test uses a timer, so one turn of the event loop delivers everything. */
async function collectUpdates(service: PurchaseService, action?: () => Promise<void>) {
  const updates: PurchaseUpdate[] = [];
  const unsubscribe = service.subscribeToUpdates((update) => updates.push(update));
  await action?.();
  await new Promise(setImmediate);
  unsubscribe();
  return updates;
}

const purchaseYearly = (service: PurchaseService) =>
  collectUpdates(service, () => service.requestPurchase('yearly'));

describe.each(listImplementations(createFakeFixture, createNativeFixture))(
  'PurchaseService: $name',
  ({ createFixture }) => {
    test('fetchProducts returns the three products in order, with prices', async () => {
      const products = await createFixture()('purchased').fetchProducts();
      expect(products.map(({ id }) => id)).toEqual(['monthly', 'yearly', 'lifetime']);
      for (const { displayPrice, price } of products) expect(displayPrice).toBe(`$${price}`);
    });

    test.each(['purchased', 'pending', 'cancelled', 'failed'] as const)(
      'a %s payment gives one update, and queryPurchases agrees with it',
      async (status) => {
        const service = createFixture()(status);
        expect(await purchaseYearly(service)).toMatchObject([{ status }]);
        await service.restorePurchases();
        expect(await service.queryPurchases()).toMatchObject({
          owned: status === 'purchased' ? [{ productId: 'yearly' }] : [],
          hasPendingPurchase: status === 'pending',
        });
      },
    );

    test('a transaction is delivered at each launch until it is finished', async () => {
      const launchService = createFixture();
      const [update] = await purchaseYearly(launchService('purchased'));
      expect.assert(update.status === 'purchased');

      const relaunchedService = launchService('purchased');
      expect(await collectUpdates(relaunchedService)).toEqual([update]);
      await relaunchedService.finishTransaction(update.transaction.transactionId);
      expect(await collectUpdates(launchService('purchased'))).toEqual([]);
    });

    test('each call to an unreachable store rejects with store-unavailable', async () => {
      const service = createFixture()('unavailable');
      const expected = { code: 'store-unavailable' };
      await expect(service.fetchProducts()).rejects.toMatchObject(expected);
      await expect(service.requestPurchase('monthly')).rejects.toMatchObject(expected);
      await expect(service.queryPurchases()).rejects.toMatchObject(expected);
      await expect(service.restorePurchases()).rejects.toMatchObject(expected);
    });
  },
);
