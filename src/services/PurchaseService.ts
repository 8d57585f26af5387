import type { Unsubscribe } from '@/domain/emitter';
import type { OwnedPurchase, ProductId } from '@/domain/entitlement';

export interface Product {
  id: ProductId;
  /** Localised by the store, with its currency. */
  displayPrice: string;
  /** In major currency units. */
  price: number | null;
}

/** A paid transaction. The store delivers it again, also after a relaunch, until it is finished. */
export interface Transaction extends OwnedPurchase {
  transactionId: string;
}

export type PurchaseUpdate =
  | { status: 'purchased'; transaction: Transaction }
  | { status: 'pending' }
  | { status: 'cancelled' }
  | { status: 'failed'; message: string };

export interface PurchaseQueryResult {
  owned: OwnedPurchase[];
  hasPendingPurchase: boolean;
}

/** The platform's store. A call that cannot reach it rejects with `store-unavailable`. */
export interface PurchaseService {
  fetchProducts(): Promise<Product[]>;
  /** Opens the payment sheet. Unless this rejects, the outcome arrives as a `PurchaseUpdate`. */
  requestPurchase(productId: ProductId): Promise<void>;
  /** Also delivers transactions that an earlier launch left unfinished. */
  subscribeToUpdates(listener: (update: PurchaseUpdate) => void): Unsubscribe;
  /** Call after the entitlement is persisted. */
  finishTransaction(transactionId: string): Promise<void>;
  queryPurchases(): Promise<PurchaseQueryResult>;
  /** Synchronises with the store account, which can show a sign-in prompt. */
  restorePurchases(): Promise<void>;
  openSubscriptionManagement(): Promise<void>;
}
