import {
  usePinchGesture,
  useCompetingGestures,
  useTapGesture,
  type ComposedGesture,
} from 'react-native-gesture-handler';

import { useAppDispatch } from '@/store/hooks';
import { sizes } from '@/ui/tokens';

import { scaleZoom, switchCamera } from './cameraThunks';

/** Pinch to zoom, and double-tap to switch cameras. */
export function usePreviewGesture(): ComposedGesture {
  const dispatch = useAppDispatch();
  const pinchGesture = usePinchGesture({
    runOnJS: true,
    onUpdate: (event) => dispatch(scaleZoom(event.scaleChange)),
  });
  const doubleTapGesture = useTapGesture({
    runOnJS: true,
    numberOfTaps: 2,
    maxDistance: sizes.touchTarget,
    onActivate: () => dispatch(switchCamera()),
  });
  return useCompetingGestures(pinchGesture, doubleTapGesture);
}
