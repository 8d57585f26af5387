import { SkiaPictureView } from '@shopify/react-native-skia';
import { useEffect, useRef, useState } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';

import type { EffectSettings } from '@/domain/effects';
import type { Size } from '@/domain/geometry';
import type { PreviewViewProps, RenderViews } from '@/services/RenderService';

import type { NativeRenderService } from './createNativeRenderService';

interface RenderViewProps extends PreviewViewProps {
  effect?: EffectSettings;
  isPaused?: boolean;
}

export function createNativeRenderViews({ attachView }: NativeRenderService): RenderViews {
  function RenderView({ output, effect, isPaused = false, style, testID }: RenderViewProps) {
    const pictureViewRef = useRef<SkiaPictureView>(null);
    const [{ width, height }, setSize] = useState<Size>({ width: 0, height: 0 });

    useEffect(() => {
      if (!pictureViewRef.current || isPaused || width < 1 || height < 1) return undefined;
      const view = {
        viewId: pictureViewRef.current.nativeId,
        width: PixelRatio.getPixelSizeForLayoutSize(width),
        height: PixelRatio.getPixelSizeForLayoutSize(height),
        tileEffect: effect ?? null,
      };
      return attachView(output, view, { width, height });
    }, [output, effect, isPaused, width, height]);

    // Skia's view does not support `onLayout`.
    return (
      <View
        style={[styles.container, style]}
        testID={testID}
        onLayout={(event) => setSize(event.nativeEvent.layout)}
      >
        <SkiaPictureView ref={pictureViewRef} style={StyleSheet.absoluteFill} />
      </View>
    );
  }

  return { PreviewView: RenderView, EffectTileView: RenderView };
}

const styles = StyleSheet.create({
  container: { overflow: 'hidden', pointerEvents: 'none' },
});
