import { DEFAULT_CAPTURE_SETTINGS } from '@/domain/captureSettings';
import { FULL_FRAMING } from '@/domain/geometry';
import { getTemporaryPath } from '@/storage/capturePaths';

/** Stores a photo, or whatever `fields` describes, with `sourceBytes` as its source file. */
export async function addTestCapture(
  { services, captureRepository },
  fields = {},
  sourceBytes = Uint8Array.of(1),
) {
  const newCapture = {
    id: services.ids.createId(),
    type: 'photo',
    sourceType: fields.type ?? 'photo',
    createdAt: new Date(services.clock.getEpochMs()).toISOString(),
    sourceSize: { width: 300, height: 400 },
    durationMs: null,
    hasAudio: false,
    settings: DEFAULT_CAPTURE_SETTINGS,
    tiltSamples: [],
    animationStartMs: 0,
    randomSeed: 1,
    trackingSnapshot: null,
    ...FULL_FRAMING,
    ...fields,
  };
  const temporaryPath = getTemporaryPath(newCapture.id, newCapture.sourceType);
  await services.files.writeFile(temporaryPath, sourceBytes);
  return captureRepository.addCapture(newCapture);
}
