import { updateFakeState } from './support/fakes';
import { expect, test } from './support/fixtures';
import { getButton } from './support/steps';

test('a camera that the browser denies is named, and works once it is allowed', async ({
  page,
  context,
  openApp,
}) => {
  await context.grantPermissions([]);
  await openApp({ cameraSource: 'device' });
  await expect(page.getByText('Camera access is off')).toBeVisible();
  await expect(page.getByTestId('camera-preview')).toHaveCount(0);

  await getButton(page, 'Open settings').click();
  await context.grantPermissions(['camera', 'microphone']);
  await getButton(page, 'Check again').click();
  await expect(getButton(page, 'Take photo')).toBeEnabled();
});

test('a missing and a busy camera are named, and Retry recovers', async ({ page, openApp }) => {
  await openApp({ cameraFault: 'missing' });
  await getButton(page, 'Continue').click();
  await expect(page.getByText('No camera found')).toBeVisible();

  await updateFakeState(page, { cameraFault: 'busy' });
  await getButton(page, 'Retry').click();
  await expect(page.getByText('The camera is in use')).toBeVisible();

  await updateFakeState(page, { cameraFault: 'none' });
  await getButton(page, 'Retry').click();
  await expect(getButton(page, 'Take photo')).toBeEnabled();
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
