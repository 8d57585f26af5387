import type { CameraDevices } from '@/platform/web/camera/cameraDevices';

import type { FakeStateStore } from '../createFakeStateStore';
import type { FakeState } from '../fakeState';
import { createSceneCanvas } from './createSceneCanvas';
import { createToneStream } from './createToneStream';

function getCameraErrorName({ cameraPermission, cameraFault }: FakeState): string | null {
  if (cameraPermission === 'denied') return 'NotAllowedError';
  if (cameraFault === 'missing') return 'NotFoundError';
  return cameraFault === 'busy' ? 'NotReadableError' : null;
}

function getMicrophoneErrorName(state: FakeState): string | null {
  if (state.microphonePermission === 'denied') return 'NotAllowedError';
  return state.isMicrophoneBusy ? 'NotReadableError' : null;
}

/** Hardware for the real camera adapter: two cameras that show `scene`, and a tone as sound. */
export function createFakeCameraDevices(
  scene: ImageBitmap,
  { getState }: FakeStateStore,
): CameraDevices {
  function createSceneStream(): MediaStream {
    const { streamHeightPx, framesPerSecond } = getState();
    const { canvas, drawScene } = createSceneCanvas(scene, streamHeightPx);
    const stream = canvas.captureStream();
    const track = stream.getVideoTracks()[0];

    const frameTimer = setInterval(() => {
      const state = getState();
      if (track.readyState === 'ended') {
        clearInterval(frameTimer);
      } else if (getCameraErrorName(state)) {
        track.stop();
        track.dispatchEvent(new Event('ended'));
      } else if (state.cameraFault !== 'no-frames') {
        drawScene(performance.now(), state);
      }
    }, 1000 / framesPerSecond);
    return stream;
  }

  return {
    async getUserMedia({ video }) {
      const errorName = video ? getCameraErrorName(getState()) : getMicrophoneErrorName(getState());
      if (errorName) throw new DOMException('The fake device is set to fail', errorName);
      return video ? createSceneStream() : createToneStream();
    },
    listCameraIds: async () => ['fake-front-camera', 'fake-rear-camera'],
    takeStill() {
      const { canvas, drawScene } = createSceneCanvas(scene, getState().stillHeightPx);
      drawScene(performance.now(), getState());
      return createImageBitmap(canvas);
    },
  };
}
