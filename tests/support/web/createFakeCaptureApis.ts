import { vi } from 'vitest';

import type { CameraDevices } from '@/platform/web/camera/cameraDevices';
import type { WebCameraDependencies } from '@/platform/web/camera/createWebCameraService';

class FakeTrack extends EventTarget {
  readyState = 'live';

  constructor(
    readonly kind: 'video' | 'audio',
    private readonly settings: MediaTrackSettings = {},
  ) {
    super();
  }

  getSettings = () => this.settings;
  stop = () => void (this.readyState = 'ended');

  disconnect() {
    this.stop();
    this.dispatchEvent(new Event('ended'));
  }
}

class FakeStream {
  constructor(readonly tracks: FakeTrack[]) {}
  getVideoTracks = () => this.tracks.filter(({ kind }) => kind === 'video');
  getAudioTracks = () => this.tracks.filter(({ kind }) => kind === 'audio');
}

export const RECORDED_BYTES = new Uint8Array([1, 2, 3]);

/** The parts of the Media Capture and MediaRecorder APIs that the web camera adapter uses. */
export function createFakeCaptureApis(cameras: MediaTrackSettings[] = [{ deviceId: 'webcam' }]) {
  const tracks: FakeTrack[] = [];
  const recorders: FakeRecorder[] = [];
  const frameCallbacks = new Map<number, () => void>();
  const faults = { videoErrorName: '', audioErrorName: '', isRecorderUnresponsive: false };
  let nextCallbackId = 0;

  class FakeRecorder extends EventTarget {
    static isTypeSupported = () => true;
    state = 'inactive';

    constructor(readonly stream: FakeStream) {
      super();
      recorders.push(this);
    }

    start() {
      this.state = 'recording';
      if (faults.isRecorderUnresponsive) return;
      queueMicrotask(() => this.dispatchEvent(new Event('start')));
    }

    stop() {
      if (this.state === 'inactive') return;
      this.state = 'inactive';
      queueMicrotask(() => {
        const data = new Blob([RECORDED_BYTES]);
        this.dispatchEvent(Object.assign(new Event('dataavailable'), { data }));
        this.dispatchEvent(new Event('stop'));
      });
    }
  }

  const createElement = () => ({
    videoWidth: 640,
    videoHeight: 480,
    play: async () => {},
    requestVideoFrameCallback(callback: () => void) {
      frameCallbacks.set(++nextCallbackId, callback);
      return nextCallbackId;
    },
    cancelVideoFrameCallback: (callbackId: number) => frameCallbacks.delete(callbackId),
  });

  function selectCamera({ deviceId, facingMode }: MediaTrackConstraints) {
    const exactId = (deviceId as ConstrainDOMStringParameters | undefined)?.exact;
    const isMatch = (camera: MediaTrackSettings) =>
      exactId ? camera.deviceId === exactId : camera.facingMode === facingMode;
    return cameras.find(isMatch) ?? cameras[0];
  }

  const devices: CameraDevices = {
    async getUserMedia({ video }) {
      const errorName = video ? faults.videoErrorName : faults.audioErrorName;
      if (errorName) throw new DOMException('Injected fault', errorName);
      const track = video
        ? new FakeTrack('video', selectCamera(video as MediaTrackConstraints))
        : new FakeTrack('audio');
      tracks.push(track);
      return new FakeStream([track]) as unknown as MediaStream;
    },
    listCameraIds: async () => cameras.map(({ deviceId }) => deviceId!),
    takeStill: vi.fn(),
  };

  return {
    browser: {
      document: { createElement },
      MediaStream: FakeStream,
      MediaRecorder: FakeRecorder,
    } as unknown as WebCameraDependencies['browser'],
    devices,
    faults,
    recorders,
    getLiveTracks: () => tracks.filter(({ readyState }) => readyState === 'live'),
    deliverFrame() {
      const callbacks = [...frameCallbacks.values()];
      frameCallbacks.clear();
      for (const callback of callbacks) callback();
    },
  };
}
