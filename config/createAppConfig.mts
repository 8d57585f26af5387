// Node loads this directory without a bundler, so it uses .mts files and imports only types from src.
import type { ExpoConfig } from 'expo/config';

import type { AppConfigExtra } from '@/services/BuildSettings';

import { type BuildEnvironment, parseBuildEnvironment } from './buildEnvironment.mts';
import { PRIVACY_MANIFEST } from './privacyManifest.mts';

/** `colors.background` of the design tokens. */
const BACKGROUND_COLOR = '#070709';

const IOS_USAGE_DESCRIPTIONS = {
  NSCameraUsageDescription: 'The camera shows each look live and takes your photos and clips.',
  NSMicrophoneUsageDescription: 'The microphone adds sound to your clips.',
  NSPhotoLibraryAddUsageDescription: 'Photos and clips that you save are added to your library.',
  // The app never shows these two prompts, but App Review requires a text for each linked API.
  NSPhotoLibraryUsageDescription: 'Only the photo that you choose is opened, to give it a look.',
  NSMotionUsageDescription: 'Tilting your phone shifts the colours.',
};

const ANDROID_PERMISSIONS = [
  'android.permission.CAMERA',
  'android.permission.RECORD_AUDIO',
  // Without it, expo-sensors samples at 5 Hz on Android 12 and later.
  'android.permission.HIGH_SAMPLING_RATE_SENSORS',
];

/** Libraries declare these for features that the app does not use. */
const BLOCKED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.ACTIVITY_RECOGNITION',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.READ_MEDIA_VISUAL_USER_SELECTED',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.WRITE_SETTINGS',
];

/** Release builds run R8, and these libraries ship no rules for it. */
const PROGUARD_RULES = [
  // C++ looks these classes and their members up by name.
  '-keep class com.reactnative.skia.** { *; }',
  '-keep class com.margelo.nitro.** { *; }',
  // LiteRT's unused GPU delegate refers to a missing class, which would fail the build.
  '-dontwarn org.tensorflow.lite.gpu.**',
];

function createExtra(environment: BuildEnvironment): AppConfigExtra {
  return {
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
}

/** `rootDirectory` is the repository's root, relative to the entry point's project directory. */
export function createAppConfig(
  rootDirectory: string,
  variables: Record<string, string | undefined> = process.env,
): ExpoConfig {
  const environment = parseBuildEnvironment(variables);
  const getIconPath = (name: string) => `${rootDirectory}/assets/icons/${name}.png`;
  return {
    name: 'Holographic Camera',
    slug: 'holographic-camera',
    scheme: 'holographic-camera',
    version: '1.0.0',
    platforms: ['ios', 'android', 'web'],
    orientation: 'portrait',
    userInterfaceStyle: 'dark',
    backgroundColor: BACKGROUND_COLOR,
    icon: getIconPath('icon'),
    ios: {
      bundleIdentifier: environment.IOS_BUNDLE_ID,
      config: { usesNonExemptEncryption: false },
      infoPlist: {
        ...IOS_USAGE_DESCRIPTIONS,
        // The full name is truncated under the icon.
        CFBundleDisplayName: 'Holographic',
        LSApplicationQueriesSchemes: ['instagram-stories'],
      },
      privacyManifests: PRIVACY_MANIFEST,
    },
    android: {
      package: environment.ANDROID_PACKAGE,
      allowBackup: false,
      permissions: ANDROID_PERMISSIONS,
      blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
      adaptiveIcon: {
        foregroundImage: getIconPath('adaptive-icon'),
        monochromeImage: getIconPath('monochrome-icon'),
        backgroundColor: BACKGROUND_COLOR,
      },
    },
    web: { output: 'single', favicon: getIconPath('favicon'), themeColor: BACKGROUND_COLOR },
    // The default strategy loads at launch whatever two lazy chunks share, which is mediabunny.
    experiments: { chunking: { mode: 'granular' } },
    plugins: [
      ['expo-router', { asyncRoutes: false }],
      'expo-iap',
      ['expo-media-library', { granularPermissions: [] }],
      [
        'expo-splash-screen',
        { image: getIconPath('splash'), imageWidth: 96, backgroundColor: BACKGROUND_COLOR },
      ],
      [
        'expo-build-properties',
        {
          android: {
            minSdkVersion: 29,
            extraProguardRules: PROGUARD_RULES.join('\n'),
            manifestQueries: { package: ['com.instagram.android'] },
          },
        },
      ],
      `${rootDirectory}/plugins/withDataExtractionRules`,
      `${rootDirectory}/plugins/withGradleSettings`,
    ],
    extra: { ...createExtra(environment), eas: { projectId: environment.EAS_PROJECT_ID } },
  };
}
