import { GlowPicker } from '@/features/effects/GlowPicker';
import { strings } from '@/ui/strings';

import { useEffectControlProps } from '../useEffectControlProps';
import { CameraSheet } from './CameraSheet';

export function GlowSheet() {
  const controlProps = useEffectControlProps();
  return (
    <CameraSheet title={strings.effects.glow}>{() => <GlowPicker {...controlProps} />}</CameraSheet>
  );
}
