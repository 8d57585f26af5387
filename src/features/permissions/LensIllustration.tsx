import { useId } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Defs, G, Path, RadialGradient, Stop } from 'react-native-svg';

import { BRAND_STAR_PATH, BRAND_SYMBOL_SIZE } from '@/domain/brandSymbol';
import { IridescentGradient } from '@/ui/IridescentGradient';
import { colors, IRIDESCENT_STOPS } from '@/ui/tokens';

const [CYAN, VIOLET, PINK, GOLD] = IRIDESCENT_STOPS;
const GLASS_RADIUS = 76;

/** Coloured lights that fade out from (`cx`, `cy`), in fractions of the shape that they fill. */
const LIGHTS = [
  { color: VIOLET, cx: 0.85, cy: 0.2, r: 0.85 },
  { color: PINK, cx: 0.75, cy: 0.95, r: 0.7 },
  { color: CYAN, cx: 0.05, cy: 0.25, r: 0.7 },
  { color: GOLD, cx: 0.2, cy: 1, r: 0.45 },
  { color: colors.text, cx: 0.32, cy: 0.24, r: 0.3 },
];

const HALOS = [
  { color: CYAN, cx: -38, cy: -30 },
  { color: VIOLET, cx: 34, cy: -22 },
  { color: PINK, cx: 14, cy: 36 },
];

const SPARKLES = [
  { x: 82, y: -84, size: 68 },
  { x: -112, y: 58, size: 36 },
  { x: 126, y: 44, size: 20 },
];

/** A lens of iridescent glass. It fills its parent. */
export function LensIllustration() {
  const id = useId();
  const accent = `url(#${id})`;
  return (
    <Svg aria-hidden viewBox="-170 -160 340 320" style={styles.illustration}>
      <IridescentGradient id={id} />
      <Defs>
        {LIGHTS.map(({ color, ...geometry }, index) => (
          <RadialGradient key={color} id={`${id}light${index}`} {...geometry}>
            <Stop offset={0} stopColor={color} />
            <Stop offset={0.35} stopColor={color} stopOpacity={0.7} />
            <Stop offset={1} stopColor={color} stopOpacity={0} />
          </RadialGradient>
        ))}
        {HALOS.map(({ color }, index) => (
          <RadialGradient key={color} id={`${id}halo${index}`}>
            <Stop offset={0.3} stopColor={color} stopOpacity={0.4} />
            <Stop offset={0.7} stopColor={color} stopOpacity={0.1} />
            <Stop offset={1} stopColor={color} stopOpacity={0} />
          </RadialGradient>
        ))}
      </Defs>
      {HALOS.map(({ color, cx, cy }, index) => (
        <Circle key={color} cx={cx} cy={cy} r={124} fill={`url(#${id}halo${index})`} />
      ))}
      <G fill="none" stroke={accent}>
        <Circle r={90} strokeWidth={3} />
        <Circle r={105} strokeWidth={6} strokeDasharray={[1, 8.163]} opacity={0.55} />
        <Circle r={122} strokeWidth={0.75} opacity={0.35} />
      </G>
      <Circle r={GLASS_RADIUS} fill={colors.surfaceRaised} />
      {LIGHTS.map(({ color }, index) => (
        <Circle key={color} r={GLASS_RADIUS} fill={`url(#${id}light${index})`} />
      ))}
      {SPARKLES.map(({ x, y, size }) => (
        <Path
          key={size}
          d={BRAND_STAR_PATH}
          fill={colors.text}
          transform={`translate(${x - size / 2} ${y - size / 2}) scale(${size / BRAND_SYMBOL_SIZE})`}
        />
      ))}
    </Svg>
  );
}

const styles = StyleSheet.create({
  illustration: { position: 'absolute', width: '100%', height: '100%' },
});
