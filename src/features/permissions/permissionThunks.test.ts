import { setImmediate as flushPromises } from 'node:timers/promises';

import { expect, test, vi } from 'vitest';

import { selectPrefs } from '@/features/prefs/prefsSlice';

import { selectIsGatePassed, selectPermissions, type PermissionStatuses } from './permissionsSlice';
import { checkPermissions, continueWithoutSound, requestPermissions } from './permissionThunks';
import { createFakePermissionService } from '../../../dev/fakes/createFakePermissionService';
import { createMemoryStateStore } from '../../../tests/support/createMemoryStateStore';
import { launchTestStore } from '../../../tests/support/launchTestStore';

async function launchAndAnswerPrompts(answers: Partial<PermissionStatuses>) {
  const permissions = createFakePermissionService(createMemoryStateStore());
  Object.assign(permissions.promptAnswers, answers);
  const testStore = await launchTestStore({ permissions });
  await testStore.store.dispatch(checkPermissions());
  await testStore.store.dispatch(requestPermissions());
  return testStore;
}

test('a denied camera keeps onboarding open, and the microphone is not requested', async () => {
  const { store } = await launchAndAnswerPrompts({ camera: 'denied' });
  expect(selectPermissions(store.getState()).statuses).toEqual({
    camera: 'denied',
    microphone: 'undetermined',
  });
  expect(selectPrefs(store.getState()).onboardingDone).toBe(false);
});

test('continuing without sound passes the gate until the next launch', async () => {
  const { store, services, relaunchStore } = await launchAndAnswerPrompts({ microphone: 'denied' });
  expect(selectIsGatePassed(store.getState())).toBe(false);
  store.dispatch(continueWithoutSound());
  expect(selectIsGatePassed(store.getState())).toBe(true);

  await flushPromises();
  const { store: nextStore } = await relaunchStore({ permissions: services.permissions });
  await nextStore.dispatch(checkPermissions());
  expect(selectPrefs(nextStore.getState()).onboardingDone).toBe(true);
  expect(selectIsGatePassed(nextStore.getState())).toBe(false);
});

test('permissions are checked again on every return to the foreground', async () => {
  const { store, services } = await launchAndAnswerPrompts({});
  expect(selectIsGatePassed(store.getState())).toBe(true);
  for (const status of ['denied', 'granted'] as const) {
    services.appState.setAppState('background');
    services.permissions.setStatus('camera', status);
    services.appState.setAppState('active');
    await vi.waitFor(() => expect(selectIsGatePassed(store.getState())).toBe(status === 'granted'));
  }
});
