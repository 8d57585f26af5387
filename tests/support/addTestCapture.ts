import type { Capture } from '@/domain/capture';
import { DEFAULT_CAPTURE_SETTINGS } from '@/domain/captureSettings';
import { createImportedPhoto } from '@/export/importPhoto';
import { getTemporaryPath } from '@/storage/capturePaths';
import type { NewCapture } from '@/storage/initializeCapture';
import type { Dependencies } from '@/store/types';

/** Stores a photo, or whatever `fields` describes, with `sourceBytes` as its source file. */
export async function addTestCapture(
  { services, captureRepository }: Pick<Dependencies, 'services' | 'captureRepository'>,
  fields: Partial<NewCapture> = {},
  sourceBytes = Uint8Array.of(1),
): Promise<Capture> {
  const newCapture: NewCapture = {
    ...createImportedPhoto({ width: 300, height: 400 }, DEFAULT_CAPTURE_SETTINGS),
    id: services.ids.createId(),
    sourceType: fields.type ?? 'photo',
    createdAt: new Date(services.clock.getEpochMs()).toISOString(),
    randomSeed: 1,
    ...fields,
  };
  const temporaryPath = getTemporaryPath(newCapture.id, newCapture.sourceType);
  await services.files.writeFile(temporaryPath, sourceBytes);
  return captureRepository.addCapture(newCapture);
}
