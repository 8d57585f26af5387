import { http, HttpResponse } from 'msw';
import { setupServer } from 'msw/node';
import { onTestFinished, vi } from 'vitest';

export const BACKEND_URL = 'http://backend.test';

/** Mocks `/events` and `/gates` until the test ends. Override the two handlers to inject faults. */
export function mockBackend() {
  const batches = [];
  const handleEvents = vi.fn(async ({ request }) => {
    const batch = await request.json();
    batches.push(batch);
    const acceptedCount = batch.events.length;
    return HttpResponse.json({ acceptedCount, duplicateCount: 0, rejectedCount: 0 });
  });
  const handleGates = vi.fn(() =>
    HttpResponse.json({ paywall_variant: 'b', background_only_enabled: false }),
  );
  const server = setupServer(
    http.post(`${BACKEND_URL}/events`, handleEvents),
    http.get(`${BACKEND_URL}/gates`, handleGates),
  );
  server.listen({ onUnhandledFrame: 'error' });
  onTestFinished(() => server.close());

  const listEvents = () => batches.flatMap((batch) => batch.events);
  return { batches, listEvents, handleEvents, handleGates };
}
