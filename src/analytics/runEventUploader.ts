import type { ForkedTaskAPI } from '@reduxjs/toolkit';

import type { MAX_BATCH_EVENT_COUNT } from '@/domain/eventSchema';
import { interpolateLinear } from '@/domain/math';

import type { EventQueue } from './createEventQueue';
import { postEvents, type PostResult } from './postEvents';
import type { BackendSettings } from './sendRequest';

const BATCH_EVENT_COUNT: typeof MAX_BATCH_EVENT_COUNT = 100;
/** Precedes every request, so that a burst of events forms one batch. */
const BATCH_DELAY_MS = 1000;
const INITIAL_BACKOFF_MS = 2000;
const MAX_BACKOFF_MS = 5 * 60 * 1000;

type CancellableTask = Pick<ForkedTaskAPI, 'delay' | 'pause' | 'signal'>;

async function uploadNextBatch(queue: EventQueue, backend: BackendSettings, task: CancellableTask) {
  await task.pause(queue.waitUntilNotEmpty());
  await task.delay(BATCH_DELAY_MS);
  const events = await task.pause(queue.listOldestEvents(BATCH_EVENT_COUNT));
  const result = await postEvents(backend, events, task.signal);
  // By id: overflow during the request changes which events are the oldest.
  if (result.outcome !== 'failed') await queue.deleteEvents(events.map(({ id }) => id));
  return result;
}

/** Posts the queue's events, oldest first and one batch at a time, until `task` is cancelled. */
export async function runEventUploader(
  queue: EventQueue,
  backend: BackendSettings,
  task: CancellableTask,
): Promise<void> {
  let backoffMs = INITIAL_BACKOFF_MS;
  while (!task.signal.aborted) {
    const result = await uploadNextBatch(queue, backend, task).catch((): PostResult => ({
      outcome: 'failed',
      retryAfterMs: 0,
    }));
    if (result.outcome === 'failed') {
      // Jitter keeps installs from retrying at the same time after an outage.
      const jitteredBackoffMs = interpolateLinear(backoffMs / 2, backoffMs, Math.random());
      await task.delay(result.retryAfterMs + jitteredBackoffMs);
      backoffMs = Math.min(backoffMs * 2, MAX_BACKOFF_MS);
    } else {
      backoffMs = INITIAL_BACKOFF_MS;
    }
  }
}
