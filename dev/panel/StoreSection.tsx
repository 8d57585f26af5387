import type { ProductId } from '@/domain/entitlement';
import { verifyEntitlement } from '@/features/entitlement/verificationThunks';
import { useAppDispatch } from '@/store/hooks';

import { ChoiceRow, PanelSection } from './PanelRows';
import { useFakeState, type FakesProps } from './useFakeState';

const DAY_MS = 24 * 60 * 60 * 1000;

export function StoreSection({ fakes }: FakesProps) {
  const { purchases } = fakes;
  const { store, isOnline, clockOffsetMs } = useFakeState(fakes);
  const dispatch = useAppDispatch();

  /** The app would otherwise notice the change at its next launch or return to the foreground. */
  function withVerification<Value>(applyChange: (value: Value) => void) {
    return (value: Value) => {
      applyChange(value);
      void dispatch(verifyEntitlement());
    };
  }

  function setOwnedProduct(productId: ProductId | null): void {
    purchases.updateState({ transactions: [], unfinishedTransactionIds: [] });
    if (productId) purchases.addOwnedPurchase(productId);
  }

  return (
    <PanelSection title="Store">
      <ChoiceRow
        label="Owned product (None is a refund)"
        choices={{ None: null, Monthly: 'monthly', Yearly: 'yearly', Lifetime: 'lifetime' }}
        value={store.transactions.at(-1)?.productId ?? null}
        onChange={withVerification(setOwnedProduct)}
      />
      {store.transactions.at(-1)?.expiresAt && (
        <ChoiceRow<boolean>
          label="Subscription"
          choices={{ Ends: false, Renews: true }}
          value={store.transactions.some(({ willRenew }) => willRenew)}
          onChange={withVerification((willRenew) =>
            purchases.updateState({
              transactions: store.transactions.map((transaction) => ({
                ...transaction,
                willRenew,
              })),
            }),
          )}
        />
      )}
      <ChoiceRow
        label="Next purchase"
        choices={
          {
            Paid: 'purchased',
            Pending: 'pending',
            Cancel: 'cancelled',
            Error: 'failed',
            Down: 'unavailable',
          } as const
        }
        value={store.outcome}
        onChange={(outcome) => purchases.updateState({ outcome })}
      />
      {store.pendingProductId && (
        <ChoiceRow<boolean | null>
          label={`Pending purchase: ${store.pendingProductId}`}
          choices={{ Waiting: null, Approve: true, Decline: false }}
          value={null}
          onChange={withVerification((isApproved) =>
            purchases.resolvePendingPurchase(isApproved === true),
          )}
        />
      )}
      <ChoiceRow<boolean>
        label="Network"
        choices={{ Online: true, Offline: false }}
        value={isOnline}
        onChange={withVerification((value) => fakes.updateState({ isOnline: value }))}
      />
      <ChoiceRow<number>
        label="Clock offset"
        choices={{
          None: 0,
          '3 d': 3 * DAY_MS,
          '8 d': 8 * DAY_MS,
          '31 d': 31 * DAY_MS,
          '366 d': 366 * DAY_MS,
        }}
        value={clockOffsetMs}
        onChange={withVerification((value) => fakes.updateState({ clockOffsetMs: value }))}
      />
    </PanelSection>
  );
}
