import { HttpResponse } from 'msw';
import { describe, expect, test, vi } from 'vitest';

import { openDatabase } from '@/storage/openDatabase';

import { createEventQueue } from './createEventQueue';
import { runEventUploader } from './runEventUploader';
import { createTestEvents } from '../../tests/support/backend/createTestEvent';
import { BACKEND_URL, mockBackend } from '../../tests/support/backend/mockBackend';
import { createMemoryDatabaseService } from '../../tests/support/createMemoryDatabaseService';

const HOUR_MS = 3_600_000;

async function setUpUploader() {
  const queue = createEventQueue(await openDatabase(createMemoryDatabaseService()));
  const clock = { elapsedMs: 0 };

  async function addEvents(eventCount: number) {
    const events = createTestEvents(eventCount);
    await Promise.all(events.map(queue.addEvent));
    return events;
  }

  /** Runs the uploader in virtual time, and cancels it when the queue is empty. */
  async function drainQueue() {
    const controller = new AbortController();
    await runEventUploader(
      queue,
      { backendUrl: BACKEND_URL, installId: 'install-id' },
      {
        signal: controller.signal,
        delay: async (delayMs) => void (clock.elapsedMs += delayMs),
        async pause(promise) {
          if ((await queue.listOldestEvents(1)).length === 0) controller.abort();
          controller.signal.throwIfAborted();
          return promise;
        },
      },
    );
  }

  return { backend: mockBackend(), queue, clock, addEvents, drainQueue };
}

describe('runEventUploader', () => {
  test.each([500, 501])(
    'posts the newest 500 of %i events in order, 100 at a time',
    async (count) => {
      const { backend, addEvents, drainQueue } = await setUpUploader();
      const events = await addEvents(count);
      await drainQueue();
      expect(backend.batches.map((batch) => batch.events.length)).toEqual([
        100, 100, 100, 100, 100,
      ]);
      expect(backend.listEvents()).toEqual(events.slice(-500));
    },
  );

  test('deletes only acknowledged events when the queue overflows during a request', async () => {
    const { backend, addEvents, drainQueue } = await setUpUploader();
    const events = await addEvents(500);
    const acknowledgeBatch = backend.handleEvents.getMockImplementation()!;
    backend.handleEvents.mockImplementationOnce(async (context) => {
      events.push(...(await addEvents(130)));
      return acknowledgeBatch(context);
    });
    await drainQueue();
    expect(backend.listEvents()).toEqual([...events.slice(0, 100), ...events.slice(130)]);
  });

  test('backs off and keeps every event through an hour of 503', async () => {
    const { backend, clock, addEvents, drainQueue } = await setUpUploader();
    const events = await addEvents(150);
    const acknowledgeBatch = backend.handleEvents.getMockImplementation()!;
    const requestTimesMs: number[] = [];
    backend.handleEvents.mockImplementation((context) => {
      requestTimesMs.push(clock.elapsedMs);
      if (clock.elapsedMs < HOUR_MS) return new HttpResponse(null, { status: 503 });
      return acknowledgeBatch(context);
    });
    await drainQueue();

    expect(backend.listEvents()).toEqual(events);
    const intervalsMs = requestTimesMs
      .slice(1)
      .map((timeMs, index) => timeMs - requestTimesMs[index]);
    expect(intervalsMs.length).toBeLessThan(35);
    expect(intervalsMs[0]).toBeLessThanOrEqual(3000);
    expect(Math.max(...intervalsMs)).toBeLessThanOrEqual(301_000);
    expect(intervalsMs.at(-1)).toBeCloseTo(1000);
  });

  test.each([
    ['in seconds', 429, () => '3600', 1],
    ['as a date', 503, () => new Date(Date.now() + HOUR_MS).toUTCString(), 1],
    ['up to one day', 503, () => '9'.repeat(30), 24],
  ])('respects Retry-After %s', async (_description, status, getValue, expectedHours) => {
    const { backend, clock, addEvents, drainQueue } = await setUpUploader();
    const events = await addEvents(1);
    backend.handleEvents.mockReturnValueOnce(
      new HttpResponse(null, { status, headers: { 'Retry-After': getValue() } }),
    );
    await drainQueue();
    expect(clock.elapsedMs / HOUR_MS).toBeCloseTo(expectedHours, 1);
    expect(backend.listEvents()).toEqual(events);
  });

  test.each([400, 413, 422])('drops a batch that gets %i and posts the next', async (status) => {
    const { backend, addEvents, drainQueue } = await setUpUploader();
    const events = await addEvents(101);
    backend.handleEvents.mockReturnValueOnce(new HttpResponse(null, { status }));
    await drainQueue();
    expect(backend.listEvents()).toEqual(events.slice(100));
  });

  test.each([
    ['a network error', () => HttpResponse.error()],
    ['a captive portal page', () => HttpResponse.html('<h1>Sign in</h1>')],
    ['404', () => new HttpResponse(null, { status: 404 })],
    ['500', () => new HttpResponse(null, { status: 500, headers: { 'Retry-After': 'invalid' } })],
  ])('resends the same events after %s', async (_description, createResponse) => {
    const { backend, clock, addEvents, drainQueue } = await setUpUploader();
    const events = await addEvents(2);
    backend.handleEvents.mockImplementationOnce(createResponse);
    await drainQueue();
    expect(backend.listEvents()).toEqual(events);
    expect(clock.elapsedMs).toBeLessThan(10_000);
  });

  test('continues after a storage error', async () => {
    const { backend, queue, addEvents, drainQueue } = await setUpUploader();
    const events = await addEvents(1);
    vi.spyOn(queue, 'deleteEvents').mockRejectedValueOnce(new Error('SQLITE_FULL'));
    await drainQueue();
    expect(backend.listEvents()).toEqual([...events, ...events]);
  });
});
