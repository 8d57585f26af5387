import { appLaunched, isLaunchOrForeground } from '@/features/shell/lifecycleSlice';
import { toastShown } from '@/features/toast/toastSlice';
import type { StartListening } from '@/store/types';
import { strings } from '@/ui/strings';

import { selectEntitlementStatus } from './entitlementSlice';
import { productPurchased } from './purchaseSlice';
import { applyPurchaseUpdate } from './purchaseThunks';
import { verifyEntitlement } from './verificationThunks';

export function addEntitlementListeners(startListening: StartListening): void {
  startListening({
    actionCreator: appLaunched,
    effect(_action, { dispatch, extra: { services } }) {
      services.purchases.subscribeToUpdates((update) => {
        dispatch(applyPurchaseUpdate(update)).catch(console.error);
      });
      services.network.subscribeToConnectivity((isOnline) => {
        if (isOnline) void dispatch(verifyEntitlement());
      });
    },
  });

  startListening({
    actionCreator: productPurchased,
    effect(_action, { dispatch, extra: { services } }) {
      services.haptics.playHaptic('success');
      dispatch(toastShown(strings.paywall.welcome));
    },
  });

  startListening({
    predicate: isLaunchOrForeground,
    async effect(_action, { dispatch, getState }) {
      await dispatch(verifyEntitlement());
      if (selectEntitlementStatus(getState()) === 'unconfirmed') {
        dispatch(toastShown(strings.paywall.unconfirmed.title));
      }
    },
  });
}
