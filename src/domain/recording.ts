import type { CaptureType } from './captureSettings';
import { MIN_TRIM_DURATION_MS } from './trim';

/** A press of at most this length is a tap, whose release leaves the recording running. */
const MAX_TAP_DURATION_MS = 300;
/** A recording that the user stops before this recorded time gives a still. */
const STILL_THRESHOLD_MS = 500;

/** All times are readings of one monotonic clock. */
export interface ActiveRecording {
  status: 'recording';
  /** Whether the press that started the recording has not been released. */
  isHeld: boolean;
  startTimeMs: number;
  /** The time of the cap, or of a deferred stop. */
  stopTimeMs: number;
  capMs: number;
}

export type RecordingState =
  | { status: 'idle' }
  | { status: 'countdown'; mode: CaptureType; remainingSeconds: number }
  | { status: 'starting'; isHeld: boolean }
  | ActiveRecording
  /** Any recorder is stopped, and a capture of `captureType` is written. */
  | { status: 'saving'; captureType: CaptureType };

export type RecordingEvent =
  | { type: 'shutter-pressed'; timeMs: number; mode: CaptureType; timerSeconds: number }
  | { type: 'shutter-released'; timeMs: number; pressDurationMs: number }
  | { type: 'countdown-ticked' }
  | { type: 'recorder-started'; timeMs: number; capMs: number }
  | { type: 'stop-time-reached' }
  /** The camera or the recorder ended without a request. */
  | { type: 'interrupted' }
  /** The capture was stored, or it failed. */
  | { type: 'settled' };

export const IDLE_RECORDING: RecordingState = { status: 'idle' };
const SAVING_PHOTO: RecordingState = { status: 'saving', captureType: 'photo' };
const SAVING_CLIP: RecordingState = { status: 'saving', captureType: 'video' };

/** Whether the camera is in use. Only `settled` ends this, so captures never overlap. */
export function isCapturing({ status }: RecordingState): boolean {
  return status !== 'idle' && status !== 'countdown';
}

function beginCapture(
  mode: CaptureType,
  remainingSeconds: number,
  isHeld: boolean,
): RecordingState {
  if (remainingSeconds > 0) return { status: 'countdown', mode, remainingSeconds };
  return mode === 'photo' ? SAVING_PHOTO : { status: 'starting', isHeld };
}

type RecorderState = Extract<RecordingState, { isHeld: boolean }>;

function requestStop(state: RecorderState, timeMs: number): RecordingState {
  if (state.status === 'starting') return SAVING_PHOTO;
  const recordedMs = timeMs - state.startTimeMs;
  if (recordedMs < STILL_THRESHOLD_MS) return SAVING_PHOTO;
  if (recordedMs >= MIN_TRIM_DURATION_MS) return SAVING_CLIP;
  return { ...state, isHeld: false, stopTimeMs: state.startTimeMs + MIN_TRIM_DURATION_MS };
}

function applyRecorderEvent(state: RecorderState, event: RecordingEvent): RecordingState {
  switch (event.type) {
    case 'recorder-started': {
      if (state.status !== 'starting') return state;
      const { timeMs, capMs } = event;
      const { isHeld } = state;
      return {
        status: 'recording',
        isHeld,
        startTimeMs: timeMs,
        stopTimeMs: timeMs + capMs,
        capMs,
      };
    }
    case 'shutter-pressed':
      return requestStop(state, event.timeMs);
    case 'shutter-released':
      if (!state.isHeld) return state;
      if (event.pressDurationMs <= MAX_TAP_DURATION_MS) return { ...state, isHeld: false };
      return requestStop(state, event.timeMs);
    case 'stop-time-reached':
      return state.status === 'recording' ? SAVING_CLIP : state;
    case 'interrupted':
      return SAVING_CLIP;
    case 'settled':
      return IDLE_RECORDING;
    case 'countdown-ticked':
      return state;
  }
}

/** Returns `state` itself for an event that does not apply to it. */
export function applyRecordingEvent(state: RecordingState, event: RecordingEvent): RecordingState {
  switch (state.status) {
    case 'idle':
      if (event.type !== 'shutter-pressed') return state;
      return beginCapture(event.mode, event.timerSeconds, true);
    case 'countdown':
      if (event.type === 'shutter-pressed' || event.type === 'interrupted') return IDLE_RECORDING;
      if (event.type !== 'countdown-ticked') return state;
      return beginCapture(state.mode, state.remainingSeconds - 1, false);
    case 'starting':
    case 'recording':
      return applyRecorderEvent(state, event);
    case 'saving':
      return event.type === 'settled' ? IDLE_RECORDING : state;
  }
}
