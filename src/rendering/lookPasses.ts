'worklet';

import type { Size } from '@/domain/geometry';

import { computeTexelSize } from './frameAnalysis';
import { renderProgram, type ProgramCall, type Texture } from './graphics/drawProgram';
import type { GraphicsContext } from './graphics/graphicsContext';
import { getPixelsPerUnit, scaleSize } from './graphics/pictureSpace';
import type { Lighting } from './lighting';
import type { LookDefinition, LookPattern } from './looks/lookDefinition';
import type { Scene } from './scene';
import {
  createControlsProgram,
  createMaterialProgram,
  createPatternProgram,
} from './shaders/lookPrograms';
import { listSkinRegionUniforms } from './skinRegions';
import { getSpectralMap } from './spectralMap';

const TILE_SHADING_SCALE = 1 / 3;
const TILE_PATTERN_PIXELS_PER_UNIT = 256;
const MAX_PATTERN_DIMENSION_PX = 2560;
/** Above this many texels per output pixel, a pattern needs mipmaps. */
const MAX_UNFILTERED_REDUCTION = 1.3;

export interface LookOutput {
  size: Size;
  /** A tile is shaded more coarsely, into targets of its own. */
  isTile: boolean;
}

export interface LookMaps {
  /** The values that every program of the look declares first. */
  inputs: Pick<ProgramCall, 'uniforms' | 'textures'>;
  materialMap: Texture;
  controlsMap: Texture | null;
}

function getTargetName(passName: string, lookId: string, output: LookOutput): string {
  return output.isTile ? `tile/${passName}/${lookId}` : passName;
}

function renderPattern(
  graphics: GraphicsContext,
  lookId: string,
  { sksl, period, pixelsPerUnit: maxPixelsPerUnit, filter }: LookPattern,
  pictureExtent: Size,
  output: LookOutput,
): Texture {
  const isRepeated = period !== undefined;
  const extent = isRepeated ? { width: period, height: period } : pictureExtent;
  const pixelsPerUnit = Math.min(
    maxPixelsPerUnit,
    output.isTile && !isRepeated ? TILE_PATTERN_PIXELS_PER_UNIT : Infinity,
    MAX_PATTERN_DIMENSION_PX / Math.max(extent.width, extent.height),
  );
  const texture = renderProgram(
    graphics,
    {
      name: getTargetName('pattern', lookId, output),
      size: scaleSize(extent, pixelsPerUnit),
      contentKey: lookId,
    },
    {
      program: createPatternProgram(lookId, sksl),
      extent,
      uniforms: [extent.width / 2, extent.height / 2],
      textures: [],
    },
  );
  const isReduced = pixelsPerUnit / getPixelsPerUnit(output.size) > MAX_UNFILTERED_REDUCTION;
  return { ...texture, isRepeated, filter: isReduced ? 'mipmap' : filter };
}

/** Runs the offscreen passes of a look. */
export function renderLookMaps(
  graphics: GraphicsContext,
  { source: { extent }, analysis, faceMap, faces }: Scene,
  look: LookDefinition,
  lighting: Lighting & { exposureGain: number },
  output: LookOutput,
): LookMaps {
  const size = output.isTile ? scaleSize(analysis.size, TILE_SHADING_SCALE) : analysis.size;
  const spectralMap = getSpectralMap(graphics);
  const patternMap = look.pattern && renderPattern(graphics, look.id, look.pattern, extent, output);
  const inputs = {
    uniforms: [extent.width / 2, extent.height / 2].concat(
      computeTexelSize(extent, analysis.size),
      lighting.tilt,
      lighting.drift,
      lighting.lightDirection,
      [lighting.huePhase, lighting.driftPhase, lighting.exposureGain, faceMap ? 1 : 0],
    ),
    // Skia requires a child even where the program does not read it.
    textures: [spectralMap, patternMap ?? spectralMap, faceMap ?? analysis.surfaceMap],
  };
  const renderSurfacePass = (passName: string, program: ProgramCall['program']) =>
    renderProgram(
      graphics,
      { name: getTargetName(passName, look.id, output), size },
      {
        program,
        extent,
        uniforms: inputs.uniforms.concat(listSkinRegionUniforms(faces, extent)),
        textures: inputs.textures.concat(analysis.colorMap, analysis.surfaceMap),
      },
    );
  return {
    inputs,
    materialMap: renderSurfacePass('material', createMaterialProgram(look)),
    controlsMap: look.controls
      ? renderSurfacePass('controls', createControlsProgram(look.id, look.controls))
      : null,
  };
}
