import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactNode } from 'react';
import { Modal, Platform, Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  GestureDetector,
  GestureHandlerRootView,
  usePanGesture,
} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { IconButton } from './IconButton';
import { strings } from './strings';
import { Text } from './Text';
import { colors, motion, radii, sizes, spacing } from './tokens';

/** A drag closes the sheet if it would pass this fraction of its height within `PROJECTION_SECONDS`. */
const CLOSE_FRACTION = 0.35;
const PROJECTION_SECONDS = 0.15;

export interface SheetProps {
  title: string;
  /** Called after the closing animation. The caller then unmounts the sheet. */
  onClosed: () => void;
  /** Whether the sheet is the content of a `transparentModal` route. */
  isRoute?: boolean;
  children: (closeSheet: () => void) => ReactNode;
}

/** A bottom sheet that leaves the picture undimmed. Content that can overflow brings its own ScrollView. */
export function Sheet({ title, onClosed, isRoute, children }: SheetProps) {
  const insets = useSafeAreaInsets();
  const sheetHeight = useSharedValue(useWindowDimensions().height);
  const hiddenFraction = useSharedValue(1);

  useEffect(() => hiddenFraction.set(withSpring(0, motion.spring)), [hiddenFraction]);

  const isClosing = useSharedValue(false);
  function closeSheet() {
    'worklet';
    if (isClosing.get()) return;
    isClosing.set(true);
    hiddenFraction.set(
      withTiming(1, { duration: motion.fadeDurationMs }, () => scheduleOnRN(onClosed)),
    );
  }

  const dragGesture = usePanGesture({
    activeOffsetY: [-spacing.sm, spacing.sm],
    onUpdate(event) {
      'worklet';
      if (!isClosing.get()) hiddenFraction.set(event.translationY / sheetHeight.get());
    },
    onDeactivate(event) {
      'worklet';
      const projectedOffset = event.translationY + event.velocityY * PROJECTION_SECONDS;
      if (projectedOffset > sheetHeight.get() * CLOSE_FRACTION) closeSheet();
      else if (!isClosing.get()) hiddenFraction.set(withSpring(0, motion.spring));
    },
  });
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: Math.max(0, hiddenFraction.get()) * sheetHeight.get() }],
  }));

  const content = (
    <GestureHandlerRootView
      accessibilityViewIsModal
      onAccessibilityEscape={closeSheet}
      style={[styles.root, { paddingTop: insets.top + spacing.xl }]}
    >
      <Animated.View
        onLayout={(event) => sheetHeight.set(event.nativeEvent.layout.height)}
        style={[styles.sheet, { paddingBottom: insets.bottom + spacing.lg }, slideStyle]}
      >
        <GestureDetector gesture={dragGesture}>
          <View style={styles.header}>
            <View style={styles.handle} />
            <View style={styles.titleRow}>
              <Text role="heading" variant="title" style={styles.title}>
                {title}
              </Text>
              <IconButton
                icon={X}
                variant="surface"
                label={strings.common.close}
                onPress={closeSheet}
              />
            </View>
          </View>
        </GestureDetector>
        {children(closeSheet)}
      </Animated.View>
      {/* After the sheet in document order, so that the sheet receives the initial focus. */}
      <Pressable aria-hidden tabIndex={-1} onPress={closeSheet} style={StyleSheet.absoluteFill} />
    </GestureHandlerRootView>
  );

  // On phones the navigator presents the route modally. In a browser only Modal traps the focus.
  if (isRoute && Platform.OS !== 'web') return content;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={closeSheet}
    >
      {content}
    </Modal>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  sheet: {
    zIndex: 1,
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.contentWidth,
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
    backgroundColor: colors.surface,
  },
  header: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm, paddingBottom: spacing.md },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    borderRadius: radii.pill,
    backgroundColor: colors.track,
  },
  titleRow: { flexDirection: 'row', alignItems: 'center', paddingTop: spacing.xs },
  title: { flex: 1, paddingLeft: spacing.xs },
});
