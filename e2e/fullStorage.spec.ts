import { listStoredFiles } from './support/files';
import { expect, test } from './support/fixtures';
import { createScenePhoto, discardCapture, importPhoto } from './support/reviewSteps';
import { getButton } from './support/steps';

test('with the quota exhausted, the app launches and a capture can be deleted', async ({
  page,
  openApp,
}) => {
  await openApp({}, '/gallery');
  await importPhoto(page, await createScenePhoto());
  await expect(getButton(page, 'Save')).toBeEnabled();

  const session = await page.context().newCDPSession(page);
  const { origin } = new URL(page.url());
  await session.send('Storage.overrideQuotaForOrigin', { origin, quotaSize: 1 });
  await page.reload();

  await discardCapture(page);
  await expect.poll(() => listStoredFiles(page)).toEqual([]);
});
