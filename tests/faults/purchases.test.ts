import { describe, expect, test, vi } from 'vitest';

import { selectEntitlement, selectTier } from '@/features/entitlement/entitlementSlice';
import { purchaseProduct, restorePurchases } from '@/features/entitlement/purchaseThunks';
import { selectToast } from '@/features/toast/toastSlice';
import { createNativePurchaseService } from '@/platform/native/purchases/createNativePurchaseService';
import { strings } from '@/ui/strings';

import { createFaultyStorage } from './support/createFaultyStorage';
import { setUpFaultTests } from './support/setUpFaultTests';
import type { FakePurchaseService } from '../../dev/fakes/createFakePurchaseService';
import { createPartialFake } from '../support/createPartialFake';
import { TEST_BUILD_SETTINGS } from '../support/createTestServices';
import { launchTestStore, type TestApp } from '../support/launchTestStore';
import {
  addStorePurchase,
  createFakeIap,
  createStoreAccount,
  STORE_PRODUCT_IDS,
  type FakeStoreAccount,
} from '../support/native/createFakeIap';
import { IOS, PLATFORMS } from '../support/native/platforms';

/** Events are queued, and stay there because onboarding never ends. */
const buildSettings = { ...TEST_BUILD_SETTINGS, backendUrl: 'http://backend.test' };

setUpFaultTests();

/** One launch of the phone's adapter. */
function createPurchaseService(account: FakeStoreAccount, platform = IOS) {
  const iap = createFakeIap(platform, account);
  return createPartialFake<FakePurchaseService>(
    createNativePurchaseService({ iap, platform, storeProductIds: STORE_PRODUCT_IDS }),
  );
}

async function relaunchApp(app: TestApp, account: FakeStoreAccount, platform = IOS) {
  const purchases = createPurchaseService(account, platform);
  const relaunchedApp = await app.relaunchStore({ purchases });
  await vi.advanceTimersByTimeAsync(0);
  return relaunchedApp;
}

async function countPurchaseEvents({ eventQueue }: TestApp) {
  return (await eventQueue.listOldestEvents(100)).filter(({ name }) => name === 'purchase').length;
}

describe.each(PLATFORMS)('on $os', (platform) => {
  test.each(['monthly', 'lifetime'] as const)(
    'a crash at any write before finishTransaction gives %s and one purchase event',
    async (productId) => {
      let writeIndex = 0;
      for (let hasWrite = true; hasWrite; writeIndex++) {
        const account = createStoreAccount();
        const storage = createFaultyStorage();
        const purchases = createPurchaseService(account, platform);
        purchases.finishTransaction = () => new Promise(() => {});
        const app = await launchTestStore({ ...storage.services, buildSettings, purchases });
        await vi.advanceTimersByTimeAsync(0);
        storage.scheduleFault('crash', writeIndex);
        await app.store.dispatch(purchaseProduct(productId));
        await vi.advanceTimersByTimeAsync(0);
        const faultedWrite = storage.listWrites().at(writeIndex);
        hasWrite = faultedWrite !== undefined;

        const relaunchedApp = await relaunchApp(app, account, platform);
        const outcome = {
          source: selectEntitlement(relaunchedApp.store.getState()).source,
          finishedCount: account.finishedIds.size,
          eventCount: await countPurchaseEvents(relaunchedApp),
        };
        expect(outcome, faultedWrite).toEqual({
          source: productId,
          finishedCount: 1,
          eventCount: 1,
        });
      }
      expect(writeIndex).toBeGreaterThan(2);
    },
  );
});

test('restore prefers a valid purchase to a refunded one, and an error keeps it', async () => {
  const account = createStoreAccount();
  const { store } = await launchTestStore({ purchases: createPurchaseService(account) });
  await vi.advanceTimersByTimeAsync(0);
  const { lifetime, monthly } = STORE_PRODUCT_IDS;
  for (const fields of [{ productId: monthly }, { productId: lifetime, revocationDateIOS: 1000 }]) {
    account.finishedIds.add(addStorePurchase(account, fields).id);
  }
  expect(selectTier(store.getState())).toBe('free');

  for (const [outcome, expectedMessage] of [
    ['purchased', strings.paywall.restoreResults.pro],
    ['unavailable', strings.errors['store-unavailable'].title],
  ] as const) {
    account.outcome = outcome;
    await store.dispatch(restorePurchases());
    expect(selectEntitlement(store.getState())).toMatchObject({ tier: 'pro', source: 'monthly' });
    expect(selectToast(store.getState())?.message).toBe(expectedMessage);
  }
});
