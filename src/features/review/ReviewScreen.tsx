import { Stack, useLocalSearchParams } from 'expo-router';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useEffect, useMemo, useState } from 'react';

import { selectCaptureEdits } from '@/features/captures/captureEditsSlice';
import { useGetCaptureQuery } from '@/features/captures/capturesApi';
import { deleteCapture } from '@/features/captures/captureThunks';
import { exportDetached } from '@/features/exportQueue/exportQueueSlice';
import { ErrorScreen } from '@/features/shell/ErrorScreen';
import { navigateBack, navigateToCamera } from '@/features/shell/navigation';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { Button } from '@/ui/Button';
import { LoadingIndicator } from '@/ui/LoadingIndicator';
import { Screen } from '@/ui/Screen';
import { StatusMessage } from '@/ui/StatusMessage';
import { strings } from '@/ui/strings';

import { CaptureReview } from './CaptureReview';

/** Horizontal drags trim and move the light, so on iOS only the screen edge swipes back. */
const SCREEN_OPTIONS = { fullScreenGestureEnabled: false };

export function ReviewScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const dispatch = useAppDispatch();
  const { currentData: record, error, refetch } = useGetCaptureQuery(id);
  const edits = useAppSelector((state) => selectCaptureEdits(state, id));
  const capture = useMemo(() => record && { ...record, ...edits }, [record, edits]);
  const [isDiscarding, setIsDiscarding] = useState(false);

  useEffect(() => () => void dispatch(exportDetached(id)), [dispatch, id]);

  async function discardCapture() {
    setIsDiscarding(true);
    if (await dispatch(deleteCapture(id))) navigateBack();
    else setIsDiscarding(false);
  }

  if (error !== undefined) {
    return (
      <ErrorScreen error={error} onRetry={refetch}>
        <Button label={strings.common.backToCamera} onPress={navigateToCamera} />
      </ErrorScreen>
    );
  }
  if (capture === undefined || isDiscarding) {
    return (
      <Screen>
        <LoadingIndicator />
      </Screen>
    );
  }
  return (
    <Screen>
      <Stack.Screen options={SCREEN_OPTIONS} />
      {capture ? (
        <CaptureReview key={id} capture={capture} onDiscard={discardCapture} />
      ) : (
        <StatusMessage icon={ImageOff} {...strings.review.deleted}>
          <Button
            variant="primary"
            label={strings.common.backToCamera}
            onPress={navigateToCamera}
          />
        </StatusMessage>
      )}
    </Screen>
  );
}
