import type { ProductId } from '@/domain/entitlement';

/** Values fixed at build time. Null means that the build does not configure the value. */
export interface BuildSettings {
  appVersion: string;
  /** Base URL of `/events` and `/gates`. Without it, no request is made. */
  backendUrl: string | null;
  termsUrl: string | null;
  privacyUrl: string | null;
}

/** `Constants.expoConfig.extra`, already validated. Expo turns null into `{}`, so it has none. */
export interface AppConfigExtra {
  backendUrl?: string;
  termsUrl?: string;
  privacyUrl?: string;
  /** The identifiers in App Store Connect and the Play Console. */
  storeProductIds: Record<ProductId, string>;
  /** Sharing to Instagram Stories needs it. */
  metaAppId?: string;
}
