import { combineSlices } from '@reduxjs/toolkit';

import { recordingSlice } from '@/features/camera/capture/recordingSlice';
import { captureSettingsSlice } from '@/features/camera/captureSettingsSlice';
import { cameraSlice } from '@/features/camera/session/cameraSlice';
import { captureEditsSlice } from '@/features/captures/captureEditsSlice';
import { capturesApi } from '@/features/captures/capturesApi';
import { entitlementSlice } from '@/features/entitlement/entitlementSlice';
import { purchaseSlice } from '@/features/entitlement/purchaseSlice';
import { exportQueueSlice } from '@/features/exportQueue/exportQueueSlice';
import { gatesSlice } from '@/features/gates/gatesSlice';
import { permissionsSlice } from '@/features/permissions/permissionsSlice';
import { prefsSlice } from '@/features/prefs/prefsSlice';
import { lifecycleSlice } from '@/features/shell/lifecycleSlice';
import { toastSlice } from '@/features/toast/toastSlice';

export const rootReducer = combineSlices(
  cameraSlice,
  captureEditsSlice,
  capturesApi,
  captureSettingsSlice,
  entitlementSlice,
  exportQueueSlice,
  gatesSlice,
  lifecycleSlice,
  permissionsSlice,
  prefsSlice,
  purchaseSlice,
  recordingSlice,
  toastSlice,
);
