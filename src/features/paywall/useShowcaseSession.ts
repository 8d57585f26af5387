import { Asset } from 'expo-asset';
import { useEffect, useEffectEvent, useState } from 'react';

import type { EffectSettings } from '@/domain/effects';
import { FULL_FRAMING } from '@/domain/geometry';
import { UPRIGHT_TILT } from '@/domain/tilt';
import { computeSweepTilt } from '@/export/animatedPhoto';
import {
  DEFAULT_SESSION_OPTIONS,
  type FrameHandle,
  type RenderRequest,
  type RenderSession,
} from '@/services/RenderService';
import { useServices } from '@/services/ServicesContext';

export const SHOWCASE_SCENE: number = require('../../../assets/showcase-scene.jpg');
const SCENE_DIMENSION_PX = 1200;

const waitForAnimationFrame = () => new Promise(requestAnimationFrame);

/** Renders the bundled scene with `effect` under a sweeping light. Null until the first frame. */
export function useShowcaseSession(
  effect: EffectSettings,
  isAnimated: boolean,
): RenderSession | null {
  const { media, render } = useServices();
  const [activeSession, setActiveSession] = useState<RenderSession | null>(null);

  const createRequest = useEffectEvent((frame: FrameHandle, timeMs: number): RenderRequest => ({
    frame,
    framing: FULL_FRAMING,
    effect,
    timeMs,
    tilt: computeSweepTilt(UPRIGHT_TILT, timeMs),
    hasWatermark: false,
  }));

  useEffect(() => {
    let isMounted = true;
    let resumeLoop: (() => void) | undefined;
    async function presentFrames() {
      const asset = await Asset.fromModule(SHOWCASE_SCENE).downloadAsync();
      const photo = await media.decodePhoto(asset.localUri ?? asset.uri, SCENE_DIMENSION_PX);
      const session = render.openSession(DEFAULT_SESSION_OPTIONS);
      try {
        if (isMounted) setActiveSession(session);
        const startTimeMs = performance.now();
        while (isMounted) {
          await waitForAnimationFrame();
          await session.presentFrame(
            createRequest(photo, isAnimated ? performance.now() - startTimeMs : 0),
          );
          // The session redraws its last request by itself.
          if (isMounted && !isAnimated)
            await new Promise<void>((resolve) => (resumeLoop = resolve));
        }
      } finally {
        await session.close();
        photo.release();
      }
    }
    // On failure the unprocessed scene stays visible, and buying still works.
    presentFrames().catch(console.error);
    return () => {
      isMounted = false;
      resumeLoop?.();
    };
  }, [media, render, isAnimated]);

  return activeSession;
}
