import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import type { Capture } from '@/domain/capture';
import { clampValue } from '@/domain/math';
import { getTrimDurationMs, moveTrimEnd, moveTrimStart, type TrimRange } from '@/domain/trim';
import type { RenderOutput } from '@/services/RenderService';
import { strings } from '@/ui/strings';
import { Text } from '@/ui/Text';
import { colors, radii, spacing } from '@/ui/tokens';

import { useEditCapture } from '../useEditCapture';
import { Filmstrip } from './Filmstrip';
import { HANDLE_HEIGHT, HANDLE_WIDTH, TrimHandle } from './TrimHandle';

const KEYBOARD_STEP_MS = 100;
const PLAYHEAD_WIDTH = 4;

const EDGES = [
  { edge: 'start', fieldName: 'trimStartMs', moveEdge: moveTrimStart },
  { edge: 'end', fieldName: 'trimEndMs', moveEdge: moveTrimEnd },
] as const;

export interface TrimBarProps {
  capture: Capture;
  /** The picture of Review. Null until the source is open. */
  output: RenderOutput | null;
  positionMs: SharedValue<number>;
  disabled: boolean;
  /** Called with the source time to show, and with null when playback can resume. */
  onScrub: (positionMs: number | null) => void;
}

export function TrimBar({ capture, output, positionMs, disabled, onScrub }: TrimBarProps) {
  const editCapture = useEditCapture(capture.id);
  const [width, setWidth] = useState(0);
  const [draggedRange, setDraggedRange] = useState<TrimRange | null>(null);
  const range = draggedRange ?? capture;
  const durationMs = capture.durationMs ?? 0;
  const pointsPerMs = width / durationMs;
  const startOffset = range.trimStartMs * pointsPerMs;
  const endOffset = range.trimEndMs * pointsPerMs;

  const scrubToTouch = ({ x }: { x: number }) =>
    onScrub(clampValue(x / pointsPerMs, range.trimStartMs, range.trimEndMs));
  const scrubGesture = usePanGesture({
    enabled: !disabled,
    minDistance: 0,
    runOnJS: true,
    onBegin: (touch) => scrubToTouch(touch),
    onUpdate: (touch) => scrubToTouch(touch),
    onFinalize: () => onScrub(null),
  });
  const playheadStyle = useAnimatedStyle(() => {
    const offset = positionMs.get() * pointsPerMs - PLAYHEAD_WIDTH / 2;
    const translateX = clampValue(offset, startOffset, endOffset - PLAYHEAD_WIDTH);
    return { transform: [{ translateX }] };
  });

  function renderHandle({ edge, fieldName, moveEdge }: (typeof EDGES)[number]) {
    const getDraggedTimeMs = (translationX: number) =>
      capture[fieldName] + translationX / pointsPerMs;

    function previewEdge(timeMs: number): TrimRange {
      const newRange = moveEdge(capture, timeMs, durationMs);
      setDraggedRange(newRange);
      onScrub(newRange[fieldName]);
      return newRange;
    }

    function commitEdge(timeMs: number) {
      editCapture(previewEdge(timeMs));
      setDraggedRange(null);
      onScrub(null);
    }

    return (
      <TrimHandle
        key={edge}
        edge={edge}
        offset={range[fieldName] * pointsPerMs}
        label={strings.review.trimEdges[edge]}
        value={range[fieldName]}
        valueText={strings.review.formatSeconds(range[fieldName])}
        minimum={0}
        maximum={durationMs}
        step={KEYBOARD_STEP_MS}
        disabled={disabled}
        onChange={commitEdge}
        onDrag={(translationX) => previewEdge(getDraggedTimeMs(translationX))}
        onDragEnd={(translationX) => commitEdge(getDraggedTimeMs(translationX))}
      />
    );
  }

  return (
    <View testID="trim-bar" style={[styles.bar, disabled && styles.disabled]}>
      <View onLayout={(event) => setWidth(event.nativeEvent.layout.width)} style={styles.track}>
        <GestureDetector gesture={scrubGesture}>
          <View collapsable={false} style={styles.track}>
            {output && <Filmstrip capture={capture} output={output} />}
          </View>
        </GestureDetector>
        <View style={[styles.layer, styles.excluded, { left: 0, width: startOffset }]} />
        <View style={[styles.layer, styles.excluded, { left: endOffset, right: 0 }]} />
        <View
          style={[styles.layer, styles.range, { left: startOffset, right: width - endOffset }]}
        />
        {!draggedRange && <Animated.View style={[styles.layer, styles.playhead, playheadStyle]} />}
        {EDGES.map(renderHandle)}
      </View>
      {draggedRange && (
        <View style={styles.duration}>
          <Text variant="label" color="textOnAccent" style={styles.durationText}>
            {strings.review.formatSeconds(getTrimDurationMs(draggedRange))}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flex: 1,
    paddingHorizontal: HANDLE_WIDTH,
    borderRadius: radii.sm,
    backgroundColor: colors.surface,
  },
  disabled: { opacity: 0.4 },
  track: { height: HANDLE_HEIGHT },
  layer: { position: 'absolute', top: 0, bottom: 0, pointerEvents: 'none' },
  excluded: { backgroundColor: colors.overlay },
  // The margin hides the seam that a fractional offset leaves beside a handle.
  range: {
    marginHorizontal: -1,
    borderTopWidth: 3,
    borderBottomWidth: 3,
    borderColor: colors.text,
  },
  playhead: {
    left: 0,
    width: PLAYHEAD_WIDTH,
    marginVertical: -spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.text,
    boxShadow: `0 0 3px 1px ${colors.backdrop}`,
  },
  duration: {
    position: 'absolute',
    bottom: HANDLE_HEIGHT + spacing.xl,
    alignSelf: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.text,
  },
  durationText: { fontVariant: ['tabular-nums'] },
});
