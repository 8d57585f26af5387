import { useRef } from 'react';
import type { GestureResponderEvent } from 'react-native';

import type { CaptureType } from '@/domain/captureSettings';
import { useAppDispatch } from '@/store/hooks';
import type { TouchableProps } from '@/ui/Touchable';

import { pressShutter, releaseShutter } from '../cameraThunks';

/** A photo is taken on release, and a recording starts on touch-down. */
export function useShutterHandlers(
  mode: CaptureType,
): Pick<TouchableProps, 'onPress' | 'onPressIn' | 'onPressOut'> {
  const dispatch = useAppDispatch();
  // Event times keep a tap short although a busy thread delivers its release late.
  const pressInTimeMs = useRef(0);
  const isPressed = useRef(false);
  const hasHandledPress = useRef(false);

  if (mode === 'photo') return { onPress: () => dispatch(pressShutter()) };
  return {
    onPressIn({ timeStamp }: GestureResponderEvent) {
      pressInTimeMs.current = timeStamp;
      isPressed.current = true;
      hasHandledPress.current = true;
      dispatch(pressShutter());
    },
    onPressOut({ timeStamp }) {
      isPressed.current = false;
      dispatch(releaseShutter(timeStamp - pressInTimeMs.current));
    },
    onPress() {
      // A screen reader sends neither `onPressIn` nor `onPressOut`. A held Enter key repeats `onPress`.
      if (!hasHandledPress.current && !isPressed.current) {
        dispatch(pressShutter());
        dispatch(releaseShutter(0));
      }
      hasHandledPress.current = false;
    },
  };
}
