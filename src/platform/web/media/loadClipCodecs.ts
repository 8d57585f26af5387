import type * as ClipCodecs from './clipCodecs';

/** Keeps mediabunny out of the code that loads at launch. */
export function loadClipCodecs(): Promise<typeof ClipCodecs> {
  return import('./clipCodecs');
}
