import { memo, useId, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Defs, Ellipse, G, Path, RadialGradient, Stop } from 'react-native-svg';

import type { GlowId } from '@/domain/effects';
import { colors, IRIDESCENT_STOPS } from '@/ui/tokens';

const WIDTH = 120;
const HEIGHT = 80;
const WHITE = colors.text;
const STAR_PATH = 'M0-1Q.07-.07 1 0Q.07.07 0 1Q-.07.07-1 0Q-.07-.07 0-1Z';
const RAY_PATH = 'M0-1L.05 0L0 1L-.05 0Z';

interface Motif {
  particleCount: number;
  maxRadius: number;
  /** An index of `IRIDESCENT_STOPS`, for a glow of one colour. */
  colorIndex?: number;
  /** Draws within a radius of about 1. `halo` is a paint of `color` that fades outward. */
  drawParticle: (paints: { color: string; halo: string; index: number }) => ReactNode;
}

const MOTIFS: Record<GlowId, Motif> = {
  sparkles: {
    particleCount: 10,
    maxRadius: 19,
    drawParticle: ({ halo }) => (
      <>
        <Circle r={1} fill={halo} />
        <Path d={STAR_PATH} fill={WHITE} />
      </>
    ),
  },
  bokeh: {
    particleCount: 9,
    maxRadius: 25,
    drawParticle: ({ color }) => (
      <Circle
        r={1}
        fill={color}
        fillOpacity={0.4}
        stroke={color}
        strokeOpacity={0.4}
        strokeWidth={0.06}
      />
    ),
  },
  stars: {
    particleCount: 5,
    maxRadius: 24,
    drawParticle: ({ halo }) => (
      <>
        <Circle r={0.9} fill={halo} />
        {[15, 75, 135].map((degrees) => (
          <Path key={degrees} d={RAY_PATH} fill={WHITE} transform={`rotate(${degrees})`} />
        ))}
      </>
    ),
  },
  streaks: {
    particleCount: 5,
    maxRadius: 62,
    colorIndex: 0,
    drawParticle: ({ halo }) => (
      <>
        <Ellipse rx={1.3} ry={0.1} fill={halo} />
        <Path d="M-1 0L0-.016L1 0L0 .016Z" fill={WHITE} />
      </>
    ),
  },
  bubbles: {
    particleCount: 7,
    maxRadius: 17,
    drawParticle: ({ color }) => (
      <>
        <Circle r={1} fill={color} fillOpacity={0.1} stroke={color} strokeWidth={0.08} />
        <Path
          d="M-.68-.18A.7.7 0 0 1-.18-.68"
          fill="none"
          stroke={WHITE}
          strokeWidth={0.12}
          strokeLinecap="round"
        />
      </>
    ),
  },
  glint: {
    particleCount: 2,
    maxRadius: 34,
    colorIndex: 3,
    drawParticle: ({ halo }) => (
      <G transform="rotate(58)">
        <Ellipse rx={0.3} ry={1.1} fill={halo} />
        <Path d={RAY_PATH} fill={WHITE} />
        <Path d={RAY_PATH} fill={WHITE} transform="rotate(90) scale(1 0.4)" />
      </G>
    ),
  },
  flakes: {
    particleCount: 14,
    maxRadius: 12,
    drawParticle: ({ color, index }) => (
      <Path d="M-.9-.3L.3-.8L.9.3L-.4.6Z" fill={color} transform={`rotate(${index * 67})`} />
    ),
  },
  dust: {
    particleCount: 40,
    maxRadius: 4,
    colorIndex: 3,
    drawParticle: ({ color, index }) => (
      <Circle
        cx={index % 5}
        cy={index % 7}
        r={index < 2 ? 0.5 : 1}
        fill={color}
        opacity={1 - (index % 3) * 0.25}
      />
    ),
  },
};

/** Spreads particles with the R2 low-discrepancy sequence, largest first. */
function getParticleTransform(index: number, maxRadius: number): string {
  const x = 8 + (WIDTH - 16) * ((0.45 + 0.7549 * index) % 1);
  const y = 12 + (HEIGHT - 36) * ((0.5 + 0.5698 * index) % 1);
  return `translate(${x} ${y}) scale(${maxRadius / Math.sqrt(1 + 1.3 * index)})`;
}

/** A drawing, because a live tile shows no particle where the picture has no edges. */
export const GlowIllustration = memo(function GlowIllustration({
  glowId,
}: {
  glowId: GlowId | null;
}) {
  const id = useId();
  const motif = glowId && MOTIFS[glowId];
  return (
    <Svg
      aria-hidden
      viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
      preserveAspectRatio="xMidYMid slice"
      style={styles.illustration}
    >
      <Defs>
        {IRIDESCENT_STOPS.map((color, colorIndex) => (
          <RadialGradient key={color} id={`${id}${colorIndex}`}>
            <Stop offset={0} stopColor={color} />
            <Stop offset={0.45} stopColor={color} stopOpacity={0.3} />
            <Stop offset={1} stopColor={color} stopOpacity={0} />
          </RadialGradient>
        ))}
      </Defs>
      {motif ? (
        Array.from({ length: motif.particleCount }, (_, index) => {
          const colorIndex =
            motif.colorIndex ?? (index + motif.particleCount) % IRIDESCENT_STOPS.length;
          const halo = `url(#${id}${colorIndex})`;
          return (
            <G key={index} transform={getParticleTransform(index, motif.maxRadius)}>
              {motif.drawParticle({ color: IRIDESCENT_STOPS[colorIndex], halo, index })}
            </G>
          );
        })
      ) : (
        <G fill="none" stroke={colors.textSecondary} strokeWidth={1.75}>
          <Circle cx={60} cy={32} r={13} />
          <Path d="M51 23L69 41" />
        </G>
      )}
    </Svg>
  );
});

const styles = StyleSheet.create({
  illustration: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    backgroundColor: colors.background,
  },
});
