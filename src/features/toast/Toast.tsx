import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { Text } from '@/ui/Text';
import { colors, motion, radii, sizes, spacing } from '@/ui/tokens';
import { useAnnouncement } from '@/ui/useAnnouncement';

import { selectToast, toastExpired } from './toastSlice';

const BASE_DURATION_MS = 2500;
const DURATION_PER_CHARACTER_MS = 50;

/** Shows the current toast below the top bar, without taking touches. */
export function Toast() {
  const dispatch = useAppDispatch();
  const toast = useAppSelector(selectToast);
  const { top } = useSafeAreaInsets();
  useAnnouncement(toast?.message);

  useEffect(() => {
    if (!toast) return undefined;
    const durationMs = BASE_DURATION_MS + toast.message.length * DURATION_PER_CHARACTER_MS;
    const timer = setTimeout(() => dispatch(toastExpired()), durationMs);
    return () => clearTimeout(timer);
  }, [dispatch, toast]);

  return (
    <View role="status" aria-live="polite" style={[styles.region, { top }]}>
      {toast && (
        <Animated.View entering={FadeInUp.duration(motion.fadeDurationMs)} style={styles.toast}>
          <Text variant="label" color="textOnAccent" style={styles.message}>
            {toast.message}
          </Text>
        </Animated.View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  region: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    marginTop: sizes.touchTarget + spacing.xl,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    maxWidth: sizes.contentWidth,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.lg,
    backgroundColor: colors.text,
    boxShadow: `0 4px 16px ${colors.backdrop}`,
  },
  message: { textAlign: 'center' },
});
