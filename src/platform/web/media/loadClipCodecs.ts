import type * as ClipCodecs from './clipCodecs';

/** The only way to mediabunny. Expo loads at launch whatever two lazy chunks share. */
export function loadClipCodecs(): Promise<typeof ClipCodecs> {
  return import('./clipCodecs');
}
