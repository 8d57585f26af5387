export const MICROPHONE_TONE_HZ = 440;
const TONE_AMPLITUDE = 0.1;

let toneOutput: MediaStreamAudioDestinationNode | undefined;

function startTone(): MediaStreamAudioDestinationNode {
  const audioContext = new AudioContext({ sampleRate: 48_000, latencyHint: 'playback' });
  const oscillator = new OscillatorNode(audioContext, { frequency: MICROPHONE_TONE_HZ });
  const output = audioContext.createMediaStreamDestination();
  oscillator.connect(new GainNode(audioContext, { gain: TONE_AMPLITUDE })).connect(output);
  oscillator.start();
  // The autoplay policy suspends a context that is created before the first gesture.
  for (const type of ['pointerdown', 'pointerup', 'keydown']) {
    window.addEventListener(type, () => audioContext.resume(), { capture: true });
  }
  return output;
}

export function createToneStream(): MediaStream {
  toneOutput ??= startTone();
  return toneOutput.stream.clone();
}
