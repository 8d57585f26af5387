import type { ProductOrSubscription, SubscriptionOffer } from 'expo-iap';

import { createEmitter } from '@/domain/emitter';
import type { NativePlatform } from '@/platform/native/NativePlatform';
import type { IapLibrary } from '@/platform/native/purchases/createNativePurchaseService';
import type { StoreProductIds, StorePurchase } from '@/platform/native/purchases/storeRecords';
import type { PurchaseUpdate } from '@/services/PurchaseService';

import { createPartialFake } from '../createPartialFake';

type PurchaseError = Parameters<Parameters<IapLibrary['purchaseErrorListener']>[0]>[0];

/** The store account, which outlives a launch. */
export interface FakeStoreAccount {
  outcome: PurchaseUpdate['status'] | 'unavailable';
  purchases: StorePurchase[];
  finishedIds: Set<string>;
}

export const STORE_PRODUCT_IDS: StoreProductIds = {
  monthly: 'pro.monthly',
  yearly: 'pro.yearly',
  lifetime: 'pro.lifetime',
};

const ERROR_CODES = {
  cancelled: 'user-cancelled',
  failed: 'purchase-error',
  pending: 'deferred-payment',
  unavailable: 'network-error',
};

export function createStoreAccount(): FakeStoreAccount {
  return { outcome: 'purchased', purchases: [], finishedIds: new Set() };
}

export function addStorePurchase(
  account: FakeStoreAccount,
  fields: Partial<StorePurchase> & { productId: string },
): StorePurchase {
  const id = `transaction-${account.purchases.length}`;
  const purchase: StorePurchase = {
    isAutoRenewing: fields.productId !== STORE_PRODUCT_IDS.lifetime,
    purchaseState: 'purchased',
    quantity: 1,
    store: 'unknown',
    transactionDate: 0,
    ...fields,
    id,
    transactionId: id,
  };
  account.purchases.push(purchase);
  return purchase;
}

function createOffer(offerTokenAndroid: string, phasePrices: number[]) {
  const [price] = phasePrices;
  return createPartialFake<SubscriptionOffer>({
    offerTokenAndroid,
    price,
    displayPrice: `$${price}`,
    pricingPhasesAndroid: { pricingPhaseList: phasePrices.map(() => createPartialFake({})) },
  });
}

/** Google Play lists a trial first, and the product then carries the trial's price. */
function createProduct({ os }: NativePlatform, id: string) {
  const type = id === STORE_PRODUCT_IDS.lifetime ? 'in-app' : 'subs';
  const hasTrial = os === 'android' && type === 'subs';
  return createPartialFake<ProductOrSubscription>({
    id,
    type,
    price: hasTrial ? 0 : 4.5,
    displayPrice: hasTrial ? 'Free' : '$4.5',
    subscriptionOffers: hasTrial
      ? [createOffer('trial', [0, 4.5]), createOffer('base', [4.5])]
      : [],
  });
}

/** One launch of expo-iap, after its TypeScript, Swift and Kotlin sources. */
export function createFakeIap(
  platform: NativePlatform,
  account: FakeStoreAccount,
): IapLibrary & { emitPurchase(purchase: StorePurchase): void } {
  const { os } = platform;
  const purchaseEvents = createEmitter<StorePurchase>();
  const errorEvents = createEmitter<PurchaseError>();
  let isConnected = false;

  /** A failure is both an event and a rejection. */
  function reportFailure(code: string): never {
    const error = Object.assign(new Error(`Store error ${code}`), { code }) as PurchaseError;
    errorEvents.emit(error);
    throw error;
  }

  async function assertConnected() {
    if (account.outcome === 'unavailable') isConnected = false;
    if (!isConnected) reportFailure('not-prepared');
  }

  return {
    emitPurchase: purchaseEvents.emit,
    purchaseUpdatedListener: (listener) => ({ remove: purchaseEvents.subscribe(listener) }),
    purchaseErrorListener: (listener) => ({ remove: errorEvents.subscribe(listener) }),
    async initConnection() {
      isConnected = account.outcome !== 'unavailable';
      if (!isConnected && os === 'android') reportFailure('init-connection');
      return isConnected;
    },
    async fetchProducts({ skus }) {
      await assertConnected();
      const knownSkus = Object.values(STORE_PRODUCT_IDS).filter((sku) => skus.includes(sku));
      return knownSkus.toReversed().map((sku) => createProduct(platform, sku));
    },
    async requestPurchase({ type, request }) {
      await assertConnected();
      const productId = os === 'ios' ? request.apple?.sku : request.google?.skus[0];
      if (!productId) reportFailure('empty-sku-list');
      if (os === 'android' && type === 'subs') {
        const offerToken = request.google?.subscriptionOffers?.[0]?.offerToken;
        if (offerToken !== 'base') reportFailure('sku-offer-mismatch');
      }
      const ownedPurchase = account.purchases.find((purchase) => purchase.productId === productId);
      if (ownedPurchase) return os === 'ios' ? ownedPurchase : reportFailure('already-owned');
      const { outcome } = account;
      const createsPurchase =
        outcome === 'purchased' || (outcome === 'pending' && os === 'android');
      if (!createsPurchase) reportFailure(ERROR_CODES[outcome]);
      const purchase = addStorePurchase(account, { productId, purchaseState: outcome });
      purchaseEvents.emit(purchase);
      return os === 'ios' ? purchase : [purchase];
    },
    async finishTransaction({ purchase, isConsumable }) {
      await assertConnected();
      if (isConsumable) throw new Error('Consuming a purchase would revoke it');
      account.finishedIds.add(purchase.id);
    },
    async getAvailablePurchases() {
      await assertConnected();
      if (os === 'ios') return account.purchases;
      return account.purchases.map((purchase) => ({
        ...purchase,
        isAcknowledgedAndroid: account.finishedIds.has(purchase.id),
      }));
    },
    async getPendingTransactionsIOS() {
      if (os !== 'ios') throw new Error('getPendingTransactionsIOS is only available on iOS');
      return account.purchases
        .filter(({ id }) => !account.finishedIds.has(id))
        .map((purchase) => ({ ...purchase, transactionId: purchase.id }));
    },
    restorePurchases: assertConnected,
    deepLinkToSubscriptions: assertConnected,
  };
}
