import MicOff from 'lucide-react-native/icons/mic-off';

import {
  selectIsMicrophoneGranted,
  silentRecordingChosen,
} from '@/features/permissions/permissionsSlice';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { Hint } from '@/ui/Hint';
import { strings } from '@/ui/strings';

import { selectIsShutterIdle } from '../capture/recordingSlice';
import { cameraRestartRequested, selectCameraInfo } from '../session/cameraSlice';

const PERMISSION_BANNER = {
  message: strings.camera.microphoneOff,
  label: strings.camera.turnOnMicrophone,
  pressAction: silentRecordingChosen(false),
};
const DEVICE_BANNER = {
  message: strings.camera.microphoneUnavailable,
  label: strings.common.retry,
  pressAction: cameraRestartRequested({ isAutomatic: false }),
};

export function SilentRecordingBanner() {
  const dispatch = useAppDispatch();
  const isIdle = useAppSelector(selectIsShutterIdle);
  const isGranted = useAppSelector(selectIsMicrophoneGranted);
  const cameraInfo = useAppSelector(selectCameraInfo);
  if (isGranted && !cameraInfo?.isMicrophoneUnavailable) return null;
  const { message, label, pressAction } = isGranted ? DEVICE_BANNER : PERMISSION_BANNER;
  const action = { label, onPress: () => dispatch(pressAction) };
  return <Hint icon={MicOff} message={message} action={isIdle ? action : undefined} />;
}
