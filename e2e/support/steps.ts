import { expect, type Locator, type Page } from '@playwright/test';

export function getButton(page: Page, name: string): Locator {
  return page.getByRole('button', { name, exact: true });
}

/** Selects a mode, look, glow or speed by the start of its name. */
export async function selectOption(page: Page, name: string): Promise<void> {
  await page.getByRole('radio', { name: new RegExp(`^${name}`) }).click();
}

/** Leaves the first-launch screen, with both permissions granted, and waits for the preview. */
export async function enterCamera(page: Page): Promise<void> {
  await getButton(page, 'Continue').click();
  await expect(page.getByTestId('shutter')).toBeEnabled();
}

export async function selectGlow(page: Page, name: string): Promise<void> {
  await getButton(page, 'Glow').click();
  await selectOption(page, name);
  await getButton(page, 'Close').click();
  await expect(getButton(page, 'Close')).toBeHidden();
}

/** Turns the look off. Pictures from different times are then equal, and cheap to render. */
export async function setIntensityToZero(page: Page): Promise<void> {
  await page.getByRole('slider', { name: 'Intensity' }).press('Home');
}

export async function returnToCamera(page: Page): Promise<void> {
  await getButton(page, 'Back').click();
  await expect(page.getByTestId('shutter')).toBeEnabled();
}

/** Ends in Review. */
export async function takePhoto(page: Page): Promise<void> {
  await getButton(page, 'Take photo').click();
  await expect(getButton(page, 'Save')).toBeEnabled();
}

/** Records at least `durationSeconds`, which is below 8, and ends in Review, paused. */
export async function recordClip(page: Page, durationSeconds: number): Promise<void> {
  await selectOption(page, 'Video');
  await getButton(page, 'Start recording').click();
  const saveButton = getButton(page, 'Save');
  const recordedTime = page.getByText(new RegExp(`^0:(0[${durationSeconds}-9]|1\\d) /`));
  // On a slow machine the cap can end the recording first.
  await recordedTime.or(saveButton).first().waitFor();
  await getButton(page, 'Stop recording').evaluateAll(([button]: HTMLElement[]) => button?.click());
  await getButton(page, 'Pause').click();
}

/** Keeps the first `durationMs` of the clip: a multiple of 100, the step of an arrow key. */
export async function trimClip(page: Page, durationMs: number): Promise<void> {
  const endHandle = page.getByRole('slider', { name: 'Trim end' });
  await endHandle.press('Home');
  await expect(endHandle).toHaveAttribute('aria-valuenow', '1000');
  for (let endMs = 1000; endMs < durationMs; endMs += 100) await page.keyboard.press('ArrowRight');
  await expect(endHandle).toHaveAttribute('aria-valuenow', String(durationMs));
}
