import type { PhotoPickerService, PickedFile } from '@/services/SharingServices';

import { createObjectUrl, revokeObjectUrl } from './objectUrls';

type DragEventType = 'dragenter' | 'dragover' | 'dragleave' | 'drop';

function createPickedFile(file: File): PickedFile {
  const uri = createObjectUrl(file);
  return { uri, fileName: file.name, release: () => revokeObjectUrl(uri) };
}

export function createWebPhotoPickerService(
  document: Pick<Document, 'addEventListener' | 'body' | 'createElement'>,
): PhotoPickerService {
  return {
    async pickPhoto() {
      const input = document.createElement('input');
      input.type = 'file';
      input.accept = 'image/*';
      input.hidden = true;
      // Safari sends no events to a detached input.
      document.body.append(input);
      await new Promise((resolve) => {
        input.addEventListener('change', resolve);
        input.addEventListener('cancel', resolve);
        input.click();
      });
      input.remove();
      const file = input.files?.item(0);
      return file ? createPickedFile(file) : null;
    },

    subscribeToDrops({ onDragChange, onDrop }) {
      const subscription = new AbortController();
      // Enter and leave events fire for every element that the pointer crosses.
      let enteredElementCount = 0;

      function setEnteredElementCount(count: number): void {
        const wasDragging = enteredElementCount > 0;
        const isDragging = count > 0;
        enteredElementCount = Math.max(0, count);
        if (isDragging !== wasDragging) onDragChange(isDragging);
      }

      function addFileDragListener(type: DragEventType, listener?: (files: FileList) => void) {
        const handleDrag = (event: DragEvent) => {
          if (!event.dataTransfer?.types.includes('Files')) return;
          // By default the browser refuses the drop, or navigates to the file.
          event.preventDefault();
          listener?.(event.dataTransfer.files);
        };
        document.addEventListener(type, handleDrag, { signal: subscription.signal });
      }

      addFileDragListener('dragenter', () => setEnteredElementCount(enteredElementCount + 1));
      addFileDragListener('dragleave', () => setEnteredElementCount(enteredElementCount - 1));
      addFileDragListener('dragover');
      addFileDragListener('drop', (files) => {
        setEnteredElementCount(0);
        onDrop(Array.from(files, createPickedFile));
      });
      return () => subscription.abort();
    },
  };
}
