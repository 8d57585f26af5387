import { useEffect, useId } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import type { ActiveRecording } from '@/domain/recording';
import { IridescentGradient } from '@/ui/IridescentGradient';
import { colors } from '@/ui/tokens';

export const SHUTTER_SIZE = 76;

const CENTER = SHUTTER_SIZE / 2;
const RING = { cx: CENTER, cy: CENTER, r: CENTER - 4, strokeWidth: 4, fill: 'none' };
const CIRCUMFERENCE = 2 * Math.PI * RING.r;

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

/** Complete at rest. During a recording it shows the time that remains until the cap. */
export function ShutterRing({ recording }: { recording: ActiveRecording | null }) {
  const gradientId = useId();
  const recordedFraction = useSharedValue(0);
  const { startTimeMs, capMs } = recording ?? {};

  useEffect(() => {
    if (startTimeMs === undefined || capMs === undefined) return undefined;
    const recordedMs = Math.min(capMs, performance.now() - startTimeMs);
    recordedFraction.set(recordedMs / capMs);
    // The ring carries information, so it also moves with reduced motion.
    const timing = { easing: Easing.linear, reduceMotion: ReduceMotion.Never };
    recordedFraction.set(withTiming(1, { ...timing, duration: capMs - recordedMs }));
    return () => recordedFraction.set(0);
  }, [recordedFraction, startTimeMs, capMs]);

  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: CIRCUMFERENCE * (2 - recordedFraction.get()),
  }));

  return (
    <Svg aria-hidden width={SHUTTER_SIZE} height={SHUTTER_SIZE} style={styles.ring}>
      <IridescentGradient id={gradientId} />
      <Circle {...RING} stroke={colors.track} />
      <AnimatedCircle
        {...RING}
        stroke={`url(#${gradientId})`}
        strokeLinecap="round"
        strokeDasharray={[CIRCUMFERENCE, CIRCUMFERENCE]}
        animatedProps={animatedProps}
      />
    </Svg>
  );
}

const styles = StyleSheet.create({
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
