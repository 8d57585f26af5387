import { Defs, LinearGradient, Stop } from 'react-native-svg';

import { IRIDESCENT_STOPS } from './tokens';

/** Defines the accent as the SVG paint `url(#id)`. `id` must be unique in the document. */
export function IridescentGradient({ id }: { id: string }) {
  return (
    <Defs>
      <LinearGradient id={id} x1="0" y1="0" x2="1" y2="1">
        {IRIDESCENT_STOPS.map((color, index) => (
          <Stop key={color} offset={(index + 0.5) / IRIDESCENT_STOPS.length} stopColor={color} />
        ))}
      </LinearGradient>
    </Defs>
  );
}
