import { Redirect } from 'expo-router';

import { navigateBack } from '@/features/shell/navigation';
import { useAppSelector } from '@/store/hooks';
import { Sheet, type SheetProps } from '@/ui/Sheet';

import { selectViewportSize } from '../session/cameraSlice';

export function CameraSheet(props: Pick<SheetProps, 'title' | 'children'>) {
  // After a direct link or a reload, no camera screen is below the sheet.
  if (!useAppSelector(selectViewportSize)) return <Redirect href="/" />;
  return <Sheet isRoute onClosed={navigateBack} {...props} />;
}
