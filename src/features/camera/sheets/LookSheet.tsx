import { LookGrid } from '@/features/effects/LookGrid';
import { strings } from '@/ui/strings';

import { useEffectControlProps } from '../useEffectControlProps';
import { CameraSheet } from './CameraSheet';

export function LookSheet() {
  const { onChange, ...controlProps } = useEffectControlProps();
  return (
    <CameraSheet title={strings.effects.looks}>
      {(closeSheet) => (
        <LookGrid
          {...controlProps}
          onChange={(changes) => {
            onChange(changes);
            closeSheet();
          }}
        />
      )}
    </CameraSheet>
  );
}
