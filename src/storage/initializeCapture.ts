import type { Capture } from '@/domain/capture';

import { getSourcePath } from './capturePaths';

const INITIAL_FIELDS = {
  thumbUri: null,
  editedEffect: null,
  editedTilt: null,
  trimStartMs: 0,
  speed: 1,
  lastExportUri: null,
  lastExportKey: null,
  exportState: 'none',
} as const;

type DerivedField = keyof typeof INITIAL_FIELDS | 'sourceUri' | 'trimEndMs';

export type NewCapture = Omit<Capture, DerivedField | 'zoomSamples'> &
  Partial<Pick<Capture, 'zoomSamples'>>;

/** Returns the record of a capture that was never edited or exported. */
export function initializeCapture(newCapture: NewCapture): Capture {
  return {
    ...newCapture,
    ...INITIAL_FIELDS,
    zoomSamples: newCapture.zoomSamples ?? [],
    sourceUri: getSourcePath(newCapture.id, newCapture.sourceType),
    trimEndMs: newCapture.durationMs ?? 0,
  };
}
