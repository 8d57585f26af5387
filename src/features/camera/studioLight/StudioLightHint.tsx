import Info from 'lucide-react-native/icons/info';
import Sun from 'lucide-react-native/icons/sun';

import { Hint } from '@/ui/Hint';
import { strings } from '@/ui/strings';

import { openCameraSheet } from '../sheets/sheetRoutes';
import { useCaptureSetting } from '../useCaptureSetting';

const texts = strings.camera.studioLight;

/** The rear-camera note, and the way back to the panel while the light is on. */
export function StudioLightHint({ isSheetOpen }: { isSheetOpen: boolean }) {
  const { on, colour, power } = useCaptureSetting('studioLight');
  const isRearCamera = useCaptureSetting('camera') === 'rear';
  if (!on || (isSheetOpen && !isRearCamera)) return null;
  const summary = texts.formatSummary(texts.colorNames[colour], texts.powerNames[power]);
  const action = { label: texts.adjust, onPress: () => openCameraSheet('studio-light') };
  return (
    <Hint
      icon={isRearCamera ? Info : Sun}
      message={isRearCamera ? texts.rearCameraNote : summary}
      action={isSheetOpen ? undefined : action}
    />
  );
}
