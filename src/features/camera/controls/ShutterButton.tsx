import X from 'lucide-react-native/icons/x';
import { ActivityIndicator, Pressable, StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import type { CaptureType } from '@/domain/captureSettings';
import type { RecordingState } from '@/domain/recording';
import { useAppSelector } from '@/store/hooks';
import { Icon } from '@/ui/Icon';
import { LockBadge } from '@/ui/LockBadge';
import { strings } from '@/ui/strings';
import { colors, motion, radii } from '@/ui/tokens';

import { selectRecording } from '../capture/recordingSlice';
import { selectCanStartCapture, selectCaptureLockReasons } from '../session/cameraSelectors';
import { useCaptureSetting } from '../useCaptureSetting';
import { SHUTTER_SIZE, ShutterRing } from './ShutterRing';
import { useShutterFocus } from './useShutterFocus';
import { useShutterHandlers } from './useShutterHandlers';

const FACE_SIZE = 58;
/** A thumb that drifts off the shutter keeps recording. */
const PRESS_RETENTION_OFFSET = 1000;

function getShutterLabel({ status }: RecordingState, mode: CaptureType): string {
  switch (status) {
    case 'idle':
      return mode === 'photo' ? strings.camera.takePhoto : strings.camera.startRecording;
    case 'countdown':
      return strings.camera.cancelTimer;
    case 'starting':
    case 'recording':
      return strings.camera.stopRecording;
    case 'saving':
      return strings.camera.saving;
  }
}

export function ShutterButton() {
  const mode = useCaptureSetting('mode');
  const recording = useAppSelector(selectRecording);
  const canStartCapture = useAppSelector(selectCanStartCapture);
  const isLocked = useAppSelector((state) => selectCaptureLockReasons(state).length > 0);
  const handlers = useShutterHandlers(mode);
  const transitionDuration = useReducedMotion() ? 0 : motion.fadeDurationMs;
  const isIdle = recording.status === 'idle';
  const isCountingDown = recording.status === 'countdown';
  const isSaving = recording.status === 'saving';
  const isUnavailable = isIdle && !canStartCapture;
  const isEnabled = !isSaving && !isUnavailable;
  const shutterRef = useShutterFocus(isEnabled);

  return (
    <Pressable
      ref={shutterRef}
      role="button"
      testID="shutter"
      aria-label={getShutterLabel(recording, mode)}
      accessibilityHint={isIdle && mode === 'video' ? strings.camera.recordingHint : undefined}
      disabled={!isEnabled}
      cancelable={false}
      pressRetentionOffset={PRESS_RETENTION_OFFSET}
      style={styles.button}
      {...handlers}
    >
      {({ pressed }) => (
        <>
          <ShutterRing recording={recording.status === 'recording' ? recording : null} />
          <Animated.View
            style={[
              styles.face,
              mode === 'video' && styles.videoFace,
              pressed && styles.pressedFace,
              isUnavailable && styles.unavailableFace,
              !isIdle && styles.stopFace,
              (isCountingDown || isSaving) && styles.hiddenFace,
              { transitionProperty: 'all', transitionDuration },
            ]}
          />
          {isIdle && isLocked && <LockBadge />}
          {isCountingDown && (
            <View style={styles.cancelIcon}>
              <Icon icon={X} size={30} />
            </View>
          )}
          {isSaving && (
            <ActivityIndicator aria-hidden color={colors.text} style={StyleSheet.absoluteFill} />
          )}
        </>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.overlay,
    userSelect: 'none',
  },
  face: {
    width: FACE_SIZE,
    height: FACE_SIZE,
    borderRadius: FACE_SIZE / 2,
    backgroundColor: colors.text,
  },
  videoFace: { backgroundColor: colors.recording },
  pressedFace: { transform: [{ scale: 0.88 }] },
  unavailableFace: { opacity: 0.4 },
  stopFace: { borderRadius: radii.md, transform: [{ scale: 0.5 }] },
  hiddenFace: { opacity: 0 },
  cancelIcon: { position: 'absolute' },
});
