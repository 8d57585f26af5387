// The entry of the chunk that holds mediabunny. Import it only through `loadClipCodecs`.
export { probeVideo } from './clipInput';
export { cutRecording } from './cutRecording';
export { decodeAudio } from './decodeAudio';
export { openVideoReader } from './openVideoReader';
export { openVideoWriter } from './openVideoWriter';
