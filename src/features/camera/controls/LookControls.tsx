import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { IntensitySlider } from '@/features/effects/IntensitySlider';
import { LookGridButton } from '@/features/effects/LookGridButton';
import { LookStrip } from '@/features/effects/LookStrip';
import { colors, radii, sizes, spacing } from '@/ui/tokens';

import { openCameraSheet } from '../sheets/sheetRoutes';
import { useEffectControlProps } from '../useEffectControlProps';

const openLookGrid = () => openCameraSheet('looks');

/** The only part of the camera screen that renders during an intensity drag. */
export function LookControls({ isPaused }: { isPaused: boolean }) {
  const { output, ...controlProps } = useEffectControlProps();
  const isWideWindow = useWindowDimensions().width > sizes.contentWidth;
  return (
    <>
      <View style={styles.intensityRow}>
        <IntensitySlider {...controlProps} />
        <LookGridButton disabled={controlProps.disabled} onPress={openLookGrid} />
      </View>
      <View style={isWideWindow && styles.tray}>
        <LookStrip
          output={output}
          isPaused={isPaused}
          onOpenGrid={openLookGrid}
          {...controlProps}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  // Gives the strip an edge to scroll under where it does not reach the edges of the window.
  tray: {
    marginHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.lg,
    backgroundColor: colors.overlay,
    overflow: 'hidden',
  },
  intensityRow: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.sm,
  },
});
