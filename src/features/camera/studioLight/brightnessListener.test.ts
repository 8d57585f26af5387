import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import type { StudioLightState } from '@/domain/studioLight';
import { waitForDelay } from '@/domain/timeout';

import { launchTestCamera } from '../../../../tests/support/launchTestCamera';
import { changeStudioLight } from '../cameraThunks';
import { cameraVisibilityChanged } from '../session/cameraSlice';

let app: Awaited<ReturnType<typeof launchTestCamera>>;

const changeLight = (changes: Partial<StudioLightState>) =>
  app.store.dispatch(changeStudioLight(changes));

async function getSettledBrightness() {
  await vi.advanceTimersByTimeAsync(5000);
  return app.services.brightness.level;
}

function unplugCamera() {
  app.services.camera.startErrorCode = 'camera-missing';
  app.services.camera.failCamera('camera-failed');
}

beforeEach(async () => {
  vi.useFakeTimers();
  app = await launchTestCamera();
  app.services.brightness.level = 0.3;
});
afterEach(() => void vi.useRealTimers());

test.each([
  ['turning the light off', () => changeLight({ on: false })],
  ['an inactive app', () => app.services.appState.setAppState('inactive')],
  ['the background', () => app.services.appState.setAppState('background')],
  ['another screen', () => app.store.dispatch(cameraVisibilityChanged(false))],
  ['a camera error', unplugCamera],
])('after low and high power, %s restores the original brightness', async (_cause, endLight) => {
  changeLight({ on: true, power: 'low' });
  expect(await getSettledBrightness()).toBe(0.6);
  changeLight({ power: 'high' });
  expect(await getSettledBrightness()).toBe(1);
  endLight();
  expect(await getSettledBrightness()).toBe(0.3);
});

test('a level that the user sets in the background is the one restored', async () => {
  changeLight({ on: true });
  await getSettledBrightness();
  app.services.appState.setAppState('background');
  await getSettledBrightness();
  app.services.brightness.level = 0.5;
  app.services.appState.setAppState('active');
  expect(await getSettledBrightness()).toBe(0.8);
  changeLight({ on: false });
  expect(await getSettledBrightness()).toBe(0.5);
});

test('fast toggles with a slow setter restore the original brightness', async () => {
  const { brightness } = app.services;
  brightness.setBrightness = brightness.restoreBrightness = async (level) => {
    await waitForDelay(100);
    brightness.level = level;
  };
  for (let index = 0; index < 10; index++) {
    changeLight({ on: index % 2 === 0 });
    await vi.advanceTimersByTimeAsync(70);
  }
  expect(await getSettledBrightness()).toBe(0.3);
});

test('a relaunch keeps the colour and starts with the light off', async () => {
  changeLight({ on: true, colour: 'pink' });
  await vi.advanceTimersByTimeAsync(1000);
  const { store } = await app.relaunchStore();
  expect(store.getState().captureSettings.studioLight).toMatchObject({ on: false, colour: 'pink' });
});
