import { nanoid } from 'nanoid';

import type { AnalyticsEvent } from '@/domain/eventSchema';

/** `overrides` can make the event invalid. */
export function createTestEvent(overrides: object = {}): AnalyticsEvent {
  const occurredAt = new Date().toISOString();
  return { id: nanoid(), name: 'app_open', occurredAt, properties: {}, ...overrides };
}

export function createTestEvents(eventCount: number): AnalyticsEvent[] {
  return Array.from({ length: eventCount }, () => createTestEvent());
}
