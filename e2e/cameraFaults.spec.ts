import { updateFakeState } from './support/fakes';
import { expect, test } from './support/fixtures';
import { getButton } from './support/steps';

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
