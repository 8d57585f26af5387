import { nanoid } from 'nanoid';

export function createTestEvent(overrides = {}) {
  const occurredAt = new Date().toISOString();
  return { id: nanoid(), name: 'app_open', occurredAt, properties: {}, ...overrides };
}

export function createTestEvents(eventCount) {
  return Array.from({ length: eventCount }, () => createTestEvent());
}
