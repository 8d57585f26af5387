import { PermissionGate } from '@/features/permissions/PermissionGate';
import { selectIsGatePassed } from '@/features/permissions/permissionsSlice';
import { useAppSelector } from '@/store/hooks';

import { CameraScreen } from './CameraScreen';

export function HomeScreen() {
  return useAppSelector(selectIsGatePassed) ? <CameraScreen /> : <PermissionGate />;
}
