import { HttpResponse } from 'msw';
import {
  afterEach,
  beforeEach,
  describe,
  expect,
  onTestFinished,
  test,
  vi,
  type MockInstance,
} from 'vitest';

import { DEFAULT_GATES, type Gates } from '@/analytics/fetchGates';
import { eventSchema } from '@/domain/eventSchema';
import { captureStored, lookSelected } from '@/features/camera/cameraActions';
import { paywallViewed, productPurchased } from '@/features/entitlement/purchaseSlice';
import { exportAttemptEnded } from '@/features/exportQueue/exportQueueSlice';
import { prefsChanged } from '@/features/prefs/prefsSlice';
import type { AppState } from '@/services/DeviceServices';

import {
  BACKEND_URL,
  mockBackend,
  type MockBackend,
} from '../../../tests/support/backend/mockBackend';
import { TEST_BUILD_SETTINGS } from '../../../tests/support/createTestServices';
import { launchTestStore, type TestApp } from '../../../tests/support/launchTestStore';

const SERVER_GATES = { paywallVariant: 'b', isBackgroundOnlyEnabled: false };

let backend: MockBackend;
let fetchSpy: MockInstance<typeof fetch>;

beforeEach(() => {
  backend = mockBackend();
  fetchSpy = vi.spyOn(globalThis, 'fetch');
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
});

afterEach(() => {
  vi.useRealTimers();
  fetchSpy.mockRestore();
});

/** Advances the fake timers by 1 s before each attempt of `assertCondition`. */
const waitUntil = (assertCondition: () => unknown) =>
  vi.waitFor(() => vi.advanceTimersByTimeAsync(1000).then(assertCondition), 30_000);

const listEventNames = () => backend.listEvents().map(({ name }) => name);
const createPendingResponse = () => new Promise<never>(() => {});

function stopUploaderAfterTest(app: TestApp) {
  onTestFinished(() => void app.store.dispatch(prefsChanged({ analyticsEnabled: false })));
  return app;
}

async function launchApp(
  prefs = { onboardingDone: true },
  backendUrl: string | null = BACKEND_URL,
) {
  const app = await launchTestStore({ buildSettings: { ...TEST_BUILD_SETTINGS, backendUrl } });
  app.store.dispatch(prefsChanged(prefs));
  return stopUploaderAfterTest(app);
}

function setAppStates({ services }: TestApp, ...appStates: AppState[]) {
  for (const appState of appStates) services.appState.setAppState(appState);
}

describe('analytics', () => {
  test('posts the six events in one batch that matches the server schema', async () => {
    const { store } = await launchApp();
    store.dispatch(lookSelected('oil-slick'));
    store.dispatch(captureStored({ id: 'photo-id', type: 'photo', durationMs: null }));
    store.dispatch(captureStored({ id: 'video-id', type: 'video', durationMs: 7999.6 }));
    store.dispatch(exportAttemptEnded({ type: 'video', locked: true, result: 'blocked' }));
    store.dispatch(paywallViewed());
    store.dispatch(productPurchased('yearly'));
    await waitUntil(() => expect(backend.batches).toHaveLength(1));

    const events = backend.listEvents().map((event) => eventSchema.parse(event));
    expect(backend.batches).toEqual([{ installId: store.getState().prefs.installId, events }]);
    expect(events.map(({ name, properties }) => [name, properties])).toEqual([
      ['app_open', {}],
      ['look_selected', { lookId: 'oil-slick' }],
      ['capture', { type: 'photo', durationMs: null }],
      ['capture', { type: 'video', durationMs: 8000 }],
      ['export', { type: 'video', locked: true, result: 'blocked' }],
      ['paywall_view', {}],
      ['purchase', { product: 'yearly' }],
    ]);
  });

  test('emits app_open after the background, and not after a system prompt', async () => {
    const app = await launchApp();
    await waitUntil(async () => expect(await app.eventQueue.listOldestEvents(1)).toEqual([]));
    setAppStates(app, 'inactive', 'active', 'inactive', 'background', 'inactive', 'active');
    await waitUntil(() => expect(backend.batches).toHaveLength(2));
    expect(listEventNames()).toEqual(['app_open', 'app_open']);
  });

  test('posts unacknowledged events after a relaunch', async () => {
    backend.handleEvents.mockImplementationOnce(createPendingResponse);
    const app = await launchApp();
    app.store.dispatch(paywallViewed());
    await waitUntil(() => expect(backend.handleEvents).toHaveBeenCalled());
    stopUploaderAfterTest(await app.relaunchStore());
    await waitUntil(() =>
      expect(listEventNames()).toEqual(['app_open', 'paywall_view', 'app_open']),
    );
  });

  test.each([
    ['before onboarding ends', { onboardingDone: false }, BACKEND_URL],
    ['with analytics off', { onboardingDone: true, analyticsEnabled: false }, BACKEND_URL],
    ['without a backendUrl', { onboardingDone: true }, null],
  ])('makes no request %s, also after a relaunch', async (_description, prefs, backendUrl) => {
    const app = await launchApp(prefs, backendUrl);
    app.store.dispatch(lookSelected('pearl'));
    setAppStates(app, 'background', 'active');
    await vi.advanceTimersByTimeAsync(600_000);
    await app.relaunchStore();
    await vi.advanceTimersByTimeAsync(600_000);
    expect(fetchSpy).not.toHaveBeenCalled();
  });

  test('aborts requests in flight and discards the queue when turned off', async () => {
    backend.handleEvents.mockImplementationOnce(createPendingResponse);
    backend.handleGates.mockImplementationOnce(createPendingResponse);
    const { store } = await launchApp();
    await waitUntil(() => expect(backend.handleEvents).toHaveBeenCalled());

    store.dispatch(lookSelected('pearl'));
    store.dispatch(prefsChanged({ analyticsEnabled: false }));
    store.dispatch(lookSelected('chrome'));
    expect(fetchSpy.mock.calls.map(([, options]) => options?.signal?.aborted)).toEqual([
      true,
      true,
    ]);

    store.dispatch(prefsChanged({ analyticsEnabled: true }));
    store.dispatch(paywallViewed());
    await waitUntil(() => expect(backend.batches).toHaveLength(1));
    expect(listEventNames()).toEqual(['paywall_view']);
  });

  test('posts nothing when turned off while a batch is being read', async () => {
    const { store, eventQueue } = await launchApp();
    const { listOldestEvents } = eventQueue;
    const readBatch = vi
      .spyOn(eventQueue, 'listOldestEvents')
      .mockImplementation((limit) =>
        listOldestEvents(limit).finally(() =>
          store.dispatch(prefsChanged({ analyticsEnabled: false })),
        ),
      );
    await waitUntil(() => expect(readBatch).toHaveResolved());
    expect(fetchSpy).not.toHaveBeenCalledWith(`${BACKEND_URL}/events`, expect.anything());
  });

  test('fetches gates at launch and on foreground, and resets them on failure or opt-out', async () => {
    const app = await launchApp();
    const waitForGates = (expectedGates: Gates) =>
      waitUntil(() => expect(app.store.getState().gates).toEqual(expectedGates));
    await waitForGates(SERVER_GATES);

    backend.handleGates.mockReturnValueOnce(new HttpResponse(null, { status: 503 }));
    setAppStates(app, 'background', 'active');
    await waitForGates(DEFAULT_GATES);
    setAppStates(app, 'background', 'active');
    await waitForGates(SERVER_GATES);

    app.store.dispatch(prefsChanged({ analyticsEnabled: false }));
    await waitForGates(DEFAULT_GATES);
    expect(backend.handleGates).toHaveBeenCalledTimes(3);
  });
});
