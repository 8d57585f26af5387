import type { ExpoConfig } from 'expo/config';

import type { AppConfigExtra, BuildSettings } from '@/services/BuildSettings';

export function readBuildSettings(
  config: Pick<ExpoConfig, 'version' | 'extra'> | null,
): BuildSettings {
  if (!config?.version) throw new Error('The build has no embedded app configuration');
  const { backendUrl = null, termsUrl = null, privacyUrl = null } = config.extra as AppConfigExtra;
  return { appVersion: config.version, backendUrl, termsUrl, privacyUrl };
}
