import { http, HttpResponse } from 'msw';
import { setupServer } from 'msw/node';
import { onTestFinished, vi, type Mock } from 'vitest';

import type { AnalyticsEvent } from '@/domain/eventSchema';

export const BACKEND_URL = 'http://backend.test';

interface Batch {
  installId: string;
  events: AnalyticsEvent[];
}

type HandleRequest = (context: { request: Request }) => Response | Promise<Response>;

export interface MockBackend {
  batches: Batch[];
  listEvents(): AnalyticsEvent[];
  handleEvents: Mock<HandleRequest>;
  handleGates: Mock<HandleRequest>;
}

/** Mocks `/events` and `/gates` until the test ends. Override the two handlers to inject faults. */
export function mockBackend(): MockBackend {
  const batches: Batch[] = [];
  const handleEvents = vi.fn<HandleRequest>(async ({ request }) => {
    const batch: Batch = await request.json();
    batches.push(batch);
    const acceptedCount = batch.events.length;
    return HttpResponse.json({ acceptedCount, duplicateCount: 0, rejectedCount: 0 });
  });
  const handleGates = vi.fn<HandleRequest>(() =>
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
