import { router, type NativeStackNavigationOptions } from 'expo-router';

export const CAMERA_SHEET_NAMES = ['looks', 'glow', 'studio-light'] as const;

/** The camera stays visible, and `Sheet` animates itself. */
export const CAMERA_SHEET_OPTIONS: NativeStackNavigationOptions = {
  presentation: 'transparentModal',
  animation: 'none',
  contentStyle: { backgroundColor: 'transparent' },
};

export function openCameraSheet(name: (typeof CAMERA_SHEET_NAMES)[number]): void {
  router.navigate(`/${name}`);
}

export function isCameraSheetPath(pathname: string): boolean {
  return CAMERA_SHEET_NAMES.some((name) => pathname === `/${name}`);
}
