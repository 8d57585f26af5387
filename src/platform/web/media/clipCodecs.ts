// The entry of the chunk that holds mediabunny. Import it only with `import()`.
export { probeVideo } from './clipInput';
export { decodeAudio } from './decodeAudio';
export { openVideoReader } from './openVideoReader';
export { openVideoWriter } from './openVideoWriter';
