import { setImmediate as flushPromises } from 'node:timers/promises';

import { describe, expect, test, vi } from 'vitest';

import type { ProductId } from '@/domain/entitlement';
import { selectToast, toastExpired } from '@/features/toast/toastSlice';
import type { PurchaseQueryResult } from '@/services/PurchaseService';
import type { RootState } from '@/store/types';
import { strings } from '@/ui/strings';

import { selectEntitlementStatus, selectTier } from './entitlementSlice';
import { selectPurchaseStatus } from './purchaseSlice';
import { purchaseProduct, restorePurchases } from './purchaseThunks';
import { verifyEntitlement } from './verificationThunks';
import type { StoreOutcome } from '../../../dev/fakes/createFakePurchaseService';
import { launchTestStore, type TestApp } from '../../../tests/support/launchTestStore';

const DAY_MS = 86_400_000;

async function launchAndPurchase(productId: ProductId, outcome: StoreOutcome = 'purchased') {
  const app = await launchTestStore();
  await flushPromises();
  app.services.purchases.updateState({ outcome });
  await app.store.dispatch(purchaseProduct(productId));
  await flushPromises();
  return app;
}

async function selectAfterForeground(
  { services, store }: TestApp,
  selector: (state: RootState) => unknown,
) {
  services.appState.setAppState('active');
  await flushPromises();
  return selector(store.getState());
}

describe('purchase', () => {
  test.each(['cancelled', 'failed', 'unavailable', 'pending'] as const)(
    'stays free after outcome %s',
    async (outcome) => {
      const { store } = await launchAndPurchase('yearly', outcome);
      expect(selectTier(store.getState())).toBe('free');
      expect(selectPurchaseStatus(store.getState())).toBe(outcome);
    },
  );

  test.each([
    [true, 'pro'],
    [false, 'free'],
  ])(
    'stays pending for 10 days and a relaunch, then isApproved=%s gives %s',
    async (isApproved, expectedTier) => {
      const app = await (await launchAndPurchase('yearly', 'pending')).relaunchStore();
      app.services.clock.advanceTime(10 * DAY_MS);
      expect(await selectAfterForeground(app, selectPurchaseStatus)).toBe('pending');
      expect(selectTier(app.store.getState())).toBe('free');
      app.services.purchases.resolvePendingPurchase(isApproved);
      expect(await selectAfterForeground(app, selectTier)).toBe(expectedTier);
      expect(selectPurchaseStatus(app.store.getState())).not.toBe('pending');
    },
  );

  test('finishes an unfinished transaction at launch without counting it again', async () => {
    const { services, store, relaunchStore } = await launchTestStore();
    services.purchases.finishTransaction = () => new Promise(() => {});
    await store.dispatch(purchaseProduct('lifetime'));
    await flushPromises();
    expect(selectToast(store.getState())?.message).toBe(strings.paywall.welcome);
    expect(services.purchases.getState().unfinishedTransactionIds).toHaveLength(1);

    const app = await relaunchStore();
    expect(await selectAfterForeground(app, selectTier)).toBe('pro');
    expect(app.services.purchases.getState().unfinishedTransactionIds).toEqual([]);
    expect(selectToast(app.store.getState())).toBeNull();
  });

  test('leaves a transaction unfinished until its entitlement is stored', async () => {
    using logError = vi.spyOn(console, 'error').mockReturnValue();
    const { services, store, prefsRepository } = await launchTestStore();
    await flushPromises();
    vi.spyOn(prefsRepository, 'updatePrefs').mockRejectedValue(new Error('disk full'));
    await store.dispatch(purchaseProduct('lifetime'));
    await flushPromises();
    expect(selectTier(store.getState())).toBe('pro');
    expect(services.purchases.getState().unfinishedTransactionIds).toHaveLength(1);
    expect(logError).toHaveBeenCalledOnce();
  });

  test('is not undone by a store query that started before it', async () => {
    const { services, store } = await launchTestStore();
    const query = Promise.withResolvers<PurchaseQueryResult>();
    services.purchases.queryPurchases = () => query.promise;
    const verification = store.dispatch(verifyEntitlement());
    await flushPromises();
    await store.dispatch(purchaseProduct('monthly'));
    query.resolve({ owned: [], hasPendingPurchase: false });
    await verification;
    expect(selectTier(store.getState())).toBe('pro');
  });
});

describe('verification', () => {
  test('falls back to free on foreground after expiry', async () => {
    const app = await launchAndPurchase('monthly');
    app.services.clock.advanceTime(31 * DAY_MS);
    expect(await selectAfterForeground(app, selectEntitlementStatus)).toBe('free');
  });

  test('falls back to free on foreground after a refund', async () => {
    const app = await launchAndPurchase('lifetime');
    app.services.purchases.updateState({ transactions: [] });
    expect(await selectAfterForeground(app, selectEntitlementStatus)).toBe('free');
  });

  test('ignores cached store answers offline, and confirms Pro on reconnection', async () => {
    const app = await launchAndPurchase('lifetime');
    const cachedResult = await app.services.purchases.queryPurchases();
    app.services.purchases.queryPurchases = async () => cachedResult;
    app.services.network.setOnline(false);
    app.services.clock.advanceTime(6 * DAY_MS);
    expect(await selectAfterForeground(app, selectTier)).toBe('pro');
    app.services.clock.advanceTime(2 * DAY_MS);
    expect(await selectAfterForeground(app, selectTier)).toBe('free');
    expect(selectToast(app.store.getState())?.message).toBe('Connect once to confirm Pro');
    app.services.network.setOnline(true);
    await flushPromises();
    expect(selectTier(app.store.getState())).toBe('pro');
  });

  test('restores a purchase, and keeps it when a later restore fails', async () => {
    const { services, store } = await launchTestStore();
    await flushPromises();
    services.purchases.addOwnedPurchase('yearly');
    await store.dispatch(restorePurchases());
    expect(selectTier(store.getState())).toBe('pro');

    store.dispatch(toastExpired());
    services.purchases.updateState({ outcome: 'unavailable' });
    await store.dispatch(restorePurchases());
    await store.dispatch(verifyEntitlement());
    expect(selectTier(store.getState())).toBe('pro');
    expect(selectToast(store.getState())?.message).toBe('Store unavailable, try again');
  });
});
