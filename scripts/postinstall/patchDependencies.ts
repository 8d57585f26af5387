// Each patch fixes a fault of the installed version.
import { join } from 'node:path';

import { applySourcePatch, type SourcePatch } from './sourcePatch';
import { ROOT_DIRECTORY } from '../directories';

const PATCHES: SourcePatch[] = [
  {
    // Some Xcode 26 toolchains cannot convert a std::shared_ptr to Bool.
    upstreamIssue: 'margelo/nitro#1585',
    filePatterns: ['vision-camera', 'nitro-image', 'fast-tflite'].map(
      (name) => `react-native-${name}/nitrogen/generated/ios/swift/*_cxx.swift`,
    ),
    search: 'Bool(fromCxx: cachedCxxPart)',
    replacement: 'cachedCxxPart.use_count() > 0',
  },
  {
    // CameraX's background work must not wait behind frame processing.
    upstreamIssue: 'margelo/react-native-vision-camera#4218',
    filePatterns: ['react-native-vision-camera/android/src/**/HybridFrameOutput.kt'],
    search: 'setBackgroundExecutor(executor)',
    replacement: '// Patched: CameraX uses its default background executor.',
  },
  {
    // The recorder starts a movie fragment every 10 s, and AVFoundation finds no audio track in a
    // fragmented recording whose name ends in .mp4.
    upstreamIssue: 'movieFragmentInterval',
    filePatterns: ['react-native-vision-camera/ios/**/HybridCameraVideoOutput.swift'],
    search: 'self.setMetadataTag(.libraryTag)',
    replacement: 'setMetadataTag(.libraryTag)\n    output.movieFragmentInterval = .invalid',
  },
  {
    // An intent that names a class never reaches a receiver that is registered at run time. Without
    // that broadcast, most completed shares are reported as dismissed.
    upstreamIssue: 'react-native-share/react-native-share#1059',
    filePatterns: ['react-native-share/android/src/**/TargetChosenReceiver.java'],
    search: 'intent.setClass(reactContext.getApplicationContext(), TargetChosenReceiver.class);',
    replacement: '// Patched: the action and the package select the receiver.',
  },
  {
    // Despite this prop, an unmounting player deactivates the audio session that it activated. That
    // would stop the microphone of the camera, which restarts as Review closes.
    upstreamIssue: 'disableAudioSessionManagement',
    filePatterns: ['react-native-video/ios/Video/AudioSessionManager.swift'],
    search: 'if isAudioSessionActive {',
    replacement: 'if isAudioSessionActive || isAudioSessionManagementDisabled {',
  },
];

for (const patch of PATCHES) applySourcePatch(join(ROOT_DIRECTORY, 'node_modules'), patch);
