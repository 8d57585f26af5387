import type { ExpoConfig } from 'expo/config';

import type { AppConfigExtra } from '@/services/BuildSettings';

import { parseBuildEnvironment } from './buildEnvironment.mts';

export function createAppConfig(rootDirectory: string): ExpoConfig {
  const environment = parseBuildEnvironment(process.env);
  const extra: AppConfigExtra = {
    backendUrl: environment.BACKEND_URL,
    termsUrl: environment.TERMS_URL,
    privacyUrl: environment.PRIVACY_URL,
    storeProductIds: {
      monthly: environment.MONTHLY_PRODUCT_ID,
      yearly: environment.YEARLY_PRODUCT_ID,
      lifetime: environment.LIFETIME_PRODUCT_ID,
    },
    metaAppId: environment.META_APP_ID,
  };
  return {
    name: 'Holographic Camera',
    slug: 'holographic-camera',
    scheme: 'holographic-camera',
    version: '1.0.0',
    orientation: 'portrait',
    userInterfaceStyle: 'dark',
    platforms: ['ios', 'android', 'web'],
    web: { output: 'single' },
    plugins: [['expo-router', { asyncRoutes: false }]],
    extra,
  };
}
