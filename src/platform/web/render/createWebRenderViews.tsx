import { useEffect, useMemo, useRef, type CSSProperties } from 'react';
import { StyleSheet, View } from 'react-native';

import type { EffectSettings } from '@/domain/effects';
import type { Unsubscribe } from '@/domain/emitter';
import type { PreviewViewProps, RenderViews } from '@/services/RenderService';

import type { WebRenderService } from './createWebRenderService';

const CANVAS_STYLE: CSSProperties = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'cover',
  pointerEvents: 'none',
};

interface CanvasViewProps extends PreviewViewProps {
  service: WebRenderService;
  tileEffect: EffectSettings | null;
  isPaused?: boolean;
}

function CanvasView({ service, output, tileEffect, isPaused, style, testID }: CanvasViewProps) {
  const canvasRef = useRef<HTMLCanvasElement>(null);

  useEffect(() => {
    const canvas = canvasRef.current;
    if (!canvas || isPaused) return undefined;
    let detachCanvas: Unsubscribe | undefined;
    const observer = new ResizeObserver(([{ contentRect }]) => {
      detachCanvas?.();
      detachCanvas = service.attachCanvas(output, canvas, {
        width: Math.round(contentRect.width * devicePixelRatio),
        height: Math.round(contentRect.height * devicePixelRatio),
        tileEffect,
      });
    });
    observer.observe(canvas);
    return () => {
      observer.disconnect();
      detachCanvas?.();
    };
  }, [service, output, tileEffect, isPaused]);

  return (
    <View style={[styles.container, style]} testID={testID}>
      <canvas ref={canvasRef} style={CANVAS_STYLE} aria-hidden />
    </View>
  );
}

export function createWebRenderViews(service: WebRenderService): RenderViews {
  return {
    PreviewView(props) {
      return <CanvasView {...props} service={service} tileEffect={null} />;
    },
    EffectTileView({ effect: { lookId, intensity, glowId, backgroundOnly }, ...props }) {
      const tileEffect = useMemo(
        () => ({ lookId, intensity, glowId, backgroundOnly }),
        [lookId, intensity, glowId, backgroundOnly],
      );
      return <CanvasView {...props} service={service} tileEffect={tileEffect} />;
    },
  };
}

const styles = StyleSheet.create({ container: { overflow: 'hidden' } });
