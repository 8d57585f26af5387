import * as fc from 'fast-check';
import { vi } from 'vitest';

import type { EffectSettings } from '@/domain/effects';
import { STUDIO_LIGHT_POWERS } from '@/domain/studioLight';
import {
  changeCaptureSettings,
  changeStudioLight,
  switchCamera,
} from '@/features/camera/cameraThunks';
import { cameraVisibilityChanged } from '@/features/camera/session/cameraSlice';
import { captureEdited } from '@/features/captures/captureEditsSlice';
import { deleteCapture } from '@/features/captures/captureThunks';
import { purchaseProduct } from '@/features/entitlement/purchaseThunks';
import {
  exportCancelled,
  exportDetached,
  exportRequested,
} from '@/features/exportQueue/exportQueueSlice';
import { prefsChanged } from '@/features/prefs/prefsSlice';

import type { ObservedApp } from './launchObservedApp';

/** The part of the expected state that follows from the user's actions alone. */
export interface Model {
  isAnalyticsEnabled: boolean;
  /** The capture that Review shows. */
  selectedId: string;
  deletedIds: Set<string>;
}

export interface UserAction {
  run(model: Model, app: ObservedApp): unknown;
  toString(): string;
}

const SUBSCRIPTION_LAPSE_MS = 31 * 24 * 60 * 60 * 1000;
const FREE_EFFECT: EffectSettings = {
  lookId: 'pearl',
  intensity: 70,
  glowId: 'sparkles',
  backgroundOnly: false,
};

export const EFFECTS: EffectSettings[] = [
  FREE_EFFECT,
  { ...FREE_EFFECT, glowId: null },
  { ...FREE_EFFECT, lookId: 'opal' },
  { ...FREE_EFFECT, glowId: 'bokeh' },
  { ...FREE_EFFECT, backgroundOnly: true },
];

/** Reads SQLite directly, because the app's own queries fail at random. */
export function listStoredIds({ services }: ObservedApp): string[] {
  const sql = "SELECT id FROM captures WHERE storage_state = 'stored' ORDER BY rowid DESC";
  return services.database.sqlite
    .prepare(sql)
    .all()
    .map(({ id }) => String(id));
}

function defineAction<const Value>(
  name: string,
  weight: number,
  values: readonly Value[],
  runAction: (app: ObservedApp, value: Value, model: Model) => unknown,
): fc.WeightedArbitrary<UserAction> {
  const arbitrary = fc.constantFrom(...values).map((value): UserAction => ({
    run: (model, app) => runAction(app, value, model),
    toString: () => `${name}(${JSON.stringify(value)})`,
  }));
  return { weight, arbitrary };
}

/** Only `wait` and `holdShutter` advance the clock, so actions overlap with earlier ones. */
export const userActionArbitrary = fc.oneof(
  defineAction('wait', 6, [20, 200, 700, 1500, 9000], (_app, durationMs) =>
    vi.advanceTimersByTimeAsync(durationMs),
  ),
  defineAction('holdShutter', 4, [0, 300, 400, 900, 2000], (app, durationMs) =>
    app.holdShutter(durationMs),
  ),
  defineAction('setMode', 2, ['video', 'video', 'photo'], ({ store }, mode) =>
    store.dispatch(changeCaptureSettings({ mode })),
  ),
  defineAction('setEffect', 1, EFFECTS, ({ store }, effect) =>
    store.dispatch(changeCaptureSettings(effect)),
  ),
  defineAction('switchCamera', 1, [null], ({ store }) => store.dispatch(switchCamera())),
  defineAction('failCamera', 1, ['camera-busy'], ({ services }, errorCode) =>
    services.camera.failCamera(errorCode),
  ),
  defineAction('setCameraVisibility', 1, [true, true, false], ({ store }, isVisible) =>
    store.dispatch(cameraVisibilityChanged(isVisible)),
  ),
  defineAction('setAppState', 2, ['active', 'active', 'inactive', 'background'], (app, state) =>
    app.services.appState.setAppState(state),
  ),
  defineAction('setStudioLight', 2, ['off', 'off', ...STUDIO_LIGHT_POWERS], ({ store }, power) =>
    store.dispatch(changeStudioLight(power === 'off' ? { on: false } : { on: true, power })),
  ),
  defineAction('purchase', 2, ['purchased', 'purchased', 'cancelled'], (app, outcome) => {
    app.services.purchases.updateState({ outcome });
    void app.store.dispatch(purchaseProduct('monthly'));
  }),
  defineAction('expireSubscription', 1, [null], ({ services }) => {
    services.clock.advanceTime(SUBSCRIPTION_LAPSE_MS);
    services.appState.setAppState('active');
  }),
  defineAction('editCapture', 1, EFFECTS, ({ store }, editedEffect, { selectedId }) =>
    store.dispatch(captureEdited({ captureId: selectedId, edits: { editedEffect } })),
  ),
  defineAction('openCapture', 2, [0, 1, 2], (app, index, model) => {
    app.store.dispatch(exportDetached(model.selectedId));
    model.selectedId = listStoredIds(app).at(index) ?? model.selectedId;
  }),
  defineAction('startExport', 4, ['library', 'share', 'stories'], (app, target, { selectedId }) => {
    app.store.dispatch(exportRequested({ captureId: selectedId, target }));
    return vi.advanceTimersByTimeAsync(0);
  }),
  defineAction('cancelExport', 1, [null], ({ store }, _value, { selectedId }) =>
    store.dispatch(exportCancelled(selectedId)),
  ),
  defineAction('deleteCapture', 1, [null], ({ store }, _value, { deletedIds, selectedId }) => {
    deletedIds.add(selectedId);
    void store.dispatch(deleteCapture(selectedId));
  }),
  defineAction('toggleAnalytics', 1, [null], ({ store }, _value, model) => {
    model.isAnalyticsEnabled = !model.isAnalyticsEnabled;
    store.dispatch(prefsChanged({ analyticsEnabled: model.isAnalyticsEnabled }));
  }),
);
