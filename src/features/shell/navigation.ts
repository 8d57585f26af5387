import { router } from 'expo-router';

/** A screen opened by a direct link has no history, so it goes to the camera. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function navigateToCamera(): void {
  router.dismissTo('/');
}
