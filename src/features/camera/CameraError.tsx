import { router } from 'expo-router';
import CameraOff from 'lucide-react-native/icons/camera-off';

import type { ErrorCode } from '@/domain/errors';
import { useAppDispatch } from '@/store/hooks';
import { Button } from '@/ui/Button';
import { StatusMessage } from '@/ui/StatusMessage';
import { strings } from '@/ui/strings';

import { cameraRestartRequested } from './session/cameraSlice';

export function CameraError({ errorCode }: { errorCode: ErrorCode }) {
  const dispatch = useAppDispatch();
  return (
    <StatusMessage icon={CameraOff} {...strings.errors[errorCode]}>
      <Button
        variant="primary"
        label={strings.common.retry}
        onPress={() => dispatch(cameraRestartRequested({ isAutomatic: false }))}
      />
      <Button label={strings.camera.gallery} onPress={() => router.navigate('/gallery')} />
    </StatusMessage>
  );
}
