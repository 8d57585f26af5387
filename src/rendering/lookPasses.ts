'worklet';

import { renderBodyMap } from './bodyMap';
import type { FaceMap } from './faceMap';
import { declareFaceSlots } from './faceSlots';
import { computeTexelSize } from './frameAnalysis';
import type { ProgramCall, Texture } from './graphics/drawProgram';
import type { GraphicsContext } from './graphics/graphicsContext';
import { getPixelsPerUnit, listSurroundingRects } from './graphics/pictureSpace';
import type { Lighting } from './lighting';
import type { LookOutput } from './lookOutput';
import { prefilterPattern, renderPattern } from './lookPattern';
import type { LookDefinition } from './looks/lookDefinition';
import type { Scene } from './scene';
import {
  createDetailProgram,
  createFaceLayerProgram,
  createPlainProgram,
  listShadingPrograms,
} from './shaders/lookPrograms';
import { listSkinRegionUniforms } from './skinRegions';
import { getSpectralMap } from './spectralMap';

export interface LookParameters extends Lighting {
  exposureGain: number;
  opacity: number;
}

export interface LookPlan {
  /** The low-resolution calls: the material, then the controls if the look has them. */
  shadingCalls: ProgramCall[];
  /** `shadingMaps` are the results of `shadingCalls`. The calls cover at least `area`. */
  createFinalCalls(shadingMaps: Texture[], area: ProgramCall['area']): ProgramCall[];
}

/** Returns the values of the uniforms that every per-frame stage declares first. */
function listLookUniforms(
  { source: { extent }, analysis }: Scene,
  parameters: LookParameters,
): number[] {
  return [extent.width / 2, extent.height / 2].concat(
    computeTexelSize(extent, analysis.size),
    parameters.tilt,
    parameters.drift,
    parameters.lightDirection,
    [parameters.huePhase, parameters.driftPhase, parameters.exposureGain],
  );
}

function listDetailCalls(
  look: LookDefinition,
  detailCall: ProgramCall,
  plainCall: ProgramCall,
): ProgramCall[] {
  const { extent, area } = detailCall;
  if (area || !look.listClearRects) return [detailCall];
  const clearRects = look.listClearRects(extent);
  return [
    { ...detailCall, area: listSurroundingRects(extent, clearRects) },
    { ...plainCall, area: clearRects },
  ];
}

/** Removes the detail from faces. As a layer, it spares every other pixel a read of the face map. */
function createFaceLayer(
  faceMap: FaceMap,
  look: LookDefinition,
  plainCall: ProgramCall,
): ProgramCall {
  return {
    program: createFaceLayerProgram(look),
    extent: plainCall.extent,
    uniforms: plainCall.uniforms.concat(look.faceDetailFade ?? 0),
    textures: plainCall.textures.concat(faceMap),
    area: [look.faceDetailFade ? faceMap.faceBounds : faceMap.featureBounds],
    isBlended: true,
  };
}

export function planLook(
  graphics: GraphicsContext,
  scene: Scene,
  look: LookDefinition,
  parameters: LookParameters,
  output: LookOutput,
): LookPlan {
  const {
    source: { extent },
    analysis: { colorMap, surfaceMap },
    faceMap,
    faces,
  } = scene;
  const uniforms = listLookUniforms(scene, parameters);
  const spectralMap = getSpectralMap(graphics);
  const patternMap = look.pattern && renderPattern(graphics, look.id, look.pattern, extent, output);
  const surfaceInputs = {
    extent,
    uniforms: uniforms.concat(faceMap ? 1 : 0, listSkinRegionUniforms(faces, extent)),
    // Skia requires children for the face and body maps even where no program reads them.
    textures: [spectralMap, faceMap ?? surfaceMap, colorMap, surfaceMap],
  };
  const bodyMap = faceMap && renderBodyMap(graphics, scene, parameters.exposureGain, surfaceInputs);
  return {
    shadingCalls: listShadingPrograms(look, faceMap !== null).map((program) => ({
      ...surfaceInputs,
      program: declareFaceSlots(program, faces),
      textures: surfaceInputs.textures.concat(bodyMap ?? surfaceMap, patternMap ?? []),
    })),
    createFinalCalls([materialMap, controlsMap], area) {
      const plainCall = {
        program: createPlainProgram(look),
        extent,
        uniforms: [parameters.opacity],
        textures: [output.sourceMap, materialMap],
        area,
      };
      if (!look.detail) return [plainCall];
      const detailCall = {
        ...plainCall,
        program: createDetailProgram(look, look.detail, controlsMap !== undefined),
        uniforms: uniforms.concat(plainCall.uniforms, 1 / getPixelsPerUnit(output.size)),
        textures: [spectralMap].concat(
          plainCall.textures,
          patternMap ? prefilterPattern(graphics, look.id, patternMap, extent, output) : [],
          controlsMap ?? [],
          look.hasRefraction ? output.sourceMap : [],
        ),
      };
      return listDetailCalls(look, detailCall, plainCall).concat(
        faceMap ? createFaceLayer(faceMap, look, plainCall) : [],
      );
    },
  };
}
