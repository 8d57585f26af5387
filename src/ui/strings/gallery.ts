import type { ErrorCode } from '@/domain/errors';

import { errors } from './errors';

const IMPORT_ERROR_CAUSES: Partial<Record<ErrorCode, string>> = {
  'media-undecodable': 'is damaged or in a format that this device cannot open.',
  'media-too-large': `is too large. ${errors['media-too-large'].message}`,
};

export const gallery = {
  title: 'Gallery',
  empty: {
    title: 'Nothing captured yet',
    message: 'Take a photo or a clip, or give a look to a photo you already have.',
  },
  formatOpenLabel: (description: string) => `Open ${description}`,
  delete: 'Delete',
  formatDeleteLabel: (description: string) => `Delete ${description}`,
  deleteTitles: { photo: 'Delete this photo?', video: 'Delete this clip?' },
  importPhoto: 'Import photo',
  drop: { title: 'Drop to import', message: 'Your photos stay on this device.' },
  importFailed: 'Not imported',
  formatImportError(fileName: string, code: ErrorCode) {
    const cause = IMPORT_ERROR_CAUSES[code] ?? `could not be added. ${errors[code].message}`;
    return `“${fileName}” ${cause}`;
  },
  pickerFailed: 'The photo could not be fetched from your library. Try again.',
};
