import type * as Iap from 'expo-iap';

import { createEmitter } from '@/domain/emitter';
import { PRODUCT_IDS, type ProductId } from '@/domain/entitlement';
import { AppError, getErrorMessage } from '@/domain/errors';
import { awaitWithTimeout } from '@/domain/timeout';
import type { PurchaseService, PurchaseUpdate } from '@/services/PurchaseService';

import type { NativePlatform } from '../NativePlatform';
import {
  convertToErrorUpdate,
  convertToOwnedPurchase,
  convertToProduct,
  convertToPurchaseRequest,
  type StoreProductIds,
  type StorePurchase,
} from './storeRecords';

export type IapLibrary = Pick<
  typeof Iap,
  | 'deepLinkToSubscriptions'
  | 'fetchProducts'
  | 'finishTransaction'
  | 'getAvailablePurchases'
  | 'getPendingTransactionsIOS'
  | 'initConnection'
  | 'purchaseErrorListener'
  | 'purchaseUpdatedListener'
  | 'requestPurchase'
  | 'restorePurchases'
>;

const STORE_TIMEOUT_MS = 20_000;
/** For a call that waits for the user, as a sign-in prompt does. */
const INTERACTIVE_TIMEOUT_MS = 600_000;

export function createNativePurchaseService(dependencies: {
  iap: IapLibrary;
  platform: NativePlatform;
  storeProductIds: StoreProductIds;
}): PurchaseService {
  const { iap, platform, storeProductIds } = dependencies;
  const updates = createEmitter<PurchaseUpdate>();
  const callStore = createStoreCaller(iap);
  /** One transaction can arrive as an event, as a call's result and in a query. */
  const deliveredPurchases = new Map<string, StorePurchase>();
  let isAwaitingOutcome = false;
  /** StoreKit reports a deferred payment once, and has no query for it. */
  let hasDeferredPayment = false;

  function emitUpdate(update: PurchaseUpdate) {
    isAwaitingOutcome = false;
    hasDeferredPayment = platform.os === 'ios' && update.status === 'pending';
    updates.emit(update);
  }

  function deliverPurchase(purchase: StorePurchase) {
    if (purchase.purchaseState === 'pending') return emitUpdate({ status: 'pending' });
    if (purchase.purchaseState !== 'purchased' || deliveredPurchases.has(purchase.id)) return;
    const owned = convertToOwnedPurchase(purchase, storeProductIds);
    if (!owned || (purchase.transactionReasonIOS === 'RENEWAL' && !isAwaitingOutcome)) {
      // Refunds and renewals reach the app through queryPurchases, which also retries this call.
      iap.finishTransaction({ purchase, isConsumable: false }).catch(() => undefined);
      return;
    }
    deliveredPurchases.set(purchase.id, purchase);
    emitUpdate({ status: 'purchased', transaction: { ...owned, transactionId: purchase.id } });
  }

  /** A failed purchase both rejects and emits an event, and a failed query also emits one. */
  function deliverError(error: { code?: string; message: string }) {
    if (isAwaitingOutcome) emitUpdate(convertToErrorUpdate(error));
  }

  async function queryPurchases() {
    const purchases: StorePurchase[] = await iap.getAvailablePurchases();
    const unfinishedPurchases =
      platform.os === 'ios'
        ? await iap.getPendingTransactionsIOS()
        : purchases.filter(
            (purchase) => purchase.purchaseState === 'purchased' && !purchase.isAcknowledgedAndroid,
          );
    unfinishedPurchases.forEach(deliverPurchase);
    return {
      owned: purchases.flatMap(
        (purchase) => convertToOwnedPurchase(purchase, storeProductIds) ?? [],
      ),
      hasPendingPurchase:
        hasDeferredPayment || purchases.some((purchase) => purchase.purchaseState === 'pending'),
    };
  }

  async function fetchStoreProducts(productIds: readonly ProductId[]) {
    const skus = productIds.map((id) => storeProductIds[id]);
    const catalog = (await iap.fetchProducts({ skus, type: 'all' })) ?? [];
    const products = productIds.flatMap((id) => {
      const storeProduct = catalog.find((product) => product.id === storeProductIds[id]);
      return storeProduct ? [{ id, storeProduct }] : [];
    });
    if (products.length === 0) throw new Error(`The store has none of skus (${skus.join(', ')})`);
    return products;
  }

  // Connecting flushes the store's queued events, so the listeners come first.
  iap.purchaseUpdatedListener(deliverPurchase);
  iap.purchaseErrorListener(deliverError);

  return {
    async fetchProducts() {
      const products = await callStore('fetchProducts', () => fetchStoreProducts(PRODUCT_IDS));
      return products.map(({ id, storeProduct }) => convertToProduct(id, storeProduct));
    },
    async requestPurchase(productId) {
      // Offer tokens expire, so each purchase fetches its product again.
      const [product] = await callStore('fetchProducts', () => fetchStoreProducts([productId]));
      isAwaitingOutcome = true;
      iap.requestPurchase(convertToPurchaseRequest(product.storeProduct)).then((result) => {
        // For a product that is already owned, StoreKit returns the old transaction without an event.
        const purchase = [result ?? []].flat().at(0);
        if (!isAwaitingOutcome || !purchase) return;
        deliveredPurchases.delete(purchase.id);
        deliverPurchase(purchase);
      }, deliverError);
    },
    subscribeToUpdates(listener) {
      // An unfinished transaction that was delivered before this listener existed is still due.
      deliveredPurchases.clear();
      callStore('queryPurchases', queryPurchases).catch(() => undefined);
      return updates.subscribe(listener);
    },
    async finishTransaction(transactionId) {
      const purchase = deliveredPurchases.get(transactionId);
      if (!purchase) throw new Error(`transactionId (${transactionId}) was not delivered`);
      try {
        await callStore('finishTransaction', () =>
          iap.finishTransaction({ purchase, isConsumable: false }),
        );
      } catch (error) {
        // Google refunds an unacknowledged purchase, so the next query must deliver it again.
        deliveredPurchases.delete(transactionId);
        throw error;
      }
    },
    queryPurchases: () => callStore('queryPurchases', queryPurchases),
    restorePurchases: () =>
      callStore('restorePurchases', () => iap.restorePurchases(), INTERACTIVE_TIMEOUT_MS),
    openSubscriptionManagement: () =>
      callStore(
        'openSubscriptionManagement',
        () => iap.deepLinkToSubscriptions({}),
        INTERACTIVE_TIMEOUT_MS,
      ),
  };
}

/** Returns a function that connects on demand, and turns every failure into `store-unavailable`. */
function createStoreCaller(iap: IapLibrary) {
  let connection: Promise<void> | null = null;

  async function openConnection() {
    if (!(await iap.initConnection())) throw new Error('initConnection returned false');
  }

  return async <T>(name: string, operation: () => Promise<T>, timeoutMs = STORE_TIMEOUT_MS) => {
    try {
      connection ??= awaitWithTimeout(openConnection(), STORE_TIMEOUT_MS, 'initConnection');
      await connection;
      return await awaitWithTimeout(operation(), timeoutMs, name);
    } catch (error) {
      connection = null;
      const message = `${name} failed: ${getErrorMessage(error)}`;
      throw new AppError('store-unavailable', message, { cause: error });
    }
  };
}
