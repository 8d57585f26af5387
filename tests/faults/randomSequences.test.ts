import * as fc from 'fast-check';
import { expect, test, vi } from 'vitest';

import { changeCaptureSettings } from '@/features/camera/cameraThunks';
import { selectTier } from '@/features/entitlement/entitlementSlice';
import { isJobActive, selectExportJobs } from '@/features/exportQueue/exportQueueSlice';
import type { RootState } from '@/store/types';

import { launchObservedApp, type Delivery, type ObservedApp } from './support/launchObservedApp';
import { setUpFaultTests } from './support/setUpFaultTests';
import { expectConsistentStorage } from './support/storageInvariants';
import { EFFECTS, listStoredIds, userActionArbitrary, type Model } from './support/userActions';
import { addTestCapture } from '../support/addTestCapture';
import { listStoredCaptures } from '../support/listStoredCaptures';

const SEQUENCE_COUNT = 1000;
const MIN_SEQUENCE_COUNT_PER_STATE = 5;
/** Longer than a recording at its cap plus every injected delay. */
const SETTLE_DURATION_MS = 25_000;

const USER_BRIGHTNESS = 0.3;
const MAX_FREE_DURATION_MS = 8100;

const hasJob = (state: RootState, status: string) =>
  selectExportJobs(state).some((job) => job.status === status);
const isTierChangedTo = (tier: string, state: RootState, previousState: RootState) =>
  selectTier(state) === tier && selectTier(previousState) !== tier;

/** The invariants would hold trivially in sequences that reach none of these states. */
const REQUIRED_STATES: Record<string, (state: RootState, previousState: RootState) => boolean> = {
  'stop during recorder start': (state, { recording }) =>
    recording.status === 'starting' && state.recording.status === 'saving',
  'interruption of a recording': (state, { recording }) =>
    recording.status === 'recording' && state.lifecycle.appState !== 'active',
  'background with studio light': ({ captureSettings, lifecycle }) =>
    captureSettings.studioLight.on && lifecycle.appState === 'background',
  'capture with analytics off': ({ camera, prefs }, previousState) =>
    !prefs.analyticsEnabled && !!camera.pendingReviewId && !previousState.camera.pendingReviewId,
  'purchase during rendering': (state, previousState) =>
    hasJob(state, 'rendering') && isTierChangedTo('pro', state, previousState),
  'expiry during rendering': (state, previousState) =>
    hasJob(state, 'rendering') && isTierChangedTo('free', state, previousState),
  'cancellation during rendering': (state, previousState) =>
    hasJob(previousState, 'rendering') && hasJob(state, 'cancelling'),
  'locked export': (state) => hasJob(state, 'locked'),
  'failed export': (state) => hasJob(state, 'failed'),
  'two export jobs': (state) => selectExportJobs(state).filter(isJobActive).length > 1,
};
const REQUIRED_OUTPUTS = [
  'free photo',
  'pro photo',
  'free clip',
  'pro clip',
  'pro clip with paid features',
  'backend request',
  'raised brightness',
];

const sequenceArbitrary = fc.record({
  seed: fc.nat(),
  isSubscribed: fc.boolean(),
  mode: fc.constantFrom('video', 'video', 'photo'),
  clipDurationMs: fc.constantFrom(100, 100, 100, 100, 100, 8200),
  clipEffect: fc.constantFrom(...EFFECTS),
  actions: fc.array(userActionArbitrary, { minLength: 8, maxLength: 24, size: 'max' }),
  // Not always, to limit the run time.
  endsWithRelaunch: fc.constantFrom(false, false, false, true),
});
type Sequence = typeof sequenceArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

setUpFaultTests();

/** Returns the delivery's name in `REQUIRED_OUTPUTS`. */
function checkDelivery({ tier, isVideo, frames }: Delivery): string {
  const watermarks = new Set(frames.map(({ hasWatermark }) => hasWatermark));
  expect([...watermarks], `watermark on tier ${tier}`).toEqual([tier === 'free']);
  if (!isVideo) return `${tier} photo`;

  const { lookId, glowId, backgroundOnly } = frames[0].effect;
  const isTooLong = frames.at(-1)!.timeMs - frames[0].timeMs > MAX_FREE_DURATION_MS;
  const needsPro = lookId === 'opal' || glowId === 'bokeh' || backgroundOnly || isTooLong;
  if (!needsPro) return `${tier} clip`;
  expect(tier, 'tier of a clip with paid features').toBe('pro');
  return 'pro clip with paid features';
}

