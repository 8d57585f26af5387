export interface MediaFile {
  /** A `FileService` path. */
  path: string;
  /** The name that the recipient sees. */
  fileName: string;
  mimeType: 'image/jpeg' | 'video/mp4';
}

export interface PhotoLibraryService {
  /** Asks for add-only access where it is needed. A browser downloads the file. */
  saveFile(file: MediaFile): Promise<'saved' | 'downloaded' | 'denied'>;
}

export interface ShareService {
  /**
   * `gesture-required`: the browser no longer counts the tap that started the export, and a second
   * tap will work.
   */
  shareFile(file: MediaFile): Promise<'shared' | 'dismissed' | 'unavailable' | 'gesture-required'>;
  /** `not-configured`: the build has no Meta app id, or the platform cannot open Instagram. */
  getStoriesAvailability(): Promise<'available' | 'not-installed' | 'not-configured'>;
  /** The call may never settle, so the caller applies a timeout. */
  shareToStories(file: MediaFile): Promise<void>;
}

export interface PickedFile {
  uri: string;
  fileName: string;
  /** Frees the temporary copy or object URL behind `uri`. */
  release(): void;
}

export interface PhotoPickerService {
  /** Opens the system picker, which needs no library permission. Null if it is dismissed. */
  pickPhoto(): Promise<PickedFile | null>;
  /** Present where files can be dragged onto the app. */
  subscribeToDrops?(listeners: {
    onDragChange(isDragging: boolean): void;
    onDrop(files: PickedFile[]): void;
  }): () => void;
}
