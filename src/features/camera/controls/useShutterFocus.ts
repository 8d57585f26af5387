import { useEffect, useRef, type ComponentRef, type RefObject } from 'react';
import type { View } from 'react-native';

import { useAppSelector } from '@/store/hooks';

/** A covered screen loses the keyboard focus. On the return, the shutter takes it once enabled. */
export function useShutterFocus(isEnabled: boolean): RefObject<ComponentRef<typeof View> | null> {
  const shutterRef = useRef<ComponentRef<typeof View>>(null);
  const isScreenVisible = useAppSelector((state) => state.camera.isScreenVisible);
  const wasCovered = useRef(false);

  useEffect(() => {
    if (!isScreenVisible) return undefined;
    return () => void (wasCovered.current = true);
  }, [isScreenVisible]);

  useEffect(() => {
    if (!isScreenVisible || !isEnabled || !wasCovered.current) return;
    wasCovered.current = false;
    shutterRef.current?.focus();
  }, [isScreenVisible, isEnabled]);

  return shutterRef;
}
