import Lock from 'lucide-react-native/icons/lock';
import { StyleSheet, View } from 'react-native';

import { describeLockReasons } from '@/features/effects/describeLockReasons';
import { IntensitySlider } from '@/features/effects/IntensitySlider';
import { LookGridButton } from '@/features/effects/LookGridButton';
import { LookStrip } from '@/features/effects/LookStrip';
import { useAppSelector } from '@/store/hooks';
import { Hint } from '@/ui/Hint';
import { strings } from '@/ui/strings';
import { spacing } from '@/ui/tokens';

import { selectCaptureLockReasons } from '../session/cameraSelectors';
import { openCameraSheet } from '../sheets/sheetRoutes';
import { useEffectControlProps } from '../useEffectControlProps';

const openLookGrid = () => openCameraSheet('looks');

/** The only part of the camera screen that renders during an intensity drag. */
export function LookControls({ isPaused }: { isPaused: boolean }) {
  const { output, ...controlProps } = useEffectControlProps();
  const lockReasons = useAppSelector(selectCaptureLockReasons);
  return (
    <>
      {lockReasons.length > 0 && (
        <View style={styles.lockHint}>
          <Hint
            icon={Lock}
            message={strings.camera.formatVideoLock(describeLockReasons(lockReasons))}
          />
        </View>
      )}
      <View style={styles.intensityRow}>
        <IntensitySlider {...controlProps} />
        <LookGridButton disabled={controlProps.disabled} onPress={openLookGrid} />
      </View>
      <LookStrip output={output} isPaused={isPaused} onOpenGrid={openLookGrid} {...controlProps} />
    </>
  );
}

const styles = StyleSheet.create({
  lockHint: { paddingHorizontal: spacing.md, paddingBottom: spacing.xs },
  intensityRow: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.sm,
  },
});
