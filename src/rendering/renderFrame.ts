'worklet';

import { MAX_INTENSITY, type EffectSettings } from '@/domain/effects';
import type { Size } from '@/domain/geometry';
import type { Tilt } from '@/domain/tilt';

import { prepareGlow } from './glowPass';
import { listFeatureZones } from './glows/featureClearance';
import { drawProgram, type ProgramCall, type Texture } from './graphics/drawProgram';
import type { DrawCallback, GraphicsContext } from './graphics/graphicsContext';
import { getPixelsPerUnit } from './graphics/pictureSpace';
import { computeLighting, type AnimationLoop } from './lighting';
import { renderLookMaps, type LookOutput } from './lookPasses';
import { getLookDefinition } from './looks';
import { createPersonLayer } from './personLayer';
import type { Scene } from './scene';
import { createCompositeProgram } from './shaders/lookPrograms';
import type { TrackingState } from './tracking/trackingState';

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

function createSourceCall(extent: Size, { sourceMap }: FrameOutput): ProgramCall {
  return { program: COPY_PROGRAM, extent, uniforms: [], textures: [sourceMap] };
}

/** Returns the final pass for the unchanged source. */
export function renderSource(
  graphics: GraphicsContext,
  extent: Size,
  output: FrameOutput,
): DrawCallback {
  return (canvas) => drawProgram(graphics, canvas, output.size, createSourceCall(extent, output));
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

  const presence = effect.backgroundOnly ? (tracking.personPresence?.weight ?? 0) : 0;
  const personLayer =
    scene.personMatte && presence > 0
      ? createPersonLayer(createSourceCall(extent, output), scene.personMatte, presence)
      : null;
  const featureZones = listFeatureZones(scene.faces, extent);
  const drawGlow =
    particleField &&
    prepareGlow(graphics, { particleField, timeMs, loop, lighting, featureZones }, output.size);

  const composite = {
    program: createCompositeProgram(look),
    extent,
    uniforms: inputs.uniforms.concat(
      computeLookOpacity(effect.intensity),
      1 / getPixelsPerUnit(output.size),
    ),
    textures: inputs.textures.concat(output.sourceMap, materialMap, controlsMap ?? materialMap),
    area: personLayer?.effectArea,
  };
  return (canvas) => {
    drawProgram(graphics, canvas, output.size, composite);
    drawGlow?.(canvas);
    personLayer?.calls.forEach((call) => drawProgram(graphics, canvas, output.size, call));
  };
}
