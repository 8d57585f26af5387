import { router, useIsFocused, useNavigation } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';

import { getErrorCode } from '@/domain/errors';
import { addImportedPhoto } from '@/features/captures/captureThunks';
import { useServices } from '@/services/ServicesContext';
import type { PickedFile } from '@/services/SharingServices';
import { useAppDispatch } from '@/store/hooks';
import { strings } from '@/ui/strings';

interface PhotoImport {
  isImporting: boolean;
  /** Whether files are being dragged over the app. */
  isDragging: boolean;
  /** One for each rejected file of the last import. */
  errorMessages: string[];
  pickPhoto: () => Promise<void>;
  clearErrors: () => void;
}

/** Imports picked and dropped photos. A single photo opens in Review. */
export function usePhotoImport(): PhotoImport {
  const dispatch = useAppDispatch();
  const { photoPicker } = useServices();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const [pendingFileCount, setPendingFileCount] = useState(0);
  const [isDragging, setIsDragging] = useState(false);
  const [errorMessages, setErrorMessages] = useState<string[]>([]);

  async function importFiles(files: PickedFile[]) {
    setErrorMessages([]);
    setPendingFileCount((count) => count + files.length);
    // One at a time, so that only one decoded photo is in memory.
    for (const file of files) {
      try {
        const captureId = await dispatch(addImportedPhoto(file));
        if (files.length === 1 && navigation.isFocused()) router.navigate(`/review/${captureId}`);
      } catch (error) {
        const message = strings.gallery.formatImportError(file.fileName, getErrorCode(error));
        setErrorMessages((messages) => [...messages, message]);
      }
      setPendingFileCount((count) => count - 1);
    }
  }

  async function pickPhoto() {
    try {
      const file = await photoPicker.pickPhoto();
      if (file) await importFiles([file]);
    } catch {
      setErrorMessages([strings.gallery.pickerFailed]);
    }
  }

  const importDroppedFiles = useEffectEvent(importFiles);
  useEffect(() => {
    if (!isFocused) return undefined;
    return photoPicker.subscribeToDrops?.({
      onDragChange: setIsDragging,
      onDrop: (files) => void importDroppedFiles(files),
    });
  }, [isFocused, photoPicker]);

  return {
    isImporting: pendingFileCount > 0,
    isDragging: isDragging && isFocused,
    errorMessages,
    pickPhoto,
    clearErrors: () => setErrorMessages([]),
  };
}
