import { isLaunchOrForeground } from '@/features/shell/lifecycleSlice';
import type { StartListening } from '@/store/types';

import { checkPermissions } from './permissionThunks';

export function addPermissionsListeners(startListening: StartListening): void {
  startListening({
    predicate: isLaunchOrForeground,
    effect: (_action, { dispatch }) => dispatch(checkPermissions()),
  });
}
