import type {
  CameraSession,
  InterruptionReason,
  ListenerSubscription,
} from 'react-native-vision-camera';

import type { Unsubscribe } from '@/domain/emitter';
import { AppError, getErrorMessage } from '@/domain/errors';

const START_TIMEOUT_MS = 5000;

class CameraInterruptionError extends AppError {
  readonly reason: InterruptionReason;

  constructor(reason: InterruptionReason) {
    super('camera-busy', `The camera session was interrupted with reason (${reason})`);
    this.reason = reason;
  }
}

export function isMicrophoneInterruption(error: unknown): boolean {
  return (
    error instanceof CameraInterruptionError &&
    error.reason === 'audio-device-in-use-by-another-client'
  );
}

export function convertToCameraError(error: unknown): AppError {
  if (error instanceof AppError) return error;
  return new AppError('camera-failed', getErrorMessage(error), { cause: error });
}

export function subscribeToFailures(
  session: CameraSession,
  listener: (error: AppError) => void,
): Unsubscribe {
  const subscriptions = [
    session.addOnErrorListener((error) => listener(convertToCameraError(error))),
    session.addOnInterruptionStartedListener((reason) => {
      // iOS resumes the session by itself in the foreground.
      if (reason === 'video-device-not-available-in-background') return;
      listener(new CameraInterruptionError(reason));
    }),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

/** Resolves once the camera runs. `session.start` resolves regardless, on both platforms. */
export async function startSession(session: CameraSession): Promise<void> {
  let timeoutError = new AppError(
    'camera-failed',
    `The camera did not start within timeoutMs (${START_TIMEOUT_MS})`,
  );
  let timer: ReturnType<typeof setTimeout> | undefined;
  let startSubscription: ListenerSubscription | undefined;
  let unsubscribeFromFailures: Unsubscribe | undefined;
  try {
    await new Promise<void>((resolve, reject) => {
      timer = setTimeout(() => reject(timeoutError), START_TIMEOUT_MS);
      startSubscription = session.addOnStartedListener(resolve);
      unsubscribeFromFailures = subscribeToFailures(session, (error) => {
        // Android gives no reason, and keeps trying while the previous client closes the camera.
        const isRecoverable =
          error instanceof CameraInterruptionError && error.reason === 'unknown';
        if (isRecoverable) timeoutError = error;
        else reject(error);
      });
      session.start().then(() => {
        if (session.isRunning) resolve();
      }, reject);
    });
  } finally {
    clearTimeout(timer);
    startSubscription?.remove();
    unsubscribeFromFailures?.();
  }
}
