export interface AppPrefs {
  analyticsEnabled: boolean;
  /** Random, and not derived from the person or the device. */
  installId: string;
  onboardingDone: boolean;
  /** Whether saving a photo also saves it without effect and watermark. */
  saveOriginal: boolean;
}

export const DEFAULT_APP_PREFS: Omit<AppPrefs, 'installId'> = {
  analyticsEnabled: true,
  onboardingDone: false,
  saveOriginal: false,
};
