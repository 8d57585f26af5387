import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useServices } from '@/services/ServicesContext';
import { Icon } from '@/ui/Icon';
import { strings } from '@/ui/strings';
import { Text } from '@/ui/Text';
import { colors, motion, radii, spacing } from '@/ui/tokens';
import { Touchable } from '@/ui/Touchable';

import { DELETE_BUTTON_WIDTH, resolveSwipe, type SwipeOutcome } from './swipeOutcome';

interface SwipeToDeleteProps {
  isRevealed: boolean;
  onRevealedChange: (isRevealed: boolean) => void;
  /** Resolves to whether the item was deleted. If it was not, the item returns. */
  onDelete: () => Promise<boolean>;
  /** `guardPress` runs an action unless the press ends a swipe or closes the item. */
  children: (guardPress: (runAction: () => void) => void) => ReactNode;
}

/** A partial swipe to the left reveals Delete, and a full swipe deletes. */
export function SwipeToDelete(props: SwipeToDeleteProps) {
  const { isRevealed, onRevealedChange, onDelete, children } = props;
  const { haptics } = useServices();
  const [phase, setPhase] = useState<'idle' | 'swiping' | 'deleting'>('idle');
  const width = useSharedValue(0);
  const offset = useSharedValue(0);
  const hasSwiped = useSharedValue(false);
  const idleOffset = isRevealed ? -DELETE_BUTTON_WIDTH : 0;

  useEffect(() => {
    if (phase === 'swiping') return;
    offset.set(withSpring(phase === 'deleting' ? -width.get() : idleOffset, motion.spring));
  });

  async function deleteItem() {
    haptics.playHaptic('impact');
    setPhase('deleting');
    if (!(await onDelete())) setPhase('idle');
  }

  function finishSwipe(outcome: SwipeOutcome) {
    setPhase('idle');
    onRevealedChange(outcome === 'reveal');
    if (outcome === 'delete') void deleteItem();
  }

  // A browser sends a click at the end of a mouse drag, because the item moves with the pointer.
  function guardPress(runAction: () => void) {
    if (hasSwiped.get()) hasSwiped.set(false);
    else if (isRevealed) onRevealedChange(false);
    else runAction();
  }

  const gesture = usePanGesture({
    enabled: phase !== 'deleting',
    activeOffsetX: isRevealed ? [-spacing.md, spacing.md] : -spacing.md,
    failOffsetY: [-spacing.md, spacing.md],
    // Lets a browser scroll by touch. The same prop on `GestureDetector` is reset on every update.
    // @ts-expect-error The gesture reads this option, but its public type omits it.
    touchAction: 'pan-y',
    onBegin() {
      'worklet';
      hasSwiped.set(false);
    },
    onActivate() {
      'worklet';
      hasSwiped.set(true);
      scheduleOnRN(setPhase, 'swiping');
    },
    onUpdate({ translationX }) {
      'worklet';
      offset.set(Math.min(0, idleOffset + translationX));
    },
    onDeactivate({ velocityX, canceled }) {
      'worklet';
      const outcome = canceled ? 'close' : resolveSwipe(offset.get(), velocityX, width.get());
      scheduleOnRN(finishSwipe, outcome);
    },
  });
  const contentStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  return (
    <View onLayout={(event) => width.set(event.nativeEvent.layout.width)} style={styles.container}>
      <GestureDetector gesture={gesture}>
        <Animated.View style={[styles.content, contentStyle]}>
          {children(guardPress)}
          <View style={styles.action}>
            {(isRevealed || phase !== 'idle') && (
              <Touchable label={strings.gallery.delete} onPress={deleteItem} style={styles.button}>
                <Icon icon={Trash} color="textOnAccent" />
                <Text variant="label" color="textOnAccent">
                  {strings.gallery.delete}
                </Text>
              </Touchable>
            )}
          </View>
        </Animated.View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, borderRadius: radii.lg, overflow: 'hidden' },
  content: { flex: 1 },
  action: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: '100%',
    width: '100%',
    backgroundColor: colors.recording,
  },
  button: {
    flex: 1,
    width: DELETE_BUTTON_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
});
