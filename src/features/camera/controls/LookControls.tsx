import type { PropsWithChildren } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { IntensitySlider } from '@/features/effects/IntensitySlider';
import { LookGridButton } from '@/features/effects/LookGridButton';
import { LookStrip } from '@/features/effects/LookStrip';
import { useAppSelector } from '@/store/hooks';
import { colors, radii, sizes, spacing } from '@/ui/tokens';

import { selectIsPreviewPaused } from '../session/cameraSelectors';
import { openCameraSheet } from '../sheets/sheetRoutes';
import { useCaptureSetting } from '../useCaptureSetting';
import { useEffectControlProps } from '../useEffectControlProps';

const openLookGrid = () => openCameraSheet('looks');

/**
 * The only part of the camera screen that renders during an intensity drag. `children` are further
 * buttons of the toolbar.
 */
export function LookControls({ isPaused, children }: PropsWithChildren<{ isPaused: boolean }>) {
  const { output, ...controlProps } = useEffectControlProps();
  const isPreviewPaused = useAppSelector(selectIsPreviewPaused);
  const isWideWindow = useWindowDimensions().width > sizes.contentWidth;
  const isLit = useCaptureSetting('studioLight').on;
  const hasPanel = isWideWindow || isLit;
  return (
    <View style={[styles.controls, hasPanel && styles.panel, isLit && styles.opaque]}>
      <LookStrip
        output={output}
        isPaused={isPaused || isPreviewPaused}
        onOpenGrid={openLookGrid}
        {...controlProps}
      />
      <View style={[styles.toolbar, !hasPanel && styles.pill]}>
        <LookGridButton variant="plain" disabled={controlProps.disabled} onPress={openLookGrid} />
        <IntensitySlider {...controlProps} />
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.xs },
  // Gives the strip an edge to scroll under where it does not reach the edges of the picture.
  panel: {
    gap: 0,
    marginHorizontal: spacing.md,
    paddingTop: spacing.xs,
    borderRadius: radii.lg,
    backgroundColor: colors.overlay,
    overflow: 'hidden',
  },
  // Hides the studio light's neon edge, which would cross the controls.
  opaque: { backgroundColor: colors.surface },
  toolbar: { flexDirection: 'row', paddingHorizontal: spacing.xs },
  pill: { marginHorizontal: spacing.md, borderRadius: radii.pill, backgroundColor: colors.overlay },
});
