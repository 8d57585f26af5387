import { createSelector } from '@reduxjs/toolkit';

import type { ExportPolicy } from '@/domain/exportPolicy';
import { selectIsBackgroundOnlyEnabled } from '@/features/gates/gatesSlice';

import { selectTier } from './entitlementSlice';

export const selectExportPolicy = createSelector(
  [selectTier, selectIsBackgroundOnlyEnabled],
  (tier, isBackgroundOnlyEnabled): ExportPolicy => ({ tier, isBackgroundOnlyEnabled }),
);
