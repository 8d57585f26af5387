import type { CameraFactory } from 'react-native-vision-camera';

export type VisionCameraLibrary = Pick<
  CameraFactory,
  | 'cameraPermissionStatus'
  | 'createCameraSession'
  | 'createDeviceFactory'
  | 'createFrameOutput'
  | 'createPhotoOutput'
  | 'createVideoOutput'
  | 'microphonePermissionStatus'
  | 'requestCameraPermission'
  | 'requestMicrophonePermission'
>;
