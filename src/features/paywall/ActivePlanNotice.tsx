import BadgeCheck from 'lucide-react-native/icons/badge-check';

import { selectEntitlement } from '@/features/entitlement/entitlementSlice';
import { useAppSelector } from '@/store/hooks';
import { Notice } from '@/ui/Notice';
import { strings } from '@/ui/strings';

export function ActivePlanNotice() {
  const { source, expiresAt, willRenew } = useAppSelector(selectEntitlement);
  if (source === 'none') return null;
  const { activePlan, products, renewsOn, endsOn } = strings.paywall;
  const describeExpiry = willRenew ? renewsOn : endsOn;
  return (
    <Notice
      icon={BadgeCheck}
      title={activePlan(products[source].name)}
      message={
        expiresAt
          ? describeExpiry(
              new Date(expiresAt).toLocaleDateString(undefined, { dateStyle: 'medium' }),
            )
          : undefined
      }
    />
  );
}
