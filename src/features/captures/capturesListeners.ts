import { appLaunched } from '@/features/shell/lifecycleSlice';
import type { StartListening } from '@/store/types';

import { capturesApi } from './capturesApi';

export function addCapturesListeners(startListening: StartListening): void {
  startListening({
    actionCreator: appLaunched,
    effect(_action, { dispatch, extra }) {
      extra.captureRepository.subscribeToChanges((id) => {
        dispatch(
          capturesApi.util.invalidateTags([
            'CaptureList',
            { type: 'Capture', id: id ?? undefined },
          ]),
        );
      });
    },
  });
}
