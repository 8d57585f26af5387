import type {
  MutationRequestPurchaseArgs,
  ProductOrSubscription,
  Purchase,
  PurchaseAndroid,
  PurchaseIOS,
} from 'expo-iap';

import { PRODUCT_IDS, type OwnedPurchase, type ProductId } from '@/domain/entitlement';
import type { Product, PurchaseUpdate } from '@/services/PurchaseService';

export type StoreProductIds = Record<ProductId, string>;

/** The library's union has no discriminant: each platform omits the other's fields. */
export type StorePurchase = Purchase & Partial<Omit<PurchaseAndroid & PurchaseIOS, keyof Purchase>>;

/** Returns null for a pending, refunded or replaced purchase, and for an unknown product. */
export function convertToOwnedPurchase(
  purchase: StorePurchase,
  storeProductIds: StoreProductIds,
): OwnedPurchase | null {
  const productId = PRODUCT_IDS.find((id) => storeProductIds[id] === purchase.productId);
  if (!productId || purchase.purchaseState !== 'purchased') return null;
  if (purchase.revocationDateIOS || purchase.isUpgradedIOS) return null;
  const { renewalInfoIOS: renewalInfo } = purchase;
  const expiryEpochMs = renewalInfo?.gracePeriodExpirationDate ?? purchase.expirationDateIOS;
  return {
    productId,
    expiresAt: expiryEpochMs ? new Date(expiryEpochMs).toISOString() : null,
    willRenew: renewalInfo?.willAutoRenew ?? purchase.isAutoRenewing,
  };
}

/** Google Play also lists trials and discounts, which have more than one pricing phase. */
function findBasePlanOffer(product: ProductOrSubscription) {
  return product.subscriptionOffers?.find(
    (offer) => offer.pricingPhasesAndroid?.pricingPhaseList.length === 1,
  );
}

export function convertToProduct(id: ProductId, storeProduct: ProductOrSubscription): Product {
  const { displayPrice, price } = findBasePlanOffer(storeProduct) ?? storeProduct;
  return { id, displayPrice, price: price ?? null };
}

export function convertToPurchaseRequest(
  product: ProductOrSubscription,
): MutationRequestPurchaseArgs {
  const sku = product.id;
  if (product.type === 'in-app') {
    return { type: 'in-app', request: { apple: { sku }, google: { skus: [sku] } } };
  }
  const offerToken = findBasePlanOffer(product)?.offerTokenAndroid;
  const subscriptionOffers = offerToken ? [{ sku, offerToken }] : [];
  return { type: 'subs', request: { apple: { sku }, google: { skus: [sku], subscriptionOffers } } };
}

/** `error` is a rejection reason, or the plain object of an error event. */
export function convertToErrorUpdate(error: { code?: string; message: string }): PurchaseUpdate {
  switch (error.code) {
    case 'user-cancelled':
      return { status: 'cancelled' };
    case 'deferred-payment':
    case 'pending':
      return { status: 'pending' };
    default:
      return { status: 'failed', message: error.message };
  }
}
