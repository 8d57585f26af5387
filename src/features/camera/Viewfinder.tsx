import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Size } from '@/domain/geometry';
import { computePreviewScale } from '@/domain/studioLight';
import { useServices } from '@/services/ServicesContext';
import { useAppSelector } from '@/store/hooks';
import type { RootState } from '@/store/types';
import { Fade } from '@/ui/Fade';
import { LoadingIndicator } from '@/ui/LoadingIndicator';
import { strings } from '@/ui/strings';
import { colors, motion, radii, studioLightColors } from '@/ui/tokens';

import { selectRecording } from './capture/recordingSlice';
import { selectStudioLight } from './captureSettingsSlice';
import { SHUTTER_AREA_HEIGHT } from './controls/BottomBar';
import { TOP_BAR_HEIGHT } from './controls/TopBar';
import { computePreviewLayout } from './previewLayout';
import { selectIsPreviewPaused, selectVisibleAspectRatio } from './session/cameraSelectors';
import { selectIsCameraOn, selectIsPreviewLive } from './session/cameraSlice';
import { usePreviewGesture } from './usePreviewGesture';

const NEON_RADIUS = 2 * radii.xl;
const NEON_TUBE_WIDTH = 6;

const selectIsSaving = (state: RootState) => selectRecording(state).status === 'saving';
const selectIsAwaitingFrame = (state: RootState) =>
  selectIsCameraOn(state) && !selectIsPreviewLive(state);

function createNeonShadow(color: string): string {
  return `0 0 0 3px ${color}, 0 0 28px 6px ${color}, inset 0 0 0 2px ${color}, inset 0 0 18px ${color}`;
}

/** The live picture. Studio light scales it with a transform, which leaves its crop unchanged. */
export function Viewfinder({ viewportSize }: { viewportSize: Size }) {
  const { render, views } = useServices();
  const safeArea = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const studioLight = useAppSelector(selectStudioLight);
  const aspectRatio = useAppSelector(selectVisibleAspectRatio);
  const isPaused = useAppSelector(selectIsPreviewPaused);
  const isSaving = useAppSelector(selectIsSaving);
  const isAwaitingFrame = useAppSelector(selectIsAwaitingFrame);
  const gesture = usePreviewGesture();

  const scale = computePreviewScale(studioLight);
  const { top, ...size } = computePreviewLayout(viewportSize, aspectRatio, scale, {
    statusBar: safeArea.top,
    topBar: safeArea.top + TOP_BAR_HEIGHT,
    shutter: safeArea.bottom + SHUTTER_AREA_HEIGHT,
  });
  const { fill, neon } = studioLightColors[studioLight.colour];

  return (
    <GestureDetector gesture={gesture}>
      <View style={[styles.viewfinder, studioLight.on && { backgroundColor: fill }]}>
        <Animated.View
          style={[
            styles.frame,
            size,
            { transform: [{ translateY: top }, { scale }] },
            !isMotionReduced && {
              transitionProperty: 'transform',
              transitionDuration: motion.resizeDurationMs,
            },
          ]}
        >
          <View
            accessible
            role="img"
            aria-label={isAwaitingFrame ? strings.camera.starting : strings.camera.preview}
            style={[styles.picture, studioLight.on && styles.rounded]}
          >
            <views.PreviewView
              testID="camera-preview"
              output={render.preview}
              isPaused={isPaused}
              style={StyleSheet.absoluteFill}
            />
            <Fade isVisible={isSaving} style={styles.shade} />
            {isAwaitingFrame && (
              <View style={styles.shade}>
                <LoadingIndicator />
              </View>
            )}
          </View>
          {studioLight.on && (
            <View
              testID="studio-light-frame"
              style={[styles.neonTube, { boxShadow: createNeonShadow(neon) }]}
            />
          )}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewfinder: { position: 'absolute', inset: 0, alignItems: 'center', overflow: 'hidden' },
  frame: { transformOrigin: 'top' },
  picture: { flex: 1, overflow: 'hidden', backgroundColor: colors.surface },
  rounded: { borderRadius: NEON_RADIUS },
  shade: { position: 'absolute', inset: 0, backgroundColor: colors.backdrop },
  neonTube: {
    position: 'absolute',
    inset: -NEON_TUBE_WIDTH,
    borderWidth: NEON_TUBE_WIDTH,
    borderRadius: NEON_RADIUS + NEON_TUBE_WIDTH,
    borderColor: colors.text,
    pointerEvents: 'none',
  },
});
