import { expect, test } from 'vitest';

import { createObjectUrl, resolveBlob, revokeObjectUrl } from './objectUrls';

test('resolveBlob returns the original blob until its URL is revoked', async () => {
  const blob = new Blob(['clip']);
  const url = createObjectUrl(blob);
  expect(await resolveBlob(url)).toBe(blob);

  revokeObjectUrl(url);
  await expect(resolveBlob(url)).rejects.toThrow('fetch failed');
});
