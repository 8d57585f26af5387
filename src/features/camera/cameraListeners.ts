import { createEmitter } from '@/domain/emitter';
import type { Tilt } from '@/domain/tilt';
import type { StartListening } from '@/store/types';

import { addRecordingListeners } from './capture/recordingListeners';
import { addPreviewListeners } from './session/previewListeners';
import { addSessionListeners } from './session/sessionListeners';
import { addBrightnessListener } from './studioLight/brightnessListener';

export function addCameraListeners(startListening: StartListening): void {
  const tiltEmitter = createEmitter<Tilt>();
  addSessionListeners(startListening);
  addPreviewListeners(startListening, tiltEmitter);
  addRecordingListeners(startListening, tiltEmitter);
  addBrightnessListener(startListening);
}
