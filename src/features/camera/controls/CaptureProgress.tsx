import { useAppSelector } from '@/store/hooks';

import { Countdown } from './Countdown';
import { RecordingClock } from './RecordingClock';
import { selectRecording } from '../capture/recordingSlice';

export function CaptureProgress() {
  const recording = useAppSelector(selectRecording);
  if (recording.status === 'countdown') {
    return <Countdown remainingSeconds={recording.remainingSeconds} />;
  }
  return recording.status === 'recording' && <RecordingClock recording={recording} />;
}
