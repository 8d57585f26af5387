import BadgeCheck from 'lucide-react-native/icons/badge-check';

import { selectEntitlement } from '@/features/entitlement/entitlementSlice';
import { useAppSelector } from '@/store/hooks';
import { Notice } from '@/ui/Notice';
import { strings } from '@/ui/strings';

export function ActivePlanNotice() {
  const { source, expiresAt, willRenew } = useAppSelector(selectEntitlement);
  if (source === 'none') return null;
  const { formatActivePlan, products, formatRenewalDate, formatEndDate } = strings.paywall;
  const formatExpiry = willRenew ? formatRenewalDate : formatEndDate;
  return (
    <Notice
      icon={BadgeCheck}
      title={formatActivePlan(products[source].name)}
      message={
        expiresAt
          ? formatExpiry(new Date(expiresAt).toLocaleDateString(undefined, { dateStyle: 'medium' }))
          : undefined
      }
    />
  );
}
