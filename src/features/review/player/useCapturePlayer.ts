import { useEffect, useEffectEvent, useRef, useState, type RefObject } from 'react';
import { Dimensions } from 'react-native';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import type { VideoRef } from 'react-native-video';

import { createSessionOptions } from '@/export/captureRendering';
import { useServices } from '@/services/ServicesContext';

import { createCapturePlayer, type CapturePlayer, type PlayerInputs } from './createCapturePlayer';
import { openClipSource, openPhotoSource, type FrameSource } from './frameSources';

export interface Playback {
  /** Null until the source is open. */
  player: CapturePlayer | null;
  /** The source time on screen. */
  positionMs: SharedValue<number>;
  /** For `ClipSound`, which must be mounted from the first render if the source is a clip. */
  videoRef: RefObject<VideoRef | null>;
}

/** Plays one capture for as long as the component is mounted. */
export function useCapturePlayer(
  sourceUri: string,
  inputs: PlayerInputs,
  onError: (error: unknown) => void,
): Playback {
  const { capture, policy, isPlaying, isVisible, showsOriginal } = inputs;
  const services = useServices();
  const [player, setPlayer] = useState<CapturePlayer | null>(null);
  const positionMs = useSharedValue(capture.trimStartMs);
  const videoRef = useRef<VideoRef>(null);
  const reportError = useEffectEvent(onError);

  const openSource = useEffectEvent(() => {
    if (videoRef.current) return openClipSource(services, capture, sourceUri, videoRef.current);
    const { width, height, scale } = Dimensions.get('window');
    return openPhotoSource(services, capture, { width: width * scale, height: height * scale });
  });

  const createPlayer = useEffectEvent((source: FrameSource) =>
    createCapturePlayer({
      source,
      session: services.render.openSession(createSessionOptions(capture)),
      initialInputs: inputs,
      onPosition: (newPositionMs) => positionMs.set(newPositionMs),
      onError: (error) => reportError(error),
    }),
  );

  useEffect(() => {
    let isMounted = true;
    let openedPlayer: CapturePlayer | undefined;
    openSource()
      .then(async (source) => {
        if (!isMounted) return source.close();
        openedPlayer = createPlayer(source);
        return setPlayer(openedPlayer);
      })
      .catch((error) => isMounted && reportError(error));
    return () => {
      isMounted = false;
      void openedPlayer?.close();
    };
  }, []);

  useEffect(() => {
    player?.setInputs({ capture, policy, isPlaying, isVisible, showsOriginal });
  }, [player, capture, policy, isPlaying, isVisible, showsOriginal]);

  return { player, positionMs, videoRef };
}
