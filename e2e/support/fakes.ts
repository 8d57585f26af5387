import type { Page } from '@playwright/test';

import { INITIAL_STORE_STATE } from '../../dev/fakes/createFakePurchaseService';
import { FAKE_STATE_STORAGE_KEY, type FakeState } from '../../dev/fakes/fakeState';

/** A small, slow, motionless fake camera, because each frame costs CPU time without a GPU. */
const DEFAULT_PRESET: Partial<FakeState> = {
  cameraSource: 'fake',
  cameraPermission: 'granted',
  microphonePermission: 'granted',
  hasSceneMotion: false,
  streamHeightPx: 480,
  stillHeightPx: 960,
  framesPerSecond: 8,
  availableBytes: 10e9,
};

export const FRESH_INSTALL_PRESET: Partial<FakeState> = {
  cameraPermission: 'undetermined',
  microphonePermission: 'undetermined',
};

/** The store account owns the lifetime product. */
export const PRO_PRESET: Partial<FakeState> = {
  store: {
    ...INITIAL_STORE_STATE,
    transactions: [
      { transactionId: 'preset', productId: 'lifetime', expiresAt: null, willRenew: false },
    ],
  },
};

/** Sets the state for the first launch. A reload keeps the state that the fakes then have. */
export async function presetFakeState(page: Page, preset: Partial<FakeState>): Promise<void> {
  await page.addInitScript(
    ([key, state]) => localStorage.setItem(key, localStorage.getItem(key) ?? state),
    [FAKE_STATE_STORAGE_KEY, JSON.stringify({ ...DEFAULT_PRESET, ...preset })],
  );
}

export function getFakeState(page: Page): Promise<FakeState> {
  return page.evaluate(() => devFakes.getState());
}

export function updateFakeState(
  page: Page,
  changes: Partial<Omit<FakeState, 'store'>>,
): Promise<void> {
  return page.evaluate((stateChanges) => devFakes.updateState(stateChanges), changes);
}

export function updateFakeStore(page: Page, changes: Partial<FakeState['store']>): Promise<void> {
  return page.evaluate((storeChanges) => devFakes.purchases.updateState(storeChanges), changes);
}
