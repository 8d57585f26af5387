export interface TrackPlayer {
  video: HTMLVideoElement;
  /** Also stops the track. */
  stop(): void;
}

export interface PlaybackApis {
  document: Pick<Document, 'createElement'>;
  MediaStream: typeof MediaStream;
}

/** Plays `track` in a detached element, and calls `onFrame` once for each new frame. */
export function playVideoTrack(
  browser: PlaybackApis,
  track: MediaStreamTrack,
  onFrame: (video: HTMLVideoElement) => void,
): TrackPlayer {
  const video = browser.document.createElement('video');
  video.muted = true;
  video.playsInline = true;
  video.srcObject = new browser.MediaStream([track]);
  // Pending until the first frame, and rejected if `stop` comes first. The camera screen detects a
  // stream without frames.
  video.play().catch(() => undefined);

  let callbackId = video.requestVideoFrameCallback(function handleFrame() {
    callbackId = video.requestVideoFrameCallback(handleFrame);
    onFrame(video);
  });

  return {
    video,
    stop() {
      video.cancelVideoFrameCallback(callbackId);
      video.srcObject = null;
      track.stop();
    },
  };
}
