import { updateFakeState } from './support/fakes';
import { expect, test } from './support/fixtures';
import { getButton, selectOption } from './support/steps';

test('each camera and microphone fault is named, and Retry recovers', async ({ page, openApp }) => {
  await openApp({ cameraFault: 'missing' });
  await getButton(page, 'Continue').click();
  await expect(page.getByText('No camera found')).toBeVisible();

  await updateFakeState(page, { cameraFault: 'busy' });
  await getButton(page, 'Retry').click();
  await expect(page.getByText('The camera is in use')).toBeVisible();

  await updateFakeState(page, { cameraFault: 'none', isMicrophoneBusy: true });
  await getButton(page, 'Retry').click();
  await expect(getButton(page, 'Take photo')).toBeEnabled();

  const banner = getButton(page, 'Mic unavailable: clips are silent. Retry');
  await selectOption(page, 'Video');
  await expect(banner).toBeVisible();
  await expect(getButton(page, 'Start recording')).toBeEnabled();
  await updateFakeState(page, { isMicrophoneBusy: false });
  await banner.click();
  await expect(getButton(page, 'Start recording')).toBeEnabled();
  await expect(banner).toBeHidden();

  await updateFakeState(page, { appState: 'background', cameraFault: 'no-frames' });
  await updateFakeState(page, { appState: 'active' });
  await expect(page.getByText('No picture is coming from the camera')).toBeVisible();
  await expect(getButton(page, 'Retry')).toBeVisible();
});

test('a browser without WebGL is told to turn it on', async ({
  playwright,
  launchOptions,
  baseURL,
}) => {
  await using browser = await playwright.chromium.launch({
    ...launchOptions,
    args: [...(launchOptions.args ?? []), '--disable-gpu', '--disable-software-rasterizer'],
  });
  const page = await browser.newPage({ baseURL, permissions: ['camera', 'microphone'] });
  await page.goto('/');
  await getButton(page, 'Continue').click();
  await expect(page.getByText('turn on WebGL')).toBeVisible();
});
