import { createEmitter } from '@/domain/emitter';
import type { ProductId } from '@/domain/entitlement';
import { AppError } from '@/domain/errors';
import type { ClockService, NetworkService } from '@/services/DeviceServices';
import type {
  Product,
  PurchaseService,
  PurchaseUpdate,
  Transaction,
} from '@/services/PurchaseService';

export type StoreOutcome = PurchaseUpdate['status'] | 'unavailable';

/** The store account. It is JSON-serialisable, so that it can outlive a launch. */
export interface FakeStoreState {
  outcome: StoreOutcome;
  transactions: Transaction[];
  unfinishedTransactionIds: string[];
  pendingProductId: ProductId | null;
}

export interface FakePurchaseService extends PurchaseService {
  getState(): FakeStoreState;
  updateState(changes: Partial<FakeStoreState>): void;
  /** Adds a finished purchase without an update, as one made on another device. */
  addOwnedPurchase(productId: ProductId): void;
  resolvePendingPurchase(isApproved: boolean): void;
}

export const INITIAL_STORE_STATE: FakeStoreState = {
  outcome: 'purchased',
  transactions: [],
  unfinishedTransactionIds: [],
  pendingProductId: null,
};

const PRODUCTS: Product[] = [
  { id: 'monthly', displayPrice: '$3.99', price: 3.99 },
  { id: 'yearly', displayPrice: '$19.99', price: 19.99 },
  { id: 'lifetime', displayPrice: '$49.99', price: 49.99 },
];

const DAY_MS = 24 * 60 * 60 * 1000;
const BILLING_PERIODS_MS = { monthly: 30 * DAY_MS, yearly: 365 * DAY_MS, lifetime: null };

interface FakePurchaseOptions {
  clock: ClockService;
  network: NetworkService;
  initialState?: FakeStoreState;
  onStateChange?: (state: FakeStoreState) => void;
}

/** Advancing the clock past the billing period expires a subscription, unless `willRenew` is set. */
export function createFakePurchaseService(options: FakePurchaseOptions): FakePurchaseService {
  const { clock, network, initialState = INITIAL_STORE_STATE, onStateChange } = options;
  const updateEmitter = createEmitter<PurchaseUpdate>();
  let state = initialState;

  function updateState(changes: Partial<FakeStoreState>) {
    state = { ...state, ...changes };
    onStateChange?.(state);
  }

  async function assertReachable() {
    if (state.outcome === 'unavailable' || !(await network.isOnline())) {
      throw new AppError('store-unavailable', 'The fake store is unreachable');
    }
  }

  function addOwnedPurchase(productId: ProductId) {
    const periodMs = BILLING_PERIODS_MS[productId];
    const nowMs = clock.getEpochMs();
    const transaction: Transaction = {
      transactionId: `${nowMs}-${state.transactions.length}`,
      productId,
      expiresAt: periodMs === null ? null : new Date(nowMs + periodMs).toISOString(),
      willRenew: false,
    };
    updateState({ transactions: [...state.transactions, transaction] });
    return transaction;
  }

  function completePayment(productId: ProductId) {
    const transaction = addOwnedPurchase(productId);
    updateState({
      unfinishedTransactionIds: [...state.unfinishedTransactionIds, transaction.transactionId],
    });
    updateEmitter.emit({ status: 'purchased', transaction });
  }

  return {
    getState: () => state,
    updateState,
    addOwnedPurchase,
    resolvePendingPurchase(isApproved) {
      const { pendingProductId } = state;
      updateState({ pendingProductId: null });
      // The real stores send no update for a declined purchase.
      if (pendingProductId && isApproved) completePayment(pendingProductId);
    },
    async fetchProducts() {
      await assertReachable();
      return PRODUCTS;
    },
    async requestPurchase(productId) {
      await assertReachable();
      if (state.outcome === 'purchased') {
        completePayment(productId);
      } else if (state.outcome === 'pending') {
        updateState({ pendingProductId: productId });
        updateEmitter.emit({ status: 'pending' });
      } else if (state.outcome === 'cancelled') {
        updateEmitter.emit({ status: 'cancelled' });
      } else {
        updateEmitter.emit({
          status: 'failed',
          message: `Payment for "${productId}" was declined`,
        });
      }
    },
    subscribeToUpdates(listener) {
      for (const transaction of state.transactions) {
        if (state.unfinishedTransactionIds.includes(transaction.transactionId)) {
          queueMicrotask(() => listener({ status: 'purchased', transaction }));
        }
      }
      return updateEmitter.subscribe(listener);
    },
    async finishTransaction(transactionId) {
      updateState({
        unfinishedTransactionIds: state.unfinishedTransactionIds.filter(
          (id) => id !== transactionId,
        ),
      });
    },
    async queryPurchases() {
      await assertReachable();
      return {
        owned: state.transactions.filter(
          ({ expiresAt, willRenew }) =>
            willRenew || expiresAt === null || Date.parse(expiresAt) > clock.getEpochMs(),
        ),
        hasPendingPurchase: state.pendingProductId !== null,
      };
    },
    restorePurchases: assertReachable,
    openSubscriptionManagement: assertReachable,
  };
}
