import Crop from 'lucide-react-native/icons/crop';
import Timer from 'lucide-react-native/icons/timer';

import {
  ASPECT_RATIOS,
  TIMER_DURATIONS_SECONDS,
  type CaptureSettings,
  type CaptureType,
} from '@/domain/captureSettings';
import { useAppDispatch } from '@/store/hooks';
import { SegmentedControl } from '@/ui/SegmentedControl';
import { strings } from '@/ui/strings';

import { changeCaptureSettings } from '../cameraThunks';
import { useCaptureSetting } from '../useCaptureSetting';
import { OptionButton } from './OptionButton';

const MODES: CaptureType[] = ['photo', 'video'];

function getNextValue<Value>(values: readonly Value[], value: Value): Value {
  return values[(values.indexOf(value) + 1) % values.length];
}

/** Timer, Photo/Video and aspect ratio, as the children of a row. */
export function ModeBar({ disabled }: { disabled: boolean }) {
  const dispatch = useAppDispatch();
  const mode = useCaptureSetting('mode');
  const timerSeconds = useCaptureSetting('timerSeconds');
  const aspectRatio = useCaptureSetting('aspectRatio');
  const applyChanges = (changes: Partial<CaptureSettings>) =>
    dispatch(changeCaptureSettings(changes));
  return (
    <>
      <OptionButton
        icon={Timer}
        name={strings.camera.timer}
        valueText={strings.camera.formatTimer(timerSeconds)}
        isActive={timerSeconds > 0}
        disabled={disabled}
        onPress={() =>
          applyChanges({ timerSeconds: getNextValue(TIMER_DURATIONS_SECONDS, timerSeconds) })
        }
      />
      <SegmentedControl
        variant="overlay"
        label={strings.camera.mode}
        values={MODES}
        selectedValue={mode}
        getValueLabel={(value) => strings.camera.modeNames[value]}
        disabled={disabled}
        onChange={(value) => applyChanges({ mode: value })}
      />
      <OptionButton
        icon={Crop}
        name={strings.camera.aspectRatio}
        valueText={strings.camera.aspectRatioNames[aspectRatio]}
        disabled={disabled}
        onPress={() => applyChanges({ aspectRatio: getNextValue(ASPECT_RATIOS, aspectRatio) })}
      />
    </>
  );
}
