export type PermissionName = 'camera' | 'microphone';
export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export interface PermissionService {
  getPermissionStatus(name: PermissionName): Promise<PermissionStatus>;
  /** A missing or busy device is not a denial: `CameraService.startCamera` reports it. */
  requestPermission(name: PermissionName): Promise<PermissionStatus>;
  /** Resolves to false where the app cannot open them, as in a browser. */
  openSystemSettings(): Promise<boolean>;
}
