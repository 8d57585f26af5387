import type { BuildSettings } from './BuildSettings';
import type { CameraService } from './CameraService';
import type { DatabaseService } from './DatabaseService';
import type {
  AppStateService,
  BrightnessService,
  ClockService,
  HapticsService,
  IdService,
  KeepAwakeService,
  MotionService,
  NetworkService,
} from './DeviceServices';
import type { FileService } from './FileService';
import type { InferenceService } from './InferenceService';
import type { MediaService } from './MediaService';
import type { PermissionService } from './PermissionService';
import type { PurchaseService } from './PurchaseService';
import type { RenderService, RenderViews } from './RenderService';
import type { PhotoLibraryService, PhotoPickerService, ShareService } from './SharingServices';

/** Every device capability. An entry point passes one implementation of each to `startApp`. */
export interface Services {
  appState: AppStateService;
  brightness: BrightnessService;
  buildSettings: BuildSettings;
  camera: CameraService;
  clock: ClockService;
  database: DatabaseService;
  files: FileService;
  haptics: HapticsService;
  ids: IdService;
  inference: InferenceService;
  keepAwake: KeepAwakeService;
  media: MediaService;
  motion: MotionService;
  network: NetworkService;
  permissions: PermissionService;
  photoLibrary: PhotoLibraryService;
  photoPicker: PhotoPickerService;
  purchases: PurchaseService;
  render: RenderService;
  share: ShareService;
  views: RenderViews;
}
