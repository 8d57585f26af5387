import { HttpResponse } from 'msw';
import { describe, expect, test, vi } from 'vitest';

import { fetchGates } from './fetchGates';
import { BACKEND_URL, mockBackend } from '../../tests/support/backend/mockBackend';

const EXPECTED_DEFAULTS = { paywallVariant: 'a', isBackgroundOnlyEnabled: true };
const VALID_BODY = { paywall_variant: 'b', background_only_enabled: false };

const requestGates = () =>
  fetchGates({ backendUrl: BACKEND_URL, installId: 'install-id' }, new AbortController().signal);

describe('fetchGates', () => {
  test('returns the gates of the install', async () => {
    const { handleGates } = mockBackend();
    expect(await requestGates()).toEqual({ paywallVariant: 'b', isBackgroundOnlyEnabled: false });
    expect(handleGates.mock.lastCall?.[0].request.url).toBe(
      `${BACKEND_URL}/gates?installId=install-id`,
    );
  });

  test.each([
    ['a network error', () => HttpResponse.error()],
    ['an error status', () => HttpResponse.json(VALID_BODY, { status: 503 })],
    ['HTML', () => HttpResponse.html('<h1>Sign in</h1>')],
    ['null', () => HttpResponse.json(null)],
    ['a missing gate', () => HttpResponse.json({ paywall_variant: 'b' })],
    ['a wrong type', () => HttpResponse.json({ ...VALID_BODY, paywall_variant: 2 })],
  ])('returns the defaults for %s', async (_description, createResponse) => {
    mockBackend().handleGates.mockImplementation(createResponse);
    expect(await requestGates()).toEqual(EXPECTED_DEFAULTS);
  });

  test('returns the defaults when the request times out', async () => {
    const timeoutController = new AbortController();
    using timeoutSpy = vi.spyOn(AbortSignal, 'timeout').mockReturnValue(timeoutController.signal);
    mockBackend().handleGates.mockImplementation(
      () => new Promise(() => timeoutController.abort()),
    );
    expect(await requestGates()).toEqual(EXPECTED_DEFAULTS);
    expect(timeoutSpy).toHaveBeenCalledWith(10_000);
  });
});
