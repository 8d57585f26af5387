import type { ISkiaViewApi } from '@shopify/react-native-skia';
import type { RuntimeThreadProvider } from 'react-native-vision-camera';
import type * as Worklets from 'react-native-worklets';

import type { SkiaApi } from '@/rendering/graphics/graphicsContext';

/** Copied to the render runtime, so each member is a worklet or a native object. */
export interface RenderThreadLibraries extends Pick<
  typeof Worklets,
  'scheduleOnRN' | 'scheduleOnRuntimeWithId' | 'UIRuntimeId'
> {
  skia: SkiaApi;
  skiaViewApi: Pick<ISkiaViewApi, 'setJsiProperty'>;
}

export interface RenderLibraries extends Pick<RenderThreadLibraries, 'skia' | 'skiaViewApi'> {
  worklets: Pick<
    typeof Worklets,
    | 'createSynchronizable'
    | 'createWorkletRuntime'
    | 'runOnRuntimeAsync'
    | 'scheduleOnRN'
    | 'scheduleOnRuntime'
    | 'scheduleOnRuntimeWithId'
    | 'UIRuntimeId'
  >;
  cameraThreads: Pick<RuntimeThreadProvider, 'createRuntimeForThread'>;
}
