import { expect, type Locator } from '@playwright/test';

const MAX_TAB_STOP_COUNT = 40;

/** Reaches `control` with the Tab key alone, and then presses `key`. */
export async function pressByKeyboard(control: Locator, key = 'Enter'): Promise<void> {
  const { keyboard } = control.page();
  await expect(control).toBeEnabled();
  await using handle = await control.evaluateHandle((element) => element);
  for (let tabCount = 0; tabCount < MAX_TAB_STOP_COUNT; tabCount++) {
    if (await handle.evaluate((element) => element === document.activeElement)) {
      return await keyboard.press(key);
    }
    await keyboard.press('Tab');
  }
  throw new Error(`${MAX_TAB_STOP_COUNT} presses of Tab did not reach ${control}`);
}
