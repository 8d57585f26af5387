import { useEffect, useEffectEvent, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import type { Capture } from '@/domain/capture';
import { useFileUri } from '@/features/captures/useFileUri';
import { useRenderStatus } from '@/features/effects/useRenderStatus';
import { selectExportPolicy } from '@/features/entitlement/selectExportPolicy';
import type { RenderOutput } from '@/services/RenderService';
import { useServices } from '@/services/ServicesContext';
import { useAppSelector } from '@/store/hooks';
import { colors } from '@/ui/tokens';

import { FILMSTRIP_FRAME_COUNT, renderFilmstrip } from './renderFilmstrip';

/** Renders its frames once per mount. The effect panel replaces it, so an edit mounts it again. */
export function Filmstrip({ capture, output }: { capture: Capture; output: RenderOutput }) {
  const { hasFrame } = useRenderStatus(output);
  const services = useServices();
  const policy = useAppSelector(selectExportPolicy);
  const thumbnailUri = useFileUri(capture.thumbUri);
  const [frameUris, setFrameUris] = useState<string[]>([]);

  const renderFrames = useEffectEvent((signal: AbortSignal) =>
    renderFilmstrip(services, capture, policy, {
      signal,
      onFrame: (frameIndex, uri) => setFrameUris((uris) => [...uris.slice(0, frameIndex), uri]),
    }),
  );

  useEffect(() => {
    // These frames would delay the first one of `output`.
    if (!hasFrame) return undefined;
    const controller = new AbortController();
    // Trimming works without frames, and the player reports a damaged source.
    renderFrames(controller.signal).catch(console.warn);
    return () => controller.abort();
  }, [hasFrame]);

  return (
    <View aria-hidden testID="filmstrip" style={styles.filmstrip}>
      {Array.from({ length: FILMSTRIP_FRAME_COUNT }, (_, frameIndex) => {
        // The newest frame, or the thumbnail, stands in for those that are not rendered yet.
        const uri = frameUris.at(frameIndex) ?? frameUris.at(-1) ?? thumbnailUri;
        return (
          <View key={frameIndex} style={styles.frame}>
            {uri !== null && <Image source={{ uri }} style={StyleSheet.absoluteFill} />}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  filmstrip: { flex: 1, flexDirection: 'row', gap: 1, pointerEvents: 'none' },
  frame: { flex: 1, backgroundColor: colors.surfaceRaised },
});
