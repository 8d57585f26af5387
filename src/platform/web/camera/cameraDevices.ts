import { awaitWithTimeout } from '@/domain/timeout';

/** The browser's capture hardware. */
export interface CameraDevices {
  getUserMedia(constraints: MediaStreamConstraints): Promise<MediaStream>;
  /** Has one entry for each camera once the camera permission is granted. */
  listCameraIds(): Promise<string[]>;
  /** Returns an upright still with more pixels than `track`, or null if the camera has none. */
  takeStill(track: MediaStreamTrack): Promise<ImageBitmap | null>;
}

export interface CameraApis {
  navigator: { mediaDevices: Pick<MediaDevices, 'getUserMedia' | 'enumerateDevices'> };
  /** Missing in Firefox. */
  ImageCapture?: typeof ImageCapture;
}

const STILL_TIMEOUT_MS = 4000;

async function takeLargerStill(imageCapture: ImageCapture): Promise<ImageBitmap | null> {
  const { width = 0, height = 0 } = imageCapture.track.getSettings();
  const capabilities = await imageCapture.getPhotoCapabilities();
  const imageWidth = capabilities.imageWidth?.max ?? 0;
  const imageHeight = capabilities.imageHeight?.max ?? 0;
  if (Math.max(imageWidth, imageHeight) <= Math.max(width, height)) return null;
  return createImageBitmap(await imageCapture.takePhoto({ imageWidth, imageHeight }));
}

export function createCameraDevices({ navigator, ImageCapture }: CameraApis): CameraDevices {
  return {
    getUserMedia: (constraints) => navigator.mediaDevices.getUserMedia(constraints),
    async listCameraIds() {
      const devices = await navigator.mediaDevices.enumerateDevices();
      return devices.filter(({ kind }) => kind === 'videoinput').map(({ deviceId }) => deviceId);
    },
    async takeStill(track) {
      if (!ImageCapture) return null;
      const still = takeLargerStill(new ImageCapture(track));
      // A camera can advertise stills and then fail to deliver one.
      return awaitWithTimeout(still, STILL_TIMEOUT_MS, 'ImageCapture').catch(() => null);
    },
  };
}