/** Checks and consumes the outputs since the previous call. */
function checkOutputs(app: ObservedApp, model: Model, reachedStates: Set<string>) {
  for (const delivery of app.deliveries.splice(0)) reachedStates.add(checkDelivery(delivery));
  if (app.services.brightness.level > USER_BRIGHTNESS) reachedStates.add('raised brightness');
  for (const url of app.requestUrls.splice(0)) {
    expect(model.isAnalyticsEnabled, `analytics at the request to ${url}`).toBe(true);
    reachedStates.add('backend request');
  }
}

function checkSettledState({ store, services }: ObservedApp) {
  const state = store.getState();
  expect(services.camera).toMatchObject({ overlappingRecordingCount: 0, isRecorderBusy: false });
  expect(state.recording.status).toBe('idle');
  expect(selectExportJobs(state).filter(isJobActive)).toEqual([]);

  const { on } = state.captureSettings.studioLight;
  const isLit = on && services.camera.configuration && services.appState.getAppState() === 'active';
  if (!isLit) expect(services.brightness.level).toBe(USER_BRIGHTNESS);

  const { transactions } = services.purchases.getState();
  const nowMs = services.clock.getEpochMs();
  const isSubscribed = transactions.some(({ expiresAt }) => Date.parse(expiresAt!) > nowMs);
  expect(selectTier(state)).toBe(isSubscribed ? 'pro' : 'free');
}

/** Resolves to the required states and outputs that the sequence reached. */
async function runSequence(sequence: Sequence) {
  const { seed, isSubscribed, mode, clipDurationMs, clipEffect, actions } = sequence;
  const app = await launchObservedApp(seed, isSubscribed);
  const settings = { ...app.store.getState().captureSettings, ...clipEffect };
  const photo = await addTestCapture(app);
  const clip = await addTestCapture(app, { type: 'video', durationMs: clipDurationMs, settings });
  app.store.dispatch(changeCaptureSettings({ mode }));
  app.startFaults();

  const model: Model = { isAnalyticsEnabled: true, selectedId: clip.id, deletedIds: new Set() };
  const reviewedIds = new Set([photo.id, clip.id]);
  const reachedStates = new Set<string>();
  let previousState = app.store.getState();
  app.store.subscribe(() => {
    const state = app.store.getState();
    if (state.camera.pendingReviewId) reviewedIds.add(state.camera.pendingReviewId);
    for (const [name, isReached] of Object.entries(REQUIRED_STATES)) {
      if (isReached(state, previousState)) reachedStates.add(name);
    }
    previousState = state;
  });

  for (const action of actions) {
    checkOutputs(app, model, reachedStates);
    await action.run(model, app);
  }
  await vi.advanceTimersByTimeAsync(SETTLE_DURATION_MS);
  checkOutputs(app, model, reachedStates);
  checkSettledState(app);

  const expectedIds = [...reviewedIds.difference(model.deletedIds)];
  expect(listStoredIds(app)).toEqual(expect.arrayContaining(expectedIds));
  if (sequence.endsWithRelaunch) {
    const relaunchedApp = await app.relaunchStore();
    await vi.advanceTimersByTimeAsync(0);
    expectConsistentStorage(relaunchedApp, await listStoredCaptures(relaunchedApp));
  }
  app.services.database.sqlite.close();
  return reachedStates;
}

test('random action sequences keep every invariant', { timeout: 300_000 }, async () => {
  const stateNames = [...Object.keys(REQUIRED_STATES), ...REQUIRED_OUTPUTS];
  const sequenceCounts = Object.fromEntries(stateNames.map((name) => [name, 0]));

  await fc.assert(
    fc.asyncProperty(sequenceArbitrary, async (sequence) => {
      vi.clearAllTimers();
      for (const name of await runSequence(sequence)) sequenceCounts[name]++;
    }),
    { seed: 1, numRuns: SEQUENCE_COUNT },
  );

  for (const [name, sequenceCount] of Object.entries(sequenceCounts)) {
    expect.soft(sequenceCount, name).toBeGreaterThanOrEqual(MIN_SEQUENCE_COUNT_PER_STATE);
  }
});
