import type { CameraFrameOutput } from 'react-native-vision-camera';

/** The renderer's input for camera frames. */
export interface FrameSink {
  /** Installs the frame callback. Called once per output. */
  attachOutput(output: CameraFrameOutput): void;
  /** Starts a new stream. Frames are dropped until then. */
  startStream(options: { isMirrored: boolean }): void;
  /** Resolves once no frame is in use. */
  stopStream(): Promise<void>;
}
