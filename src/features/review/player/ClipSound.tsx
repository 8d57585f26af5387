import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import Video from 'react-native-video';

import type { Capture } from '@/domain/capture';
import { AppError } from '@/domain/errors';

import type { Playback } from './useCapturePlayer';

interface ClipSoundProps extends Pick<Playback, 'player' | 'videoRef'> {
  capture: Capture;
  uri: string;
  isPlaying: boolean;
  /** A browser can refuse to play sound until the user presses Play. */
  onPlayRefused: () => void;
  onError: (error: unknown) => void;
}

/** The invisible player that provides sound, rate and clock. The renderer draws the picture. */
export function ClipSound(props: ClipSoundProps) {
  const { capture, uri, isPlaying, player, videoRef, onPlayRefused, onError } = props;
  const source = useMemo(() => ({ uri }), [uri]);
  const [isLoaded, setIsLoaded] = useState(false);
  const shouldPlay = isPlaying && isLoaded;
  const reportRefusal = useEffectEvent(onPlayRefused);

  // In a browser the `paused` prop discards the promise of `play()`, which also rejects whenever a
  // pause interrupts it. So the element is controlled here.
  useEffect(() => {
    const element = videoRef.current?.nativeHtmlVideoRef?.current;
    if (!shouldPlay) element?.pause();
    else element?.play().catch(({ name }: Error) => name === 'NotAllowedError' && reportRefusal());
  }, [shouldPlay, videoRef]);

  return (
    <View aria-hidden style={styles.container}>
      <Video
        ref={videoRef}
        source={source}
        paused={Platform.OS === 'web' || !shouldPlay}
        rate={capture.speed}
        muted={!capture.hasAudio}
        repeat
        disableAudioSessionManagement
        onLoad={() => setIsLoaded(true)}
        onProgress={({ currentTime }) => player?.reportPosition(currentTime * 1000)}
        onError={({ error }) => onError(new AppError('media-undecodable', JSON.stringify(error)))}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', width: 1, height: 1, opacity: 0, pointerEvents: 'none' },
});
