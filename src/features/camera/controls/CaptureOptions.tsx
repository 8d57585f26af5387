import Crop from 'lucide-react-native/icons/crop';
import Timer from 'lucide-react-native/icons/timer';

import {
  ASPECT_RATIOS,
  TIMER_DURATIONS_SECONDS,
  type CaptureSettings,
} from '@/domain/captureSettings';
import { useAppDispatch } from '@/store/hooks';
import { strings } from '@/ui/strings';

import { changeCaptureSettings } from '../cameraThunks';
import { useCaptureSetting } from '../useCaptureSetting';
import { OptionButton } from './OptionButton';

function getNextValue<Value>(values: readonly Value[], value: Value): Value {
  return values[(values.indexOf(value) + 1) % values.length];
}

/** Timer and aspect ratio, as the children of a row. */
export function CaptureOptions({ disabled }: { disabled: boolean }) {
  const dispatch = useAppDispatch();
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
