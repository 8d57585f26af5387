import { expect, test, vi } from 'vitest';

import { createWebShareService } from './createWebShareService';

const FILE = { path: 'export.jpg', fileName: 'Photo.jpg', mimeType: 'image/jpeg' } as const;
const files = { getFileUri: async () => 'data:,abc' };

const shareFileWith = (share: Navigator['share']) =>
  createWebShareService({ canShare: () => true, share }, files).shareFile(FILE);

test('shareFile passes the content under the name and type that the recipient sees', async () => {
  const shareSpy = vi.fn();
  expect(await shareFileWith(shareSpy)).toBe('shared');
  const [file]: File[] = shareSpy.mock.calls[0][0].files;
  expect([file.name, file.type, await file.text()]).toEqual(['Photo.jpg', 'image/jpeg', 'abc']);
});

test.each([
  ['AbortError', 'dismissed'],
  ['NotAllowedError', 'gesture-required'],
])('shareFile reports %s as %s', async (errorName, expectedResult) => {
  const rejectShare = () => Promise.reject(new DOMException('', errorName));
  expect(await shareFileWith(rejectShare)).toBe(expectedResult);
});

test('shareFile reports a browser without the Web Share API as unavailable', async () => {
  expect(await createWebShareService({}, files).shareFile(FILE)).toBe('unavailable');
});
