'worklet';

import { MAX_INTENSITY, type EffectSettings } from '@/domain/effects';
import type { Size } from '@/domain/geometry';
import type { Tilt } from '@/domain/tilt';

import { prepareGlow } from './glowPass';
import { listFaceZones } from './glows/faceClearance';
import { drawProgram, renderProgram, type ProgramCall, type Texture } from './graphics/drawProgram';
import type { DrawCallback, GraphicsContext } from './graphics/graphicsContext';
import { scaleSize } from './graphics/pictureSpace';
import { computeLighting, type AnimationLoop } from './lighting';
import type { LookOutput } from './lookOutput';
import { planLook } from './lookPasses';
import { getLookDefinition } from './looks';
import { createPersonLayer, type PersonLayer } from './personLayer';
import type { Scene } from './scene';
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

export interface FramePlan {
  shadingCalls: ProgramCall[];
  /** `shadingMaps` are the results of `shadingCalls`, at any resolution. */
  createFinalPass(shadingMaps: Texture[]): DrawCallback;
}

/** Without a visible effect, a full view needs neither analysis nor inference. */
export function isEffectVisible(effect: EffectSettings): boolean {
  return effect.intensity > 0 || effect.glowId !== null;
}

/** Tiles have their own intensity, so they need the person mask at intensity 0 too. */
export function needsScreenInference(effect: EffectSettings): boolean {
  return isEffectVisible(effect) || effect.backgroundOnly;
}

/** Eases out, because a material reads as itself only when little of the source shows through. */
function computeLookOpacity(intensity: number): number {
  const fraction = intensity / MAX_INTENSITY;
  return fraction * (1.7 - 0.7 * fraction);
}

function createSourceCall(extent: Size, { sourceMap }: LookOutput): ProgramCall {
  return { program: COPY_PROGRAM, extent, uniforms: [], textures: [sourceMap] };
}

/** Returns the final pass for the unchanged source. */
export function renderSource(
  graphics: GraphicsContext,
  extent: Size,
  output: LookOutput,
): DrawCallback {
  return (canvas) => drawProgram(graphics, canvas, output.size, createSourceCall(extent, output));
}

/** Returns null while the effect covers the whole picture. */
export function planPersonLayer(
  { source, personMatte }: Scene,
  { effect, tracking }: Pick<RenderParameters, 'effect' | 'tracking'>,
  output: LookOutput,
): PersonLayer | null {
  const presence = effect.backgroundOnly ? (tracking.personPresence?.weight ?? 0) : 0;
  if (!personMatte || presence === 0) return null;
  return createPersonLayer(createSourceCall(source.extent, output), personMatte, presence);
}

export function planFrame(
  graphics: GraphicsContext,
  scene: Scene,
  { effect, timeMs, tilt, loop, tracking }: RenderParameters,
  output: LookOutput,
): FramePlan {
  const { exposureGain, particleField } = tracking;
  const { extent } = scene.source;
  const look = getLookDefinition(effect.lookId);
  const lighting = computeLighting(tilt, timeMs, loop);
  const lookParameters = {
    ...lighting,
    exposureGain,
    opacity: computeLookOpacity(effect.intensity),
  };
  const { shadingCalls, createFinalCalls } = planLook(
    graphics,
    scene,
    look,
    lookParameters,
    output,
  );

  const personLayer = planPersonLayer(scene, { effect, tracking }, output);
  const faceZones = listFaceZones(scene.faces, extent);
  const drawGlow =
    particleField &&
    prepareGlow(graphics, { particleField, timeMs, loop, lighting, faceZones }, output.size);

  return {
    shadingCalls,
    createFinalPass(shadingMaps) {
      const lookCalls = createFinalCalls(shadingMaps, personLayer?.effectArea);
      return (canvas) => {
        const drawCall = (call: ProgramCall) => drawProgram(graphics, canvas, output.size, call);
        lookCalls.forEach(drawCall);
        drawGlow?.(canvas);
        personLayer?.calls.forEach(drawCall);
      };
    },
  };
}

/**
 * Runs the offscreen passes of one frame and returns its final pass, whose pixels depend only on
 * the arguments once the pattern is baked. It can be drawn under several clips, until the next call.
 */
export function renderFrame(
  graphics: GraphicsContext,
  scene: Scene,
  parameters: RenderParameters,
  output: LookOutput,
): DrawCallback {
  const { shadingCalls, createFinalPass } = planFrame(graphics, scene, parameters, output);
  const { size } = scene.analysis;
  const { controlsScale = 1 } = getLookDefinition(parameters.effect.lookId);
  const sizes = [size, scaleSize(size, controlsScale)];
  return createFinalPass(
    shadingCalls.map((call, index) =>
      renderProgram(graphics, { name: `shading/${index}`, size: sizes[index] }, call),
    ),
  );
}
