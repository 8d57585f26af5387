import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Svg, { Path } from 'react-native-svg';

import { getAdjustableProps, type AdjustableOptions } from '@/ui/getAdjustableProps';
import { colors, radii, sizes } from '@/ui/tokens';

export const HANDLE_WIDTH = 16;
export const HANDLE_HEIGHT = 48;

/** Most of the target lies outside the range, so that both stay reachable on a 1 s range. */
const TARGET_INNER_WIDTH = 12;
const TARGET_OUTER_WIDTH = sizes.touchTarget - TARGET_INNER_WIDTH;

interface TrimHandleProps extends AdjustableOptions {
  edge: 'start' | 'end';
  /** The position of the range's edge in the parent. */
  offset: number;
  onDrag: (translationX: number) => void;
  onDragEnd: (translationX: number) => void;
}

export function TrimHandle({ edge, offset, onDrag, onDragEnd, ...options }: TrimHandleProps) {
  const gesture = usePanGesture({
    enabled: !options.disabled,
    minDistance: 0,
    runOnJS: true,
    onActivate: ({ translationX }) => onDrag(translationX),
    onUpdate: ({ translationX }) => onDrag(translationX),
    onDeactivate: ({ translationX }) => onDragEnd(translationX),
  });
  const left = offset - (edge === 'start' ? TARGET_OUTER_WIDTH : TARGET_INNER_WIDTH);

  return (
    <View style={[styles.position, { left }]}>
      <GestureDetector gesture={gesture}>
        <View {...getAdjustableProps(options)} style={[styles.target, styles[edge]]}>
          <View aria-hidden style={edge === 'end' && styles.mirrored}>
            <Svg width={HANDLE_WIDTH} height={HANDLE_HEIGHT} viewBox="0 0 16 48">
              <Path d="M16 0H8a8 8 0 0 0-8 8v32a8 8 0 0 0 8 8h8z" fill={colors.text} />
              <Path
                d="m10 17-4 7 4 7"
                fill="none"
                stroke={colors.textOnAccent}
                strokeWidth={2.5}
                strokeLinecap="round"
                strokeLinejoin="round"
              />
            </Svg>
          </View>
        </View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  position: { position: 'absolute', top: 0 },
  target: { width: sizes.touchTarget, borderRadius: radii.sm, cursor: 'pointer' },
  start: { alignItems: 'flex-end', paddingRight: TARGET_INNER_WIDTH },
  end: { alignItems: 'flex-start', paddingLeft: TARGET_INNER_WIDTH },
  mirrored: { transform: [{ scaleX: -1 }] },
});
