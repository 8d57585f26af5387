import { StatusBar } from 'expo-status-bar';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { strings } from '@/ui/strings';
import { Text } from '@/ui/Text';
import { colors, gradients, sizes, spacing } from '@/ui/tokens';

import { CameraError } from './CameraError';
import { BottomBar } from './controls/BottomBar';
import { CameraHints } from './controls/CameraHints';
import { CaptureProgress } from './controls/CaptureProgress';
import { TopBar } from './controls/TopBar';
import { selectCameraErrorCode, selectViewportSize, viewportMeasured } from './session/cameraSlice';
import { useCameraNavigation } from './useCameraNavigation';
import { useCaptureSetting } from './useCaptureSetting';
import { Viewfinder } from './Viewfinder';

export function CameraScreen() {
  const dispatch = useAppDispatch();
  const insets = useSafeAreaInsets();
  const { isVisible, isSheetOpen } = useCameraNavigation();
  const viewportSize = useAppSelector(selectViewportSize);
  const errorCode = useAppSelector(selectCameraErrorCode);
  const isLit = useCaptureSetting('studioLight').on && errorCode === null;

  return (
    <View
      onLayout={({ nativeEvent: { layout } }) =>
        dispatch(viewportMeasured({ width: layout.width, height: layout.height }))
      }
      style={styles.screen}
    >
      {isLit && isVisible && <StatusBar style="dark" />}
      <Text role="heading" style={styles.hiddenHeading}>
        {strings.common.appName}
      </Text>
      {/* It stays mounted under an error, because a presented frame is what clears the error. */}
      {viewportSize && <Viewfinder viewportSize={viewportSize} />}
      {!isLit && (
        <View style={styles.scrims}>
          <View style={[styles.topScrim, { height: 2 * insets.top }]} />
          <View style={styles.bottomScrim} />
        </View>
      )}
      {errorCode !== null && <View style={styles.errorBackground} />}
      <View
        style={[
          styles.controls,
          { marginTop: insets.top, marginBottom: Math.max(insets.bottom, spacing.md) },
        ]}
      >
        <TopBar />
        {errorCode === null ? (
          <>
            <CameraHints isSheetOpen={isSheetOpen} />
            <CaptureProgress />
            <BottomBar isSheetOpen={isSheetOpen} />
          </>
        ) : (
          <CameraError errorCode={errorCode} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: 'center', backgroundColor: colors.background, userSelect: 'none' },
  hiddenHeading: { position: 'absolute', width: 1, height: 1, overflow: 'hidden', opacity: 0 },
  scrims: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'space-between',
    pointerEvents: 'none',
  },
  topScrim: { opacity: 0.6, backgroundImage: gradients.topScrim },
  bottomScrim: { height: 280, opacity: 0.4, backgroundImage: gradients.bottomScrim },
  errorBackground: { position: 'absolute', inset: 0, backgroundColor: colors.background },
  controls: { flex: 1, width: '100%', maxWidth: sizes.contentWidth, pointerEvents: 'box-none' },
});
