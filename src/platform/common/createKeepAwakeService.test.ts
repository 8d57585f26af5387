import { setImmediate } from 'node:timers/promises';

import { expect, test } from 'vitest';

import { createKeepAwakeService } from './createKeepAwakeService';

test('a lock released during its activation ends, and leaves an overlapping lock active', async () => {
  const activeTags = new Set<string | undefined>();
  const { acquireWakeLock } = createKeepAwakeService({
    activateKeepAwakeAsync: (tag) => setImmediate().then(() => void activeTags.add(tag)),
    deactivateKeepAwake: async (tag) => void activeTags.delete(tag),
  });
  const [releaseFirst, releaseSecond] = [acquireWakeLock(), acquireWakeLock()];

  releaseFirst();
  await setImmediate();
  expect(activeTags.size).toBe(1);

  releaseSecond();
  await setImmediate();
  expect(activeTags.size).toBe(0);
});
