import { expect, type Locator } from '@playwright/test';

const MAX_TAB_STOP_COUNT = 40;

/** Reaches `control` with the Tab key alone. */
export async function focusByKeyboard(control: Locator): Promise<void> {
  const { keyboard } = control.page();
  await expect(control).toBeEnabled();
  await using handle = await control.evaluateHandle((element) => element);
  for (let tabCount = 0; tabCount < MAX_TAB_STOP_COUNT; tabCount++) {
    if (await handle.evaluate((element) => element === document.activeElement)) return;
    await keyboard.press('Tab');
  }
  throw new Error(`${MAX_TAB_STOP_COUNT} presses of Tab did not reach ${control}`);
}

export async function pressByKeyboard(control: Locator, key = 'Enter'): Promise<void> {
  await focusByKeyboard(control);
  await control.page().keyboard.press(key);
}
