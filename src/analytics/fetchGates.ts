import type { GatesResponse } from '@/domain/eventSchema';

import { sendRequest, type BackendSettings } from './sendRequest';

export interface Gates {
  paywallVariant: string;
  isBackgroundOnlyEnabled: boolean;
}

export const DEFAULT_GATES: Gates = { paywallVariant: 'a', isBackgroundOnlyEnabled: true };

/** Resolves to `DEFAULT_GATES` if the request fails, times out or has a malformed response. */
export async function fetchGates(
  { backendUrl, installId }: BackendSettings,
  signal: AbortSignal,
): Promise<Gates> {
  const url = `${backendUrl}/gates?installId=${installId}`;
  const response = await sendRequest<GatesResponse>(url, { signal }).catch(() => null);
  if (response?.status !== 200) return DEFAULT_GATES;

  const { paywall_variant: paywallVariant, background_only_enabled: isBackgroundOnlyEnabled } =
    response.body;
  return typeof paywallVariant === 'string' && typeof isBackgroundOnlyEnabled === 'boolean'
    ? { paywallVariant, isBackgroundOnlyEnabled }
    : DEFAULT_GATES;
}
