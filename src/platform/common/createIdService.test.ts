import { randomFillSync } from 'node:crypto';

import { expect, test, vi } from 'vitest';

import { createIdService } from './createIdService';

test('createId returns distinct 21-character ids without a global crypto', () => {
  vi.stubGlobal('crypto', undefined);
  const { createId } = createIdService({ getRandomValues: (array) => randomFillSync(array) });
  const ids = Array.from({ length: 100 }, createId);
  expect(new Set(ids).size).toBe(100);
  for (const id of ids) expect(id).toMatch(/^[\w-]{21}$/);
});
