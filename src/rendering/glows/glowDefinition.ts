import type { GlowId } from '@/domain/effects';
import type { Particle, RgbColor } from '@/domain/trackingSnapshot';

import type { Lighting } from '../lighting';

/** A particle at the time of the frame. */
export type ParticleSample = Pick<Particle, 'age' | 'randomSeed' | 'edgeAngleRadians' | 'color'>;

/** A textured rectangle that is blended as light. Lengths are in picture space. */
export interface Sprite {
  /** From the particle's position on its edge to the centre of the sprite. */
  offsetX: number;
  offsetY: number;
  halfWidth: number;
  halfHeight: number;
  rotationRadians: number;
  variantIndex: number;
  /** Multiplies the baked sprite. */
  color: RgbColor;
  opacity: number;
}

export interface GlowDefinition {
  id: GlowId;
  name: string;
  /** The population on a picture that is rich in edges. */
  particleCount: number;
  /** No particle spawns nearer than this to another, in picture space. */
  minSpacing: number;
  minLifetimeMs: number;
  maxLifetimeMs: number;
  /** Both add light. With `screen`, overlaps burn to white. `tint` also shows on a white wall. */
  blendMode: 'screen' | 'tint';
  variantCount: number;
  /** Defines `float3 bakeSprite(float2 point, float variantIndex)`, for `point` from -1 to 1. */
  sprite: string;
  /** A pure worklet. Its sprites must be invisible at ages 0 and 1. */
  createSprites: (particle: ParticleSample, lighting: Lighting) => Sprite[];
}
