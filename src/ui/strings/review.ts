import type { CaptureType } from '@/domain/captureSettings';

export const review = {
  formatPictureLabel: (type: CaptureType, effectName: string) =>
    `Your ${type === 'photo' ? 'photo' : 'clip'} with ${effectName}`,
  formatDetails: (details: string[]) => details.join(' · '),
  discard: 'Discard',
  discardTitles: { photo: 'Discard this photo?', video: 'Discard this clip?' },
  play: 'Play',
  pause: 'Pause',
  trimEdges: { start: 'Trim start', end: 'Trim end' },
  formatSeconds: (durationMs: number) => `${(durationMs / 1000).toFixed(1)} seconds`,
  speed: 'Speed',
  formatSpeed: (speed: number) => `${speed}x`,
  panels: { effect: 'Edit', light: 'Light' },
  reset: 'Reset',
  done: 'Done',
  background: 'Background',
  compare: 'Compare',
  compareLabel: 'Compare with original',
  lightAxes: { rollDegrees: 'Light left and right', pitchDegrees: 'Light up and down' },
  formatDegrees: (degrees: number) => `${degrees}°`,
  animate: 'Animate',
  animated: 'Added to your Gallery as a new clip.',
  formatAnimateError: (advice: string) => `The clip could not be made. ${advice}`,
  hints: {
    original: { hold: 'Original', button: 'Original. Or just hold the picture' },
    moveLight: 'Drag to move the light',
    locked: 'Needs Pro to export',
    wholeFrame: 'Background only is unavailable, so exports use the whole frame',
  },
  deleted: {
    title: 'This capture is gone',
    message: 'It was deleted from this app. Copies that you saved or shared are not affected.',
  },
  unknownEffect: {
    title: 'This effect is not available',
    message:
      'This version of the app does not have it. Your original is safe, and you can give it another look.',
    formatAction: (lookName: string) => `Use ${lookName}`,
  },
};
