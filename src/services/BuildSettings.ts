/** Values fixed at build time. Null means that the build does not configure the value. */
export interface BuildSettings {
  appVersion: string;
  /** Base URL of `/events` and `/gates`. Without it, no request is made. */
  backendUrl: string | null;
  termsUrl: string | null;
  privacyUrl: string | null;
}
