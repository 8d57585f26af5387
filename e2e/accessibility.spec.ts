import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { probeClip } from './support/clips';
import { FRESH_INSTALL_PRESET, updateFakeState, updateFakeStore } from './support/fakes';
import { waitForOutputFile } from './support/files';
import { expect, test } from './support/fixtures';
import { focusByKeyboard, pressByKeyboard } from './support/keyboard';
import { waitForReviewPicture } from './support/reviewSteps';
import { getButton } from './support/steps';

/** Runs axe once `visibleText` is on screen. A violation fails the test at its end. */
async function checkScreen(page: Page, visibleText: string): Promise<void> {
  await expect(page.getByText(visibleText).filter({ visible: true }).first()).toBeVisible();
  // The default mode opens a second page on every run, for frames that the app does not have.
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .setLegacyMode()
    .analyze();
  const descriptions = violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${html}\n${failureSummary}`),
  );
  expect.soft(descriptions, `axe violations on the screen with "${visibleText}"`).toEqual([]);
}

function pressButton(page: Page, name: string): Promise<void> {
  return pressByKeyboard(getButton(page, name).last());
}

function pressRadio(page: Page, name: string): Promise<void> {
  return pressByKeyboard(page.getByRole('radio', { name }).last(), 'Space');
}

test('a photo goes from a fresh install to the Gallery by keyboard, with no axe violation', async ({
  page,
  openApp,
}) => {
  await openApp(FRESH_INSTALL_PRESET);
  await checkScreen(page, 'Allow access');
  await pressButton(page, 'Allow access');
  await expect(getButton(page, 'Take photo')).toBeEnabled();
  await checkScreen(page, 'Intensity');

  await pressByKeyboard(page.getByRole('radio', { name: 'Rainbow Sheen' }), 'ArrowRight');
  await expect(page.getByRole('radio', { name: 'Chrome', checked: true })).toBeFocused();
  await pressButton(page, 'All looks');
  await checkScreen(page, 'A lock means Pro');
  await pressRadio(page, 'Pearl');
  await expect(getButton(page, 'All looks')).toBeFocused();
  await pressByKeyboard(page.getByRole('switch', { name: 'Studio light' }), 'Space');
  await checkScreen(page, 'Use the screen as a light');
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toBeHidden();

  await pressButton(page, 'Take photo');
  await expect(await waitForReviewPicture(page)).toHaveAccessibleName('Your photo with Pearl');
  await checkScreen(page, 'Animate');
  for (const panelName of ['Edit', 'Light']) {
    await pressButton(page, panelName);
    await checkScreen(page, 'Reset');
    await pressButton(page, 'Done');
    await expect(getButton(page, panelName)).toBeFocused();
  }
  await pressButton(page, 'Save');
  expect(await waitForOutputFile(page)).toMatchObject({ mimeType: 'image/jpeg' });
  await pressButton(page, 'Back');
  await expect(getButton(page, 'Take photo')).toBeFocused();

  await pressButton(page, 'Gallery');
  await checkScreen(page, 'Today');
  await pressByKeyboard(page.getByRole('button', { name: /^Delete Photo, Pearl/ }));
  await checkScreen(page, 'Delete this photo?');
  await pressButton(page, 'Delete');
  await checkScreen(page, 'Nothing captured yet');
});

test('a locked clip is recorded, unlocked and saved by keyboard, with no axe violation', async ({
  page,
  openApp,
}) => {
  await openApp({ microphonePermission: 'denied' });
  await checkScreen(page, 'Add sound to your clips');
  await pressButton(page, 'Continue without sound');
  await pressButton(page, 'Glow');
  await checkScreen(page, 'Bokeh');
  await pressRadio(page, 'Bokeh');
  await page.keyboard.press('Escape');
  await expect(getButton(page, 'Glow')).toBeFocused();
  await pressRadio(page, 'Video');
  await checkScreen(page, 'Mic off: clips are silent');

  await focusByKeyboard(getButton(page, 'Start recording'));
  await page.keyboard.down('Enter');
  // The second event is the auto-repeat of a held key.
  await page.keyboard.down('Enter');
  await expect(page.getByRole('timer')).toHaveText(/^0:0[1-7]/);
  await page.keyboard.up('Enter');
  await pressButton(page, 'Pause');
  await pressByKeyboard(page.getByRole('slider', { name: 'Trim end' }), 'Home');
  await pressRadio(page, '2x');
  await pressButton(page, 'Save');
  await checkScreen(page, 'You need Pro for Bokeh');

  await pressButton(page, 'Unlock');
  await checkScreen(page, 'Subscribe');
  await pressRadio(page, 'Monthly');
  await pressButton(page, 'Subscribe');
  const { bytes } = await waitForOutputFile(page);
  expect(await probeClip(bytes)).toMatchObject({ frameCount: 15, audioCodec: null });
});

test('Settings and every paywall state work by keyboard, with no axe violation', async ({
  page,
  openApp,
}) => {
  await openApp({ isOnline: false }, '/settings');
  await checkScreen(page, 'Save original');
  await pressButton(page, 'About');
  await checkScreen(page, 'Version');
  await pressButton(page, 'Licences');
  await checkScreen(page, 'MIT');
  await pressButton(page, 'Back');
  await expect(page).toHaveURL('/settings/about');
  await pressButton(page, 'Back');

  await pressByKeyboard(page.getByRole('button', { name: /^Get Pro/ }));
  await checkScreen(page, 'Store unavailable, try again');
  await updateFakeState(page, { isOnline: true });
  await pressButton(page, 'Retry');
  for (const [outcome, message] of [
    ['cancelled', 'Purchase cancelled'],
    ['failed', 'The purchase did not go through'],
    ['pending', 'Waiting for approval'],
  ] as const) {
    await updateFakeStore(page, { outcome });
    await pressButton(page, 'Subscribe');
    await expect(page.getByRole('alert')).toContainText(message);
  }
  await checkScreen(page, 'Waiting for approval');

  await page.evaluate(() => devFakes.purchases.resolvePendingPurchase(true));
  await pressByKeyboard(page.getByRole('button', { name: /^You have Pro/ }));
  await checkScreen(page, 'Yearly plan');
});
