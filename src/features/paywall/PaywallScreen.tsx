import { useIsFocused } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import { useEffect, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { selectTier } from '@/features/entitlement/entitlementSlice';
import { paywallViewed, selectPurchaseStatus } from '@/features/entitlement/purchaseSlice';
import { restorePurchases } from '@/features/entitlement/purchaseThunks';
import { navigateBack } from '@/features/shell/navigation';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { Button } from '@/ui/Button';
import { IconButton } from '@/ui/IconButton';
import { strings } from '@/ui/strings';
import { Text } from '@/ui/Text';
import { colors, sizes, spacing } from '@/ui/tokens';
import { useIsShortWindow } from '@/ui/useIsShortWindow';

import { ActivePlanNotice } from './ActivePlanNotice';
import { BenefitList } from './BenefitList';
import { EffectShowcase } from './EffectShowcase';
import { PaywallLinks } from './PaywallLinks';
import { PurchaseForm } from './PurchaseForm';

export function PaywallScreen() {
  const dispatch = useAppDispatch();
  const insets = useSafeAreaInsets();
  const isShortWindow = useIsShortWindow();
  const isFocused = useIsFocused();
  const isPro = useAppSelector(selectTier) === 'pro';
  const isRestoring = useAppSelector(selectPurchaseStatus) === 'restoring';
  const [wasOpenedAsPro] = useState(isPro);
  const [isScrolled, setIsScrolled] = useState(false);

  useEffect(() => void dispatch(paywallViewed()), [dispatch]);

  useEffect(() => {
    if (isFocused && isPro && !wasOpenedAsPro) navigateBack();
  }, [isFocused, isPro, wasOpenedAsPro]);

  return (
    <View style={styles.screen}>
      <View
        style={[
          styles.header,
          isScrolled && styles.opaque,
          { paddingTop: insets.top + spacing.md },
        ]}
      >
        <IconButton icon={X} label={strings.common.close} onPress={navigateBack} />
        <Button
          isCompact
          label={strings.paywall.restore}
          isBusy={isRestoring}
          onPress={() => dispatch(restorePurchases())}
          style={styles.restoreButton}
        />
      </View>
      <ScrollView
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) =>
          setIsScrolled(nativeEvent.contentOffset.y > sizes.touchTarget)
        }
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom }]}
      >
        <EffectShowcase />
        <View style={[styles.body, isShortWindow && styles.shortBody]}>
          <Text role="heading" variant={isShortWindow ? 'title' : 'display'} style={styles.title}>
            {isPro ? strings.paywall.proTitle : strings.paywall.title}
          </Text>
          <BenefitList />
          {isPro ? <ActivePlanNotice /> : <PurchaseForm />}
        </View>
        <PaywallLinks />
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignSelf: 'center', width: '100%', maxWidth: sizes.contentWidth },
  header: {
    position: 'absolute',
    zIndex: 1,
    width: '100%',
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
    pointerEvents: 'box-none',
  },
  // Keeps the translucent buttons legible while text scrolls under them.
  opaque: { backgroundColor: colors.background },
  restoreButton: { backgroundColor: colors.overlay },
  content: { flexGrow: 1 },
  body: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  shortBody: { gap: spacing.sm },
  title: { textAlign: 'center' },
});
