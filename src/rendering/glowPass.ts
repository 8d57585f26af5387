'worklet';

import type { Size } from '@/domain/geometry';
import { clampValue, interpolateLinear } from '@/domain/math';
import type { Particle, ParticleField } from '@/domain/trackingSnapshot';

import { getGlowDefinition } from './glows';
import type { FaceZone } from './glows/faceClearance';
import type { GlowDefinition } from './glows/glowDefinition';
import { appendSprite, type SpriteMesh } from './glows/spriteMesh';
import {
  drawWithShader,
  getTextureShader,
  renderProgram,
  runWithDisposal,
  type Texture,
} from './graphics/drawProgram';
import type { DrawCallback, GraphicsContext } from './graphics/graphicsContext';
import { getPixelsPerUnit } from './graphics/pictureSpace';
import {
  BLEND_MODULATE,
  BLEND_SCREEN,
  BLEND_SOURCE_OVER,
  VERTEX_TRIANGLES,
} from './graphics/skiaConstants';
import { wrapPhase, type AnimationLoop, type Lighting } from './lighting';
import { MATH_SKSL } from './shaders/math';
import { NOISE_SKSL } from './shaders/noise';
import { OPTICS_SKSL } from './shaders/optics';
import { getSpectralMap } from './spectralMap';
import { PARTICLE_INTERVAL_MS } from './tracking/particleField';

const SPRITE_SIZE_PX = 256;

export interface GlowFrame {
  particleField: ParticleField;
  timeMs: number;
  loop: AnimationLoop | null;
  lighting: Lighting;
  faceZones: FaceZone[];
}

/** Variant `n` occupies the unit square from (n, 0). */
function renderSpriteAtlas(graphics: GraphicsContext, glow: GlowDefinition): Texture {
  const { id, variantCount } = glow;
  const main = `
    float4 main(float2 position) {
      float x = position.x + 0.5 * float(${variantCount});
      float2 point = 2.0 * float2(fract(x) - 0.5, position.y);
      // A black border keeps filtering from mixing neighbouring variants.
      float border = 1.0 - smoothstep(0.96, 0.99, max(abs(point.x), abs(point.y)));
      float3 light = border * saturate(bakeSprite(point, floor(x)));
      // With this alpha, source-over equals the screen blend in the brightest channel.
      return float4(light, getMaxChannel(light));
    }`;
  const sksl = [
    'uniform shader spectralMap;',
    MATH_SKSL,
    NOISE_SKSL,
    OPTICS_SKSL,
    glow.sprite,
    main,
  ];
  const size = { width: SPRITE_SIZE_PX * variantCount, height: SPRITE_SIZE_PX };
  const { image } = renderProgram(
    graphics,
    { name: `sprites/${id}`, size, contentKey: id },
    {
      program: { key: `sprites/${id}`, sksl },
      extent: { width: variantCount, height: 1 },
      uniforms: [],
      textures: [getSpectralMap(graphics)],
    },
  );
  const scale = 1 / image.height();
  return { image, transform: [scale, 0, 0, 0, scale, 0], filter: 'mipmap' };
}

/** In a loop, each particle relives its life in place a whole number of times. */
function computeAge(particle: Particle, { particleField, timeMs, loop }: GlowFrame): number {
  const { age, lifetimeMs } = particle;
  if (!loop) return age + (timeMs - particleField.timeMs) / lifetimeMs;
  const startAge = age + (loop.startTimeMs - particleField.timeMs) / lifetimeMs;
  const cycleCount = Math.max(1, Math.round(loop.durationMs / lifetimeMs));
  return wrapPhase(startAge + (cycleCount * (timeMs - loop.startTimeMs)) / loop.durationMs);
}

function createSpriteMesh(glow: GlowDefinition, frame: GlowFrame, size: Size): SpriteMesh {
  const { particleField, faceZones } = frame;
  const mesh: SpriteMesh = { positions: [], textureCoordinates: [], colors: [], indices: [] };
  const fraction = clampValue((frame.timeMs - particleField.timeMs) / PARTICLE_INTERVAL_MS, 0, 1);
  const scale = getPixelsPerUnit(size);
  for (const particle of particleField.particles) {
    const age = computeAge(particle, frame);
    if (age <= 0 || age >= 1) continue;
    const x =
      ((interpolateLinear(particle.previousX, particle.x, fraction) - 0.5) * size.width) / scale;
    const y =
      ((interpolateLinear(particle.previousY, particle.y, fraction) - 0.5) * size.height) / scale;
    const fade = interpolateLinear(particle.previousOpacity, particle.opacity, fraction);
    for (const sprite of glow.createSprites({ ...particle, age }, frame.lighting)) {
      const center = { x: x + sprite.offsetX, y: y + sprite.offsetY };
      const opacity = sprite.opacity * fade;
      if (opacity > 0) appendSprite(mesh, { ...sprite, opacity }, center, { size, faceZones });
    }
  }
  return mesh;
}

/** Returns a function that draws all sprites in one batch, over a picture of `size` pixels. */
export function prepareGlow(graphics: GraphicsContext, frame: GlowFrame, size: Size): DrawCallback {
  const { Skia } = graphics;
  const glow = getGlowDefinition(frame.particleField.glowId);
  const atlas = renderSpriteAtlas(graphics, glow);
  const { positions, textureCoordinates, colors, indices } = createSpriteMesh(glow, frame, size);
  const blendMode = glow.blendMode === 'screen' ? BLEND_SCREEN : BLEND_SOURCE_OVER;
  return (canvas) => {
    if (positions.length === 0) return;
    runWithDisposal((track) => {
      const vertices = track(
        Skia.MakeVertices(VERTEX_TRIANGLES, positions, textureCoordinates, colors, indices),
      );
      drawWithShader(graphics, getTextureShader(graphics, atlas, track), blendMode, (paint) => {
        canvas.drawVertices(vertices, BLEND_MODULATE, paint);
      });
    });
  };
}
