import { useState } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';

import { clampValue, interpolateLinear } from '@/domain/math';

import { getAdjustableProps, type AdjustableOptions } from './getAdjustableProps';
import { colors, radii, sizes } from './tokens';

const THUMB_SIZE = 16;
const TRACK_HEIGHT = 3;

interface SliderProps extends AdjustableOptions {
  style?: StyleProp<ViewStyle>;
}

/** Selects an integer. */
export function Slider({ style, ...options }: SliderProps) {
  const { value, minimum, maximum, onChange, disabled } = options;
  const [width, setWidth] = useState(0);
  const travel = Math.max(1, width - THUMB_SIZE);
  const thumbOffset = (travel * (value - minimum)) / (maximum - minimum);

  function handleTouch({ x }: { x: number }) {
    const fraction = clampValue((x - THUMB_SIZE / 2) / travel, 0, 1);
    onChange(Math.round(interpolateLinear(minimum, maximum, fraction)));
  }
  const gesture = usePanGesture({
    enabled: !disabled,
    minDistance: 0,
    runOnJS: true,
    onBegin: handleTouch,
    onUpdate: handleTouch,
  });

  return (
    <GestureDetector gesture={gesture}>
      <View
        {...getAdjustableProps(options)}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        style={[styles.container, disabled && styles.disabled, style]}
      >
        <View style={styles.rail}>
          <View style={styles.track}>
            <View style={[styles.fill, { width: thumbOffset + THUMB_SIZE / 2 }]} />
          </View>
          <View style={[styles.thumb, { transform: [{ translateX: thumbOffset }] }]} />
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  container: { height: sizes.touchTarget, justifyContent: 'center', cursor: 'pointer' },
  disabled: { opacity: 0.4 },
  rail: { height: THUMB_SIZE, justifyContent: 'center' },
  track: { borderRadius: radii.pill, backgroundColor: colors.track, overflow: 'hidden' },
  fill: { height: TRACK_HEIGHT, backgroundColor: colors.text },
  thumb: {
    position: 'absolute',
    left: 0,
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.text,
    boxShadow: `0 1px 4px ${colors.backdrop}`,
  },
});
