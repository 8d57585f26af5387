'worklet';

import { MAX_INTENSITY, type EffectSettings } from '@/domain/effects';
import { limitSize, type Size } from '@/domain/geometry';
import type { Tilt } from '@/domain/tilt';

import { prepareGlow, type GlowFrame } from './glowPass';
import { createPictureTexture, drawProgram, type Texture } from './graphics/drawProgram';
import { renderPass, type DrawCallback, type GraphicsContext } from './graphics/graphicsContext';
import { getPixelsPerUnit } from './graphics/pictureSpace';
import { computeLighting, type AnimationLoop } from './lighting';
import { renderLookMaps, type LookOutput } from './lookPasses';
import { getLookDefinition } from './looks';
import type { Scene } from './scene';
import { createCompositeProgram } from './shaders/lookPrograms';
import type { TrackingState } from './tracking/trackingState';

const MAX_GLOW_MAP_SIZE = { width: 2048, height: 2048 };
/** At their true size, most sprites would be smaller than a pixel of a tile. */
const TILE_SPRITE_SCALE = 2;

const COPY_PROGRAM = {
  key: 'copy',
  sksl: `
    uniform shader sourceMap;
    float4 main(float2 position) { return float4(sourceMap.eval(position).rgb, 1); }`,
};

export interface RenderParameters {
  effect: EffectSettings;
  timeMs: number;
  tilt: Tilt;
  loop: AnimationLoop | null;
  tracking: TrackingState;
}

export interface FrameOutput extends LookOutput {
  /** The source, filtered for `size`. */
  sourceMap: Texture;
}

/** Without a visible effect, a frame needs neither analysis nor inference. */
export function isEffectVisible(effect: EffectSettings): boolean {
  return effect.intensity > 0 || effect.glowId !== null;
}

/** Eases out, because a material reads as itself only when little of the source shows through. */
function computeLookOpacity(intensity: number): number {
  const fraction = intensity / MAX_INTENSITY;
  return fraction * (1.7 - 0.7 * fraction);
}

/** Returns the final pass for the unchanged source. */
export function renderSource(
  graphics: GraphicsContext,
  extent: Size,
  { size, sourceMap }: FrameOutput,
): DrawCallback {
  const call = { program: COPY_PROGRAM, extent, uniforms: [], textures: [sourceMap] };
  return (canvas) => drawProgram(graphics, canvas, size, call);
}

/** Behind a person, the glow is drawn to a texture so that the final pass can mask it. */
function renderGlowMap(
  graphics: GraphicsContext,
  glowFrame: GlowFrame,
  extent: Size,
  output: FrameOutput,
): Texture {
  const size = limitSize(output.size, MAX_GLOW_MAP_SIZE);
  const name = output.isTile ? `tile/glow/${glowFrame.particleField.glowId}` : 'glow';
  const drawGlow = prepareGlow(graphics, glowFrame, size);
  const image = renderPass(graphics, { name, size }, (canvas) => {
    canvas.clear(new Float32Array([0, 0, 0, 1]));
    drawGlow(canvas);
  });
  return createPictureTexture(image, extent);
}

/**
 * Runs the offscreen passes of one frame and returns its final pass, whose pixels depend only on
 * the arguments. The final pass can be drawn under several clips, until the next call.
 */
export function renderFrame(
  graphics: GraphicsContext,
  scene: Scene,
  { effect, timeMs, tilt, loop, tracking }: RenderParameters,
  output: FrameOutput,
): DrawCallback {
  const { exposureGain, particleField } = tracking;
  const { extent } = scene.source;
  const look = getLookDefinition(effect.lookId);
  const lighting = { ...computeLighting(tilt, timeMs, loop), exposureGain };
  const { inputs, materialMap, controlsMap } = renderLookMaps(
    graphics,
    scene,
    look,
    lighting,
    output,
  );

  const personPresence = tracking.personPresence?.weight ?? 0;
  const personMap = effect.backgroundOnly && personPresence > 0 ? scene.personMatte : null;
  const spriteScale = output.isTile ? TILE_SPRITE_SCALE : 1;
  const glowFrame = particleField && { particleField, timeMs, loop, lighting, spriteScale };
  const glowMap = glowFrame && personMap && renderGlowMap(graphics, glowFrame, extent, output);
  const drawGlow = glowFrame && !glowMap ? prepareGlow(graphics, glowFrame, output.size) : null;

  const composite = {
    program: createCompositeProgram(look, personMap !== null),
    extent,
    uniforms: inputs.uniforms.concat(
      computeLookOpacity(effect.intensity),
      1 / getPixelsPerUnit(output.size),
      personPresence,
      glowMap ? 1 : 0,
    ),
    textures: inputs.textures.concat(
      output.sourceMap,
      [materialMap, controlsMap, personMap, glowMap].map((texture) => texture ?? materialMap),
    ),
  };
  return (canvas) => {
    drawProgram(graphics, canvas, output.size, composite);
    drawGlow?.(canvas);
  };
}
