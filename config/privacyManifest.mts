import type { ExpoConfig } from 'expo/config';

/** Apple's reason codes for each API category that the app or a statically linked library calls. */
const API_REASONS = {
  // Recording is blocked when storage is low.
  DiskSpace: ['E174.1'],
  // Files in the app's container, and the photo that the user picks.
  FileTimestamp: ['C617.1', '3B52.1'],
  // Elapsed time.
  SystemBootTime: ['35F9.1'],
  // The app's own preferences.
  UserDefaults: ['CA92.1'],
};

/** The install id, usage events and the `purchase` event. */
const COLLECTED_DATA_TYPES = ['DeviceID', 'ProductInteraction', 'PurchaseHistory'];

export const PRIVACY_MANIFEST: NonNullable<ExpoConfig['ios']>['privacyManifests'] = {
  NSPrivacyTracking: false,
  NSPrivacyAccessedAPITypes: Object.entries(API_REASONS).map(([category, reasons]) => ({
    NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
    NSPrivacyAccessedAPITypeReasons: reasons,
  })),
  NSPrivacyCollectedDataTypes: COLLECTED_DATA_TYPES.map((dataType) => ({
    NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${dataType}`,
    NSPrivacyCollectedDataTypeLinked: false,
    NSPrivacyCollectedDataTypeTracking: false,
    NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAnalytics'],
  })),
};
