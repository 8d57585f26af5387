import { strings } from '@/ui/strings';

import { CameraSheet } from './CameraSheet';
import { StudioLightPanel } from '../studioLight/StudioLightPanel';

export function StudioLightSheet() {
  return (
    <CameraSheet title={strings.camera.studioLight.title}>{() => <StudioLightPanel />}</CameraSheet>
  );
}
