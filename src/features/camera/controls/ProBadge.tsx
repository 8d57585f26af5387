import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { selectTier } from '@/features/entitlement/entitlementSlice';
import { useAppSelector } from '@/store/hooks';
import { strings } from '@/ui/strings';
import { Text } from '@/ui/Text';
import { colors, fontFamilies, gradients, radii, sizes } from '@/ui/tokens';
import { Touchable } from '@/ui/Touchable';

/** Filled while it offers Pro, and only outlined once Pro is owned. */
export function ProBadge({ disabled }: { disabled: boolean }) {
  const isPro = useAppSelector(selectTier) === 'pro';
  return (
    <Touchable
      label={strings.common.pro}
      disabled={disabled}
      onPress={() => router.navigate('/paywall')}
      style={styles.target}
    >
      <View style={styles.badge}>
        <View style={[styles.face, isPro && styles.owned]}>
          <Text
            variant="label"
            color={isPro ? 'text' : 'textOnAccent'}
            maxFontSizeMultiplier={1.2}
            style={styles.label}
          >
            {strings.common.pro}
          </Text>
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  badge: {
    height: 28,
    padding: 1.5,
    borderRadius: radii.pill,
    backgroundImage: gradients.iridescent,
  },
  face: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  owned: { backgroundColor: colors.surface },
  label: { fontFamily: fontFamilies.semibold },
});
