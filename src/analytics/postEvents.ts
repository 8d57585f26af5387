import type { AnalyticsEvent, BatchAcknowledgement } from '@/domain/eventSchema';
import { clampValue } from '@/domain/math';

import { sendRequest, type BackendResponse, type BackendSettings } from './sendRequest';

/** These describe the batch. Other client errors, such as 404, describe the deployment. */
const PERMANENT_FAILURE_STATUSES = [400, 413, 422];
const MAX_RETRY_AFTER_MS = 24 * 60 * 60 * 1000;

export type PostResult =
  { outcome: 'acknowledged' | 'rejected' } | { outcome: 'failed'; retryAfterMs: number };

function isAcknowledgement({ status, body }: BackendResponse<BatchAcknowledgement>): boolean {
  const counts = [body.acceptedCount, body.duplicateCount, body.rejectedCount];
  return status === 200 && counts.every(Number.isInteger);
}

/** The header holds seconds or an HTTP date. Returns 0 if it is absent or invalid. */
function parseRetryAfterMs(headers: Headers): number {
  const value = headers.get('Retry-After') ?? '';
  const delayMs = /^\d+$/.test(value) ? Number(value) * 1000 : Date.parse(value) - Date.now();
  return clampValue(delayMs || 0, 0, MAX_RETRY_AFTER_MS);
}

/** `rejected` means that the server can never accept this batch. Throws without a response. */
export async function postEvents(
  { backendUrl, installId }: BackendSettings,
  events: AnalyticsEvent[],
  signal: AbortSignal,
): Promise<PostResult> {
  const response = await sendRequest<BatchAcknowledgement>(`${backendUrl}/events`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ installId, events }),
    signal,
  });
  if (isAcknowledgement(response)) return { outcome: 'acknowledged' };
  if (PERMANENT_FAILURE_STATUSES.includes(response.status)) return { outcome: 'rejected' };
  return { outcome: 'failed', retryAfterMs: parseRetryAfterMs(response.headers) };
}
