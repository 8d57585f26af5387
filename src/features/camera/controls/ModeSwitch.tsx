import { StyleSheet } from 'react-native';

import type { CaptureType } from '@/domain/captureSettings';
import { useAppDispatch } from '@/store/hooks';
import { SegmentedControl } from '@/ui/SegmentedControl';
import { strings } from '@/ui/strings';

import { changeCaptureSettings } from '../cameraThunks';
import { useCaptureSetting } from '../useCaptureSetting';

const MODES: CaptureType[] = ['photo', 'video'];

export function ModeSwitch({ disabled }: { disabled: boolean }) {
  const dispatch = useAppDispatch();
  const selectedMode = useCaptureSetting('mode');
  return (
    <SegmentedControl
      variant="overlay"
      label={strings.camera.mode}
      values={MODES}
      selectedValue={selectedMode}
      getValueLabel={(mode) => strings.camera.modeNames[mode]}
      disabled={disabled}
      onChange={(mode) => dispatch(changeCaptureSettings({ mode }))}
      style={styles.control}
    />
  );
}

const styles = StyleSheet.create({ control: { width: '100%', maxWidth: 128 } });
