import { StyleSheet, View } from 'react-native';

import { BackgroundOnlyHint } from '@/features/effects/BackgroundOnlyHint';
import { useServices } from '@/services/ServicesContext';
import { useAppSelector } from '@/store/hooks';
import { spacing } from '@/ui/tokens';

import { SilentRecordingBanner } from './SilentRecordingBanner';
import { selectIsShutterIdle } from '../capture/recordingSlice';
import { selectPreviewEffect } from '../session/cameraSelectors';
import { StudioLightHint } from '../studioLight/StudioLightHint';

/** Fills the space between the bars, and stacks its messages below the top bar. */
export function CameraHints({ isSheetOpen }: { isSheetOpen: boolean }) {
  const { render } = useServices();
  const isIdle = useAppSelector(selectIsShutterIdle);
  const backgroundOnly = useAppSelector((state) => selectPreviewEffect(state).backgroundOnly);
  return (
    <View style={styles.hints}>
      <SilentRecordingBanner />
      {isIdle && <StudioLightHint isSheetOpen={isSheetOpen} />}
      <BackgroundOnlyHint output={render.preview} effect={{ backgroundOnly }} />
    </View>
  );
}

const styles = StyleSheet.create({
  hints: { flex: 1, paddingHorizontal: spacing.md, pointerEvents: 'box-none' },
});
