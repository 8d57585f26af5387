import { PRO_PRESET, updateFakeState } from '../support/fakes';
import { listStoredFiles } from '../support/files';
import { expect, test } from '../support/fixtures';
import { saveCapture, waitForReviewPicture } from '../support/reviewSteps';
import { enterCamera, getButton, returnToCamera, selectOption, takePhoto } from '../support/steps';
import { dragFingers } from '../support/touch';
import {
  MAX_UNMARKED_OPACITY,
  measureWatermarkOpacity,
  MIN_WATERMARK_OPACITY,
} from '../support/watermark';

const DAY_MS = 24 * 60 * 60 * 1000;

test('acceptance 10: a swipe deletes one of two captures with its files', async ({
  page,
  openApp,
}) => {
  const items = page.getByTestId('gallery-item');
  await openApp();
  await enterCamera(page);
  await takePhoto(page);
  const olderCaptureId = page.url().split('/').at(-1)!;
  await returnToCamera(page);
  await takePhoto(page);
  await saveCapture(page);
  await returnToCamera(page);
  await getButton(page, 'Gallery').click();
  await expect(items.locator('img')).toHaveCount(2);
  const paths = await listStoredFiles(page);
  const olderPaths = paths.filter((path) => path.includes(olderCaptureId));
  // Each has a source and a thumbnail, and the newer one has an export.
  expect([olderPaths.length, paths.length]).toEqual([2, 5]);

  const { x, y, width, height } = (await items.first().boundingBox())!;
  await dragFingers(page, { from: [x + width - 4, y + height / 2], to: [1, y + height / 2] });

  await expect(items).toHaveCount(1);
  await expect.poll(() => listStoredFiles(page)).toEqual(olderPaths);
  await items.getByRole('button', { name: /^Open/ }).tap();
  await expect(page).toHaveURL(`/review/${olderCaptureId}`);
  await waitForReviewPicture(page);
});

test('acceptance 11: Pro survives an offline relaunch 3 days after its verification', async ({
  page,
  openApp,
}) => {
  async function saveAfterOfflineRelaunch(dayCount: number): Promise<Buffer> {
    await updateFakeState(page, { isOnline: false, clockOffsetMs: dayCount * DAY_MS });
    await page.reload();
    await waitForReviewPicture(page);
    return saveCapture(page);
  }
  await openApp(PRO_PRESET);
  await enterCamera(page);
  await takePhoto(page);

  const proPhoto = await saveAfterOfflineRelaunch(3);
  expect(await measureWatermarkOpacity(proPhoto)).toBeLessThan(MAX_UNMARKED_OPACITY);

  await test.step('the cached entitlement ends after 7 days', async () => {
    const freePhoto = await saveAfterOfflineRelaunch(8);
    expect(await measureWatermarkOpacity(freePhoto)).toBeGreaterThan(MIN_WATERMARK_OPACITY);
  });
});

test('acceptance 12: the backend receives nothing while analytics is off', async ({
  page,
  openApp,
  backend,
}) => {
  const getEventNames = () => backend.events.map(({ name }) => name);
  async function captureWithLook(lookName: string) {
    await selectOption(page, lookName);
    await takePhoto(page);
    await saveCapture(page);
    await returnToCamera(page);
    await getButton(page, 'Settings').click();
  }
  const analyticsSwitch = page.getByRole('switch', { name: 'Usage analytics' });
  await openApp();
  await enterCamera(page);
  await captureWithLook('Chrome');
  const expectedNames = ['app_open', 'look_selected', 'capture', 'export'];
  await expect.poll(getEventNames).toEqual(expectedNames);

  await analyticsSwitch.uncheck();
  const previousRequests = [...backend.requests];
  await returnToCamera(page);
  // With analytics on, a return to the foreground sends an event and fetches the gates.
  await updateFakeState(page, { appState: 'background' });
  await updateFakeState(page, { appState: 'active' });
  await captureWithLook('Pearl');
  expect(backend.requests).toEqual(previousRequests);

  // Events are sent in order, so any that were queued meanwhile would arrive before this one.
  await analyticsSwitch.check();
  await returnToCamera(page);
  await selectOption(page, 'Rainbow');
  await expect.poll(() => backend.events.at(-1)?.properties).toEqual({ lookId: 'rainbow-sheen' });
  expect(getEventNames()).toEqual([...expectedNames, 'look_selected']);
});
