import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Video from 'react-native-video';

import type { Capture } from '@/domain/capture';
import { AppError } from '@/domain/errors';

import type { Playback } from './useCapturePlayer';

interface ClipSoundProps extends Pick<Playback, 'player' | 'videoRef'> {
  capture: Capture;
  uri: string;
  isPlaying: boolean;
  onError: (error: unknown) => void;
}

/** The invisible player that provides sound, rate and clock. The renderer draws the picture. */
export function ClipSound({ capture, uri, isPlaying, player, videoRef, onError }: ClipSoundProps) {
  const source = useMemo(() => ({ uri }), [uri]);
  const [isLoaded, setIsLoaded] = useState(false);
  return (
    <View aria-hidden style={styles.container}>
      <Video
        ref={videoRef}
        source={source}
        paused={!isPlaying || !isLoaded}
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
