import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Info from 'lucide-react-native/icons/info';
import WifiOff from 'lucide-react-native/icons/wifi-off';

import { selectPurchaseStatus } from '@/features/entitlement/purchaseSlice';
import { useAppSelector } from '@/store/hooks';
import { Notice } from '@/ui/Notice';
import { strings } from '@/ui/strings';

/** Explains a purchase that has not unlocked Pro. */
export function PurchaseNotice() {
  const status = useAppSelector(selectPurchaseStatus);
  switch (status) {
    case 'pending':
      return <Notice icon={Hourglass} {...strings.paywall.pending} />;
    case 'cancelled':
      return <Notice icon={Info} {...strings.paywall.cancelled} />;
    case 'failed':
      return <Notice icon={CircleAlert} isError {...strings.paywall.failed} />;
    case 'unavailable':
      return <Notice icon={WifiOff} isError {...strings.errors['store-unavailable']} />;
    default:
      return null;
  }
}
